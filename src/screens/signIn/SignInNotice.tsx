import type {JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {hasErrorCode} from '../../api/errors';
import {Notice} from '../../components/Notice';
import {useErrorMessage} from '../../hooks/useErrorMessage';
import {formatCountdown} from './useCountdown';

interface SignInNoticeProps {
  /** An error that belongs to no field. */
  error: unknown;
  cooldownSeconds: number;
  cooldownKey?: 'signIn.cooldown' | 'signIn.sendLimit';
  onRetry(): void;
}

export function SignInNotice({
  error,
  cooldownSeconds,
  cooldownKey = 'signIn.cooldown',
  onRetry,
}: SignInNoticeProps): JSX.Element | null {
  const {t} = useTranslation();
  const errorMessage = useErrorMessage(error);
  if (cooldownSeconds > 0) {
    return (
      <Notice
        tone="warning"
        icon="timer-sand"
        message={t(cooldownKey, {time: formatCountdown(cooldownSeconds)})}
      />
    );
  }
  if (!errorMessage || hasErrorCode(error, 'rate_limited')) {
    return null;
  }
  const canRetry = !hasErrorCode(error, 'sms_not_configured');
  return (
    <Notice
      tone="danger"
      message={errorMessage}
      action={
        canRetry ? {label: t('common.retry'), onPress: onRetry} : undefined
      }
    />
  );
}
