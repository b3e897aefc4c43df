import type {Correction} from '../types/corrections';
import type {LedgerRows} from '../types/ledger';
import type {SaleDraft} from '../types/saleDraft';
import type {SaleRequest} from './draftAmounts';
import {isTruckloadClosed} from './draftValidation';
import {formatMoneyInput} from './money';
import {createDraft, createLine} from './saleDraft';
import {sumLineAmounts} from './saleTotals';

export interface CorrectionDraft {
  draft: SaleDraft;
  /** The buyer's deposit in fen, if it no longer covers the request's `depositUsed`. */
  cappedDeposit: number | null;
  isTruckloadDropped: boolean;
}

/** Prefills the form. A review item is also corrected to what is now possible. */
export function buildCorrectionDraft(
  correction: Correction<'sale'>,
  rows: Pick<LedgerRows, 'buyers' | 'openTruckloads'>,
): CorrectionDraft {
  const {request} = correction;
  const draft = convertRequestToDraft(request);
  if (correction.kind === 'edit') {
    return {draft, cappedDeposit: null, isTruckloadDropped: false};
  }
  const depositBalance =
    rows.buyers.get(request.buyerId ?? '')?.depositBalance ?? 0;
  const isTruckloadDropped = isTruckloadClosed(draft.truckloadId, rows);
  return {
    draft: isTruckloadDropped ? {...draft, truckloadId: null} : draft,
    cappedDeposit: request.depositUsed > depositBalance ? depositBalance : null,
    isTruckloadDropped,
  };
}

/** The replacement of an opening debt has only a buyer, a total and a note. */
export function isOpeningDebtEdit(
  correction: Correction<'sale'> | undefined,
): boolean {
  return correction?.kind === 'edit' && correction.record.isOpening;
}

function convertRequestToDraft(request: SaleRequest): SaleDraft {
  const {total, paidNow, depositUsed} = request;
  return {
    ...createDraft(),
    buyerId: request.buyerId ?? null,
    truckloadId: request.truckloadId ?? null,
    lines: request.lines.map(line => ({
      ...createLine(line),
      quantityText: line.qty,
      weighing: line.weighing ?? null,
    })),
    totalText:
      total === sumLineAmounts(request.lines) ? '' : formatMoneyInput(total),
    method: paidNow > 0 ? (request.paymentMethod ?? 'cash') : 'credit',
    // Money that was received does not follow a corrected total.
    tenderedText: paidNow > 0 ? formatMoneyInput(paidNow) : null,
    usesDeposit: depositUsed > 0,
    maxDepositUsed: depositUsed < total ? depositUsed : null,
    note: request.note ?? '',
  };
}
