import type {JSX} from 'react';
import {StyleSheet} from 'react-native';
import {formatMoney, formatYuan} from '../ledger/money';
import {calculateFontSize} from './calculateFontSize';
import {Text, type TextProps} from './Text';

interface AmountProps extends Omit<TextProps, 'children'> {
  fen: number;
  /** Table columns omit the currency symbol. */
  hasSymbol?: boolean;
  /** The number of characters that fit at full size. A longer amount gets a smaller font. */
  fitLength?: number;
}

/** An amount of money, which is never wrapped or truncated. */
export function Amount({
  fen,
  hasSymbol = true,
  fitLength = Infinity,
  variant = 'rowTitle',
  style,
  ...props
}: AmountProps): JSX.Element {
  const text = hasSymbol ? formatYuan(fen) : formatMoney(fen);
  const fontSize = calculateFontSize(variant, text, fitLength);
  return (
    <Text
      variant={variant}
      style={[styles.amount, {fontSize}, style]}
      {...props}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  amount: {flexShrink: 0},
});
