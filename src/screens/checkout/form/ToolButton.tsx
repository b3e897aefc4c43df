import type {JSX} from 'react';
import {StyleSheet, View} from 'react-native';
import {Badge} from '../../../components/Badge';
import {Button} from '../../../components/Button';
import {Icon, type IconName} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {colors} from '../../../constants/colors';
import {radii, sizes, spacing} from '../../../constants/spacing';
import {useCheckoutLayout} from '../useCheckoutLayout';

interface ToolButtonProps {
  label: string;
  /** Shown below the icon where there is no room for a full button. */
  shortLabel?: string;
  icon: IconName;
  count?: number;
  onPress(): void;
}

export function ToolButton({
  label,
  shortLabel = label,
  icon,
  count = 0,
  onPress,
}: ToolButtonProps): JSX.Element {
  const {hasTableLayout} = useCheckoutLayout();
  if (hasTableLayout) {
    return (
      <Button
        label={label}
        icon={icon}
        accessory={count > 0 && <Badge label={String(count)} tone="warning" />}
        onPress={onPress}
        style={styles.fullButton}
      />
    );
  }
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={styles.stackedButton}>
      <View style={styles.iconRow}>
        <Icon name={icon} size={20} color="brand" />
        {count > 0 && (
          <Text variant="captionBold" color="warning" allowFontScaling={false}>
            {count}
          </Text>
        )}
      </View>
      <Text variant="captionBold" color="brand" allowFontScaling={false}>
        {shortLabel}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  fullButton: {paddingHorizontal: spacing.md},
  stackedButton: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderWidth: 1,
    borderColor: colors.brandBorder,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  iconRow: {flexDirection: 'row', alignItems: 'center', gap: 2},
});
