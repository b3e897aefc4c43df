import {combinePrices} from '../../src/ledger/productChoices';
import {mergeProductPrices} from '../../src/ledger/productPrices';

const OLDER_PRICE = {product: 'Apple', soldAt: '2027-01-07T00:00:00Z'};
const NEWER_PRICE = {product: 'ａｐｐｌｅ', soldAt: '2027-01-08T00:00:00Z'};

test('a newer price replaces that of another spelling', () => {
  expect(mergeProductPrices([OLDER_PRICE], [NEWER_PRICE], 24)).toEqual([
    NEWER_PRICE,
  ]);
});

test('two spellings of a product give one choice', () => {
  expect(combinePrices([OLDER_PRICE], [NEWER_PRICE])).toEqual([OLDER_PRICE]);
});
