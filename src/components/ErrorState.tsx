import type {JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from './EmptyState';

interface ErrorStateProps {
  message: string;
  onRetry(): void;
}

export function ErrorState({message, onRetry}: ErrorStateProps): JSX.Element {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon="cloud-alert-outline"
      tone="danger"
      title={t('common.loadFailed')}
      message={message}
      actions={[
        {label: t('common.retry'), icon: 'refresh', onPress: () => onRetry()},
      ]}
    />
  );
}
