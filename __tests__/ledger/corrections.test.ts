import {buildConfirmedRows} from '../../src/ledger/changeSets';
import {
  calculateCashToReturn,
  getBuyerBeforeCorrection,
} from '../../src/ledger/corrections';
import {
  buildAllocation,
  buildChangeSet,
  buildDepositRow,
  buildRepaymentRow,
  buildSaleRow,
  BUYER,
} from '../../test/rowFactories';

function buildAccount(balances, records = []) {
  const snapshot = buildChangeSet({buyers: [{...BUYER, ...balances}], records});
  return buildConfirmedRows(snapshot).buyers.get(BUYER.id);
}

test('an edited sale gives back its deposit and leaves the open sales', () => {
  const record = buildSaleRow({
    total: 15_000,
    depositUsed: 10_000,
    outstanding: 5_000,
  });
  const buyer = buildAccount({debtBalance: 5_000}, [record]);

  expect(getBuyerBeforeCorrection(buyer, {kind: 'edit', record})).toMatchObject(
    {debtBalance: 0, depositBalance: 10_000, openSales: []},
  );
});

test('an edited repayment reopens the sales that it covered, oldest first', () => {
  const paidSale = buildSaleRow({receiptNo: 1, total: 20_000, outstanding: 0});
  const openSale = buildSaleRow({
    receiptNo: 2,
    total: 10_560,
    outstanding: 560,
  });
  const record = buildRepaymentRow({
    received: 30_000,
    allocations: [
      buildAllocation(paidSale, 20_000),
      buildAllocation(openSale, 10_000),
    ],
  });
  const buyer = buildAccount({debtBalance: 560}, [openSale]);

  expect(getBuyerBeforeCorrection(buyer, {kind: 'edit', record})).toMatchObject(
    {
      debtBalance: 30_560,
      openSales: [{outstanding: 20_000}, {outstanding: 10_560}],
    },
  );
});

test('an edited deposit that has been spent leaves a negative balance', () => {
  const record = buildDepositRow({amount: 10_000});
  const buyer = buildAccount({depositBalance: 2_000});

  expect(
    getBuyerBeforeCorrection(buyer, {kind: 'edit', record}).depositBalance,
  ).toBe(-8_000);
});

test("an edit of another buyer's record changes nothing", () => {
  const record = buildDepositRow({buyerId: 'buyer-2'});
  const buyer = buildAccount({depositBalance: 2_000});

  expect(getBuyerBeforeCorrection(buyer, {kind: 'edit', record})).toBe(buyer);
});

test('a review correction changes nothing, because its entry was never posted', () => {
  const buyer = buildAccount({depositBalance: 2_000});

  expect(
    getBuyerBeforeCorrection(buyer, {kind: 'review', reviewItemId: 'item-1'}),
  ).toBe(buyer);
});

test.each([
  [{paidNow: 10_000}, {paidNow: 4_000}, 6_000],
  [{amount: 4_000}, {amount: 10_000}, 0],
  [
    {received: 3_000, method: 'cash'},
    {received: 3_000, method: 'deposit'},
    3_000,
  ],
])(
  'accepting %j as %j hands back %i',
  (request, acceptedRequest, expectedAmount) => {
    expect(
      calculateCashToReturn(
        {kind: 'review', request},
        {request: acceptedRequest},
      ),
    ).toBe(expectedAmount);
  },
);
