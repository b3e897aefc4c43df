import type {Business} from '../../api/generated';
import {formatMoney, formatYuan} from '../../ledger/money';
import type {ReceiptBlock, RowBlock} from '../../types/receipt';

export type ReceiptBusiness = Pick<
  Business,
  'name' | 'receiptHeader' | 'receiptFooter'
>;

export const DIVIDER: ReceiptBlock = {type: 'divider'};
export const BLANK_LINE: ReceiptBlock = {type: 'blank'};

/** The business name, its header text and the title of the document. */
export function buildHeader(
  business: ReceiptBusiness,
  title: string,
): ReceiptBlock[] {
  return [
    {type: 'text', text: business.name, align: 'center', emphasis: 'large'},
    ...includeBlocksIf(
      business.receiptHeader !== '',
      {
        type: 'text',
        text: business.receiptHeader,
        align: 'center',
      },
      BLANK_LINE,
    ),
    {type: 'text', text: title, align: 'center', emphasis: 'bold'},
  ];
}

export function buildFooter(business: ReceiptBusiness): ReceiptBlock[] {
  return includeBlocksIf(business.receiptFooter !== '', BLANK_LINE, {
    type: 'text',
    text: business.receiptFooter,
    align: 'center',
  });
}

export function buildAmountRow(label: string, fen: number): RowBlock {
  return {type: 'row', label, value: formatMoney(fen)};
}

/** A double-height row with the currency symbol, for the figures that a reader looks for first. */
export function buildTotalRow(label: string, fen: number): RowBlock {
  return {type: 'row', label, value: formatYuan(fen), emphasis: 'tall'};
}

/** Returns no row for an amount of zero. */
export function buildOptionalRow(label: string, fen: number): ReceiptBlock[] {
  return includeBlocksIf(fen !== 0, buildAmountRow(label, fen));
}

export function includeBlocksIf(
  condition: boolean,
  ...blocks: ReceiptBlock[]
): ReceiptBlock[] {
  return condition ? blocks : [];
}
