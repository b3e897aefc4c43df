import type {JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import type {DailySummary} from '../../api/generated';
import {StatCard} from '../../components/StatCard';
import {spacing} from '../../constants/spacing';
import type {CountedCash} from '../../hooks/useCountedCash';
import {useLayout} from '../../hooks/useLayout';
import {BarListCard} from './BarListCard';
import {CashCard} from './CashCard';
import {CollectedCard} from './CollectedCard';
import {SalesChartCard} from './SalesChartCard';
import {describeDebtAge, listFigures} from './summaryRows';

const FIGURE_FIT_LENGTH = 11;
const PORTRAIT_FIGURE_FIT_LENGTH = 10;
const DEBT_AGE_COLORS = ['brand', 'accent', 'warning', 'danger'] as const;

interface SummaryCardsProps {
  summary: DailySummary;
  countedCash: CountedCash;
}

export function SummaryCards({
  summary,
  countedCash,
}: SummaryCardsProps): JSX.Element {
  const {t} = useTranslation();
  const {isPhone, isLandscape} = useLayout();
  return (
    <ScrollView contentContainerStyle={[styles.column, styles.content]}>
      <View style={styles.figures}>
        {listFigures(summary.totals, t).map(figure => (
          <StatCard
            key={figure.label}
            {...figure}
            fitLength={
              isPhone || isLandscape
                ? FIGURE_FIT_LENGTH
                : PORTRAIT_FIGURE_FIT_LENGTH
            }
            style={isPhone ? styles.phoneFigure : styles.tabletFigure}
          />
        ))}
      </View>
      <View style={[styles.column, !isPhone && styles.sideBySide]}>
        <View style={[styles.column, !isPhone && styles.fill]}>
          <CashCard totals={summary.totals} countedCash={countedCash} />
          <CollectedCard summary={summary} />
          <BarListCard
            title={t('dailySummary.debt.title')}
            total={summary.debtTotal}
            emptyText={t('dailySummary.debt.empty')}
            bars={summary.debtByAge.map((bucket, index) => ({
              label: describeDebtAge(bucket, t),
              fen: bucket.amount,
              color: DEBT_AGE_COLORS[index],
            }))}
          />
        </View>
        <View style={[styles.column, !isPhone && styles.fill]}>
          <SalesChartCard days={summary.dailySales} />
          <BarListCard
            title={t('dailySummary.products.title')}
            emptyText={t('dailySummary.products.empty')}
            bars={summary.topProducts.map(({product, qty, unit, amount}) => ({
              label: product,
              caption: `${qty} ${unit}`,
              fen: amount,
            }))}
          />
        </View>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {padding: spacing.lg},
  column: {gap: spacing.md},
  figures: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md},
  phoneFigure: {flexBasis: '46%'},
  tabletFigure: {flexBasis: '22%'},
  sideBySide: {flexDirection: 'row', alignItems: 'flex-start'},
  fill: {flex: 1},
});
