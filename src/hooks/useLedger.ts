import type {Member} from '../api/generated';
import {findMember} from '../ledger/members';
import {findBuyer, type LedgerState} from '../store/ledgerStore';
import type {BuyerAccount, LedgerView} from '../types/ledger';
import {useBusinessServices} from './useServices';
import {useStoreWhileFocused} from './useStoreWhileFocused';

/** `select` must return a primitive or an existing object, or be wrapped in `useShallow`. */
export function useLedgerState<Selected>(
  select: (state: LedgerState) => Selected,
): Selected {
  return useStoreWhileFocused(useBusinessServices().ledgerStore, select);
}

/** Selects from the offline ledger, unsynced entries included. */
export function useLedger<Selected>(
  select: (view: LedgerView) => Selected,
): Selected {
  return useLedgerState(({view}) => {
    if (!view) {
      throw new Error('useLedger was called before the first snapshot');
    }
    return select(view);
  });
}

export function useBuyer(
  buyerId: string | null | undefined,
): BuyerAccount | undefined {
  return useLedgerState(state => findBuyer(state, buyerId));
}

export function useMember(
  userId: string | null | undefined,
): Member | undefined {
  return useLedger(({members}) =>
    userId ? findMember(members, userId) : undefined,
  );
}

export function useCurrentMember(): Member | undefined {
  return useMember(useBusinessServices().scope.userId);
}

export function useIsOwner(): boolean {
  return useCurrentMember()?.role === 'owner';
}
