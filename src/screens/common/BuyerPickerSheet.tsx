import {useMemo, useState, type JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {PickerSheet, type PickerOption} from '../../components/PickerSheet';
import {useActiveBuyers, useBuyerSearch} from '../../hooks/useBuyerSearch';
import {formatPhone} from '../../utils/text';

interface BuyerPickerSheetProps {
  buyerId: string | null;
  /** Adds a first option that selects null, such as "All buyers" or "Walk-in". */
  nullOptionTitle?: string;
  onSelect(buyerId: string | null): void;
  onClose(): void;
}

export function BuyerPickerSheet({
  buyerId,
  nullOptionTitle,
  onSelect,
  onClose,
}: BuyerPickerSheetProps): JSX.Element {
  const {t} = useTranslation();
  const [query, setQuery] = useState('');
  const buyers = useBuyerSearch(useActiveBuyers(), query);
  const firstTitle = query === '' ? nullOptionTitle : undefined;
  const options = useMemo((): PickerOption<string | null>[] => {
    const buyerOptions = buyers.map(({id, name, phone}) => ({
      value: id,
      title: name,
      subtitle: phone ? formatPhone(phone) : undefined,
    }));
    return firstTitle
      ? [{value: null, title: firstTitle}, ...buyerOptions]
      : buyerOptions;
  }, [buyers, firstTitle]);
  return (
    <PickerSheet
      title={t('terms.buyer')}
      options={options}
      value={buyerId}
      search={{
        placeholder: t('common.searchBuyers'),
        value: query,
        onChangeText: setQuery,
      }}
      onSelect={onSelect}
      onClose={onClose}
    />
  );
}
