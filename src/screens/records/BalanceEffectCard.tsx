import type {JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {DetailRow} from '../../components/DetailRow';
import {Text} from '../../components/Text';
import {colors} from '../../constants/colors';
import {radii, spacing} from '../../constants/spacing';
import type {BalanceEffect} from '../../ledger/balanceEffects';
import {formatMoney, formatYuan} from '../../ledger/money';

export function BalanceEffectCard({
  buyer,
  debtChange,
  depositChange,
}: BalanceEffect): JSX.Element {
  const {t} = useTranslation();
  return (
    <View role="group" aria-label={buyer.name} style={styles.card}>
      <Text variant="bodyBold" color="brand" numberOfLines={1}>
        {buyer.name}
      </Text>
      <ChangeRow
        label={t('terms.debt')}
        balance={buyer.debtBalance}
        change={debtChange}
      />
      <ChangeRow
        label={t('terms.deposit')}
        balance={buyer.depositBalance}
        change={depositChange}
      />
    </View>
  );
}

interface ChangeRowProps {
  label: string;
  balance: number;
  change: number;
}

function ChangeRow({label, balance, change}: ChangeRowProps): JSX.Element {
  const {t} = useTranslation();
  if (change === 0) {
    return <DetailRow label={label}>{t('records.effect.unchanged')}</DetailRow>;
  }
  return (
    <DetailRow label={label}>
      <View style={styles.figures}>
        <Text variant="caption" color="textMuted" align="right">
          {formatMoney(balance)} → {formatMoney(balance + change)}
        </Text>
        <Text variant="rowTitle">{`${change > 0 ? '+' : ''}${formatYuan(change)}`}</Text>
      </View>
    </DetailRow>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 6,
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.brandTint,
  },
  figures: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
  },
});
