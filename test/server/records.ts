import type * as Api from '../../src/api/generated';
import type {LedgerRecord} from '../../src/types/ledger';
import type {RecordOperation} from '../../src/types/queue';
import {createApiError} from './errors';
import {
  insertAuditEvent,
  listLinkedRecords,
  postRecord,
  reverseRecord,
  updateTruckloadSales,
} from './posting';
import {defineRoute} from './routing';
import type {Transaction} from './Transaction';

function createRecord(
  transaction: Transaction,
  operation: RecordOperation,
): LedgerRecord {
  const {userId, startedAt} = transaction;
  const {clientId, createdAt, replacedRecord} = operation.request;
  return transaction.insertOnce(
    clientId,
    transaction.findRow('records', clientId),
    () =>
      replacedRecord
        ? replaceRecord(transaction, replacedRecord, operation)
        : postRecord(transaction, operation, {
            createdBy: userId,
            createdAt:
              createdAt && createdAt < startedAt ? createdAt : startedAt,
          }),
  );
}

function replaceRecord(
  transaction: Transaction,
  {id, reason}: Api.ReplacedRecord,
  operation: RecordOperation,
): LedgerRecord {
  const original = transaction.getRow('records', id);
  if (original.voided) {
    throw createApiError('record_already_void');
  }
  reverseRecord(transaction, original, reason);
  const replacement = postRecord(transaction, operation, original);
  rejectNegativeDeposits(transaction);
  return replacement;
}

function voidRecord(
  transaction: Transaction,
  {path, body}: Api.VoidRecordData,
): LedgerRecord {
  const record = transaction.getRow('records', path.recordId);
  const result = record.voided
    ? record
    : reverseRecord(transaction, record, body.reason);
  rejectNegativeDeposits(transaction);
  return result;
}

function rejectNegativeDeposits(transaction: Transaction): void {
  if (transaction.listRows('buyers').some(buyer => buyer.depositBalance < 0)) {
    throw createApiError('negative_deposit_balance');
  }
}

function updateRecord(
  transaction: Transaction,
  {path, body}: Api.UpdateRecordData,
): LedgerRecord {
  const original = transaction.getRow('records', path.recordId);
  const record = {...original, ...body, deviceId: original.deviceId};
  if (original.type === 'sale' && body.truckloadId !== undefined) {
    updateTruckloadSales(transaction, original, -1);
    updateTruckloadSales(
      transaction,
      {...original, truckloadId: body.truckloadId},
      1,
    );
  }
  return transaction.saveRow('records', record);
}

function getRecordDetail(transaction: Transaction, {path}: Api.GetRecordData) {
  const {recordId} = path;
  return {
    ...transaction.getRow('records', recordId),
    auditTrail: transaction
      .listRows('auditEvents')
      .filter(event => event.recordId === recordId),
    linkedRecords: listLinkedRecords(transaction, recordId),
  };
}

function createPrintEvent(
  transaction: Transaction,
  {path, body}: Api.CreatePrintEventData,
): Api.AuditEvent {
  const {id: recordId} =
    transaction.findRow('reviewItems', path.recordId) ??
    transaction.getRow('records', path.recordId);
  return (
    transaction.findRow('auditEvents', body.clientId) ??
    insertAuditEvent(transaction, {
      id: body.clientId,
      recordId,
      action: 'printed',
      details: {printedNo: body.printedNo},
    })
  );
}

export const recordRoutes = [
  defineRoute<Api.CreateSaleData>('POST', '/sales', (transaction, {body}) =>
    createRecord(transaction, {type: 'sale', request: body}),
  ),
  defineRoute<Api.CreateRepaymentData>(
    'POST',
    '/repayments',
    (transaction, {body}) =>
      createRecord(transaction, {type: 'repayment', request: body}),
  ),
  defineRoute<Api.CreateDepositData>(
    'POST',
    '/deposits',
    (transaction, {body}) =>
      createRecord(transaction, {type: 'deposit', request: body}),
  ),
  defineRoute('GET', '/records/{recordId}', getRecordDetail),
  defineRoute('PATCH', '/records/{recordId}', updateRecord),
  defineRoute('POST', '/records/{recordId}/void', voidRecord),
  defineRoute('POST', '/records/{recordId}/print-events', createPrintEvent),
];
