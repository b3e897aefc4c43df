import {
  buildSaleRequest,
  calculateDraftAdjustment,
  calculateDraftAmounts,
  calculateDraftTotal,
} from '../../src/ledger/draftAmounts';
import {buildDraft, buildDraftLine} from '../../test/draftFactories';

function buildRequest(draft, depositBalance = 0) {
  return buildSaleRequest(draft, calculateDraftAmounts(draft, depositBalance));
}

test('each line is rounded before the lines are summed', () => {
  const line = buildDraftLine({quantityText: '0.5', priceText: '1.25'});

  expect(calculateDraftTotal(buildDraft({lines: [line, line]}))).toBe(126);
});

test('an overridden total replaces the sum, and the difference is the adjustment', () => {
  const draft = buildDraft({
    lines: [buildDraftLine({priceText: '25.66'})],
    totalText: '256',
  });

  expect(calculateDraftTotal(draft)).toBe(25_600);
  expect(calculateDraftAdjustment(draft)).toBe(-60);
});

test('a lump total is not an adjustment', () => {
  expect(calculateDraftAdjustment(buildDraft({totalText: '256'}))).toBeNull();
});

test.each([
  [
    'credit leaves the total outstanding',
    {},
    0,
    {paidNow: 0, outstanding: 9_500},
  ],
  [
    'the deposit applies up to its balance',
    {},
    2_000,
    {depositUsed: 2_000, outstanding: 7_500},
  ],
  [
    'the deposit applies up to the total',
    {},
    20_000,
    {depositUsed: 9_500, outstanding: 0},
  ],
  [
    'the deposit can be switched off',
    {usesDeposit: false},
    2_000,
    {depositUsed: 0},
  ],
  [
    'cash pays what the deposit leaves',
    {method: 'cash'},
    2_000,
    {paidNow: 7_500, outstanding: 0},
  ],
  [
    'a part payment leaves the rest',
    {method: 'cash', tenderedText: '15'},
    0,
    {paidNow: 1_500, outstanding: 8_000},
  ],
  [
    'cash above the total is change',
    {method: 'cash', tenderedText: '100'},
    0,
    {paidNow: 9_500, change: 500},
  ],
])('on a total of 9500, %s', (_title, fields, depositBalance, expected) => {
  const draft = buildDraft({totalText: '95', ...fields});

  expect(calculateDraftAmounts(draft, depositBalance)).toMatchObject(expected);
});

test('a request has no payment method if the deposit pays it all', () => {
  const draft = buildDraft({totalText: '95', method: 'cash'});

  expect(buildRequest(draft, 9_500)).toMatchObject({
    paidNow: 0,
    paymentMethod: null,
  });
});

test('a request completes numbers that end in a decimal point', () => {
  const draft = buildDraft({
    lines: [buildDraftLine({quantityText: '4.', priceText: '2.'})],
  });

  expect(buildRequest(draft).lines).toMatchObject([{qty: '4', unitPrice: 200}]);
});
