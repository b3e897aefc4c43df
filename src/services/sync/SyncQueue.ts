import type {StorageWrites} from '../../storage/JsonStorage';
import {storageKeys} from '../../storage/keys';
import {getEntryKey} from '../../storage/queueStorage';
import {appendEntry} from '../../store/ledgerStore';
import type {DisplayRecord} from '../../types/ledger';
import type {
  OtherOperation,
  QueueEntry,
  QueueMetadata,
  RecordInput,
  RecordOperation,
} from '../../types/queue';
import {createMutex} from '../../utils/createMutex';
import {getDeviceCode} from '../../utils/ids';
import {getCorrectedTime, type SyncContext} from './SyncContext';

const MAX_RECENT_SAVE_COUNT = 100;

/**
 * The only way in for writes that work offline. A save resolves once its entry is on disk, and
 * rejects with `StorageError` having changed nothing. Saving a `clientId` twice saves it once.
 */
export class SyncQueue {
  private readonly runExclusive = createMutex();
  private recentSaves: {clientId: string; result: unknown}[] = [];

  constructor(
    private readonly context: SyncContext,
    private readonly deviceId: string,
    private readonly onEntrySaved: () => void,
  ) {}

  /** `extraWrites`, such as the cleared draft, are stored atomically with the entry. */
  saveRecord(
    input: RecordInput,
    extraWrites: StorageWrites = {},
  ): Promise<DisplayRecord> {
    const {clientId} = input.request;
    return this.saveOnce(clientId, async () => {
      if (!this.hasEntry(clientId)) {
        await this.persistRecordEntry(input, extraWrites);
      }
      return this.getPendingRecord(clientId);
    });
  }

  saveOperation(
    operation: OtherOperation,
    extraWrites: StorageWrites = {},
  ): Promise<void> {
    const {clientId} = operation.request;
    return this.saveOnce(clientId, async () => {
      if (!this.hasEntry(clientId)) {
        await this.persistEntry(
          {...operation, ...this.buildMetadata(clientId)},
          extraWrites,
        );
      }
    });
  }

  /** Remembers results, because an entry can sync and leave the queue between two taps on Save. */
  private saveOnce<Result>(
    clientId: string,
    saveEntry: () => Promise<Result>,
  ): Promise<Result> {
    return this.runExclusive(async () => {
      const recentSave = this.recentSaves.find(
        save => save.clientId === clientId,
      );
      if (recentSave) {
        return recentSave.result as Result;
      }
      const result = await saveEntry();
      this.recentSaves = this.recentSaves
        .concat({clientId, result})
        .slice(-MAX_RECENT_SAVE_COUNT);
      return result;
    });
  }

  private async persistRecordEntry(
    input: RecordInput,
    extraWrites: StorageWrites,
  ): Promise<void> {
    const savedCount = await this.context.storage.read<number>(
      storageKeys.provisionalCount,
    );
    const provisionalCount = (savedCount ?? 0) + 1;
    const metadata = this.buildMetadata(input.request.clientId);
    const request = {
      ...input.request,
      deviceId: this.deviceId,
      createdAt: metadata.createdAt,
      provisionalNo: `P-${getDeviceCode(this.deviceId)}-${provisionalCount}`,
    };
    const operation = {type: input.type, request} as RecordOperation;
    await this.persistEntry(
      {...operation, ...metadata},
      {...extraWrites, [storageKeys.provisionalCount]: provisionalCount},
    );
  }

  private async persistEntry(
    entry: QueueEntry,
    extraWrites: StorageWrites,
  ): Promise<void> {
    const {scope, storage, ledgerStore} = this.context;
    await storage.write({
      ...extraWrites,
      [getEntryKey(scope.businessId, entry)]: entry,
    });
    appendEntry(ledgerStore, entry);
    this.onEntrySaved();
  }

  private buildMetadata(clientId: string): QueueMetadata {
    const lastEntry = this.context.ledgerStore.getState().entries.at(-1);
    return {
      id: clientId,
      sequence: (lastEntry?.sequence ?? 0) + 1,
      createdBy: this.context.scope.userId,
      createdAt: new Date(getCorrectedTime(this.context)).toISOString(),
      state: 'queued',
    };
  }

  private hasEntry(clientId: string): boolean {
    return this.context.ledgerStore
      .getState()
      .entries.some(entry => entry.id === clientId);
  }

  private getPendingRecord(clientId: string): DisplayRecord {
    const {view} = this.context.ledgerStore.getState();
    const record = view?.pendingRecords.find(({id}) => id === clientId);
    if (!record) {
      throw new Error(
        `clientId=${clientId} was saved before the first snapshot`,
      );
    }
    return record;
  }
}
