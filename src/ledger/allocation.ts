import type {Repayment} from '../api/generated';
import {MAX_WRITE_OFF} from '../constants/limits';
import {sumBy} from '../utils/sumBy';

export interface SaleAllocation<Sale> {
  sale: Sale;
  amount: number;
  writeOff: number;
}

export interface RepaymentAllocation<Sale> {
  allocations: SaleAllocation<Sale>[];
  writeOff: number;
  excessAmount: number;
}

/** Applies `received`, then up to `maxWriteOff`, to `openSales`, which are oldest first. */
export function allocateRepayment<Sale extends {outstanding: number}>(
  openSales: readonly Sale[],
  received: number,
  maxWriteOff: number,
): RepaymentAllocation<Sale> {
  const allocations: SaleAllocation<Sale>[] = [];
  let remainingAmount = received;
  let remainingWriteOff = maxWriteOff;
  for (const sale of openSales) {
    if (remainingAmount + remainingWriteOff === 0) {
      break;
    }
    const amount = Math.min(remainingAmount, sale.outstanding);
    const writeOff = Math.min(remainingWriteOff, sale.outstanding - amount);
    allocations.push({sale, amount, writeOff});
    remainingAmount -= amount;
    remainingWriteOff -= writeOff;
  }
  return {
    allocations,
    writeOff: sumBy(allocations, allocation => allocation.writeOff),
    excessAmount: remainingAmount,
  };
}

/** Signed changes in fen. */
export interface BalanceChanges {
  debtChange: number;
  depositChange: number;
}

export function calculateRepaymentChanges(
  {received, method}: Pick<Repayment, 'received' | 'method'>,
  {writeOff, excessAmount}: Pick<Repayment, 'writeOff' | 'excessAmount'>,
): BalanceChanges {
  return {
    debtChange: excessAmount - received - writeOff,
    depositChange: excessAmount - (method === 'deposit' ? received : 0),
  };
}

export type RoundOffAvailability = 'allowed' | 'over_limit' | 'not_needed';

export function getRoundOffAvailability(
  debt: number,
  received: number,
): RoundOffAvailability {
  if (received >= debt) {
    return 'not_needed';
  }
  return debt - received <= MAX_WRITE_OFF ? 'allowed' : 'over_limit';
}
