import {isUnsynced} from '../ledger/pendingEntries';
import type {QueueEntry} from '../types/queue';
import type {JsonStorage} from './JsonStorage';
import {storageKeys} from './keys';

export function getEntryKey(businessId: string, entry: QueueEntry): string {
  return (
    storageKeys.queuePrefix({businessId, userId: entry.createdBy}) + entry.id
  );
}

/** Loads the entries of every user of this device for one business, each user's in saved order. */
export async function loadBusinessEntries(
  storage: JsonStorage,
  businessId: string,
): Promise<QueueEntry[]> {
  const entries = await storage.readByPrefix<QueueEntry>(
    storageKeys.businessQueuesPrefix(businessId),
  );
  return [...entries.values()].sort(
    (left, right) => left.sequence - right.sequence,
  );
}

/** Counts the user's unsynced entries in one business, or in all if `businessId` is omitted. */
export async function countUnsyncedEntries(
  storage: JsonStorage,
  userId: string,
  businessId?: string,
): Promise<number> {
  const entries = await storage.readByPrefix<QueueEntry>(
    businessId
      ? storageKeys.businessQueuesPrefix(businessId)
      : storageKeys.allQueuesPrefix,
  );
  return [...entries.values()].filter(
    entry => entry.createdBy === userId && isUnsynced(entry),
  ).length;
}
