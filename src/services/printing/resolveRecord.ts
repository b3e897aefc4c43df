import type {LedgerState} from '../../store/ledgerStore';
import type {DisplayRecord} from '../../types/ledger';
import type {PrintJob} from '../../types/printing';
import {withTimeout} from '../../utils/timers';
import type {SyncService} from '../sync/openSyncService';

/** The longest that a buyer at the counter waits for the server. */
export const SERVER_WAIT_MS = 2_000;

/** Returns the most current form of a job's record that is available within `SERVER_WAIT_MS`. */
export async function resolveRecord(
  sync: SyncService,
  record: DisplayRecord,
  {createdAt, isStale}: PrintJob,
): Promise<DisplayRecord> {
  const {api, ledgerStore, statusStore} = sync;
  if (isAwaitingReceiptNo(sync, record.id)) {
    // Measured from the job's creation, so that a batch waits once and not once per record.
    const elapsedMs = Math.max(0, sync.getTime() - createdAt);
    await waitForReceiptNo(sync, record.id, SERVER_WAIT_MS - elapsedMs);
  } else if (isStale && statusStore.getState().isOnline) {
    const response = await withTimeout(
      api.getRecord({path: {recordId: record.id}}),
      SERVER_WAIT_MS,
    ).catch(() => null);
    if (response) {
      return response.data;
    }
  }
  return findLatestLocalRecord(ledgerStore.getState(), record);
}

/** Replaces a record that was saved on this device with the server's copy, once there is one. */
export function findLatestLocalRecord(
  {entries, recentRecords}: LedgerState,
  record: DisplayRecord,
): DisplayRecord {
  const postedRecord =
    entries.find(({id}) => id === record.id)?.postedRecord ??
    recentRecords.find(({id}) => id === record.id);
  return postedRecord && postedRecord.version > record.version
    ? postedRecord
    : record;
}

function isAwaitingReceiptNo(sync: SyncService, recordId: string): boolean {
  const {entries} = sync.ledgerStore.getState();
  return (
    sync.statusStore.getState().isOnline &&
    entries.some(({id, state}) => id === recordId && state === 'queued')
  );
}

function waitForReceiptNo(
  sync: SyncService,
  recordId: string,
  timeoutMs: number,
): Promise<void> {
  return new Promise(resolve => {
    const timer = setTimeout(stopWaiting, Math.max(0, timeoutMs));
    const unsubscribeFromLedger = sync.ledgerStore.subscribe(checkRecord);
    const unsubscribeFromStatus = sync.statusStore.subscribe(checkRecord);

    function checkRecord(): void {
      if (!isAwaitingReceiptNo(sync, recordId)) {
        stopWaiting();
      }
    }

    function stopWaiting(): void {
      clearTimeout(timer);
      unsubscribeFromLedger();
      unsubscribeFromStatus();
      resolve();
    }
  });
}
