import type {StallbookApi} from '../../api/generated';
import type {JsonStorage} from '../../storage/JsonStorage';
import type {StorageScope} from '../../storage/keys';
import type {LedgerStore} from '../../store/ledgerStore';
import type {SyncStatusStore} from '../../store/syncStatusStore';
import type {Device} from '../../types/dependencies';

/** What the sync modules of one user and one business share. */
export interface SyncContext {
  scope: StorageScope;
  api: StallbookApi;
  storage: JsonStorage;
  device: Device;
  ledgerStore: LedgerStore;
  statusStore: SyncStatusStore;
  /** Aborts when the business is closed, so that no late response is written to storage. */
  signal: AbortSignal;
}

/** Returns the device clock corrected by the last pull, and never earlier than that pull. */
export function getCorrectedTime({device, ledgerStore}: SyncContext): number {
  const {serverTime, offsetMs} = ledgerStore.getState().clock;
  return Math.max(device.getTime() + offsetMs, serverTime);
}
