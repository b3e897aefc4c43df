import {useIsFocused} from '@react-navigation/native';
import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryClient,
} from '@tanstack/react-query';
import {useMemo} from 'react';
import type {ReportPage, ReportTab} from '../api/generated';
import {
  addLocalRecords,
  type Report,
  type ReportFilters,
} from '../ledger/localReport';
import type {DisplayRecord, LedgerRecord} from '../types/ledger';
import {loadNextPage} from './loadNextPage';
import {useLedger, useLedgerState} from './useLedger';
import {useBusinessServices} from './useServices';

const QUERY_KEY_PREFIX = 'report';
// Twice a print batch, so that new sales do not push selected rows off the first page.
const PAGE_ROW_COUNT = 100;

export interface ReportQuery extends Report {
  isLoading: boolean;
  error: unknown;
  hasNextPage: boolean;
  loadNextPage(): void;
  reload(): void;
}

/** A paged report with this device's unsynced records. `filters` must be memoized. */
export function useReport(tab: ReportTab, filters: ReportFilters): ReportQuery {
  const {api} = useBusinessServices();
  const dayStartHour = useLedger(({business}) => business.dayStartHour);
  const pendingRecords = useLedger(view => view.pendingRecords);
  const recentRecords = useLedgerState(state => state.recentRecords);
  const query = useInfiniteQuery({
    queryKey: [QUERY_KEY_PREFIX, tab, filters],
    async queryFn({pageParam: cursor, signal}) {
      const {data} = await api.getReport({
        path: {tab},
        query: {...filters, cursor, limit: PAGE_ROW_COUNT},
        signal,
      });
      return data;
    },
    initialPageParam: null as string | null,
    getNextPageParam: page => page.nextCursor,
    subscribed: useIsFocused(),
  });

  const pages = query.data?.pages;
  const report = useMemo(() => {
    const firstPage = pages?.[0];
    const rows = pages?.flatMap(page => page.rows) ?? [];
    const localRecords = firstPage
      ? filterUnreportedRecords(
          [...recentRecords, ...pendingRecords],
          firstPage,
          rows,
        )
      : pendingRecords;
    return addLocalRecords(
      {rows, totals: firstPage?.totals ?? null},
      localRecords,
      {tab, filters, dayStartHour},
    );
  }, [pages, recentRecords, pendingRecords, tab, filters, dayStartHour]);

  return {
    ...report,
    isLoading: query.isPending,
    error: query.error,
    hasNextPage: query.hasNextPage,
    loadNextPage: () => loadNextPage(query),
    reload: () => query.refetch(),
  };
}

/** Returns the rows of every report in the query cache, latest version first. */
export function listLoadedRecords(queryClient: QueryClient): LedgerRecord[] {
  return queryClient
    .getQueriesData<InfiniteData<ReportPage>>({queryKey: [QUERY_KEY_PREFIX]})
    .flatMap(([, data]) => data?.pages ?? [])
    .flatMap(page => page.rows)
    .sort((left, right) => right.version - left.version);
}

function filterUnreportedRecords(
  records: DisplayRecord[],
  firstPage: ReportPage,
  rows: DisplayRecord[],
): DisplayRecord[] {
  const reportedIds = new Set(rows.map(row => row.id));
  return records.filter(
    record =>
      !reportedIds.has(record.id) &&
      (record.receiptNo === null || record.version > firstPage.version),
  );
}
