import type {JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Notice} from '../../components/Notice';
import {Text} from '../../components/Text';
import {ToggleRow} from '../../components/ToggleRow';
import {colors} from '../../constants/colors';
import {MAX_WRITE_OFF} from '../../constants/limits';
import {radii, sizes, spacing} from '../../constants/spacing';
import {formatYuan} from '../../ledger/money';
import type {RepaymentPreview} from '../../ledger/repaymentPreview';

interface RoundOffRowProps {
  preview: RepaymentPreview;
  onChange(isOn: boolean): void;
}

/** The round-off toggle, or what happens to the excess if more than the debt is received. */
export function RoundOffRow({
  preview: {roundOff, writeOff, excessAmount},
  onChange,
}: RoundOffRowProps): JSX.Element {
  const {t} = useTranslation();
  if (excessAmount > 0) {
    return (
      <Notice
        tone="success"
        icon="wallet-plus-outline"
        message={t('payments.excess.notice', {
          excess: formatYuan(excessAmount),
        })}
        style={styles.row}
      />
    );
  }
  const writeOffText = t('payments.roundOff.amount', {
    amount: formatYuan(writeOff),
  });
  const isAllowed = roundOff === 'allowed';
  return (
    <ToggleRow
      label={t('payments.roundOff.label')}
      description={t(
        roundOff === 'over_limit'
          ? 'payments.roundOff.overLimit'
          : 'payments.roundOff.hint',
        {limit: formatYuan(MAX_WRITE_OFF)},
      )}
      isOn={writeOff > 0}
      disabled={!isAllowed}
      onChange={onChange}
      valueText={writeOff > 0 ? writeOffText : undefined}
      accessory={
        writeOff > 0 && (
          <Text variant="bodyBold" color="warning">
            {writeOffText}
          </Text>
        )
      }
      style={[styles.row, isAllowed ? styles.allowed : styles.blocked]}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
  },
  allowed: {backgroundColor: colors.accentTint},
  blocked: {backgroundColor: colors.background},
});
