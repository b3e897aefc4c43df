import {useNavigation} from '@react-navigation/native';
import type {JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusPill} from '../../components/StatusPill';
import {useLayout} from '../../hooks/useLayout';
import {useSyncStatus, useUnsyncedCount} from '../../hooks/useSyncStatus';
import type {SectionNavigation} from '../../navigation/types';
import type {SyncStatus} from '../../store/syncStatusStore';

const STATE_ICONS = {
  synced: 'cloud-check-outline',
  offline: 'cloud-off-outline',
  failed: 'cloud-alert-outline',
} as const;

function getConnectionState({
  isOnline,
  error,
}: SyncStatus): keyof typeof STATE_ICONS {
  if (!isOnline) {
    return 'offline';
  }
  return error ? 'failed' : 'synced';
}

export function SyncStatusPill(): JSX.Element {
  const {t} = useTranslation();
  const navigation = useNavigation<SectionNavigation>();
  const {isPhone} = useLayout();
  const state = useSyncStatus(getConnectionState);
  const entryCount = useUnsyncedCount();
  const isSending = state === 'synced' && entryCount > 0;
  return (
    <StatusPill
      icon={isSending ? 'cloud-upload-outline' : STATE_ICONS[state]}
      label={
        entryCount > 0
          ? t('common.syncStatus.unsynced', {entryCount})
          : t(`common.syncStatus.${state}`)
      }
      shortLabel={isPhone ? String(entryCount || '') : undefined}
      needsAttention={state !== 'synced'}
      onPress={() => navigation.navigate('Sync')}
    />
  );
}
