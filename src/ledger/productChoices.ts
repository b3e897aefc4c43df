import type {ProductPrice} from '../api/generated';
import type {DraftLine} from '../types/saleDraft';
import {parseMoney} from './money';
import {getProductKey} from './productPrices';

/** Returns `preferredPrices`, then the prices of the products that are only in `otherPrices`. */
export function combinePrices(
  preferredPrices: readonly ProductPrice[],
  otherPrices: readonly ProductPrice[],
): ProductPrice[] {
  const preferredKeys = new Set(preferredPrices.map(getProductKey));
  return [
    ...preferredPrices,
    ...otherPrices.filter(price => !preferredKeys.has(getProductKey(price))),
  ];
}

export function findPrice(
  prices: readonly ProductPrice[],
  product: string,
): ProductPrice | undefined {
  const key = getProductKey({product});
  return prices.find(price => getProductKey(price) === key);
}

/** Returns the business's newer price in fen, while `line` still has the buyer's last price. */
export function findNewerPrice(
  line: DraftLine,
  buyerPrices: readonly ProductPrice[],
  businessPrices: readonly ProductPrice[],
): number | undefined {
  const buyerPrice = findPrice(buyerPrices, line.product);
  const businessPrice = findPrice(businessPrices, line.product);
  if (!buyerPrice || !businessPrice) {
    return undefined;
  }
  const isSuggested =
    parseMoney(line.priceText) === buyerPrice.unitPrice &&
    businessPrice.unit === line.unit &&
    businessPrice.unitPrice !== buyerPrice.unitPrice &&
    Date.parse(businessPrice.soldAt) > Date.parse(buyerPrice.soldAt);
  return isSuggested ? businessPrice.unitPrice : undefined;
}
