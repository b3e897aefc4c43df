import {HttpStatusCode} from 'axios';
import {useState, type JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {hasErrorCode} from '../../api/errors';
import type {Role} from '../../api/generated';
import {Button} from '../../components/Button';
import {Notice} from '../../components/Notice';
import {Sheet} from '../../components/Sheet';
import {TextField} from '../../components/TextField';
import {showToast} from '../../components/Toast';
import {MAX_NAME_LENGTH} from '../../constants/limits';
import {useOnlineWrite} from '../../hooks/useOnlineWrite';
import {useBusinessServices} from '../../hooks/useServices';
import {useTextField, validateFields} from '../../hooks/useTextField';
import {RoleField} from './RoleField';

const MAX_CONTACT_LENGTH = 254;

export function InviteSheet({onClose}: {onClose(): void}): JSX.Element {
  const {t} = useTranslation();
  const {businessId} = useBusinessServices().scope;
  const contact = useTextField('', {
    maxLength: MAX_CONTACT_LENGTH,
    isRequired: true,
  });
  const name = useTextField('', {maxLength: MAX_NAME_LENGTH});
  const [role, setRole] = useState<Role>('clerk');
  const [sentContact, setSentContact] = useState<string | null>(null);
  const [isDuplicate, setIsDuplicate] = useState(false);
  const write = useOnlineWrite({
    async send(api) {
      const {data: member, status} = await api.createInvite({
        path: {businessId},
        body: {contact: contact.value, role, displayName: name.value || null},
      });
      return {data: {member, isNew: status === HttpStatusCode.Created}};
    },
    onSuccess({member, isNew}) {
      if (isNew) {
        showToast(t('team.invited', {name: member.displayName}));
        onClose();
      } else {
        setIsDuplicate(true);
      }
    },
  });
  // Only the server knows the contact formats; the other fields are validated here.
  const isInvalid = hasErrorCode(write.error, 'validation_failed');

  function getContactError(): string | undefined {
    if (contact.value === sentContact && (isInvalid || isDuplicate)) {
      return t(isInvalid ? 'signIn.invalidContact' : 'team.duplicateContact');
    }
    return contact.inputProps.error;
  }

  function submitInvite(): void {
    if (validateFields(contact, name)) {
      setSentContact(contact.value);
      setIsDuplicate(false);
      write.submit();
    }
  }

  return (
    <Sheet
      title={t('team.inviteTitle')}
      isLocked={write.isPending}
      hasUnsavedChanges={contact.isDirty || name.isDirty}
      onClose={onClose}>
      <TextField
        label={t('signIn.contact')}
        hint={t('team.contactHint')}
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        inputMode="email"
        {...contact.inputProps}
        error={getContactError()}
      />
      <TextField
        label={t('team.displayName')}
        hint={t('team.displayNameHint')}
        placeholder={t('common.optional')}
        {...name.inputProps}
      />
      <RoleField value={role} onChange={setRole} />
      {write.errorMessage !== undefined && !isInvalid && (
        <Notice tone="danger" message={write.errorMessage} />
      )}
      <Button
        label={t('team.invite')}
        variant="primary"
        isLarge
        isLoading={write.isPending}
        onPress={submitInvite}
      />
    </Sheet>
  );
}
