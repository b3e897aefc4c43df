import type {BuyerAccount} from '../types/ledger';

/** About one screen of tiles. */
const LEADING_BUYER_COUNT = 11;

/** The fields that order and search need. Tiles read the balances themselves. */
export type RecentBuyer = Pick<BuyerAccount, 'id' | 'name' | 'phone'>;

/** Returns the non-deleted buyers, most recently active first. */
export function sortBuyersByActivity(
  buyers: ReadonlyMap<string, BuyerAccount>,
): BuyerAccount[] {
  return [...buyers.values()]
    .filter(buyer => !buyer.deleted)
    .map(buyer => ({
      buyer,
      activeTime: Date.parse(buyer.lastSaleAt ?? buyer.createdAt),
    }))
    .sort((left, right) => right.activeTime - left.activeTime)
    .map(({buyer}) => buyer);
}

/**
 * Applies renames and deletions in position, and appends new buyers, so that the order is kept.
 * Returns `recentBuyers` itself if only balances changed.
 */
export function reconcileRecentBuyers(
  recentBuyers: readonly RecentBuyer[],
  buyers: ReadonlyMap<string, BuyerAccount>,
): readonly RecentBuyer[] {
  const activeBuyers = [...buyers.values()].filter(buyer => !buyer.deleted);
  const isUnchanged =
    activeBuyers.length === recentBuyers.length &&
    recentBuyers.every(({id, name, phone}) => {
      const buyer = buyers.get(id);
      return buyer?.name === name && buyer.phone === phone && !buyer.deleted;
    });
  if (isUnchanged) {
    return recentBuyers;
  }
  const orderedIds = new Set(
    [...recentBuyers, ...activeBuyers].map(({id}) => id),
  );
  return [...orderedIds]
    .map(id => buyers.get(id))
    .filter((buyer): buyer is BuyerAccount => buyer?.deleted === false);
}

/** Moves a buyer to the front. One who is already near it stays, so that regulars keep their tile. */
export function promoteRecentBuyer(
  recentBuyers: readonly RecentBuyer[],
  buyerId: string,
): readonly RecentBuyer[] {
  const index = recentBuyers.findIndex(({id}) => id === buyerId);
  const buyer = recentBuyers[index];
  return buyer && index >= LEADING_BUYER_COUNT
    ? [buyer].concat(
        recentBuyers.slice(0, index),
        recentBuyers.slice(index + 1),
      )
    : recentBuyers;
}
