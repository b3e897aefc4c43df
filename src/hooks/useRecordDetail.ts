import {useQueryClient, type UseQueryResult} from '@tanstack/react-query';
import {useMemo} from 'react';
import type {GetRecordResponse} from '../api/generated';
import {applyLocalRepayments} from '../ledger/localReport';
import {listRecordLinks, type RecordLink} from '../ledger/recordLinks';
import {isRecordInReview} from '../ledger/reviewItems';
import type {DisplayRecord} from '../types/ledger';
import {useHistoryQuery} from './useHistoryQuery';
import {useLedger, useLedgerState} from './useLedger';
import {listLoadedRecords} from './useReport';

export type RecordQuery = UseQueryResult<GetRecordResponse>;

interface RecordDetail {
  /** The server's record or, until it loads, this device's copy; unsynced repayments are applied. */
  record: DisplayRecord | undefined;
  links: RecordLink[];
  isInReview: boolean;
  query: RecordQuery;
}

/** Follows one record from the queue to the server or to Owner review. */
export function useRecordDetail(recordId: string): RecordDetail {
  const queryClient = useQueryClient();
  const pendingRecords = useLedger(view => view.pendingRecords);
  const buyers = useLedger(view => view.buyers);
  const recentRecords = useLedgerState(state => state.recentRecords);
  const isInReview = useLedgerState(
    ({view, entries}) =>
      view !== null &&
      isRecordInReview(recordId, view.pendingReviewItems, entries),
  );
  const localRecord = useMemo(
    () =>
      [
        ...pendingRecords,
        ...listLoadedRecords(queryClient),
        ...recentRecords,
      ].find(({id}) => id === recordId),
    [pendingRecords, queryClient, recentRecords, recordId],
  );
  const query = useHistoryQuery(
    ['record', recordId],
    api => api.getRecord({path: {recordId}}),
    {
      enabled: !isInReview && localRecord?.receiptNo !== null,
    },
  );

  const record = query.data ?? localRecord;
  const linkedRecords =
    query.data?.type === 'sale' ? query.data.linkedRecords : [];
  // The server already links a repayment whose response was lost.
  const unsyncedRecords = pendingRecords.filter(
    ({id, receiptNo}) =>
      receiptNo === null && !linkedRecords.some(link => link.id === id),
  );
  return {
    record:
      record?.type === 'sale'
        ? applyLocalRepayments(record, unsyncedRecords, buyers)
        : record,
    links: record
      ? listRecordLinks(record, linkedRecords, unsyncedRecords)
      : [],
    isInReview,
    query,
  };
}
