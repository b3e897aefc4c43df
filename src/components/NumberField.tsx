import type {JSX} from 'react';
import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {colors} from '../constants/colors';
import {radii, sizes, spacing} from '../constants/spacing';
import {calculateFontSize} from './calculateFontSize';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface NumberFieldProps {
  /** The accessible name. A large field also shows it. */
  label: string;
  text: string;
  placeholder?: string;
  unit?: string;
  isFocused: boolean;
  isInvalid?: boolean;
  isLarge?: boolean;
  /** The number of characters that fit at full size. Longer text gets a smaller font. */
  fitLength?: number;
  onPress?(): void;
  style?: StyleProp<ViewStyle>;
}

/** A field that the in-app keypad types into. */
export function NumberField({
  label,
  text,
  placeholder = '0',
  unit,
  isFocused,
  isInvalid = false,
  isLarge = false,
  fitLength = Infinity,
  onPress,
  style,
}: NumberFieldProps): JSX.Element {
  const variant = isLarge ? 'amount' : 'title';
  const shownText = text || placeholder;
  const fontSize = calculateFontSize(variant, shownText, fitLength);
  return (
    <Touchable
      aria-label={`${label} ${shownText}`}
      onPress={onPress}
      style={[
        styles.field,
        isLarge && styles.large,
        isFocused && styles.focused,
        isInvalid && styles.invalid,
        style,
      ]}>
      {isLarge && (
        <Text variant="caption" color="textMuted" style={styles.label}>
          {label}
        </Text>
      )}
      <Text
        variant={variant}
        color={text ? 'text' : 'textMuted'}
        style={[styles.value, {fontSize}]}>
        {shownText}
      </Text>
      {unit !== undefined && (
        <Text
          variant="caption"
          color="textMuted"
          numberOfLines={1}
          style={styles.unit}>
          {unit}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderWidth: 2,
    borderColor: colors.brandTint,
    borderRadius: radii.control,
    backgroundColor: colors.brandTint,
  },
  large: {minHeight: 56, paddingHorizontal: spacing.lg},
  focused: {borderColor: colors.brand, backgroundColor: colors.accentTint},
  invalid: {borderColor: colors.danger},
  label: {flex: 1},
  value: {flexShrink: 0},
  unit: {flexShrink: 1},
});
