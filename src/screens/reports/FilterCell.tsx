import type {JSX} from 'react';
import {StyleSheet} from 'react-native';
import {Icon, type IconName} from '../../components/Icon';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {colors} from '../../constants/colors';
import {sizes, spacing} from '../../constants/spacing';

interface FilterCellProps {
  /** Precedes `value` in the accessible name. */
  label: string;
  value: string;
  icon?: IconName;
  isActive?: boolean;
  onPress(): void;
}

export function FilterCell({
  label,
  value,
  icon,
  isActive = false,
  onPress,
}: FilterCellProps): JSX.Element {
  return (
    <Touchable
      aria-label={`${label} ${value}`}
      onPress={onPress}
      style={[styles.cell, isActive && styles.active]}>
      {icon && <Icon name={icon} />}
      <Text variant="bodyBold" numberOfLines={1} style={styles.value}>
        {value}
      </Text>
      <Icon name="chevron-down" size={20} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 128,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    borderRightWidth: 1,
    borderColor: colors.brandBorder,
  },
  active: {backgroundColor: colors.accentTint},
  value: {flexGrow: 1, flexShrink: 1},
});
