import type {TFunction} from 'i18next';
import type {DailySummary} from '../../api/generated';
import type {AmountRow} from '../../components/AmountList';
import {
  buildAmountRow,
  buildHeader,
  buildTotalRow,
  DIVIDER,
  includeBlocksIf,
  type ReceiptBusiness,
} from '../../services/printing/receiptBlocks';
import type {
  ReceiptBlock,
  ReceiptDocument,
  RowBlock,
} from '../../types/receipt';
import {
  describeDebtAge,
  listCashRows,
  listFigures,
  listMethodRows,
} from './summaryRows';

export function buildSummaryDocument(
  summary: DailySummary,
  countedCash: number | null,
  business: ReceiptBusiness,
  t: TFunction,
): ReceiptDocument {
  const {totals} = summary;
  const clerkRows = summary.clerks.flatMap(clerk => [
    buildAmountRow(clerk.displayName, clerk.totals.collected.total),
    ...buildRows(listMethodRows(clerk.totals, t)).map(row => ({
      ...row,
      isIndented: true,
    })),
  ]);
  const productRows = summary.topProducts.map(({product, qty, unit, amount}) =>
    buildAmountRow(`${product} ${qty}${unit}`, amount),
  );
  const debtRows = summary.debtByAge.map(bucket =>
    buildAmountRow(describeDebtAge(bucket, t), bucket.amount),
  );
  return [
    ...buildHeader(business, t('dailySummary.title')),
    {type: 'text', text: summary.date, align: 'center'},
    DIVIDER,
    ...buildRows(listFigures(totals, t)),
    DIVIDER,
    buildTotalRow(t('dailySummary.collected.title'), totals.collected.total),
    ...buildRows(listMethodRows(totals, t)),
    ...buildSection(t('dailySummary.collected.byClerk'), clerkRows),
    ...buildSection(
      t('dailySummary.cash.title'),
      buildRows(listCashRows(totals, countedCash, t)),
    ),
    ...buildSection(t('dailySummary.products.title'), productRows),
    ...buildSection(t('dailySummary.debt.title'), debtRows),
    buildTotalRow(t('terms.total'), summary.debtTotal),
  ];
}

function buildRows(rows: AmountRow[]): RowBlock[] {
  return rows.map(({label, fen}) => buildAmountRow(label, fen));
}

function buildSection(title: string, rows: RowBlock[]): ReceiptBlock[] {
  return includeBlocksIf(
    rows.length > 0,
    DIVIDER,
    {type: 'text', text: title, emphasis: 'bold'},
    ...rows,
  );
}
