import type {JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {CardList} from '../../components/CardList';
import {EmptyState} from '../../components/EmptyState';
import {Text} from '../../components/Text';
import {spacing} from '../../constants/spacing';
import {useLedgerState} from '../../hooks/useLedger';
import {QueueEntryCard} from './QueueEntryCard';
import {SyncStatusCard} from './SyncStatusCard';

export function SyncPane(): JSX.Element {
  const {t} = useTranslation();
  const entries = useLedgerState(state => state.entries);
  return (
    <CardList
      items={entries}
      renderCard={entry => <QueueEntryCard entry={entry} />}
      header={
        <>
          <SyncStatusCard />
          {entries.length === 0 ? (
            <EmptyState
              icon="playlist-check"
              title={t('sync.emptyTitle')}
              message={t('sync.emptyMessage')}
            />
          ) : (
            <View style={styles.queueHeader}>
              <Text role="heading" variant="rowTitle" color="brand">
                {t('sync.queueTitle')}
              </Text>
              <Text variant="caption" color="textMuted">
                {t('sync.queueHint')}
              </Text>
            </View>
          )}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  queueHeader: {marginTop: spacing.sm},
});
