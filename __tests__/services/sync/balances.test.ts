import {StorageError} from '../../../src/storage/JsonStorage';
import {
  buildRepaymentOperation,
  buildSaleOperation,
} from '../../../test/factories';
import {
  delayResponse,
  dropResponse,
  respondWithPortalPage,
} from '../../../test/server/interceptors';
import {
  flushPromises,
  reconnectDevice,
  setUpSync,
  startSync,
  waitForRetry,
} from '../../../test/startSync';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

/** Returns an array that receives each distinct debt that the view shows from now on. */
function trackDebts(sync, buyer) {
  const debts = [sync.getBuyer(buyer.id).debtBalance];
  sync.ledgerStore.subscribe(() => {
    const {debtBalance} = sync.getBuyer(buyer.id);
    if (debtBalance !== debts.at(-1)) {
      debts.push(debtBalance);
    }
  });
  return debts;
}

describe('no state update doubles or omits a sale', () => {
  test.each([
    [
      'the response arrives at once',
      'POST /sales',
      (_config, forwardRequest) => forwardRequest(),
    ],
    [
      'the event arrives before the response',
      'POST /sales',
      delayResponse(2_000),
    ],
    ['the response is lost after the commit', 'POST /sales', dropResponse],
    ['the pull is slow', 'GET /changes', delayResponse(2_000)],
    ['the pull fails', 'GET /changes', respondWithPortalPage],
  ])('when %s', async (_description, requestLine, interceptor) => {
    const {buyer, network, sync} = await setUpSync();
    const debts = trackDebts(sync, buyer);
    network.interceptNextRequest(requestLine, interceptor);

    await sync.queue.saveRecord(buildSaleOperation(buyer, {total: 5_000}));
    await waitForRetry();

    expect(debts).toEqual([0, 5_000]);
    expect(sync.getEntries()).toEqual([]);
  });

  test('when it is saved during a pull', async () => {
    const {buyer, network, sync} = await setUpSync();
    const debts = trackDebts(sync, buyer);
    network.interceptNextRequest('GET /changes', delayResponse(2_000));
    await sync.queue.saveRecord(buildSaleOperation(buyer, {total: 5_000}));
    await flushPromises();

    await sync.queue.saveRecord(buildSaleOperation(buyer, {total: 300}));
    await waitForRetry();

    expect(debts).toEqual([0, 5_000, 5_300]);
    expect(sync.getEntries()).toEqual([]);
  });

  test.each([
    ['between the commit and the response', 'POST /sales'],
    ['between the response and the pull', 'GET /changes'],
  ])('when the app is killed %s', async (_description, requestLine) => {
    const {buyer, device, network, sync} = await setUpSync();
    network.interceptNextRequest(requestLine, delayResponse(2_000));
    await sync.queue.saveRecord(buildSaleOperation(buyer, {total: 5_000}));
    await flushPromises();
    sync.stop();

    network.setMode('airplane');
    const restartedSync = await startSync(device);
    const debts = trackDebts(restartedSync, buyer);
    await reconnectDevice(device);

    expect(debts).toEqual([5_000]);
    expect(restartedSync.getEntries()).toEqual([]);
  });

  test.each([
    ['the acknowledgement', 'queue:'],
    ['the pulled rows', 'ledger:'],
  ])('when storing %s fails', async (_description, keyPrefix) => {
    const {buyer, device, sync} = await setUpSync();
    const debts = trackDebts(sync, buyer);
    await sync.queue.saveRecord(buildSaleOperation(buyer, {total: 5_000}));

    device.storage.failingWritePrefix = keyPrefix;
    await waitForRetry();
    expect(sync.statusStore.getState().error).toBeInstanceOf(StorageError);

    device.storage.failingWritePrefix = null;
    await waitForRetry();
    expect(debts).toEqual([0, 5_000]);
    expect(sync.getEntries()).toEqual([]);
  });

  test('when Save is tapped again after the sale has synced', async () => {
    const {buyer, sync} = await setUpSync();
    const debts = trackDebts(sync, buyer);
    const sale = buildSaleOperation(buyer, {total: 5_000});
    await sync.queue.saveRecord(sale);
    await flushPromises();

    await sync.queue.saveRecord(sale);
    await flushPromises();

    expect(debts).toEqual([0, 5_000]);
  });
});

test('a repayment queued across a restart counts once beside pulled changes', async () => {
  const {owner, buyer, device, network, sync} = await setUpSync();
  await owner.createSale(buyer, {total: 10_000});
  await flushPromises();
  network.setMode('airplane');
  await sync.queue.saveRecord(
    buildRepaymentOperation(buyer, {received: 4_000}),
  );
  sync.stop();
  await owner.createSale(buyer, {total: 500});

  const restartedSync = await startSync(device);
  const debts = trackDebts(restartedSync, buyer);
  await reconnectDevice(device);

  expect(debts).toEqual([6_000, 6_500]);
});
