import type {SaleStatus} from '../api/generated';
import type {DisplayRecord} from '../types/ledger';

export type RecordStatus =
  SaleStatus | 'not_synced' | 'received' | 'credited' | 'refunded';

const STATUSES_BY_TYPE = {
  repayment: 'received',
  deposit: 'received',
  credit_note: 'credited',
  deposit_refund: 'refunded',
} as const;

export function getRecordStatus(record: DisplayRecord): RecordStatus {
  if (record.receiptNo === null) {
    return 'not_synced';
  }
  if (record.voided) {
    return 'void';
  }
  return record.type === 'sale' ? record.status : STATUSES_BY_TYPE[record.type];
}
