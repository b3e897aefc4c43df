import type {TFunction} from 'i18next';
import {memo, type JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Badge} from '../../../components/Badge';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {colors, type ColorName} from '../../../constants/colors';
import {radii, spacing} from '../../../constants/spacing';
import {useBuyerName} from '../../../hooks/useBuyerName';
import {useBuyer} from '../../../hooks/useLedger';
import {formatYuan} from '../../../ledger/money';
import type {BuyerAccount} from '../../../types/ledger';
import {useSaleForm} from '../useSaleForm';

interface BuyerTileProps {
  /** Null is the walk-in tile. */
  buyerId: string | null;
  onPress(buyerId: string | null): void;
}

export const BuyerTile = memo(function BuyerTileView({
  buyerId,
  onPress,
}: BuyerTileProps): JSX.Element {
  const {t} = useTranslation();
  const name = useBuyerName(buyerId);
  const balance = describeBalance(useBuyer(buyerId), t);
  const isSelected = useSaleForm(({draft}) => draft.buyerId === buyerId);
  const hasSuspendedDraft = useSaleForm(({suspendedDrafts}) =>
    suspendedDrafts.some(draft => draft.buyerId === buyerId),
  );
  const balanceText = (
    <Text
      variant="caption"
      color={isSelected ? 'accent' : balance.color}
      style={styles.balance}>
      {balance.text}
    </Text>
  );
  return (
    <Touchable
      onPress={() => onPress(buyerId)}
      style={[styles.tile, isSelected && styles.selected]}>
      <Text
        variant="rowTitle"
        color={isSelected ? 'onBrand' : 'text'}
        numberOfLines={2}
        style={styles.name}>
        {name}
      </Text>
      {hasSuspendedDraft ? (
        <View style={styles.statusRow}>
          {balanceText}
          <Badge label={t('checkout.drafts.suspended')} tone="warning" />
        </View>
      ) : (
        balanceText
      )}
    </Touchable>
  );
});

function describeBalance(
  buyer: BuyerAccount | undefined,
  t: TFunction,
): {text: string; color: ColorName} {
  if (!buyer) {
    return {text: t('checkout.buyers.paysNow'), color: 'textMuted'};
  }
  if (buyer.debtBalance > 0) {
    const amount = formatYuan(buyer.debtBalance);
    return {text: t('checkout.payment.owes', {amount}), color: 'danger'};
  }
  if (buyer.depositBalance > 0) {
    const amount = formatYuan(buyer.depositBalance);
    return {text: t('checkout.buyers.deposit', {amount}), color: 'success'};
  }
  return {text: t('checkout.buyers.noDebt'), color: 'textMuted'};
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minHeight: 74,
    justifyContent: 'center',
    margin: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  selected: {borderColor: colors.brand, backgroundColor: colors.brand},
  // Two lines and the balance fit the tile's minimum height.
  name: {lineHeight: 22},
  statusRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
  },
  balance: {flexShrink: 1},
});
