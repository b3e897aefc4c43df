import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {sizes} from '../../constants/spacing';
import {useLayout, type Layout} from '../../hooks/useLayout';

const MIN_TWO_COLUMN_WIDTH = 1200;
const MIN_TABLE_WIDTH = 520;
const MAX_SIDE_PANE_WIDTH = 328;

interface CheckoutLayout extends Layout {
  buyerPaneWidth: number;
  buyerColumnCount: 1 | 2;
  paymentPaneWidth: number;
  /** Product tiles in a grid and lines in a table; otherwise a row of tiles and stacked lines. */
  hasTableLayout: boolean;
  keyHeight: number;
}

export function useCheckoutLayout(): CheckoutLayout {
  const layout = useLayout();
  const insets = useSafeAreaInsets();
  const {width, height, isPhone, isLandscape, isShort} = layout;
  const isWide = width >= MIN_TWO_COLUMN_WIDTH;
  const buyerPaneWidth = isWide
    ? MAX_SIDE_PANE_WIDTH
    : Math.round(width * (isLandscape ? 0.21 : 0.27));
  const paymentPaneWidth = Math.min(
    MAX_SIDE_PANE_WIDTH,
    Math.round(width * 0.3),
  );
  const linesWidth =
    width - buyerPaneWidth - (isLandscape ? sizes.rail + paymentPaneWidth : 0);
  return {
    ...layout,
    buyerPaneWidth,
    buyerColumnCount: isPhone || isWide ? 2 : 1,
    paymentPaneWidth,
    hasTableLayout: !isPhone && !isShort && linesWidth >= MIN_TABLE_WIDTH,
    keyHeight: calculateKeyHeight(layout, height - insets.top - insets.bottom),
  };
}

/** `otherHeight` is what everything above and below the four rows of keys needs. */
const KEY_BUDGETS = {
  phone: {otherHeight: 608, maxKeyHeight: 56},
  landscape: {otherHeight: 492, maxKeyHeight: 64},
  portrait: {otherHeight: 900, maxKeyHeight: 64},
};

function calculateKeyHeight(
  {isPhone, isLandscape}: Layout,
  safeHeight: number,
): number {
  const tabletBudget = isLandscape
    ? KEY_BUDGETS.landscape
    : KEY_BUDGETS.portrait;
  const {otherHeight, maxKeyHeight} = isPhone
    ? KEY_BUDGETS.phone
    : tabletBudget;
  const availableHeight = Math.floor((safeHeight - otherHeight) / 4);
  return Math.max(sizes.touchTarget, Math.min(maxKeyHeight, availableHeight));
}
