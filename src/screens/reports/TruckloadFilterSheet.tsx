import {useState, type JSX} from 'react';
import {useTranslation} from 'react-i18next';
import type {Truckload} from '../../api/generated';
import {PickerSheet, type PickerOption} from '../../components/PickerSheet';
import {useHistoryQuery} from '../../hooks/useHistoryQuery';
import {useLedger} from '../../hooks/useLedger';
import {searchByName} from '../../utils/search';
import {sanitizeText} from '../../utils/text';

interface TruckloadFilterSheetProps {
  truckloadId: string | null;
  onSelect(truckload: Truckload | null): void;
  onClose(): void;
}

/** Lists the cached open truckloads, then the settled ones that the server finds. */
export function TruckloadFilterSheet({
  truckloadId,
  onSelect,
  onClose,
}: TruckloadFilterSheetProps): JSX.Element {
  const {t} = useTranslation();
  const [searchText, setSearchText] = useState('');
  const search = sanitizeText(searchText);
  const openTruckloads = useLedger(view => view.openTruckloads);
  const settledQuery = useHistoryQuery(['truckloadFilter', search], api =>
    api.listTruckloads({
      query: {status: 'settled', search: search || undefined},
    }),
  );
  const truckloads = [
    ...searchByName(
      [...openTruckloads.values()],
      search,
      ({plate, supplier}) => `${plate} ${supplier}`,
    ),
    ...(settledQuery.data ?? []),
  ];
  const statusTexts = {
    pending: t('reports.filters.loadingTruckloads'),
    error: t('reports.filters.openTruckloadsOnly'),
    success: undefined,
  };
  const options: PickerOption<string | null>[] = truckloads.map(
    ({id, plate, supplier, arrivedOn, status}) => ({
      value: id,
      title: plate,
      subtitle: `${supplier} · ${arrivedOn} · ${t(`reports.filters.truckloadStatus.${status}`)}`,
    }),
  );
  if (search === '' || !settledQuery.isSuccess) {
    options.unshift({
      value: null,
      title: t('reports.filters.allTruckloads'),
      subtitle: statusTexts[settledQuery.status],
    });
  }
  return (
    <PickerSheet
      title={t('terms.truckload')}
      options={options}
      value={truckloadId}
      search={{
        placeholder: t('reports.filters.searchTruckloads'),
        value: searchText,
        onChangeText: setSearchText,
      }}
      onSelect={selectedId =>
        onSelect(truckloads.find(({id}) => id === selectedId) ?? null)
      }
      onClose={onClose}
    />
  );
}
