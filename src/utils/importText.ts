import type {TFunction} from 'i18next';
import type {IgnoredColumn, ImportRowError} from '../api/generated';

/** Names the row, the column and what to change, such as "Row 4, Debt: “abc” is not an amount". */
export function describeRowError(
  rowNumber: number,
  {column, code, value}: ImportRowError,
  t: TFunction,
): string {
  const cause = t(`buyerImport.rowErrors.${code}`, {value});
  return column
    ? t('buyerImport.cellError', {
        rowNumber,
        column: t(`buyerImport.columns.${column}`),
        cause,
      })
    : t('buyerImport.rowError', {rowNumber, cause});
}

export function describeIgnoredColumns(
  columns: IgnoredColumn[],
  t: TFunction,
): string {
  const names = columns
    .map(({letter, header}) => (header ? `${letter} “${header}”` : letter))
    .join(t('common.listSeparator'));
  return t(
    columns.some(column => column.hasAmounts)
      ? 'buyerImport.ignoredAmountColumns'
      : 'buyerImport.ignoredColumns',
    {names},
  );
}
