import type {GetReportData, ReportTab, ReportTotals} from '../api/generated';
import type {
  DisplayRecord,
  DisplaySale,
  LedgerRows,
  OpenSale,
} from '../types/ledger';
import {getTradingDate} from '../utils/dates';
import {getSaleStatus} from './saleTotals';

export type ReportFilters = Omit<
  NonNullable<GetReportData['query']>,
  'receiptNo' | 'cursor' | 'limit'
>;

export interface ReportScope {
  tab: ReportTab;
  filters: ReportFilters;
  dayStartHour: number;
  /** From the ledger view, which applies every local record exactly once. */
  buyers: LedgerRows['buyers'];
}

export interface Report {
  /** Newest first. */
  rows: DisplayRecord[];
  /** Null until the server has answered. */
  totals: ReportTotals | null;
}

/** Adds this device's records that `report` does not reflect yet, given oldest first. */
export function addLocalRecords(
  report: Report,
  localRecords: readonly DisplayRecord[],
  scope: ReportScope,
): Report {
  if (localRecords.length === 0) {
    return report;
  }
  const coverage = sumAllocationsBySaleId(localRecords);
  const newRows = localRecords
    .filter(record => matchesFilters(record, scope))
    .reverse();
  const rows = [...newRows, ...report.rows]
    .map(row =>
      row.type === 'sale'
        ? applyCoverage(row, coverage.get(row.id), scope.buyers)
        : row,
    )
    .filter(row => belongsToTab(row, scope.tab));
  const totals =
    report.totals &&
    addToTotals(addToTotals(report.totals, report.rows, -1), rows, 1);
  return {rows, totals};
}

/** Returns `sale` as it will be once the repayments among `localRecords` are posted. */
export function applyLocalRepayments(
  sale: DisplaySale,
  localRecords: readonly DisplayRecord[],
  buyers: LedgerRows['buyers'],
): DisplaySale {
  return applyCoverage(
    sale,
    sumAllocationsBySaleId(localRecords).get(sale.id),
    buyers,
  );
}

export interface Coverage {
  buyerId: string;
  saleCreatedAt: string;
  amount: number;
  writeOff: number;
}

export function sumAllocationsBySaleId(
  records: readonly DisplayRecord[],
): Map<string, Coverage> {
  const coverage = new Map<string, Coverage>();
  const allocations = records.flatMap(record =>
    record.type === 'repayment'
      ? record.allocations.map(allocation => ({
          ...allocation,
          buyerId: record.buyerId,
        }))
      : [],
  );
  for (const {
    saleId,
    buyerId,
    saleCreatedAt,
    amount,
    writeOff,
  } of allocations) {
    const sum = coverage.get(saleId) ?? {amount: 0, writeOff: 0};
    coverage.set(saleId, {
      buyerId,
      saleCreatedAt,
      amount: sum.amount + amount,
      writeOff: sum.writeOff + writeOff,
    });
  }
  return coverage;
}

export function findOpenSale(
  buyers: LedgerRows['buyers'],
  buyerId: string,
  saleId: string,
): OpenSale | undefined {
  return buyers.get(buyerId)?.openSales.find(({id}) => id === saleId);
}

/** `sale` already reflects a repayment whose response was lost, so `coverage` is not subtracted. */
function applyCoverage(
  sale: DisplaySale,
  coverage: Coverage | undefined,
  buyers: LedgerRows['buyers'],
): DisplaySale {
  if (!coverage) {
    return sale;
  }
  const outstanding = Math.min(
    sale.outstanding,
    findOpenSale(buyers, coverage.buyerId, sale.id)?.outstanding ?? 0,
  );
  const status = getSaleStatus({total: sale.total, outstanding});
  return {
    ...sale,
    outstanding,
    status,
    writeOff:
      sale.writeOff +
      Math.min(coverage.writeOff, sale.outstanding - outstanding),
  };
}

function belongsToTab(record: DisplayRecord, tab: ReportTab): boolean {
  switch (record.type) {
    case 'sale':
      return (
        tab === 'sales' || tab === (record.outstanding > 0 ? 'unpaid' : 'paid')
      );
    case 'repayment':
      return tab === 'repayments';
    case 'deposit':
      return tab === 'deposits';
    default:
      return tab === 'corrections';
  }
}

function matchesFilters(record: DisplayRecord, scope: ReportScope): boolean {
  const {buyer, clerk, truckload} = scope.filters;
  const matchesIds =
    (!buyer || record.buyerId === buyer) &&
    (!clerk || record.createdBy === clerk) &&
    (!truckload ||
      (record.type === 'sale' && record.truckloadId === truckload));
  return matchesIds && isInDateRange(record.createdAt, scope);
}

export function isInDateRange(
  createdAt: string,
  {filters: {from, to}, dayStartHour}: ReportScope,
): boolean {
  const date = getTradingDate(createdAt, dayStartHour);
  return (!from || from <= date) && (!to || date <= to);
}

function addToTotals(
  totals: ReportTotals,
  rows: DisplayRecord[],
  sign: 1 | -1,
): ReportTotals {
  const sums = {...totals};
  for (const row of rows) {
    for (const [field, amount] of Object.entries(getTotalsOfRecord(row))) {
      sums[field as keyof ReportTotals] += sign * amount;
    }
  }
  return sums;
}

const TOTALS_FIELD_BY_METHOD = {
  cash: 'cashAmount',
  transfer: 'transferAmount',
  deposit: 'depositUsed',
} as const;

/** Covers only the record types and fields that a local record can add or change. */
function getTotalsOfRecord(record: DisplayRecord): Partial<ReportTotals> {
  switch (record.type) {
    case 'sale': {
      const {
        total,
        paidNow,
        depositUsed,
        writeOff,
        creditedAmount,
        outstanding,
      } = record;
      return {
        recordCount: 1,
        [record.isOpening ? 'openingAmount' : 'total']: total,
        depositUsed,
        creditedAmount,
        writeOff,
        outstanding,
        repaidAmount:
          total -
          paidNow -
          depositUsed -
          writeOff -
          creditedAmount -
          outstanding,
        [TOTALS_FIELD_BY_METHOD[record.paymentMethod ?? 'cash']]: paidNow,
      };
    }
    case 'repayment': {
      const {received, writeOff, excessAmount} = record;
      const methodField = TOTALS_FIELD_BY_METHOD[record.method];
      return {
        recordCount: 1,
        total: received,
        received,
        writeOff,
        excessAmount,
        [methodField]: received,
      };
    }
    case 'deposit': {
      const {amount} = record;
      const methodField = TOTALS_FIELD_BY_METHOD[record.method ?? 'cash'];
      return {
        recordCount: 1,
        total: amount,
        received: amount,
        [methodField]: amount,
      };
    }
    default:
      return {};
  }
}
