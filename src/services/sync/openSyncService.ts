import {hasErrorCode} from '../../api/errors';
import {EventSocket} from '../../api/eventSocket';
import type {StallbookApi} from '../../api/generated';
import {isAcknowledged} from '../../ledger/pendingEntries';
import {storageKeys, type StorageScope} from '../../storage/keys';
import {loadLedger} from '../../storage/ledgerStorage';
import {loadBusinessEntries} from '../../storage/queueStorage';
import {createLedgerStore, type LedgerStore} from '../../store/ledgerStore';
import {
  createSyncStatusStore,
  type SyncStatusStore,
} from '../../store/syncStatusStore';
import type {BuyerIdMappings, QueueEntry} from '../../types/queue';
import type {AppServices} from '../openAppServices';
import {createSessionSignal} from './createSessionSignal';
import {flushSyncQueue} from './flushSyncQueue';
import {pullChanges} from './pullChanges';
import {getCorrectedTime, type SyncContext} from './SyncContext';
import {SyncLoop} from './SyncLoop';
import {SyncQueue} from './SyncQueue';
import {uploadOrphanedEntries} from './uploadOrphanedEntries';

export interface SyncService {
  /** Sends the user's token and the business id with every request. */
  api: StallbookApi;
  ledgerStore: LedgerStore;
  statusStore: SyncStatusStore;
  queue: SyncQueue;
  /** Sends the queue and pulls. Never rejects; a failure is in `statusStore`. */
  requestSync(): Promise<void>;
  /** The current time by the server's clock, in milliseconds. */
  getTime(): number;
}

/** Loads one business from storage, without the network, and syncs it until `signal` aborts. */
export async function openSyncService(
  app: AppServices,
  scope: StorageScope,
  signal: AbortSignal,
): Promise<SyncService> {
  const {storage} = app;
  const [ledger, entries, buyerIdMappings] = await Promise.all([
    // A snapshot replaces an unreadable cache. Nothing can replace an unreadable queue.
    loadLedger(storage, scope).catch(() => null),
    loadBusinessEntries(storage, scope.businessId),
    storage.read<BuyerIdMappings>(
      storageKeys.buyerIdMappings(scope.businessId),
    ),
  ]);
  const context: SyncContext = {
    scope,
    storage,
    signal: createSessionSignal(app.auth.store, scope, signal),
    device: app.dependencies.device,
    api: app.auth.createUserApi(scope.userId, scope.businessId),
    statusStore: createSyncStatusStore(),
    ledgerStore: createLedgerStore({
      confirmed: ledger?.confirmed ?? null,
      clock: ledger?.clock ?? {serverTime: 0, offsetMs: 0},
      entries: entries.filter(entry => entry.createdBy === scope.userId),
      buyerIdMappings: buyerIdMappings ?? {},
    }),
  };
  const orphanedEntries = new Set(
    entries.filter(
      entry => entry.createdBy !== scope.userId && !isAcknowledged(entry),
    ),
  );
  const loop = startSyncLoop(app, context, orphanedEntries);
  return {
    api: context.api,
    ledgerStore: context.ledgerStore,
    statusStore: context.statusStore,
    queue: new SyncQueue(context, app.deviceId, () => loop.requestSync()),
    requestSync: () => loop.requestSync(),
    getTime: () => getCorrectedTime(context),
  };
}

function startSyncLoop(
  app: AppServices,
  context: SyncContext,
  orphanedEntries: Set<QueueEntry>,
): SyncLoop {
  const {scope, signal, ledgerStore, statusStore} = context;
  const {apiBaseUrl, network} = app.dependencies;

  async function runCycle(): Promise<void> {
    try {
      await flushSyncQueue(context);
      await uploadOrphanedEntries(context, orphanedEntries);
      await pullChanges(context);
      const {confirmed} = ledgerStore.getState();
      if (confirmed) {
        await app.auth.updateBusinessName(scope.userId, confirmed.business);
      }
    } catch (error) {
      if (hasErrorCode(error, 'not_a_member')) {
        await app.auth.leaveBusiness(scope);
      }
      throw error;
    }
  }

  const loop = new SyncLoop({
    statusStore,
    signal,
    runCycle,
    isSocketLive: () => socket.isLive,
  });
  let latestVersion = 0;
  const socket: EventSocket = new EventSocket({
    baseUrl: apiBaseUrl,
    businessId: scope.businessId,
    network,
    getAccessToken: () => app.auth.getAccessToken(scope.userId),
    async onVersion(version) {
      latestVersion = version;
      // The cycle that posts this device's own sale also pulls that sale's version.
      await loop.waitForCurrentCycle();
      if (
        latestVersion !== ledgerStore.getState().confirmed?.cursor ||
        !statusStore.getState().isOnline
      ) {
        loop.requestSync();
      }
    },
    // The cycle also refreshes an expired token and detects removal from the business.
    onDisconnect: () => loop.requestSync(),
  });
  if (signal.aborted) {
    return loop;
  }

  socket.connect();
  loop.requestSync();
  const unsubscribe = network.subscribe(isConnected => {
    if (!isConnected) {
      statusStore.setState({isOnline: false});
      // A cycle that is just finishing would set isOnline again; the next one corrects it.
      loop.requestSync();
    } else if (!statusStore.getState().isOnline) {
      socket.connect();
      loop.requestSync();
    }
  });
  signal.addEventListener('abort', () => {
    unsubscribe();
    socket.close();
  });
  return loop;
}
