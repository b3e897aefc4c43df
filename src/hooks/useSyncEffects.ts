import {useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import {AppState} from 'react-native';
import {useBusinessServices} from './useServices';

/** Syncs when the app returns to the foreground, and reloads history after a pull or an outage. */
export function useSyncEffects(): void {
  const {ledgerStore, statusStore, requestSync} = useBusinessServices();
  const queryClient = useQueryClient();

  useEffect(() => {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        requestSync();
      }
    });
    return () => subscription.remove();
  }, [requestSync]);

  useEffect(() => {
    async function reloadHistory(): Promise<void> {
      // Invalidation alone keeps a first fetch that is under way, whose answer may be outdated.
      await queryClient.cancelQueries();
      await queryClient.invalidateQueries();
    }
    const unsubscribeFromLedger = ledgerStore.subscribe((state, previous) => {
      if (state.confirmed !== previous.confirmed) {
        reloadHistory();
      }
    });
    const unsubscribeFromStatus = statusStore.subscribe((status, previous) => {
      if (status.isOnline && !previous.isOnline) {
        reloadHistory();
      }
    });
    return () => {
      unsubscribeFromLedger();
      unsubscribeFromStatus();
    };
  }, [ledgerStore, statusStore, queryClient]);
}
