import type * as Api from '../src/api/generated';
import type {
  OtherOperation,
  QueueMetadata,
  RecordOperation,
} from '../src/types/queue';
import {generateClientId} from '../src/utils/ids';

export const DEVICE_ID = 'test-7f3a';

interface RowReference {
  id: string;
}

function buildRecordFields() {
  return {clientId: generateClientId(), deviceId: DEVICE_ID};
}

/** A lump sale of ¥100 on credit, unless `fields` say otherwise. */
export function buildSaleOperation(
  buyer: RowReference | null,
  fields?: Partial<Api.SaleCreate>,
) {
  const request: Api.SaleCreate = {
    ...buildRecordFields(),
    buyerId: buyer?.id,
    lines: [],
    total: 10_000,
    paidNow: 0,
    depositUsed: 0,
    ...fields,
  };
  return {type: 'sale', request} as const;
}

export function buildRepaymentOperation(
  buyer: RowReference,
  fields?: Partial<Api.RepaymentCreate>,
) {
  const request: Api.RepaymentCreate = {
    ...buildRecordFields(),
    buyerId: buyer.id,
    received: 10_000,
    method: 'cash',
    ...fields,
  };
  return {type: 'repayment', request} as const;
}

export function buildDepositOperation(
  buyer: RowReference,
  fields?: Partial<Api.DepositCreate>,
) {
  const request: Api.DepositCreate = {
    ...buildRecordFields(),
    buyerId: buyer.id,
    amount: 10_000,
    method: 'cash',
    ...fields,
  };
  return {type: 'deposit', request} as const;
}

export function buildBuyerOperation(fields?: Partial<Api.BuyerCreate>) {
  const request: Api.BuyerCreate = {
    clientId: generateClientId(),
    name: 'Corner Shop',
    ...fields,
  };
  return {type: 'buyer', request} as const;
}

export function buildTruckloadOperation(fields?: Partial<Api.TruckloadCreate>) {
  const request: Api.TruckloadCreate = {
    clientId: generateClientId(),
    plate: '鲁V12345',
    supplier: 'Hillside Farm',
    arrivedOn: '2027-01-08',
    ...fields,
  };
  return {type: 'truckload', request} as const;
}

export function buildSettlementLineOperation(
  truckload: RowReference,
  fields?: Partial<Api.SettlementLineCreate>,
) {
  const request = {
    clientId: generateClientId(),
    truckloadId: truckload.id,
    label: 'Freight',
    amount: -3_000,
    ...fields,
  };
  return {type: 'settlement_line', request} as const;
}

export function buildPrintEventOperation(record: RowReference) {
  const request = {
    clientId: generateClientId(),
    recordId: record.id,
    printedNo: 'P-7F3A-1',
    printedAt: new Date().toISOString(),
  };
  return {type: 'print_event', request} as const;
}

export function buildEntry<Operation extends RecordOperation | OtherOperation>(
  operation: Operation,
  metadata?: Partial<QueueMetadata>,
): Operation & QueueMetadata {
  return {
    ...operation,
    id: operation.request.clientId,
    sequence: 1,
    createdBy: 'user-1',
    createdAt: '2027-01-08T02:00:00.000Z',
    state: 'queued',
    ...metadata,
  };
}
