import {memo, type JSX, type ReactNode} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {colors, type ColorName} from '../constants/colors';
import {radii, sizes, spacing} from '../constants/spacing';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable, type TouchableProps} from './Touchable';

type Palette = Record<'fill' | 'border' | 'text', ColorName>;

const PALETTES = {
  /** The one green button of a screen, which saves money. */
  commit: {fill: 'success', border: 'success', text: 'onBrand'},
  primary: {fill: 'brand', border: 'brand', text: 'onBrand'},
  secondary: {fill: 'surface', border: 'brandBorder', text: 'brand'},
  dashed: {fill: 'transparent', border: 'brand', text: 'brand'},
  plain: {fill: 'transparent', border: 'transparent', text: 'brand'},
  muted: {fill: 'transparent', border: 'transparent', text: 'textMuted'},
  danger: {fill: 'danger', border: 'danger', text: 'onBrand'},
  dangerOutline: {fill: 'surface', border: 'dangerBorder', text: 'danger'},
  // The next three are for navy bars.
  accent: {fill: 'accent', border: 'accent', text: 'text'},
  inverse: {fill: 'transparent', border: 'onBrandMuted', text: 'onBrand'},
  inversePlain: {fill: 'transparent', border: 'transparent', text: 'onBrand'},
} satisfies Record<string, Palette>;

const DISABLED_PALETTE: Palette = {
  fill: 'neutralTint',
  border: 'divider',
  text: 'textMuted',
};

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  /** Shows only the icon; `label` remains the accessible name. */
  isIconOnly?: boolean;
  variant?: keyof typeof PALETTES;
  isLarge?: boolean;
  isLoading?: boolean;
  /** Shown after the label, such as a count badge. */
  accessory?: ReactNode;
}

export const Button = memo(function ButtonView({
  label,
  icon,
  isIconOnly = false,
  variant = 'secondary',
  isLarge = false,
  isLoading = false,
  accessory,
  disabled,
  style,
  ...props
}: ButtonProps): JSX.Element {
  const palette = disabled ? DISABLED_PALETTE : PALETTES[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[
        styles.button,
        isLarge && styles.large,
        isIconOnly && styles.iconOnly,
        variant === 'dashed' && styles.dashed,
        {
          backgroundColor: colors[palette.fill],
          borderColor: colors[palette.border],
        },
        style,
      ]}
      {...props}>
      {isLoading && (
        <ActivityIndicator aria-hidden color={colors[palette.text]} />
      )}
      {icon && !isLoading && (
        <Icon name={icon} size={isIconOnly ? 24 : 20} color={palette.text} />
      )}
      {!isIconOnly && (
        <Text
          variant={isLarge ? 'title' : 'bodyBold'}
          color={palette.text}
          align="center"
          style={styles.label}>
          {label}
        </Text>
      )}
      {accessory}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderRadius: radii.control,
  },
  large: {minHeight: 56, borderRadius: radii.card},
  iconOnly: {width: sizes.touchTarget, paddingHorizontal: 0},
  dashed: {borderStyle: 'dashed'},
  label: {flexShrink: 1},
});
