import {useCallback, useMemo, useState, type JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';
import {Button, type ButtonProps} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {SearchField} from '../../components/SearchField';
import {SegmentedControl} from '../../components/SegmentedControl';
import {SplitView} from '../../components/SplitView';
import {colors} from '../../constants/colors';
import {spacing} from '../../constants/spacing';
import {useActiveBuyers, useBuyerSearch} from '../../hooks/useBuyerSearch';
import {useLayout} from '../../hooks/useLayout';
import {useIsOwner, useLedgerState} from '../../hooks/useLedger';
import {
  BUYER_SORT_ORDERS,
  sortBuyers,
  type BuyerSortOrder,
} from '../../ledger/debtors';
import type {SectionScreenProps} from '../../navigation/types';
import {BusinessScreen} from '../common/BusinessScreen';
import {BuyerDetail} from './BuyerDetail';
import {BuyerFormSheet} from './BuyerFormSheet';
import {BuyerList} from './BuyerList';
import {DebtTotalBar} from './DebtTotalBar';

export function BuyersScreen({
  navigation,
}: SectionScreenProps<'Buyers'>): JSX.Element {
  const {t} = useTranslation();
  const {isLandscape} = useLayout();
  const isOwner = useIsOwner();
  const [query, setQuery] = useState('');
  const [order, setOrder] = useState<BuyerSortOrder>('mostOwed');
  const [isFormOpen, setIsFormOpen] = useState(false);
  const [openedId, setOpenedId] = useState<string | null>(null);
  const selectedId = useLedgerState(
    ({buyerIdMappings}) => openedId && (buyerIdMappings[openedId] ?? openedId),
  );
  const buyers = useActiveBuyers();
  const sortedBuyers = useMemo(
    () => sortBuyers(buyers, order),
    [buyers, order],
  );
  const matchingBuyers = useBuyerSearch(sortedBuyers, query);

  // Stored rather than derived, so that the detail pane stays on its buyer when the order changes.
  if (openedId === null && sortedBuyers[0]) {
    setOpenedId(sortedBuyers[0].id);
  }

  const openBuyer = useCallback(
    (buyerId: string) => {
      Keyboard.dismiss();
      setOpenedId(buyerId);
      if (!isLandscape) {
        navigation.navigate('BuyerDetail', {buyerId});
      }
    },
    [isLandscape, navigation],
  );
  const addAction: ButtonProps = {
    label: t('buyers.add'),
    icon: 'account-plus-outline',
    onPress: () => setIsFormOpen(true),
  };
  const importAction: ButtonProps = {
    label: t('buyerImport.title'),
    icon: 'file-import-outline',
    onPress: () => navigation.navigate('BuyerImport'),
  };

  const list = (
    <>
      <View style={styles.controls}>
        <View style={styles.searchRow}>
          <SearchField
            placeholder={t('buyers.list.search')}
            value={query}
            onChangeText={setQuery}
            frameStyle={styles.search}
          />
          {isOwner && <Button isIconOnly {...importAction} />}
          <Button isIconOnly variant="primary" {...addAction} />
        </View>
        <SegmentedControl<BuyerSortOrder>
          label={t('buyers.list.sortOrder')}
          segments={BUYER_SORT_ORDERS.map(value => ({
            value,
            label: t(`buyers.list.${value}`),
          }))}
          value={order}
          onChange={setOrder}
        />
      </View>
      <BuyerList
        buyers={matchingBuyers}
        order={order}
        query={query}
        selectedId={isLandscape ? selectedId : null}
        onBuyerPress={openBuyer}
        addAction={addAction}
      />
      <DebtTotalBar buyers={matchingBuyers} />
    </>
  );

  return (
    <BusinessScreen title={t('common.sections.buyers')}>
      {buyers.length === 0 ? (
        <EmptyState
          icon="account-group-outline"
          title={t('buyers.list.emptyTitle')}
          message={t('buyers.list.emptyMessage')}
          actions={isOwner ? [addAction, importAction] : [addAction]}
        />
      ) : (
        <SplitView
          list={list}
          detail={
            selectedId !== null && (
              <BuyerDetail
                buyerId={selectedId}
                onDeleted={() => setOpenedId(null)}
              />
            )
          }
        />
      )}
      {isFormOpen && (
        <BuyerFormSheet
          initialName={matchingBuyers.length === 0 ? query : ''}
          onSaved={buyerId => {
            setQuery('');
            setOrder('recent');
            openBuyer(buyerId);
          }}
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
  searchRow: {flexDirection: 'row', gap: spacing.sm},
  search: {flex: 1},
});
