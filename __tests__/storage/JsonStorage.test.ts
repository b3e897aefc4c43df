import {JsonStorage, StorageError} from '../../src/storage/JsonStorage';
import {MemoryStorage} from '../../test/MemoryStorage';

async function openStorage() {
  const memory = new MemoryStorage();
  return {memory, storage: await JsonStorage.open(memory)};
}

test('a null value reads as absent', async () => {
  const {storage} = await openStorage();
  await storage.write({'row:1': 1, 'row:2': 2});

  await storage.write({'row:1': null});

  expect(await storage.readByPrefix('row:')).toEqual(new Map([['row:2', 2]]));
});

test('removing a prefix frees its keys and no others', async () => {
  const {memory, storage} = await openStorage();
  await storage.write({'row:a:1': 1, 'row:b:1': 2});

  await storage.removeByPrefix('row:a:');

  expect(memory.listKeys('row:')).toEqual(['row:b:1']);
});

test('a failed compaction does not fail its write', async () => {
  const {memory, storage} = await openStorage();
  await storage.write({'row:1': 1});
  jest.spyOn(memory, 'removeMany').mockRejectedValue(new Error('disk full'));

  await storage.writeAndCompact({'row:1': null, 'row:2': 2});

  expect(await storage.readByPrefix('row:')).toEqual(new Map([['row:2', 2]]));
});

test('a corrupt value is an error, not an absent value', async () => {
  const {memory, storage} = await openStorage();

  memory.values.set('row:1', '{"truncated');

  await expect(storage.read('row:1')).rejects.toBeInstanceOf(StorageError);
});

test('storage with an unknown schemaVersion is refused and left unchanged', async () => {
  const memory = new MemoryStorage();
  memory.values.set('schemaVersion', '999');

  await expect(JsonStorage.open(memory)).rejects.toBeInstanceOf(StorageError);

  expect(memory.values.get('schemaVersion')).toBe('999');
});
