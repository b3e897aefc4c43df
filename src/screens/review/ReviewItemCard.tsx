import type {JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {ReviewItem} from '../../api/generated';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Notice} from '../../components/Notice';
import {spacing} from '../../constants/spacing';
import {useDisabledReason} from '../../hooks/useDisabledReason';
import {useLayout} from '../../hooks/useLayout';
import {useLedger} from '../../hooks/useLedger';
import {useOperationTitle} from '../../hooks/useOperationTitle';
import {getOperationName} from '../../ledger/operations';
import {findPrerequisiteItem, parseReviewItem} from '../../ledger/reviewItems';
import {describeReviewCause} from '../../utils/reviewText';
import {OperationRow} from '../sync/OperationRow';
import {ReviewItemFields} from './ReviewItemFields';

interface ReviewItemCardProps {
  item: ReviewItem;
  onAccept(item: ReviewItem): void;
  onDiscard(item: ReviewItem): void;
}

export function ReviewItemCard({
  item,
  onAccept,
  onDiscard,
}: ReviewItemCardProps): JSX.Element {
  const {t} = useTranslation();
  const {isPhone} = useLayout();
  const isDisabled = useDisabledReason('owner', 'connection') !== undefined;
  const operation = parseReviewItem(item);
  const title = useOperationTitle(operation);
  const prerequisite = useLedger(view =>
    findPrerequisiteItem(operation, view.pendingReviewItems),
  );
  const prerequisiteLabel = t(
    prerequisite?.entryType === 'buyer'
      ? 'review.acceptBuyerFirst'
      : 'review.acceptTruckloadFirst',
  );
  return (
    <View role="group" aria-label={title}>
      <Card>
        <OperationRow operation={operation} createdAt={item.createdAt} />
        <View style={styles.body}>
          <Notice
            tone="warning"
            message={describeReviewCause(item.errorCode, t)}
          />
          {prerequisite && (
            <Notice
              tone="brand"
              message={t('review.prerequisite', {
                name: getOperationName(parseReviewItem(prerequisite)),
              })}
            />
          )}
          {!operation && (
            <Notice tone="brand" message={t('review.unreadableHint')} />
          )}
          <ReviewItemFields operation={operation} createdBy={item.createdBy} />
          <View style={styles.actions}>
            <Button
              label={t('review.discard')}
              variant="dangerOutline"
              disabled={isDisabled}
              onPress={() => onDiscard(item)}
              style={styles.action}
            />
            {operation && (
              <Button
                label={
                  prerequisite ? prerequisiteLabel : t('review.checkAndAccept')
                }
                variant={prerequisite ? 'secondary' : 'primary'}
                disabled={isDisabled}
                onPress={() => onAccept(prerequisite ?? item)}
                style={[styles.action, isPhone && styles.fill]}
              />
            )}
          </View>
        </View>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  body: {gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.md},
  actions: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    marginTop: spacing.xs,
  },
  action: {minWidth: 96},
  fill: {flex: 1},
});
