import type {TFunction} from 'i18next';
import {isRecordOperation} from '../ledger/operations';
import type {Operation} from '../types/queue';

/** Returns the kind of a queued write, and a record's provisional number: "Sale P-7F3A-12". */
export function describeOperation(operation: Operation, t: TFunction): string {
  const typeLabel = t(`sync.entryType.${operation.type}`);
  return isRecordOperation(operation) && operation.request.provisionalNo
    ? `${typeLabel} ${operation.request.provisionalNo}`
    : typeLabel;
}
