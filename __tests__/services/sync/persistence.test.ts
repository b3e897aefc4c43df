import {StorageError} from '../../../src/storage/JsonStorage';
import {
  buildRepaymentOperation,
  buildSaleOperation,
} from '../../../test/factories';
import {dropRequest} from '../../../test/server/interceptors';
import {
  flushPromises,
  reconnectDevice,
  setUpSync,
  startSync,
} from '../../../test/startSync';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const DRAFT_KEY = 'draft';

test('onSaved runs before a render that the new entry schedules', async () => {
  const {buyer, sync} = await setUpSync();
  const steps = [];
  sync.ledgerStore.subscribe(() =>
    Promise.resolve().then(() => steps.push('render')),
  );

  await sync.queue.saveRecord(buildSaleOperation(buyer), {
    onSaved: () => steps.push('onSaved'),
  });

  expect(steps.slice(0, 2)).toEqual(['onSaved', 'render']);
});

test('a double tap on Save queues one entry', async () => {
  const {buyer, network, sync} = await setUpSync();
  network.setMode('airplane');
  const sale = buildSaleOperation(buyer);

  const [firstRecord, secondRecord] = await Promise.all([
    sync.queue.saveRecord(sale),
    sync.queue.saveRecord(sale),
  ]);

  expect(sync.getEntries()).toHaveLength(1);
  expect(secondRecord).toEqual(firstRecord);
});

test('a sale survives an app kill right after Save', async () => {
  const {owner, buyer, device, network, sync} = await setUpSync();
  const stopIntercepting = network.interceptRequests('', dropRequest);
  await sync.queue.saveRecord(buildSaleOperation(buyer));
  sync.stop();
  await flushPromises();
  expect(owner.readRows().listRows('records')).toEqual([]);

  stopIntercepting();
  await startSync(device);

  expect(owner.readRows().listRows('records')).toHaveLength(1);
});

test('entries keep their order and numbering across a restart', async () => {
  const {owner, buyer, device, network, sync} = await setUpSync();
  network.setMode('airplane');
  await sync.queue.saveRecord(buildSaleOperation(buyer));
  sync.stop();

  const {queue} = await startSync(device);
  await queue.saveRecord(buildRepaymentOperation(buyer));
  await reconnectDevice(device);

  expect(owner.readRows().listRows('records')).toMatchObject([
    {type: 'sale', receiptNo: 1, provisionalNo: 'P-7F3A-1'},
    {type: 'repayment', receiptNo: 2, provisionalNo: 'P-7F3A-2'},
  ]);
});

test('an offline cold start shows the cached rows with the queued entries', async () => {
  const {owner, buyer, device, network, sync} = await setUpSync();
  await owner.createSale(buyer, {total: 10_000});
  await flushPromises();
  network.setMode('airplane');
  await sync.queue.saveRecord(buildSaleOperation(buyer, {total: 500}));
  sync.stop();

  const restartedSync = await startSync(device);

  expect(restartedSync.getBuyer(buyer.id).debtBalance).toBe(10_500);
  expect(restartedSync.statusStore.getState().isOnline).toBe(false);
});

describe('a failed storage write', () => {
  test('rejects the save and changes nothing', async () => {
    const {buyer, device, sync} = await setUpSync();
    const storedValues = new Map(device.storage.values);
    device.storage.failingWritePrefix = 'queue:';

    const save = sync.queue.saveRecord(buildSaleOperation(buyer), {
      extraWrites: {[DRAFT_KEY]: 'cleared'},
    });

    await expect(save).rejects.toBeInstanceOf(StorageError);
    expect(device.storage.values).toEqual(storedValues);
    expect(sync.getBuyer(buyer.id).debtBalance).toBe(0);
  });

  test('lets the same clientId be saved afterwards', async () => {
    const {owner, buyer, device, sync} = await setUpSync();
    const sale = buildSaleOperation(buyer);
    device.storage.failingWritePrefix = 'queue:';
    await sync.queue.saveRecord(sale).catch(() => undefined);

    device.storage.failingWritePrefix = null;
    await sync.queue.saveRecord(sale);
    await flushPromises();

    expect(owner.readRows().listRows('records')).toHaveLength(1);
  });
});

describe('a failed storage read', () => {
  async function stopWithQueuedSale() {
    const context = await setUpSync();
    await context.sync.queue.saveRecord(
      buildSaleOperation(context.buyer, {total: 500}),
    );
    context.sync.stop();
    return context;
  }

  test('of the queue is not treated as an empty queue', async () => {
    const {device} = await stopWithQueuedSale();

    device.storage.failingReadPrefix = 'queue:';

    await expect(startSync(device)).rejects.toBeInstanceOf(StorageError);
  });

  test('of the cache does not keep the queue from syncing', async () => {
    const {buyer, device} = await stopWithQueuedSale();

    device.storage.failingReadPrefix = 'ledger:';
    const sync = await startSync(device);

    expect(sync.getEntries()).toEqual([]);
    expect(sync.getBuyer(buyer.id).debtBalance).toBe(500);
  });

  test('of the cache leaves no outdated row for the next start', async () => {
    const {owner, device, sync} = await setUpSync();
    const truckload = await owner.createTruckload();
    await flushPromises();
    sync.stop();
    await owner.api.settleTruckload({
      path: {truckloadId: truckload.id},
      body: {expectedNetAmount: 0},
    });
    device.storage.failingReadPrefix = 'ledger:';
    (await startSync(device)).stop();

    device.storage.failingReadPrefix = null;
    const restartedSync = await startSync(device);

    expect(restartedSync.getView().openTruckloads.size).toBe(0);
  });
});
