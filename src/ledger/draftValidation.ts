import {MAX_AMOUNT, MAX_SALE_LINE_COUNT} from '../constants/limits';
import type {LedgerRows} from '../types/ledger';
import type {DraftError, DraftLine, SaleDraft} from '../types/saleDraft';
import {calculateDraftLineAmount, type DraftAmounts} from './draftAmounts';
import {parseQuantity} from './quantity';

/** Returns the first reason why `draft` cannot be saved, in the order of the form. */
export function findDraftError(
  draft: SaleDraft,
  amounts: DraftAmounts,
  rows: Pick<LedgerRows, 'buyers' | 'openTruckloads'>,
): DraftError | undefined {
  const {buyerId, truckloadId, lines} = draft;
  if (
    buyerId === undefined ||
    (buyerId !== null && !rows.buyers.has(buyerId))
  ) {
    return {code: 'buyer_required'};
  }
  if (isTruckloadClosed(truckloadId, rows)) {
    return {code: 'truckload_closed'};
  }
  if (lines.length > MAX_SALE_LINE_COUNT) {
    return {code: 'too_many_lines'};
  }
  return (
    lines.map(findLineError).find(Boolean) ?? findAmountError(draft, amounts)
  );
}

/** True if the truckload has been settled or deleted since it was chosen. */
export function isTruckloadClosed(
  truckloadId: string | null,
  rows: Pick<LedgerRows, 'openTruckloads'>,
): boolean {
  return truckloadId !== null && !rows.openTruckloads.has(truckloadId);
}

function findLineError(line: DraftLine): DraftError | undefined {
  const lineId = line.id;
  if (parseQuantity(line.quantityText) === 0) {
    return {code: 'quantity_required', focus: {field: 'quantity', lineId}};
  }
  if (line.priceText === '') {
    return {code: 'price_required', focus: {field: 'price', lineId}};
  }
  if (calculateDraftLineAmount(line) > MAX_AMOUNT) {
    return {code: 'line_too_large', focus: {field: 'quantity', lineId}};
  }
  return undefined;
}

function findAmountError(
  draft: SaleDraft,
  {total, outstanding}: DraftAmounts,
): DraftError | undefined {
  if (total === 0) {
    return {code: 'total_required', focus: {field: 'total'}};
  }
  if (total > MAX_AMOUNT) {
    return {code: 'total_too_large'};
  }
  if (draft.buyerId === null && outstanding > 0) {
    return {code: 'walk_in_unpaid', focus: {field: 'tendered'}};
  }
  return undefined;
}
