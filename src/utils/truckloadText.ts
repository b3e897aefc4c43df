import type {TFunction} from 'i18next';
import type {ProductSales, SupplierSheet, Truckload} from '../api/generated';
import {formatPercent} from '../ledger/commissionRates';
import {formatMoney} from '../ledger/money';
import {normalizeQuantity} from '../ledger/quantity';
import {isStandardLabel} from '../ledger/settlementLines';
import type {Language} from '../types/dependencies';
import type {DocumentField, LabeledAmount} from '../types/documents';
import {countDaysBetween, formatDateTime, formatMonthDay} from './dates';

/** Beyond this distance from today, a date without its year is ambiguous. */
const MAX_YEARLESS_DAY_COUNT = 180;

/** Translates a standard label, and returns a typed one unchanged. */
export function describeLineLabel(label: string, t: TFunction): string {
  if (label === 'credit_note') {
    return t('terms.recordType.credit_note');
  }
  return isStandardLabel(label) ? t(`truckloads.labels.${label}`) : label;
}

export function formatArrivalDate(
  arrivedOn: string,
  today: string,
  language: Language,
): string {
  return Math.abs(countDaysBetween(arrivedOn, today)) > MAX_YEARLESS_DAY_COUNT
    ? arrivedOn
    : formatMonthDay(arrivedOn, language);
}

export function listTruckloadFields(
  {supplier, plate, arrivedOn, settledAt}: Truckload,
  t: TFunction,
): DocumentField[] {
  const status = settledAt
    ? t('truckloads.sheet.settledAt', {time: formatDateTime(settledAt)})
    : t('truckloads.sheet.notSettled');
  return [
    {label: t('truckloads.form.supplier'), value: supplier},
    {label: t('truckloads.form.plate'), value: plate},
    {label: t('truckloads.form.arrivedOn'), value: arrivedOn},
    {label: t('terms.status'), value: status},
  ];
}

export function describeQuantity(sales: ProductSales, t: TFunction): string {
  return t('receipts.quantity', {
    quantity: normalizeQuantity(sales.qty),
    unit: sales.unit,
  });
}

export function describeQuantityAndPrice(
  sales: ProductSales,
  t: TFunction,
): string {
  return t('truckloads.sheet.quantityAtPrice', {
    quantity: describeQuantity(sales, t),
    price: formatMoney(sales.averagePrice),
  });
}

/** Lists the non-zero parts of the sales total that belong to no product. */
export function listOtherProceeds(
  sheet: SupplierSheet,
  t: TFunction,
): LabeledAmount[] {
  return [
    {
      label: t('truckloads.sheet.lumpSales', {saleCount: sheet.lumpSaleCount}),
      fen: sheet.lumpSalesTotal,
    },
    {label: t('truckloads.sheet.priceAdjustments'), fen: sheet.adjustmentTotal},
  ].filter(({fen}) => fen !== 0);
}

/** Lists the calculated commission, unless it is zero, and every settlement line. */
export function listSettlementAmounts(
  truckload: Truckload,
  t: TFunction,
): LabeledAmount[] {
  const percent = formatPercent(truckload.commissionBasisPoints);
  return [
    {
      label: t('truckloads.commissionWithRate', {percent}),
      fen: truckload.commissionAmount,
    },
    ...truckload.lines.map(line => ({
      label: describeLineLabel(line.label, t),
      fen: line.amount,
    })),
  ].filter(({fen}) => fen !== 0);
}
