import {useMutation} from '@tanstack/react-query';
import {useEffect, useState, type JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {BackHandler, StyleSheet, View} from 'react-native';
import {getRetryAfterSeconds, hasErrorCode} from '../../api/errors';
import {Button} from '../../components/Button';
import {Text} from '../../components/Text';
import {TextField} from '../../components/TextField';
import {showToast} from '../../components/Toast';
import {spacing} from '../../constants/spacing';
import {typography} from '../../constants/typography';
import {useAppServices} from '../../hooks/useServices';
import {formatPhone} from '../../utils/text';
import {SignInNotice} from './SignInNotice';
import {formatCountdown, useCountdown} from './useCountdown';

const CODE_PATTERN = /^\d{6}$/;
const RESEND_INTERVAL_SECONDS = 60;

interface CodeFormProps {
  contact: string;
  initialResendSeconds?: number;
  onChangeContact(): void;
}

export function CodeForm({
  contact,
  initialResendSeconds = RESEND_INTERVAL_SECONDS,
  onChangeContact,
}: CodeFormProps): JSX.Element {
  const {t} = useTranslation();
  const {auth} = useAppServices();
  const [code, setCode] = useState('');
  const [isIncomplete, setIsIncomplete] = useState(false);
  const cooldown = useCountdown();
  const resendDelay = useCountdown(initialResendSeconds);
  // A Chinese keyboard can type full-width digits, and a pasted code can contain spaces.
  const digits = code.normalize('NFKC').replace(/\s/g, '');
  const verification = useMutation({
    mutationFn: () => auth.signIn(contact, digits),
    onError: error => cooldown.start(getRetryAfterSeconds(error)),
  });
  const resend = useMutation({
    mutationFn: () => auth.requestCode(contact),
    onSuccess() {
      resendDelay.start(RESEND_INTERVAL_SECONDS);
      handleChange('');
      showToast(t('signIn.codeResent'));
    },
    onError: error => resendDelay.start(getRetryAfterSeconds(error)),
  });
  const isRefused = hasErrorCode(verification.error, 'invalid_code');
  const refusalMessage = isRefused ? t('errors.api.invalid_code') : undefined;
  const resendSeconds = Math.max(
    resendDelay.remainingSeconds,
    cooldown.remainingSeconds,
  );

  useEffect(() => {
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onChangeContact();
        return true;
      },
    );
    return () => subscription.remove();
  }, [onChangeContact]);

  function handleChange(text: string): void {
    setCode(text);
    setIsIncomplete(false);
    verification.reset();
  }

  function submitCode(): void {
    if (!CODE_PATTERN.test(digits)) {
      setIsIncomplete(true);
    } else if (!verification.isPending) {
      verification.mutate();
    }
  }

  return (
    <>
      <Text role="heading" variant="subtotal">
        {t('signIn.codeTitle')}
      </Text>
      <TextField
        label={t('signIn.code')}
        hint={t('signIn.codeHint', {contact: formatPhone(contact)})}
        error={isIncomplete ? t('signIn.incompleteCode') : refusalMessage}
        icon="shield-key-outline"
        value={code}
        onChangeText={handleChange}
        onSubmitEditing={submitCode}
        autoComplete="one-time-code"
        autoFocus
        inputMode="numeric"
        style={styles.code}
      />
      <SignInNotice
        error={isRefused ? null : verification.error}
        cooldownSeconds={cooldown.remainingSeconds}
        onRetry={submitCode}
      />
      <SignInNotice
        error={resend.error}
        cooldownSeconds={0}
        onRetry={() => resend.mutate()}
      />
      <Button
        label={t('signIn.title')}
        variant="primary"
        isLarge
        isLoading={verification.isPending}
        disabled={cooldown.remainingSeconds > 0}
        onPress={submitCode}
      />
      <View style={styles.links}>
        <Button
          label={t('common.back')}
          icon="arrow-left"
          onPress={onChangeContact}
        />
        <Button
          label={
            resendSeconds > 0
              ? t('signIn.resendIn', {time: formatCountdown(resendSeconds)})
              : t('signIn.resend')
          }
          isLoading={resend.isPending}
          disabled={resendSeconds > 0}
          onPress={() => resend.mutate()}
          style={styles.resend}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  code: {fontSize: typography.subtotal.fontSize, letterSpacing: 8},
  links: {flexDirection: 'row', gap: spacing.sm},
  resend: {flex: 1},
});
