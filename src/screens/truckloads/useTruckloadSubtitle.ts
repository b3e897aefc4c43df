import {useTranslation} from 'react-i18next';
import type {Truckload} from '../../api/generated';
import {useLanguage} from '../../hooks/useLanguage';
import {useToday} from '../../hooks/useToday';
import {formatArrivalDate} from '../../utils/truckloadText';

/** Returns the supplier and the arrival date as one line. */
export function useTruckloadSubtitle({supplier, arrivedOn}: Truckload): string {
  const {t} = useTranslation();
  const date = formatArrivalDate(arrivedOn, useToday(), useLanguage());
  return t('truckloads.supplierAndArrival', {supplier, date});
}
