import type {ReportPage} from '../api/generated';
import type {ConfirmedRows, DisplayRecord} from '../types/ledger';
import {addLocalRecords, type Report, type ReportScope} from './localReport';
import {addUnloadedCoverage} from './unloadedSales';

export interface PagedReport extends Report {
  /** True if `totals` may leave out the effect of an unsynced repayment. */
  omitsRepayments: boolean;
}

interface LocalSources {
  recentRecords: readonly DisplayRecord[];
  pendingRecords: readonly DisplayRecord[];
  confirmed: ConfirmedRows | null;
}

/** Combines the loaded `pages` with this device's records that they do not reflect yet. */
export function buildReport(
  pages: ReportPage[],
  {recentRecords, pendingRecords, confirmed}: LocalSources,
  scope: ReportScope,
): PagedReport {
  const [firstPage] = pages;
  const reportedRows = pages.flatMap(page => page.rows);
  const localRecords = firstPage
    ? filterUnreportedRecords(
        [...recentRecords, ...pendingRecords],
        firstPage,
        reportedRows,
      )
    : pendingRecords;
  const report = addLocalRecords(
    {rows: reportedRows, totals: firstPage?.totals ?? null},
    localRecords,
    scope,
  );
  // No page of the paid tab has a sale that a local repayment settles.
  const hasUnloadedSales =
    scope.tab === 'paid' || Boolean(pages.at(-1)?.nextCursor);
  if (!firstPage || !report.totals || !hasUnloadedSales) {
    return {...report, omitsRepayments: false};
  }
  const loadedIds = new Set(
    [...reportedRows, ...localRecords].map(({id}) => id),
  );
  // A page that is newer than the confirmed rows may include a repayment whose response was lost.
  const confirmedBuyers =
    confirmed?.cursor === firstPage.version ? confirmed.buyers : null;
  const {totals, isComplete} = addUnloadedCoverage(
    report.totals,
    {localRecords, loadedIds, confirmedBuyers},
    scope,
  );
  const hasUnsyncedRepayment = localRecords.some(
    ({type, receiptNo}) => type === 'repayment' && receiptNo === null,
  );
  return {
    rows: report.rows,
    totals,
    omitsRepayments: hasUnsyncedRepayment && !isComplete,
  };
}

function filterUnreportedRecords(
  records: DisplayRecord[],
  firstPage: ReportPage,
  rows: DisplayRecord[],
): DisplayRecord[] {
  const reportedIds = new Set(rows.map(row => row.id));
  return records.filter(
    record =>
      !reportedIds.has(record.id) &&
      (record.receiptNo === null || record.version > firstPage.version),
  );
}
