import type {JSX, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {EmptyState} from '../../../components/EmptyState';
import {colors} from '../../../constants/colors';
import {spacing} from '../../../constants/spacing';
import {isOpeningDebtEdit} from '../../../ledger/saleCorrection';
import {useCheckoutLayout} from '../useCheckoutLayout';
import {useCorrection} from '../useSaleForm';
import {BuyerStrip} from './BuyerStrip';
import {FormNotice} from './FormNotice';
import {FormToolbar} from './FormToolbar';
import {LineList} from './LineList';
import {PhonePayment, TabletPayment} from './Payment';
import {ProductTiles} from './ProductTiles';
import {SaleKeypad} from './SaleKeypad';
import {SaleTotalBar} from './SaleTotalBar';
import {TruckloadChips, TruckloadSelect} from './TruckloadChoices';

interface SaleFormProps {
  /** Shown below the lines while the draft has no problem of its own. */
  notice?: string;
  saveControls: ReactNode;
}

/** Arranges the form. It reads no draft state, so a key press renders only the parts that change. */
export function SaleForm({notice, saveControls}: SaleFormProps): JSX.Element {
  const {t} = useTranslation();
  const {isPhone, isLandscape, isShort, paymentPaneWidth, keyHeight} =
    useCheckoutLayout();
  const isTotalOnly = isOpeningDebtEdit(useCorrection());
  const isPortraitTablet = !isPhone && !isLandscape;
  const hasTruckloadRow = !(isPhone && isShort);

  const gapStyle = isShort ? styles.smallGap : styles.gap;
  return (
    <View
      role="form"
      aria-label={t('terms.recordType.sale')}
      style={styles.form}>
      <BuyerStrip
        accessory={!hasTruckloadRow && !isTotalOnly && <TruckloadSelect />}
      />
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
              <ProductTiles />
              <LineList />
            </>
          )}
          <FormNotice fallbackMessage={notice} />
          {!isPhone && !isTotalOnly && <FormToolbar />}
          <SaleTotalBar isExpandable={isPhone && !isTotalOnly} />
        </View>
        <View
          style={[
            styles.paymentPane,
            gapStyle,
            isPhone && (isShort ? styles.shortPhonePane : styles.phonePane),
            isPortraitTablet && styles.portraitPane,
            isLandscape && [styles.landscapePane, {width: paymentPaneWidth}],
          ]}>
          {isPhone ? (
            !isTotalOnly && <PhonePayment />
          ) : (
            <ScrollView style={styles.fill} contentContainerStyle={gapStyle}>
              {!isTotalOnly && <TabletPayment />}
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
  paymentPane: {padding: spacing.md, backgroundColor: colors.background},
  phonePane: {paddingVertical: spacing.sm},
  shortPhonePane: {paddingVertical: spacing.xs},
  portraitPane: {flexDirection: 'row', gap: spacing.lg},
  portraitKeys: {width: '52%'},
  landscapePane: {borderLeftWidth: 1, borderColor: colors.divider},
});
