import type {BusinessWithRole, Member} from '../api/generated';
import type {ConfirmedRows, ServerClock} from '../types/ledger';
import type {JsonStorage, StorageWrites} from './JsonStorage';
import {storageKeys, type StorageScope} from './keys';
import {buildBucketWrites, collectRows} from './rowBuckets';

const HEADER_NAME = 'header';
const COLLECTION_NAMES = [
  'members',
  'buyers',
  'openTruckloads',
  'pendingReviewItems',
] as const;

type CollectionName = (typeof COLLECTION_NAMES)[number];

type Header = Omit<ConfirmedRows, CollectionName> & {clock: ServerClock};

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
  const header = values.get(prefix + HEADER_NAME) as Header | undefined;
  if (!header) {
    return null;
  }
  const {clock, ...scalars} = header;
  return {
    clock,
    confirmed: {
      ...scalars,
      members: collectRows(values, `${prefix}members:`),
      buyers: collectRows(values, `${prefix}buyers:`),
      openTruckloads: collectRows(values, `${prefix}openTruckloads:`),
      pendingReviewItems: collectRows(values, `${prefix}pendingReviewItems:`),
    },
  };
}

/** Lists the businesses that the user can open without a connection, oldest first. */
export async function listStoredBusinesses(
  storage: JsonStorage,
  userId: string,
): Promise<BusinessWithRole[]> {
  const keys = await storage.listKeys(storageKeys.userLedgersPrefix(userId));
  const headers = await storage.readMany<Header>(
    keys.filter(key => key.endsWith(`:${HEADER_NAME}`)),
  );
  const businesses: BusinessWithRole[] = [];
  for (const {business} of headers.values()) {
    const prefix = storageKeys.ledgerPrefix({userId, businessId: business.id});
    const buckets = await storage.readByPrefix<Member[]>(`${prefix}members:`);
    const member = [...buckets.values()]
      .flat()
      .find(row => row.userId === userId);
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
  const header: Header = {cursor, business, productPrices, clock: next.clock};
  const writes: StorageWrites = {[prefix + HEADER_NAME]: header};
  for (const name of COLLECTION_NAMES) {
    Object.assign(
      writes,
      buildBucketWrites(
        `${prefix}${name}:`,
        previous?.[name] ?? new Map(),
        next.confirmed[name],
      ),
    );
  }
  return writes;
}
