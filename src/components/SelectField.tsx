import type {JSX} from 'react';
import {StyleSheet} from 'react-native';
import {colors} from '../constants/colors';
import {radii, sizes, spacing} from '../constants/spacing';
import {Field} from './Field';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface SelectFieldProps {
  label: string;
  value: string;
  icon: IconName;
  disabled?: boolean;
  onPress(): void;
}

/** A form field whose value is chosen in a sheet. */
export function SelectField({
  label,
  value,
  icon,
  disabled = false,
  onPress,
}: SelectFieldProps): JSX.Element {
  return (
    <Field label={label}>
      <Touchable
        aria-label={`${label} ${value}`}
        disabled={disabled}
        onPress={onPress}
        style={[styles.select, disabled && styles.disabled]}>
        <Icon name={icon} color="textMuted" />
        <Text numberOfLines={1} style={styles.value}>
          {value}
        </Text>
        {!disabled && <Icon name="chevron-down" color="textMuted" />}
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  select: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  disabled: {borderColor: colors.divider, backgroundColor: colors.background},
  value: {flex: 1},
});
