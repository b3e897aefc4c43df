import {applyBuyerIdMappings} from '../../ledger/pendingEntries';
import {getEntryKey} from '../../storage/queueStorage';
import type {QueueEntry} from '../../types/queue';
import {isEntryRefusal, postEntry, postReviewItem} from './postEntry';
import type {SyncContext} from './SyncContext';

/** The review cause of an entry whose author left the device before it was sent. */
export const ORPHANED_ENTRY_CODE = 'author_signed_out';

/** Hands other users' unsent entries to Owner review, removing each from `entries` once done. */
export async function uploadOrphanedEntries(
  context: SyncContext,
  entries: Set<QueueEntry>,
): Promise<void> {
  const {scope, storage, ledgerStore} = context;
  const {buyerIdMappings} = ledgerStore.getState();
  for (const entry of entries) {
    const isUploaded = await uploadEntry(
      context,
      applyBuyerIdMappings(entry, buyerIdMappings),
    );
    if (isUploaded) {
      await storage.writeAndCompact({
        [getEntryKey(scope.businessId, entry)]: null,
      });
      entries.delete(entry);
    }
  }
}

/** Resolves with false if the entry must stay on the device. A refused print event need not. */
async function uploadEntry(
  context: SyncContext,
  entry: QueueEntry,
): Promise<boolean> {
  if (entry.type !== 'print_event') {
    const errorCode = entry.errorCode ?? ORPHANED_ENTRY_CODE;
    return (await postReviewItem(context, entry, errorCode)) !== null;
  }
  try {
    await postEntry(context, entry);
  } catch (error) {
    if (!isEntryRefusal(error)) {
      throw error;
    }
  }
  return true;
}
