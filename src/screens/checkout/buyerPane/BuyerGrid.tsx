import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {
  memo,
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
  type JSX,
} from 'react';
import {StyleSheet} from 'react-native';
import {spacing} from '../../../constants/spacing';
import type {RecentBuyer} from '../../../ledger/recentBuyers';
import {BuyerTile} from './BuyerTile';

interface GridItem {
  id: string | null;
}

/** In points. Short, because a search keystroke renders every mounted tile. */
const DRAW_DISTANCE = 100;

/** The list calculates a layout for every item that it is given, so it gets them in pages. */
const PAGE_BUYER_COUNT = 100;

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

export const BuyerGrid = memo(function BuyerGridView({
  buyers,
  hasWalkIn,
  columnCount,
  onSelect,
}: BuyerGridProps): JSX.Element {
  const listRef = useRef<FlashListRef<GridItem>>(null);
  const [pageCount, setPageCount] = useState(1);
  const items = useMemo<readonly GridItem[]>(() => {
    const listedBuyers = buyers.slice(0, pageCount * PAGE_BUYER_COUNT);
    return hasWalkIn ? WALK_IN_ITEMS.concat(listedBuyers) : listedBuyers;
  }, [buyers, hasWalkIn, pageCount]);
  const renderTile = useCallback(
    ({item}: {item: GridItem}) => (
      <BuyerTile buyerId={item.id} onPress={onSelect} />
    ),
    [onSelect],
  );

  // A search or a promotion puts the buyer of interest first.
  const firstBuyerId = buyers[0]?.id;
  useEffect(() => {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }, [firstBuyerId, hasWalkIn]);

  function addPage(): void {
    if (buyers.length > pageCount * PAGE_BUYER_COUNT) {
      setPageCount(pageCount + 1);
    }
  }

  return (
    <FlashList
      ref={listRef}
      key={columnCount}
      data={items}
      numColumns={columnCount}
      drawDistance={DRAW_DISTANCE}
      keyExtractor={getItemKey}
      renderItem={renderTile}
      onEndReached={addPage}
      onEndReachedThreshold={2}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{disabled: true}}
      contentContainerStyle={styles.content}
    />
  );
});

const styles = StyleSheet.create({
  content: {paddingHorizontal: spacing.sm, paddingBottom: spacing.sm},
});
