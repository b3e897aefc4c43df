import type {ProductPrice} from '../api/generated';
import type {DisplaySale} from '../types/ledger';

export function getProductPrices(sale: DisplaySale): ProductPrice[] {
  return sale.lines.map(line => ({
    product: line.product,
    unit: line.unit,
    unitPrice: line.unitPrice,
    tarePerPackage: line.weighing?.tarePerPackage ?? null,
    saleId: sale.id,
    soldAt: sale.createdAt,
  }));
}

/** Keeps the newest price and the last known tare of at most `maxCount` products, newest first. */
export function mergeProductPrices(
  prices: readonly ProductPrice[],
  newPrices: readonly ProductPrice[],
  maxCount: number,
): ProductPrice[] {
  const pricesByProduct = new Map(prices.map(price => [price.product, price]));
  for (const price of newPrices) {
    const previous = pricesByProduct.get(price.product);
    if (!previous || Date.parse(price.soldAt) >= Date.parse(previous.soldAt)) {
      const tarePerPackage =
        price.tarePerPackage ?? previous?.tarePerPackage ?? null;
      pricesByProduct.set(price.product, {...price, tarePerPackage});
    }
  }
  return [...pricesByProduct.values()]
    .sort((left, right) => Date.parse(right.soldAt) - Date.parse(left.soldAt))
    .slice(0, maxCount);
}
