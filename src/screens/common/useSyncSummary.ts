import {useTranslation} from 'react-i18next';
import type {IconName} from '../../components/Icon';
import {useSyncStatus, useUnsyncedCount} from '../../hooks/useSyncStatus';
import type {SyncStatus} from '../../store/syncStatusStore';

export type SyncState = 'synced' | 'sending' | 'offline' | 'failed';

interface SyncSummary {
  state: SyncState;
  icon: IconName;
  label: string;
  entryCount: number;
}

const STATE_ICONS: Record<SyncState, IconName> = {
  synced: 'cloud-check-outline',
  sending: 'cloud-upload-outline',
  offline: 'cloud-off-outline',
  failed: 'cloud-alert-outline',
};

function getConnectionState({
  isOnline,
  error,
}: SyncStatus): Exclude<SyncState, 'sending'> {
  if (!isOnline) {
    return 'offline';
  }
  return error ? 'failed' : 'synced';
}

export function useSyncSummary(): SyncSummary {
  const {t} = useTranslation();
  const connectionState = useSyncStatus(getConnectionState);
  const entryCount = useUnsyncedCount();
  const state =
    connectionState === 'synced' && entryCount > 0
      ? 'sending'
      : connectionState;
  const label =
    entryCount > 0
      ? t('common.syncStatus.unsynced', {entryCount})
      : t(`common.syncStatus.${connectionState}`);
  return {state, icon: STATE_ICONS[state], label, entryCount};
}
