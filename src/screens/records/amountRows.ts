import type {TFunction} from 'i18next';
import type {CreditNote, PaymentMethod} from '../../api/generated';
import type {AmountRow} from '../../components/AmountList';
import type {RecordLink} from '../../ledger/recordLinks';
import type {DisplayRecord, DisplaySale} from '../../types/ledger';
import {sumBy} from '../../utils/sumBy';

function appendMethod(
  label: string,
  method: PaymentMethod | null,
  t: TFunction,
): string {
  return method ? `${label} · ${t(`terms.method.${method}`)}` : label;
}

function omitZeroRows(rows: AmountRow[]): AmountRow[] {
  return rows.filter(row => row.fen !== 0);
}

export function listPaymentRows(
  record: DisplayRecord,
  links: readonly RecordLink[],
  t: TFunction,
): AmountRow[] {
  switch (record.type) {
    case 'sale':
      return listSaleRows(record, links, t);
    case 'repayment':
      return [
        {
          label: appendMethod(t('records.amounts.received'), record.method, t),
          fen: record.received,
          color: 'success',
        },
        {
          label: t('records.amounts.appliedToDebt'),
          fen: record.received - record.excessAmount,
        },
        ...omitZeroRows([
          {label: t('terms.writeOff'), fen: record.writeOff},
          {label: t('records.amounts.toDeposit'), fen: record.excessAmount},
        ]),
      ];
    case 'deposit': {
      const label = t(
        record.isOpening ? 'terms.openingDeposit' : 'records.amounts.received',
      );
      return [
        {
          label: appendMethod(label, record.method, t),
          fen: record.amount,
          color: 'success',
        },
      ];
    }
    case 'credit_note':
      return omitZeroRows(listCreditNoteRows(record, t));
    case 'deposit_refund':
      return [
        {
          label: appendMethod(t('records.amounts.paidOut'), record.method, t),
          fen: record.amount,
        },
      ];
  }
}

function listSaleRows(
  sale: DisplaySale,
  links: readonly RecordLink[],
  t: TFunction,
): AmountRow[] {
  const {total, paidNow, depositUsed, writeOff, creditedAmount, outstanding} =
    sale;
  const counterRows: AmountRow[] = [
    {
      label: appendMethod(t('records.amounts.paidNow'), sale.paymentMethod, t),
      fen: paidNow,
      color: 'success',
    },
    ...omitZeroRows([
      {label: t('records.amounts.depositUsed'), fen: depositUsed},
    ]),
  ];
  if (sale.voided) {
    return counterRows;
  }
  // The sale alone gives repayments less returned credit; its links, once loaded, separate the two.
  const netRepaid =
    total - paidNow - depositUsed - writeOff - creditedAmount - outstanding;
  const repayments = links.filter(
    link => link.type === 'repayment' && !link.voided,
  );
  const repaid = Math.max(
    netRepaid,
    sumBy(repayments, link => link.amount),
  );
  return [
    ...counterRows,
    ...omitZeroRows([
      {label: t('records.amounts.repaid'), fen: repaid},
      {label: t('terms.writeOff'), fen: writeOff},
      {label: t('records.amounts.credited'), fen: creditedAmount},
      {label: t('records.amounts.returned'), fen: netRepaid - repaid},
    ]),
    {label: t('terms.outstanding'), fen: outstanding, color: 'danger'},
  ];
}

export function listCreditNoteRows(
  {
    amount,
    excessAmount,
    method,
  }: Pick<CreditNote, 'amount' | 'excessAmount' | 'method'>,
  t: TFunction,
): AmountRow[] {
  const excessLabel =
    method === 'deposit'
      ? t('records.amounts.toDeposit')
      : appendMethod(t('records.amounts.paidOut'), method, t);
  return [
    {label: t('records.amounts.appliedToDebt'), fen: amount - excessAmount},
    {label: excessLabel, fen: excessAmount},
  ];
}

export function listBalanceRows(
  record: DisplayRecord,
  t: TFunction,
): AmountRow[] {
  return [
    {label: t('records.balances.previousDebt'), fen: record.debtBefore},
    {
      label: t('records.balances.totalDebt'),
      fen: record.debtAfter,
      color: 'danger',
    },
    {label: t('terms.deposit'), fen: record.depositAfter, color: 'success'},
  ];
}
