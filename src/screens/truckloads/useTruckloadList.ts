import {useIsFocused} from '@react-navigation/native';
import {keepPreviousData, useInfiniteQuery} from '@tanstack/react-query';
import {useMemo} from 'react';
import type {Truckload} from '../../api/generated';
import {loadNextPage} from '../../hooks/loadNextPage';
import {useLedger} from '../../hooks/useLedger';
import {useBusinessServices} from '../../hooks/useServices';
import {
  buildTruckloadList,
  type TruckloadFilters,
} from '../../ledger/truckloadList';

const PAGE_ROW_COUNT = 50;

export interface TruckloadListQuery {
  truckloads: Truckload[];
  /** True while the server may have matching truckloads that `truckloads` lacks. */
  isIncomplete: boolean;
  error: unknown;
  loadNextPage(): void;
  reload(): void;
}

/** The open truckloads on this device, followed by pages of settled ones from the server. */
export function useTruckloadList({
  status,
  search,
}: TruckloadFilters): TruckloadListQuery {
  const {api} = useBusinessServices();
  const openTruckloads = useLedger(view => view.openTruckloads);
  const hasSettled = status !== 'open';
  const query = useInfiniteQuery({
    queryKey: ['settledTruckloads', search],
    async queryFn({pageParam: beforeId, signal}) {
      const {data} = await api.listTruckloads({
        query: {
          status: 'settled',
          search: search || undefined,
          beforeId,
          limit: PAGE_ROW_COUNT,
        },
        signal,
      });
      return data;
    },
    initialPageParam: null as string | null,
    // Only a full page has this row, so a shorter page is the last.
    getNextPageParam: page => page[PAGE_ROW_COUNT - 1]?.id,
    placeholderData: keepPreviousData,
    enabled: hasSettled,
    subscribed: useIsFocused(),
  });

  const pages = query.data?.pages;
  const truckloads = useMemo(
    () =>
      buildTruckloadList(openTruckloads, pages?.flat() ?? [], {status, search}),
    [openTruckloads, pages, status, search],
  );
  return {
    truckloads,
    isIncomplete:
      hasSettled && (!pages || query.isPlaceholderData || query.hasNextPage),
    error: hasSettled ? query.error : null,
    loadNextPage: () => hasSettled && loadNextPage(query),
    reload: () =>
      query.isFetchNextPageError ? query.fetchNextPage() : query.refetch(),
  };
}
