import type {JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Weighing} from '../../../api/generated';
import {Text} from '../../../components/Text';
import {colors} from '../../../constants/colors';
import {radii, spacing} from '../../../constants/spacing';
import {calculateWeights, formatQuantity} from '../../../ledger/quantity';

interface NetWeightSummaryProps {
  weighing: Weighing;
  unit: string;
}

export function NetWeightSummary({
  weighing,
  unit,
}: NetWeightSummaryProps): JSX.Element {
  const {t} = useTranslation();
  const {gross, net} = calculateWeights(weighing);
  return (
    <View
      role="group"
      aria-label={t('checkout.weighing.net')}
      style={styles.summary}>
      <View style={styles.formula}>
        <Text variant="bodyBold">{t('checkout.weighing.net')}</Text>
        <Text variant="caption" color="textMuted">
          {`${formatQuantity(gross)} − ${weighing.packageCount} × ${weighing.tarePerPackage}`}
        </Text>
      </View>
      <Text variant="amount" color="brand">
        {net > 0 ? formatQuantity(net) : '—'}
      </Text>
      <Text color="textMuted" numberOfLines={1} style={styles.unit}>
        {unit}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.card,
    backgroundColor: colors.background,
  },
  formula: {flex: 1},
  unit: {maxWidth: 64},
});
