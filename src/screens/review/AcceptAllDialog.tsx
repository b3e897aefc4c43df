import {useState, type JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {isRefusal} from '../../api/errors';
import {Card} from '../../components/Card';
import {Dialog} from '../../components/Dialog';
import {Text} from '../../components/Text';
import {showToast} from '../../components/Toast';
import {useOnlineWrite} from '../../hooks/useOnlineWrite';
import {
  acceptOrphanedItems,
  type OrphanedItem,
} from '../../services/acceptOrphanedItems';
import {OperationRow} from '../sync/OperationRow';

interface AcceptAllDialogProps {
  /** Must not change while the dialog is open. */
  items: readonly OrphanedItem[];
  onClose(): void;
}

export function AcceptAllDialog({
  items,
  onClose,
}: AcceptAllDialogProps): JSX.Element {
  const {t} = useTranslation();
  const itemCount = items.length;
  const [acceptedCount, setAcceptedCount] = useState(0);
  const write = useOnlineWrite({
    movesMoney: true,
    send: async api => ({
      data: await acceptOrphanedItems(api, items.slice(acceptedCount), () =>
        setAcceptedCount(count => count + 1),
      ),
    }),
    onSuccess() {
      showToast(t('review.acceptAll.done', {itemCount}));
      onClose();
    },
  });
  const failedItem = write.error ? items[acceptedCount] : undefined;
  const progress = t('review.acceptAll.progress', {acceptedCount, itemCount});
  const action = {
    label: t(failedItem ? 'common.retry' : 'review.acceptAll.action'),
    variant: 'commit',
    isLoading: write.isPending,
    onPress: () => write.submit(),
  } as const;
  return (
    <Dialog
      title={failedItem ? progress : t('review.acceptAll.title', {itemCount})}
      message={t(
        failedItem ? 'review.acceptAll.stopped' : 'review.acceptAll.message',
      )}
      error={write.errorMessage}
      actions={isRefusal(write.error) ? [] : [action]}
      isLocked={write.isPending}
      onClose={onClose}>
      {write.isPending && <Text variant="bodyBold">{progress}</Text>}
      {failedItem && (
        <Card>
          <OperationRow
            operation={failedItem.operation}
            createdAt={failedItem.createdAt}
            isCompact
          />
        </Card>
      )}
    </Dialog>
  );
}
