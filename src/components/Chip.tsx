import type {JSX} from 'react';
import {StyleSheet} from 'react-native';
import {colors} from '../constants/colors';
import {radii, sizes, spacing} from '../constants/spacing';
import {Text} from './Text';
import {Touchable, type TouchableProps} from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  isSelected: boolean;
}

/** One of several one-tap choices. */
export function Chip({
  label,
  isSelected,
  style,
  ...props
}: ChipProps): JSX.Element {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      style={[styles.chip, isSelected && styles.selected, style]}
      {...props}>
      <Text
        variant={isSelected ? 'bodyBold' : 'body'}
        color={isSelected ? 'onBrand' : 'brand'}
        align="center"
        numberOfLines={1}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.brandBorder,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  selected: {borderColor: colors.brand, backgroundColor: colors.brand},
});
