import {useMemo, type JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type ViewStyle} from 'react-native';
import {Amount} from '../../components/Amount';
import {DetailRow} from '../../components/DetailRow';
import {StatCard} from '../../components/StatCard';
import {spacing} from '../../constants/spacing';
import {useLanguage} from '../../hooks/useLanguage';
import {useLayout} from '../../hooks/useLayout';
import {useLedger} from '../../hooks/useLedger';
import {useReport} from '../../hooks/useReport';
import {useIsOnline} from '../../hooks/useSyncStatus';
import {useToday} from '../../hooks/useToday';
import {countDaysOwed} from '../../ledger/debtors';
import type {BuyerAccount} from '../../types/ledger';
import {resolveDateRange} from '../../utils/dateRanges';
import {formatDate, formatMonthDay} from '../../utils/dates';

interface StatProps {
  buyer: BuyerAccount;
  style: ViewStyle;
}

export function BuyerStats({buyer}: {buyer: BuyerAccount}): JSX.Element {
  const {isPhone, isShort} = useLayout();
  const cardStyle = isPhone ? styles.halfWidth : styles.thirdWidth;
  return (
    <View style={[styles.cards, (isPhone || isShort) && styles.compactCards]}>
      <DebtCard buyer={buyer} style={cardStyle} />
      <DepositCard buyer={buyer} style={cardStyle} />
      <MonthPurchases buyer={buyer} style={cardStyle} />
    </View>
  );
}

function DebtCard({buyer, style}: StatProps): JSX.Element {
  const {t} = useTranslation();
  const dayStartHour = useLedger(({business}) => business.dayStartHour);
  const daysOwed = countDaysOwed(buyer, useToday(), dayStartHour);
  return (
    <StatCard
      label={t('terms.debt')}
      fen={buyer.debtBalance}
      color="danger"
      caption={
        daysOwed === null
          ? t('buyers.stats.noDebt')
          : t('buyers.list.daysOwed', {count: daysOwed})
      }
      style={style}
    />
  );
}

function DepositCard({buyer, style}: StatProps): JSX.Element {
  const {t} = useTranslation();
  const language = useLanguage();
  const filters = useMemo(() => ({buyer: buyer.id}), [buyer.id]);
  const lastDeposit = useReport('deposits', filters).rows.find(
    deposit => !deposit.voided,
  );

  function getCaption(): string {
    if (buyer.depositBalance === 0) {
      return t('buyers.stats.noDeposit');
    }
    return lastDeposit
      ? t('buyers.stats.lastDeposit', {
          date: formatMonthDay(formatDate(lastDeposit.createdAt), language),
        })
      : t('buyers.stats.depositAvailable');
  }

  return (
    <StatCard
      label={t('terms.deposit')}
      fen={buyer.depositBalance}
      color="success"
      caption={getCaption()}
      style={style}
    />
  );
}

/** A card on a tablet, and a single line on a phone, which has room for two cards. */
function MonthPurchases({buyer, style}: StatProps): JSX.Element {
  const {t} = useTranslation();
  const {isPhone} = useLayout();
  const isOnline = useIsOnline();
  const today = useToday();
  const filters = useMemo(
    () => ({buyer: buyer.id, ...resolveDateRange('thisMonth', today)}),
    [buyer.id, today],
  );
  const {totals, error} = useReport('sales', filters);
  const label = t('buyers.stats.monthPurchases');

  function getCaption(): string {
    if (totals) {
      return t('buyers.stats.saleCount', {count: totals.recordCount});
    }
    if (!isOnline) {
      return t('common.syncStatus.offline');
    }
    return t(error ? 'common.loadFailed' : 'common.loading');
  }

  if (isPhone) {
    return (
      <View style={styles.line}>
        <DetailRow label={label}>
          {totals ? (
            <Amount fen={totals.total} variant="bodyBold" />
          ) : (
            getCaption()
          )}
        </DetailRow>
      </View>
    );
  }
  return (
    <StatCard
      label={label}
      fen={totals?.total}
      caption={getCaption()}
      style={style}
    />
  );
}

const styles = StyleSheet.create({
  cards: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.md,
    padding: spacing.lg,
  },
  compactCards: {gap: spacing.sm, paddingVertical: spacing.sm},
  halfWidth: {minWidth: '48%'},
  thirdWidth: {minWidth: '31%'},
  line: {width: '100%'},
});
