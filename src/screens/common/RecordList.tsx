import {FlashList} from '@shopify/flash-list';
import {useLayoutEffect, useReducer, useRef, useState, type JSX} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {colors} from '../../constants/colors';
import {useLayout} from '../../hooks/useLayout';
import {selectRecordColumns} from './recordColumns';
import {RecordRow} from './RecordRow';
import type {RecordListItem} from './recordRowData';
import {RecordTableHeader} from './RecordTableHeader';

export interface RecordSelection {
  checkedIds: ReadonlySet<string>;
  /** Must keep its identity, or every row renders again. */
  onToggle(item: RecordListItem): void;
}

export interface RecordListProps {
  items: readonly RecordListItem[];
  hasBuyer: boolean;
  hasOutstanding: boolean;
  selection?: RecordSelection;
  /** Shown instead of an empty list. */
  emptyState: JSX.Element;
  footer?: JSX.Element | null;
  onEndReached?(): void;
}

/** A hidden screen reports a width of 0. */
function keepVisibleWidth(width: number, measuredWidth: number): number {
  return measuredWidth || width;
}

/** A virtualized list of records, which is a table wherever its pane is wide enough. */
export function RecordList({
  items,
  hasBuyer,
  hasOutstanding,
  selection,
  emptyState,
  footer,
  onEndReached,
}: RecordListProps): JSX.Element {
  const containerRef = useRef<View>(null);
  const [width, updateWidth] = useReducer(keepVisibleWidth, useLayout().width);
  const [isAtTop, setIsAtTop] = useState(true);
  const columns = selectRecordColumns(width, {hasBuyer, hasOutstanding});

  // A device measures synchronously, so the first frame of a narrower pane has the right columns.
  useLayoutEffect(() => {
    containerRef.current?.measure((_x, _y, measuredWidth) =>
      updateWidth(measuredWidth),
    );
  }, []);

  return (
    <View
      ref={containerRef}
      style={styles.container}
      onLayout={({nativeEvent}) => updateWidth(nativeEvent.layout.width)}>
      {items.length === 0 ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.emptyContent}>
          {emptyState}
        </ScrollView>
      ) : (
        <>
          {columns.isTable && (
            <RecordTableHeader
              {...columns}
              hasCheckbox={selection !== undefined}
            />
          )}
          <FlashList
            data={items}
            keyExtractor={item => item.id}
            // At the top a new record comes into view; further down the visible rows stay put.
            maintainVisibleContentPosition={{disabled: isAtTop}}
            onScroll={({nativeEvent}) =>
              setIsAtTop(nativeEvent.contentOffset.y <= 0)
            }
            onEndReached={onEndReached}
            onEndReachedThreshold={2}
            keyboardShouldPersistTaps="handled"
            ListFooterComponent={footer}
            renderItem={({item}) => (
              <RecordRow
                {...columns}
                item={item}
                isChecked={selection?.checkedIds.has(item.id)}
                onToggle={selection?.onToggle}
              />
            )}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1, backgroundColor: colors.surface},
  emptyContent: {flexGrow: 1},
});
