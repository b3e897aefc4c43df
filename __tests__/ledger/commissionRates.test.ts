import {formatPercent, parsePercent} from '../../src/ledger/commissionRates';

test.each([
  ['6', 600],
  ['4.35', 435],
  ['.5', 50],
  ['0', 0],
  ['100', 10_000],
  ['6%', 600],
  ['６．５％', 650],
])('parses %j as %i basis points', (text, expectedBasisPoints) => {
  expect(parsePercent(text)).toBe(expectedBasisPoints);
});

test.each(['', '%', '100.01', '6.125', '-6', '6,5', '1e1'])(
  'rejects %j',
  text => {
    expect(parsePercent(text)).toBeNull();
  },
);

test.each([
  [600, '6'],
  [650, '6.5'],
  [5, '0.05'],
  [null, ''],
])('formats %j basis points as %j', (basisPoints, expectedText) => {
  expect(formatPercent(basisPoints)).toBe(expectedText);
});
