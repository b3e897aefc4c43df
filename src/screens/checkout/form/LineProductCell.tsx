import type {JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Amount} from '../../../components/Amount';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {colors} from '../../../constants/colors';
import {radii, sizes, spacing} from '../../../constants/spacing';
import {useLedger} from '../../../hooks/useLedger';
import {calculateDraftLineAmount} from '../../../ledger/draftAmounts';
import {formatMoney} from '../../../ledger/money';
import {findNewerPrice} from '../../../ledger/productChoices';
import {calculateWeights, formatQuantity} from '../../../ledger/quantity';
import {findLine} from '../../../ledger/saleDraft';
import {setLinePrice} from '../../../store/saleFormActions';
import {useDraftBuyer, useFormStore, useSaleForm} from '../useSaleForm';

interface LineProductCellProps {
  lineId: string;
  hasAmount: boolean;
}

/** A line's product and weights. While it suggests a newer price, the whole cell applies it. */
export function LineProductCell({
  lineId,
  hasAmount,
}: LineProductCellProps): JSX.Element | null {
  const {t} = useTranslation();
  const store = useFormStore();
  const buyer = useDraftBuyer();
  const line = useSaleForm(({draft}) => findLine(draft, lineId));
  const isFocused = useSaleForm(({focus}) => focus.lineId === lineId);
  const newerPrice = useLedger(({productPrices}) =>
    isFocused && line && buyer
      ? findNewerPrice(line, buyer.lastPrices, productPrices)
      : undefined,
  );
  if (!line) {
    return null;
  }
  const weights = line.weighing && calculateWeights(line.weighing);
  const details = (
    <>
      <Text variant={hasAmount ? 'bodyBold' : 'rowTitle'} numberOfLines={1}>
        {line.product}
      </Text>
      {hasAmount && (
        <Amount
          fen={calculateDraftLineAmount(line)}
          variant="caption"
          color="textMuted"
          fitLength={13}
        />
      )}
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
      accessibilityValue={{text: line.product}}
      onPress={() => setLinePrice(store, line.id, newerPrice)}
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
