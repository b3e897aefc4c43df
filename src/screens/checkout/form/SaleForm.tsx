import type {JSX, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {EmptyState} from '../../../components/EmptyState';
import {colors} from '../../../constants/colors';
import {sizes, spacing} from '../../../constants/spacing';
import {isOpeningDebtEdit} from '../../../ledger/saleCorrection';
import {useCheckoutLayout} from '../useCheckoutLayout';
import {
  useAvailableDeposit,
  useCorrection,
  useIsPaymentExpanded,
} from '../useSaleForm';
import {BuyerStrip} from './BuyerStrip';
import {DismissibleNotice} from './DismissibleNotice';
import {FormNotice} from './FormNotice';
import {FormToolbar} from './FormToolbar';
import {LineList} from './LineList';
import {PhonePayment, TabletPayment} from './Payment';
import {ProductTiles} from './ProductTiles';
import {SaleKeypad} from './SaleKeypad';
import {SaleTotalBar} from './SaleTotalBar';
import {TruckloadChips, TruckloadSelect} from './TruckloadChoices';

interface SaleFormProps {
  /** A warning about the draft's initial values. */
  notice?: string;
  saveControls: ReactNode;
}

/** Arranges the form. It reads no typed value, so a key press renders only the parts that change. */
export function SaleForm({notice, saveControls}: SaleFormProps): JSX.Element {
  const {t} = useTranslation();
  const {isPhone, isLandscape, isShort, paymentPaneWidth, keyHeight} =
    useCheckoutLayout();
  const isTotalOnly = isOpeningDebtEdit(useCorrection());
  const isPortraitTablet = !isPhone && !isLandscape;
  const isShortPhone = isPhone && isShort;
  const isPaymentExpanded = useIsPaymentExpanded();
  const hasDeposit = useAvailableDeposit() > 0;
  // Each row of the expanded payment hides one row above the lines, so that two lines stay visible.
  const paymentRowCount = hasDeposit ? 2 : 1;
  const hiddenRowCount =
    (isShortPhone ? 1 : 0) + (isPaymentExpanded ? paymentRowCount : 0);
  const hasTruckloadRow = hiddenRowCount < 1;
  const hasBuyerRow = hiddenRowCount < 2;
  const hasProductRow = hiddenRowCount < 3;

  const isDense = keyHeight === sizes.touchTarget;
  const gapStyle = isDense ? styles.smallGap : styles.gap;
  return (
    <View
      role="form"
      aria-label={t('terms.recordType.sale')}
      style={styles.form}>
      {hasBuyerRow && (
        <BuyerStrip
          accessory={isShortPhone && !isTotalOnly && <TruckloadSelect />}
        />
      )}
      <View style={[styles.fill, isLandscape && styles.row]}>
        <View style={styles.fill}>
          {isTotalOnly ? (
            <EmptyState
              icon="book-open-outline"
              title={t('terms.openingDebt')}
              message={t('checkout.correction.openingDebtHint')}
            />
          ) : (
            <>
              {hasTruckloadRow && <TruckloadChips />}
              {hasProductRow && (
                <DismissibleNotice message={isPhone ? notice : undefined}>
                  <ProductTiles />
                </DismissibleNotice>
              )}
              <LineList />
            </>
          )}
          <FormNotice fallbackMessage={isPhone ? undefined : notice} />
          {!isPhone && !isTotalOnly && <FormToolbar />}
          <SaleTotalBar isExpandable={isPhone && !isTotalOnly} />
        </View>
        <View
          style={[
            styles.paymentPane,
            gapStyle,
            isPhone && (isDense ? styles.densePhonePane : styles.phonePane),
            isPortraitTablet && styles.portraitPane,
            isLandscape && [styles.landscapePane, {width: paymentPaneWidth}],
          ]}>
          {isPhone && !isTotalOnly && <PhonePayment />}
          {!isPhone && !isTotalOnly && (
            <ScrollView
              style={styles.fill}
              contentContainerStyle={[
                gapStyle,
                isPortraitTablet && styles.portraitPayment,
              ]}>
              <TabletPayment />
            </ScrollView>
          )}
          <View style={[gapStyle, isPortraitTablet && styles.portraitKeys]}>
            <SaleKeypad keyHeight={keyHeight} hasNextKey={!isTotalOnly} />
            {saveControls}
          </View>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  form: {flex: 1, overflow: 'hidden', backgroundColor: colors.surface},
  fill: {flex: 1},
  row: {flexDirection: 'row'},
  gap: {gap: spacing.sm},
  smallGap: {gap: spacing.xs},
  paymentPane: {
    justifyContent: 'center',
    padding: spacing.md,
    backgroundColor: colors.background,
  },
  phonePane: {paddingVertical: spacing.sm},
  densePhonePane: {paddingVertical: spacing.xs},
  portraitPane: {flexDirection: 'row', gap: spacing.lg},
  portraitPayment: {
    flexGrow: 1,
    justifyContent: 'space-between',
    paddingBottom: spacing.md,
  },
  portraitKeys: {width: '52%'},
  landscapePane: {borderLeftWidth: 1, borderColor: colors.divider},
});
