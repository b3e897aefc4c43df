import type {JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {ProductSales, SupplierSheet} from '../../api/generated';
import {spacing} from '../../constants/spacing';
import {formatMoney, formatSignedMoney} from '../../ledger/money';
import {calculateLinesTotal} from '../../ledger/settlementLines';
import {
  describeQuantity,
  describeQuantityAndPrice,
  listOtherProceeds,
  listSettlementAmounts,
  listTruckloadFields,
} from '../../utils/truckloadText';
import {DocumentHeading} from '../documents/DocumentHeading';
import {
  DocumentRow,
  DocumentTotal,
  type DocumentCell,
} from '../documents/DocumentRow';
import {getSignColor} from './getSignColor';

interface SupplierSheetContentProps {
  sheet: SupplierSheet;
  /** Puts each product's quantity and price below its name instead of in columns. */
  isNarrow: boolean;
}

export function SupplierSheetContent({
  sheet,
  isNarrow,
}: SupplierSheetContentProps): JSX.Element {
  const {t} = useTranslation();
  const {truckload} = sheet;
  const {saleCount, salesTotal, netAmount} = truckload;
  const linesTotal = calculateLinesTotal(truckload);
  const settlementAmounts = listSettlementAmounts(truckload, t);
  const columnTitles = [
    ...(isNarrow
      ? []
      : [t('terms.quantity'), t('truckloads.sheet.averagePrice')]),
    t('truckloads.sheet.proceeds'),
  ];
  return (
    <>
      <DocumentHeading
        title={t('truckloads.sheet.title')}
        fields={listTruckloadFields(truckload, t)}
        figures={[
          {label: t('truckloads.sales'), fen: salesTotal},
          {label: t('truckloads.lines'), fen: linesTotal},
          {
            label: t('truckloads.netAmount'),
            fen: netAmount,
            color: netAmount < 0 ? 'danger' : 'brand',
          },
        ]}
        isNarrow={isNarrow}
      />
      <DocumentRow
        kind="header"
        title={t('terms.product')}
        cells={columnTitles.map(text => ({text}))}
      />
      {sheet.products.map((sales, index) => (
        <ProductRow key={index} sales={sales} isNarrow={isNarrow} />
      ))}
      {listOtherProceeds(sheet, t).map(({label, fen}) => (
        <DocumentRow
          key={label}
          title={label}
          cells={[{text: formatMoney(fen)}]}
        />
      ))}
      <DocumentRow
        kind="subtotal"
        title={t('truckloads.sheet.salesTotal', {saleCount})}
        cells={[{text: formatMoney(salesTotal)}]}
      />
      {settlementAmounts.length > 0 && (
        <View style={styles.lines}>
          <DocumentRow
            kind="header"
            title={t('truckloads.lines')}
            cells={[{text: t('terms.amount')}]}
          />
          {settlementAmounts.map(({label, fen}, index) => (
            <DocumentRow
              key={index}
              title={label}
              cells={[buildSignedCell(fen)]}
            />
          ))}
          <DocumentRow
            kind="subtotal"
            title={t('truckloads.sheet.linesTotal')}
            cells={[buildSignedCell(linesTotal)]}
          />
        </View>
      )}
      <DocumentTotal label={t('truckloads.netAmount')} fen={netAmount} />
    </>
  );
}

function buildSignedCell(fen: number): DocumentCell {
  return {text: formatSignedMoney(fen), color: getSignColor(fen)};
}

interface ProductRowProps {
  sales: ProductSales;
  isNarrow: boolean;
}

function ProductRow({sales, isNarrow}: ProductRowProps): JSX.Element {
  const {t} = useTranslation();
  const proceedsCell = {text: formatMoney(sales.amount)};
  return isNarrow ? (
    <DocumentRow
      title={sales.product}
      captions={[describeQuantityAndPrice(sales, t)]}
      cells={[proceedsCell]}
    />
  ) : (
    <DocumentRow
      title={sales.product}
      cells={[
        {text: describeQuantity(sales, t)},
        {text: formatMoney(sales.averagePrice)},
        proceedsCell,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  lines: {marginTop: spacing.lg},
});
