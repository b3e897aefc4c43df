import type {JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../../components/Button';
import {showToast} from '../../../components/Toast';
import {spacing} from '../../../constants/spacing';
import {describeError} from '../../../hooks/useErrorMessage';
import {useLayout} from '../../../hooks/useLayout';
import {useIsPrintEnabled, usePrintAfterSave} from '../../../hooks/usePrinting';
import {useBusinessServices} from '../../../hooks/useServices';
import {formatYuan} from '../../../ledger/money';
import {PrintToggle} from '../../printing/PrintToggle';
import {useBuyerName, useDraftValidation, useSaleForm} from '../useSaleForm';

/** The print toggle and Save. Save is disabled without a buyer, which absorbs a late second tap. */
export function SaveControls(): JSX.Element {
  const {t} = useTranslation();
  const {isLandscape, isShort} = useLayout();
  const {checkout} = useBusinessServices();
  const buyerId = useSaleForm(({draft}) => draft.buyerId);
  const name = useBuyerName(buyerId);
  const validateDraft = useDraftValidation();
  const printAfterSave = usePrintAfterSave();
  const saveLabel = t(
    useIsPrintEnabled() ? 'checkout.saveAndPrint' : 'common.save',
  );
  const isStacked = isLandscape && !isShort;

  function saveSale(): void {
    const sale = checkout.store.getState().isSaving
      ? undefined
      : validateDraft();
    if (!sale) {
      return;
    }
    const message = t(
      sale.change > 0 ? 'checkout.savedWithChange' : 'checkout.saved',
      {
        name,
        amount: formatYuan(sale.request.total),
        change: formatYuan(sale.change),
      },
    );
    checkout.saveSale(sale.request).then(
      record => {
        showToast(message);
        printAfterSave(record);
      },
      error => showToast(describeError(error, t), 'error'),
    );
  }

  return (
    <View style={!isStacked && styles.row}>
      <PrintToggle isIconOnly={!isStacked} />
      <Button
        label={buyerId === undefined ? t('checkout.buyers.choose') : saveLabel}
        variant="commit"
        isLarge={!isShort}
        disabled={buyerId === undefined}
        onPress={saveSale}
        style={!isStacked && styles.fill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  fill: {flex: 1},
});
