import type {LinkedRecord, RecordType} from '../api/generated';
import type {DisplayRecord, ReceiptNumbers} from '../types/ledger';

/** Another record, with the amounts that pass between the two. */
export interface RecordLink extends ReceiptNumbers {
  id: string;
  type: RecordType;
  createdAt?: string;
  amount: number;
  writeOff: number;
  voided: boolean;
}

/** `linkedRecords` are the server's links to a sale; `unsyncedRecords` can add repayments to them. */
export function listRecordLinks(
  record: DisplayRecord,
  linkedRecords: readonly LinkedRecord[],
  unsyncedRecords: readonly DisplayRecord[],
): RecordLink[] {
  switch (record.type) {
    case 'sale':
      return [
        ...linkedRecords.map(link => ({...link, provisionalNo: null})),
        ...unsyncedRecords.flatMap(other => listLinksToSale(other, record.id)),
      ];
    case 'repayment':
      return record.allocations.map(allocation => ({
        id: allocation.saleId,
        type: 'sale',
        receiptNo: allocation.saleReceiptNo,
        provisionalNo: allocation.saleProvisionalNo ?? null,
        createdAt: allocation.saleCreatedAt,
        amount: allocation.amount,
        writeOff: allocation.writeOff,
        voided: false,
      }));
    case 'credit_note':
      return [
        {
          id: record.saleId,
          type: 'sale',
          receiptNo: record.saleReceiptNo,
          provisionalNo: null,
          amount: record.amount,
          writeOff: 0,
          voided: false,
        },
      ];
    default:
      return [];
  }
}

function listLinksToSale(record: DisplayRecord, saleId: string): RecordLink[] {
  if (record.type !== 'repayment') {
    return [];
  }
  const {id, type, receiptNo, provisionalNo, createdAt, voided} = record;
  return record.allocations
    .filter(allocation => allocation.saleId === saleId)
    .map(({amount, writeOff}) => ({
      id,
      type,
      receiptNo,
      provisionalNo,
      createdAt,
      amount,
      writeOff,
      voided,
    }));
}
