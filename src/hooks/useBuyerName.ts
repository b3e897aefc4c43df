import {useTranslation} from 'react-i18next';
import {useBuyer} from './useLedger';

/** A null `buyerId` is the walk-in buyer, and an undefined one has not been chosen. */
export function useBuyerName(buyerId: string | null | undefined): string {
  const {t} = useTranslation();
  const buyer = useBuyer(buyerId);
  if (buyerId === undefined) {
    return t('checkout.buyers.notChosen');
  }
  return buyerId === null ? t('terms.walkInBuyer') : (buyer?.name ?? '');
}
