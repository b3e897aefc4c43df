import type {BusinessWithRole, Member} from '../api/generated';
import type {ConfirmedRows, ServerClock} from '../types/ledger';
import type {JsonStorage, StorageWrites} from './JsonStorage';
import {storageKeys, type StorageScope} from './keys';

// Each row has its own key, because Android cannot read a value of about 2 MB.
const COLLECTION_NAMES = [
  'members',
  'buyers',
  'openTruckloads',
  'pendingReviewItems',
] as const;

type CollectionName = (typeof COLLECTION_NAMES)[number];

type Metadata = Omit<ConfirmedRows, CollectionName> & {clock: ServerClock};

export interface StoredLedger {
  confirmed: ConfirmedRows;
  clock: ServerClock;
}

export async function loadLedger(
  storage: JsonStorage,
  scope: StorageScope,
): Promise<StoredLedger | null> {
  const prefix = storageKeys.ledgerPrefix(scope);
  const values = await storage.readByPrefix<unknown>(prefix);
  const metadata = values.get(`${prefix}metadata`) as Metadata | undefined;
  if (!metadata) {
    return null;
  }
  function collectRows<Row>(name: CollectionName): Map<string, Row> {
    const rowPrefix = `${prefix}${name}:`;
    const rows = new Map<string, Row>();
    values.forEach((value, key) => {
      if (key.startsWith(rowPrefix)) {
        rows.set(key.slice(rowPrefix.length), value as Row);
      }
    });
    return rows;
  }
  const {clock, ...scalars} = metadata;
  return {
    clock,
    confirmed: {
      ...scalars,
      members: collectRows('members'),
      buyers: collectRows('buyers'),
      openTruckloads: collectRows('openTruckloads'),
      pendingReviewItems: collectRows('pendingReviewItems'),
    },
  };
}

/** Lists the businesses that the user can open without a connection, oldest first. */
export async function listStoredBusinesses(
  storage: JsonStorage,
  userId: string,
): Promise<BusinessWithRole[]> {
  const keys = await storage.listKeys(storageKeys.userLedgersPrefix(userId));
  const metadataByKey = await storage.readMany<Metadata>(
    keys.filter(key => key.endsWith(':metadata')),
  );
  const businesses: BusinessWithRole[] = [];
  for (const {business} of metadataByKey.values()) {
    const prefix = storageKeys.ledgerPrefix({userId, businessId: business.id});
    const members = await storage.readByPrefix<Member>(`${prefix}members:`);
    const member = [...members.values()].find(row => row.userId === userId);
    if (member) {
      businesses.push({...business, role: member.role});
    }
  }
  return businesses.sort(
    (left, right) => Date.parse(left.createdAt) - Date.parse(right.createdAt),
  );
}

/** Returns the writes that turn the stored `previous` rows into `next`. */
export function buildLedgerWrites(
  scope: StorageScope,
  previous: ConfirmedRows | null,
  next: StoredLedger,
): StorageWrites {
  const prefix = storageKeys.ledgerPrefix(scope);
  const {cursor, business, productPrices} = next.confirmed;
  const metadata: Metadata = {
    cursor,
    business,
    productPrices,
    clock: next.clock,
  };
  const writes: StorageWrites = {[`${prefix}metadata`]: metadata};
  for (const name of COLLECTION_NAMES) {
    const nextRows: ReadonlyMap<string, unknown> = next.confirmed[name];
    const previousRows: ReadonlyMap<string, unknown> =
      previous?.[name] ?? new Map();
    nextRows.forEach((row, id) => {
      if (row !== previousRows.get(id)) {
        writes[`${prefix}${name}:${id}`] = row;
      }
    });
    previousRows.forEach((_row, id) => {
      if (!nextRows.has(id)) {
        writes[`${prefix}${name}:${id}`] = null;
      }
    });
  }
  return writes;
}
