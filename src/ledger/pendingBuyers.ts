import {MAX_BUYER_PRICE_COUNT} from '../constants/limits';
import type {
  BuyerAccount,
  DisplayAllocation,
  DisplayRecord,
  DisplaySale,
  OpenSale,
} from '../types/ledger';
import type {QueueEntryOf} from '../types/queue';
import {insertOpenSale, summarizeSale} from './openSales';
import {getProductPrices, mergeProductPrices} from './productPrices';

export function buildPendingBuyer(
  entry: QueueEntryOf<'buyer'>,
  businessId: string,
): BuyerAccount {
  return {
    id: entry.request.clientId,
    businessId,
    name: entry.request.name,
    phone: entry.request.phone || null,
    note: entry.request.note || null,
    depositBalance: 0,
    debtBalance: 0,
    lastSaleAt: null,
    lastPrices: [],
    openSales: [],
    createdAt: entry.createdAt,
    deleted: false,
    version: 0,
  };
}

export function applyRecordToBuyer(
  buyer: BuyerAccount,
  record: DisplayRecord,
): BuyerAccount {
  const updatedBuyer = {
    ...buyer,
    debtBalance: record.debtAfter,
    depositBalance: record.depositAfter,
    deleted: false,
  };
  if (record.type === 'sale') {
    return addSale(updatedBuyer, record);
  }
  if (record.type === 'repayment') {
    return {
      ...updatedBuyer,
      openSales: subtractAllocations(buyer.openSales, record.allocations),
    };
  }
  return updatedBuyer;
}

function addSale(buyer: BuyerAccount, sale: DisplaySale): BuyerAccount {
  return {
    ...buyer,
    lastSaleAt: sale.createdAt,
    lastPrices: mergeProductPrices(
      buyer.lastPrices,
      getProductPrices(sale),
      MAX_BUYER_PRICE_COUNT,
    ),
    openSales:
      sale.outstanding > 0
        ? insertOpenSale(buyer.openSales, summarizeSale(sale))
        : buyer.openSales,
  };
}

/** `allocations[index]` belongs to `openSales[index]`, because both are oldest first. */
function subtractAllocations(
  openSales: OpenSale[],
  allocations: DisplayAllocation[],
): OpenSale[] {
  return openSales
    .map((sale, index) => {
      const allocation = allocations[index];
      return allocation
        ? {
            ...sale,
            outstanding:
              sale.outstanding - allocation.amount - allocation.writeOff,
          }
        : sale;
    })
    .filter(sale => sale.outstanding > 0);
}
