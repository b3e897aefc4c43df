import {useNavigation} from '@react-navigation/native';
import {useState, type JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {useBuyerName} from '../../hooks/useBuyerName';
import {useDisabledReason} from '../../hooks/useDisabledReason';
import {useMember} from '../../hooks/useLedger';
import {useAppServices} from '../../hooks/useServices';
import type {SectionNavigation} from '../../navigation/types';
import type {DisplayRecord, LedgerRecord} from '../../types/ledger';
import {formatDateTime} from '../../utils/dates';
import {getDeviceCode} from '../../utils/ids';
import {FieldRow} from './FieldRow';
import {NoteDialog} from './NoteDialog';
import {TruckloadField} from './TruckloadField';

interface RecordFieldsCardProps {
  record: DisplayRecord;
  /** The server's copy, without which nothing can be changed. */
  postedRecord: LedgerRecord | undefined;
}

export function RecordFieldsCard({
  record,
  postedRecord,
}: RecordFieldsCardProps): JSX.Element {
  const {t} = useTranslation();
  const navigation = useNavigation<SectionNavigation>();
  const currentDeviceId = useAppServices().deviceId;
  const {buyerId, deviceId, provisionalNo} = record;
  const buyerName = useBuyerName(buyerId);
  const clerk = useMember(record.createdBy);
  const noteDisabledReason = useDisabledReason('owner', 'connection');
  const [isEditingNote, setIsEditingNote] = useState(false);
  const editableRecord = record.voided ? undefined : postedRecord;

  function describeDevice(id: string): string {
    const deviceCode = getDeviceCode(id);
    return id === currentDeviceId
      ? t('records.fields.thisDevice', {deviceCode})
      : deviceCode;
  }

  return (
    <Card title={t('records.fields.title')}>
      <FieldRow
        label={t('terms.buyer')}
        value={buyerName}
        onPress={
          buyerId ? () => navigation.push('BuyerDetail', {buyerId}) : undefined
        }
      />
      {record.type === 'sale' && !record.isOpening && (
        <TruckloadField
          truckloadId={record.truckloadId}
          editableSale={editableRecord}
        />
      )}
      {record.type === 'credit_note' && (
        <>
          <FieldRow label={t('terms.reason')} value={record.reason} />
          {record.truckloadId !== null && (
            <TruckloadField truckloadId={record.truckloadId} />
          )}
        </>
      )}
      <FieldRow
        label={t('records.fields.time')}
        value={formatDateTime(record.createdAt)}
      />
      <FieldRow label={t('terms.clerk')} value={clerk?.displayName ?? ''} />
      {deviceId !== null && (
        <FieldRow
          label={t('records.fields.device')}
          value={describeDevice(deviceId)}
        />
      )}
      {provisionalNo !== null && (
        <FieldRow
          label={t('records.fields.provisionalNo')}
          value={provisionalNo}
        />
      )}
      <FieldRow
        label={t('terms.note')}
        value={record.note ?? t('records.fields.none')}
        editAction={
          editableRecord && {
            label: t('records.fields.changeNote'),
            disabled: noteDisabledReason !== undefined,
            accessibilityHint: noteDisabledReason,
            onPress: () => setIsEditingNote(true),
          }
        }
      />
      {isEditingNote && (
        <NoteDialog record={record} onClose={() => setIsEditingNote(false)} />
      )}
    </Card>
  );
}
