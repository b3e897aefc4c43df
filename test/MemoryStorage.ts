import type {KeyValueStorage} from '../src/types/dependencies';

export class MemoryStorage implements KeyValueStorage {
  readonly values = new Map<string, string>();
  /** A read of any key with this prefix fails. '' matches every key. */
  failingReadPrefix: string | null = null;
  /** A write that includes a key with this prefix fails as a whole. '' matches every key. */
  failingWritePrefix: string | null = null;

  listKeys(prefix: string): string[] {
    return [...this.values.keys()].filter(key => key.startsWith(prefix));
  }

  async getAllKeys(): Promise<string[]> {
    return [...this.values.keys()];
  }

  async getMany(keys: string[]): Promise<Record<string, string | null>> {
    throwIfMatching(keys, this.failingReadPrefix);
    return Object.fromEntries(
      keys.map(key => [key, this.values.get(key) ?? null]),
    );
  }

  async setMany(entries: Record<string, string>): Promise<void> {
    throwIfMatching(Object.keys(entries), this.failingWritePrefix);
    Object.entries(entries).forEach(([key, text]) =>
      this.values.set(key, text),
    );
  }

  async removeMany(keys: string[]): Promise<void> {
    throwIfMatching(keys, this.failingWritePrefix);
    keys.forEach(key => this.values.delete(key));
  }
}

function throwIfMatching(keys: string[], prefix: string | null): void {
  if (prefix !== null && keys.some(key => key.startsWith(prefix))) {
    throw new Error(`Injected storage failure for prefix="${prefix}"`);
  }
}
