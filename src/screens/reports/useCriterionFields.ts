import {useTranslation} from 'react-i18next';
import type {IconName} from '../../components/Icon';
import {useBuyer, useMember} from '../../hooks/useLedger';
import type {ReportCriteria} from './reportCriteria';

export type CriterionName = 'buyer' | 'clerk' | 'truckload';

interface CriterionField {
  name: CriterionName;
  label: string;
  icon: IconName;
  value: string;
  isActive: boolean;
}

/** Returns how each criterion reads, in the tablet's strip and in the phone's Filters sheet. */
export function useCriterionFields({
  buyerId,
  clerkId,
  truckload,
}: ReportCriteria): CriterionField[] {
  const {t} = useTranslation();
  const buyer = useBuyer(buyerId);
  const clerk = useMember(clerkId);
  return [
    {
      name: 'buyer',
      label: t('terms.buyer'),
      icon: 'account-outline',
      value: buyer?.name ?? t('reports.filters.allBuyers'),
      isActive: buyerId !== null,
    },
    {
      name: 'clerk',
      label: t('terms.clerk'),
      icon: 'badge-account-outline',
      value: clerk?.displayName ?? t('reports.filters.allClerks'),
      isActive: clerkId !== null,
    },
    {
      name: 'truckload',
      label: t('terms.truckload'),
      icon: 'truck-outline',
      value: truckload?.plate ?? t('reports.filters.allTruckloads'),
      isActive: truckload !== null,
    },
  ];
}
