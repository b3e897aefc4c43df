import {useTranslation} from 'react-i18next';
import {getBuyerId, getOperationName} from '../ledger/operations';
import {parseReviewItem} from '../ledger/reviewItems';
import type {LedgerState} from '../store/ledgerStore';
import type {Operation} from '../types/queue';
import {describeOperationName} from '../utils/operationText';
import {useBuyer, useLedgerState} from './useLedger';

/** A rejected buyer is not in the ledger, but its review item or queue entry has the name. */
function findRejectedBuyerName(
  {view, entries}: LedgerState,
  buyerId: string,
): string | null {
  const item = view?.pendingReviewItems.get(buyerId);
  return getOperationName(
    item
      ? parseReviewItem(item)
      : (entries.find(({id}) => id === buyerId) ?? null),
  );
}

/** Returns the buyer of a record, or the name of whatever else `operation` creates. */
export function useOperationTitle(operation: Operation | null): string {
  const {t} = useTranslation();
  const buyerId = getBuyerId(operation);
  const buyer = useBuyer(buyerId);
  const rejectedBuyerName = useLedgerState(state =>
    buyerId && !buyer ? findRejectedBuyerName(state, buyerId) : null,
  );
  if (!operation) {
    return t('review.unreadable');
  }
  if (buyerId) {
    return buyer?.name ?? rejectedBuyerName ?? t('sync.unknownBuyer');
  }
  return describeOperationName(operation, t) ?? t('terms.walkInBuyer');
}
