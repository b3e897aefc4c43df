import type {Truckload} from '../api/generated';
import type {QueueEntryOf} from '../types/queue';
import {recalculateTruckload} from './truckloadTotals';

export function buildPendingTruckload(
  entry: QueueEntryOf<'truckload'>,
  businessId: string,
): Truckload {
  return recalculateTruckload({
    id: entry.id,
    businessId,
    plate: entry.request.plate,
    supplier: entry.request.supplier,
    arrivedOn: entry.request.arrivedOn,
    status: 'open',
    commissionBasisPoints: entry.request.commissionBasisPoints ?? null,
    salesTotal: 0,
    saleCount: 0,
    lines: [],
    settledAt: null,
    createdAt: entry.createdAt,
    deleted: false,
    version: 0,
  });
}

export function addSaleToTruckload(
  truckload: Truckload,
  saleTotal: number,
): Truckload {
  return recalculateTruckload({
    ...truckload,
    salesTotal: truckload.salesTotal + saleTotal,
    saleCount: truckload.saleCount + 1,
  });
}

export function addSettlementLine(
  truckload: Truckload,
  entry: QueueEntryOf<'settlement_line'>,
): Truckload {
  const line = {
    id: entry.id,
    truckloadId: truckload.id,
    label: entry.request.label,
    amount: entry.request.amount,
    creditNoteId: null,
    createdBy: entry.createdBy,
    createdAt: entry.createdAt,
    version: 0,
  };
  return recalculateTruckload({
    ...truckload,
    lines: [...truckload.lines, line],
  });
}
