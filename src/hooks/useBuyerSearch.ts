import {useDeferredValue, useMemo} from 'react';
import type {BuyerAccount} from '../types/ledger';
import {searchByName} from '../utils/search';
import {useLedger} from './useLedger';

/** Returns the non-deleted buyers, most recently active first. */
export function sortBuyersByActivity(
  buyers: ReadonlyMap<string, BuyerAccount>,
): BuyerAccount[] {
  return [...buyers.values()]
    .filter(buyer => !buyer.deleted)
    .map(buyer => ({
      buyer,
      activeTime: Date.parse(buyer.lastSaleAt ?? buyer.createdAt),
    }))
    .sort((left, right) => right.activeTime - left.activeTime)
    .map(({buyer}) => buyer);
}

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
