import {memo, type JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Amount} from '../../components/Amount';
import {ColumnTitles} from '../../components/ColumnTitles';
import {RecordStatusBadge} from '../../components/RecordStatusBadge';
import {Text} from '../../components/Text';
import {colors} from '../../constants/colors';
import {radii, spacing} from '../../constants/spacing';
import type {SaleAllocation} from '../../ledger/allocation';
import {formatMoney} from '../../ledger/money';
import {getStatusAfterAllocation} from '../../ledger/repaymentPreview';
import type {OpenSale} from '../../types/ledger';
import {formatDate} from '../../utils/dates';
import {formatReceiptNo} from '../../utils/recordText';

const AMOUNT_FIT_LENGTH = 10;

export function AllocationTableHeader(): JSX.Element {
  const {t} = useTranslation();
  const columns = [
    {label: t('terms.recordType.sale'), style: styles.saleColumn},
    {label: t('terms.outstanding'), style: styles.amountColumn},
    {label: t('payments.allocation.repaid'), style: styles.amountColumn},
    {label: t('payments.allocation.statusAfter'), style: styles.statusColumn},
  ];
  return (
    <View style={[styles.row, styles.header]}>
      <ColumnTitles columns={columns} />
    </View>
  );
}

export const AllocationRow = memo(function AllocationRowView(
  allocation: SaleAllocation<OpenSale>,
): JSX.Element {
  const {sale, amount} = allocation;
  return (
    <View role="group" aria-label={formatReceiptNo(sale)} style={styles.row}>
      <View style={styles.saleColumn}>
        <Text variant="bodyBold">{formatReceiptNo(sale)}</Text>
        <Text variant="caption" color="textMuted">
          {formatDate(sale.createdAt)}
        </Text>
      </View>
      <View style={styles.amountColumn}>
        <Amount
          fen={sale.outstanding}
          hasSymbol={false}
          variant="body"
          color="textMuted"
          fitLength={AMOUNT_FIT_LENGTH}
        />
      </View>
      <View style={styles.amountColumn}>
        {amount > 0 ? (
          <Amount
            fen={amount}
            hasSymbol={false}
            fitLength={AMOUNT_FIT_LENGTH}
          />
        ) : (
          <Text color="textMuted">—</Text>
        )}
        <WriteOffCaption {...allocation} />
      </View>
      <View style={styles.statusColumn}>
        <RecordStatusBadge status={getStatusAfterAllocation(allocation)} />
      </View>
    </View>
  );
});

export const AllocationCard = memo(function AllocationCardView(
  allocation: SaleAllocation<OpenSale>,
): JSX.Element {
  const {sale, amount} = allocation;
  return (
    <View role="group" aria-label={formatReceiptNo(sale)} style={styles.card}>
      <View style={styles.cardHeader}>
        <Text variant="captionBold">{formatReceiptNo(sale)}</Text>
        <RecordStatusBadge status={getStatusAfterAllocation(allocation)} />
      </View>
      <Text variant="caption" color="textMuted" numberOfLines={1}>
        <Text variant="captionBold">{formatMoney(amount)}</Text>
        {` / ${formatMoney(sale.outstanding)}`}
      </Text>
    </View>
  );
});

function WriteOffCaption({writeOff}: {writeOff: number}): JSX.Element | null {
  const {t} = useTranslation();
  return writeOff > 0 ? (
    <Text variant="caption" color="warning">
      {t('payments.roundOff.amount', {amount: formatMoney(writeOff)})}
    </Text>
  ) : null;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  header: {backgroundColor: colors.background},
  saleColumn: {flex: 1},
  amountColumn: {minWidth: 92, alignItems: 'flex-end'},
  statusColumn: {minWidth: 80, alignItems: 'flex-end'},
  card: {
    minWidth: 148,
    gap: 2,
    marginRight: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.control,
    backgroundColor: colors.background,
  },
  cardHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
});
