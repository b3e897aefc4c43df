import {useDeferredValue, useMemo} from 'react';
import {sortBuyersByActivity} from '../ledger/recentBuyers';
import type {BuyerAccount} from '../types/ledger';
import {searchByName} from '../utils/search';
import {useLedger} from './useLedger';

export function useActiveBuyers(): readonly BuyerAccount[] {
  const buyers = useLedger(view => view.buyers);
  return useMemo(() => sortBuyersByActivity(buyers), [buyers]);
}

/** Filters `buyers` at low priority, so that typing never waits for the list. */
export function useBuyerSearch<
  Item extends Pick<BuyerAccount, 'name' | 'phone'>,
>(buyers: readonly Item[], query: string): readonly Item[] {
  const deferredQuery = useDeferredValue(query);
  return useMemo(
    () =>
      searchByName(
        buyers,
        deferredQuery,
        buyer => buyer.name,
        buyer => buyer.phone,
      ),
    [buyers, deferredQuery],
  );
}
