import type * as Api from '../../src/api/generated';
import {MAX_BUSINESS_PRICE_COUNT} from '../../src/constants/limits';
import {addLocalRecords} from '../../src/ledger/localReport';
import {
  getProductPrices,
  mergeProductPrices,
} from '../../src/ledger/productPrices';
import {createApiError} from './errors';
import {listSales} from './posting';
import {defineRoute} from './routing';
import type {Transaction} from './Transaction';

const MAX_VERSION_LAG = 5_000;

const ZERO_TOTALS: Api.ReportTotals = {
  recordCount: 0,
  total: 0,
  openingAmount: 0,
  received: 0,
  cashAmount: 0,
  transferAmount: 0,
  depositUsed: 0,
  repaidAmount: 0,
  writeOff: 0,
  creditedAmount: 0,
  excessAmount: 0,
  depositRefundAmount: 0,
  outstanding: 0,
};

function buildChangeSet(
  transaction: Transaction,
  since: number,
): Api.ChangeSet {
  const isChanged = (row: {version: number}) => row.version > since;
  const prices = listSales(transaction)
    .filter(sale => !sale.voided)
    .flatMap(getProductPrices);
  return {
    cursor: transaction.business.version,
    serverTime: transaction.startedAt,
    business: transaction.business,
    members: transaction.listRows('members').filter(isChanged),
    buyers: transaction.listRows('buyers').filter(isChanged),
    records: transaction.listRows('records').filter(isChanged),
    truckloads: transaction.listRows('truckloads').filter(isChanged),
    reviewItems: transaction.listRows('reviewItems').filter(isChanged),
    productPrices: mergeProductPrices([], prices, MAX_BUSINESS_PRICE_COUNT),
  };
}

function getSnapshot(transaction: Transaction): Api.ChangeSet {
  const rows = buildChangeSet(transaction, 0);
  return {
    ...rows,
    records: listSales(transaction).filter(sale => sale.outstanding > 0),
    truckloads: rows.truckloads.filter(({status}) => status === 'open'),
    reviewItems: rows.reviewItems.filter(({status}) => status === 'pending'),
  };
}

function getChanges(
  transaction: Transaction,
  {query}: Api.GetChangesData,
): Api.ChangeSet {
  const since = Number(query.since);
  const versionLag = transaction.business.version - since;
  if (versionLag < 0 || versionLag > MAX_VERSION_LAG) {
    throw createApiError('snapshot_required');
  }
  return buildChangeSet(transaction, since);
}

/** Returns every matching row in one page. */
function getReport(
  transaction: Transaction,
  {path, query = {}}: Api.GetReportData,
) {
  const {dayStartHour, version} = transaction.business;
  const {receiptNo, ...filters} = query;
  const scope = {tab: path.tab, filters, dayStartHour, buyers: new Map()};
  const records = transaction
    .listRows('records')
    // Stored sales already reflect their repayments, which `addLocalRecords` would apply again.
    .filter(({type}) => (type === 'repayment') === (path.tab === 'repayments'))
    .filter(
      record =>
        !receiptNo ||
        [String(record.receiptNo), record.provisionalNo].includes(receiptNo),
    );
  const emptyReport = {rows: [], totals: ZERO_TOTALS};
  const {rows} = addLocalRecords(emptyReport, records, scope);
  const {totals} = addLocalRecords(
    emptyReport,
    records.filter(({voided}) => !voided),
    scope,
  );
  return {
    rows: rows.filter(({voided}) => !voided || path.tab !== 'paid'),
    totals,
    nextCursor: null,
    version,
  };
}

export const queryRoutes = [
  defineRoute<Api.GetSnapshotData>('GET', '/snapshot', getSnapshot),
  defineRoute('GET', '/changes', getChanges),
  // Listed so that its path does not match as a report tab.
  defineRoute<Api.GetDailySummaryData>('GET', '/reports/daily-summary', () => {
    throw createApiError('method_not_allowed');
  }),
  defineRoute('GET', '/reports/{tab}', getReport),
];
