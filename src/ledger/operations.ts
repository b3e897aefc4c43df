import type {Operation, RecordOperation} from '../types/queue';

// Each function accepts null, which is what an unreadable review item parses to.

export function isRecordOperation(
  operation: Operation | null,
): operation is RecordOperation {
  return ['sale', 'repayment', 'deposit'].includes(operation?.type ?? '');
}

export function getBuyerId(operation: Operation | null): string | null {
  return isRecordOperation(operation)
    ? (operation.request.buyerId ?? null)
    : null;
}

export function getTruckloadId(operation: Operation | null): string | null {
  return operation?.type === 'sale' || operation?.type === 'settlement_line'
    ? (operation.request.truckloadId ?? null)
    : null;
}

export function getOperationAmount(operation: Operation | null): number | null {
  switch (operation?.type) {
    case 'sale':
      return operation.request.total;
    case 'repayment':
      return operation.request.received;
    case 'deposit':
    case 'settlement_line':
      return operation.request.amount;
    default:
      return null;
  }
}

/** Returns null for a record, which is known by its buyer's name. */
export function getOperationName(operation: Operation | null): string | null {
  switch (operation?.type) {
    case 'buyer':
      return operation.request.name;
    case 'truckload':
      return operation.request.plate;
    case 'settlement_line':
      return operation.request.label;
    case 'print_event':
      return operation.request.printedNo;
    default:
      return null;
  }
}
