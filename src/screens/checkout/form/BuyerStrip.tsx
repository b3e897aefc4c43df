import {useNavigation} from '@react-navigation/native';
import type {JSX, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Badge} from '../../../components/Badge';
import {Icon} from '../../../components/Icon';
import {Strip} from '../../../components/Strip';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {sizes, spacing} from '../../../constants/spacing';
import {useBuyerName} from '../../../hooks/useBuyerName';
import {formatYuan} from '../../../ledger/money';
import type {SectionNavigation} from '../../../navigation/types';
import type {BuyerAccount} from '../../../types/ledger';
import {useCheckoutLayout} from '../useCheckoutLayout';
import {useCorrection, useDraftBuyer, useSaleForm} from '../useSaleForm';
import {BuyerActions} from './BuyerActions';
import {ChangeBuyerButton} from './ChangeBuyerButton';

/** The draft's buyer, with balances and actions. `accessory` is shown before the actions. */
export function BuyerStrip({accessory}: {accessory: ReactNode}): JSX.Element {
  const {t} = useTranslation();
  const navigation = useNavigation<SectionNavigation>();
  const {isPhone, isShort, isLandscape, hasTableLayout} = useCheckoutLayout();
  const correction = useCorrection();
  const buyerId = useSaleForm(({draft}) => draft.buyerId);
  const buyer = useDraftBuyer();
  const name = useBuyerName(buyerId);
  // The phone's checkout has the name in its top bar.
  const hasName = !isPhone || correction !== undefined;
  const isSingleRow = isLandscape && hasTableLayout;
  const hasLargeBadges = isSingleRow || (!hasName && !buyer?.depositBalance);
  return (
    <Strip style={(isPhone || isShort) && styles.compactStrip}>
      <View style={styles.subject}>
        <Touchable
          disabled={!buyer}
          accessibilityHint={t('checkout.buyers.openDetail')}
          onPress={() =>
            buyer && navigation.push('BuyerDetail', {buyerId: buyer.id})
          }
          style={[styles.buyer, isSingleRow && styles.singleRow]}>
          {(hasName || buyerId === undefined) && (
            <View style={styles.nameRow}>
              <Text
                variant={isSingleRow ? 'title' : 'rowTitle'}
                color={buyerId === undefined ? 'textMuted' : 'text'}
                numberOfLines={1}
                style={styles.name}>
                {name}
              </Text>
              {buyer && <Icon name="chevron-right" />}
            </View>
          )}
          <View style={styles.badges}>
            {buyer && (
              <BalanceBadges
                buyer={buyer}
                isSingle={hasName && isPhone && isShort}
                isLarge={hasLargeBadges}
              />
            )}
            {buyerId === null && (
              <Badge
                label={t('checkout.buyers.paysNow')}
                tone="neutral"
                isLarge={hasLargeBadges}
              />
            )}
          </View>
        </Touchable>
      </View>
      {accessory}
      {correction ? <ChangeBuyerButton /> : <BuyerActions buyer={buyer} />}
    </Strip>
  );
}

interface BalanceBadgesProps {
  buyer: BuyerAccount;
  isLarge: boolean;
  /** With room for one badge, a deposit is shown instead of the debt, because the sale can use it. */
  isSingle: boolean;
}

function BalanceBadges({
  buyer,
  isLarge,
  isSingle,
}: BalanceBadgesProps): JSX.Element {
  const {t} = useTranslation();
  const hasDebt = buyer.debtBalance > 0;
  const hasDeposit = buyer.depositBalance > 0;
  const debtLabel = hasDebt
    ? t('checkout.buyers.debt', {amount: formatYuan(buyer.debtBalance)})
    : t('checkout.buyers.noDebt');
  return (
    <>
      {!(isSingle && hasDeposit) && (
        <Badge
          label={debtLabel}
          tone={hasDebt ? 'danger' : 'neutral'}
          isLarge={isLarge}
        />
      )}
      {hasDeposit && (
        <Badge
          label={t('checkout.buyers.deposit', {
            amount: formatYuan(buyer.depositBalance),
          })}
          tone="success"
          isLarge={isLarge}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  compactStrip: {paddingHorizontal: spacing.md, paddingVertical: 3},
  subject: {flex: 1, flexDirection: 'row'},
  buyer: {
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
  singleRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  nameRow: {flexShrink: 1, flexDirection: 'row', alignItems: 'center'},
  name: {flexShrink: 1},
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: 1,
    columnGap: spacing.sm,
  },
});
