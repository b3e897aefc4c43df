import {createStore, type StoreApi} from 'zustand/vanilla';
import type {QueueEntry} from '../types/queue';

export interface SyncStatus {
  isOnline: boolean;
  /** Why the last sync cycle failed; null if it succeeded. */
  error: unknown;
  /** The last buyer created here who turned out to exist already. */
  mergedBuyer: {name: string} | null;
  /** The last entry that the server refused, until the user has been told. */
  rejectedEntry: QueueEntry | null;
}

export type SyncStatusStore = StoreApi<SyncStatus>;

export function createSyncStatusStore(): SyncStatusStore {
  return createStore<SyncStatus>(() => ({
    isOnline: true,
    error: null,
    mergedBuyer: null,
    rejectedEntry: null,
  }));
}
