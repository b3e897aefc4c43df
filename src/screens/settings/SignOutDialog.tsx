import {useMutation} from '@tanstack/react-query';
import type {JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {Dialog} from '../../components/Dialog';
import {Notice} from '../../components/Notice';
import {useErrorMessage} from '../../hooks/useErrorMessage';
import {useAppServices} from '../../hooks/useServices';
import {useStoredUnsyncedCount} from '../../hooks/useStoredUnsyncedCount';

interface SignOutDialogProps {
  userId: string;
  onClose(): void;
}

export function SignOutDialog({
  userId,
  onClose,
}: SignOutDialogProps): JSX.Element {
  const {t} = useTranslation();
  const {auth} = useAppServices();
  const {value: count, error: countError} = useStoredUnsyncedCount(userId);
  const signOut = useMutation({mutationFn: () => auth.signOut()});
  const errorMessage = useErrorMessage(signOut.error ?? countError);
  const isCounting = count === undefined && !countError;
  return (
    <Dialog
      title={t('settings.signOut.title')}
      message={t('settings.signOut.message')}
      error={errorMessage}
      isLocked={signOut.isPending}
      onClose={onClose}
      actions={[
        {
          label: t('settings.signOut.action'),
          variant: 'danger',
          isLoading: isCounting || signOut.isPending,
          onPress: () => signOut.mutate(),
        },
      ]}>
      {count !== undefined && count > 0 && (
        <Notice
          tone="warning"
          message={t('settings.signOut.unsynced', {count})}
        />
      )}
    </Dialog>
  );
}
