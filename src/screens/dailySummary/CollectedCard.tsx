import type {JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {DailySummary} from '../../api/generated';
import {Amount} from '../../components/Amount';
import {AmountList} from '../../components/AmountList';
import {Card} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {Text} from '../../components/Text';
import {colors} from '../../constants/colors';
import {spacing} from '../../constants/spacing';
import {formatMoney} from '../../ledger/money';
import {listMethodRows} from './summaryRows';

export function CollectedCard({summary}: {summary: DailySummary}): JSX.Element {
  const {t} = useTranslation();
  const {totals, clerks} = summary;
  return (
    <Card
      title={t('dailySummary.collected.title')}
      headerAccessory={
        <Amount fen={totals.collected.total} variant="title" color="success" />
      }>
      <View style={styles.methods}>
        <AmountList rows={listMethodRows(totals, t)} />
      </View>
      {clerks.length > 0 && (
        <Text variant="captionBold" color="textMuted" style={styles.heading}>
          {t('dailySummary.collected.byClerk')}
        </Text>
      )}
      {clerks.map(({userId, displayName, totals: {collected}}) => (
        <View key={userId} role="group" aria-label={displayName}>
          <ListRow
            title={displayName}
            subtitle={`${t('terms.method.cash')} ${formatMoney(collected.cash)}\n${t('terms.method.transfer')} ${formatMoney(collected.transfer)}`}
            trailing={<Amount fen={collected.total} />}
          />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  methods: {gap: spacing.md, padding: spacing.lg},
  heading: {
    paddingHorizontal: spacing.lg,
    paddingVertical: 6,
    backgroundColor: colors.background,
  },
});
