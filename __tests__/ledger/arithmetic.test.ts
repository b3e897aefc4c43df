import {formatYuan, parseMoney} from '../../src/ledger/money';
import {normalizeName} from '../../src/ledger/names';
import {calculateWeights, formatQuantity} from '../../src/ledger/quantity';
import {
  calculateAdjustment,
  getSaleStatus,
  sumLineAmounts,
} from '../../src/ledger/saleTotals';
import {calculateCommission} from '../../src/ledger/truckloadTotals';
import cases from '../../test/fixtures/arithmetic.json';

test.each(cases.lineAmounts)(
  'a line amount $name',
  ({lines, expectedTotal}) => {
    expect(sumLineAmounts(lines)).toBe(expectedTotal);
  },
);

test.each(cases.saleStatuses)('a sale with $name', sale => {
  expect(getSaleStatus(sale)).toBe(sale.expectedStatus);
});

test.each(cases.netWeights)('a net weight $name', ({weighing, expectedQty}) => {
  expect(formatQuantity(calculateWeights(weighing).net)).toBe(expectedQty);
});

test.each(cases.commissions)(
  'a commission $name',
  ({baseAmount, basisPoints, expectedAmount}) => {
    expect(calculateCommission(baseAmount, basisPoints)).toBe(expectedAmount);
  },
);

test.each(cases.normalizedNames)(
  'a normalized name $name',
  ({text, expectedText}) => {
    expect(normalizeName(text)).toBe(expectedText);
  },
);

test('an overridden total differs from its lines by an adjustment', () => {
  const lines = [{qty: '1', unitPrice: 25_660}];

  expect(calculateAdjustment({total: 25_600, lines})).toBe(-60);
});

test('a lump sale has no adjustment', () => {
  expect(calculateAdjustment({total: 25_600, lines: []})).toBe(0);
});

test.each([
  ['12', 1_200],
  ['12.', 1_200],
  ['.5', 50],
  ['0.29', 29],
  ['9999999.99', 999_999_999],
])('"%s" parses as %i fen', (text, expectedFen) => {
  expect(parseMoney(text)).toBe(expectedFen);
});

test.each(['', '.', '1.234', '-1', '1e3', '1,000'])(
  '"%s" is not an amount',
  text => {
    expect(parseMoney(text)).toBeNull();
  },
);

test.each([
  [0, '¥0.00'],
  [5, '¥0.05'],
  [-123_450, '−¥1,234.50'],
  [2_999_999_997, '¥29,999,999.97'],
])('%i fen is shown as %s', (fen, expectedText) => {
  expect(formatYuan(fen)).toBe(expectedText);
});
