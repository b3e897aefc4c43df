import type {ReportTotals} from '../api/generated';
import type {DisplayRecord, LedgerRows} from '../types/ledger';
import {
  findOpenSale,
  isInDateRange,
  sumAllocationsBySaleId,
  type Coverage,
  type ReportScope,
} from './localReport';

interface UnloadedSalesSources {
  localRecords: readonly DisplayRecord[];
  /** The sales that `addLocalRecords` covers. */
  loadedIds: ReadonlySet<string>;
  /** The buyers before `localRecords`; null if the totals may already include some of those. */
  confirmedBuyers: LedgerRows['buyers'] | null;
}

/** Applies local repayments of sales that are not loaded. `isComplete` is false if any is left out. */
export function addUnloadedCoverage(
  totals: ReportTotals,
  {localRecords, loadedIds, confirmedBuyers}: UnloadedSalesSources,
  scope: ReportScope,
): {totals: ReportTotals; isComplete: boolean} {
  const sums = {...totals};
  let isComplete = true;
  for (const [saleId, coverage] of sumAllocationsBySaleId(localRecords)) {
    const changes = loadedIds.has(saleId)
      ? {}
      : calculateChanges(saleId, coverage, confirmedBuyers, scope);
    isComplete &&= changes !== null;
    for (const [field, amount] of Object.entries(changes ?? {})) {
      sums[field as keyof ReportTotals] += amount;
    }
  }
  return {totals: sums, isComplete};
}

/** Returns null if the changes depend on fields that the device does not cache. */
function calculateChanges(
  saleId: string,
  {buyerId, saleCreatedAt, amount, writeOff}: Coverage,
  confirmedBuyers: LedgerRows['buyers'] | null,
  scope: ReportScope,
): Partial<ReportTotals> | null {
  const {tab, filters} = scope;
  const sale =
    confirmedBuyers && findOpenSale(confirmedBuyers, buyerId, saleId);
  const isSettled = !findOpenSale(scope.buyers, buyerId, saleId);
  const affectsTab =
    tab === 'unpaid' ||
    (tab === 'sales' && !sale?.isOpening) ||
    (tab === 'paid' && isSettled);
  if (
    !affectsTab ||
    (filters.buyer ?? buyerId) !== buyerId ||
    !isInDateRange(saleCreatedAt, scope)
  ) {
    return {};
  }
  if (!sale || filters.clerk || filters.truckload) {
    return null;
  }
  const coveredAmount = amount + writeOff;
  if (tab === 'sales' || !isSettled) {
    return {outstanding: -coveredAmount, repaidAmount: amount, writeOff};
  }
  // A settled sale changes tabs together with its earlier payments, which are not cached.
  if (coveredAmount !== sale.total) {
    return null;
  }
  const totalField = sale.isOpening ? 'openingAmount' : 'total';
  return tab === 'paid'
    ? {recordCount: 1, [totalField]: sale.total, repaidAmount: amount, writeOff}
    : {recordCount: -1, [totalField]: -sale.total, outstanding: -sale.total};
}
