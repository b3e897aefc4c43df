import {startTransition, useCallback, useState, type JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, ScrollView, StyleSheet, View} from 'react-native';
import {EmptyState} from '../../../components/EmptyState';
import {colors} from '../../../constants/colors';
import {useBuyerSearch} from '../../../hooks/useBuyerSearch';
import {selectBuyer} from '../../../store/draftActions';
import {BuyerFormSheet} from '../../buyers/BuyerFormSheet';
import {BuyerChangeDialog} from '../sheets/BuyerChangeDialog';
import {useCheckoutLayout} from '../useCheckoutLayout';
import {useFormStore, useSaleForm} from '../useSaleForm';
import {BuyerGrid} from './BuyerGrid';
import {BuyerSearchHeader} from './BuyerSearchHeader';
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

  const handleSelect = useCallback(
    (buyerId: string | null) => {
      Keyboard.dismiss();
      setQuery('');
      if (isFiltered && buyerId !== null) {
        // Low priority like the cleared search, so that the tiles change once, after the form.
        startTransition(() => promoteBuyer(buyerId));
      }
      selectBuyer(store, buyerId);
      if (!store.getState().buyerChange) {
        onDraftOpened();
      }
    },
    [isFiltered, onDraftOpened, promoteBuyer, store],
  );
  const openBuyerForm = useCallback(() => setIsAddingBuyer(true), []);

  const emptyState = isFiltered ? (
    <EmptyState
      icon="account-search-outline"
      title={t('common.noMatches')}
      actions={[
        {
          label: t('checkout.buyers.addNamed', {name: query.trim()}),
          onPress: openBuyerForm,
        },
      ]}
    />
  ) : (
    <EmptyState
      icon="account-multiple-plus-outline"
      title={t('checkout.buyers.addFirst')}
      message={t('checkout.buyers.addFirstMessage')}
      actions={[
        {
          label: t('buyers.add'),
          icon: 'account-plus-outline',
          onPress: openBuyerForm,
        },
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
        <BuyerSearchHeader
          query={query}
          isNarrow={buyerColumnCount === 1}
          onQueryChange={setQuery}
          onAddPress={openBuyerForm}
        />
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
  emptyContent: {flexGrow: 1},
});
