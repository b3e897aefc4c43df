import type {JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SelectField} from '../../components/SelectField';
import {TextField} from '../../components/TextField';
import {ToggleRow} from '../../components/ToggleRow';
import {colors} from '../../constants/colors';
import {radii, spacing} from '../../constants/spacing';
import {useIsOnline} from '../../hooks/useSyncStatus';
import type {OpeningBalances} from './useOpeningBalances';

interface OpeningBalanceFieldsProps {
  balances: OpeningBalances;
  isLocked: boolean;
  onDatePress(): void;
}

export function OpeningBalanceFields({
  balances,
  isLocked,
  onDatePress,
}: OpeningBalanceFieldsProps): JSX.Element {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const amountProps = {
    icon: 'currency-cny',
    inputMode: 'decimal',
    placeholder: '0.00',
    editable: !isLocked,
  } as const;
  return (
    <View style={styles.section}>
      <ToggleRow
        label={t('buyers.form.openingBalances')}
        description={t(
          isOnline ? 'buyers.form.openingHint' : 'buyers.form.openingOffline',
        )}
        isOn={balances.isOn}
        disabled={isLocked || (!isOnline && !balances.isOn)}
        onChange={balances.setIsOn}
      />
      {balances.isOn && (
        <View style={styles.fields}>
          <View style={styles.amountField}>
            <TextField
              label={t('terms.openingDebt')}
              {...amountProps}
              {...balances.debt.inputProps}
            />
          </View>
          <View style={styles.amountField}>
            <TextField
              label={t('terms.openingDeposit')}
              {...amountProps}
              {...balances.deposit.inputProps}
            />
          </View>
          <View style={styles.dateField}>
            <SelectField
              label={t('buyers.form.debtDate')}
              value={balances.debtDate}
              icon="calendar-outline"
              disabled={isLocked}
              onPress={onDatePress}
            />
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.background,
  },
  fields: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  amountField: {flexGrow: 1, flexBasis: 140},
  dateField: {flexGrow: 1, flexBasis: 190},
});
