import {JsonStorage} from '../../src/storage/JsonStorage';
import {
  countUnsyncedEntries,
  getEntryKey,
  loadBusinessEntries,
} from '../../src/storage/queueStorage';
import {
  buildEntry,
  buildPrintEventOperation,
  buildSaleOperation,
} from '../../test/factories';
import {MemoryStorage} from '../../test/MemoryStorage';
import {BUYER} from '../../test/rowFactories';

async function storeEntries(entriesByBusinessId) {
  const storage = await JsonStorage.open(new MemoryStorage());
  for (const [businessId, entries] of Object.entries(entriesByBusinessId)) {
    for (const entry of entries) {
      await storage.write({[getEntryKey(businessId, entry)]: entry});
    }
  }
  return storage;
}

function buildSaleEntry(metadata = {}) {
  return buildEntry(buildSaleOperation(BUYER), metadata);
}

test("one business's entries load in saved order", async () => {
  const [first, second] = [
    buildSaleEntry({sequence: 9}),
    buildSaleEntry({sequence: 10}),
  ];
  const storage = await storeEntries({
    'business-1': [second, first],
    'business-2': [buildSaleEntry()],
  });

  expect(await loadBusinessEntries(storage, 'business-1')).toEqual([
    first,
    second,
  ]);
});

test("the unsynced count covers all of the user's businesses", async () => {
  const storage = await storeEntries({
    'business-1': [buildSaleEntry()],
    'business-2': [buildSaleEntry()],
  });

  expect(await countUnsyncedEntries(storage, 'user-1')).toBe(2);
});

test.each([
  ["another user's entry", buildSaleEntry({createdBy: 'user-2'})],
  [
    'an acknowledged entry',
    buildSaleEntry({state: 'posted', acknowledgedVersion: 7}),
  ],
  ['a print event', buildEntry(buildPrintEventOperation({id: 'sale-1'}))],
])('the unsynced count omits %s', async (_description, entry) => {
  const storage = await storeEntries({'business-1': [entry]});

  expect(await countUnsyncedEntries(storage, 'user-1')).toBe(0);
});
