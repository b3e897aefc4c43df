import type {JSX} from 'react';
import {StyleSheet, View} from 'react-native';
import {Amount} from '../../components/Amount';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {colors, type ColorName} from '../../constants/colors';
import {radii, spacing} from '../../constants/spacing';
import type {TextVariant} from '../../constants/typography';

export interface DocumentCell {
  text: string;
  color?: ColorName;
  variant?: TextVariant;
}

interface DocumentRowProps {
  title: string;
  captions?: string[];
  cells: DocumentCell[];
  kind?: 'header' | 'item' | 'subtotal';
  /** Puts the cells below one another, for a narrow paper. */
  isStacked?: boolean;
  onPress?(): void;
}

const TEXT_PROPS = {
  header: {variant: 'captionBold', color: 'brand'},
  item: {variant: 'body', color: 'text'},
  subtotal: {variant: 'bodyBold', color: 'text'},
} as const;

/** A table row: text on the left, and figures in right-aligned columns. */
export function DocumentRow({
  title,
  captions = [],
  cells,
  kind = 'item',
  isStacked = false,
  onPress,
}: DocumentRowProps): JSX.Element {
  const style = [styles.row, kind === 'header' && styles.header];
  const content = (
    <>
      <View style={styles.fill}>
        <Text {...TEXT_PROPS[kind]}>{title}</Text>
        {captions.map(caption => (
          <Text key={caption} variant="caption" color="textMuted">
            {caption}
          </Text>
        ))}
      </View>
      <View style={!isStacked && styles.columns}>
        {cells.map(({text, ...textProps}, index) => (
          <Text
            key={index}
            {...TEXT_PROPS[kind]}
            {...textProps}
            align="right"
            style={!isStacked && cells.length > 1 && styles.column}>
            {text}
          </Text>
        ))}
      </View>
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={style}>
      {content}
    </Touchable>
  ) : (
    <View role="group" aria-label={title} style={style}>
      {content}
    </View>
  );
}

interface DocumentTotalProps {
  label: string;
  fen: number;
}

/** The figure that the document arrives at. */
export function DocumentTotal({label, fen}: DocumentTotalProps): JSX.Element {
  return (
    <View role="group" aria-label={label} style={styles.total}>
      <Text variant="rowTitle" color="onBrand" style={styles.fill}>
        {label}
      </Text>
      <Amount fen={fen} variant="subtotal" color="onBrand" fitLength={12} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  header: {borderColor: colors.brandBorder, backgroundColor: colors.brandTint},
  columns: {flexDirection: 'row', gap: spacing.md},
  column: {minWidth: 120},
  total: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginTop: spacing.md,
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.brand,
  },
  fill: {flex: 1},
});
