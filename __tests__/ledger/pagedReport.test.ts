import {buildReport} from '../../src/ledger/pagedReport';
import {applyPendingEntries} from '../../src/ledger/pendingEntries';
import {buildEntry, buildRepaymentOperation} from '../../test/factories';
import {buildRowsWithBuyer, BUYER} from '../../test/rowFactories';

const TOTALS = {
  recordCount: 5,
  total: 50_000,
  outstanding: 50_000,
  repaidAmount: 0,
  writeOff: 0,
};

/** Queues a repayment of a ¥100 sale that is on a later page. */
function buildRepaidReport(tab, received, {filters = {}, version = 1} = {}) {
  const confirmed = buildRowsWithBuyer({outstandingAmounts: [10_000]});
  const {buyers, pendingRecords} = applyPendingEntries(confirmed, [
    buildEntry(buildRepaymentOperation(BUYER, {received})),
  ]);
  return buildReport(
    [{rows: [], totals: TOTALS, nextCursor: 'page-2', version}],
    {recentRecords: [], pendingRecords, confirmed},
    {tab, filters, dayStartHour: 0, buyers},
  );
}

test.each([
  ['sales', 3_000, {outstanding: 47_000, repaidAmount: 3_000}],
  ['unpaid', 10_000, {recordCount: 4, total: 40_000, outstanding: 40_000}],
  ['paid', 10_000, {recordCount: 6, total: 60_000, repaidAmount: 10_000}],
])(
  'the %s totals include %i repaid on an unloaded sale',
  (tab, received, totals) => {
    expect(buildRepaidReport(tab, received)).toMatchObject({
      totals,
      omitsRepayments: false,
    });
  },
);

test.each([
  ['filtered by a field that is not cached', {filters: {clerk: 'user-1'}}],
  ['newer than the confirmed rows', {version: 2}],
])('totals %s are marked and left unchanged', (_title, options) => {
  expect(buildRepaidReport('sales', 3_000, options)).toMatchObject({
    totals: TOTALS,
    omitsRepayments: true,
  });
});
