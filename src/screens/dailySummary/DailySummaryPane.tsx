import {useState, type JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../components/Notice';
import {useCountedCash} from '../../hooks/useCountedCash';
import {useHistoryQuery} from '../../hooks/useHistoryQuery';
import {useLayout} from '../../hooks/useLayout';
import {useLedger} from '../../hooks/useLedger';
import {useToday} from '../../hooks/useToday';
import {buildUnsyncedWarning} from '../../services/printing/documentBlocks';
import {QueryFallback} from '../common/QueryFallback';
import {StaleDataBanner} from '../common/StaleDataBanner';
import {DocumentPrintButton} from '../printing/DocumentPrintButton';
import {buildSummaryDocument} from './buildSummaryDocument';
import {DayStrip} from './DayStrip';
import {SummaryCards} from './SummaryCards';

export function DailySummaryPane(): JSX.Element {
  const {t} = useTranslation();
  const {isPhone} = useLayout();
  const today = useToday();
  const business = useLedger(view => view.business);
  const unsyncedCount = useLedger(
    view =>
      view.pendingRecords.filter(record => record.receiptNo === null).length,
  );
  // Null follows the current trading day.
  const [pastDate, setPastDate] = useState<string | null>(null);
  const date = pastDate ?? today;
  const countedCash = useCountedCash(date);
  const query = useHistoryQuery(['dailySummary', date], api =>
    api.getDailySummary({query: {date}}),
  );
  const summary = query.data;
  return (
    <>
      <DayStrip
        date={date}
        today={today}
        onChange={newDate => setPastDate(newDate === today ? null : newDate)}>
        {summary && (
          <DocumentPrintButton
            title={`${t('dailySummary.title')} ${date}`}
            buildDocument={() => [
              ...buildUnsyncedWarning(unsyncedCount, t),
              ...buildSummaryDocument(summary, countedCash.amount, business, t),
            ]}
            variant="plain"
            isIconOnly={isPhone}
          />
        )}
      </DayStrip>
      {summary && (
        <StaleDataBanner error={query.error} onRetry={query.refetch} />
      )}
      {unsyncedCount > 0 && (
        <Notice
          isBanner
          tone="warning"
          icon="cloud-upload-outline"
          message={t('dailySummary.unsynced', {count: unsyncedCount})}
        />
      )}
      {summary ? (
        <SummaryCards key={date} summary={summary} countedCash={countedCash} />
      ) : (
        <QueryFallback error={query.error} onRetry={query.refetch} />
      )}
    </>
  );
}
