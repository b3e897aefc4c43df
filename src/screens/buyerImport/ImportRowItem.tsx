import {memo, type JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {ImportRow} from '../../api/generated';
import {Amount} from '../../components/Amount';
import {ColumnTitles} from '../../components/ColumnTitles';
import {Notice} from '../../components/Notice';
import {Text} from '../../components/Text';
import {colors, type ColorName} from '../../constants/colors';
import {sizes, spacing} from '../../constants/spacing';
import {formatMoney} from '../../ledger/money';
import {describeRowError} from '../../utils/importText';
import {formatPhone} from '../../utils/text';

const EMPTY_CELL = '—';

interface ImportRowItemProps {
  row: ImportRow;
  /** A table row; otherwise a stacked row for phones. */
  isTable: boolean;
}

export const ImportRowItem = memo(function ImportRowView({
  row,
  isTable,
}: ImportRowItemProps): JSX.Element {
  const {t} = useTranslation();
  const details = [
    row.phone && formatPhone(row.phone),
    !isTable && row.date,
    row.note,
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <View style={styles.item}>
      <View style={styles.cells}>
        <Text color="textMuted" style={isTable && styles.numberColumn}>
          {row.rowNumber}
        </Text>
        <View style={styles.nameColumn}>
          <Text variant="rowTitle" numberOfLines={2}>
            {row.name || EMPTY_CELL}
          </Text>
          {details !== '' && (
            <Text variant="caption" color="textMuted" numberOfLines={2}>
              {details}
            </Text>
          )}
        </View>
        {isTable ? (
          <>
            <Text color="textMuted" style={styles.dateColumn}>
              {row.date ?? EMPTY_CELL}
            </Text>
            <AmountCell fen={row.debt} color="danger" />
            <AmountCell fen={row.deposit} color="success" />
          </>
        ) : (
          <StackedAmounts row={row} />
        )}
      </View>
      {row.errors.map(error => (
        <Notice
          key={`${error.column}:${error.code}`}
          tone="danger"
          message={describeRowError(row.rowNumber, error, t)}
        />
      ))}
    </View>
  );
});

function AmountCell({
  fen,
  color,
}: {
  fen: number;
  color: ColorName;
}): JSX.Element {
  return (
    <View style={styles.amountColumn}>
      {fen > 0 ? (
        <Amount fen={fen} hasSymbol={false} color={color} />
      ) : (
        <Text color="textMuted">{EMPTY_CELL}</Text>
      )}
    </View>
  );
}

function StackedAmounts({row}: {row: ImportRow}): JSX.Element {
  const {t} = useTranslation();
  return (
    <View style={styles.stackedAmounts}>
      {row.debt > 0 && (
        <Text variant="captionBold" color="danger">
          {t('terms.debt')} {formatMoney(row.debt)}
        </Text>
      )}
      {row.deposit > 0 && (
        <Text variant="captionBold" color="success">
          {t('terms.deposit')} {formatMoney(row.deposit)}
        </Text>
      )}
    </View>
  );
}

export function ImportTableHeader(): JSX.Element {
  const {t} = useTranslation();
  const columns = [
    {label: t('buyerImport.rowNumber'), style: styles.numberColumn},
    {label: t('buyerImport.columns.name'), style: styles.nameColumn},
    {label: t('buyerImport.columns.date'), style: styles.dateColumn},
    {label: t('buyerImport.columns.debt'), style: styles.amountColumn},
    {label: t('buyerImport.columns.deposit'), style: styles.amountColumn},
  ];
  return (
    <View style={[styles.item, styles.cells, styles.header]}>
      <ColumnTitles columns={columns} />
    </View>
  );
}

const styles = StyleSheet.create({
  item: {
    minHeight: sizes.row,
    justifyContent: 'center',
    rowGap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  header: {minHeight: 0, backgroundColor: colors.background},
  cells: {flexDirection: 'row', alignItems: 'center', columnGap: spacing.md},
  numberColumn: {minWidth: 48},
  nameColumn: {flex: 1},
  dateColumn: {minWidth: 112},
  amountColumn: {minWidth: 132, alignItems: 'flex-end'},
  stackedAmounts: {alignItems: 'flex-end'},
});
