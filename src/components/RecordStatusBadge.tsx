import type {JSX} from 'react';
import {useTranslation} from 'react-i18next';
import type {SaleStatus} from '../api/generated';
import type {Tone} from '../constants/colors';
import type {DisplayRecord} from '../types/ledger';
import {Badge} from './Badge';

export type RecordStatus =
  SaleStatus | 'not_synced' | 'received' | 'credited' | 'refunded';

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

const STATUSES_BY_TYPE = {
  repayment: 'received',
  deposit: 'received',
  credit_note: 'credited',
  deposit_refund: 'refunded',
} as const;

export function getRecordStatus(record: DisplayRecord): RecordStatus {
  if (record.receiptNo === null) {
    return 'not_synced';
  }
  if (record.voided) {
    return 'void';
  }
  return record.type === 'sale' ? record.status : STATUSES_BY_TYPE[record.type];
}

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
