import type {JSX} from 'react';
import {useTranslation} from 'react-i18next';
import type {Truckload} from '../../api/generated';
import {Badge} from '../../components/Badge';
import {RecordStatusBadge} from '../../components/RecordStatusBadge';
import {isPendingRow} from '../../ledger/pendingEntries';

export function TruckloadStatusBadge({
  truckload,
}: {
  truckload: Truckload;
}): JSX.Element {
  const {t} = useTranslation();
  return isPendingRow(truckload) ? (
    <RecordStatusBadge status="not_synced" />
  ) : (
    <Badge
      label={t(`truckloads.status.${truckload.status}`)}
      tone={truckload.status === 'open' ? 'success' : 'neutral'}
    />
  );
}
