// These sums are written independently of src/ledger, so that they can find its mistakes.
import assert from 'node:assert/strict';
import type {Buyer, Repayment, Sale, Truckload} from '../../src/api/generated';
import type {LedgerRecord} from '../../src/types/ledger';
import {sumBy} from '../../src/utils/sumBy';
import type {ServerRows} from './ServerRows';

const MAX_WRITE_OFF = 1_000;

/** Asserts the invariants that hold on the server at every version. */
export function assertLedgerInvariants(rows: ServerRows): void {
  const records = [...rows.records.values()].filter(({voided}) => !voided);
  const recordsByBuyerId = groupBy(records, record => record.buyerId);
  const salesByTruckloadId = groupBy(
    filterSales(records),
    sale => sale.truckloadId,
  );

  rows.buyers.forEach(buyer =>
    assertBalances(buyer, recordsByBuyerId.get(buyer.id) ?? []),
  );
  records
    .filter(record => record.type === 'repayment')
    .forEach(assertAllocations);
  rows.truckloads.forEach(truckload =>
    assertNetAmount(
      truckload,
      salesByTruckloadId.get(truckload.id) ?? [],
      rows,
    ),
  );
  assertReceiptNumbers(rows);
}

function assertBalances(
  {id, debtBalance, depositBalance}: Buyer,
  records: LedgerRecord[],
): void {
  assert(
    debtBalance >= 0 && depositBalance >= 0,
    `buyerId=${id} has a negative balance`,
  );
  assertField(
    'debtBalance',
    id,
    debtBalance,
    sumBy(filterSales(records), sale => sale.outstanding),
  );
  assertField(
    'depositBalance',
    id,
    depositBalance,
    sumBy(records, getDepositChange),
  );
  assertField(
    'debtBalance - depositBalance',
    id,
    debtBalance - depositBalance,
    sumBy(records, getNetDebtChange),
  );
}

function getDepositChange(record: LedgerRecord): number {
  switch (record.type) {
    case 'sale':
      return -record.depositUsed;
    case 'repayment':
      return (
        record.excessAmount -
        (record.method === 'deposit' ? record.received : 0)
      );
    case 'deposit':
      return record.amount;
    case 'credit_note':
      return record.method === 'deposit' ? record.excessAmount : 0;
    case 'deposit_refund':
      return -record.amount;
  }
}

/** Returns the value that the buyer received, minus the money that they handed over. */
function getNetDebtChange(record: LedgerRecord): number {
  switch (record.type) {
    case 'sale':
      return record.total - record.paidNow;
    case 'repayment':
      return (
        -record.writeOff - (record.method === 'deposit' ? 0 : record.received)
      );
    case 'deposit':
      return -record.amount;
    case 'credit_note':
      return (
        -record.amount + (record.method === 'deposit' ? 0 : record.excessAmount)
      );
    case 'deposit_refund':
      return record.amount;
  }
}

function assertAllocations({
  id,
  received,
  writeOff,
  excessAmount,
  allocations,
}: Repayment): void {
  assertField(
    'received',
    id,
    received,
    sumBy(allocations, ({amount}) => amount) + excessAmount,
  );
  assertField(
    'writeOff',
    id,
    writeOff,
    sumBy(allocations, allocation => allocation.writeOff),
  );
  assert(
    writeOff <= MAX_WRITE_OFF,
    `writeOff=${writeOff} of id=${id} exceeds ${MAX_WRITE_OFF}`,
  );
}

function assertNetAmount(
  truckload: Truckload,
  sales: Sale[],
  rows: ServerRows,
): void {
  const {id, netAmount, lines, commissionAmount} = truckload;
  assertField(
    'netAmount',
    id,
    netAmount,
    sumBy(sales, sale => sale.total) +
      sumBy(lines, line => line.amount) +
      commissionAmount,
  );
  assertField(
    'Settled netAmount',
    id,
    netAmount,
    rows.getSettledAmount(truckload) ?? netAmount,
  );
}

function assertReceiptNumbers({records, nextReceiptNo}: ServerRows): void {
  assert.equal(
    records.size,
    nextReceiptNo - 1,
    `nextReceiptNo=${nextReceiptNo} does not follow recordCount=${records.size}`,
  );
  [...records.values()]
    .sort((left, right) => left.receiptNo - right.receiptNo)
    .forEach(({id, receiptNo}, index) =>
      assertField('receiptNo', id, receiptNo, index + 1),
    );
}

function assertField(
  fieldName: string,
  rowId: string,
  actual: number,
  expected: number,
): void {
  if (actual !== expected) {
    assert.fail(`${fieldName}=${actual} of id=${rowId}; expected ${expected}`);
  }
}

function filterSales(records: LedgerRecord[]): Sale[] {
  return records.filter(record => record.type === 'sale');
}

function groupBy<Item, Key>(
  items: Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const group = groups.get(getKey(item)) ?? [];
    group.push(item);
    groups.set(getKey(item), group);
  }
  return groups;
}
