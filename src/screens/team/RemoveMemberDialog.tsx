import type {JSX} from 'react';
import {useTranslation} from 'react-i18next';
import type {Member} from '../../api/generated';
import {ConfirmWriteDialog} from '../common/ConfirmWriteDialog';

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
  return (
    <ConfirmWriteDialog
      title={t(`team.removal.${status}.title`, {name})}
      message={t(`team.removal.${status}.message`)}
      closeLabel={t('common.back')}
      confirmButton={{
        label: t(`team.removal.${status}.confirm`),
        variant: 'danger',
      }}
      successMessage={t(`team.removal.${status}.done`, {name})}
      send={api =>
        api.removeMember({
          path: {businessId: member.businessId, memberId: member.id},
        })
      }
      onSuccess={onRemoved}
      onClose={onClose}
    />
  );
}
