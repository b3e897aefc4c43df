import type {JSX} from 'react';
import {useTranslation} from 'react-i18next';
import type {Buyer} from '../../api/generated';
import {Dialog} from '../../components/Dialog';
import {showToast} from '../../components/Toast';
import {useOnlineWrite} from '../../hooks/useOnlineWrite';

interface DeleteBuyerDialogProps {
  buyer: Buyer;
  onDeleted(): void;
  onClose(): void;
}

export function DeleteBuyerDialog({
  buyer: {id: buyerId, name},
  onDeleted,
  onClose,
}: DeleteBuyerDialogProps): JSX.Element {
  const {t} = useTranslation();
  const write = useOnlineWrite({
    send: api => api.deleteBuyer({path: {buyerId}}),
    onSuccess() {
      showToast(t('buyers.menu.deleted', {name}));
      onClose();
      onDeleted();
    },
  });
  return (
    <Dialog
      title={t('buyers.menu.deleteTitle', {name})}
      message={t('buyers.menu.deleteMessage')}
      error={write.errorMessage}
      isLocked={write.isPending}
      actions={[
        {
          label: t('common.delete'),
          variant: 'danger',
          isLoading: write.isPending,
          onPress: () => write.submit(),
        },
      ]}
      onClose={onClose}
    />
  );
}
