import type {JSX} from 'react';
import {useTranslation} from 'react-i18next';
import type {Buyer} from '../../api/generated';
import {ConfirmWriteDialog} from '../common/ConfirmWriteDialog';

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
  return (
    <ConfirmWriteDialog
      title={t('buyers.menu.deleteTitle', {name})}
      message={t('buyers.menu.deleteMessage')}
      confirmButton={{label: t('common.delete'), variant: 'danger'}}
      successMessage={t('buyers.menu.deleted', {name})}
      send={api => api.deleteBuyer({path: {buyerId}})}
      onSuccess={onDeleted}
      onClose={onClose}
    />
  );
}
