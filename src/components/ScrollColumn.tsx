import type {JSX, ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {sizes, spacing} from '../constants/spacing';

interface ScrollColumnProps {
  maxWidth?: number;
  children: ReactNode;
}

/** A scrolling, centered column of cards or fields, which does not stretch across a tablet. */
export function ScrollColumn({
  maxWidth = sizes.contentColumn,
  children,
}: ScrollColumnProps): JSX.Element {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.column, {maxWidth}]}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  column: {
    flexGrow: 1,
    width: '100%',
    alignSelf: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
});
