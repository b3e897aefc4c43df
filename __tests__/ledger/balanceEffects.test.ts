import {calculateCorrectionEffects} from '../../src/ledger/balanceEffects';

const SHOP = {
  id: 'shop',
  debtBalance: 6_000,
  depositBalance: 1_000,
  openSales: [{id: 'sale', outstanding: 6_000}],
};
const CANTEEN = {
  id: 'canteen',
  debtBalance: 0,
  depositBalance: 0,
  openSales: [],
};
const BUYERS = new Map([SHOP, CANTEEN].map(buyer => [buyer.id, buyer]));
const SALE_EDIT = {
  kind: 'edit',
  record: {
    id: 'sale',
    type: 'sale',
    buyerId: 'shop',
    outstanding: 6_000,
    paidNow: 0,
    depositUsed: 500,
  },
};

function buildSaleInput(fields) {
  return {
    type: 'sale',
    request: {
      buyerId: 'shop',
      total: 6_500,
      paidNow: 0,
      depositUsed: 0,
      ...fields,
    },
  };
}

test('an edit of a total changes the debt by the difference', () => {
  const input = buildSaleInput({total: 4_500, depositUsed: 500});

  expect(calculateCorrectionEffects(SALE_EDIT, input, BUYERS)).toEqual([
    {buyer: SHOP, debtChange: -2_000, depositChange: 0},
  ]);
});

test('moving a sale affects both buyers', () => {
  const input = buildSaleInput({buyerId: 'canteen'});

  expect(calculateCorrectionEffects(SALE_EDIT, input, BUYERS)).toEqual([
    {buyer: SHOP, debtChange: -6_000, depositChange: 500},
    {buyer: CANTEEN, debtChange: 6_500, depositChange: 0},
  ]);
});

test('raising a repayment above the debt adds the excess to the deposit', () => {
  const record = {
    type: 'repayment',
    buyerId: 'shop',
    method: 'cash',
    received: 4_000,
    writeOff: 0,
    excessAmount: 0,
    allocations: [{saleId: 'sale', amount: 4_000, writeOff: 0}],
  };
  const input = {
    type: 'repayment',
    request: {buyerId: 'shop', method: 'cash', received: 12_000},
  };

  expect(
    calculateCorrectionEffects({kind: 'edit', record}, input, BUYERS),
  ).toEqual([{buyer: SHOP, debtChange: -6_000, depositChange: 2_000}]);
});

test('a review item has no original to reverse', () => {
  const input = buildSaleInput({depositUsed: 1_000});

  expect(calculateCorrectionEffects({kind: 'review'}, input, BUYERS)).toEqual([
    {buyer: SHOP, debtChange: 5_500, depositChange: -1_000},
  ]);
});

test('a walk-in sale affects no buyer', () => {
  const input = buildSaleInput({buyerId: null, paidNow: 6_500});

  expect(calculateCorrectionEffects({kind: 'review'}, input, BUYERS)).toEqual(
    [],
  );
});
