import type {JSX, ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {colors} from '../constants/colors';
import {sizes, spacing} from '../constants/spacing';

interface TotalBarProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The navy bar below a list or form. Its children spread from left to right. */
export function TotalBar({style, children}: TotalBarProps): JSX.Element {
  return <View style={[styles.bar, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  bar: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.brand,
  },
});
