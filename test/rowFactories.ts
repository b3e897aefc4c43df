import type * as Api from '../src/api/generated';
import {buildConfirmedRows} from '../src/ledger/changeSets';
import {buildPendingRecord} from '../src/ledger/pendingRecords';
import {buildPendingTruckload} from '../src/ledger/pendingTruckloads';
import type {ConfirmedRows, LedgerRecord} from '../src/types/ledger';
import type {RecordOperation} from '../src/types/queue';
import {
  buildDepositOperation,
  buildEntry,
  buildRepaymentOperation,
  buildSaleOperation,
  buildTruckloadOperation,
} from './factories';

const CREATED_AT = '2027-01-08T01:00:00.000Z';

const BUSINESS: Api.Business = {
  id: 'business-1',
  name: 'Green Valley Produce',
  ownerId: 'user-1',
  createdAt: CREATED_AT,
  receiptHeader: '',
  receiptFooter: '',
  dayStartHour: 0,
  nextReceiptNo: 1,
  version: 1,
};

/** The buyer of every record built here. */
export const BUYER: Api.Buyer = {
  id: 'buyer-1',
  businessId: BUSINESS.id,
  name: 'Corner Shop',
  phone: null,
  note: null,
  debtBalance: 0,
  depositBalance: 0,
  lastSaleAt: null,
  lastPrices: [],
  createdAt: CREATED_AT,
  deleted: false,
  version: 1,
};

function buildRecordRow<Row extends LedgerRecord>(
  operation: RecordOperation,
  fields?: Partial<Row>,
): Row {
  const record = buildPendingRecord(buildEntry(operation), BUSINESS.id);
  return {
    ...record,
    receiptNo: 1,
    createdAt: CREATED_AT,
    version: 1,
    ...fields,
  } as Row;
}

export function buildSaleRow(fields?: Partial<Api.Sale>): Api.Sale {
  const total = fields?.total ?? 10_000;
  return buildRecordRow(buildSaleOperation(BUYER, {total}), fields);
}

export function buildRepaymentRow(
  fields?: Partial<Api.Repayment>,
): Api.Repayment {
  return buildRecordRow(buildRepaymentOperation(BUYER), {
    excessAmount: 0,
    ...fields,
  });
}

export function buildDepositRow(fields?: Partial<Api.Deposit>): Api.Deposit {
  return buildRecordRow(buildDepositOperation(BUYER), fields);
}

export function buildAllocation(
  sale: Api.Sale,
  amount: number,
  writeOff = 0,
): Api.Allocation {
  return {
    saleId: sale.id,
    saleReceiptNo: sale.receiptNo,
    saleCreatedAt: sale.createdAt,
    amount,
    writeOff,
  };
}

export function buildTruckloadRow(
  fields?: Partial<Api.Truckload>,
): Api.Truckload {
  const entry = buildEntry(buildTruckloadOperation());
  return {...buildPendingTruckload(entry, BUSINESS.id), version: 1, ...fields};
}

export function buildChangeSet(fields?: Partial<Api.ChangeSet>): Api.ChangeSet {
  return {
    cursor: 1,
    serverTime: CREATED_AT,
    business: BUSINESS,
    members: [],
    buyers: [],
    records: [],
    truckloads: [],
    reviewItems: [],
    productPrices: [],
    ...fields,
  };
}

/** Rows in which `BUYER` has one open sale for each of `outstandingAmounts`, oldest first. */
export function buildRowsWithBuyer({
  outstandingAmounts = [] as number[],
  depositBalance = 0,
} = {}): ConfirmedRows {
  const records = outstandingAmounts.map((total, index) =>
    buildSaleRow({total, receiptNo: index + 1}),
  );
  const debtBalance = outstandingAmounts.reduce(
    (sum, amount) => sum + amount,
    0,
  );
  return buildConfirmedRows(
    buildChangeSet({
      buyers: [{...BUYER, debtBalance, depositBalance}],
      records,
    }),
  );
}
