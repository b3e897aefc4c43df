import type {TFunction} from 'i18next';
import {summarizeSale} from '../ledger/openSales';
import type {DisplayRecord, OpenSale, ReceiptNumbers} from '../types/ledger';

/** Returns "No.2231", or the provisional number of an unsynced record. */
export function formatReceiptNo(numbers: ReceiptNumbers): string {
  return numbers.receiptNo === null
    ? (numbers.provisionalNo ?? '')
    : `No.${numbers.receiptNo}`;
}

export function getRecordAmount(record: DisplayRecord): number {
  switch (record.type) {
    case 'sale':
      return record.total;
    case 'repayment':
      return record.received;
    default:
      return record.amount;
  }
}

export function describeProducts(
  sale: Pick<OpenSale, 'isOpening' | 'productNames' | 'lineCount'>,
  t: TFunction,
): string {
  if (sale.lineCount === 0) {
    return t(sale.isOpening ? 'terms.openingDebt' : 'terms.lumpTotal');
  }
  const products = sale.productNames.join(t('common.listSeparator'));
  return sale.lineCount > sale.productNames.length
    ? t('terms.truncatedProducts', {products, lineCount: sale.lineCount})
    : products;
}

/** Returns one line on what the record is for: its products, reason or payment method. */
export function describeRecord(record: DisplayRecord, t: TFunction): string {
  if (record.type === 'sale') {
    return describeProducts(summarizeSale(record), t);
  }
  if (record.method === null) {
    return t('terms.openingDeposit');
  }
  const detail =
    record.type === 'credit_note'
      ? record.reason
      : t(`terms.method.${record.method}`);
  return `${t(`terms.recordType.${record.type}`)} · ${detail}`;
}
