import type {Truckload} from '../api/generated';
import {MAX_BUSINESS_PRICE_COUNT} from '../constants/limits';
import type {
  BuyerAccount,
  DisplayRecord,
  LedgerRows,
  LedgerView,
} from '../types/ledger';
import type {BuyerIdMappings, QueueEntry} from '../types/queue';
import {applyRecordToBuyer, buildPendingBuyer} from './pendingBuyers';
import {
  buildPendingRecord,
  getDepositWithdrawal,
  type RecordEntry,
} from './pendingRecords';
import {
  addSaleToTruckload,
  addSettlementLine,
  buildPendingTruckload,
} from './pendingTruckloads';
import {getProductPrices, mergeProductPrices} from './productPrices';

interface MutableRows {
  businessId: string;
  buyers: Map<string, BuyerAccount>;
  openTruckloads: Map<string, Truckload>;
  newRecords: DisplayRecord[];
}

/** Returns `rows` as they will be once `entries` are posted. Rejected entries have no effect. */
export function applyPendingEntries(
  rows: LedgerRows & Partial<LedgerView>,
  entries: readonly QueueEntry[],
): LedgerView {
  const pendingRecords = rows.pendingRecords ?? [];
  if (entries.length === 0) {
    // The usual case after a pull, which need not copy thousands of buyers.
    return {...rows, pendingRecords};
  }
  const mutableRows: MutableRows = {
    businessId: rows.business.id,
    buyers: new Map(rows.buyers),
    openTruckloads: new Map(rows.openTruckloads),
    newRecords: [],
  };
  for (const entry of entries) {
    if (entry.state !== 'rejected') {
      applyEntry(mutableRows, entry);
    }
  }
  const {buyers, openTruckloads, newRecords} = mutableRows;
  const newPrices = [...newRecords]
    .reverse()
    .flatMap(record =>
      record.type === 'sale' ? getProductPrices(record) : [],
    );
  return {
    business: rows.business,
    members: rows.members,
    pendingReviewItems: rows.pendingReviewItems,
    buyers,
    openTruckloads,
    productPrices:
      newPrices.length === 0
        ? rows.productPrices
        : mergeProductPrices(
            rows.productPrices,
            newPrices,
            MAX_BUSINESS_PRICE_COUNT,
          ),
    pendingRecords: pendingRecords.concat(newRecords),
  };
}

function applyEntry(rows: MutableRows, entry: QueueEntry): void {
  switch (entry.type) {
    case 'sale':
    case 'repayment':
    case 'deposit':
      applyRecordEntry(rows, entry);
      break;
    case 'buyer':
      if (!rows.buyers.has(entry.request.clientId)) {
        rows.buyers.set(
          entry.request.clientId,
          buildPendingBuyer(entry, rows.businessId),
        );
      }
      break;
    case 'truckload':
      rows.openTruckloads.set(
        entry.id,
        buildPendingTruckload(entry, rows.businessId),
      );
      break;
    case 'settlement_line':
      updateTruckload(rows, entry.request.truckloadId, row =>
        addSettlementLine(row, entry),
      );
      break;
    case 'print_event':
      break;
  }
}

function applyRecordEntry(rows: MutableRows, entry: RecordEntry): void {
  const {buyerId} = entry.request;
  const buyer = buyerId ? rows.buyers.get(buyerId) : undefined;
  const record = buildPendingRecord(entry, rows.businessId, buyer);
  rows.newRecords.push(entry.postedRecord ?? record);
  if (getDepositWithdrawal(entry) > (buyer?.depositBalance ?? 0)) {
    // The deposit was spent on another device, so the server will reject this entry.
    return;
  }
  if (buyer) {
    rows.buyers.set(buyer.id, applyRecordToBuyer(buyer, record));
  }
  if (record.type === 'sale' && record.truckloadId) {
    updateTruckload(rows, record.truckloadId, row =>
      addSaleToTruckload(row, record.total),
    );
  }
}

function updateTruckload(
  rows: MutableRows,
  truckloadId: string,
  update: (truckload: Truckload) => Truckload,
): void {
  const truckload = rows.openTruckloads.get(truckloadId);
  if (truckload) {
    rows.openTruckloads.set(truckloadId, update(truckload));
  }
}

/** Points `entry` at the existing buyer if its own buyer turned out to be a duplicate. */
export function applyBuyerIdMappings<Entry extends QueueEntry>(
  entry: Entry,
  mappings: BuyerIdMappings,
): Entry {
  const {request} = entry;
  if (entry.type === 'buyer' && mappings[entry.id]) {
    return {...entry, request: {...request, clientId: mappings[entry.id]}};
  }
  if ('buyerId' in request && request.buyerId && mappings[request.buyerId]) {
    return {
      ...entry,
      request: {...request, buyerId: mappings[request.buyerId]},
    };
  }
  return entry;
}

export function isAcknowledged(entry: QueueEntry): boolean {
  return entry.acknowledgedVersion !== undefined;
}

/** Print events are left out, because users count only what they entered. */
export function isUnsynced(entry: QueueEntry): boolean {
  return !isAcknowledged(entry) && entry.type !== 'print_event';
}

/** True for a row that was built from a queue entry. */
export function isPendingRow(row: {version: number}): boolean {
  return row.version === 0;
}
