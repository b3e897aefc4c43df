import type {JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../components/Notice';
import {useErrorMessage} from '../../hooks/useErrorMessage';
import {useIsOnline} from '../../hooks/useSyncStatus';

interface StaleDataBannerProps {
  error: unknown;
  offlineMessage?: string;
  onRetry(): void;
}

/** Says why the data on screen may be out of date: the device is offline, or a reload failed. */
export function StaleDataBanner({
  error,
  offlineMessage,
  onRetry,
}: StaleDataBannerProps): JSX.Element | null {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const errorMessage = useErrorMessage(error);
  if (!isOnline) {
    return (
      <Notice
        isBanner
        tone="warning"
        icon="cloud-off-outline"
        message={offlineMessage ?? t('common.offlineNotice')}
      />
    );
  }
  return errorMessage ? (
    <Notice
      isBanner
      tone="danger"
      message={errorMessage}
      action={{label: t('common.retry'), onPress: () => onRetry()}}
    />
  ) : null;
}
