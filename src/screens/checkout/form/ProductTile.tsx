import {memo, type JSX} from 'react';
import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import type {ProductPrice} from '../../../api/generated';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {colors} from '../../../constants/colors';
import {radii, sizes} from '../../../constants/spacing';
import {formatMoney} from '../../../ledger/money';

interface ProductTileProps {
  price: ProductPrice;
  onPress(price: ProductPrice): void;
  /** Replaces the default size, which fits the tile to its text. */
  sizeStyle?: StyleProp<ViewStyle>;
}

export const ProductTile = memo(function ProductTileView({
  price,
  onPress,
  sizeStyle = styles.fitted,
}: ProductTileProps): JSX.Element {
  return (
    <Touchable
      onPress={() => onPress(price)}
      style={[styles.tile, sizeStyle]}
      pressedStyle={styles.pressed}>
      <Text variant="bodyBold" numberOfLines={1}>
        {price.product}
      </Text>
      <Text variant="caption" color="textMuted" numberOfLines={1}>
        {formatMoney(price.unitPrice)}/{price.unit}
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  tile: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: 8,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.control,
    backgroundColor: colors.background,
  },
  fitted: {minWidth: 80, maxWidth: 160},
  pressed: {backgroundColor: colors.brandBorder},
});
