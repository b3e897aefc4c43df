import {useNavigation} from '@react-navigation/native';
import type {JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {ReviewItem} from '../../api/generated';
import {Badge} from '../../components/Badge';
import {Card} from '../../components/Card';
import {CardList} from '../../components/CardList';
import {DetailRow} from '../../components/DetailRow';
import {EmptyState} from '../../components/EmptyState';
import {Text} from '../../components/Text';
import {spacing} from '../../constants/spacing';
import {useHistoryQuery} from '../../hooks/useHistoryQuery';
import {useMember} from '../../hooks/useLedger';
import {isRecordOperation} from '../../ledger/operations';
import {parseReviewItem} from '../../ledger/reviewItems';
import type {SectionNavigation} from '../../navigation/types';
import {formatDateTime} from '../../utils/dates';
import {QueryFallback} from '../common/QueryFallback';
import {OperationRow} from '../sync/OperationRow';

/** The Owner's recent decisions, newest first. */
export function DecisionList(): JSX.Element {
  const {t} = useTranslation();
  const {data, error, refetch} = useHistoryQuery(['reviewItems'], api =>
    api.listReviewItems(),
  );
  if (!data) {
    return <QueryFallback error={error} onRetry={refetch} />;
  }
  const items = data.filter(item => item.status !== 'pending');
  return items.length === 0 ? (
    <EmptyState
      icon="history"
      title={t('review.noDecisionsTitle')}
      message={t('review.noDecisionsMessage')}
    />
  ) : (
    <CardList
      items={items}
      header={
        <Text variant="caption" color="textMuted">
          {t('review.decisionsHint')}
        </Text>
      }
      renderCard={item => <DecisionCard item={item} />}
    />
  );
}

function DecisionCard({item}: {item: ReviewItem}): JSX.Element {
  const {t} = useTranslation();
  const navigation = useNavigation<SectionNavigation>();
  const author = useMember(item.createdBy);
  const resolver = useMember(item.resolvedBy);
  const operation = parseReviewItem(item);
  const isAccepted = item.status === 'accepted';
  return (
    <Card>
      <OperationRow
        operation={operation}
        createdAt={item.createdAt}
        badge={
          <Badge
            label={t(isAccepted ? 'review.accepted' : 'review.discarded')}
            tone={isAccepted ? 'success' : 'neutral'}
          />
        }
        onPress={
          isAccepted && isRecordOperation(operation)
            ? () => navigation.push('RecordDetail', {recordId: item.id})
            : undefined
        }
      />
      <View style={styles.body}>
        <DetailRow label={t('review.fields.enteredBy')}>
          {author?.displayName}
        </DetailRow>
        <DetailRow label={t('review.fields.decidedBy')}>
          {resolver?.displayName}
        </DetailRow>
        {item.resolvedAt !== null && (
          <DetailRow label={t('review.fields.decidedAt')}>
            {formatDateTime(item.resolvedAt)}
          </DetailRow>
        )}
        {item.discardReason !== null && (
          <DetailRow label={t('terms.reason')}>{item.discardReason}</DetailRow>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  body: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
