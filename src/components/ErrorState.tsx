import type {JSX} from 'react';
import {useTranslation} from 'react-i18next';
import type {ButtonProps} from './Button';
import {EmptyState} from './EmptyState';

interface ErrorStateProps {
  message: string;
  onRetry(): void;
  secondaryActions?: ButtonProps[];
}

export function ErrorState({
  message,
  onRetry,
  secondaryActions = [],
}: ErrorStateProps): JSX.Element {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon="cloud-alert-outline"
      tone="danger"
      title={t('common.loadFailed')}
      message={message}
      actions={[
        {label: t('common.retry'), icon: 'refresh', onPress: () => onRetry()},
        ...secondaryActions,
      ]}
    />
  );
}
