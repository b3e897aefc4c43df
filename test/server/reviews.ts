import type * as Api from '../../src/api/generated';
import type {ReviewableEntry} from '../../src/services/sync/postEntry';
import {insertBuyer} from './buyers';
import {createApiError} from './errors';
import {postRecord} from './posting';
import {defineRoute} from './routing';
import type {Transaction} from './Transaction';
import {findLine, insertLine, insertTruckload} from './truckloads';

function createReviewItem(
  transaction: Transaction,
  {body}: Api.CreateReviewItemData,
): Api.ReviewUploadResult {
  const id = body.clientId;
  const postedRow =
    transaction.findRow('records', id) ??
    transaction.findRow('buyers', id) ??
    transaction.findRow('truckloads', id) ??
    findLine(transaction, id);
  return (
    transaction.findRow('reviewItems', id) ??
    (postedRow && {id, status: null, version: postedRow.version}) ??
    transaction.saveRow('reviewItems', {
      id,
      entryType: body.entryType,
      request: JSON.stringify(body.request),
      errorCode: body.errorCode,
      status: 'pending',
      createdBy: body.createdBy ?? transaction.userId,
      createdAt: body.createdAt ?? transaction.startedAt,
      uploadedBy: transaction.userId,
      resolvedBy: null,
      resolvedAt: null,
      discardReason: null,
      version: transaction.version,
    })
  );
}

function resolveItem(
  transaction: Transaction,
  itemId: string,
  changes: Pick<Api.ReviewItem, 'status' | 'discardReason'>,
): Api.ReviewItem {
  transaction.requireOwner();
  const item = transaction.getRow('reviewItems', itemId);
  if (item.status === changes.status) {
    return item;
  }
  if (item.status !== 'pending') {
    throw createApiError('review_item_resolved');
  }
  return transaction.saveRow('reviewItems', {
    ...item,
    ...changes,
    resolvedBy: transaction.userId,
    resolvedAt: transaction.startedAt,
  });
}

function acceptItem(
  transaction: Transaction,
  {path, body}: Api.AcceptReviewItemData,
): Api.ReviewItem {
  const item = transaction.getRow('reviewItems', path.reviewItemId);
  if (item.status === 'pending') {
    const request = {...body, clientId: item.id};
    postCorrectedEntry(transaction, item, {
      type: item.entryType,
      request,
    } as ReviewableEntry);
  }
  return resolveItem(transaction, item.id, {
    status: 'accepted',
    discardReason: null,
  });
}

function postCorrectedEntry(
  transaction: Transaction,
  item: Api.ReviewItem,
  entry: ReviewableEntry,
) {
  switch (entry.type) {
    case 'buyer':
      return insertBuyer(transaction, entry.request);
    case 'truckload':
      return insertTruckload(transaction, entry.request);
    case 'settlement_line':
      return insertLine(transaction, entry.request);
    default:
      return postRecord(transaction, entry, item);
  }
}

export const reviewRoutes = [
  defineRoute<Api.ListReviewItemsData>('GET', '/review-items', transaction =>
    transaction.listRows('reviewItems').reverse(),
  ),
  defineRoute('POST', '/review-items', createReviewItem),
  defineRoute('POST', '/review-items/{reviewItemId}/accept', acceptItem),
  defineRoute<Api.DiscardReviewItemData>(
    'POST',
    '/review-items/{reviewItemId}/discard',
    (transaction, {path, body}) =>
      resolveItem(transaction, path.reviewItemId, {
        status: 'discarded',
        discardReason: body.reason,
      }),
  ),
];
