import type {Repayment} from '../api/generated';
import type {Correction} from '../types/corrections';
import type {BuyerAccount, OpenSale} from '../types/ledger';
import type {RecordInput} from '../types/queue';
import {compareAllocationOrder} from './openSales';
import {calculateVoidEffect} from './voidEffects';

/**
 * Returns `buyer` as a form must see them: for an edit, with the original record already voided.
 * The deposit can then be negative, because the server checks only an edit's final state.
 */
export function getBuyerBeforeCorrection(
  buyer: BuyerAccount,
  correction?: Correction,
): BuyerAccount {
  if (correction?.kind !== 'edit' || correction.record.buyerId !== buyer.id) {
    return buyer;
  }
  const {record} = correction;
  const {debtChange, depositChange} = calculateVoidEffect(record);
  return {
    ...buyer,
    debtBalance: buyer.debtBalance + debtChange,
    depositBalance: buyer.depositBalance + depositChange,
    openSales:
      record.type === 'repayment'
        ? restoreAllocations(buyer.openSales, record)
        : buyer.openSales.filter(sale => sale.id !== record.id),
  };
}

/** Returns the amount in fen by which `input` lowers the money received, or 0. */
export function calculateCashToReturn(
  correction: Correction,
  input: RecordInput,
): number {
  const originalAmount =
    correction.kind === 'edit'
      ? calculateVoidEffect(correction.record).cashToReturn
      : getMoneyReceived(correction.request);
  return Math.max(0, originalAmount - getMoneyReceived(input.request));
}

function getMoneyReceived(request: RecordInput['request']): number {
  if ('paidNow' in request) {
    return request.paidNow;
  }
  if ('received' in request) {
    return request.method === 'deposit' ? 0 : request.received;
  }
  return request.amount;
}

function restoreAllocations(
  openSales: OpenSale[],
  repayment: Repayment,
): OpenSale[] {
  const salesById = new Map(openSales.map(sale => [sale.id, sale]));
  for (const allocation of repayment.allocations) {
    const coveredAmount = allocation.amount + allocation.writeOff;
    // A paid sale is not cached; the allocation holds all that a preview shows of it.
    const sale = salesById.get(allocation.saleId) ?? {
      id: allocation.saleId,
      receiptNo: allocation.saleReceiptNo,
      provisionalNo: null,
      createdAt: allocation.saleCreatedAt,
      total: coveredAmount,
      outstanding: 0,
      isOpening: false,
      productNames: [],
      lineCount: 0,
    };
    salesById.set(sale.id, {
      ...sale,
      outstanding: sale.outstanding + coveredAmount,
    });
  }
  return [...salesById.values()].sort(compareAllocationOrder);
}
