import type {ReviewItem} from '../api/generated';
import type {LedgerRows} from '../types/ledger';
import type {Operation, QueueEntry} from '../types/queue';
import {getBuyerId, getOperationName, getTruckloadId} from './operations';
import {hasRequestShape} from './requestShapes';

export type ReviewOperation = Exclude<Operation, {type: 'print_event'}>;

export type NamedOperation = Extract<
  Operation,
  {type: 'buyer' | 'truckload' | 'settlement_line'}
>;

/** Returns null if the stored request, which the server never validated, has no usable shape. */
export function parseReviewItem(item: ReviewItem): ReviewOperation | null {
  const request = parseJson(item.request);
  if (!hasRequestShape(item.entryType, request)) {
    return null;
  }
  return {
    type: item.entryType,
    request: {...request, clientId: item.id},
  } as ReviewOperation;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** A device uploads in queue order, so a new buyer precedes the records that name it. */
export function sortByUploadOrder(items: Iterable<ReviewItem>): ReviewItem[] {
  return [...items].sort((left, right) => left.version - right.version);
}

/** Returns the pending buyer or truckload that must be accepted before `operation`. */
export function findPrerequisiteItem(
  operation: Operation | null,
  pendingItems: ReadonlyMap<string, ReviewItem>,
): ReviewItem | undefined {
  return [getBuyerId(operation), getTruckloadId(operation)]
    .map(id => pendingItems.get(id ?? ''))
    .find(item => item && parseReviewItem(item));
}

/** Returns null for a settled or deleted truckload, which the device does not cache. */
export function findTruckloadPlate(
  truckloadId: string,
  {openTruckloads, pendingReviewItems}: LedgerRows,
): string | null {
  const item = pendingReviewItems.get(truckloadId);
  return item
    ? getOperationName(parseReviewItem(item))
    : (openTruckloads.get(truckloadId)?.plate ?? null);
}

export function buildRenamedRequest(
  {type, request}: NamedOperation,
  name: string,
): NamedOperation['request'] {
  switch (type) {
    case 'buyer':
      return {...request, name};
    case 'truckload':
      return {...request, plate: name};
    case 'settlement_line':
      return {...request, label: name};
  }
}

/** Counts the buyer's records in review on the server or rejected on this device, each once. */
export function countRecordsInReview(
  buyerId: string,
  items: Iterable<ReviewItem>,
  entries: readonly QueueEntry[],
): number {
  const buyerItems = [...items].filter(
    item => getBuyerId(parseReviewItem(item)) === buyerId,
  );
  const buyerEntries = entries.filter(
    entry => entry.state === 'rejected' && getBuyerId(entry) === buyerId,
  );
  return new Set([...buyerItems, ...buyerEntries].map(({id}) => id)).size;
}

/** True from the server's rejection of a record until the Owner's decision. */
export function isRecordInReview(
  recordId: string,
  pendingReviewItems: LedgerRows['pendingReviewItems'],
  entries: readonly QueueEntry[],
): boolean {
  return (
    pendingReviewItems.has(recordId) ||
    entries.some(({id, state}) => id === recordId && state === 'rejected')
  );
}
