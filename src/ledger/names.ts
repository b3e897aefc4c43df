import type {Buyer} from '../api/generated';

/** Returns the form in which buyer names must be unique. */
export function normalizeName(name: string): string {
  return name.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ').trim();
}

/** True if a non-deleted buyer other than `buyerId` has `name`. */
export function isDuplicateBuyerName(
  buyers: ReadonlyMap<string, Pick<Buyer, 'id' | 'name' | 'deleted'>>,
  name: string,
  buyerId: string,
): boolean {
  const normalizedName = normalizeName(name);
  return [...buyers.values()].some(
    buyer =>
      !buyer.deleted &&
      buyer.id !== buyerId &&
      normalizeName(buyer.name) === normalizedName,
  );
}
