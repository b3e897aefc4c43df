import {hasErrorCode} from '../../api/errors';
import {
  applyBuyerIdMappings,
  isAcknowledged,
} from '../../ledger/pendingEntries';
import type {StorageWrites} from '../../storage/JsonStorage';
import {storageKeys} from '../../storage/keys';
import {getEntryKey} from '../../storage/queueStorage';
import {
  rebuildView,
  replaceEntry,
  updateSources,
} from '../../store/ledgerStore';
import type {QueueEntry, QueueEntryOf} from '../../types/queue';
import {isEntryRefusal, postEntry, postReviewItem} from './postEntry';
import type {SyncContext} from './SyncContext';

const MAX_INTERNAL_ERROR_COUNT = 5;

/**
 * Sends the unacknowledged entries in order. Rejects at the first entry whose outcome is unknown,
 * so that later entries never overtake it.
 */
export async function flushSyncQueue(context: SyncContext): Promise<void> {
  const {ledgerStore} = context;
  const {entries} = ledgerStore.getState();
  try {
    for (const entry of entries) {
      if (!isAcknowledged(entry)) {
        const mappedEntry = applyBuyerIdMappings(
          entry,
          ledgerStore.getState().buyerIdMappings,
        );
        await sendEntry(context, mappedEntry);
      }
    }
  } finally {
    const currentEntries = ledgerStore.getState().entries;
    const hasChangedEntry = entries.some(
      (entry, index) => entry !== currentEntries[index],
    );
    if (hasChangedEntry) {
      rebuildView(ledgerStore);
    }
  }
}

async function sendEntry(
  context: SyncContext,
  entry: QueueEntry,
): Promise<void> {
  if (entry.state === 'rejected') {
    return uploadRejectedEntry(context, entry);
  }
  try {
    const row = await postEntry(context, entry);
    await saveEntry(context, {
      ...entry,
      state: 'posted',
      acknowledgedVersion: row.version,
      postedRecord: 'receiptNo' in row ? row : undefined,
    });
  } catch (error) {
    await handleSendError(context, entry, error);
  }
}

/** Rethrows every error after which the entry must be sent again. */
async function handleSendError(
  context: SyncContext,
  entry: QueueEntry,
  error: unknown,
): Promise<void> {
  if (hasErrorCode(error, 'internal_error')) {
    const internalErrorCount = (entry.internalErrorCount ?? 0) + 1;
    if (internalErrorCount >= MAX_INTERNAL_ERROR_COUNT) {
      return rejectEntry(context, entry, error.code);
    }
    await saveEntry(context, {...entry, internalErrorCount});
  }
  if (!isEntryRefusal(error)) {
    throw error;
  }
  if (error.code === 'review_item_exists') {
    return deleteEntry(context, entry);
  }
  if (error.code === 'duplicate_buyer_name' && entry.type === 'buyer') {
    return mergeDuplicateBuyer(
      context,
      entry,
      String(error.details.existingBuyerId),
    );
  }
  return rejectEntry(context, entry, error.code);
}

async function rejectEntry(
  context: SyncContext,
  entry: QueueEntry,
  errorCode: string,
): Promise<void> {
  const rejectedEntry: QueueEntry = {...entry, state: 'rejected', errorCode};
  await saveEntry(context, rejectedEntry);
  if (entry.type !== 'print_event') {
    context.statusStore.setState({rejectedEntry});
  }
  await uploadRejectedEntry(context, rejectedEntry);
}

async function uploadRejectedEntry(
  context: SyncContext,
  entry: QueueEntry,
): Promise<void> {
  if (entry.type === 'print_event') {
    // A print event moves no money, so the Owner has nothing to decide.
    return deleteEntry(context, entry);
  }
  const reviewItem = await postReviewItem(
    context,
    entry,
    entry.errorCode ?? 'validation_failed',
  );
  if (reviewItem) {
    await saveEntry(context, {
      ...entry,
      acknowledgedVersion: reviewItem.version,
    });
  }
}

async function mergeDuplicateBuyer(
  context: SyncContext,
  entry: QueueEntryOf<'buyer'>,
  existingBuyerId: string,
): Promise<void> {
  const {scope, ledgerStore, statusStore} = context;
  const buyerIdMappings = {
    ...ledgerStore.getState().buyerIdMappings,
    [entry.id]: existingBuyerId,
  };
  // Any later pull includes the existing buyer; until then this entry supplies its row.
  await saveEntry(
    context,
    {...entry, state: 'posted', acknowledgedVersion: 0},
    {[storageKeys.buyerIdMappings(scope.businessId)]: buyerIdMappings},
  );
  updateSources(ledgerStore, {buyerIdMappings});
  statusStore.setState({mergedBuyer: {name: entry.request.name}});
}

async function saveEntry(
  {scope, storage, ledgerStore}: SyncContext,
  entry: QueueEntry,
  extraWrites: StorageWrites = {},
): Promise<void> {
  await storage.write({
    ...extraWrites,
    [getEntryKey(scope.businessId, entry)]: entry,
  });
  replaceEntry(ledgerStore, entry);
}

async function deleteEntry(
  {scope, storage, ledgerStore}: SyncContext,
  entry: QueueEntry,
): Promise<void> {
  await storage.writeAndCompact({[getEntryKey(scope.businessId, entry)]: null});
  ledgerStore.setState(({entries}) => ({
    entries: entries.filter(({id}) => id !== entry.id),
  }));
}
