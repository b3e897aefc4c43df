import type {TFunction} from 'i18next';
import type {ReportTotals} from '../../api/generated';
import type {ColorName} from '../../constants/colors';
import type {ListTab} from './reportCriteria';

export interface Figure {
  label: string;
  /** Undefined until the totals have loaded. */
  fen: number | undefined;
  color?: ColorName;
}

interface ReportFigures {
  total: Figure;
  /** What the records come to: the amount outstanding, paid or cleared. */
  result: Figure;
  breakdown: Figure[];
}

export function buildReportFigures(
  tab: ListTab,
  totals: ReportTotals | undefined,
  t: TFunction,
): ReportFigures {
  const countKey = tab === 'repayments' ? 'repayments' : 'sales';
  const optionalFigures: Figure[] = [
    {label: t('reports.totals.repaid'), fen: totals?.repaidAmount},
    {label: t('reports.totals.credited'), fen: totals?.creditedAmount},
    {label: t('terms.openingDebt'), fen: totals?.openingAmount},
    {
      label: t('reports.totals.excess'),
      fen: tab === 'repayments' ? totals?.excessAmount : 0,
    },
  ];
  return {
    total: {
      label: totals
        ? t(`reports.totals.${countKey}`, {count: totals.recordCount})
        : t('terms.total'),
      fen: totals?.total,
    },
    result: buildResultFigure(tab, totals, t),
    breakdown: [
      {
        label: t('terms.method.cash'),
        fen: totals?.cashAmount,
        color: 'success',
      },
      {
        label: t('terms.method.transfer'),
        fen: totals?.transferAmount,
        color: 'success',
      },
      {label: t('reports.totals.depositUsed'), fen: totals?.depositUsed},
      {label: t('terms.writeOff'), fen: totals?.writeOff},
      ...optionalFigures.filter(figure => figure.fen),
    ],
  };
}

function buildResultFigure(
  tab: ListTab,
  totals: ReportTotals | undefined,
  t: TFunction,
): Figure {
  switch (tab) {
    case 'repayments':
      return {
        label: t('reports.totals.debtCleared'),
        fen: totals && totals.received - totals.excessAmount + totals.writeOff,
        color: 'success',
      };
    case 'paid':
      return {
        label: t('reports.totals.paid'),
        fen:
          totals &&
          totals.cashAmount +
            totals.transferAmount +
            totals.depositUsed +
            totals.repaidAmount,
        color: 'success',
      };
    default:
      return {
        label: t('terms.outstanding'),
        fen: totals?.outstanding,
        color: 'danger',
      };
  }
}
