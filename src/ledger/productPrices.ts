import type {ProductPrice} from '../api/generated';
import type {DisplaySale} from '../types/ledger';
import {normalizeName} from './names';

// Every save compares up to 500 products, and normalization is a slow native call on Hermes.
const keysByProduct = new Map<string, string>();

/** Spellings that differ only in case, width or spacing have the same key, as on the server. */
export function getProductKey({product}: {product: string}): string {
  const key = keysByProduct.get(product) ?? normalizeName(product);
  keysByProduct.set(product, key);
  return key;
}

/** Returns one price per line, newest first. A sale's last line counts as its newest. */
export function getProductPrices(sale: DisplaySale): ProductPrice[] {
  return [...sale.lines].reverse().map(line => ({
    product: line.product,
    unit: line.unit,
    unitPrice: line.unitPrice,
    tarePerPackage: line.weighing?.tarePerPackage ?? null,
    saleId: sale.id,
    soldAt: sale.createdAt,
  }));
}

/**
 * Keeps the newest price and the last known tare of at most `maxCount` products, newest first.
 * Of prices with the same `soldAt`, the first in `newPrices` is the newest, as on the server.
 */
export function mergeProductPrices(
  prices: readonly ProductPrice[],
  newPrices: readonly ProductPrice[],
  maxCount: number,
): ProductPrice[] {
  const sortedPrices = [...newPrices, ...prices].sort(
    (left, right) => Date.parse(right.soldAt) - Date.parse(left.soldAt),
  );
  const pricesByProduct = new Map<string, ProductPrice>();
  for (const price of sortedPrices) {
    const key = getProductKey(price);
    const newerPrice = pricesByProduct.get(key);
    if (!newerPrice) {
      pricesByProduct.set(key, price);
    } else if (newerPrice.tarePerPackage === null) {
      const {tarePerPackage} = price;
      pricesByProduct.set(key, {...newerPrice, tarePerPackage});
    }
  }
  return [...pricesByProduct.values()].slice(0, maxCount);
}
