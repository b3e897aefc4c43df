import type {ChangeSet, ProductPrice, Sale} from '../api/generated';
import {MAX_BUSINESS_PRICE_COUNT} from '../constants/limits';
import type {BuyerAccount, ConfirmedRows, OpenSale} from '../types/ledger';
import {compareAllocationOrder, summarizeSale} from './openSales';
import {mergeProductPrices} from './productPrices';

export function buildConfirmedRows(snapshot: ChangeSet): ConfirmedRows {
  const emptyRows: ConfirmedRows = {
    cursor: 0,
    business: snapshot.business,
    members: new Map(),
    buyers: new Map(),
    openTruckloads: new Map(),
    pendingReviewItems: new Map(),
    productPrices: [],
  };
  return applyChangeSet(emptyRows, snapshot);
}

/** Unchanged rows and collections keep their identity, so they are neither rendered nor stored again. */
export function applyChangeSet(
  rows: ConfirmedRows,
  changes: ChangeSet,
): ConfirmedRows {
  return {
    cursor: changes.cursor,
    business: changes.business,
    members: mergeRows(rows.members, changes.members, () => true),
    buyers: mergeBuyers(rows.buyers, changes),
    openTruckloads: mergeRows(
      rows.openTruckloads,
      changes.truckloads,
      truckload => truckload.status === 'open' && !truckload.deleted,
    ),
    pendingReviewItems: mergeRows(
      rows.pendingReviewItems,
      changes.reviewItems,
      item => item.status === 'pending',
    ),
    productPrices: mergeBusinessPrices(rows.productPrices, changes),
  };
}

function mergeRows<Row extends {id: string}>(
  rows: ReadonlyMap<string, Row>,
  changedRows: Row[],
  isCached: (row: Row) => boolean,
): ReadonlyMap<string, Row> {
  if (changedRows.length === 0) {
    return rows;
  }
  const merged = new Map(rows);
  for (const row of changedRows) {
    if (isCached(row)) {
      merged.set(row.id, row);
    } else {
      merged.delete(row.id);
    }
  }
  return merged;
}

function mergeBuyers(
  buyers: ReadonlyMap<string, BuyerAccount>,
  changes: ChangeSet,
): ReadonlyMap<string, BuyerAccount> {
  const salesByBuyerId = groupSalesByBuyerId(changes);
  if (changes.buyers.length === 0 && salesByBuyerId.size === 0) {
    return buyers;
  }
  const merged = new Map(buyers);
  for (const buyer of changes.buyers) {
    merged.set(buyer.id, {
      ...buyer,
      openSales: buyers.get(buyer.id)?.openSales ?? [],
    });
  }
  for (const [buyerId, sales] of salesByBuyerId) {
    const buyer = merged.get(buyerId);
    if (buyer) {
      merged.set(buyerId, {
        ...buyer,
        openSales: mergeOpenSales(buyer.openSales, sales),
      });
    }
  }
  return merged;
}

function groupSalesByBuyerId(changes: ChangeSet): Map<string, Sale[]> {
  const salesByBuyerId = new Map<string, Sale[]>();
  for (const record of changes.records) {
    if (record.type === 'sale' && record.buyerId !== null) {
      const sales = salesByBuyerId.get(record.buyerId) ?? [];
      sales.push(record);
      salesByBuyerId.set(record.buyerId, sales);
    }
  }
  return salesByBuyerId;
}

function mergeOpenSales(
  openSales: OpenSale[],
  changedSales: Sale[],
): OpenSale[] {
  const changedIds = new Set(changedSales.map(sale => sale.id));
  return [
    ...openSales.filter(sale => !changedIds.has(sale.id)),
    ...changedSales.filter(sale => sale.outstanding > 0).map(summarizeSale),
  ].sort(compareAllocationOrder);
}

function mergeBusinessPrices(
  prices: readonly ProductPrice[],
  changes: ChangeSet,
): readonly ProductPrice[] {
  const voidIds = new Set(
    changes.records.filter(record => record.voided).map(record => record.id),
  );
  if (voidIds.size === 0 && changes.productPrices.length === 0) {
    return prices;
  }
  return mergeProductPrices(
    prices.filter(price => !voidIds.has(price.saleId)),
    changes.productPrices,
    MAX_BUSINESS_PRICE_COUNT,
  );
}
