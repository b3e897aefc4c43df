import type {JSX} from 'react';
import {StyleSheet} from 'react-native';
import {typography} from '../constants/typography';
import {formatMoney, formatYuan} from '../ledger/money';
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
  const fontSize = Math.floor(
    typography[variant].fontSize * Math.min(1, fitLength / text.length),
  );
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
