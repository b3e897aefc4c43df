import type {JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Weighing} from '../../../api/generated';
import {DetailRow} from '../../../components/DetailRow';
import {Text} from '../../../components/Text';
import {colors} from '../../../constants/colors';
import {radii, spacing} from '../../../constants/spacing';
import {useLayout} from '../../../hooks/useLayout';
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
  const {isPhone} = useLayout();
  const {gross, tare, net} = calculateWeights(weighing);
  const tareFormula = `${weighing.packageCount} × ${weighing.tarePerPackage}`;
  return (
    <View style={[styles.summary, !isPhone && styles.tabletSummary]}>
      {!isPhone && (
        <>
          <DetailRow label={t('checkout.weighing.grossTotal')}>
            {formatQuantity(gross)}
          </DetailRow>
          <DetailRow
            label={t(
              'checkout.weighing.tareTotal',
            )}>{`${tareFormula} = ${formatQuantity(tare)}`}</DetailRow>
        </>
      )}
      <View
        role="group"
        aria-label={t('checkout.weighing.net')}
        style={[styles.netRow, !isPhone && styles.dividedRow]}>
        <View style={styles.label}>
          <Text variant="bodyBold">{t('checkout.weighing.net')}</Text>
          {isPhone && (
            <Text variant="caption" color="textMuted">
              {`${formatQuantity(gross)} − ${tareFormula}`}
            </Text>
          )}
        </View>
        <Text variant="amount" color="brand">
          {net > 0 ? formatQuantity(net) : '—'}
        </Text>
        <Text color="textMuted" numberOfLines={1} style={styles.unit}>
          {unit}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.card,
    backgroundColor: colors.background,
  },
  tabletSummary: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: spacing.xs,
    paddingTop: spacing.md,
  },
  netRow: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  dividedRow: {borderTopWidth: 1, borderColor: colors.divider},
  label: {flex: 1},
  unit: {maxWidth: 64},
});
