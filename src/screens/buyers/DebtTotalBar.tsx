import {useMemo, type JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Amount} from '../../components/Amount';
import {Text} from '../../components/Text';
import {TotalBar} from '../../components/TotalBar';
import {calculateDebtTotals} from '../../ledger/debtors';
import type {BuyerAccount} from '../../types/ledger';

export function DebtTotalBar({
  buyers,
}: {
  buyers: readonly BuyerAccount[];
}): JSX.Element {
  const {t} = useTranslation();
  const {debtorCount, totalDebt} = useMemo(
    () => calculateDebtTotals(buyers),
    [buyers],
  );
  return (
    <TotalBar style={styles.bar}>
      <Text color="onBrand" style={styles.label}>
        {t('buyers.list.debtorCount', {count: debtorCount})}
      </Text>
      <Amount fen={totalDebt} variant="title" color="onBrand" />
    </TotalBar>
  );
}

const styles = StyleSheet.create({
  bar: {minHeight: 56},
  label: {flexShrink: 1},
});
