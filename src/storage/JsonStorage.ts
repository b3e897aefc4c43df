import type {KeyValueStorage} from '../types/dependencies';
import {storageKeys} from './keys';

const SCHEMA_VERSION = 1;

/** Values by key. A null value deletes its key. */
export type StorageWrites = Record<string, unknown>;

export class StorageError extends Error {
  name = 'StorageError';
}

/** JSON values in device storage. Every failure, a corrupt value included, is a `StorageError`. */
export class JsonStorage {
  private constructor(private readonly storage: KeyValueStorage) {}

  static async open(storage: KeyValueStorage): Promise<JsonStorage> {
    const jsonStorage = new JsonStorage(storage);
    const version = await jsonStorage.read<number>(storageKeys.schemaVersion);
    if (version === null) {
      await jsonStorage.write({[storageKeys.schemaVersion]: SCHEMA_VERSION});
    } else if (version !== SCHEMA_VERSION) {
      throw new StorageError(
        `schemaVersion=${version} is not supported; expected ${SCHEMA_VERSION}`,
      );
    }
    return jsonStorage;
  }

  async read<Value>(key: string): Promise<Value | null> {
    const values = await this.readMany<Value>([key]);
    return values.get(key) ?? null;
  }

  async readByPrefix<Value>(prefix: string): Promise<Map<string, Value>> {
    return this.readMany(await this.listKeys(prefix));
  }

  /** Applies all of `writes` or none. */
  async write(writes: StorageWrites): Promise<void> {
    const keys = Object.keys(writes);
    const texts = Object.fromEntries(
      keys.map(key => [key, JSON.stringify(writes[key])]),
    );
    await wrapError(() => this.storage.setMany(texts));
  }

  /** Like `write`, then frees the deleted keys. No other write to those keys may be under way. */
  async writeAndCompact(writes: StorageWrites): Promise<void> {
    await this.write(writes);
    const deletedKeys = Object.keys(writes).filter(key => writes[key] === null);
    if (deletedKeys.length > 0) {
      // A stored null already reads as absent, so a failure here loses nothing.
      await this.storage.removeMany(deletedKeys).catch(() => undefined);
    }
  }

  async removeByPrefix(prefix: string): Promise<void> {
    const keys = await this.listKeys(prefix);
    await this.writeAndCompact(
      Object.fromEntries(keys.map(key => [key, null])),
    );
  }

  async listKeys(prefix: string): Promise<string[]> {
    const keys = await wrapError(() => this.storage.getAllKeys());
    return keys.filter(key => key.startsWith(prefix));
  }

  readMany<Value>(keys: string[]): Promise<Map<string, Value>> {
    return wrapError(async () => {
      const values = new Map<string, Value>();
      for (const [key, text] of Object.entries(
        await this.storage.getMany(keys),
      )) {
        const value: Value | null = text === null ? null : JSON.parse(text);
        if (value !== null) {
          values.set(key, value);
        }
      }
      return values;
    });
  }
}

async function wrapError<Result>(
  operation: () => Promise<Result>,
): Promise<Result> {
  try {
    return await operation();
  } catch (error) {
    throw new StorageError(`Device storage failed: ${String(error)}`);
  }
}
