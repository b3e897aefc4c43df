import {
  countDaysBetween,
  formatDateTime,
  formatMonthDay,
  getTradingDate,
  shiftDate,
} from '../../src/utils/dates';

test.each([
  ['2027-01-07T15:59:59Z', 0, '2027-01-07'],
  ['2027-01-07T16:00:00Z', 0, '2027-01-08'],
  ['2027-01-07T19:30:00Z', 0, '2027-01-08'],
  ['2027-01-07T19:59:59Z', 4, '2027-01-07'],
  ['2027-01-07T20:00:00Z', 4, '2027-01-08'],
])(
  '%s with dayStartHour=%i belongs to %s',
  (instant, dayStartHour, expectedDate) => {
    expect(getTradingDate(instant, dayStartHour)).toBe(expectedDate);
  },
);

test('an instant is shown in UTC+08:00', () => {
  expect(formatDateTime('2027-01-07T11:30:00-08:00')).toBe('2027-01-08 03:30');
});

test.each([
  ['zh', '1月8日'],
  ['en', '8 Jan'],
])('a day in language=%s is %s', (language, expectedText) => {
  expect(formatMonthDay('2027-01-08', language)).toBe(expectedText);
});

test('a date shifts across a leap day', () => {
  expect(shiftDate('2028-03-01', -1)).toBe('2028-02-29');
});

test('days are counted across a year boundary', () => {
  expect(countDaysBetween('2026-12-30', '2027-01-08')).toBe(9);
});
