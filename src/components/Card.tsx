import type {JSX, ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {colors} from '../constants/colors';
import {radii, sizes, spacing} from '../constants/spacing';
import {Text} from './Text';

interface CardProps {
  title?: string;
  headerAccessory?: ReactNode;
  /** Pads and spaces the children. Leave it off for rows, which reach the card's edges. */
  isPadded?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({
  title,
  headerAccessory,
  isPadded = false,
  style,
  children,
}: CardProps): JSX.Element {
  return (
    <View style={[styles.card, style]}>
      {title !== undefined && (
        <View style={styles.header}>
          <Text
            role="heading"
            variant="rowTitle"
            color="brand"
            style={styles.title}>
            {title}
          </Text>
          {headerAccessory}
        </View>
      )}
      <View style={[styles.body, isPadded && styles.padded]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  header: {
    minHeight: sizes.topBar,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  title: {flex: 1},
  // The negative margin hides the last row's divider under the card's border.
  body: {flexGrow: 1, flexShrink: 1, marginBottom: -1},
  padded: {gap: spacing.md, padding: spacing.lg},
});
