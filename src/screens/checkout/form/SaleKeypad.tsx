import {useCallback, type JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {Keypad} from '../../../components/Keypad';
import {focusNextField, pressKey} from '../../../store/saleFormActions';
import type {KeypadKey} from '../../../utils/keypadInput';
import {useAvailableDeposit, useFormStore, useSaleForm} from '../useSaleForm';

interface SaleKeypadProps {
  keyHeight: number;
  hasNextKey: boolean;
}

export function SaleKeypad({
  keyHeight,
  hasNextKey,
}: SaleKeypadProps): JSX.Element {
  const {t} = useTranslation();
  const store = useFormStore();
  const availableDeposit = useAvailableDeposit();
  // Only paid now depends on the deposit, so choosing a buyer does not render the keys again.
  const paidNowDeposit = useSaleForm(({focus}) =>
    focus.field === 'tendered' ? availableDeposit : 0,
  );
  const handleKeyPress = useCallback(
    (key: KeypadKey) => pressKey(store, key, paidNowDeposit),
    [store, paidNowDeposit],
  );
  const handleNextPress = useCallback(() => focusNextField(store), [store]);
  return (
    <Keypad
      keyHeight={keyHeight}
      onKeyPress={handleKeyPress}
      actionLabel={hasNextKey ? t('checkout.next') : undefined}
      onActionPress={handleNextPress}
    />
  );
}
