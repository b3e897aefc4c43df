import {useState, type JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {useLayout} from '../../../hooks/useLayout';
import {isOpeningDebtEdit} from '../../../ledger/saleCorrection';
import {correctBuyer} from '../../../store/saleFormActions';
import {BuyerPickerSheet} from '../../common/BuyerPickerSheet';
import {useCorrection, useFormStore, useSaleForm} from '../useSaleForm';

/** Chooses the buyer of a correction, which has no buyer pane. */
export function ChangeBuyerButton(): JSX.Element {
  const {t} = useTranslation();
  const {isPhone} = useLayout();
  const store = useFormStore();
  const buyerId = useSaleForm(({draft}) => draft.buyerId ?? null);
  const allowsWalkIn = !isOpeningDebtEdit(useCorrection());
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        label={t('checkout.buyers.change')}
        icon="account-switch-outline"
        isIconOnly={isPhone}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <BuyerPickerSheet
          buyerId={buyerId}
          nullOptionTitle={allowsWalkIn ? t('terms.walkInBuyer') : undefined}
          onSelect={nextBuyerId => correctBuyer(store, nextBuyerId)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
