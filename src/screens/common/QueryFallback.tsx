import type {JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';
import {ErrorState} from '../../components/ErrorState';
import {Skeleton} from '../../components/Skeleton';
import {useErrorMessage} from '../../hooks/useErrorMessage';
import {useIsOnline} from '../../hooks/useSyncStatus';

interface QueryFallbackProps {
  error: unknown;
  onRetry(): void;
}

/** Stands in for server data that has not arrived: offline, failed or still loading. */
export function QueryFallback({
  error,
  onRetry,
}: QueryFallbackProps): JSX.Element {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const errorMessage = useErrorMessage(error);
  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        tone="warning"
        title={t('errors.connection')}
        message={t('common.loadsWhenOnline')}
      />
    );
  }
  return errorMessage ? (
    <ErrorState message={errorMessage} onRetry={onRetry} />
  ) : (
    <Skeleton />
  );
}
