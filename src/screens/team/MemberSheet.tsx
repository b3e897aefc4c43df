import {useState, type JSX} from 'react';
import {useTranslation} from 'react-i18next';
import type {Member} from '../../api/generated';
import {Button} from '../../components/Button';
import {DetailRow} from '../../components/DetailRow';
import {Notice} from '../../components/Notice';
import {Sheet} from '../../components/Sheet';
import {TextField} from '../../components/TextField';
import {showToast} from '../../components/Toast';
import {MAX_NAME_LENGTH} from '../../constants/limits';
import {useDisabledReason} from '../../hooks/useDisabledReason';
import {useLedger} from '../../hooks/useLedger';
import {useOnlineWrite} from '../../hooks/useOnlineWrite';
import {useBusinessServices} from '../../hooks/useServices';
import {useTextField} from '../../hooks/useTextField';
import {isLastOwner} from '../../ledger/members';
import {formatPhone} from '../../utils/text';
import {RemoveMemberDialog} from './RemoveMemberDialog';
import {RoleField} from './RoleField';

interface MemberSheetProps {
  /** The member as they were when the sheet opened. */
  member: Member;
  onClose(): void;
}

export function MemberSheet({member, onClose}: MemberSheetProps): JSX.Element {
  const {t} = useTranslation();
  const {userId} = useBusinessServices().scope;
  const disabledReason = useDisabledReason('owner', 'connection');
  const mustStayOwner = useLedger(({members}) =>
    isLastOwner(members, member.id),
  );
  const name = useTextField(member.displayName, {
    maxLength: MAX_NAME_LENGTH,
    isRequired: true,
  });
  const [role, setRole] = useState(member.role);
  const [isRemoving, setIsRemoving] = useState(false);
  const hasNewRole = role !== member.role;
  const write = useOnlineWrite({
    send: api =>
      api.updateMember({
        path: {businessId: member.businessId, memberId: member.id},
        // An unchanged role is omitted, so that a rename cannot undo another Owner's change.
        body: {displayName: name.value, role: hasNewRole ? role : undefined},
      }),
    onSuccess() {
      showToast(t('team.saved'));
      onClose();
    },
  });
  const isDisabled = disabledReason !== undefined;
  const restriction =
    disabledReason ?? (mustStayOwner ? t('team.lastOwner') : undefined);
  return (
    <>
      <Sheet
        title={member.displayName}
        isLocked={write.isPending}
        hasUnsavedChanges={name.isDirty || hasNewRole}
        onClose={onClose}>
        <DetailRow label={t('team.account')}>
          {formatPhone(member.invitedContact)}
        </DetailRow>
        <TextField
          label={t('team.displayName')}
          hint={t('team.displayNameHint')}
          editable={!isDisabled}
          {...name.inputProps}
        />
        <RoleField
          value={role}
          disabled={restriction !== undefined}
          onChange={setRole}
        />
        {restriction !== undefined && (
          <Notice tone="neutral" message={restriction} />
        )}
        {hasNewRole && member.userId === userId && (
          <Notice tone="warning" message={t('team.selfDemotion')} />
        )}
        {write.errorMessage !== undefined && (
          <Notice tone="danger" message={write.errorMessage} />
        )}
        <Button
          label={t('common.save')}
          variant="primary"
          isLarge
          isLoading={write.isPending}
          disabled={isDisabled}
          onPress={() => name.validate() && write.submit()}
        />
        <Button
          label={t(
            member.status === 'invited' ? 'team.cancelInvite' : 'team.remove',
          )}
          variant="dangerOutline"
          disabled={restriction !== undefined}
          onPress={() => setIsRemoving(true)}
        />
      </Sheet>
      {isRemoving && (
        <RemoveMemberDialog
          member={member}
          onRemoved={onClose}
          onClose={() => setIsRemoving(false)}
        />
      )}
    </>
  );
}
