import type {JSX, ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {colors} from '../constants/colors';
import {spacing} from '../constants/spacing';

interface StripProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The pale blue row at the top of a pane, for its subject and actions or its selectors. */
export function Strip({style, children}: StripProps): JSX.Element {
  return <View style={[styles.strip, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderColor: colors.brandBorder,
    backgroundColor: colors.brandTint,
  },
});
