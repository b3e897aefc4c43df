import type {TFunction} from 'i18next';
import type {Statement, StatementMovement} from '../api/generated';
import {formatMoney, formatSignedMoney} from '../ledger/money';
import type {DocumentField, LabeledAmount} from '../types/documents';
import type {LedgerRecord} from '../types/ledger';
import {describeDateSelection} from './dateRanges';
import {getRecordAmount} from './recordText';
import {sumBy} from './sumBy';

export function listStatementFields(
  {buyer, fromDate, toDate}: Statement,
  t: TFunction,
): DocumentField[] {
  const period = fromDate && toDate ? {from: fromDate, to: toDate} : 'all';
  return [
    {label: t('terms.buyer'), value: buyer.name},
    {label: t('statement.period'), value: describeDateSelection(period, t)},
  ];
}

/** Lists the increase and the decrease that lead from the opening debt to the closing debt. */
export function listDebtChanges(
  {movements}: Statement,
  t: TFunction,
): LabeledAmount[] {
  return [
    {
      label: t('statement.debtAdded'),
      fen: sumBy(movements, ({debtChange}) => Math.max(debtChange, 0)),
    },
    {
      label: t('statement.debtCleared'),
      fen: sumBy(movements, ({debtChange}) => Math.min(debtChange, 0)),
    },
  ];
}

/** Returns the figures behind `debtChange`, or none if it is simply the record's amount. */
export function explainMovement(
  {record, depositChange}: StatementMovement,
  t: TFunction,
): string[] {
  const figures = listOffsets(record, t)
    .filter(({fen}) => fen !== 0)
    .map(({label, fen}) => `${label} ${formatMoney(fen)}`);
  if (depositChange !== 0) {
    figures.push(`${t('terms.deposit')} ${formatSignedMoney(depositChange)}`);
  }
  const isDepositOnly =
    record.type === 'deposit' || record.type === 'deposit_refund';
  return figures.length === 0 || isDepositOnly
    ? figures
    : [
        `${t('terms.amount')} ${formatMoney(getRecordAmount(record))}`,
        ...figures,
      ];
}

/** Lists what, besides the deposit, separates the record's amount from its debt change. */
function listOffsets(record: LedgerRecord, t: TFunction): LabeledAmount[] {
  switch (record.type) {
    case 'sale':
      return [{label: t('statement.paidNow'), fen: record.paidNow}];
    case 'repayment':
      return [{label: t('terms.writeOff'), fen: record.writeOff}];
    case 'credit_note':
      return record.method === 'deposit'
        ? []
        : [{label: t('statement.paidOut'), fen: record.excessAmount}];
    default:
      return [];
  }
}
