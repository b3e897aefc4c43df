import type {TFunction} from 'i18next';
import type {DebtAgeBucket, PeriodTotals} from '../../api/generated';
import type {AmountRow} from '../../components/AmountList';
import type {Language} from '../../types/dependencies';

/** Largest first. */
const AXIS_UNITS = {
  en: [
    {yuan: 1_000_000, suffix: 'M'},
    {yuan: 1_000, suffix: 'k'},
  ],
  zh: [{yuan: 10_000, suffix: '万'}],
};

export function listFigures(totals: PeriodTotals, t: TFunction): AmountRow[] {
  return [
    {
      label: t('reports.totals.sales', {count: totals.saleCount}),
      fen: totals.salesTotal,
    },
    {
      label: t('dailySummary.figures.newCredit'),
      fen: totals.newCredit,
      color: 'danger',
    },
    {
      label: t('dailySummary.figures.repayments'),
      fen: totals.repaymentTotal,
      color: 'success',
    },
    {
      label: t('dailySummary.figures.deposits'),
      fen: totals.depositTotal,
      color: 'success',
    },
    {
      label: t('dailySummary.figures.depositUsed'),
      fen: totals.depositUsed + totals.repaidFromDeposit,
    },
    {label: t('dailySummary.figures.writeOffs'), fen: totals.writeOff},
    {label: t('dailySummary.figures.creditNotes'), fen: totals.creditNoteTotal},
    {
      label: t('dailySummary.figures.depositRefunds'),
      fen: totals.depositRefundTotal,
    },
  ];
}

export function listMethodRows(
  {collected, paidOut}: PeriodTotals,
  t: TFunction,
): AmountRow[] {
  const rows = [
    {label: t('terms.method.cash'), fen: collected.cash},
    {label: t('terms.method.transfer'), fen: collected.transfer},
  ];
  return paidOut.transfer > 0
    ? [
        ...rows,
        {
          label: t('dailySummary.collected.paidOutByTransfer'),
          fen: paidOut.transfer,
        },
      ]
    : rows;
}

export function listCashRows(
  totals: PeriodTotals,
  countedCash: number | null,
  t: TFunction,
): AmountRow[] {
  const rows = [
    {label: t('dailySummary.cash.collected'), fen: totals.collected.cash},
    {label: t('dailySummary.cash.paidOut'), fen: totals.paidOut.cash},
    {label: t('dailySummary.cash.expected'), fen: totals.expectedCash},
  ];
  if (countedCash === null) {
    return rows;
  }
  return [
    ...rows,
    {label: t('dailySummary.cash.counted'), fen: countedCash},
    buildDifferenceRow(countedCash - totals.expectedCash, t),
  ];
}

function buildDifferenceRow(difference: number, t: TFunction): AmountRow {
  if (difference === 0) {
    return {label: t('dailySummary.cash.balanced'), fen: 0};
  }
  return difference > 0
    ? {label: t('dailySummary.cash.over'), fen: difference, color: 'warning'}
    : {label: t('dailySummary.cash.short'), fen: -difference, color: 'danger'};
}

export function describeDebtAge(
  {minDays, maxDays}: DebtAgeBucket,
  t: TFunction,
): string {
  return maxDays === null
    ? t('dailySummary.debt.openRange', {dayCount: minDays - 1})
    : t('dailySummary.debt.range', {minDays, maxDays});
}

/** Shortens an amount for a chart's axis: 2,500,000 fen is "25k" or "2.5万". */
export function formatAxisAmount(fen: number, language: Language): string {
  const yuan = fen / 100;
  const unit = AXIS_UNITS[language].find(candidate => yuan >= candidate.yuan);
  return unit ? `${yuan / unit.yuan}${unit.suffix}` : String(yuan);
}
