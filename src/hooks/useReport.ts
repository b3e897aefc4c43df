import {useIsFocused} from '@react-navigation/native';
import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryClient,
} from '@tanstack/react-query';
import {useMemo} from 'react';
import type {ReportPage, ReportTab} from '../api/generated';
import type {ReportFilters} from '../ledger/localReport';
import {buildReport, type PagedReport} from '../ledger/pagedReport';
import type {LedgerRecord} from '../types/ledger';
import {loadNextPage} from './loadNextPage';
import {useLedger, useLedgerState} from './useLedger';
import {useBusinessServices} from './useServices';

const QUERY_KEY_PREFIX = 'report';
// Twice a print batch, so that new sales do not push selected rows off the first page.
const PAGE_ROW_COUNT = 100;

export interface ReportQuery extends PagedReport {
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
  const buyers = useLedger(view => view.buyers);
  const confirmed = useLedgerState(state => state.confirmed);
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
  const report = useMemo(
    () =>
      buildReport(
        pages ?? [],
        {recentRecords, pendingRecords, confirmed},
        {tab, filters, dayStartHour, buyers},
      ),
    [
      pages,
      recentRecords,
      pendingRecords,
      confirmed,
      tab,
      filters,
      dayStartHour,
      buyers,
    ],
  );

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
