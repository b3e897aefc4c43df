import {createI18n} from '../../src/services/createI18n';
import {
  describeLineLabel,
  formatArrivalDate,
  listSettlementAmounts,
} from '../../src/utils/truckloadText';
import {buildTruckload} from '../../test/documentFactories';

const {t} = createI18n('zh');

test.each([
  ['advance', '预付货款'],
  ['credit_note', '退货/减免'],
  ['Cold storage', 'Cold storage'],
  ['constructor', 'constructor'],
])('the label %j is shown as %j', (label, expectedText) => {
  expect(describeLineLabel(label, t)).toBe(expectedText);
});

test('a recent arrival date has no year', () => {
  expect(formatArrivalDate('2026-12-29', '2027-01-08', 'zh')).toBe('12月29日');
});

test('an arrival date over half a year ago has its year', () => {
  expect(formatArrivalDate('2026-01-07', '2027-01-08', 'zh')).toBe(
    '2026-01-07',
  );
});

test('a commission of zero is omitted', () => {
  const truckload = buildTruckload({commissionBasisPoints: 600, salesTotal: 0});

  expect(listSettlementAmounts(truckload, t)).toEqual([]);
});
