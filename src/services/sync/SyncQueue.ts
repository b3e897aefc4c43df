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

export interface SaveOptions {
  /** Stored atomically with the entry, such as the cleared draft. */
  extraWrites?: StorageWrites;
  /** Runs synchronously after the ledger's update, so that React renders both in one pass. */
  onSaved?(record: DisplayRecord): void;
}

/**
 * The only way in for writes that work offline. A save resolves once its entry is on disk, and
 * rejects with `StorageError` having changed nothing. Saving a `clientId` twice saves it once.
 */
export class SyncQueue {
  private readonly runExclusive = createMutex();
  /** An entry can sync and leave the queue between two taps on Save. */
  private recentSaves: {clientId: string; record?: DisplayRecord}[] = [];

  constructor(
    private readonly context: SyncContext,
    private readonly deviceId: string,
    private readonly onEntrySaved: () => void,
  ) {}

  saveRecord(
    input: RecordInput,
    {extraWrites = {}, onSaved}: SaveOptions = {},
  ): Promise<DisplayRecord> {
    const {clientId} = input.request;
    return this.runExclusive(async () => {
      if (!this.isSaved(clientId)) {
        this.publishEntry(await this.writeRecordEntry(input, extraWrites));
      }
      const record = this.getSavedRecord(clientId);
      onSaved?.(record);
      return record;
    });
  }

  saveOperation(
    operation: OtherOperation,
    {extraWrites = {}}: Pick<SaveOptions, 'extraWrites'> = {},
  ): Promise<void> {
    const {clientId} = operation.request;
    return this.runExclusive(async () => {
      if (!this.isSaved(clientId)) {
        const entry = {...operation, ...this.buildMetadata(clientId)};
        await this.writeEntry(entry, extraWrites);
        this.publishEntry(entry);
      }
    });
  }

  private async writeRecordEntry(
    input: RecordInput,
    extraWrites: StorageWrites,
  ): Promise<QueueEntry> {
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
    const entry = {...operation, ...metadata};
    await this.writeEntry(entry, {
      ...extraWrites,
      [storageKeys.provisionalCount]: provisionalCount,
    });
    return entry;
  }

  private writeEntry(
    entry: QueueEntry,
    extraWrites: StorageWrites,
  ): Promise<void> {
    const {scope, storage} = this.context;
    return storage.write({
      ...extraWrites,
      [getEntryKey(scope.businessId, entry)]: entry,
    });
  }

  private publishEntry(entry: QueueEntry): void {
    appendEntry(this.context.ledgerStore, entry);
    this.recentSaves = this.recentSaves
      .concat({clientId: entry.id, record: this.findPendingRecord(entry.id)})
      .slice(-MAX_RECENT_SAVE_COUNT);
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

  private isSaved(clientId: string): boolean {
    const {entries} = this.context.ledgerStore.getState();
    return (
      this.recentSaves.some(save => save.clientId === clientId) ||
      entries.some(entry => entry.id === clientId)
    );
  }

  private findPendingRecord(clientId: string): DisplayRecord | undefined {
    const {view} = this.context.ledgerStore.getState();
    return view?.pendingRecords.find(({id}) => id === clientId);
  }

  private getSavedRecord(clientId: string): DisplayRecord {
    const record =
      this.recentSaves.find(save => save.clientId === clientId)?.record ??
      this.findPendingRecord(clientId);
    if (!record) {
      throw new Error(
        `clientId=${clientId} was saved before the first snapshot`,
      );
    }
    return record;
  }
}
