import {resolveDateRange} from '../../src/utils/dateRanges';

test.each([
  ['today', {from: '2027-01-03', to: '2027-01-03'}],
  ['yesterday', {from: '2027-01-02', to: '2027-01-02'}],
  ['last7Days', {from: '2026-12-28', to: '2027-01-03'}],
  ['thisMonth', {from: '2027-01-01', to: '2027-01-03'}],
  ['lastMonth', {from: '2026-12-01', to: '2026-12-31'}],
  ['thisYear', {from: '2027-01-01', to: '2027-01-03'}],
  ['all', {}],
])('on 2027-01-03, the preset %s is %j', (preset, expectedRange) => {
  expect(resolveDateRange(preset, '2027-01-03')).toEqual(expectedRange);
});

test('a custom range does not depend on today', () => {
  const range = {from: '2026-05-01', to: '2026-05-09'};

  expect(resolveDateRange(range, '2027-01-03')).toEqual(range);
});
