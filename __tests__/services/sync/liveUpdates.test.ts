import {buildSaleOperation} from '../../../test/factories';
import {
  delayResponse,
  respondWithError,
} from '../../../test/server/interceptors';
import {
  flushPromises,
  reconnectDevice,
  setUpSync,
  startSync,
} from '../../../test/startSync';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

test("an event shows another device's sale without waiting for a timer", async () => {
  const {owner, buyer, sync} = await setUpSync();

  await owner.createSale(buyer, {total: 5_000});
  await flushPromises();

  expect(sync.getBuyer(buyer.id).debtBalance).toBe(5_000);
});

test('an event during a pull causes another pull', async () => {
  const {owner, buyer, network, sync} = await setUpSync();
  network.interceptNextRequest('GET /changes', delayResponse(1_000));
  await owner.createSale(buyer, {total: 5_000});
  await flushPromises();

  await owner.createSale(buyer, {total: 300});
  await jest.advanceTimersByTimeAsync(1_000);

  expect(sync.getBuyer(buyer.id).debtBalance).toBe(5_300);
});

test("the event of a device's own sale causes no second pull", async () => {
  const {buyer, network, sync} = await setUpSync();
  const pullCount = network.countRequests('GET /changes');
  network.interceptNextRequest('POST /sales', delayResponse(100));

  await sync.queue.saveRecord(buildSaleOperation(buyer));
  await jest.advanceTimersByTimeAsync(100);

  expect(network.countRequests('GET /changes')).toBe(pullCount + 1);
});

test('a device with a live socket does not poll', async () => {
  const {network} = await setUpSync();
  const requestCount = network.requestLines.length;

  await jest.advanceTimersByTimeAsync(30_000);

  expect(network.requestLines).toHaveLength(requestCount);
});

test('a device whose socket is down sees every change within 5 seconds', async () => {
  const {owner, buyer, network, sync} = await setUpSync();
  network.socketMode = 'refused';

  for (let saleCount = 1; saleCount <= 12; saleCount += 1) {
    await owner.createSale(buyer);
    await jest.advanceTimersByTimeAsync(5_000);

    expect(sync.getBuyer(buyer.id).openSales).toHaveLength(saleCount);
  }
});

test('a dropped socket reconnects', async () => {
  const {owner, buyer, network, sync} = await setUpSync();
  network.socketMode = 'refused';
  await owner.createSale(buyer);
  await jest.advanceTimersByTimeAsync(60_000);
  network.socketMode = 'normal';
  await jest.advanceTimersByTimeAsync(15_000);

  await owner.createSale(buyer);
  await flushPromises();

  expect(sync.getBuyer(buyer.id).openSales).toHaveLength(2);
});

test('a half-open socket is detected after two missed heartbeats', async () => {
  const {owner, buyer, network, sync} = await setUpSync();
  network.socketMode = 'half_open';
  await owner.createSale(buyer, {total: 5_000});

  await jest.advanceTimersByTimeAsync(30_000);
  expect(sync.getBuyer(buyer.id).debtBalance).toBe(0);

  await jest.advanceTimersByTimeAsync(5_000);
  expect(sync.getBuyer(buyer.id).debtBalance).toBe(5_000);
});

test('the queue is sent as soon as the network returns', async () => {
  const {buyer, network, sync} = await setUpSync();
  network.setMode('airplane');
  await sync.queue.saveRecord(buildSaleOperation(buyer));
  await jest.advanceTimersByTimeAsync(60_000);

  network.setMode('normal');
  await flushPromises();

  expect(sync.getEntries()).toEqual([]);
  expect(sync.statusStore.getState().isOnline).toBe(true);
});

test('snapshot_required replaces the stored rows with a snapshot', async () => {
  const {owner, buyer, device, network, sync} = await setUpSync();
  const truckload = await owner.createTruckload();
  await flushPromises();
  network.setMode('airplane');
  await sync.queue.saveRecord(buildSaleOperation(buyer, {total: 500}));
  await owner.api.settleTruckload({
    path: {truckloadId: truckload.id},
    body: {expectedNetAmount: 0},
  });

  network.interceptRequests(
    'GET /changes',
    respondWithError('snapshot_required'),
  );
  await reconnectDevice(device);
  sync.stop();
  network.setMode('airplane');
  const restartedSync = await startSync(device);

  expect(restartedSync.getView().openTruckloads.size).toBe(0);
  expect(restartedSync.getBuyer(buyer.id).debtBalance).toBe(500);
});
