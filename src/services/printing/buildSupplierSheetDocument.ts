import type {TFunction} from 'i18next';
import type {ProductSales, SupplierSheet} from '../../api/generated';
import type {ReceiptBlock, ReceiptDocument} from '../../types/receipt';
import {
  describeQuantityAndPrice,
  listOtherProceeds,
  listSettlementAmounts,
  listTruckloadFields,
} from '../../utils/truckloadText';
import {
  buildAmountRows,
  buildDocumentHeading,
  type DocumentContext,
} from './documentBlocks';
import {
  BLANK_LINE,
  buildAmountRow,
  buildTotalRow,
  DIVIDER,
  includeBlocksIf,
} from './receiptBlocks';

export function buildSupplierSheetDocument(
  sheet: SupplierSheet,
  context: DocumentContext,
): ReceiptDocument {
  const {t} = context;
  const {truckload} = sheet;
  const {saleCount, salesTotal, netAmount} = truckload;
  return [
    ...buildDocumentHeading(
      t('truckloads.sheet.title'),
      listTruckloadFields(truckload, t),
      context,
    ),
    ...sheet.products.flatMap(sales => buildProductBlocks(sales, t)),
    ...buildAmountRows(listOtherProceeds(sheet, t)),
    ...includeBlocksIf(saleCount > 0, DIVIDER),
    {
      ...buildAmountRow(
        t('truckloads.sheet.salesTotal', {saleCount}),
        salesTotal,
      ),
      emphasis: 'bold',
    },
    ...buildAmountRows(listSettlementAmounts(truckload, t)),
    DIVIDER,
    buildTotalRow(t('truckloads.netAmount'), netAmount),
    BLANK_LINE,
    {type: 'text', text: t('truckloads.sheet.signature')},
  ];
}

function buildProductBlocks(sales: ProductSales, t: TFunction): ReceiptBlock[] {
  return [
    {type: 'text', text: sales.product, emphasis: 'bold'},
    {
      ...buildAmountRow(describeQuantityAndPrice(sales, t), sales.amount),
      isIndented: true,
    },
  ];
}
