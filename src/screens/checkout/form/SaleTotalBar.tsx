import type {JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../../components/Button';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {TotalBar} from '../../../components/TotalBar';
import {Touchable} from '../../../components/Touchable';
import {sizes, spacing} from '../../../constants/spacing';
import {calculateDraftAdjustment} from '../../../ledger/draftAmounts';
import {formatYuan} from '../../../ledger/money';
import {
  focusField,
  focusNextField,
  resetTotal,
} from '../../../store/saleFormActions';
import {useCheckoutLayout} from '../useCheckoutLayout';
import {
  useDraftAmounts,
  useFormStore,
  useIsPaymentExpanded,
  useSaleForm,
} from '../useSaleForm';
import {TotalField} from './TotalField';

/** In fen. Beside a total this long, the payment summary fits only at its smallest size. */
const MIN_LONG_TOTAL = 1_000_000;

/** `isExpandable` adds the control that shows the phone's payment fields. */
export function SaleTotalBar({
  isExpandable,
}: {
  isExpandable: boolean;
}): JSX.Element {
  const {t} = useTranslation();
  const {isPhone, isShort} = useCheckoutLayout();
  const store = useFormStore();
  const isOverridden = useSaleForm(
    ({draft}) => calculateDraftAdjustment(draft) !== null,
  );
  const isCompact = isPhone || isShort;
  return (
    <TotalBar style={[styles.bar, isCompact && styles.compactBar]}>
      <TotalField isCompact={isCompact} />
      {isOverridden && (
        <Button
          label={t('checkout.total.reset')}
          icon="restore"
          isIconOnly
          variant="inversePlain"
          onPress={() => resetTotal(store)}
        />
      )}
      {isExpandable && <PaymentExpander />}
      {isCompact && !isExpandable && <PaymentSummary />}
    </TotalBar>
  );
}

function PaymentExpander(): JSX.Element {
  const {t} = useTranslation();
  const store = useFormStore();
  const isExpanded = useIsPaymentExpanded();
  const hasNote = useSaleForm(({draft}) => draft.note !== '');
  const steps = usePaymentSteps();
  return (
    <Touchable
      aria-label={t('checkout.payment.details')}
      accessibilityValue={{text: steps.join(t('common.listSeparator'))}}
      aria-expanded={isExpanded}
      onPress={() =>
        isExpanded
          ? focusNextField(store)
          : focusField(store, {field: 'tendered'})
      }
      style={styles.expander}>
      <PaymentSummary placeholder={t('checkout.payment.details')} />
      {hasNote && <Icon name="note-text-outline" size={18} color="onBrand" />}
      <Icon
        name={isExpanded ? 'chevron-down' : 'chevron-up'}
        size={24}
        color="onBrand"
      />
    </Touchable>
  );
}

/** Describes the last two steps of deposit, payment, and debt or change. */
function usePaymentSteps(): string[] {
  const {t} = useTranslation();
  const {depositUsed, paidNow, outstanding, change} = useDraftAmounts();
  return (
    [
      {labelKey: 'depositUsed', fen: depositUsed},
      {labelKey: 'paid', fen: paidNow},
      {labelKey: 'owes', fen: outstanding},
      {labelKey: 'changeDue', fen: change},
    ] as const
  )
    .filter(({fen}) => fen > 0)
    .slice(-2)
    .map(({labelKey, fen}) =>
      t(`checkout.payment.${labelKey}`, {amount: formatYuan(fen)}),
    );
}

/** The last step is emphasized. */
function PaymentSummary({placeholder}: {placeholder?: string}): JSX.Element {
  const steps = usePaymentSteps();
  const hasLongAmount = useDraftAmounts().total >= MIN_LONG_TOTAL;
  const lastVariant = hasLongAmount ? 'captionBold' : 'bodyBold';
  return (
    <View style={styles.summary}>
      {steps.length === 0 && (
        <Text variant="caption" color="onBrandMuted" align="right">
          {placeholder}
        </Text>
      )}
      {steps.map((step, index) => {
        const isLast = index === steps.length - 1;
        return (
          <Text
            key={index}
            variant={isLast ? lastVariant : 'caption'}
            allowFontScaling={!hasLongAmount}
            color={isLast ? 'accent' : 'onBrandMuted'}
            align="right">
            {step}
          </Text>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {gap: 0, paddingRight: spacing.sm},
  compactBar: {minHeight: 0, paddingLeft: spacing.xs, paddingVertical: 2},
  expander: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
  },
  summary: {flex: 1, paddingRight: spacing.xs},
});
