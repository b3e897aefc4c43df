import {
  promoteRecentBuyer,
  reconcileRecentBuyers,
} from '../../src/ledger/recentBuyers';

const BUYERS = Array.from({length: 20}, (_, index) => ({
  id: `buyer-${index}`,
  name: `Buyer ${index}`,
  phone: null,
  deleted: false,
}));
const [FIRST, SECOND, THIRD] = BUYERS;

function indexById(buyers) {
  return new Map(buyers.map(buyer => [buyer.id, buyer]));
}

test('a balance change leaves the list identical', () => {
  const recentBuyers = [SECOND, FIRST];

  expect(
    reconcileRecentBuyers(
      recentBuyers,
      indexById([{...FIRST, debtBalance: 500}, SECOND]),
    ),
  ).toBe(recentBuyers);
});

test('a new buyer is appended', () => {
  expect(
    reconcileRecentBuyers([THIRD, SECOND], indexById([FIRST, SECOND, THIRD])),
  ).toEqual([THIRD, SECOND, FIRST]);
});

test('a renamed buyer keeps their index', () => {
  const renamed = {...SECOND, name: 'Corner Shop'};

  expect(
    reconcileRecentBuyers([SECOND, FIRST], indexById([FIRST, renamed])),
  ).toEqual([renamed, FIRST]);
});

test('a deleted buyer is removed', () => {
  expect(
    reconcileRecentBuyers(
      [FIRST, SECOND],
      indexById([{...FIRST, deleted: true}, SECOND]),
    ),
  ).toEqual([SECOND]);
});

test('promotion moves a buyer from beyond the first screen to the front', () => {
  expect(promoteRecentBuyer(BUYERS, 'buyer-19')).toEqual([
    BUYERS[19],
    ...BUYERS.slice(0, 19),
  ]);
});

test('promotion leaves a buyer on the first screen where they are', () => {
  expect(promoteRecentBuyer(BUYERS, 'buyer-5')).toBe(BUYERS);
});
