import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {useEffect, useRef, type JSX} from 'react';
import {StyleSheet} from 'react-native';
import {usePagedItems} from '../../../components/usePagedItems';
import {spacing} from '../../../constants/spacing';
import type {RecentBuyer} from '../../../ledger/recentBuyers';
import {BuyerTile} from './BuyerTile';

interface GridItem {
  id: string | null;
}

/** In points. Short, because a search keystroke renders every mounted tile. */
const DRAW_DISTANCE = 100;

const WALK_IN_ITEMS: GridItem[] = [{id: null}];

function getItemKey(item: GridItem): string {
  return item.id ?? 'walkIn';
}

interface BuyerGridProps {
  buyers: readonly RecentBuyer[];
  hasWalkIn: boolean;
  columnCount: number;
  onSelect(buyerId: string | null): void;
}

export function BuyerGrid({
  buyers,
  hasWalkIn,
  columnCount,
  onSelect,
}: BuyerGridProps): JSX.Element {
  const listRef = useRef<FlashListRef<GridItem>>(null);
  const {pagedItems, addPage} = usePagedItems<GridItem>(buyers);

  // A search or a promotion puts the buyer of interest first.
  const firstBuyerId = buyers[0]?.id;
  useEffect(() => {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }, [firstBuyerId, hasWalkIn]);

  return (
    <FlashList
      ref={listRef}
      key={columnCount}
      data={hasWalkIn ? WALK_IN_ITEMS.concat(pagedItems) : pagedItems}
      numColumns={columnCount}
      drawDistance={DRAW_DISTANCE}
      keyExtractor={getItemKey}
      renderItem={({item}) => (
        <BuyerTile buyerId={item.id} onPress={onSelect} />
      )}
      onEndReached={addPage}
      onEndReachedThreshold={2}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{disabled: true}}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: spacing.sm, paddingBottom: spacing.sm},
});
