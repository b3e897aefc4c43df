import {useTranslation} from 'react-i18next';
import {findBuyer} from '../store/ledgerStore';
import {useLedgerState} from './useLedger';

/** A null `buyerId` is the walk-in buyer, and an undefined one has not been chosen. */
export function useBuyerName(buyerId: string | null | undefined): string {
  const {t} = useTranslation();
  const name = useLedgerState(state => findBuyer(state, buyerId)?.name);
  if (buyerId === undefined) {
    return t('checkout.buyers.notChosen');
  }
  return buyerId === null ? t('terms.walkInBuyer') : (name ?? '');
}
