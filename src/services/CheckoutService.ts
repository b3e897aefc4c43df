import type {SaleRequest} from '../ledger/draftAmounts';
import {createDraft} from '../ledger/saleDraft';
import {buildDraftWrites, loadDrafts} from '../storage/draftStorage';
import type {JsonStorage} from '../storage/JsonStorage';
import type {StorageScope} from '../storage/keys';
import {
  beginSave,
  completeSave,
  createCheckoutStore,
  failSave,
  type CheckoutStore,
} from '../store/checkoutStore';
import {remapDraftBuyers} from '../store/draftActions';
import type {DisplayRecord} from '../types/ledger';
import {createMutex} from '../utils/createMutex';
import type {SyncService} from './sync/openSyncService';
import type {SaveOptions} from './sync/SyncQueue';

interface CheckoutContext extends Pick<SyncService, 'queue' | 'ledgerStore'> {
  storage: JsonStorage;
  scope: StorageScope;
  signal: AbortSignal;
}

/**
 * Keeps the drafts of `store` in storage, and saves the current one as a sale.
 *
 * Draft writes and saves run one at a time, and a write reads the store only once it holds the mutex.
 * A late write therefore cannot bring back a saved draft, whose `clientId` is already queued.
 */
export class CheckoutService {
  private readonly runExclusive = createMutex();
  private isWriteScheduled = false;

  private constructor(
    private readonly context: CheckoutContext,
    readonly store: CheckoutStore,
  ) {}

  static async open(context: CheckoutContext): Promise<CheckoutService> {
    const {storage, scope, ledgerStore} = context;
    const drafts = await loadDrafts(storage, scope);
    const store = createCheckoutStore(
      drafts ?? {draft: createDraft(), suspendedDrafts: []},
    );
    const service = new CheckoutService(context, store);

    remapDraftBuyers(store, ledgerStore.getState().buyerIdMappings);
    ledgerStore.subscribe(({buyerIdMappings}, previous) => {
      if (buyerIdMappings !== previous.buyerIdMappings) {
        remapDraftBuyers(store, buyerIdMappings);
      }
    });
    store.subscribe(({draft, suspendedDrafts}, previous) => {
      if (
        draft !== previous.draft ||
        suspendedDrafts !== previous.suspendedDrafts
      ) {
        service.scheduleDraftWrite();
      }
    });
    return service;
  }

  /**
   * Queues `request` and clears the draft in one write, then calls `onSaved`. If storage fails, it
   * keeps the draft and sets the store's `failedWrite` instead.
   */
  saveSale(
    request: SaleRequest,
    onSaved: (record: DisplayRecord) => void,
  ): Promise<void> {
    const {queue, scope} = this.context;
    beginSave(this.store);
    return this.runExclusive(async () => {
      const nextDraft = createDraft();
      const {suspendedDrafts} = this.store.getState();
      const options: SaveOptions = {
        extraWrites: buildDraftWrites(scope, {
          draft: nextDraft,
          suspendedDrafts,
        }),
        onSaved: record => {
          completeSave(this.store, nextDraft);
          onSaved(record);
        },
      };
      try {
        await queue.saveRecord({type: 'sale', request}, options);
      } catch (error) {
        if (!this.store.getState().isSaving) {
          // The sale is queued, so it must not be reported as unsaved and entered again.
          throw error;
        }
        failSave(this.store);
      }
    });
  }

  private scheduleDraftWrite(): void {
    if (!this.isWriteScheduled) {
      this.isWriteScheduled = true;
      this.runExclusive(() => this.writeDrafts());
    }
  }

  private async writeDrafts(): Promise<void> {
    const {storage, scope, signal} = this.context;
    this.isWriteScheduled = false;
    if (signal.aborted) {
      return;
    }
    try {
      await storage.write(buildDraftWrites(scope, this.store.getState()));
      if (this.store.getState().failedWrite) {
        this.store.setState({failedWrite: null});
      }
    } catch {
      this.store.setState({failedWrite: 'drafts'});
    }
  }
}
