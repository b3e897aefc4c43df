import {hasErrorCode, isRefusal} from '../api/errors';
import type {Buyer, StallbookApi} from '../api/generated';
import type {JsonStorage} from '../storage/JsonStorage';
import {storageKeys, type StorageScope} from '../storage/keys';
import type {LedgerRecord} from '../types/ledger';
import {generateClientId} from '../utils/ids';

export interface TrackedWrite {
  /** What the form acts on, such as the id of a record, a buyer or a review item. */
  subject: string;
  /** The row that the write creates. */
  rowType: 'record' | 'buyer';
  rowId: string;
}

/** Stores each subject's last money write until its outcome is known, across restarts too. */
export class UnansweredWrites {
  private readonly unconfirmedIdsBySubject = new Map<string, string>();

  constructor(
    private readonly api: StallbookApi,
    private readonly storage: JsonStorage,
    private readonly scope: StorageScope,
  ) {}

  /** Reuses the id of an unconfirmed attempt, so that a delayed request cannot post it twice. */
  getClientId(subject: string): string {
    return this.unconfirmedIdsBySubject.get(subject) ?? generateClientId();
  }

  /** `write` stays stored unless `send` succeeds or is refused. */
  async trackWrite<Result>(
    write: TrackedWrite,
    send: () => Promise<Result>,
  ): Promise<Result> {
    await this.storage.write({[this.getKey(write.subject)]: write});
    this.unconfirmedIdsBySubject.set(write.subject, write.rowId);
    try {
      const result = await send();
      await this.removeWrite(write);
      return result;
    } catch (error) {
      if (isRefusal(error)) {
        await this.removeWrite(write);
      }
      throw error;
    }
  }

  loadWrite(subject: string): Promise<TrackedWrite | null> {
    return this.storage.read(this.getKey(subject));
  }

  async removeWrite({subject}: TrackedWrite): Promise<void> {
    this.unconfirmedIdsBySubject.delete(subject);
    // A write that stays stored is only looked up once more.
    await this.storage
      .writeAndCompact({[this.getKey(subject)]: null})
      .catch(() => undefined);
  }

  /** Resolves with null if the server did not commit the write. */
  async fetchCreatedRow({
    rowType,
    rowId,
  }: TrackedWrite): Promise<Buyer | LedgerRecord | null> {
    try {
      const {data} = await (rowType === 'buyer'
        ? this.api.getBuyer({path: {buyerId: rowId}})
        : this.api.getRecord({path: {recordId: rowId}}));
      return data;
    } catch (error) {
      if (hasErrorCode(error, 'not_found')) {
        return null;
      }
      throw error;
    }
  }

  private getKey(subject: string): string {
    return storageKeys.unansweredWrite(this.scope, subject);
  }
}
