import {useIsFocused} from '@react-navigation/native';
import {useMemo, useState} from 'react';
import {sortBuyersByActivity} from '../../hooks/useBuyerSearch';
import {useLedger} from '../../hooks/useLedger';
import type {BuyerAccount, LedgerView} from '../../types/ledger';

/** The non-deleted buyers, most recent first. Out of focus the list is not updated, so a sale sorts nothing. */
export function useBuyersWhileFocused(): readonly BuyerAccount[] {
  const isFocused = useIsFocused();
  const currentBuyers = useLedger(view => (isFocused ? view.buyers : null));
  const [buyers, setBuyers] = useState<LedgerView['buyers']>(
    () => currentBuyers ?? new Map(),
  );
  if (currentBuyers && currentBuyers !== buyers) {
    setBuyers(currentBuyers);
  }
  return useMemo(() => sortBuyersByActivity(buyers), [buyers]);
}
