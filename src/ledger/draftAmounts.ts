import type {SaleCreate, SaleLineCreate} from '../api/generated';
import type {DraftLine, SaleDraft} from '../types/saleDraft';
import {sumBy} from '../utils/sumBy';
import {parseMoney} from './money';
import {normalizeQuantity} from './quantity';
import {calculateLineAmount} from './saleTotals';

export type SaleRequest = Omit<SaleCreate, 'deviceId'>;

/** In fen. `total` is the sum of `depositUsed`, `paidNow` and `outstanding`. */
export interface DraftAmounts {
  total: number;
  depositUsed: number;
  paidNow: number;
  outstanding: number;
  /** Tendered above the amount due, and handed back. */
  change: number;
}

export function calculateDraftLineAmount(line: DraftLine): number {
  return calculateLineAmount({
    qty: line.quantityText,
    unitPrice: parseMoney(line.priceText) ?? 0,
  });
}

export function calculateDraftTotal(draft: SaleDraft): number {
  return (
    parseMoney(draft.totalText) ?? sumBy(draft.lines, calculateDraftLineAmount)
  );
}

/** Returns the overridden total less the sum of the lines, or null without an override. */
export function calculateDraftAdjustment(draft: SaleDraft): number | null {
  return draft.lines.length > 0 && draft.totalText !== ''
    ? calculateDraftTotal(draft) - sumBy(draft.lines, calculateDraftLineAmount)
    : null;
}

/** The deposit applies first, so money tendered above the rest is change. */
export function calculateDraftAmounts(
  draft: SaleDraft,
  depositBalance: number,
): DraftAmounts {
  const total = calculateDraftTotal(draft);
  const depositUsed = draft.usesDeposit
    ? Math.min(total, depositBalance, draft.maxDepositUsed ?? Infinity)
    : 0;
  const amountDue = total - depositUsed;
  const tendered = calculateTendered(draft, amountDue);
  const paidNow = Math.min(tendered, amountDue);
  return {
    total,
    depositUsed,
    paidNow,
    outstanding: amountDue - paidNow,
    change: tendered - paidNow,
  };
}

function calculateTendered(draft: SaleDraft, amountDue: number): number {
  if (draft.method === 'credit') {
    return 0;
  }
  return draft.tenderedText === null
    ? amountDue
    : (parseMoney(draft.tenderedText) ?? 0);
}

/** `draft` must have passed `findDraftError`. Every optional field of the form is set. */
export function buildSaleRequest(
  draft: SaleDraft,
  amounts: DraftAmounts,
): SaleRequest {
  const {total, paidNow, depositUsed} = amounts;
  return {
    clientId: draft.clientId,
    buyerId: draft.buyerId ?? null,
    truckloadId: draft.truckloadId,
    lines: draft.lines.map(buildLineRequest),
    total,
    paidNow,
    paymentMethod:
      draft.method === 'credit' || paidNow === 0 ? null : draft.method,
    depositUsed,
    note: draft.note || null,
  };
}

function buildLineRequest(line: DraftLine): SaleLineCreate {
  return {
    product: line.product,
    qty: normalizeQuantity(line.quantityText),
    unit: line.unit,
    unitPrice: parseMoney(line.priceText) ?? 0,
    weighing: line.weighing,
  };
}
