import type {TFunction} from 'i18next';
import {getRecordStatus, type RecordStatus} from '../../ledger/recordStatus';
import {getSaleStatus} from '../../ledger/saleTotals';
import type {DisplayRecord, OpenSale} from '../../types/ledger';
import {
  describeProducts,
  describeRecord,
  getRecordAmount,
} from '../../utils/recordText';

/** A full record, or the cached summary of an open sale. */
export type RecordListItem = DisplayRecord | OpenSale;

export interface RecordRowData {
  description: string;
  amount: number;
  outstanding: number;
  status: RecordStatus;
  buyerId?: string | null;
  createdBy?: string;
}

export function getRecordRowData(
  item: RecordListItem,
  t: TFunction,
): RecordRowData {
  if (!('type' in item)) {
    return {
      description: describeProducts(item, t),
      amount: item.total,
      outstanding: item.outstanding,
      status: item.receiptNo === null ? 'not_synced' : getSaleStatus(item),
    };
  }
  return {
    description: describeRecord(item, t),
    amount: getRecordAmount(item),
    outstanding: item.type === 'sale' ? item.outstanding : 0,
    status: getRecordStatus(item),
    buyerId: item.buyerId,
    createdBy: item.createdBy,
  };
}
