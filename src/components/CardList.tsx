import {FlashList} from '@shopify/flash-list';
import type {JSX, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {sizes, spacing} from '../constants/spacing';

interface CardListProps<Item> {
  items: readonly Item[];
  renderCard(item: Item): JSX.Element;
  /** Scrolls with the cards. */
  header?: ReactNode;
}

/** A virtualized, centered column of cards. */
export function CardList<Item extends {id: string}>({
  items,
  renderCard,
  header,
}: CardListProps<Item>): JSX.Element {
  return (
    <FlashList
      data={items}
      keyExtractor={item => item.id}
      maintainVisibleContentPosition={{disabled: true}}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        header ? <View style={styles.cell}>{header}</View> : null
      }
      renderItem={({item}) => (
        <View style={styles.cell}>{renderCard(item)}</View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: {paddingTop: spacing.lg, paddingBottom: spacing.xs},
  cell: {
    width: '100%',
    maxWidth: sizes.contentColumn,
    alignSelf: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
});
