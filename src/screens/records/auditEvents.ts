import type {TFunction} from 'i18next';
import type {AuditEvent} from '../../api/generated';
import type {DisplayRecord} from '../../types/ledger';
import type {QueueEntry} from '../../types/queue';

export type DisplayAuditEvent = Omit<AuditEvent, 'recordId' | 'version'>;

/** Adds this device's queued prints. Without `auditTrail`, the record supplies its own creation. */
export function listAuditEvents(
  record: DisplayRecord,
  auditTrail: readonly AuditEvent[] | undefined,
  entries: readonly QueueEntry[],
): DisplayAuditEvent[] {
  const events: DisplayAuditEvent[] = [
    ...(auditTrail ?? [buildCreationEvent(record)]),
  ];
  for (const entry of entries) {
    if (
      entry.type === 'print_event' &&
      entry.request.recordId === record.id &&
      !events.some(({id}) => id === entry.id)
    ) {
      const {deviceId = null, printedAt, printedNo} = entry.request;
      events.push({
        id: entry.id,
        action: 'printed',
        userId: entry.createdBy,
        deviceId,
        occurredAt: printedAt,
        details: {printedNo},
      });
    }
  }
  return events;
}

function buildCreationEvent(record: DisplayRecord): DisplayAuditEvent {
  return {
    id: record.id,
    action: 'created',
    userId: record.createdBy,
    deviceId: record.deviceId,
    occurredAt: record.createdAt,
    details: {provisionalNo: record.provisionalNo},
  };
}

export function describeAuditDetails(
  {action, details}: DisplayAuditEvent,
  t: TFunction,
): string | undefined {
  const {oldValue, newValue, reason, printedNo, provisionalNo} = details;
  if (action === 'note_changed' || action === 'truckload_changed') {
    return [oldValue, newValue]
      .map(value => value ?? t('records.fields.none'))
      .join(' → ');
  }
  if (reason) {
    return t('records.audit.reason', {reason});
  }
  if (printedNo) {
    return t('records.audit.printedNo', {receiptNo: printedNo});
  }
  return provisionalNo
    ? t('records.audit.provisionalNo', {receiptNo: provisionalNo})
    : undefined;
}
