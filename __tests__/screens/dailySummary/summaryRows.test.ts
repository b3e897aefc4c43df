import {
  describeDebtAge,
  formatAxisAmount,
  listCashRows,
} from '../../../src/screens/dailySummary/summaryRows';
import {createI18n} from '../../../src/services/createI18n';

const {t} = createI18n('en');
const TOTALS = {
  collected: {cash: 19_000},
  paidOut: {cash: 1_000},
  expectedCash: 18_000,
};

test.each([
  [18_500, 'Over', 500],
  [18_000, 'Balanced', 0],
  [0, 'Short', 18_000],
])('a count of %i fen is %s', (countedCash, label, fen) => {
  expect(listCashRows(TOTALS, countedCash, t).at(-1)).toMatchObject({
    label,
    fen,
  });
});

test('uncounted cash has no difference', () => {
  expect(listCashRows(TOTALS, null, t).at(-1).label).toBe('Expected cash');
});

test('the last debt age has no upper bound', () => {
  expect(describeDebtAge({minDays: 61, maxDays: null}, t)).toBe('Over 60 days');
});

test.each([
  [2_500_000, 'en', '25k'],
  [150_000_000, 'en', '1.5M'],
  [2_500_000, 'zh', '2.5万'],
  [500_000, 'zh', '5000'],
])('the axis shows %i fen in %s as %s', (fen, language, expected) => {
  expect(formatAxisAmount(fen, language)).toBe(expected);
});
