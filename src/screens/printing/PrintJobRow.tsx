import type {JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Badge} from '../../components/Badge';
import {ListRow} from '../../components/ListRow';
import type {Tone} from '../../constants/colors';
import {useBuyerName} from '../../hooks/useBuyerName';
import {useLedgerState} from '../../hooks/useLedger';
import {formatYuan} from '../../ledger/money';
import {getReceiptTitle} from '../../services/printing/buildRecordReceipt';
import {findLatestLocalRecord} from '../../services/printing/resolveRecord';
import type {DisplayRecord} from '../../types/ledger';
import type {PrintJob} from '../../types/printing';
import {formatDateTime} from '../../utils/dates';
import {formatReceiptNo, getRecordAmount} from '../../utils/recordText';

const STATE_TONES: Record<PrintJob['state'], Tone> = {
  queued: 'neutral',
  printing: 'brand',
  done: 'success',
  failed: 'danger',
};

export function PrintJobRow({job}: {job: PrintJob}): JSX.Element {
  const {t} = useTranslation();
  const {content, state} = job;
  const badge = (
    <Badge label={t(`printing.jobState.${state}`)} tone={STATE_TONES[state]} />
  );
  return (
    <View role="listitem">
      {content.type === 'record' ? (
        <RecordJobRow queuedRecord={content.record} badge={badge} />
      ) : (
        <ListRow
          title={content.title}
          subtitle={formatDateTime(job.createdAt)}
          trailing={badge}
        />
      )}
    </View>
  );
}

interface RecordJobRowProps {
  queuedRecord: DisplayRecord;
  badge: JSX.Element;
}

function RecordJobRow({queuedRecord, badge}: RecordJobRowProps): JSX.Element {
  const {t} = useTranslation();
  const record = useLedgerState(state =>
    findLatestLocalRecord(state, queuedRecord),
  );
  const buyerName = useBuyerName(record.buyerId);
  const amount = formatYuan(getRecordAmount(record));
  return (
    <ListRow
      title={buyerName}
      subtitle={`${getReceiptTitle(record, t)} ${formatReceiptNo(record)} · ${amount}`}
      trailing={badge}
    />
  );
}
