import type {TFunction} from 'i18next';
import {findMember} from '../../ledger/members';
import {isRecordInReview} from '../../ledger/reviewItems';
import {findBuyer, type LedgerState} from '../../store/ledgerStore';
import type {PrintContent} from '../../types/printing';
import type {ReceiptDocument} from '../../types/receipt';
import {buildRecordReceipt} from './buildRecordReceipt';

/** Completes a job's content with the current business details and names. */
export function buildJobReceipt(
  content: PrintContent,
  state: LedgerState,
  t: TFunction,
): ReceiptDocument {
  if (content.type === 'document') {
    return content.document;
  }
  const {record, isReprint} = content;
  const {view, entries} = state;
  if (!view) {
    throw new Error(
      `recordId=${record.id} was printed before the first snapshot`,
    );
  }
  const {buyerId, createdBy} = record;
  const buyerName = buyerId
    ? findBuyer(state, buyerId)?.name
    : t('terms.walkInBuyer');
  const clerk = findMember(view.members, createdBy);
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
