import {
  calculateDebtTotals,
  countDaysOwed,
  sortBuyers,
} from '../../src/ledger/debtors';

function buildDebtor(name, debtBalance, createdAt) {
  return {name, debtBalance, openSales: createdAt ? [{createdAt}] : []};
}

const RECENT_BUYERS = [
  buildDebtor('settled', 0),
  buildDebtor('largest', 90_000, '2027-01-05T00:00:00Z'),
  buildDebtor('inactive', 0),
  buildDebtor('oldest', 20_000, '2026-11-01T00:00:00Z'),
];

test.each([
  ['mostOwed', ['largest', 'oldest', 'settled', 'inactive']],
  ['longestOwed', ['oldest', 'largest', 'settled', 'inactive']],
  ['recent', ['settled', 'largest', 'inactive', 'oldest']],
])('sortBuyers orders by %s', (order, expectedNames) => {
  expect(sortBuyers(RECENT_BUYERS, order).map(buyer => buyer.name)).toEqual(
    expectedNames,
  );
});

test('calculateDebtTotals counts only buyers with debt', () => {
  expect(calculateDebtTotals(RECENT_BUYERS)).toEqual({
    debtorCount: 2,
    totalDebt: 110_000,
  });
});

describe('countDaysOwed', () => {
  const debtor = buildDebtor('early', 100, '2027-01-07T19:30:00Z');

  test('counts days in UTC+08:00', () => {
    expect(countDaysOwed(debtor, '2027-01-08', 0)).toBe(0);
  });

  test('puts a sale before dayStartHour on the previous day', () => {
    expect(countDaysOwed(debtor, '2027-01-08', 4)).toBe(1);
  });

  test('is null without an open sale', () => {
    expect(
      countDaysOwed(buildDebtor('settled', 0), '2027-01-08', 0),
    ).toBeNull();
  });
});
