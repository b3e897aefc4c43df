import type {DisplaySale, OpenSale} from '../types/ledger';

const SUMMARY_PRODUCT_COUNT = 3;

export function summarizeSale(sale: DisplaySale): OpenSale {
  return {
    id: sale.id,
    receiptNo: sale.receiptNo,
    provisionalNo: sale.provisionalNo,
    createdAt: sale.createdAt,
    total: sale.total,
    outstanding: sale.outstanding,
    isOpening: sale.isOpening,
    productNames: sale.lines
      .slice(0, SUMMARY_PRODUCT_COUNT)
      .map(line => line.product),
    lineCount: sale.lines.length,
  };
}

/** Orders by `(createdAt, receiptNo)`, as the server allocates. An unsynced sale is numbered last. */
export function compareAllocationOrder(
  left: OpenSale,
  right: OpenSale,
): number {
  return (
    Date.parse(left.createdAt) - Date.parse(right.createdAt) ||
    (left.receiptNo ?? Number.MAX_SAFE_INTEGER) -
      (right.receiptNo ?? Number.MAX_SAFE_INTEGER)
  );
}

export function insertOpenSale(
  openSales: readonly OpenSale[],
  sale: OpenSale,
): OpenSale[] {
  const newestSale = openSales.at(-1);
  const isNewest = !newestSale || compareAllocationOrder(newestSale, sale) <= 0;
  return isNewest
    ? [...openSales, sale]
    : [...openSales, sale].sort(compareAllocationOrder);
}
