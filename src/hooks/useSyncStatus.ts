import {isUnsynced} from '../ledger/pendingEntries';
import type {SyncStatus} from '../store/syncStatusStore';
import {useLedgerState} from './useLedger';
import {useBusinessServices} from './useServices';
import {useStoreWhileFocused} from './useStoreWhileFocused';

export function useSyncStatus<Selected>(
  select: (status: SyncStatus) => Selected,
): Selected {
  return useStoreWhileFocused(useBusinessServices().statusStore, select);
}

export function useIsOnline(): boolean {
  return useSyncStatus(status => status.isOnline);
}

export function useUnsyncedCount(): number {
  return useLedgerState(({entries}) => entries.filter(isUnsynced).length);
}
