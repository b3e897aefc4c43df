import {memo, type JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Amount} from '../../components/Amount';
import {Avatar} from '../../components/Avatar';
import {ListRow} from '../../components/ListRow';
import {RecordStatusBadge} from '../../components/RecordStatusBadge';
import {Text} from '../../components/Text';
import {formatYuan} from '../../ledger/money';
import {countDaysOwed, countDaysSince} from '../../ledger/debtors';
import {isPendingRow} from '../../ledger/pendingEntries';
import type {BuyerAccount} from '../../types/ledger';

interface BuyerRowProps {
  buyer: BuyerAccount;
  today: string;
  dayStartHour: number;
  /** Shows the last sale even for a debtor, instead of the age of the debt. */
  showsLastSale: boolean;
  isSelected: boolean;
  onPress(buyerId: string): void;
}

export const BuyerRow = memo(function BuyerRowView({
  buyer,
  today,
  dayStartHour,
  showsLastSale,
  isSelected,
  onPress,
}: BuyerRowProps): JSX.Element {
  const {t} = useTranslation();

  function getSubtitle(): string {
    const daysOwed = countDaysOwed(buyer, today, dayStartHour);
    if (daysOwed !== null && !showsLastSale) {
      return t('buyers.list.daysOwed', {count: daysOwed});
    }
    return buyer.lastSaleAt
      ? t('buyers.list.lastSale', {
          count: countDaysSince(buyer.lastSaleAt, today, dayStartHour),
        })
      : t('buyers.list.noSales');
  }

  return (
    <ListRow
      title={buyer.name}
      subtitle={getSubtitle()}
      leading={<Avatar name={buyer.name} />}
      trailing={
        <View style={styles.balances}>
          {buyer.debtBalance > 0 ? (
            <Amount fen={buyer.debtBalance} color="danger" fitLength={11} />
          ) : (
            <Text color="textMuted">{t('buyers.list.noDebt')}</Text>
          )}
          {buyer.debtBalance === 0 && buyer.depositBalance > 0 && (
            <Text variant="caption" color="success">
              {t('terms.recordType.deposit')} {formatYuan(buyer.depositBalance)}
            </Text>
          )}
          {isPendingRow(buyer) && <RecordStatusBadge status="not_synced" />}
        </View>
      }
      isSelected={isSelected}
      onPress={() => onPress(buyer.id)}
    />
  );
});

const styles = StyleSheet.create({
  balances: {alignItems: 'flex-end'},
});
