import {useNavigation} from '@react-navigation/native';
import type {JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {AuditAction} from '../../api/generated';
import {Avatar} from '../../components/Avatar';
import {Card} from '../../components/Card';
import {Icon, type IconName} from '../../components/Icon';
import {Skeleton} from '../../components/Skeleton';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {colors} from '../../constants/colors';
import {spacing} from '../../constants/spacing';
import {useLedgerState, useMember} from '../../hooks/useLedger';
import type {RecordQuery} from '../../hooks/useRecordDetail';
import type {SectionNavigation} from '../../navigation/types';
import type {DisplayRecord} from '../../types/ledger';
import {formatDateTime} from '../../utils/dates';
import {getDeviceCode} from '../../utils/ids';
import {formatReceiptNo} from '../../utils/recordText';
import {
  describeAuditDetails,
  listAuditEvents,
  type DisplayAuditEvent,
} from './auditEvents';

const ACTION_ICONS: Record<AuditAction, IconName> = {
  created: 'text-box-plus-outline',
  accepted: 'clipboard-check-outline',
  note_changed: 'note-edit-outline',
  truckload_changed: 'truck-outline',
  voided: 'cancel',
  replaces: 'swap-horizontal',
  replaced_by: 'swap-horizontal',
  printed: 'printer-outline',
};

interface AuditTrailCardProps {
  record: DisplayRecord;
  query: RecordQuery;
}

export function AuditTrailCard({
  record,
  query,
}: AuditTrailCardProps): JSX.Element {
  const {t} = useTranslation();
  const entries = useLedgerState(state => state.entries);
  return (
    <Card title={t('records.audit.title')}>
      <View role="group" aria-label={t('records.audit.title')}>
        {listAuditEvents(record, query.data?.auditTrail, entries).map(event => (
          <AuditRow key={event.id} event={event} />
        ))}
      </View>
      {query.isLoading && <Skeleton rowCount={1} />}
    </Card>
  );
}

function AuditRow({event}: {event: DisplayAuditEvent}): JSX.Element {
  const {t} = useTranslation();
  const navigation = useNavigation<SectionNavigation>();
  const member = useMember(event.userId);
  const {relatedRecordId, relatedReceiptNo = null} = event.details;
  const description = describeAuditDetails(event, t);
  const attribution = [
    member?.displayName,
    formatDateTime(event.occurredAt),
    event.deviceId &&
      t('records.audit.device', {deviceCode: getDeviceCode(event.deviceId)}),
  ];
  const content = (
    <>
      <Avatar icon={ACTION_ICONS[event.action]} />
      <View style={styles.lines}>
        <Text variant="bodyBold" color={relatedRecordId ? 'brand' : 'text'}>
          {t(`records.audit.${event.action}`, {
            receiptNo: formatReceiptNo({
              receiptNo: relatedReceiptNo,
              provisionalNo: null,
            }),
          })}
        </Text>
        {description !== undefined && (
          <Text variant="caption">{description}</Text>
        )}
        <Text variant="caption" color="textMuted">
          {attribution.filter(Boolean).join(' · ')}
        </Text>
      </View>
    </>
  );
  return relatedRecordId ? (
    <Touchable
      onPress={() =>
        navigation.push('RecordDetail', {recordId: relatedRecordId})
      }
      style={styles.row}>
      {content}
      <Icon name="chevron-right" color="brand" />
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  lines: {flex: 1},
});
