import {
  calculateCreditExcess,
  getMaxCreditAmount,
} from '../../src/ledger/creditNotes';

test('write-offs and earlier credit notes lower the maximum', () => {
  expect(
    getMaxCreditAmount({total: 10_000, writeOff: 560, creditedAmount: 2_000}),
  ).toBe(7_440);
});

test('the amount above the outstanding is excess', () => {
  expect(calculateCreditExcess({outstanding: 3_000}, 5_040)).toBe(2_040);
});

test('an amount below the outstanding has no excess', () => {
  expect(calculateCreditExcess({outstanding: 3_000}, 1_000)).toBe(0);
});
