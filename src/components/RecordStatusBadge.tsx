import type {JSX} from 'react';
import {useTranslation} from 'react-i18next';
import type {Tone} from '../constants/colors';
import type {RecordStatus} from '../ledger/recordStatus';
import {Badge} from './Badge';

const BADGES = {
  unpaid: {labelKey: 'terms.saleStatus.unpaid', tone: 'danger'},
  partial: {labelKey: 'terms.saleStatus.partial', tone: 'warning'},
  paid: {labelKey: 'terms.saleStatus.paid', tone: 'success'},
  void: {labelKey: 'terms.saleStatus.void', tone: 'neutral'},
  not_synced: {labelKey: 'terms.notSynced', tone: 'warning'},
  received: {labelKey: 'terms.recordStatus.received', tone: 'success'},
  credited: {labelKey: 'terms.recordStatus.credited', tone: 'brand'},
  refunded: {labelKey: 'terms.recordStatus.refunded', tone: 'brand'},
} as const satisfies Record<RecordStatus, {labelKey: string; tone: Tone}>;

export function RecordStatusBadge({
  status,
}: {
  status: RecordStatus;
}): JSX.Element {
  const {t} = useTranslation();
  return (
    <Badge label={t(BADGES[status].labelKey)} tone={BADGES[status].tone} />
  );
}
