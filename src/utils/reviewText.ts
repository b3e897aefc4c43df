import type {TFunction} from 'i18next';
import type {SaleCreate} from '../api/generated';
import {errors} from '../constants/strings/en/errors';
import {review} from '../constants/strings/en/review';
import {formatMoney, formatYuan} from '../ledger/money';
import type {ReviewOperation} from '../ledger/reviewItems';
import {sumLineAmounts} from '../ledger/saleTotals';
import type {DocumentField} from '../types/documents';
import {formatPhone} from './text';

const MAX_SHOWN_LINE_COUNT = 5;

function isKeyOf<Table extends object>(
  table: Table,
  key: string,
): key is string & keyof Table {
  return Object.keys(table).includes(key);
}

/** `errorCode` is whatever the uploading device sent, so it may be unknown to this version. */
export function describeReviewCause(errorCode: string, t: TFunction): string {
  if (isKeyOf(review.causes, errorCode)) {
    return t(`review.causes.${errorCode}`);
  }
  return isKeyOf(errors.api, errorCode)
    ? t(`errors.api.${errorCode}`)
    : t('review.causes.unknown');
}

/** Lists the request's fields other than its subject, amount and provisional number. */
export function listReviewFields(
  operation: ReviewOperation,
  t: TFunction,
): DocumentField[] {
  const {request} = operation;
  return [
    ...listTypeFields(operation, t),
    ...buildTextField(t('terms.note'), 'note' in request ? request.note : null),
  ];
}

function listTypeFields(
  {type, request}: ReviewOperation,
  t: TFunction,
): DocumentField[] {
  switch (type) {
    case 'sale':
      return listSaleFields(request, t);
    case 'repayment':
      return [
        {
          label: t('review.fields.method'),
          value: t(`terms.method.${request.method}`),
        },
        ...buildAmountField(t('terms.writeOff'), request.maxWriteOff),
      ];
    case 'deposit':
      return [
        {
          label: t('review.fields.method'),
          value: t(`terms.method.${request.method}`),
        },
      ];
    case 'buyer':
      return buildTextField(
        t('review.fields.phone'),
        formatPhone(request.phone ?? ''),
      );
    case 'truckload':
      return [
        {label: t('review.fields.supplier'), value: request.supplier},
        {label: t('review.fields.arrivedOn'), value: request.arrivedOn},
      ];
    case 'settlement_line':
      return [];
  }
}

function listSaleFields(sale: SaleCreate, t: TFunction): DocumentField[] {
  const otherLines = sale.lines.slice(MAX_SHOWN_LINE_COUNT);
  const method = t(`terms.method.${sale.paymentMethod ?? 'cash'}`);
  return [
    ...sale.lines.slice(0, MAX_SHOWN_LINE_COUNT).map(line => ({
      label: line.product,
      value: `${line.qty} ${line.unit} × ${formatMoney(line.unitPrice)}`,
    })),
    ...buildAmountField(
      t('review.moreLines', {count: otherLines.length}),
      sumLineAmounts(otherLines),
    ),
    ...buildAmountField(t('review.fields.paidNow', {method}), sale.paidNow),
    ...buildAmountField(t('review.fields.depositUsed'), sale.depositUsed),
  ];
}

/** Returns no field for empty text. */
function buildTextField(
  label: string,
  text: string | null | undefined,
): DocumentField[] {
  return text ? [{label, value: text}] : [];
}

/** Returns no field for an amount of 0. */
function buildAmountField(
  label: string,
  fen: number | undefined,
): DocumentField[] {
  return fen ? [{label, value: formatYuan(fen)}] : [];
}
