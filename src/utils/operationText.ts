import type {TFunction} from 'i18next';
import {getOperationName, isRecordOperation} from '../ledger/operations';
import type {Operation} from '../types/queue';
import {describeLineLabel} from './truckloadText';

/** Returns the kind of a queued write, and a record's provisional number: "Sale P-7F3A-12". */
export function describeOperation(operation: Operation, t: TFunction): string {
  const typeLabel = t(`sync.entryType.${operation.type}`);
  return isRecordOperation(operation) && operation.request.provisionalNo
    ? `${typeLabel} ${operation.request.provisionalNo}`
    : typeLabel;
}

/** Like `getOperationName`, with a standard settlement label translated. */
export function describeOperationName(
  operation: Operation,
  t: TFunction,
): string | null {
  return operation.type === 'settlement_line'
    ? describeLineLabel(operation.request.label, t)
    : getOperationName(operation);
}
