import {formatTypedYuan} from '../../src/ledger/money';

test.each([
  ['320', '¥320'],
  ['3200', '¥3,200'],
  ['3200.', '¥3,200.'],
  ['9999999.9', '¥9,999,999.9'],
])('formatTypedYuan formats %s as %s', (text, expected) => {
  expect(formatTypedYuan(text)).toBe(expected);
});
