import {useNavigation} from '@react-navigation/native';
import {useState, type JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {useDisabledReason} from '../../hooks/useDisabledReason';
import {useHistoryQuery} from '../../hooks/useHistoryQuery';
import {useLedger} from '../../hooks/useLedger';
import type {SectionNavigation} from '../../navigation/types';
import type {LedgerRecord} from '../../types/ledger';
import {FieldRow} from './FieldRow';
import {TruckloadDialog} from './TruckloadDialog';

interface TruckloadFieldProps {
  truckloadId: string | null;
  /** Adds the button that moves this sale to another truckload. */
  editableSale?: LedgerRecord;
}

export function TruckloadField({
  truckloadId,
  editableSale,
}: TruckloadFieldProps): JSX.Element {
  const {t} = useTranslation();
  const navigation = useNavigation<SectionNavigation>();
  const disabledReason = useDisabledReason('connection');
  const label = useTruckloadLabel(truckloadId);
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <FieldRow
        label={t('terms.truckload')}
        value={label}
        onPress={
          truckloadId
            ? () => navigation.push('TruckloadDetail', {truckloadId})
            : undefined
        }
        editAction={
          editableSale && {
            label: t('records.fields.changeTruckload'),
            disabled: disabledReason !== undefined,
            accessibilityHint: disabledReason,
            onPress: () => setIsEditing(true),
          }
        }
      />
      {isEditing && editableSale && (
        <TruckloadDialog
          sale={editableSale}
          initialTruckloadId={truckloadId}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}

function useTruckloadLabel(linkedId: string | null): string {
  const {t} = useTranslation();
  const truckloadId = linkedId ?? '';
  const openTruckload = useLedger(view => view.openTruckloads.get(truckloadId));
  const query = useHistoryQuery(
    ['truckload', truckloadId],
    api => api.getTruckload({path: {truckloadId}}),
    {
      enabled: linkedId !== null && !openTruckload,
    },
  );
  if (linkedId === null) {
    return t('records.fields.none');
  }
  return (
    (openTruckload ?? query.data)?.plate ?? t('records.fields.settledTruckload')
  );
}
