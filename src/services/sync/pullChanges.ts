import {hasErrorCode} from '../../api/errors';
import type {ChangeSet} from '../../api/generated';
import {LARGE_TRANSFER_TIMEOUT_MS} from '../../constants/limits';
import {applyChangeSet, buildConfirmedRows} from '../../ledger/changeSets';
import {storageKeys} from '../../storage/keys';
import {
  buildLedgerWrites,
  type StoredLedger,
} from '../../storage/ledgerStorage';
import {getEntryKey} from '../../storage/queueStorage';
import {updateSources} from '../../store/ledgerStore';
import type {ConfirmedRows, ServerClock} from '../../types/ledger';
import type {BuyerIdMappings, QueueEntry} from '../../types/queue';
import type {SyncContext} from './SyncContext';

const MAX_RECENT_RECORD_COUNT = 100;
const CLOCK_TOLERANCE_MS = 1_000;

/**
 * Updates the confirmed rows and drops the entries that they now include, in one storage write and
 * one state update. Every entry sent so far must be acknowledged, or it could be counted twice.
 */
export async function pullChanges(context: SyncContext): Promise<void> {
  const {scope, storage, ledgerStore} = context;
  const {confirmed: previousRows, clock} = ledgerStore.getState();
  const ledger = await fetchLedger(context, previousRows);

  const isIncluded = ({acknowledgedVersion = Infinity}: QueueEntry): boolean =>
    acknowledgedVersion <= ledger.confirmed.cursor;
  const includedEntries = ledgerStore.getState().entries.filter(isIncluded);
  if (
    ledger.confirmed === previousRows &&
    ledger.clock.offsetMs === clock.offsetMs &&
    includedEntries.length === 0
  ) {
    ledgerStore.setState({clock: ledger.clock});
    return;
  }

  if (!previousRows) {
    // An unreadable cache may hold rows that the snapshot no longer has.
    await storage.removeByPrefix(storageKeys.ledgerPrefix(scope));
  }
  const buyerIdMappings = removeObsoleteMappings(
    ledgerStore.getState().buyerIdMappings,
    ledger.confirmed,
  );
  const writes = buildLedgerWrites(scope, previousRows, ledger);
  writes[storageKeys.buyerIdMappings(scope.businessId)] = buyerIdMappings;
  for (const entry of includedEntries) {
    writes[getEntryKey(scope.businessId, entry)] = null;
  }
  await storage.writeAndCompact(writes);
  const {entries, recentRecords, lastPostedRecord} = ledgerStore.getState();
  const postedRecords = includedEntries.flatMap(
    entry => entry.postedRecord ?? [],
  );
  updateSources(ledgerStore, {
    ...ledger,
    buyerIdMappings,
    entries: entries.filter(entry => !isIncluded(entry)),
    recentRecords: recentRecords
      .concat(postedRecords)
      .slice(-MAX_RECENT_RECORD_COUNT),
    lastPostedRecord: postedRecords.at(-1) ?? lastPostedRecord,
  });
}

/** A delayed request can create a buyer after its retry was refused as a duplicate. */
function removeObsoleteMappings(
  mappings: BuyerIdMappings,
  {buyers}: ConfirmedRows,
): BuyerIdMappings {
  return Object.fromEntries(
    Object.entries(mappings).filter(([buyerId]) => !buyers.has(buyerId)),
  );
}

async function fetchLedger(
  context: SyncContext,
  rows: ConfirmedRows | null,
): Promise<StoredLedger> {
  if (!rows) {
    return fetchSnapshot(context);
  }
  try {
    const {data} = await context.api.getChanges({
      query: {since: rows.cursor},
      signal: context.signal,
    });
    const confirmed =
      data.cursor === rows.cursor ? rows : applyChangeSet(rows, data);
    return {confirmed, clock: readServerClock(context, data)};
  } catch (error) {
    if (hasErrorCode(error, 'snapshot_required')) {
      return fetchSnapshot(context);
    }
    throw error;
  }
}

async function fetchSnapshot(context: SyncContext): Promise<StoredLedger> {
  const {data} = await context.api.getSnapshot({
    timeout: LARGE_TRANSFER_TIMEOUT_MS,
    signal: context.signal,
  });
  return {
    confirmed: buildConfirmedRows(data),
    clock: readServerClock(context, data),
  };
}

/** Keeps an offset that is still accurate, so that an idle poll writes nothing to storage. */
function readServerClock(
  {device, ledgerStore}: SyncContext,
  changes: ChangeSet,
): ServerClock {
  const serverTime = Date.parse(changes.serverTime);
  const measuredOffsetMs = serverTime - device.getTime();
  const {offsetMs} = ledgerStore.getState().clock;
  const isAccurate =
    Math.abs(measuredOffsetMs - offsetMs) <= CLOCK_TOLERANCE_MS;
  return {serverTime, offsetMs: isAccurate ? offsetMs : measuredOffsetMs};
}
