import type {UseInfiniteQueryResult} from '@tanstack/react-query';

/** Fetches the next page of `query`, unless there is none or it is already loading. */
export function loadNextPage(query: UseInfiniteQueryResult): void {
  if (query.hasNextPage && !query.isFetchingNextPage) {
    // A refetch that is under way ignores this call, so wait for it and ask again.
    const refetch = query.isFetching
      ? query.refetch({cancelRefetch: false})
      : Promise.resolve();
    refetch.then(() => query.fetchNextPage({cancelRefetch: false}));
  }
}
