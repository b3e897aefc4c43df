import {addLocalRecords} from '../../src/ledger/localReport';
import {
  buildAllocation,
  buildDepositRow,
  buildRepaymentRow,
  buildSaleRow,
  BUYER,
} from '../../test/rowFactories';

const EMPTY_REPORT = {rows: [], totals: null};

function buildScope(tab, filters = {}, openSales = []) {
  return {
    tab,
    filters,
    dayStartHour: 0,
    buyers: new Map([[BUYER.id, {openSales}]]),
  };
}

/** The first page of a report whose later pages hold 40000 more. */
function buildFirstPage(sale) {
  const total = sale.total + 40_000;
  return {
    rows: [sale],
    totals: {recordCount: 5, total, outstanding: total, writeOff: 0},
  };
}

test('local records come first, newest first', () => {
  const [reportedSale, olderSale, newerSale] = [
    buildSaleRow(),
    buildSaleRow(),
    buildSaleRow(),
  ];

  const {rows} = addLocalRecords(
    buildFirstPage(reportedSale),
    [olderSale, newerSale],
    buildScope('sales'),
  );

  expect(rows).toEqual([newerSale, olderSale, reportedSale]);
});

test('a local sale is added to the totals of the whole filter', () => {
  const report = buildFirstPage(buildSaleRow({total: 10_000}));

  const {totals} = addLocalRecords(
    report,
    [buildSaleRow({total: 500})],
    buildScope('sales'),
  );

  expect(totals).toMatchObject({
    recordCount: 6,
    total: 50_500,
    outstanding: 50_500,
  });
});

test('totals stay unknown until the server has answered', () => {
  expect(
    addLocalRecords(EMPTY_REPORT, [buildSaleRow()], buildScope('sales')).totals,
  ).toBeNull();
});

test('a local repayment reduces the sale that it covers', () => {
  const sale = buildSaleRow({total: 10_000});
  const repayment = buildRepaymentRow({
    allocations: [buildAllocation(sale, 4_000)],
  });

  const {rows, totals} = addLocalRecords(
    buildFirstPage(sale),
    [repayment],
    buildScope('sales', {}, [{id: sale.id, outstanding: 6_000}]),
  );

  expect(rows).toMatchObject([{outstanding: 6_000, status: 'partial'}]);
  expect(totals.outstanding).toBe(46_000);
});

test('a repayment whose response was lost is not subtracted again', () => {
  const sale = buildSaleRow({total: 10_000, outstanding: 7_000});
  const repayment = buildRepaymentRow({
    allocations: [buildAllocation(sale, 3_000)],
  });

  const {rows} = addLocalRecords(
    buildFirstPage(sale),
    [repayment],
    buildScope('sales', {}, [sale]),
  );

  expect(rows).toMatchObject([{outstanding: 7_000}]);
});

test('a sale that a local repayment settles leaves the unpaid tab', () => {
  const sale = buildSaleRow({total: 10_000});
  const repayment = buildRepaymentRow({
    allocations: [buildAllocation(sale, 9_500, 500)],
  });

  const report = addLocalRecords(
    buildFirstPage(sale),
    [repayment],
    buildScope('unpaid'),
  );

  expect(report).toMatchObject({
    rows: [],
    totals: {recordCount: 4, outstanding: 40_000},
  });
});

test.each([
  ['sales', ['sale']],
  ['unpaid', ['sale']],
  ['paid', []],
  ['repayments', ['repayment']],
  ['deposits', ['deposit']],
])('the %s tab lists local records of types %j', (tab, expectedTypes) => {
  const records = [buildSaleRow(), buildRepaymentRow(), buildDepositRow()];

  const {rows} = addLocalRecords(EMPTY_REPORT, records, buildScope(tab));

  expect(rows.map(row => row.type)).toEqual(expectedTypes);
});

test.each([
  [{buyer: BUYER.id}, 1],
  [{buyer: 'other'}, 0],
  [{clerk: 'other'}, 0],
  [{truckload: 'truckload-1'}, 1],
  [{truckload: 'other'}, 0],
  [{from: '2027-01-08', to: '2027-01-08'}, 1],
  [{to: '2027-01-07'}, 0],
])('the filter %j matches %i local sales', (filters, expectedCount) => {
  const sale = buildSaleRow({
    createdAt: '2027-01-07T19:30:00Z',
    truckloadId: 'truckload-1',
  });

  const {rows} = addLocalRecords(
    EMPTY_REPORT,
    [sale],
    buildScope('sales', filters),
  );

  expect(rows).toHaveLength(expectedCount);
});
