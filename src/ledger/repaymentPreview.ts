import type {PaymentMethod, SaleStatus} from '../api/generated';
import {MAX_AMOUNT} from '../constants/limits';
import type {BuyerAccount, OpenSale} from '../types/ledger';
import {
  allocateRepayment,
  calculateRepaymentChanges,
  getRoundOffAvailability,
  type RepaymentAllocation,
  type RoundOffAvailability,
  type SaleAllocation,
} from './allocation';
import {getSaleStatus} from './saleTotals';

export type BuyerBalances = Pick<
  BuyerAccount,
  'debtBalance' | 'depositBalance' | 'openSales'
>;

/** The balances of a walk-in buyer, or of a buyer whom this device does not know. */
export const ZERO_BALANCES: BuyerBalances = {
  debtBalance: 0,
  depositBalance: 0,
  openSales: [],
};

interface RepaymentDraft {
  received: number;
  method: PaymentMethod;
  isRoundOffOn: boolean;
  /** The write-off of the repayment being corrected, which later sales neither block nor raise. */
  approvedWriteOff?: number;
}

export interface RepaymentPreview extends RepaymentAllocation<OpenSale> {
  roundOff: RoundOffAvailability;
  debtAfter: number;
  depositAfter: number;
}

/** The most that `method` can pay. Only cash and transfers may exceed the debt. */
export function getRepaymentLimit(
  {debtBalance, depositBalance}: BuyerBalances,
  method: PaymentMethod,
): number {
  return method === 'deposit'
    ? Math.max(0, Math.min(debtBalance, depositBalance, MAX_AMOUNT))
    : MAX_AMOUNT;
}

/** `isRoundOffOn` has an effect only where round-off is allowed. */
export function previewRepayment(
  {debtBalance, depositBalance, openSales}: BuyerBalances,
  {received, method, isRoundOffOn, approvedWriteOff}: RepaymentDraft,
): RepaymentPreview {
  const debtToSettle = approvedWriteOff
    ? Math.min(debtBalance, received + approvedWriteOff)
    : debtBalance;
  const roundOff =
    received > 0
      ? getRoundOffAvailability(debtToSettle, received)
      : 'not_needed';
  const allocation = allocateRepayment(
    openSales,
    received,
    isRoundOffOn && roundOff === 'allowed' ? debtToSettle - received : 0,
  );
  const {debtChange, depositChange} = calculateRepaymentChanges(
    {received, method},
    allocation,
  );
  return {
    ...allocation,
    roundOff,
    debtAfter: debtBalance + debtChange,
    depositAfter: depositBalance + depositChange,
  };
}

export function getStatusAfterAllocation({
  sale,
  amount,
  writeOff,
}: SaleAllocation<OpenSale>): SaleStatus {
  return getSaleStatus({
    total: sale.total,
    outstanding: sale.outstanding - amount - writeOff,
  });
}
