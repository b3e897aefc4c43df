import type {JSX, ReactNode} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {spacing} from '../../constants/spacing';
import {MAX_FONT_SCALE} from '../../constants/typography';
import {useLayout} from '../../hooks/useLayout';

/** The height of a sheet's header with a two-line title, at a font scale of 1. */
const SHEET_HEADER_HEIGHT = 68;

interface PaymentColumnsProps {
  isSideBySide: boolean;
  summary: ReactNode;
  entry: ReactNode;
}

/** In one column only `summary` scrolls, so the keypad and confirm button of `entry` stay in view. */
export function PaymentColumns({
  isSideBySide,
  summary,
  entry,
}: PaymentColumnsProps): JSX.Element {
  const {height, isShort} = useLayout();
  const {fontScale} = useWindowDimensions();
  const insets = useSafeAreaInsets();
  if (isSideBySide) {
    return (
      <View style={styles.row}>
        <View style={[styles.column, styles.summaryColumn]}>{summary}</View>
        <View style={[styles.column, styles.entryColumn]}>{entry}</View>
      </View>
    );
  }
  const columnStyle = isShort ? styles.denseColumn : styles.column;
  const maxHeight =
    height -
    insets.top -
    SHEET_HEADER_HEIGHT * Math.min(fontScale, MAX_FONT_SCALE) -
    Math.max(insets.bottom + spacing.sm, spacing.xl);
  return (
    <View style={[columnStyle, {maxHeight}]}>
      <ScrollView
        nestedScrollEnabled
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={columnStyle}>
        {summary}
      </ScrollView>
      <View style={styles.column}>{entry}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.xl},
  column: {gap: spacing.sm},
  denseColumn: {gap: spacing.xs},
  summaryColumn: {flex: 3},
  entryColumn: {flex: 2, justifyContent: 'flex-end'},
});
