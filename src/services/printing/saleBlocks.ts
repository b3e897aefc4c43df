import type {TFunction} from 'i18next';
import type {SaleLine, Weighing} from '../../api/generated';
import {formatMoney} from '../../ledger/money';
import {
  calculateWeights,
  formatQuantity,
  normalizeQuantity,
} from '../../ledger/quantity';
import {calculateAdjustment} from '../../ledger/saleTotals';
import type {DisplaySale} from '../../types/ledger';
import type {ReceiptBlock} from '../../types/receipt';
import {
  buildAmountRow,
  buildOptionalRow,
  buildTotalRow,
  DIVIDER,
  includeBlocksIf,
} from './receiptBlocks';

export function buildSaleBlocks(
  sale: DisplaySale,
  t: TFunction,
): ReceiptBlock[] {
  if (sale.isOpening) {
    return [buildTotalRow(t('terms.openingDebt'), sale.total)];
  }
  return [
    ...buildPurchaseBlocks(sale, t),
    ...includeBlocksIf(sale.buyerId !== null, ...buildBalanceBlocks(sale, t)),
  ];
}

/** The goods, the total and the money paid, without the buyer's balances. */
export function buildPurchaseBlocks(
  sale: DisplaySale,
  t: TFunction,
): ReceiptBlock[] {
  const method = t(`terms.method.${sale.paymentMethod ?? 'cash'}`);
  return [
    ...sale.lines.flatMap(line => buildLineBlocks(line, t)),
    ...includeBlocksIf(
      sale.lines.length === 0,
      buildAmountRow(t('terms.lumpTotal'), sale.total),
    ),
    ...buildOptionalRow(t('terms.adjustment'), calculateAdjustment(sale)),
    DIVIDER,
    buildTotalRow(t('terms.total'), sale.total),
    ...buildOptionalRow(t('receipts.paidNow', {method}), sale.paidNow),
  ];
}

function buildBalanceBlocks(sale: DisplaySale, t: TFunction): ReceiptBlock[] {
  // `outstanding` falls with later repayments, while a reprint must repeat the original figures.
  const creditAmount = sale.total - sale.paidNow - sale.depositUsed;
  return [
    ...buildOptionalRow(t('receipts.depositUsed'), sale.depositUsed),
    ...buildOptionalRow(t('receipts.saleDebt'), creditAmount),
    buildAmountRow(t('receipts.previousDebt'), sale.debtBefore),
    buildTotalRow(t('receipts.totalDebt'), sale.debtAfter),
    ...includeBlocksIf(
      sale.depositUsed > 0 || sale.depositAfter > 0,
      buildAmountRow(t('receipts.depositBalance'), sale.depositAfter),
    ),
    ...includeBlocksIf(
      !sale.voided && sale.outstanding !== creditAmount,
      DIVIDER,
      buildAmountRow(t('receipts.currentOutstanding'), sale.outstanding),
    ),
  ];
}

function buildLineBlocks(line: SaleLine, t: TFunction): ReceiptBlock[] {
  const quantity = t('receipts.quantity', {
    quantity: normalizeQuantity(line.qty),
    unit: line.unit,
  });
  const label = `${quantity} x ${formatMoney(line.unitPrice)}`;
  const weighingTexts = line.weighing ? describeWeighing(line.weighing, t) : [];
  return [
    {type: 'text', text: line.product, emphasis: 'bold'},
    ...weighingTexts.map((text): ReceiptBlock => ({
      type: 'text',
      text,
      isIndented: true,
    })),
    {...buildAmountRow(label, line.amount), isIndented: true},
  ];
}

function describeWeighing(weighing: Weighing, t: TFunction): string[] {
  const {grossWeights, packageCount, tarePerPackage} = weighing;
  const {gross, tare} = calculateWeights(weighing);
  const texts: string[] = [
    grossWeights.length > 1
      ? t('receipts.grossSum', {
          weights: grossWeights.map(normalizeQuantity).join(' + '),
          gross: formatQuantity(gross),
        })
      : t('receipts.gross', {gross: formatQuantity(gross)}),
  ];
  if (packageCount > 0) {
    texts.push(
      t('receipts.tare', {
        packageCount,
        tarePerPackage: normalizeQuantity(tarePerPackage),
        tare: formatQuantity(tare),
      }),
    );
  }
  return texts;
}
