import {startTransition, useCallback, useEffect, useState} from 'react';
import {useBusinessServices} from '../../../hooks/useServices';
import {
  promoteRecentBuyer,
  reconcileRecentBuyers,
  sortBuyersByActivity,
  type RecentBuyer,
} from '../../../ledger/recentBuyers';
import {prepareSearch} from '../../../utils/search';

interface RecentBuyers {
  buyers: readonly RecentBuyer[];
  promoteBuyer(buyerId: string): void;
}

/** The order of the tiles. It is sorted once; after that only this device's own use changes it. */
export function useRecentBuyers(): RecentBuyers {
  const {ledgerStore, checkout} = useBusinessServices();
  const [initialBuyers] = useState<readonly RecentBuyer[]>(() => {
    const {view} = ledgerStore.getState();
    return view ? sortBuyersByActivity(view.buyers) : [];
  });
  const [buyers, setBuyers] = useState(initialBuyers);
  const promoteBuyer = useCallback(
    (buyerId: string) =>
      setBuyers(current => promoteRecentBuyer(current, buyerId)),
    [],
  );

  useEffect(() => {
    const controller = new AbortController();
    prepareSearch(
      initialBuyers.map(({name}) => name),
      controller.signal,
    );
    return () => controller.abort();
  }, [initialBuyers]);

  useEffect(() => {
    function reconcileBuyers(): void {
      const {view} = ledgerStore.getState();
      setBuyers(current =>
        view ? reconcileRecentBuyers(current, view.buyers) : current,
      );
    }
    reconcileBuyers();
    // Only a pull or a new buyer can change the list, so a save does not scan it.
    return ledgerStore.subscribe(({confirmed, view}, previous) => {
      const hasConfirmedChange =
        confirmed?.buyers !== previous.confirmed?.buyers;
      const hasCountChange = view?.buyers.size !== previous.view?.buyers.size;
      if (hasConfirmedChange || hasCountChange) {
        reconcileBuyers();
      }
    });
  }, [ledgerStore]);

  useEffect(
    () =>
      checkout.store.subscribe(({lastSavedDraft}, previous) => {
        const buyerId = lastSavedDraft?.buyerId;
        if (lastSavedDraft !== previous.lastSavedDraft && buyerId) {
          // Low priority, so that the form clears before the tiles move.
          startTransition(() => promoteBuyer(buyerId));
        }
      }),
    [checkout, promoteBuyer],
  );

  return {buyers, promoteBuyer};
}
