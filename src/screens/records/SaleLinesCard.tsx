import type {TFunction} from 'i18next';
import type {JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {SaleLine, Weighing} from '../../api/generated';
import {Amount} from '../../components/Amount';
import {Card} from '../../components/Card';
import {DetailRow} from '../../components/DetailRow';
import {Text} from '../../components/Text';
import {colors} from '../../constants/colors';
import {spacing} from '../../constants/spacing';
import {formatMoney} from '../../ledger/money';
import {calculateWeights, formatQuantity} from '../../ledger/quantity';
import {calculateAdjustment} from '../../ledger/saleTotals';
import type {DisplaySale} from '../../types/ledger';
import {describeRecord} from '../../utils/recordText';

export function SaleLinesCard({sale}: {sale: DisplaySale}): JSX.Element {
  const {t} = useTranslation();
  const adjustment = calculateAdjustment(sale);
  return (
    <Card title={t('records.lines.title')}>
      {sale.lines.map((line, index) => (
        <LineRow key={index} line={line} />
      ))}
      <View style={styles.totals}>
        {adjustment !== 0 && (
          <DetailRow label={t('terms.adjustment')}>
            <Amount fen={adjustment} hasSymbol={false} variant="body" />
          </DetailRow>
        )}
        <DetailRow
          label={
            sale.lines.length > 0 ? t('terms.total') : describeRecord(sale, t)
          }>
          <Amount fen={sale.total} variant="title" />
        </DetailRow>
      </View>
    </Card>
  );
}

function LineRow({line}: {line: SaleLine}): JSX.Element {
  const {t} = useTranslation();
  return (
    <View style={styles.line}>
      <View style={styles.productRow}>
        <Text variant="rowTitle" style={styles.product}>
          {line.product}
        </Text>
        <Amount fen={line.amount} hasSymbol={false} />
      </View>
      <Text color="textMuted">
        {line.qty} {line.unit} × {formatMoney(line.unitPrice)}
      </Text>
      {line.weighing && (
        <Text variant="caption" color="textMuted">
          {describeWeighing(line.weighing, t)}
        </Text>
      )}
    </View>
  );
}

function describeWeighing(weighing: Weighing, t: TFunction): string {
  const {grossWeights, packageCount, tarePerPackage} = weighing;
  const {gross, tare} = calculateWeights(weighing);
  const grossTerms =
    grossWeights.length > 1 ? `${grossWeights.join(' + ')} = ` : '';
  const tareTerms = tare > 0 ? `${packageCount} × ${tarePerPackage} = ` : '';
  return t('records.lines.weights', {
    gross: grossTerms + formatQuantity(gross),
    tare: tareTerms + formatQuantity(tare),
  });
}

const styles = StyleSheet.create({
  line: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  productRow: {flexDirection: 'row', gap: spacing.md},
  product: {flex: 1, minWidth: 0},
  totals: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
