import type {JSX} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button, type ButtonProps} from '../../components/Button';
import {Icon} from '../../components/Icon';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {colors} from '../../constants/colors';
import {sizes, spacing} from '../../constants/spacing';

interface FieldRowProps {
  label: string;
  value: string;
  /** Makes the value a link. */
  onPress?(): void;
  editAction?: ButtonProps;
}

export function FieldRow({
  label,
  value,
  onPress,
  editAction,
}: FieldRowProps): JSX.Element {
  return (
    <View
      role="group"
      aria-label={label}
      style={[styles.row, editAction && styles.editableRow]}>
      <Text color="textMuted" style={styles.label}>
        {label}
      </Text>
      {onPress ? (
        <Touchable onPress={onPress} style={styles.link}>
          <Text
            variant="bodyBold"
            color="brand"
            align="right"
            style={styles.value}>
            {value}
          </Text>
          <Icon name="chevron-right" size={20} color="brand" />
        </Touchable>
      ) : (
        <Text align="right" style={styles.value}>
          {value}
        </Text>
      )}
      {editAction && (
        <Button
          icon="pencil-outline"
          isIconOnly
          variant="plain"
          style={styles.editButton}
          {...editAction}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.lg,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  editableRow: {paddingRight: spacing.xs},
  // A disabled button's fill would touch the value and the dividers.
  editButton: {borderWidth: 0, backgroundColor: colors.transparent},
  label: {maxWidth: '55%', marginRight: spacing.lg},
  link: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
  },
  value: {flex: 1, minWidth: 0, paddingVertical: spacing.sm},
});
