import {useState, type JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {SearchField} from '../../components/SearchField';
import {SegmentedControl} from '../../components/SegmentedControl';
import {SplitView} from '../../components/SplitView';
import {Text} from '../../components/Text';
import {colors} from '../../constants/colors';
import {spacing} from '../../constants/spacing';
import {useLayout} from '../../hooks/useLayout';
import {useIsOwner} from '../../hooks/useLedger';
import type {StatusFilter} from '../../ledger/truckloadList';
import type {SectionScreenProps} from '../../navigation/types';
import {sanitizeText} from '../../utils/text';
import {BusinessScreen} from '../common/BusinessScreen';
import {TruckloadDetail} from './TruckloadDetail';
import {TruckloadFormSheet} from './TruckloadFormSheet';
import {TruckloadList} from './TruckloadList';
import {useTruckloadList} from './useTruckloadList';

const STATUS_FILTERS: StatusFilter[] = ['all', 'open', 'settled'];

export function TruckloadsScreen({
  navigation,
}: SectionScreenProps<'Truckloads'>): JSX.Element {
  const {t} = useTranslation();
  const {isLandscape} = useLayout();
  const isOwner = useIsOwner();
  const [status, setStatus] = useState<StatusFilter>('all');
  const [searchText, setSearchText] = useState('');
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [isFormOpen, setIsFormOpen] = useState(false);
  const filters = {status, search: sanitizeText(searchText)};
  const query = useTruckloadList(filters);

  // The default selection is stored, so that it stays when its row moves or leaves the list.
  const [firstTruckload] = query.truckloads;
  if (selectedId === null && firstTruckload) {
    setSelectedId(firstTruckload.id);
  }

  function openTruckload(truckloadId: string): void {
    setSelectedId(truckloadId);
    if (!isLandscape) {
      navigation.navigate('TruckloadDetail', {truckloadId});
    }
  }

  function revealNewTruckload(truckloadId: string): void {
    setSearchText('');
    setStatus(status === 'settled' ? 'all' : status);
    openTruckload(truckloadId);
  }

  const list = (
    <>
      <View style={styles.controls}>
        <View style={styles.row}>
          <SearchField
            placeholder={t('truckloads.search')}
            value={searchText}
            onChangeText={setSearchText}
            frameStyle={styles.fill}
          />
          <Button
            label={t('truckloads.add')}
            icon="plus"
            isIconOnly
            variant="primary"
            disabled={!isOwner}
            onPress={() => setIsFormOpen(true)}
          />
        </View>
        <SegmentedControl<StatusFilter>
          label={t('terms.status')}
          segments={STATUS_FILTERS.map(value => ({
            value,
            label: t(`truckloads.status.${value}`),
          }))}
          value={status}
          onChange={setStatus}
        />
        {!isOwner && (
          <Text variant="caption" color="textMuted">
            {t('truckloads.ownerOnly')}
          </Text>
        )}
      </View>
      <TruckloadList
        query={query}
        filters={filters}
        selectedId={isLandscape ? selectedId : null}
        onSelect={openTruckload}
        onAdd={isOwner ? () => setIsFormOpen(true) : undefined}
      />
    </>
  );
  const detail = selectedId ? (
    <TruckloadDetail
      key={selectedId}
      truckloadId={selectedId}
      listedTruckload={query.truckloads.find(({id}) => id === selectedId)}
      onDeleted={() => setSelectedId(null)}
    />
  ) : (
    <EmptyState
      icon="calculator-variant-outline"
      tone="neutral"
      title={t('truckloads.list.noSelection')}
      message={t('truckloads.list.noSelectionHint')}
    />
  );

  return (
    <BusinessScreen title={t('common.sections.truckloads')}>
      <SplitView list={list} detail={detail} />
      {isFormOpen && (
        <TruckloadFormSheet
          onSaved={revealNewTruckload}
          onClose={() => setIsFormOpen(false)}
        />
      )}
    </BusinessScreen>
  );
}

const styles = StyleSheet.create({
  controls: {
    gap: spacing.sm,
    padding: spacing.md,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  row: {flexDirection: 'row', gap: spacing.sm},
  fill: {flex: 1},
});
