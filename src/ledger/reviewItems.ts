import type {ReviewItem} from '../api/generated';
import type {OtherOperation, QueueEntry, RecordOperation} from '../types/queue';
import {hasRequestShape} from './requestShapes';

export type Operation = RecordOperation | OtherOperation;

export type ReviewOperation = Exclude<Operation, {type: 'print_event'}>;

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

export function getBuyerId(operation: Operation | null): string | null {
  return operation && 'buyerId' in operation.request
    ? (operation.request.buyerId ?? null)
    : null;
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
