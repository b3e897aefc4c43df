import type {JSX} from 'react';
import {StyleSheet, View} from 'react-native';
import {Amount} from '../../components/Amount';
import type {AmountRow} from '../../components/AmountList';
import {Card} from '../../components/Card';
import {Text} from '../../components/Text';
import {colors} from '../../constants/colors';
import {radii, spacing} from '../../constants/spacing';

interface BarListCardProps {
  title: string;
  total?: number;
  /** `color` fills the bar. */
  bars: (AmountRow & {caption?: string})[];
  /** Shown if no bar has an amount. */
  emptyText: string;
}

/** Amounts with bars in proportion to the largest. */
export function BarListCard({
  title,
  total,
  bars,
  emptyText,
}: BarListCardProps): JSX.Element {
  const maxAmount = Math.max(0, ...bars.map(bar => bar.fen));
  if (maxAmount === 0) {
    return (
      <Card title={title} isPadded>
        <Text color="textMuted">{emptyText}</Text>
      </Card>
    );
  }
  return (
    <Card
      title={title}
      headerAccessory={
        total !== undefined && <Amount fen={total} variant="title" />
      }
      isPadded>
      {bars.map(({label, caption, fen, color = 'brand'}, index) => (
        <View key={index} role="group" aria-label={label} style={styles.item}>
          <View style={styles.labels}>
            <Text numberOfLines={2} style={styles.label}>
              {label}
              {caption !== undefined && (
                <Text
                  variant="caption"
                  color="textMuted">{` · ${caption}`}</Text>
              )}
            </Text>
            <Amount fen={fen} hasSymbol={false} variant="bodyBold" />
          </View>
          <View style={styles.track}>
            <View
              style={[
                styles.bar,
                {
                  width: `${(100 * fen) / maxAmount}%`,
                  backgroundColor: colors[color],
                },
              ]}
            />
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  item: {gap: spacing.xs},
  labels: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  label: {flex: 1, minWidth: 0},
  track: {borderRadius: radii.full, backgroundColor: colors.neutralTint},
  bar: {height: 6, borderRadius: radii.full},
});
