import {applyChangeSet, buildConfirmedRows} from '../../src/ledger/changeSets';
import {
  buildChangeSet,
  buildRowsWithBuyer,
  buildSaleRow,
  buildTruckloadRow,
  BUYER,
} from '../../test/rowFactories';

function applyChanges(snapshotFields, changedFields) {
  const rows = buildConfirmedRows(
    buildChangeSet({buyers: [BUYER], ...snapshotFields}),
  );
  return applyChangeSet(rows, buildChangeSet({cursor: 2, ...changedFields}));
}

function buildPrice(fields) {
  return {
    product: 'Cabbage',
    unit: 'kg',
    unitPrice: 400,
    tarePerPackage: null,
    saleId: 'sale-1',
    soldAt: '2027-01-08T01:00:00Z',
    ...fields,
  };
}

test('open sales are ordered by time, then by receipt number', () => {
  const records = [
    buildSaleRow({receiptNo: 2, createdAt: '2027-01-08T01:00:00Z'}),
    buildSaleRow({receiptNo: 1, createdAt: '2027-01-08T01:00:00Z'}),
    buildSaleRow({receiptNo: 3, createdAt: '2027-01-07T01:00:00Z'}),
  ];

  const {openSales} = applyChanges({}, {records}).buyers.get(BUYER.id);

  expect(openSales.map(sale => sale.receiptNo)).toEqual([3, 1, 2]);
});

test('a paid sale leaves the open sales', () => {
  const sale = buildSaleRow();

  const rows = applyChanges(
    {records: [sale]},
    {records: [{...sale, outstanding: 0}]},
  );

  expect(rows.buyers.get(BUYER.id).openSales).toEqual([]);
});

test('a changed buyer keeps their open sales', () => {
  const sale = buildSaleRow();

  const rows = applyChanges(
    {records: [sale]},
    {buyers: [{...BUYER, name: 'Canteen'}]},
  );

  expect(rows.buyers.get(BUYER.id)).toMatchObject({
    name: 'Canteen',
    openSales: [{id: sale.id}],
  });
});

test.each([{status: 'settled'}, {deleted: true}])(
  'a truckload with %j leaves the open truckloads',
  changes => {
    const truckload = buildTruckloadRow();

    const rows = applyChanges(
      {truckloads: [truckload]},
      {truckloads: [{...truckload, ...changes}]},
    );

    expect(rows.openTruckloads.size).toBe(0);
  },
);

test('an unchanged buyer keeps their identity', () => {
  const rows = buildRowsWithBuyer();

  const changedRows = applyChangeSet(
    rows,
    buildChangeSet({buyers: [{...BUYER, id: 'buyer-2'}]}),
  );

  expect(changedRows.buyers.get(BUYER.id)).toBe(rows.buyers.get(BUYER.id));
});

test('the price of an older sale does not replace a newer one', () => {
  const olderPrice = buildPrice({
    unitPrice: 300,
    soldAt: '2027-01-07T01:00:00Z',
  });

  const rows = applyChanges(
    {productPrices: [buildPrice({unitPrice: 400})]},
    {productPrices: [olderPrice]},
  );

  expect(rows.productPrices).toMatchObject([{unitPrice: 400}]);
});

test('a void makes the older price current again', () => {
  const sale = buildSaleRow({voided: true, outstanding: 0});
  const olderPrice = buildPrice({
    unitPrice: 300,
    soldAt: '2027-01-07T01:00:00Z',
  });

  const rows = applyChanges(
    {productPrices: [buildPrice({saleId: sale.id})]},
    {records: [sale], productPrices: [olderPrice]},
  );

  expect(rows.productPrices).toEqual([olderPrice]);
});

test('a price without a tare keeps the last known tare', () => {
  const rows = applyChanges(
    {productPrices: [buildPrice({tarePerPackage: '3'})]},
    {productPrices: [buildPrice({unitPrice: 450})]},
  );

  expect(rows.productPrices).toMatchObject([
    {unitPrice: 450, tarePerPackage: '3'},
  ]);
});
