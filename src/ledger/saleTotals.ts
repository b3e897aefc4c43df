import type {SaleLineCreate, SaleStatus} from '../api/generated';
import {sumBy} from '../utils/sumBy';
import {parseQuantity} from './quantity';

type PricedLine = Pick<SaleLineCreate, 'qty' | 'unitPrice'>;

/** Returns `qty * unitPrice` in fen, rounded half-up. */
export function calculateLineAmount(line: PricedLine): number {
  return Math.floor((parseQuantity(line.qty) * line.unitPrice + 500) / 1000);
}

export function sumLineAmounts(lines: readonly PricedLine[]): number {
  return sumBy(lines, calculateLineAmount);
}

/** Returns the difference between an overridden total and the lines; 0 for a lump sale. */
export function calculateAdjustment(sale: {
  total: number;
  lines: readonly PricedLine[];
}): number {
  return sale.lines.length === 0 ? 0 : sale.total - sumLineAmounts(sale.lines);
}

export function getSaleStatus(sale: {
  total: number;
  outstanding: number;
}): SaleStatus {
  if (sale.outstanding === 0) {
    return 'paid';
  }
  return sale.outstanding === sale.total ? 'unpaid' : 'partial';
}
