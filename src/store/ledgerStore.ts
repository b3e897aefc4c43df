import {createStore, type StoreApi} from 'zustand/vanilla';
import {
  applyBuyerIdMappings,
  applyPendingEntries,
} from '../ledger/pendingEntries';
import type {
  BuyerAccount,
  ConfirmedRows,
  LedgerRecord,
  LedgerView,
  ServerClock,
} from '../types/ledger';
import type {BuyerIdMappings, QueueEntry} from '../types/queue';

/** The persisted state of one business. `confirmed` is null before the first snapshot. */
interface LedgerSources {
  confirmed: ConfirmedRows | null;
  entries: readonly QueueEntry[];
  buyerIdMappings: BuyerIdMappings;
  clock: ServerClock;
}

export interface LedgerState extends LedgerSources {
  /** What screens show; derived from the sources. */
  view: LedgerView | null;
  /** This device's latest pulled records, which history lists show until they have reloaded. */
  recentRecords: readonly LedgerRecord[];
  /** The last record from this device's queue, or its replacement after an edit here. */
  lastPostedRecord?: Pick<LedgerRecord, 'id' | 'buyerId'>;
}

export type LedgerStore = StoreApi<LedgerState>;

function buildView({
  confirmed,
  entries,
  buyerIdMappings,
}: LedgerSources): LedgerView | null {
  const mappedEntries = entries.map(entry =>
    applyBuyerIdMappings(entry, buyerIdMappings),
  );
  return confirmed && applyPendingEntries(confirmed, mappedEntries);
}

export function createLedgerStore(sources: LedgerSources): LedgerStore {
  return createStore<LedgerState>(() => ({
    ...sources,
    view: buildView(sources),
    recentRecords: [],
  }));
}

/** Changes the sources and rebuilds the view in one state update. */
export function updateSources(
  store: LedgerStore,
  changes: Partial<Omit<LedgerState, 'view'>>,
): void {
  store.setState(state => ({
    ...changes,
    view: buildView({...state, ...changes}),
  }));
}

/** Applies only `entry` to the view, so that a save does not slow down as the queue grows. */
export function appendEntry(store: LedgerStore, entry: QueueEntry): void {
  store.setState(({entries, view, buyerIdMappings}) => ({
    entries: entries.concat(entry),
    view:
      view &&
      applyPendingEntries(view, [applyBuyerIdMappings(entry, buyerIdMappings)]),
  }));
}

/** Leaves the view as it is, so that draining a long queue does not rebuild it once per entry. */
export function replaceEntry(store: LedgerStore, entry: QueueEntry): void {
  store.setState(({entries}) => ({
    entries: entries.map(other => (other.id === entry.id ? entry : other)),
  }));
}

export function replaceLastPostedRecord(
  store: LedgerStore,
  replacedRecordId: string,
  replacement: LedgerState['lastPostedRecord'],
): void {
  if (store.getState().lastPostedRecord?.id === replacedRecordId) {
    store.setState({lastPostedRecord: replacement});
  }
}

export function rebuildView(store: LedgerStore): void {
  updateSources(store, {});
}

/** Follows the id of a merged duplicate to the existing buyer. */
export function findBuyer(
  {view, buyerIdMappings}: LedgerState,
  buyerId: string | null | undefined,
): BuyerAccount | undefined {
  return buyerId
    ? view?.buyers.get(buyerIdMappings[buyerId] ?? buyerId)
    : undefined;
}
