import type {JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {Dialog} from '../../components/Dialog';
import {TextField} from '../../components/TextField';
import {MAX_NAME_LENGTH} from '../../constants/limits';
import {useTextField} from '../../hooks/useTextField';
import {useBusinessUpdate} from '../common/useBusinessUpdate';

interface RenameBusinessDialogProps {
  initialName: string;
  onClose(): void;
}

export function RenameBusinessDialog({
  initialName,
  onClose,
}: RenameBusinessDialogProps): JSX.Element {
  const {t} = useTranslation();
  const name = useTextField(initialName, {
    maxLength: MAX_NAME_LENGTH,
    isRequired: true,
  });
  const update = useBusinessUpdate(t('settings.business.saved'), onClose);
  return (
    <Dialog
      title={t('settings.business.renameTitle')}
      error={update.errorMessage}
      isLocked={update.isPending}
      onClose={onClose}
      actions={[
        {
          label: t('common.save'),
          isLoading: update.isPending,
          onPress: () => name.validate() && update.submit({name: name.value}),
        },
      ]}>
      <TextField label={t('businesses.name')} autoFocus {...name.inputProps} />
    </Dialog>
  );
}
