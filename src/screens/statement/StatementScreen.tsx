import {useState, type JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {hasErrorCode} from '../../api/errors';
import {Button} from '../../components/Button';
import {DateRangeSheet} from '../../components/DateRangeSheet';
import {EmptyState} from '../../components/EmptyState';
import {Icon} from '../../components/Icon';
import {Strip} from '../../components/Strip';
import {sizes, spacing} from '../../constants/spacing';
import {useHistoryQuery} from '../../hooks/useHistoryQuery';
import {useBuyer, useLedger} from '../../hooks/useLedger';
import {useToday} from '../../hooks/useToday';
import type {SectionScreenProps} from '../../navigation/types';
import {
  describeDateSelection,
  resolveDateRange,
  type DateSelection,
} from '../../utils/dateRanges';
import {BusinessScreen} from '../common/BusinessScreen';
import {QueryFallback} from '../common/QueryFallback';
import {DocumentFrame} from '../documents/DocumentFrame';
import {ReminderButton} from './ReminderButton';
import {StatementActions} from './StatementActions';
import {StatementList} from './StatementList';

export function StatementScreen({
  route,
}: SectionScreenProps<'Statement'>): JSX.Element {
  const {t} = useTranslation();
  const today = useToday();
  const buyer = useBuyer(route.params.buyerId);
  const buyerId = buyer?.id ?? route.params.buyerId;
  const [selection, setSelection] = useState<DateSelection>('thisMonth');
  const [isDateSheetOpen, setIsDateSheetOpen] = useState(false);
  const range = resolveDateRange(selection, today);
  const {
    data: statement,
    error,
    refetch,
  } = useHistoryQuery(['statement', buyerId, range], api =>
    api.getStatement({path: {buyerId}, query: range}),
  );
  const unsyncedCount = useLedger(
    ({pendingRecords}) =>
      pendingRecords.filter(
        record => record.buyerId === buyerId && record.receiptNo === null,
      ).length,
  );
  const rangeLabel = describeDateSelection(selection, t);

  const fallback = hasErrorCode(error, 'export_too_large') ? (
    <EmptyState
      icon="calendar-alert-outline"
      tone="warning"
      title={t('statement.tooLong')}
      message={t('statement.tooLongHint')}
      actions={[
        {
          label: t('statement.chooseDates'),
          onPress: () => setIsDateSheetOpen(true),
        },
      ]}
    />
  ) : (
    <QueryFallback error={error} onRetry={refetch} />
  );

  return (
    <BusinessScreen title={t('statement.title')}>
      <Strip style={styles.strip}>
        <View style={styles.controls}>
          <Button
            label={rangeLabel}
            aria-label={`${t('common.dates.range')} ${rangeLabel}`}
            icon="calendar-outline"
            accessory={<Icon name="chevron-down" size={20} color="brand" />}
            onPress={() => setIsDateSheetOpen(true)}
            style={styles.dateButton}
          />
          {buyer && <ReminderButton buyer={buyer} />}
        </View>
      </Strip>
      {statement ? (
        <DocumentFrame
          error={error}
          onRetry={refetch}
          unsyncedCount={unsyncedCount}
          actions={
            <StatementActions
              statement={statement}
              unsyncedCount={unsyncedCount}
            />
          }>
          <StatementList key={rangeLabel} statement={statement} />
        </DocumentFrame>
      ) : (
        fallback
      )}
      {isDateSheetOpen && (
        <DateRangeSheet
          selection={selection}
          today={today}
          onSelect={setSelection}
          onClose={() => setIsDateSheetOpen(false)}
        />
      )}
    </BusinessScreen>
  );
}

const styles = StyleSheet.create({
  strip: {justifyContent: 'center'},
  controls: {
    flex: 1,
    maxWidth: sizes.contentColumn,
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  dateButton: {flexShrink: 1},
});
