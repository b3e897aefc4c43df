import {useMutation} from '@tanstack/react-query';
import {useState, type JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {getRetryAfterSeconds, hasErrorCode} from '../../api/errors';
import {Button} from '../../components/Button';
import {Notice} from '../../components/Notice';
import {Text} from '../../components/Text';
import {TextField} from '../../components/TextField';
import {useAppServices} from '../../hooks/useServices';
import {useSession} from '../../hooks/useSession';
import {SignInNotice} from './SignInNotice';
import {useCountdown} from './useCountdown';

interface ContactFormProps {
  contact: string;
  onContactChange(contact: string): void;
  /** `resendSeconds` is the remaining rate limit, if no new code was sent. */
  onEnterCode(resendSeconds?: number): void;
}

export function ContactForm({
  contact,
  onContactChange,
  onEnterCode,
}: ContactFormProps): JSX.Element {
  const {t} = useTranslation();
  const {auth} = useAppServices();
  const hasExpired = useSession(
    ({notice}) => notice?.type === 'session_expired',
  );
  const cooldown = useCountdown();
  const [isMissing, setIsMissing] = useState(false);
  const request = useMutation({
    mutationFn: () => auth.requestCode(contact.trim()),
    onSuccess: () => onEnterCode(),
    onError: error => cooldown.start(getRetryAfterSeconds(error)),
  });
  const isInvalid =
    isMissing || hasErrorCode(request.error, 'validation_failed');

  function handleChange(text: string): void {
    onContactChange(text);
    setIsMissing(false);
    request.reset();
    cooldown.start(0);
  }

  function submitContact(): void {
    if (contact.trim() === '') {
      setIsMissing(true);
    } else {
      request.mutate();
    }
  }

  return (
    <>
      <Text role="heading" variant="subtotal">
        {t('signIn.title')}
      </Text>
      {hasExpired && (
        <Notice tone="warning" message={t('signIn.sessionExpired')} />
      )}
      <TextField
        label={t('signIn.contact')}
        hint={t('signIn.contactHint')}
        error={isInvalid ? t('signIn.invalidContact') : undefined}
        icon="account-outline"
        value={contact}
        onChangeText={handleChange}
        onSubmitEditing={submitContact}
        editable={!request.isPending}
        autoCapitalize="none"
        autoComplete="username"
        autoCorrect={false}
        inputMode="email"
        returnKeyType="send"
      />
      <SignInNotice
        error={isInvalid ? null : request.error}
        cooldownSeconds={cooldown.remainingSeconds}
        cooldownKey="signIn.sendLimit"
        onRetry={submitContact}
      />
      <Button
        label={t('signIn.sendCode')}
        variant="primary"
        isLarge
        isLoading={request.isPending}
        disabled={cooldown.remainingSeconds > 0}
        onPress={submitContact}
      />
      {hasErrorCode(request.error, 'rate_limited') && (
        <Button
          label={t('signIn.enterExistingCode')}
          icon="shield-key-outline"
          onPress={() => onEnterCode(cooldown.remainingSeconds)}
        />
      )}
    </>
  );
}
