import type {JSX} from 'react';
import {useTranslation} from 'react-i18next';
import type {ReviewItem} from '../../api/generated';
import {Card} from '../../components/Card';
import {Dialog} from '../../components/Dialog';
import {TextField} from '../../components/TextField';
import {showToast} from '../../components/Toast';
import {MAX_NOTE_LENGTH} from '../../constants/limits';
import {useOnlineWrite} from '../../hooks/useOnlineWrite';
import {useTextField} from '../../hooks/useTextField';
import {parseReviewItem} from '../../ledger/reviewItems';
import {OperationRow} from '../sync/OperationRow';

interface DiscardItemDialogProps {
  item: ReviewItem;
  onClose(): void;
}

export function DiscardItemDialog({
  item,
  onClose,
}: DiscardItemDialogProps): JSX.Element {
  const {t} = useTranslation();
  const reason = useTextField('', {
    maxLength: MAX_NOTE_LENGTH,
    isRequired: true,
  });
  const write = useOnlineWrite({
    send: api =>
      api.discardReviewItem({
        path: {reviewItemId: item.id},
        body: {reason: reason.value},
      }),
    onSuccess() {
      showToast(t('review.discarded'));
      onClose();
    },
  });
  return (
    <Dialog
      title={t('review.discardTitle')}
      message={t('review.discardMessage')}
      error={write.errorMessage}
      isLocked={write.isPending}
      onClose={onClose}
      actions={[
        {
          label: t('review.discard'),
          variant: 'danger',
          isLoading: write.isPending,
          onPress: () => reason.validate() && write.submit(),
        },
      ]}>
      <Card>
        <OperationRow
          operation={parseReviewItem(item)}
          createdAt={item.createdAt}
          isCompact
        />
      </Card>
      <TextField label={t('terms.reason')} {...reason.inputProps} />
    </Dialog>
  );
}
