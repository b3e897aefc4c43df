import type {KeyValueStorage} from '../types/dependencies';
import {createMutex} from '../utils/createMutex';

/** AsyncStorage binds one SQL variable per key, and SQLite before Android 12 allows 999. */
const MAX_KEY_COUNT = 999;
const JOURNAL_PREFIX = 'journal:';

type Entry = [key: string, value: string];

/**
 * Lifts AsyncStorage's limit on the keys of one call, and runs calls in order, which its native
 * side does not guarantee.
 *
 * One `setMany` is one transaction, so splitting it would lose atomicity. A larger write is
 * committed as a journal instead, with several entries under each key. The next call, in this
 * process or after a restart, first copies those entries to their own keys.
 */
export class ChunkedStorage implements KeyValueStorage {
  private readonly mutex = createMutex();
  private mayHaveJournal = true;

  constructor(private readonly storage: KeyValueStorage) {}

  getAllKeys(): Promise<string[]> {
    return this.runOperation(() => this.storage.getAllKeys());
  }

  getMany(keys: string[]): Promise<Record<string, string | null>> {
    return this.runOperation(async () => {
      const values: Record<string, string | null> = {};
      for (const chunk of splitIntoChunks(keys, MAX_KEY_COUNT)) {
        Object.assign(values, await this.storage.getMany(chunk));
      }
      return values;
    });
  }

  setMany(values: Record<string, string>): Promise<void> {
    return this.runOperation(() => {
      const entries = Object.entries(values);
      if (entries.length <= MAX_KEY_COUNT) {
        return this.storage.setMany(values);
      }
      this.mayHaveJournal = true;
      return this.storage.setMany(buildJournal(entries));
    });
  }

  removeMany(keys: string[]): Promise<void> {
    return this.runOperation(async () => {
      for (const chunk of splitIntoChunks(keys, MAX_KEY_COUNT)) {
        await this.storage.removeMany(chunk);
      }
    });
  }

  private runOperation<Result>(
    operation: () => Promise<Result>,
  ): Promise<Result> {
    return this.mutex(async () => {
      if (this.mayHaveJournal) {
        await this.replayJournal();
        this.mayHaveJournal = false;
      }
      return operation();
    });
  }

  /** Can be repeated after a failure, because no other write runs until it succeeds. */
  private async replayJournal(): Promise<void> {
    const keys = await this.storage.getAllKeys();
    const journalKeys = keys.filter(key => key.startsWith(JOURNAL_PREFIX));
    if (journalKeys.length === 0) {
      return;
    }
    const journal = await this.storage.getMany(journalKeys);
    const entries = Object.values(journal).flatMap<Entry>(text =>
      JSON.parse(text ?? '[]'),
    );
    for (const chunk of splitIntoChunks(entries, MAX_KEY_COUNT)) {
      await this.storage.setMany(Object.fromEntries(chunk));
    }
    await this.storage.removeMany(journalKeys);
  }
}

/** Uses as many keys as one call allows, because Android cannot read a value of about 2 MB. */
function buildJournal(entries: Entry[]): Record<string, string> {
  const chunks = splitIntoChunks(
    entries,
    Math.ceil(entries.length / MAX_KEY_COUNT),
  );
  return Object.fromEntries(
    chunks.map((chunk, index) => [
      `${JOURNAL_PREFIX}${index}`,
      JSON.stringify(chunk),
    ]),
  );
}

function splitIntoChunks<Item>(items: Item[], chunkSize: number): Item[][] {
  const chunks: Item[][] = [];
  for (let offset = 0; offset < items.length; offset += chunkSize) {
    chunks.push(items.slice(offset, offset + chunkSize));
  }
  return chunks;
}
