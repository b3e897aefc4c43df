import {useMutation} from '@tanstack/react-query';
import type {JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {Notice} from '../../components/Notice';
import {Text} from '../../components/Text';
import {colors, tones, type Tone} from '../../constants/colors';
import {radii, spacing} from '../../constants/spacing';
import {useErrorMessage} from '../../hooks/useErrorMessage';
import {useLedgerState} from '../../hooks/useLedger';
import {useBusinessServices} from '../../hooks/useServices';
import {useSyncStatus} from '../../hooks/useSyncStatus';
import {formatDateTime} from '../../utils/dates';
import {useSyncSummary, type SyncState} from '../common/useSyncSummary';

const STATE_TONES: Record<SyncState, Tone> = {
  synced: 'success',
  sending: 'brand',
  offline: 'warning',
  failed: 'danger',
};

export function SyncStatusCard(): JSX.Element {
  const {t} = useTranslation();
  const {requestSync} = useBusinessServices();
  const {state, icon} = useSyncSummary();
  const cause = useErrorMessage(useSyncStatus(status => status.error));
  const lastSyncTime = useLedgerState(({clock}) => clock.serverTime);
  // Automatic retries do not animate the button, which would then flicker while offline.
  const manualSync = useMutation({mutationFn: requestSync});
  const tone = tones[STATE_TONES[state]];
  return (
    <Card isPadded>
      <View style={styles.row}>
        <View style={[styles.iconCircle, {backgroundColor: colors[tone.fill]}]}>
          <Icon name={icon} size={30} color={tone.text} />
        </View>
        <View style={styles.fill}>
          <Text variant="title">{t(`sync.stateTitle.${state}`)}</Text>
          <Text variant="caption" color="textMuted">
            {t(`sync.stateMessage.${state}`)}
          </Text>
        </View>
      </View>
      {state === 'failed' && cause !== undefined && (
        <Notice tone="danger" message={cause} />
      )}
      <View style={[styles.row, styles.footer]}>
        <View style={styles.fill}>
          <Text variant="caption" color="textMuted">
            {t('sync.lastSynced')}
          </Text>
          <Text variant="bodyBold">{formatDateTime(lastSyncTime)}</Text>
        </View>
        <Button
          label={t('sync.syncNow')}
          icon="sync"
          variant="primary"
          isLoading={manualSync.isPending}
          onPress={() => manualSync.mutate()}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  fill: {flex: 1},
  iconCircle: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  footer: {
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
});
