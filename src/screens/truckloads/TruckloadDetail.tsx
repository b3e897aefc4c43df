import type {JSX} from 'react';
import {useTranslation} from 'react-i18next';
import type {Truckload} from '../../api/generated';
import {EmptyState} from '../../components/EmptyState';
import {QueryFallback} from '../common/QueryFallback';
import {NetAmountBar} from './NetAmountBar';
import {TruckloadHeader} from './TruckloadHeader';
import {TruckloadPanels} from './TruckloadPanels';
import {useTruckload} from './useTruckload';

interface TruckloadDetailProps {
  /** Must also be the element's `key`, because the state belongs to one truckload. */
  truckloadId: string;
  listedTruckload?: Truckload;
  onDeleted(): void;
}

export function TruckloadDetail({
  truckloadId,
  listedTruckload,
  onDeleted,
}: TruckloadDetailProps): JSX.Element {
  const {t} = useTranslation();
  const {truckload, isDeleted, error, reload} = useTruckload(
    truckloadId,
    listedTruckload,
  );
  if (isDeleted) {
    return (
      <EmptyState
        icon="truck-remove-outline"
        tone="neutral"
        title={t('truckloads.deleted')}
        actions={[{label: t('common.close'), onPress: onDeleted}]}
      />
    );
  }
  if (!truckload) {
    return <QueryFallback error={error} onRetry={reload} />;
  }
  return (
    <>
      <TruckloadHeader truckload={truckload} onDeleted={onDeleted} />
      <TruckloadPanels truckload={truckload} />
      <NetAmountBar truckload={truckload} />
    </>
  );
}
