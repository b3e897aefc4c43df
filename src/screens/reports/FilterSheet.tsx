import type {JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {DateRangeSheet} from '../../components/DateRangeSheet';
import {SelectField} from '../../components/SelectField';
import {Sheet} from '../../components/Sheet';
import {useToday} from '../../hooks/useToday';
import {BuyerPickerSheet} from '../common/BuyerPickerSheet';
import {ClerkFilterSheet} from './ClerkFilterSheet';
import {ReceiptLookupSheet} from './ReceiptLookupSheet';
import type {ReportFilterProps} from './reportCriteria';
import {TruckloadFilterSheet} from './TruckloadFilterSheet';
import {useCriterionFields, type CriterionName} from './useCriterionFields';

export type FilterSheetName = CriterionName | 'criteria' | 'dates' | 'lookup';

interface FilterSheetProps extends ReportFilterProps {
  name: FilterSheetName;
  onOpen(name: FilterSheetName): void;
  onClose(): void;
}

/** The sheet behind one control of the filter strip. */
export function FilterSheet({
  name,
  dates,
  criteria,
  onDatesChange,
  onCriteriaChange,
  onOpen,
  onClose,
}: FilterSheetProps): JSX.Element {
  const {t} = useTranslation();
  const today = useToday();
  const fields = useCriterionFields(criteria);
  switch (name) {
    case 'criteria':
      return (
        <Sheet title={t('reports.filters.title')} onClose={onClose}>
          {fields.map(field => (
            <SelectField
              key={field.name}
              label={field.label}
              value={field.value}
              icon={field.icon}
              onPress={() => onOpen(field.name)}
            />
          ))}
        </Sheet>
      );
    case 'dates':
      return (
        <DateRangeSheet
          selection={dates}
          today={today}
          onSelect={onDatesChange}
          onClose={onClose}
        />
      );
    case 'buyer':
      return (
        <BuyerPickerSheet
          buyerId={criteria.buyerId}
          nullOptionTitle={t('reports.filters.allBuyers')}
          onSelect={buyerId => onCriteriaChange({...criteria, buyerId})}
          onClose={onClose}
        />
      );
    case 'clerk':
      return (
        <ClerkFilterSheet
          clerkId={criteria.clerkId}
          onSelect={clerkId => onCriteriaChange({...criteria, clerkId})}
          onClose={onClose}
        />
      );
    case 'truckload':
      return (
        <TruckloadFilterSheet
          truckloadId={criteria.truckload?.id ?? null}
          onSelect={truckload => onCriteriaChange({...criteria, truckload})}
          onClose={onClose}
        />
      );
    case 'lookup':
      return <ReceiptLookupSheet onClose={onClose} />;
  }
}
