import type {TFunction} from 'i18next';
import type {DisplayRecord} from '../../types/ledger';
import type {ReceiptBlock, ReceiptDocument} from '../../types/receipt';
import {formatDateTime} from '../../utils/dates';
import {formatReceiptNo, getRecordAmount} from '../../utils/recordText';
import {
  buildCreditNoteBlocks,
  buildDepositBlocks,
  buildDepositRefundBlocks,
  buildRepaymentBlocks,
} from './paymentBlocks';
import {
  BLANK_LINE,
  buildFooter,
  buildHeader,
  buildTotalRow,
  DIVIDER,
  includeBlocksIf,
  type ReceiptBusiness,
} from './receiptBlocks';
import {buildPurchaseBlocks, buildSaleBlocks} from './saleBlocks';

export interface ReceiptDetails {
  business: ReceiptBusiness;
  buyerName: string;
  clerkName: string;
  isReprint: boolean;
  /** The server rejected the record, so its calculated balances are false. */
  isInReview?: boolean;
}

export function buildRecordReceipt(
  record: DisplayRecord,
  {
    business,
    buyerName,
    clerkName,
    isReprint,
    isInReview = false,
  }: ReceiptDetails,
  t: TFunction,
): ReceiptDocument {
  return [
    ...buildHeader(business, getReceiptTitle(record, t)),
    ...buildMarks(record, {isReprint, isInReview}, t),
    BLANK_LINE,
    {
      type: 'row',
      label: t('receipts.buyer', {name: buyerName}),
      value: formatReceiptNo(record),
      emphasis: 'bold',
    },
    {
      type: 'row',
      label: formatDateTime(record.createdAt),
      value: t('receipts.clerk', {name: clerkName}),
    },
    DIVIDER,
    ...(isInReview
      ? buildBodyWithoutBalances(record, t)
      : buildBody(record, t)),
    ...buildRemarks(record, isInReview, t),
    ...includeBlocksIf(
      needsSignature(record),
      BLANK_LINE,
      {type: 'text', text: t('receipts.signature')},
      BLANK_LINE,
    ),
    ...buildFooter(business),
  ];
}

export function getReceiptTitle(record: DisplayRecord, t: TFunction): string {
  if ('isOpening' in record && record.isOpening) {
    return t(
      record.type === 'sale' ? 'terms.openingDebt' : 'terms.openingDeposit',
    );
  }
  return t(`receipts.titles.${record.type}`);
}

function buildMarks(
  record: DisplayRecord,
  {isReprint, isInReview}: {isReprint: boolean; isInReview: boolean},
  t: TFunction,
): ReceiptBlock[] {
  const mark = {type: 'text', align: 'center', emphasis: 'bold'} as const;
  return [
    ...includeBlocksIf(record.voided, {
      ...mark,
      text: t('receipts.marks.void'),
      emphasis: 'large',
    }),
    ...includeBlocksIf(isInReview, {
      ...mark,
      text: t('receipts.marks.inReview'),
    }),
    ...includeBlocksIf(isReprint, {...mark, text: t('receipts.marks.reprint')}),
    ...includeBlocksIf(record.receiptNo === null, {
      ...mark,
      text: t('receipts.marks.provisional'),
    }),
  ];
}

function buildBody(record: DisplayRecord, t: TFunction): ReceiptBlock[] {
  switch (record.type) {
    case 'sale':
      return buildSaleBlocks(record, t);
    case 'repayment':
      return buildRepaymentBlocks(record, t);
    case 'deposit':
      return buildDepositBlocks(record, t);
    case 'credit_note':
      return buildCreditNoteBlocks(record, t);
    case 'deposit_refund':
      return buildDepositRefundBlocks(record, t);
  }
}

function buildBodyWithoutBalances(
  record: DisplayRecord,
  t: TFunction,
): ReceiptBlock[] {
  return record.type === 'sale'
    ? buildPurchaseBlocks(record, t)
    : [buildTotalRow(t('terms.amount'), getRecordAmount(record))];
}

function buildRemarks(
  record: DisplayRecord,
  isInReview: boolean,
  t: TFunction,
): ReceiptBlock[] {
  const remarks: string[] = [];
  if (record.note) {
    remarks.push(t('receipts.note', {note: record.note}));
  }
  if (record.voidReason) {
    remarks.push(t('receipts.voidReason', {reason: record.voidReason}));
  }
  if (record.receiptNo === null && !isInReview) {
    remarks.push(t('receipts.provisionalNotice'));
  }
  return includeBlocksIf(
    remarks.length > 0,
    DIVIDER,
    ...remarks.map((text): ReceiptBlock => ({type: 'text', text})),
  );
}

/** The buyer signs for goods taken on credit and for money handed back. */
function needsSignature(record: DisplayRecord): boolean {
  if (record.voided) {
    return false;
  }
  return record.type === 'sale'
    ? record.total > record.paidNow + record.depositUsed
    : record.type === 'credit_note' || record.type === 'deposit_refund';
}
