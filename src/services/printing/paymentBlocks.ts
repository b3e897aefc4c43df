import type {TFunction} from 'i18next';
import type {CreditNote, DepositRefund} from '../../api/generated';
import type {
  DisplayAllocation,
  DisplayDeposit,
  DisplayRepayment,
} from '../../types/ledger';
import type {ReceiptBlock} from '../../types/receipt';
import {formatDate} from '../../utils/dates';
import {formatReceiptNo} from '../../utils/recordText';
import {
  buildAmountRow,
  buildOptionalRow,
  buildTotalRow,
  DIVIDER,
  includeBlocksIf,
} from './receiptBlocks';

export function buildRepaymentBlocks(
  repayment: DisplayRepayment,
  t: TFunction,
): ReceiptBlock[] {
  const {allocations, excessAmount} = repayment;
  const method = t(`terms.method.${repayment.method}`);
  return [
    buildAmountRow(t('receipts.previousDebt'), repayment.debtBefore),
    buildTotalRow(t('receipts.repaid', {method}), repayment.received),
    ...buildOptionalRow(t('terms.writeOff'), repayment.writeOff),
    ...buildOptionalRow(t('receipts.excessToDeposit'), excessAmount),
    buildRemainingDebtRow(repayment.debtAfter, t),
    ...includeBlocksIf(
      excessAmount > 0 || repayment.method === 'deposit',
      buildAmountRow(t('receipts.depositBalance'), repayment.depositAfter),
    ),
    ...includeBlocksIf(
      allocations.length > 0,
      DIVIDER,
      {type: 'text', text: t('receipts.coveredSales'), emphasis: 'bold'},
      ...allocations.flatMap(allocation =>
        buildAllocationBlocks(allocation, t),
      ),
    ),
  ];
}

function buildAllocationBlocks(
  allocation: DisplayAllocation,
  t: TFunction,
): ReceiptBlock[] {
  const saleNo = formatReceiptNo({
    receiptNo: allocation.saleReceiptNo,
    provisionalNo: allocation.saleProvisionalNo ?? null,
  });
  return [
    buildAmountRow(
      `${formatDate(allocation.saleCreatedAt)} ${saleNo}`,
      allocation.amount,
    ),
    ...includeBlocksIf(allocation.writeOff > 0, {
      ...buildAmountRow(t('terms.writeOff'), allocation.writeOff),
      isIndented: true,
    }),
  ];
}

export function buildDepositBlocks(
  deposit: DisplayDeposit,
  t: TFunction,
): ReceiptBlock[] {
  const label = deposit.method
    ? t('receipts.deposited', {method: t(`terms.method.${deposit.method}`)})
    : t('terms.openingDeposit');
  return buildDepositChangeBlocks(deposit, label, deposit.amount, t);
}

export function buildDepositRefundBlocks(
  refund: DepositRefund,
  t: TFunction,
): ReceiptBlock[] {
  const method = t(`terms.method.${refund.method}`);
  const label = t('receipts.refunded', {method});
  return buildDepositChangeBlocks(refund, label, -refund.amount, t);
}

function buildDepositChangeBlocks(
  record: DisplayDeposit | DepositRefund,
  label: string,
  balanceChange: number,
  t: TFunction,
): ReceiptBlock[] {
  return [
    ...buildOptionalRow(
      t('receipts.previousDeposit'),
      record.depositAfter - balanceChange,
    ),
    buildTotalRow(label, record.amount),
    buildTotalRow(t('receipts.depositBalance'), record.depositAfter),
    ...buildOptionalRow(t('receipts.totalDebt'), record.debtAfter),
  ];
}

export function buildCreditNoteBlocks(
  creditNote: CreditNote,
  t: TFunction,
): ReceiptBlock[] {
  const {amount, excessAmount, reason} = creditNote;
  const isToDeposit = creditNote.method === 'deposit';
  const excessLabel = isToDeposit
    ? t('receipts.creditToDeposit')
    : t('receipts.refunded', {method: t(`terms.method.${creditNote.method}`)});
  const saleNo = formatReceiptNo({
    receiptNo: creditNote.saleReceiptNo,
    provisionalNo: null,
  });
  return [
    {type: 'row', label: t('receipts.originalSale'), value: saleNo},
    {type: 'text', text: t('receipts.reason', {reason})},
    DIVIDER,
    buildTotalRow(t('receipts.credited'), amount),
    ...buildOptionalRow(t('receipts.debtReduction'), amount - excessAmount),
    ...buildOptionalRow(excessLabel, excessAmount),
    ...includeBlocksIf(
      creditNote.debtBefore > 0,
      buildAmountRow(t('receipts.previousDebt'), creditNote.debtBefore),
      buildRemainingDebtRow(creditNote.debtAfter, t),
    ),
    ...includeBlocksIf(
      isToDeposit && excessAmount > 0,
      buildAmountRow(t('receipts.depositBalance'), creditNote.depositAfter),
    ),
  ];
}

function buildRemainingDebtRow(debt: number, t: TFunction): ReceiptBlock {
  const row = buildTotalRow(t('receipts.remainingDebt'), debt);
  return debt === 0 ? {...row, value: t('terms.settled')} : row;
}
