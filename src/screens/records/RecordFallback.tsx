import {useMemo, type JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {Amount} from '../../components/Amount';
import {Card} from '../../components/Card';
import {DetailRow} from '../../components/DetailRow';
import {Notice} from '../../components/Notice';
import {ScrollColumn} from '../../components/ScrollColumn';
import {useLedger} from '../../hooks/useLedger';
import type {RecordQuery} from '../../hooks/useRecordDetail';
import {useIsOnline} from '../../hooks/useSyncStatus';
import {getSaleStatus} from '../../ledger/saleTotals';
import {formatDateTime} from '../../utils/dates';
import {describeProducts, formatReceiptNo} from '../../utils/recordText';
import {QueryFallback} from '../common/QueryFallback';
import {RecordHeader} from './RecordHeader';

interface RecordFallbackProps {
  recordId: string;
  query: RecordQuery;
}

/** Stands in for a record that has not loaded. Offline, an open sale has a cached summary. */
export function RecordFallback({
  recordId,
  query,
}: RecordFallbackProps): JSX.Element {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const buyers = useLedger(view => view.buyers);
  const buyer = useMemo(
    () =>
      [...buyers.values()].find(({openSales}) =>
        openSales.some(({id}) => id === recordId),
      ),
    [buyers, recordId],
  );
  const sale = buyer?.openSales.find(({id}) => id === recordId);
  if (isOnline || !buyer || !sale) {
    return <QueryFallback error={query.error} onRetry={query.refetch} />;
  }
  return (
    <>
      <RecordHeader
        type="sale"
        buyerId={buyer.id}
        amount={sale.total}
        status={getSaleStatus(sale)}
      />
      <Notice
        isBanner
        tone="warning"
        icon="cloud-off-outline"
        message={t('records.summaryNotice')}
      />
      <ScrollColumn>
        <Card title={formatReceiptNo(sale)} isPadded>
          <DetailRow label={t('records.fields.time')}>
            {formatDateTime(sale.createdAt)}
          </DetailRow>
          <DetailRow label={t('records.lines.title')}>
            {describeProducts(sale, t)}
          </DetailRow>
          <DetailRow label={t('terms.total')}>
            <Amount fen={sale.total} />
          </DetailRow>
          <DetailRow label={t('terms.outstanding')}>
            <Amount fen={sale.outstanding} color="danger" />
          </DetailRow>
        </Card>
      </ScrollColumn>
    </>
  );
}
