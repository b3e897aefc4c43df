import {useState, type JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {PickerSheet, type PickerOption} from '../../components/PickerSheet';
import {usePagedItems} from '../../components/usePagedItems';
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
  const {pagedItems, addPage} = usePagedItems(buyers);
  const options: PickerOption<string | null>[] = pagedItems.map(
    ({id, name, phone}) => ({
      value: id,
      title: name,
      subtitle: phone ? formatPhone(phone) : undefined,
    }),
  );
  if (nullOptionTitle && query === '') {
    options.unshift({value: null, title: nullOptionTitle});
  }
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
      onEndReached={addPage}
      onSelect={onSelect}
      onClose={onClose}
    />
  );
}
