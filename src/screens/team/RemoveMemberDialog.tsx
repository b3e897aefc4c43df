import type {JSX} from 'react';
import {useTranslation} from 'react-i18next';
import type {Member} from '../../api/generated';
import {Dialog} from '../../components/Dialog';
import {showToast} from '../../components/Toast';
import {useOnlineWrite} from '../../hooks/useOnlineWrite';

interface RemoveMemberDialogProps {
  member: Member;
  onRemoved(): void;
  onClose(): void;
}

/** Removes an active member, or cancels an invite. */
export function RemoveMemberDialog({
  member,
  onRemoved,
  onClose,
}: RemoveMemberDialogProps): JSX.Element {
  const {t} = useTranslation();
  const name = member.displayName;
  const status = member.status === 'invited' ? 'invited' : 'active';
  const write = useOnlineWrite({
    send: api =>
      api.removeMember({
        path: {businessId: member.businessId, memberId: member.id},
      }),
    onSuccess() {
      showToast(t(`team.removal.${status}.done`, {name}));
      onRemoved();
    },
  });
  return (
    <Dialog
      title={t(`team.removal.${status}.title`, {name})}
      message={t(`team.removal.${status}.message`)}
      error={write.errorMessage}
      closeLabel={t('common.back')}
      isLocked={write.isPending}
      onClose={onClose}
      actions={[
        {
          label: t(`team.removal.${status}.confirm`),
          variant: 'danger',
          isLoading: write.isPending,
          onPress: () => write.submit(),
        },
      ]}
    />
  );
}
