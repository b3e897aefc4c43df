import type {JSX, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {colors} from '../../../constants/colors';
import {radii, sizes, spacing} from '../../../constants/spacing';
import {useLedger} from '../../../hooks/useLedger';
import {formatMoney} from '../../../ledger/money';
import {findNewerPrice} from '../../../ledger/productChoices';
import {calculateWeights, formatQuantity} from '../../../ledger/quantity';
import {findLine} from '../../../ledger/saleDraft';
import {setLinePrice} from '../../../store/saleFormActions';
import {useDraftBuyer, useFormStore, useSaleForm} from '../useSaleForm';

interface LineProductCellProps {
  lineId: string;
  /** Shown below the product, in a row that has no column for it. */
  amount: ReactNode;
}

/** A line's product and weights. While it suggests a newer price, the whole cell applies it. */
export function LineProductCell({
  lineId,
  amount,
}: LineProductCellProps): JSX.Element {
  const {t} = useTranslation();
  const store = useFormStore();
  const buyer = useDraftBuyer();
  const businessPrices = useLedger(view => view.productPrices);
  // Separate fields rather than the line, which changes with every digit of its quantity.
  const product = useSaleForm(({draft}) => findLine(draft, lineId)?.product);
  const weighing = useSaleForm(({draft}) => findLine(draft, lineId)?.weighing);
  const newerPrice = useSaleForm(({draft, focus}) => {
    const line = findLine(draft, lineId);
    return focus.lineId === lineId && line && buyer
      ? findNewerPrice(line, buyer.lastPrices, businessPrices)
      : undefined;
  });
  const weights = weighing && calculateWeights(weighing);
  const details = (
    <>
      <Text variant={amount ? 'bodyBold' : 'rowTitle'} numberOfLines={1}>
        {product}
      </Text>
      {amount}
      {weights && (
        <Text variant="caption" color="textMuted" numberOfLines={1}>
          {t('checkout.lines.weights', {
            gross: formatQuantity(weights.gross),
            tare: formatQuantity(weights.tare),
          })}
        </Text>
      )}
    </>
  );
  if (newerPrice === undefined) {
    return <View style={styles.cell}>{details}</View>;
  }
  const price = formatMoney(newerPrice);
  return (
    <Touchable
      aria-label={t('checkout.lines.useNewerPrice', {price})}
      accessibilityValue={{text: product}}
      onPress={() => setLinePrice(store, lineId, newerPrice)}
      style={styles.cell}>
      {details}
      <View style={styles.suggestion}>
        <Text variant="captionBold" style={styles.suggestionText}>
          {t('checkout.lines.newerPrice', {price})}
        </Text>
        <Icon name="arrow-right" size={16} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: {flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center'},
  suggestion: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.xs,
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: radii.badge,
    backgroundColor: colors.accent,
  },
  suggestionText: {flexShrink: 1},
});
