import {useCallback, useState, type JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, ScrollView, StyleSheet, View} from 'react-native';
import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {SearchField} from '../../../components/SearchField';
import {Text} from '../../../components/Text';
import {colors} from '../../../constants/colors';
import {spacing} from '../../../constants/spacing';
import {useBuyerSearch} from '../../../hooks/useBuyerSearch';
import {selectBuyer} from '../../../store/draftActions';
import {BuyerFormSheet} from '../../buyers/BuyerFormSheet';
import {BuyerChangeDialog} from '../sheets/BuyerChangeDialog';
import {useCheckoutLayout} from '../useCheckoutLayout';
import {useFormStore, useSaleForm} from '../useSaleForm';
import {BuyerGrid} from './BuyerGrid';
import {DraftBars} from './DraftBars';
import {LastRecordBar} from './LastRecordBar';
import {useRecentBuyers} from './useRecentBuyers';

interface BuyerPaneProps {
  /** Must keep its identity, or every tile renders again. */
  onDraftOpened(): void;
}

export function BuyerPane({onDraftOpened}: BuyerPaneProps): JSX.Element {
  const {t} = useTranslation();
  const {buyerColumnCount} = useCheckoutLayout();
  const store = useFormStore();
  const buyerChange = useSaleForm(state => state.buyerChange);
  const [query, setQuery] = useState('');
  const [isAddingBuyer, setIsAddingBuyer] = useState(false);
  const {buyers, promoteBuyer} = useRecentBuyers();
  const matches = useBuyerSearch(buyers, query);
  const isFiltered = matches !== buyers;
  const isNarrow = buyerColumnCount === 1;

  const handleSelect = useCallback(
    (buyerId: string | null) => {
      Keyboard.dismiss();
      setQuery('');
      if (isFiltered && buyerId !== null) {
        promoteBuyer(buyerId);
      }
      selectBuyer(store, buyerId);
      if (!store.getState().buyerChange) {
        onDraftOpened();
      }
    },
    [isFiltered, onDraftOpened, promoteBuyer, store],
  );

  const addAction = {
    icon: 'account-plus-outline',
    onPress: () => setIsAddingBuyer(true),
  } as const;
  const addButton = (
    <Button
      {...addAction}
      label={t('buyers.add')}
      isIconOnly
      variant="primary"
    />
  );
  const emptyState = isFiltered ? (
    <EmptyState
      icon="account-search-outline"
      title={t('common.noMatches')}
      actions={[
        {
          label: t('checkout.buyers.addNamed', {name: query.trim()}),
          onPress: addAction.onPress,
        },
      ]}
    />
  ) : (
    <EmptyState
      icon="account-multiple-plus-outline"
      title={t('checkout.buyers.addFirst')}
      message={t('checkout.buyers.addFirstMessage')}
      actions={[
        {...addAction, label: t('buyers.add')},
        {
          label: t('checkout.buyers.walkInSale'),
          onPress: () => handleSelect(null),
        },
      ]}
    />
  );

  return (
    <View
      role="region"
      aria-label={t('checkout.buyers.recent')}
      style={styles.pane}>
      {(buyers.length > 0 || isFiltered) && (
        <View style={styles.header}>
          <View style={styles.row}>
            <SearchField
              aria-label={t('common.searchBuyers')}
              placeholder={t(
                isNarrow ? 'checkout.buyers.search' : 'common.searchBuyers',
              )}
              value={query}
              onChangeText={setQuery}
              frameStyle={styles.fill}
            />
            {!isNarrow && addButton}
          </View>
          <View style={styles.row}>
            <Text variant="caption" color="textMuted" style={styles.fill}>
              {t(
                isFiltered
                  ? 'checkout.buyers.matches'
                  : 'checkout.buyers.recent',
              )}
            </Text>
            {isNarrow && addButton}
          </View>
        </View>
      )}
      {matches.length > 0 ? (
        <BuyerGrid
          buyers={matches}
          hasWalkIn={!isFiltered}
          columnCount={buyerColumnCount}
          onSelect={handleSelect}
        />
      ) : (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.emptyContent}>
          {emptyState}
        </ScrollView>
      )}
      <LastRecordBar />
      <DraftBars onDraftOpened={onDraftOpened} />
      {isAddingBuyer && (
        <BuyerFormSheet
          initialName={query.trim()}
          onSaved={buyerId => {
            promoteBuyer(buyerId);
            handleSelect(buyerId);
          }}
          onClose={() => setIsAddingBuyer(false)}
        />
      )}
      {buyerChange && (
        <BuyerChangeDialog
          nextBuyerId={buyerChange.buyerId}
          onChanged={onDraftOpened}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pane: {flex: 1, backgroundColor: colors.surface},
  header: {gap: spacing.sm, padding: spacing.md, paddingBottom: spacing.xs},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  fill: {flex: 1},
  emptyContent: {flexGrow: 1},
});
