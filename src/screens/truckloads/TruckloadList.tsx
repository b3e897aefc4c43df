import {FlashList} from '@shopify/flash-list';
import type {JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import type {Truckload} from '../../api/generated';
import {Amount} from '../../components/Amount';
import {EmptyState} from '../../components/EmptyState';
import {ListRow} from '../../components/ListRow';
import {Skeleton} from '../../components/Skeleton';
import {spacing} from '../../constants/spacing';
import {useIsOnline} from '../../hooks/useSyncStatus';
import type {TruckloadFilters} from '../../ledger/truckloadList';
import {QueryFallback} from '../common/QueryFallback';
import {StaleDataBanner} from '../common/StaleDataBanner';
import {TruckloadStatusBadge} from './TruckloadStatusBadge';
import type {TruckloadListQuery} from './useTruckloadList';
import {useTruckloadSubtitle} from './useTruckloadSubtitle';

interface TruckloadListProps {
  query: TruckloadListQuery;
  filters: TruckloadFilters;
  selectedId: string | null;
  onSelect(truckloadId: string): void;
  /** Undefined if the user may not add a truckload. */
  onAdd?(): void;
}

export function TruckloadList({
  query,
  filters,
  selectedId,
  onSelect,
  onAdd,
}: TruckloadListProps): JSX.Element {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const {truckloads, isIncomplete, error} = query;
  if (truckloads.length === 0) {
    return (
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.emptyContent}>
        {isIncomplete ? (
          <QueryFallback error={error} onRetry={query.reload} />
        ) : (
          <NoTruckloads filters={filters} onAdd={onAdd} />
        )}
      </ScrollView>
    );
  }
  return (
    <>
      {filters.status !== 'open' && (
        <StaleDataBanner
          error={error}
          offlineMessage={t('truckloads.list.offline')}
          onRetry={query.reload}
        />
      )}
      <FlashList
        // New filters start at the top.
        key={`${filters.status}/${filters.search}`}
        data={truckloads}
        keyExtractor={({id}) => id}
        maintainVisibleContentPosition={{disabled: true}}
        onEndReached={query.loadNextPage}
        onEndReachedThreshold={1}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ListFooterComponent={
          isIncomplete && isOnline && !error ? <Skeleton rowCount={2} /> : null
        }
        renderItem={({item}) => (
          <TruckloadRow
            truckload={item}
            isSelected={item.id === selectedId}
            onPress={() => onSelect(item.id)}
          />
        )}
      />
    </>
  );
}

interface TruckloadRowProps {
  truckload: Truckload;
  isSelected: boolean;
  onPress(): void;
}

function TruckloadRow({
  truckload,
  ...rowProps
}: TruckloadRowProps): JSX.Element {
  const {plate, netAmount} = truckload;
  const subtitle = useTruckloadSubtitle(truckload);
  return (
    <ListRow
      {...rowProps}
      title={plate}
      subtitle={subtitle}
      trailing={
        <View style={styles.netAndStatus}>
          <Amount fen={netAmount} color={netAmount < 0 ? 'danger' : 'text'} />
          <TruckloadStatusBadge truckload={truckload} />
        </View>
      }
    />
  );
}

function NoTruckloads({
  filters,
  onAdd,
}: Pick<TruckloadListProps, 'filters' | 'onAdd'>): JSX.Element {
  const {t} = useTranslation();
  if (filters.search !== '') {
    return (
      <EmptyState
        icon="magnify"
        title={t('common.noMatches')}
        message={t('truckloads.list.noMatchesHint')}
      />
    );
  }
  const title = t(`truckloads.list.empty.${filters.status}`);
  if (filters.status === 'settled') {
    return (
      <EmptyState
        icon="truck-check-outline"
        title={title}
        message={t('truckloads.list.noSettledHint')}
      />
    );
  }
  return (
    <EmptyState
      icon="truck-outline"
      title={title}
      message={t('truckloads.list.emptyHint')}
      actions={
        onAdd && [{label: t('truckloads.add'), icon: 'plus', onPress: onAdd}]
      }
    />
  );
}

const styles = StyleSheet.create({
  emptyContent: {flexGrow: 1},
  netAndStatus: {
    alignItems: 'flex-end',
    gap: spacing.xs,
    paddingVertical: spacing.xs,
  },
});
