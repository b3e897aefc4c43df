import type {TFunction} from 'i18next';
import type {DocumentField, LabeledAmount} from '../../types/documents';
import type {ReceiptBlock} from '../../types/receipt';
import {
  buildAmountRow,
  buildHeader,
  DIVIDER,
  includeBlocksIf,
  type ReceiptBusiness,
} from './receiptBlocks';

export interface DocumentContext {
  business: ReceiptBusiness;
  /** The `YYYY-MM-DD` date of issue. */
  today: string;
  t: TFunction;
}

export function buildDocumentHeading(
  title: string,
  fields: DocumentField[],
  {business, today, t}: DocumentContext,
): ReceiptBlock[] {
  return [
    ...buildHeader(business, title),
    {
      type: 'text',
      text: t('documents.issuedOn', {date: today}),
      align: 'center',
    },
    ...fields.map((field): ReceiptBlock => ({type: 'row', ...field})),
    DIVIDER,
  ];
}

export function buildAmountRows(amounts: LabeledAmount[]): ReceiptBlock[] {
  return amounts.map(({label, fen}) => buildAmountRow(label, fen));
}

/** Heads a document from the server that lacks `unsyncedCount` entries of this device. */
export function buildUnsyncedWarning(
  unsyncedCount: number,
  t: TFunction,
): ReceiptBlock[] {
  return includeBlocksIf(
    unsyncedCount > 0,
    {
      type: 'text',
      text: t('documents.incomplete', {count: unsyncedCount}),
      emphasis: 'bold',
    },
    DIVIDER,
  );
}
