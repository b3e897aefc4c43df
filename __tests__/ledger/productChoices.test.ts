import {combinePrices, findNewerPrice} from '../../src/ledger/productChoices';
import {buildDraftLine, buildProductPrice} from '../../test/draftFactories';

const BUYER_PRICE = buildProductPrice();
const NEWER_PRICE = buildProductPrice({
  unitPrice: 300,
  soldAt: '2027-01-08T20:00:00Z',
});

test("the buyer's products come first and keep the buyer's price", () => {
  const leeks = buildProductPrice({product: 'Leeks'});

  expect(combinePrices([BUYER_PRICE], [leeks, NEWER_PRICE])).toEqual([
    BUYER_PRICE,
    leeks,
  ]);
});

test("the business's newer price is suggested", () => {
  expect(findNewerPrice(buildDraftLine(), [BUYER_PRICE], [NEWER_PRICE])).toBe(
    300,
  );
});

test.each([
  ['is for another unit', {unit: 'case'}],
  ['is the same', {unitPrice: 280}],
  ['is older', {soldAt: '2027-01-01T20:00:00Z'}],
])('a price that %s is not suggested', (_title, fields) => {
  expect(
    findNewerPrice(
      buildDraftLine(),
      [BUYER_PRICE],
      [{...NEWER_PRICE, ...fields}],
    ),
  ).toBeUndefined();
});

test('nothing is suggested once the price has been changed by hand', () => {
  expect(
    findNewerPrice(
      buildDraftLine({priceText: '2.9'}),
      [BUYER_PRICE],
      [NEWER_PRICE],
    ),
  ).toBeUndefined();
});
