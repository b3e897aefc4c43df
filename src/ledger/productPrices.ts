import type {ProductPrice} from '../api/generated';
import type {DisplaySale} from '../types/ledger';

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
    const newerPrice = pricesByProduct.get(price.product);
    if (!newerPrice) {
      pricesByProduct.set(price.product, price);
    } else if (newerPrice.tarePerPackage === null) {
      const {tarePerPackage} = price;
      pricesByProduct.set(price.product, {...newerPrice, tarePerPackage});
    }
  }
  return [...pricesByProduct.values()].slice(0, maxCount);
}
