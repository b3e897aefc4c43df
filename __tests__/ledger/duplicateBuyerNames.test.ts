import {isDuplicateBuyerName} from '../../src/ledger/names';

const BUYERS = new Map([
  ['buyer-1', {id: 'buyer-1', name: 'a1 老王', deleted: false}],
  ['buyer-2', {id: 'buyer-2', name: 'Closed Shop', deleted: true}],
]);

test('a name that differs only in width, case and spaces is a duplicate', () => {
  expect(isDuplicateBuyerName(BUYERS, 'Ａ１　老王 ', 'buyer-3')).toBe(true);
});

test("a buyer's own name is not a duplicate", () => {
  expect(isDuplicateBuyerName(BUYERS, 'A1 老王', 'buyer-1')).toBe(false);
});

test("a deleted buyer's name is not a duplicate", () => {
  expect(isDuplicateBuyerName(BUYERS, 'Closed Shop', 'buyer-3')).toBe(false);
});
