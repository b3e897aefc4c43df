import type {JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Amount} from '../../../components/Amount';
import {NumberField} from '../../../components/NumberField';
import {
  SegmentedControl,
  type Segment,
} from '../../../components/SegmentedControl';
import {Text} from '../../../components/Text';
import {ToggleRow} from '../../../components/ToggleRow';
import {colors} from '../../../constants/colors';
import {spacing} from '../../../constants/spacing';
import {useLayout} from '../../../hooks/useLayout';
import {calculateDraftAmounts} from '../../../ledger/draftAmounts';
import {formatMoneyInput, formatYuan} from '../../../ledger/money';
import {
  focusField,
  setMethod,
  setUsesDeposit,
} from '../../../store/saleFormActions';
import type {DraftMethod} from '../../../types/saleDraft';
import {
  useAvailableDeposit,
  useCorrection,
  useDraftAmounts,
  useFormStore,
  useIsPaymentExpanded,
  useSaleForm,
} from '../useSaleForm';
import {NoteButton, SuspendButton, WeighButton} from './FormToolbar';

export function TabletPayment(): JSX.Element {
  const {isShort} = useLayout();
  return (
    <>
      <MethodControl />
      <PaidNowField />
      <DepositToggle />
      {!isShort && <PaymentResult />}
    </>
  );
}

export function PhonePayment(): JSX.Element {
  const isExpanded = useIsPaymentExpanded();
  const hasDeposit = useAvailableDeposit() > 0;
  const isCheckout = useCorrection() === undefined;
  return (
    <>
      {isExpanded && (
        <View>
          <View style={styles.row}>
            <NoteButton />
            <PaidNowField />
          </View>
          {hasDeposit && <DepositToggle />}
        </View>
      )}
      <View style={styles.methodRow}>
        <View style={styles.fill}>
          <MethodControl />
        </View>
        <WeighButton />
        {isCheckout && <SuspendButton />}
      </View>
    </>
  );
}

function MethodControl(): JSX.Element {
  const {t} = useTranslation();
  const store = useFormStore();
  const method = useSaleForm(({draft}) => draft.method);
  const isWalkIn = useSaleForm(({draft}) => draft.buyerId === null);
  const segments: Segment<DraftMethod>[] = [
    {value: 'credit', label: t('checkout.payment.credit')},
    {value: 'cash', label: t('terms.method.cash')},
    {value: 'transfer', label: t('terms.method.transfer')},
  ];
  return (
    <SegmentedControl
      label={t('checkout.payment.method')}
      segments={segments.filter(({value}) => !(isWalkIn && value === 'credit'))}
      value={method}
      onChange={value => setMethod(store, value)}
    />
  );
}

function PaidNowField(): JSX.Element {
  const {t} = useTranslation();
  const store = useFormStore();
  const availableDeposit = useAvailableDeposit();
  const text = useSaleForm(
    ({draft}) =>
      draft.tenderedText ??
      formatMoneyInput(calculateDraftAmounts(draft, availableDeposit).paidNow),
  );
  const isFocused = useSaleForm(({focus}) => focus.field === 'tendered');
  const isInvalid = useSaleForm(
    ({error}) => error?.focus?.field === 'tendered',
  );
  return (
    <View style={styles.row}>
      <Text>{t('checkout.payment.paidNow')}</Text>
      <NumberField
        label={t('checkout.payment.paidNow')}
        text={text}
        placeholder="0.00"
        fitLength={10}
        isFocused={isFocused}
        isInvalid={isInvalid}
        onPress={() => focusField(store, {field: 'tendered'})}
        style={styles.paidNow}
      />
    </View>
  );
}

function DepositToggle(): JSX.Element {
  const {t} = useTranslation();
  const store = useFormStore();
  const availableDeposit = useAvailableDeposit();
  const usesDeposit = useSaleForm(({draft}) => draft.usesDeposit);
  const depositUsed = useSaleForm(
    ({draft}) => calculateDraftAmounts(draft, availableDeposit).depositUsed,
  );
  const hasDeposit = availableDeposit > 0;
  return (
    <ToggleRow
      label={t('checkout.payment.useDeposit')}
      isOn={hasDeposit && usesDeposit}
      disabled={!hasDeposit}
      onChange={isOn => setUsesDeposit(store, isOn)}
      valueText={
        hasDeposit ? formatYuan(depositUsed) : t('checkout.payment.noDeposit')
      }
      accessory={
        hasDeposit ? (
          depositUsed > 0 && (
            <Amount
              fen={-depositUsed}
              hasSymbol={false}
              variant="bodyBold"
              color="success"
            />
          )
        ) : (
          <Text variant="caption" color="textMuted">
            {t('checkout.payment.noDeposit')}
          </Text>
        )
      }
    />
  );
}

/** The change to hand back, or else what the sale leaves unpaid. */
function PaymentResult(): JSX.Element {
  const {t} = useTranslation();
  const {outstanding, change} = useDraftAmounts();
  const isWalkIn = useSaleForm(({draft}) => draft.buyerId === null);
  const unpaidLabel = t(
    isWalkIn ? 'checkout.payment.stillDue' : 'checkout.payment.onCredit',
  );
  const label = change > 0 ? t('checkout.payment.change') : unpaidLabel;
  return (
    <View role="group" aria-label={label} style={[styles.row, styles.result]}>
      <Text variant="bodyBold" style={styles.fill}>
        {label}
      </Text>
      <Amount
        fen={change || outstanding}
        variant="subtotal"
        color={outstanding > 0 ? 'danger' : 'text'}
        fitLength={13}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  methodRow: {flexDirection: 'row', gap: spacing.xs},
  fill: {flex: 1},
  paidNow: {minWidth: 140},
  result: {
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.brandBorder,
  },
});
