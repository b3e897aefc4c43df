import type {JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Amount} from '../../components/Amount';
import {RecordStatusBadge} from '../../components/RecordStatusBadge';
import {Text} from '../../components/Text';
import {spacing} from '../../constants/spacing';
import {useBuyerName} from '../../hooks/useBuyerName';
import {useMember} from '../../hooks/useLedger';
import {formatMoney} from '../../ledger/money';
import {formatDateTime} from '../../utils/dates';
import {formatReceiptNo} from '../../utils/recordText';
import {columnStyles, type RecordColumns} from './recordColumns';
import {
  getRecordRowData,
  type RecordListItem,
  type RecordRowData,
} from './recordRowData';

const AMOUNT_FIT_LENGTH = 11;

interface RecordCellsProps extends RecordColumns {
  item: RecordListItem;
}

export function StackedRecordCells({
  item,
  hasBuyer,
}: RecordCellsProps): JSX.Element {
  const {t} = useTranslation();
  const row = getRecordRowData(item, t);
  const buyerName = useBuyerName(row.buyerId);
  return (
    <>
      <View style={columnStyles.flexible}>
        <Text variant="rowTitle" numberOfLines={1}>
          {hasBuyer ? buyerName : row.description}
        </Text>
        <View style={styles.captions}>
          <Text variant="caption" color="textMuted">
            {formatReceiptNo(item)}
          </Text>
          <Text variant="caption" color="textMuted">
            {formatDateTime(item.createdAt)}
          </Text>
        </View>
        {row.status === 'partial' && (
          <Text variant="caption" color="danger">
            {t('terms.outstanding')} {formatMoney(row.outstanding)}
          </Text>
        )}
      </View>
      <View style={styles.stackedAmount}>
        <RecordAmount {...row} />
        <RecordStatusBadge status={row.status} />
      </View>
    </>
  );
}

export function TableRecordCells({
  item,
  hasBuyer,
  hasClerk,
  hasOutstanding,
}: RecordCellsProps): JSX.Element {
  const {t} = useTranslation();
  const row = getRecordRowData(item, t);
  const buyerName = useBuyerName(row.buyerId);
  const clerk = useMember(hasClerk ? row.createdBy : null);
  return (
    <>
      <View style={columnStyles.receipt}>
        <Text variant={hasBuyer ? 'body' : 'bodyBold'}>
          {formatReceiptNo(item)}
        </Text>
        <Text variant="caption" color="textMuted">
          {formatDateTime(item.createdAt)}
        </Text>
      </View>
      <View style={[columnStyles.flexible, hasClerk && styles.sideBySide]}>
        {hasBuyer && (
          <Text
            variant="rowTitle"
            numberOfLines={1}
            style={hasClerk && columnStyles.buyer}>
            {buyerName}
          </Text>
        )}
        <Text
          color={hasBuyer ? 'textMuted' : 'text'}
          numberOfLines={hasBuyer ? 1 : 2}
          style={hasClerk && columnStyles.flexible}>
          {row.description}
        </Text>
      </View>
      {hasClerk && (
        <Text color="textMuted" numberOfLines={1} style={columnStyles.clerk}>
          {clerk?.displayName}
        </Text>
      )}
      <View style={columnStyles.amount}>
        <RecordAmount {...row} />
      </View>
      {hasOutstanding && (
        <View style={columnStyles.amount}>
          {row.outstanding > 0 ? (
            <Amount
              fen={row.outstanding}
              hasSymbol={false}
              color="danger"
              fitLength={AMOUNT_FIT_LENGTH}
            />
          ) : (
            <Text color="textMuted">—</Text>
          )}
        </View>
      )}
      <View style={columnStyles.status}>
        <RecordStatusBadge status={row.status} />
      </View>
    </>
  );
}

function RecordAmount({amount, status}: RecordRowData): JSX.Element {
  const isVoid = status === 'void';
  return (
    <Amount
      fen={amount}
      hasSymbol={false}
      fitLength={AMOUNT_FIT_LENGTH}
      color={isVoid ? 'textMuted' : 'text'}
      style={isVoid && styles.voidAmount}
    />
  );
}

const styles = StyleSheet.create({
  captions: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm},
  sideBySide: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  stackedAmount: {alignItems: 'flex-end', gap: 2},
  voidAmount: {textDecorationLine: 'line-through'},
});
