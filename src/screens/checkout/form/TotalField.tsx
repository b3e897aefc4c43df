import type {JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Amount} from '../../../components/Amount';
import {calculateFontSize} from '../../../components/calculateFontSize';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {colors} from '../../../constants/colors';
import {radii, sizes, spacing} from '../../../constants/spacing';
import {
  calculateDraftAdjustment,
  calculateDraftTotal,
} from '../../../ledger/draftAmounts';
import {
  formatSignedMoney,
  formatTypedYuan,
  formatYuan,
} from '../../../ledger/money';
import {focusField} from '../../../store/saleFormActions';
import {useFormStore, useSaleForm} from '../useSaleForm';

/** The total as a keypad field on the navy bar. A compact one has its caption above it. */
export function TotalField({isCompact}: {isCompact: boolean}): JSX.Element {
  const {t} = useTranslation();
  const store = useFormStore();
  const total = useSaleForm(({draft}) => calculateDraftTotal(draft));
  const isFocused = useSaleForm(({focus}) => focus.field === 'total');
  const typedText = useSaleForm(({draft, isSelected}) =>
    isFocused && !isSelected ? draft.totalText : '',
  );
  const variant = isCompact ? 'subtotal' : 'total';
  const fitLength = isCompact ? 10 : 13;
  const typedTotal = formatTypedYuan(typedText);
  return (
    <Touchable
      aria-label={`${t('terms.total')} ${formatYuan(total)}`}
      onPress={() => focusField(store, {field: 'total'})}
      style={isCompact ? styles.stackedField : styles.rowField}>
      <TotalCaption isCompact={isCompact} />
      <View
        style={[
          styles.value,
          !isCompact && styles.largeValue,
          isFocused && styles.focusedValue,
        ]}>
        {typedText ? (
          <Text
            variant={variant}
            style={{
              fontSize: calculateFontSize(variant, typedTotal, fitLength),
            }}>
            {typedTotal}
          </Text>
        ) : (
          <Amount
            fen={total}
            variant={variant}
            color={isFocused ? 'text' : 'onBrand'}
            fitLength={fitLength}
          />
        )}
        {!isFocused && (
          <Icon
            name="pencil-outline"
            size={isCompact ? 16 : 22}
            color="accent"
          />
        )}
      </View>
    </Touchable>
  );
}

function TotalCaption({isCompact}: {isCompact: boolean}): JSX.Element {
  const {t} = useTranslation();
  const lineCount = useSaleForm(({draft}) => draft.lines.length);
  const adjustment = useSaleForm(({draft}) => calculateDraftAdjustment(draft));
  const isTotalReset = useSaleForm(state => state.isTotalReset);

  function describeStatus(): string | undefined {
    if (adjustment !== null) {
      const amount = formatSignedMoney(adjustment);
      return t('checkout.total.adjusted', {amount});
    }
    return isTotalReset ? t('checkout.total.recalculated') : undefined;
  }

  const status = describeStatus();
  const title =
    lineCount === 0
      ? t('terms.lumpTotal')
      : `${t('terms.total')} · ${t('checkout.lines.count', {count: lineCount})}`;
  return (
    <View style={isCompact ? styles.stackedCaption : styles.rowCaption}>
      {!(isCompact && status) && (
        <Text
          variant={isCompact ? 'caption' : 'rowTitle'}
          color={isCompact ? 'onBrandMuted' : 'onBrand'}>
          {title}
        </Text>
      )}
      {status !== undefined && (
        <Text variant="captionBold" color="accent">
          {status}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  rowField: {flex: 1, flexDirection: 'row', alignItems: 'center'},
  stackedField: {minWidth: 112, paddingBottom: 2},
  rowCaption: {flex: 1},
  stackedCaption: {paddingLeft: spacing.sm},
  value: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.control,
  },
  largeValue: {
    minWidth: 180,
    minHeight: sizes.touchTarget,
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
  focusedValue: {backgroundColor: colors.accentTint},
});
