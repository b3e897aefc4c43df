import type {JSX} from 'react';
import {StyleSheet, View} from 'react-native';
import {Amount} from '../../components/Amount';
import {Text} from '../../components/Text';
import {colors, type ColorName} from '../../constants/colors';
import {radii, sizes, spacing} from '../../constants/spacing';
import type {LabeledAmount} from '../../types/documents';

interface BalanceProps extends LabeledAmount {
  /** Puts the label above a smaller amount. */
  isStacked: boolean;
}

export function BalanceBefore({
  label,
  fen,
  color,
  isStacked,
}: BalanceProps & {color: ColorName}): JSX.Element {
  return (
    <View
      role="group"
      aria-label={label}
      style={isStacked ? styles.stack : styles.row}>
      <Text variant={isStacked ? 'caption' : 'body'} color="textMuted">
        {label}
      </Text>
      <Amount
        fen={fen}
        variant={isStacked ? 'title' : 'amount'}
        color={fen > 0 ? color : 'text'}
        fitLength={11}
      />
    </View>
  );
}

export function BalanceAfter({
  label,
  fen,
  isStacked,
}: BalanceProps): JSX.Element {
  return (
    <View
      role="group"
      aria-label={label}
      style={
        isStacked ? [styles.stack, styles.tile] : [styles.row, styles.bar]
      }>
      <Text
        variant={isStacked ? 'caption' : 'bodyBold'}
        color="onBrand"
        style={styles.label}>
        {label}
      </Text>
      <Amount
        fen={fen}
        variant={isStacked ? 'rowTitle' : 'amount'}
        color="onBrand"
        fitLength={12}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stack: {alignItems: 'flex-end', justifyContent: 'center'},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  tile: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.brand,
  },
  bar: {
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.brand,
  },
  label: {flexShrink: 1},
});
