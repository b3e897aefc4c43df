import {useNavigation} from '@react-navigation/native';
import {memo, type JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge} from '../../components/Badge';
import {Card} from '../../components/Card';
import {isRecordOperation} from '../../ledger/operations';
import type {SectionNavigation} from '../../navigation/types';
import type {QueueEntry} from '../../types/queue';
import {OperationRow} from './OperationRow';

const STATE_BADGES = {
  queued: {labelKey: 'terms.notSynced', tone: 'warning'},
  posted: {labelKey: 'sync.sent', tone: 'success'},
  rejected: {labelKey: 'review.needsReview', tone: 'danger'},
} as const;

export const QueueEntryCard = memo(function QueueEntryCardView({
  entry,
}: {
  entry: QueueEntry;
}): JSX.Element {
  const {t} = useTranslation();
  const navigation = useNavigation<SectionNavigation>();
  const {labelKey, tone} = STATE_BADGES[entry.state];
  const isRejected = entry.state === 'rejected';

  function openEntry(): void {
    if (isRejected) {
      navigation.navigate('OwnerReview');
    } else {
      navigation.push('RecordDetail', {recordId: entry.id});
    }
  }

  return (
    <Card>
      <OperationRow
        operation={entry}
        createdAt={entry.createdAt}
        badge={<Badge label={t(labelKey)} tone={tone} />}
        onPress={isRejected || isRecordOperation(entry) ? openEntry : undefined}
      />
    </Card>
  );
});
