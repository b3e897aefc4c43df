import type {ReviewItem, StallbookApi} from '../api/generated';
import {parseReviewItem, type ReviewOperation} from '../ledger/reviewItems';
import {ORPHANED_ENTRY_CODE} from './sync/uploadOrphanedEntries';

/** An entry that is in review only because its author left the device before it was sent. */
export interface OrphanedItem extends ReviewItem {
  operation: ReviewOperation;
}

/** Keeps the order of `items`. Unreadable items are left out, because they cannot be accepted. */
export function selectOrphanedItems(
  items: readonly ReviewItem[],
): OrphanedItem[] {
  return items
    .filter(item => item.errorCode === ORPHANED_ENTRY_CODE)
    .flatMap(item => {
      const operation = parseReviewItem(item);
      return operation ? [{...item, operation}] : [];
    });
}

/** Rejects at the first failure, because a later item may depend on an earlier one. */
export async function acceptOrphanedItems(
  api: StallbookApi,
  items: readonly OrphanedItem[],
  onItemAccepted: () => void,
): Promise<void> {
  for (const {id, operation} of items) {
    await api.acceptReviewItem({
      path: {reviewItemId: id},
      body: operation.request,
    });
    onItemAccepted();
  }
}
