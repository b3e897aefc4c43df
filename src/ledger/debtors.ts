import type {BuyerAccount} from '../types/ledger';
import {countDaysBetween, getTradingDate} from '../utils/dates';
import {sumBy} from '../utils/sumBy';

export const BUYER_SORT_ORDERS = ['mostOwed', 'longestOwed', 'recent'] as const;

export type BuyerSortOrder = (typeof BUYER_SORT_ORDERS)[number];

type Debtor = Pick<BuyerAccount, 'debtBalance' | 'openSales'>;

interface DebtTotals {
  debtorCount: number;
  totalDebt: number;
}

function getOldestSaleTime({openSales: [oldestSale]}: Debtor): number {
  return oldestSale
    ? Date.parse(oldestSale.createdAt)
    : Number.MAX_SAFE_INTEGER;
}

/** `recentBuyers` are most recently active first, and ties keep that order. */
export function sortBuyers<Item extends Debtor>(
  recentBuyers: readonly Item[],
  order: BuyerSortOrder,
): readonly Item[] {
  if (order === 'recent') {
    return recentBuyers;
  }
  return recentBuyers
    .map(buyer => ({
      buyer,
      sortKey:
        order === 'mostOwed' ? -buyer.debtBalance : getOldestSaleTime(buyer),
    }))
    .sort((left, right) => left.sortKey - right.sortKey)
    .map(({buyer}) => buyer);
}

export function calculateDebtTotals(buyers: readonly Debtor[]): DebtTotals {
  const debtors = buyers.filter(buyer => buyer.debtBalance > 0);
  return {
    debtorCount: debtors.length,
    totalDebt: sumBy(debtors, debtor => debtor.debtBalance),
  };
}

/** Counts trading days from `instant` to `today`. */
export function countDaysSince(
  instant: string,
  today: string,
  dayStartHour: number,
): number {
  return Math.max(
    0,
    countDaysBetween(getTradingDate(instant, dayStartHour), today),
  );
}

/** Returns the age of the oldest open sale, or null if there is none. */
export function countDaysOwed(
  {openSales: [oldestSale]}: Debtor,
  today: string,
  dayStartHour: number,
): number | null {
  return oldestSale
    ? countDaysSince(oldestSale.createdAt, today, dayStartHour)
    : null;
}
