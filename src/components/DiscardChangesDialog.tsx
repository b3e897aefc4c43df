import type {JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {Dialog} from './Dialog';

interface DiscardChangesDialogProps {
  onDiscard(): void;
  onKeepEditing(): void;
}

export function DiscardChangesDialog({
  onDiscard,
  onKeepEditing,
}: DiscardChangesDialogProps): JSX.Element {
  const {t} = useTranslation();
  return (
    <Dialog
      title={t('common.unsavedChanges.title')}
      closeLabel={t('common.unsavedChanges.keepEditing')}
      actions={[
        {
          label: t('common.unsavedChanges.discard'),
          variant: 'danger',
          onPress: onDiscard,
        },
      ]}
      onClose={onKeepEditing}
    />
  );
}
