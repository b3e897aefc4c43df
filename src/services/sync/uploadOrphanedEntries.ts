import {isRefusal} from '../../api/errors';
import {
  applyBuyerIdMappings,
  isAcknowledged,
} from '../../ledger/pendingEntries';
import {getEntryKey} from '../../storage/queueStorage';
import type {QueueEntry} from '../../types/queue';
import {postEntry, postReviewItem} from './postEntry';
import type {SyncContext} from './SyncContext';

/** The review cause of an entry whose author left the device before it was sent. */
export const ORPHANED_ENTRY_CODE = 'author_signed_out';

/** Hands other users' unsent entries to Owner review, removing each from `entries` once done. */
export async function uploadOrphanedEntries(
  context: SyncContext,
  entries: Set<QueueEntry>,
): Promise<void> {
  const {scope, storage, ledgerStore} = context;
  for (const entry of entries) {
    if (!isAcknowledged(entry)) {
      await uploadEntry(
        context,
        applyBuyerIdMappings(entry, ledgerStore.getState().buyerIdMappings),
      );
      await storage.writeAndCompact({
        [getEntryKey(scope.businessId, entry)]: null,
      });
    }
    entries.delete(entry);
  }
}

async function uploadEntry(
  context: SyncContext,
  entry: QueueEntry,
): Promise<void> {
  if (entry.type !== 'print_event') {
    await postReviewItem(
      context,
      entry,
      entry.errorCode ?? ORPHANED_ENTRY_CODE,
    );
    return;
  }
  try {
    await postEntry(context, entry);
  } catch (error) {
    if (!isRefusal(error) || error.code === 'not_a_member') {
      throw error;
    }
  }
}
