import {applyChangeSet} from '../../src/ledger/changeSets';
import {JsonStorage} from '../../src/storage/JsonStorage';
import {buildLedgerWrites, loadLedger} from '../../src/storage/ledgerStorage';
import {MemoryStorage} from '../../test/MemoryStorage';
import {
  buildChangeSet,
  buildRowsWithBuyer,
  BUYER,
} from '../../test/rowFactories';

const SCOPE = {userId: 'user-1', businessId: 'business-1'};
const CLOCK = {serverTime: 1_000, offsetMs: -50};

async function storeRows(confirmed) {
  const storage = await JsonStorage.open(new MemoryStorage());
  await storage.write(
    buildLedgerWrites(SCOPE, null, {confirmed, clock: CLOCK}),
  );
  return storage;
}

test('a stored ledger loads unchanged', async () => {
  const confirmed = buildRowsWithBuyer({outstandingAmounts: [300, 500]});

  const storage = await storeRows(confirmed);

  expect(await loadLedger(storage, SCOPE)).toEqual({confirmed, clock: CLOCK});
});

test("a user cannot load another user's ledger", async () => {
  const storage = await storeRows(buildRowsWithBuyer());

  expect(await loadLedger(storage, {...SCOPE, userId: 'user-2'})).toBeNull();
});

test('only the header and the changed buckets are written', () => {
  const rows = buildRowsWithBuyer();
  const confirmed = applyChangeSet(
    rows,
    buildChangeSet({buyers: [{...BUYER, id: 'buyer-02'}]}),
  );

  const writes = buildLedgerWrites(SCOPE, rows, {confirmed, clock: CLOCK});

  expect(Object.keys(writes)).toEqual([
    'ledger:user-1:business-1:header',
    'ledger:user-1:business-1:buyers:02',
  ]);
});
