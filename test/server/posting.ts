import type * as Api from '../../src/api/generated';
import {
  compareAllocationOrder,
  summarizeSale,
} from '../../src/ledger/openSales';
import {applyRecordToBuyer} from '../../src/ledger/pendingBuyers';
import {
  buildPendingRecord,
  getDepositWithdrawal,
} from '../../src/ledger/pendingRecords';
import {getSaleStatus} from '../../src/ledger/saleTotals';
import {calculateVoidEffect} from '../../src/ledger/voidEffects';
import type {BuyerAccount, LedgerRecord} from '../../src/types/ledger';
import type {RecordOperation} from '../../src/types/queue';
import {generateClientId} from '../../src/utils/ids';
import {buildEntry} from '../factories';
import {createApiError} from './errors';
import type {Transaction} from './Transaction';
import {updateOpenTruckload} from './truckloads';

export function listSales(transaction: Transaction): Api.Sale[] {
  return transaction
    .listRows('records')
    .filter(record => record.type === 'sale');
}

export function listLinkedRecords(
  transaction: Transaction,
  saleId: string,
): Api.LinkedRecord[] {
  return transaction
    .listRows('records')
    .filter(record => record.type === 'repayment')
    .flatMap(({id, type, receiptNo, createdAt, voided, allocations}) =>
      allocations
        .filter(allocation => allocation.saleId === saleId)
        .map(({amount, writeOff}) => ({
          id,
          type,
          receiptNo,
          createdAt,
          voided,
          amount,
          writeOff,
        })),
    );
}

export function insertAuditEvent(
  transaction: Transaction,
  fields: Pick<Api.AuditEvent, 'recordId' | 'action'> & Partial<Api.AuditEvent>,
): Api.AuditEvent {
  return transaction.saveRow('auditEvents', {
    id: generateClientId(),
    userId: transaction.userId,
    deviceId: null,
    occurredAt: transaction.startedAt,
    details: {},
    version: transaction.version,
    ...fields,
  });
}

export function postRecord(
  transaction: Transaction,
  operation: RecordOperation,
  {createdBy, createdAt}: Pick<LedgerRecord, 'createdBy' | 'createdAt'>,
): LedgerRecord {
  const {buyerId, provisionalNo} = operation.request;
  const {id: businessId, nextReceiptNo} = transaction.business;
  const buyer = buyerId ? loadAccount(transaction, buyerId) : undefined;
  if (
    buyer &&
    getDepositWithdrawal(operation) > Math.max(buyer.depositBalance, 0)
  ) {
    throw createApiError('insufficient_deposit', {
      depositBalance: buyer.depositBalance,
    });
  }
  const entry = buildEntry(operation, {createdBy, createdAt});
  const record = transaction.saveRow('records', {
    ...buildPendingRecord(entry, businessId, buyer),
    receiptNo: nextReceiptNo,
  } as LedgerRecord);
  transaction.updateBusiness({nextReceiptNo: nextReceiptNo + 1});
  if (buyer) {
    const {debtBalance, depositBalance, lastSaleAt, lastPrices} =
      applyRecordToBuyer(buyer, record);
    updateBuyer(transaction, buyer.id, {
      debtBalance,
      depositBalance,
      lastSaleAt,
      lastPrices,
    });
  }
  updateLinkedRows(transaction, record, 1);
  insertAuditEvent(transaction, {
    recordId: record.id,
    action: 'created',
    details: {provisionalNo},
  });
  return record;
}

/** May leave the deposit negative, because only the final state of an edit is checked. */
export function reverseRecord(
  transaction: Transaction,
  record: LedgerRecord,
  reason: string,
): LedgerRecord {
  transaction.requireOwner();
  const blockingRecords = listLinkedRecords(transaction, record.id).filter(
    ({voided}) => !voided,
  );
  if (blockingRecords.length > 0) {
    throw createApiError('sale_has_allocations', {blockingRecords});
  }
  updateLinkedRows(transaction, record, -1);
  if (record.buyerId) {
    const buyer = transaction.getRow('buyers', record.buyerId);
    const {debtChange, depositChange} = calculateVoidEffect(record);
    updateBuyer(transaction, buyer.id, {
      debtBalance: buyer.debtBalance + debtChange,
      depositBalance: buyer.depositBalance + depositChange,
    });
  }
  insertAuditEvent(transaction, {
    recordId: record.id,
    action: 'voided',
    details: {reason},
  });
  const voidRecord = {...record, voided: true, voidReason: reason};
  return transaction.saveRow(
    'records',
    voidRecord.type === 'sale'
      ? {...voidRecord, status: 'void', outstanding: 0}
      : voidRecord,
  );
}

function loadAccount(transaction: Transaction, buyerId: string): BuyerAccount {
  const openSales = listSales(transaction)
    .filter(sale => sale.buyerId === buyerId && sale.outstanding > 0)
    .map(summarizeSale)
    .sort(compareAllocationOrder);
  return {...transaction.getRow('buyers', buyerId), openSales};
}

function updateBuyer(
  transaction: Transaction,
  buyerId: string,
  changes: Partial<Api.Buyer>,
): void {
  const buyer = transaction.getRow('buyers', buyerId);
  transaction.saveRow('buyers', {...buyer, ...changes, deleted: false});
}

/** Applies `record` to its truckload or its covered sales with `sign` 1, or reverses it with -1. */
function updateLinkedRows(
  transaction: Transaction,
  record: LedgerRecord,
  sign: 1 | -1,
): void {
  if (record.type === 'sale') {
    updateTruckloadSales(transaction, record, sign);
  } else if (record.type === 'repayment') {
    for (const {saleId, amount, writeOff} of record.allocations) {
      const sale = transaction.getRow('records', saleId) as Api.Sale;
      const outstanding = sale.outstanding - sign * (amount + writeOff);
      transaction.saveRow('records', {
        ...sale,
        outstanding,
        writeOff: sale.writeOff + sign * writeOff,
        status: getSaleStatus({total: sale.total, outstanding}),
      });
    }
  }
}

export function updateTruckloadSales(
  transaction: Transaction,
  sale: Api.Sale,
  sign: 1 | -1,
): void {
  if (sale.truckloadId) {
    updateOpenTruckload(transaction, sale.truckloadId, truckload => ({
      salesTotal: truckload.salesTotal + sign * sale.total,
      saleCount: truckload.saleCount + sign,
    }));
  }
}
