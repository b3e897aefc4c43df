import {useCallback, useEffect, useRef, type JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useShallow} from 'zustand/react/shallow';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {spacing} from '../../../constants/spacing';
import {useCheckoutLayout} from '../useCheckoutLayout';
import {useSaleForm} from '../useSaleForm';
import {LineRow, LineTableHeader} from './LineRow';

/** The draft's lines, scrolled so that the focused one is in view. */
export function LineList(): JSX.Element {
  const {t} = useTranslation();
  const {hasTableLayout, isPhone} = useCheckoutLayout();
  const lineIds = useSaleForm(
    useShallow(({draft}) => draft.lines.map(line => line.id)),
  );
  const focus = useSaleForm(state => state.focus);
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedRowRef = useRef<View>(null);
  const viewportRef = useRef({offset: 0, height: 0});

  const revealFocusedRow = useCallback(() => {
    if (!contentRef.current) {
      return;
    }
    focusedRowRef.current?.measureLayout(
      contentRef.current,
      (_x, rowTop, _width, rowHeight) => {
        const {offset, height} = viewportRef.current;
        const y = Math.min(
          rowTop,
          Math.max(offset, rowTop + rowHeight - height),
        );
        if (y !== offset) {
          scrollRef.current?.scrollTo({y, animated: false});
        }
      },
    );
  }, []);
  useEffect(revealFocusedRow, [focus, revealFocusedRow]);

  return (
    <>
      {hasTableLayout && <LineTableHeader />}
      <ScrollView
        ref={scrollRef}
        scrollEventThrottle={16}
        onScroll={({nativeEvent}) => {
          viewportRef.current.offset = nativeEvent.contentOffset.y;
        }}
        onLayout={({nativeEvent}) => {
          viewportRef.current.height = nativeEvent.layout.height;
          revealFocusedRow();
        }}
        onContentSizeChange={revealFocusedRow}
        style={styles.list}
        contentContainerStyle={styles.content}>
        <View ref={contentRef} collapsable={false}>
          {lineIds.map(lineId => (
            <LineRow
              key={lineId}
              ref={lineId === focus.lineId ? focusedRowRef : undefined}
              lineId={lineId}
              isTable={hasTableLayout}
            />
          ))}
        </View>
        {lineIds.length === 0 && (
          <View style={styles.hint}>
            {!isPhone && (
              <Icon name="basket-plus-outline" size={36} color="inputBorder" />
            )}
            <Text variant="bodyBold" color="textMuted" align="center">
              {t('checkout.lines.emptyTitle')}
            </Text>
            <Text variant="caption" color="textMuted" align="center">
              {t('checkout.lines.emptyMessage')}
            </Text>
          </View>
        )}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  list: {flex: 1},
  content: {flexGrow: 1},
  hint: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
  },
});
