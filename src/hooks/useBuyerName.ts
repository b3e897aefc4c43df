import {useTranslation} from 'react-i18next';
import {useBuyer} from './useLedger';

/** A null `buyerId` is the walk-in buyer. */
export function useBuyerName(buyerId: string | null | undefined): string {
  const {t} = useTranslation();
  const buyer = useBuyer(buyerId);
  return buyerId === null ? t('terms.walkInBuyer') : (buyer?.name ?? '');
}
