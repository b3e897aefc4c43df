import {useCallback, useState, type JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {Button} from '../../../components/Button';
import {Text} from '../../../components/Text';
import {colors} from '../../../constants/colors';
import {spacing} from '../../../constants/spacing';
import {useLedger} from '../../../hooks/useLedger';
import {combinePrices} from '../../../ledger/productChoices';
import type {ProductChoice} from '../../../ledger/saleDraft';
import {addLine} from '../../../store/saleFormActions';
import {ProductSheet} from '../sheets/ProductSheet';
import {useCheckoutLayout} from '../useCheckoutLayout';
import {useDraftBuyer, useFormStore, useSaleForm} from '../useSaleForm';
import {ProductTile} from './ProductTile';

const GRID_TILE_COUNT = 7;
const ROW_TILE_COUNT = 10;

/** Tiles are keyed by position, so that another buyer updates them instead of mounting new ones. */
export function ProductTiles(): JSX.Element {
  const {t} = useTranslation();
  const {hasTableLayout} = useCheckoutLayout();
  const store = useFormStore();
  const buyerId = useSaleForm(({draft}) => draft.buyerId);
  const buyerPrices = useDraftBuyer()?.lastPrices ?? [];
  const businessPrices = useLedger(view => view.productPrices);
  const prices = combinePrices(buyerPrices, businessPrices);
  // Another device's sale may append a tile, but never moves or reprices an existing one.
  const [initial, setInitial] = useState({buyerId, prices});
  if (initial.buyerId !== buyerId) {
    setInitial({buyerId, prices});
  }
  const tilePrices = combinePrices(initial.prices, prices).slice(
    0,
    hasTableLayout ? GRID_TILE_COUNT : ROW_TILE_COUNT,
  );
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasTiles = tilePrices.length > 0;

  const addProduct = useCallback(
    (choice: ProductChoice) => addLine(store, choice),
    [store],
  );

  const otherButton = (
    <Button
      label={t(hasTiles ? 'checkout.products.other' : 'checkout.products.add')}
      icon="plus"
      variant="dashed"
      onPress={() => setIsSheetOpen(true)}
      style={[styles.otherButton, hasTableLayout && styles.gridTile]}
    />
  );
  const grid = (
    <View style={styles.gridArea}>
      <Text variant="caption" color="textMuted" style={styles.caption}>
        {t(
          buyerPrices.length > 0
            ? 'checkout.products.buyerPrices'
            : 'checkout.products.businessPrices',
        )}
      </Text>
      <View style={styles.grid}>
        {tilePrices.map((price, index) => (
          <View key={index} style={styles.gridCell}>
            <ProductTile
              price={price}
              onPress={addProduct}
              sizeStyle={styles.gridTile}
            />
          </View>
        ))}
        <View style={styles.gridCell}>{otherButton}</View>
      </View>
    </View>
  );
  const row = (
    <View
      style={[
        styles.rowArea,
        hasTiles && styles.row,
        hasTableLayout && styles.tableRowArea,
      ]}>
      {hasTiles && (
        <ScrollView
          // Each buyer's row starts at its first product.
          key={String(buyerId)}
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.row}>
          {tilePrices.map((price, index) => (
            <ProductTile key={index} price={price} onPress={addProduct} />
          ))}
        </ScrollView>
      )}
      {otherButton}
    </View>
  );
  return (
    <>
      {hasTableLayout && hasTiles ? grid : row}
      {isSheetOpen && (
        <ProductSheet
          prices={prices}
          onSelect={addProduct}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  gridArea: {paddingHorizontal: spacing.md, paddingVertical: spacing.sm},
  caption: {paddingHorizontal: spacing.xs, paddingBottom: 2},
  grid: {flexDirection: 'row', flexWrap: 'wrap'},
  gridCell: {width: '25%', padding: spacing.xs},
  gridTile: {flexGrow: 1, minHeight: 56},
  rowArea: {
    paddingHorizontal: spacing.md,
    paddingVertical: 5,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  tableRowArea: {paddingHorizontal: spacing.lg, paddingVertical: spacing.md},
  row: {flexDirection: 'row', gap: 6},
  otherButton: {gap: 2, paddingLeft: 6, paddingRight: 10},
});
