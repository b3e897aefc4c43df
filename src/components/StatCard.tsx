import type {JSX} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {colors, type ColorName} from '../constants/colors';
import {radii, spacing} from '../constants/spacing';
import {useLayout} from '../hooks/useLayout';
import {Amount} from './Amount';
import {Text} from './Text';

interface StatCardProps {
  label: string;
  /** Undefined while the figure is unknown. */
  fen: number | undefined;
  color?: ColorName;
  caption?: string;
  /** For a card of fixed width: the number of characters that fit at full size. */
  fitLength?: number;
  style?: StyleProp<ViewStyle>;
}

/** A headline figure. In a wrapping row, the cards share the width and never cut their amount. */
export function StatCard({
  label,
  fen,
  color = 'text',
  caption,
  fitLength,
  style,
}: StatCardProps): JSX.Element {
  const {isPhone, isShort} = useLayout();
  const isCompact = isPhone || isShort;
  const variant = isCompact ? 'title' : 'amount';
  return (
    <View
      role="group"
      aria-label={label}
      style={[styles.card, isCompact && styles.compact, style]}>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      {fen === undefined ? (
        <Text variant={variant} color="textMuted">
          —
        </Text>
      ) : (
        <Amount
          fen={fen}
          fitLength={fitLength}
          variant={variant}
          color={fen === 0 ? 'text' : color}
        />
      )}
      {caption !== undefined && (
        <Text variant="caption" color="textMuted">
          {caption}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  compact: {paddingHorizontal: spacing.md, paddingVertical: spacing.sm},
});
