import {applyPendingEntries} from '../../src/ledger/pendingEntries';
import {
  buildBuyerOperation,
  buildDepositOperation,
  buildEntry,
  buildRepaymentOperation,
  buildSaleOperation,
  buildSettlementLineOperation,
  buildTruckloadOperation,
} from '../../test/factories';
import {buildRowsWithBuyer, BUYER} from '../../test/rowFactories';

function applyOperations(rows, ...operations) {
  return applyPendingEntries(
    rows,
    operations.map(operation => buildEntry(operation)),
  );
}

test('a sale adds its unpaid part to the debt', () => {
  const sale = buildSaleOperation(BUYER, {
    total: 15_000,
    paidNow: 2_000,
    depositUsed: 10_000,
  });

  const view = applyOperations(
    buildRowsWithBuyer({depositBalance: 10_000}),
    sale,
  );

  expect(view.pendingRecords).toMatchObject([
    {outstanding: 3_000, status: 'partial'},
  ]);
  expect(view.buyers.get(BUYER.id)).toMatchObject({
    debtBalance: 3_000,
    depositBalance: 0,
  });
});

test('two sales spend one deposit in turn', () => {
  const view = applyOperations(
    buildRowsWithBuyer({depositBalance: 10_000}),
    buildSaleOperation(BUYER, {total: 8_000, depositUsed: 8_000}),
    buildSaleOperation(BUYER, {total: 8_000, depositUsed: 2_000}),
  );

  expect(view.buyers.get(BUYER.id)).toMatchObject({
    debtBalance: 6_000,
    depositBalance: 0,
  });
});

test('a debt can exceed the limit of one amount', () => {
  const sales = Array.from({length: 3}, () =>
    buildSaleOperation(BUYER, {total: 999_999_999}),
  );

  const view = applyOperations(buildRowsWithBuyer(), ...sales);

  expect(view.buyers.get(BUYER.id).debtBalance).toBe(2_999_999_997);
});

test('a repayment covers confirmed sales before a newer unsynced one', () => {
  const sale = buildSaleOperation(BUYER, {total: 8_000});

  const view = applyOperations(
    buildRowsWithBuyer({outstandingAmounts: [10_000]}),
    sale,
    buildRepaymentOperation(BUYER, {received: 12_000}),
  );

  expect(view.buyers.get(BUYER.id).openSales).toMatchObject([
    {id: sale.request.clientId, outstanding: 6_000},
  ]);
});

test('an unsynced sale is ordered by its time among confirmed sales', () => {
  const entry = buildEntry(buildSaleOperation(BUYER, {total: 500}), {
    createdAt: '2027-01-01T00:00:00.000Z',
  });

  const view = applyPendingEntries(
    buildRowsWithBuyer({outstandingAmounts: [10_000]}),
    [entry],
  );

  expect(view.buyers.get(BUYER.id).openSales).toMatchObject([
    {total: 500},
    {total: 10_000},
  ]);
});

test('a rejected entry has no effect', () => {
  const entry = buildEntry(buildSaleOperation(BUYER), {state: 'rejected'});

  const view = applyPendingEntries(buildRowsWithBuyer(), [entry]);

  expect(view.pendingRecords).toEqual([]);
  expect(view.buyers.get(BUYER.id).debtBalance).toBe(0);
});

test.each([
  ['sale', buildSaleOperation(BUYER, {depositUsed: 5_000})],
  [
    'repayment',
    buildRepaymentOperation(BUYER, {received: 5_000, method: 'deposit'}),
  ],
])(
  'a %s that the deposit no longer covers changes no balance',
  (_type, operation) => {
    const rows = buildRowsWithBuyer({
      outstandingAmounts: [3_000],
      depositBalance: 4_000,
    });

    const view = applyOperations(rows, operation);

    expect(view.buyers.get(BUYER.id)).toMatchObject({
      debtBalance: 3_000,
      depositBalance: 4_000,
    });
  },
);

test('an unsynced buyer can receive a deposit', () => {
  const buyer = buildBuyerOperation();
  const id = buyer.request.clientId;

  const view = applyOperations(
    buildRowsWithBuyer(),
    buyer,
    buildDepositOperation({id}, {amount: 700}),
  );

  expect(view.buyers.get(id).depositBalance).toBe(700);
});

test("a truckload's net amount includes unsynced sales, lines and commission", () => {
  const truckload = buildTruckloadOperation({commissionBasisPoints: 500});
  const id = truckload.request.clientId;

  const view = applyOperations(
    buildRowsWithBuyer(),
    truckload,
    buildSaleOperation(BUYER, {total: 200_000, truckloadId: id}),
    buildSettlementLineOperation({id}, {amount: -30_000}),
  );

  expect(view.openTruckloads.get(id).netAmount).toBe(160_000);
});

test("a sale's prices become the last prices of its buyer and the business", () => {
  const lines = [{product: 'Cabbage', qty: '25', unit: 'kg', unitPrice: 400}];

  const view = applyOperations(
    buildRowsWithBuyer(),
    buildSaleOperation(BUYER, {lines}),
  );

  expect(view.productPrices).toMatchObject([
    {product: 'Cabbage', unitPrice: 400},
  ]);
  expect(view.buyers.get(BUYER.id).lastPrices).toEqual(view.productPrices);
});

test("a sale's last line is its newest price, as on the server", () => {
  const lines = ['Cabbage', 'Celery'].map(product => ({
    product,
    qty: '1',
    unit: 'kg',
    unitPrice: 400,
  }));

  const view = applyOperations(
    buildRowsWithBuyer(),
    buildSaleOperation(BUYER, {lines}),
  );

  expect(view.productPrices.map(price => price.product)).toEqual([
    'Celery',
    'Cabbage',
  ]);
});

test('applying entries one by one equals applying them together', () => {
  const rows = buildRowsWithBuyer({outstandingAmounts: [3_000]});
  const sale = buildSaleOperation(BUYER);
  const repayment = buildRepaymentOperation(BUYER);

  expect(applyOperations(applyOperations(rows, sale), repayment)).toEqual(
    applyOperations(rows, sale, repayment),
  );
});

test('the confirmed rows are not modified', () => {
  const rows = buildRowsWithBuyer({outstandingAmounts: [3_000]});

  applyOperations(rows, buildRepaymentOperation(BUYER));

  expect(rows.buyers.get(BUYER.id)).toMatchObject({
    debtBalance: 3_000,
    openSales: [{outstanding: 3_000}],
  });
});
