import {useNavigation} from '@react-navigation/native';
import {memo, type JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Amount} from '../../components/Amount';
import {Icon} from '../../components/Icon';
import {RecordStatusBadge} from '../../components/RecordStatusBadge';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {colors} from '../../constants/colors';
import {sizes, spacing} from '../../constants/spacing';
import {useBuyer, useMember} from '../../hooks/useLedger';
import type {SectionNavigation} from '../../navigation/types';
import {formatMoney} from '../../ledger/money';
import {formatDateTime} from '../../utils/dates';
import {formatReceiptNo} from '../../utils/recordText';
import {getRecordRowData, type RecordListItem} from './recordRowData';

const AMOUNT_FIT_LENGTH = 11;

export interface RecordColumns {
  /** A table row; otherwise a stacked row for narrow panes. */
  isTable: boolean;
  hasBuyer: boolean;
  hasClerk: boolean;
  hasOutstanding: boolean;
}

interface RecordRowProps extends RecordColumns {
  item: RecordListItem;
  isChecked?: boolean;
  /** Adds a checkbox. */
  onToggle?(item: RecordListItem): void;
}

/** One record in a list. Tapping it opens Record Detail. */
export const RecordRow = memo(function RecordRowView(
  props: RecordRowProps,
): JSX.Element {
  const {item, isChecked = false, onToggle} = props;
  const navigation = useNavigation<SectionNavigation>();
  return (
    <View style={[styles.row, isChecked && styles.checkedRow]}>
      {onToggle && (
        <Touchable
          role="checkbox"
          aria-label={formatReceiptNo(item)}
          aria-checked={isChecked}
          onPress={() => onToggle(item)}
          style={styles.checkbox}>
          <Icon
            name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
            size={24}
            color={isChecked ? 'brand' : 'textMuted'}
          />
        </Touchable>
      )}
      <Touchable
        onPress={() => navigation.push('RecordDetail', {recordId: item.id})}
        style={[styles.cells, !onToggle && styles.indented]}
        pressedStyle={styles.pressed}>
        <RecordCells {...props} />
      </Touchable>
    </View>
  );
});

function RecordCells({
  item,
  isTable,
  hasBuyer,
  hasClerk,
  hasOutstanding,
}: RecordRowProps): JSX.Element {
  const {t} = useTranslation();
  const {description, amount, outstanding, status, buyerId, createdBy} =
    getRecordRowData(item, t);
  const buyer = useBuyer(hasBuyer ? buyerId : null);
  const clerk = useMember(hasClerk ? createdBy : null);
  const buyerName = buyerId === null ? t('terms.walkInBuyer') : buyer?.name;
  const amountProps = {
    fen: amount,
    hasSymbol: false,
    color: status === 'void' ? 'textMuted' : 'text',
    style: status === 'void' && styles.voidAmount,
  } as const;

  if (!isTable) {
    return (
      <>
        <View style={styles.flexColumn}>
          <Text variant="rowTitle" numberOfLines={1}>
            {hasBuyer ? buyerName : description}
          </Text>
          <Text variant="caption" color="textMuted">
            {formatReceiptNo(item)} · {formatDateTime(item.createdAt)}
          </Text>
          {status === 'partial' && (
            <Text variant="caption" color="danger">
              {t('terms.outstanding')} {formatMoney(outstanding)}
            </Text>
          )}
        </View>
        <View style={styles.stackedAmount}>
          <Amount {...amountProps} />
          <RecordStatusBadge status={status} />
        </View>
      </>
    );
  }
  return (
    <>
      <View style={styles.receiptColumn}>
        <Text variant={hasBuyer ? 'body' : 'bodyBold'}>
          {formatReceiptNo(item)}
        </Text>
        <Text variant="caption" color="textMuted">
          {formatDateTime(item.createdAt)}
        </Text>
      </View>
      <View style={hasClerk ? styles.sideBySideColumns : styles.flexColumn}>
        {hasBuyer && (
          <Text
            variant="rowTitle"
            numberOfLines={1}
            style={hasClerk && styles.buyerColumn}>
            {buyerName}
          </Text>
        )}
        <Text
          color={hasBuyer ? 'textMuted' : 'text'}
          numberOfLines={hasBuyer ? 1 : 2}
          style={hasClerk && styles.flexColumn}>
          {description}
        </Text>
      </View>
      {hasClerk && (
        <Text color="textMuted" numberOfLines={1} style={styles.clerkColumn}>
          {clerk?.displayName}
        </Text>
      )}
      <View style={styles.amountColumn}>
        <Amount {...amountProps} fitLength={AMOUNT_FIT_LENGTH} />
      </View>
      {hasOutstanding && (
        <View style={styles.amountColumn}>
          {outstanding > 0 ? (
            <Amount
              fen={outstanding}
              hasSymbol={false}
              color="danger"
              fitLength={AMOUNT_FIT_LENGTH}
            />
          ) : (
            <Text color="textMuted">—</Text>
          )}
        </View>
      )}
      <View style={styles.statusColumn}>
        <RecordStatusBadge status={status} />
      </View>
    </>
  );
}

interface RecordTableHeaderProps extends RecordColumns {
  hasCheckbox: boolean;
}

export function RecordTableHeader({
  hasCheckbox,
  hasBuyer,
  hasClerk,
  hasOutstanding,
}: RecordTableHeaderProps): JSX.Element {
  const {t} = useTranslation();
  const columns = [
    {
      label: t('terms.receiptAndTime'),
      style: styles.receiptColumn,
      isShown: true,
    },
    {
      label: t('terms.buyer'),
      style: hasClerk ? styles.buyerColumn : styles.flexColumn,
      isShown: hasBuyer,
    },
    {
      label: t('terms.details'),
      style: styles.flexColumn,
      isShown: hasClerk || !hasBuyer,
    },
    {label: t('terms.clerk'), style: styles.clerkColumn, isShown: hasClerk},
    {label: t('terms.amount'), style: styles.amountColumn, isShown: true},
    {
      label: t('terms.outstanding'),
      style: styles.amountColumn,
      isShown: hasOutstanding,
    },
    {label: t('terms.status'), style: styles.statusColumn, isShown: true},
  ];
  return (
    <View
      style={[
        styles.header,
        hasCheckbox ? styles.checkboxIndent : styles.indented,
      ]}>
      {columns
        .filter(column => column.isShown)
        .map(({label, style}) => (
          <View key={label} style={style}>
            <Text variant="caption" color="textMuted">
              {label}
            </Text>
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    paddingRight: spacing.lg,
    borderBottomWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.background,
  },
  row: {
    flexDirection: 'row',
    borderBottomWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  checkedRow: {backgroundColor: colors.accentTint},
  pressed: {backgroundColor: colors.brandTint},
  checkbox: {width: 52, alignItems: 'center', justifyContent: 'center'},
  checkboxIndent: {paddingLeft: 52},
  indented: {paddingLeft: spacing.lg},
  cells: {
    flex: 1,
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    paddingRight: spacing.lg,
  },
  receiptColumn: {width: 124},
  buyerColumn: {width: 184},
  flexColumn: {flex: 1},
  sideBySideColumns: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  clerkColumn: {width: 84},
  amountColumn: {minWidth: 100, alignItems: 'flex-end'},
  statusColumn: {minWidth: 92, alignItems: 'flex-end'},
  stackedAmount: {alignItems: 'flex-end', gap: 2},
  voidAmount: {textDecorationLine: 'line-through'},
});
