import {useNavigation} from '@react-navigation/native';
import type {JSX} from 'react';
import {StatusPill} from '../../components/StatusPill';
import {useLayout} from '../../hooks/useLayout';
import type {SectionNavigation} from '../../navigation/types';
import {useSyncSummary} from './useSyncSummary';

export function SyncStatusPill(): JSX.Element {
  const navigation = useNavigation<SectionNavigation>();
  const {isPhone} = useLayout();
  const {state, icon, label, entryCount} = useSyncSummary();
  return (
    <StatusPill
      icon={icon}
      label={label}
      shortLabel={isPhone ? String(entryCount || '') : undefined}
      needsAttention={state === 'offline' || state === 'failed'}
      onPress={() => navigation.navigate('Sync')}
    />
  );
}
