import type {JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {showToast} from '../../../components/Toast';
import {spacing} from '../../../constants/spacing';
import {useBuyerName} from '../../../hooks/useBuyerName';
import {useLayout} from '../../../hooks/useLayout';
import {useIsPrintEnabled, usePrintAfterSave} from '../../../hooks/usePrinting';
import {useBusinessServices} from '../../../hooks/useServices';
import {formatYuan} from '../../../ledger/money';
import {PrintToggle} from '../../printing/PrintToggle';
import {useDraftValidation, useSaleForm} from '../useSaleForm';
import {SaveButton} from './SaveButton';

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
    checkout.saveSale(sale.request, record => {
      showToast(message);
      printAfterSave(record);
    });
  }

  return (
    <View style={!isStacked && styles.row}>
      <PrintToggle isIconOnly={!isStacked} />
      <SaveButton
        label={saveLabel}
        disabledReason={
          buyerId === undefined ? t('checkout.buyers.choose') : undefined
        }
        onPress={saveSale}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
});
