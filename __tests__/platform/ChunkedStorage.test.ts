import {ChunkedStorage} from '../../src/platform/ChunkedStorage';
import {MemoryStorage} from '../../test/MemoryStorage';

const SQLITE_VARIABLE_LIMIT = 999;
const KEYS = Array.from({length: 5_000}, (_, index) => `buyer:${index}`);

/** Fails as AsyncStorage does on Android 11. */
class LimitedStorage extends MemoryStorage {
  async getMany(keys) {
    checkKeyCount(keys);
    return super.getMany(keys);
  }

  async setMany(values) {
    checkKeyCount(Object.keys(values));
    return super.setMany(values);
  }

  async removeMany(keys) {
    checkKeyCount(keys);
    return super.removeMany(keys);
  }
}

function checkKeyCount(keys) {
  if (keys.length > SQLITE_VARIABLE_LIMIT) {
    throw new Error('too many SQL variables');
  }
}

function buildValues(text) {
  return Object.fromEntries(KEYS.map(key => [key, `${text} ${key}`]));
}

let database;
let storage;

beforeEach(() => {
  database = new LimitedStorage();
  storage = new ChunkedStorage(database);
});

test('writes and reads 5,000 keys', async () => {
  await storage.setMany(buildValues('王姐'));

  expect(await storage.getMany(KEYS)).toEqual(buildValues('王姐'));
});

test('removes 5,000 keys and leaves no journal', async () => {
  await storage.setMany(buildValues('王姐'));

  await storage.removeMany(KEYS);

  expect(database.values.size).toBe(0);
});

test('a large write that fails changes nothing', async () => {
  database.failingWritePrefix = '';

  await expect(storage.setMany(buildValues('王姐'))).rejects.toThrow();

  database.failingWritePrefix = null;
  expect(await storage.getAllKeys()).toEqual([]);
});

test('a restart completes a large write that was interrupted', async () => {
  await storage.setMany(buildValues('王姐'));
  database.failingWritePrefix = 'buyer:2500';
  await expect(storage.getAllKeys()).rejects.toThrow();
  database.failingWritePrefix = null;

  const restartedStorage = new ChunkedStorage(database);

  expect(await restartedStorage.getMany(KEYS)).toEqual(buildValues('王姐'));
});

test('a small write overrides the large write before it', async () => {
  await Promise.all([
    storage.setMany(buildValues('older')),
    storage.setMany({'buyer:7': 'newer'}),
  ]);

  expect(await storage.getMany(['buyer:7'])).toEqual({'buyer:7': 'newer'});
});

test('a small write is one native transaction', async () => {
  const setMany = jest.spyOn(database, 'setMany');

  await storage.setMany({entry: '1', draft: '2'});

  expect(setMany.mock.calls).toEqual([[{entry: '1', draft: '2'}]]);
});
