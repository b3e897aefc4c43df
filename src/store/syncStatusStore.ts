import {createStore, type StoreApi} from 'zustand/vanilla';

export interface SyncStatus {
  isOnline: boolean;
  isSyncing: boolean;
  /** Why the last sync cycle failed; null if it succeeded. */
  error: unknown;
  /** The last buyer created here who turned out to exist already. */
  mergedBuyer: {name: string} | null;
}

export type SyncStatusStore = StoreApi<SyncStatus>;

export function createSyncStatusStore(): SyncStatusStore {
  return createStore<SyncStatus>(() => ({
    isOnline: true,
    isSyncing: false,
    error: null,
    mergedBuyer: null,
  }));
}
