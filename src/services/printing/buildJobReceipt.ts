import type {TFunction} from 'i18next';
import {isRecordInReview} from '../../ledger/reviewItems';
import type {LedgerState} from '../../store/ledgerStore';
import type {PrintContent} from '../../types/printing';
import type {ReceiptDocument} from '../../types/receipt';
import {buildRecordReceipt} from './buildRecordReceipt';

/** Completes a job's content with the current business details and names. */
export function buildJobReceipt(
  content: PrintContent,
  {view, entries, buyerIdMappings}: LedgerState,
  t: TFunction,
): ReceiptDocument {
  if (content.type === 'document') {
    return content.document;
  }
  const {record, isReprint} = content;
  if (!view) {
    throw new Error(
      `recordId=${record.id} was printed before the first snapshot`,
    );
  }
  const {buyerId, createdBy} = record;
  const buyerName = buyerId
    ? view.buyers.get(buyerIdMappings[buyerId] ?? buyerId)?.name
    : t('terms.walkInBuyer');
  const clerk = [...view.members.values()].find(
    member => member.userId === createdBy,
  );
  return buildRecordReceipt(
    record,
    {
      business: view.business,
      buyerName: buyerName ?? '',
      clerkName: clerk?.displayName ?? '',
      isReprint,
      isInReview: isRecordInReview(record.id, view.pendingReviewItems, entries),
    },
    t,
  );
}
