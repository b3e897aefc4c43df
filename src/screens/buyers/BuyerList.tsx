import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {useEffect, useRef, type JSX} from 'react';
import {useTranslation} from 'react-i18next';
import type {ButtonProps} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {usePagedItems} from '../../components/usePagedItems';
import {useLedger} from '../../hooks/useLedger';
import {useToday} from '../../hooks/useToday';
import type {BuyerSortOrder} from '../../ledger/debtors';
import type {BuyerAccount} from '../../types/ledger';
import {BuyerRow} from './BuyerRow';

interface BuyerListProps {
  /** Already sorted by `order` and filtered by `query`. A change of either scrolls to the top. */
  buyers: readonly BuyerAccount[];
  order: BuyerSortOrder;
  query: string;
  selectedId: string | null;
  /** Must keep its identity, or every row renders again. */
  onBuyerPress(buyerId: string): void;
  /** Offered when nothing matches. */
  addAction: ButtonProps;
}

export function BuyerList({
  buyers,
  order,
  query,
  selectedId,
  onBuyerPress,
  addAction,
}: BuyerListProps): JSX.Element {
  const {t} = useTranslation();
  const today = useToday();
  const dayStartHour = useLedger(({business}) => business.dayStartHour);
  const listRef = useRef<FlashListRef<BuyerAccount>>(null);
  const {pagedItems, addPage} = usePagedItems(buyers);

  useEffect(() => {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }, [order, query]);

  return (
    <FlashList
      ref={listRef}
      data={pagedItems}
      onEndReached={addPage}
      onEndReachedThreshold={2}
      keyExtractor={buyer => buyer.id}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{disabled: true}}
      renderItem={({item}) => (
        <BuyerRow
          buyer={item}
          today={today}
          dayStartHour={dayStartHour}
          showsLastSale={order === 'recent'}
          isSelected={item.id === selectedId}
          onPress={onBuyerPress}
        />
      )}
      ListEmptyComponent={
        <EmptyState
          icon="account-search-outline"
          title={t('common.noMatches')}
          actions={[
            {
              ...addAction,
              label: t('buyers.list.addNamed', {name: query.trim()}),
            },
          ]}
        />
      }
    />
  );
}
