import {useState, type JSX} from 'react';
import {useTranslation} from 'react-i18next';
import type {Truckload} from '../../api/generated';
import {PickerSheet, type PickerOption} from '../../components/PickerSheet';
import {sanitizeText} from '../../utils/text';
import {useTruckloadList} from '../truckloads/useTruckloadList';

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
  const {truckloads, isIncomplete, error, loadNextPage} = useTruckloadList({
    status: 'all',
    search,
  });
  const lacksSettled =
    isIncomplete &&
    (Boolean(error) || truckloads.every(({status}) => status === 'open'));
  const statusText = t(
    error
      ? 'reports.filters.openTruckloadsOnly'
      : 'reports.filters.loadingTruckloads',
  );
  const options: PickerOption<string | null>[] = truckloads.map(
    ({id, plate, supplier, arrivedOn, status}) => ({
      value: id,
      title: plate,
      subtitle: `${supplier} · ${arrivedOn} · ${t(`truckloads.status.${status}`)}`,
    }),
  );
  if (search === '' || lacksSettled) {
    options.unshift({
      value: null,
      title: t('reports.filters.allTruckloads'),
      subtitle: lacksSettled ? statusText : undefined,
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
      onEndReached={loadNextPage}
      onSelect={selectedId =>
        onSelect(truckloads.find(({id}) => id === selectedId) ?? null)
      }
      onClose={onClose}
    />
  );
}
