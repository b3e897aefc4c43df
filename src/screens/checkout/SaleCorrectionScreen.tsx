import {useState, type JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';
import {useHistoryQuery} from '../../hooks/useHistoryQuery';
import {useLedger} from '../../hooks/useLedger';
import {parseReviewItem} from '../../ledger/reviewItems';
import type {SectionScreenProps} from '../../navigation/types';
import type {LedgerRecord} from '../../types/ledger';
import {BusinessScreen} from '../common/BusinessScreen';
import {QueryFallback} from '../common/QueryFallback';
import {SaleCorrectionForm} from './SaleCorrectionForm';

export function SaleCorrectionScreen({
  route,
}: SectionScreenProps<'SaleCorrection'>): JSX.Element {
  const {t} = useTranslation();
  const {key, params} = route;
  return 'recordId' in params ? (
    <BusinessScreen title={t('checkout.correction.editTitle')}>
      <RecordLoader routeKey={key} recordId={params.recordId} />
    </BusinessScreen>
  ) : (
    <BusinessScreen title={t('checkout.correction.reviewTitle')}>
      <ReviewItemCorrection reviewItemId={params.reviewItemId} />
    </BusinessScreen>
  );
}

interface RecordLoaderProps {
  /** Part of the query key, so that the form is never prefilled from an earlier visit's cache. */
  routeKey: string;
  recordId: string;
}

function RecordLoader({routeKey, recordId}: RecordLoaderProps): JSX.Element {
  const query = useHistoryQuery(['saleCorrection', routeKey, recordId], api =>
    api.getRecord({path: {recordId}}),
  );
  return query.data ? (
    <RecordCorrection initialRecord={query.data} />
  ) : (
    <QueryFallback error={query.error} onRetry={query.refetch} />
  );
}

function RecordCorrection({
  initialRecord,
}: {
  initialRecord: LedgerRecord;
}): JSX.Element {
  const {t} = useTranslation();
  // Saving voids the record before the screen closes, so the form keeps its first version.
  const [record] = useState(initialRecord);
  if (record.type !== 'sale' || record.voided) {
    return (
      <EmptyState
        icon="cancel"
        tone="neutral"
        title={t('checkout.correction.notEditable')}
        message={t('errors.api.record_already_void')}
      />
    );
  }
  return (
    <SaleCorrectionForm
      initialCorrection={{kind: 'edit', record, request: record}}
    />
  );
}

function ReviewItemCorrection({
  reviewItemId,
}: {
  reviewItemId: string;
}): JSX.Element {
  const {t} = useTranslation();
  const item = useLedger(view => view.pendingReviewItems.get(reviewItemId));
  // Accepting removes the item before the screen closes, so the form keeps its first version.
  const [operation] = useState(() => item && parseReviewItem(item));
  if (operation?.type !== 'sale') {
    return (
      <EmptyState
        icon="check-circle-outline"
        title={t('checkout.correction.notPending')}
      />
    );
  }
  return (
    <SaleCorrectionForm
      initialCorrection={{
        kind: 'review',
        reviewItemId,
        request: operation.request,
      }}
    />
  );
}
