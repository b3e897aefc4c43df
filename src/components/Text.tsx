import {memo, type JSX} from 'react';
import {
  Text as NativeText,
  StyleSheet,
  type TextProps as NativeTextProps,
} from 'react-native';
import {colors, type ColorName} from '../constants/colors';
import {
  FONT_FAMILY,
  MAX_FONT_SCALE,
  typography,
  type TextVariant,
} from '../constants/typography';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

/** Memoized, because most of a component's labels stay the same when it renders again. */
export const Text = memo(function TextView({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...props
}: TextProps): JSX.Element {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      // Lets the screenshots that emulate a large font scale leave this text as it is.
      testID={props.allowFontScaling === false ? 'unscaled-text' : undefined}
      style={[
        styles.text,
        variantStyles[variant],
        colorStyles[color],
        align && {textAlign: align},
        style,
      ]}
      {...props}
    />
  );
});

const variantStyles = StyleSheet.create(typography);

const colorStyles = StyleSheet.create(
  Object.fromEntries(
    Object.entries(colors).map(([name, color]) => [name, {color}]),
  ),
);

const styles = StyleSheet.create({
  text: {fontFamily: FONT_FAMILY, fontVariant: ['tabular-nums']},
});
