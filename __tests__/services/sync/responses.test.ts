import {
  buildBuyerOperation,
  buildDepositOperation,
  buildEntry,
  buildPrintEventOperation,
  buildRepaymentOperation,
  buildSaleOperation,
  buildSettlementLineOperation,
  buildTruckloadOperation,
} from '../../../test/factories';
import {Account} from '../../../test/server/Account';
import {
  dropRequest,
  dropResponse,
  exceedTimeout,
  respondWith,
  respondWithError,
  respondWithPortalPage,
} from '../../../test/server/interceptors';
import {
  flushPromises,
  reconnectDevice,
  setUpSync,
  startSync,
  waitForRetry,
} from '../../../test/startSync';
import {TestDevice} from '../../../test/TestDevice';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

describe('a response that names the entry', () => {
  test('replaces the provisional number before the next pull', async () => {
    const {buyer, network, sync} = await setUpSync();
    network.interceptRequests('GET /changes', dropRequest);

    const record = await sync.queue.saveRecord(buildSaleOperation(buyer));
    await flushPromises();

    expect(record).toMatchObject({receiptNo: null, provisionalNo: 'P-7F3A-1'});
    expect(sync.getEntries()).toMatchObject([{state: 'posted'}]);
    expect(sync.getView().pendingRecords).toMatchObject([{receiptNo: 1}]);
  });

  test('lets the next pull delete the stored entry', async () => {
    const {buyer, device, sync} = await setUpSync();

    await sync.queue.saveRecord(buildSaleOperation(buyer));
    await flushPromises();

    expect(device.storage.listKeys('queue:')).toEqual([]);
  });
});

describe.each([
  ['a network error', dropRequest],
  ['a timeout', exceedTimeout],
  ['a response lost after the commit', dropResponse],
  ['status 429', respondWithError('rate_limited')],
  ['status 503', respondWithError('database_unavailable')],
  ['captive portal HTML with status 200', respondWithPortalPage],
  ['JSON with another id', respondWith({id: 'other', version: 1})],
])('%s', (_description, interceptor) => {
  test('keeps the entry queued, and a retry posts it once', async () => {
    const {owner, buyer, network, sync} = await setUpSync();
    const stopIntercepting = network.interceptRequests(
      'POST /sales',
      interceptor,
    );

    await sync.queue.saveRecord(buildSaleOperation(buyer));
    await jest.advanceTimersByTimeAsync(60_000);
    expect(sync.getEntries()).toMatchObject([{state: 'queued'}]);

    stopIntercepting();
    await jest.advanceTimersByTimeAsync(15_000);
    expect(sync.getEntries()).toEqual([]);
    expect(owner.readRows().listRows('records')).toHaveLength(1);
  });
});

test('a retry waits for retryAfterSeconds', async () => {
  const {buyer, network, sync} = await setUpSync();
  network.interceptNextRequest(
    'POST /sales',
    respondWithError('rate_limited', {retryAfterSeconds: 20}),
  );
  await sync.queue.saveRecord(buildSaleOperation(buyer));

  await jest.advanceTimersByTimeAsync(19_000);
  expect(network.countRequests('POST /sales')).toBe(1);

  await jest.advanceTimersByTimeAsync(1_000);
  expect(network.countRequests('POST /sales')).toBe(2);
});

test('no entry overtakes one whose outcome is unknown', async () => {
  const {buyer, network, sync} = await setUpSync();
  network.interceptRequests('POST /sales', dropRequest);

  await sync.queue.saveRecord(buildSaleOperation(buyer));
  await sync.queue.saveRecord(buildRepaymentOperation(buyer));
  await waitForRetry();

  expect(network.countRequests('POST /repayments')).toBe(0);
});

describe('status 403 not_a_member', () => {
  async function removeClerkWithQueuedSale() {
    const {owner, clerk, buyer, device, network, sync} = await setUpSync();
    network.setMode('airplane');
    await sync.queue.saveRecord(buildSaleOperation(buyer));
    const memberId = clerk.readRows().findActiveMember().id;
    await owner.api.removeMember({
      path: {businessId: owner.business.id, memberId},
    });
    await reconnectDevice(device);
    return {device, sync};
  }

  test('leaves the business with an explanation', async () => {
    const {sync} = await removeClerkWithQueuedSale();

    expect(sync.auth.store.getState()).toMatchObject({
      session: {business: null},
      notice: {type: 'removed'},
    });
  });

  test('clears the cache and keeps the queue', async () => {
    const {device} = await removeClerkWithQueuedSale();

    expect(device.storage.listKeys('ledger:')).toEqual([]);
    expect(device.storage.listKeys('queue:')).toHaveLength(1);
  });
});

describe('status 500 internal_error', () => {
  test('sends the entry to review after five attempts', async () => {
    const {owner, buyer, network, sync} = await setUpSync();
    network.interceptRequests(
      'POST /sales',
      respondWithError('internal_error'),
    );

    await sync.queue.saveRecord(buildSaleOperation(buyer));
    await jest.advanceTimersByTimeAsync(30_000);

    expect(network.countRequests('POST /sales')).toBe(5);
    expect(owner.readRows().listRows('reviewItems')).toMatchObject([
      {errorCode: 'internal_error'},
    ]);
  });

  test('on every route rejects no more than the first entry', async () => {
    const {buyer, network, sync} = await setUpSync();
    network.interceptRequests('', respondWithError('internal_error'));

    await sync.queue.saveRecord(buildSaleOperation(buyer));
    await sync.queue.saveRecord(buildSaleOperation(buyer));
    await jest.advanceTimersByTimeAsync(120_000);

    expect(sync.getEntries()).toMatchObject([
      {state: 'rejected'},
      {state: 'queued'},
    ]);
  });
});

test('every type of queued write reaches the server', async () => {
  const owner = await Account.createOwner();
  const device = TestDevice.createSignedIn(owner);
  const {queue} = await startSync(device);
  const buyer = buildEntry(buildBuyerOperation());
  const truckload = buildEntry(buildTruckloadOperation());
  device.network.setMode('airplane');

  await queue.saveOperation(buyer);
  await queue.saveOperation(truckload);
  await queue.saveOperation(
    buildSettlementLineOperation(truckload, {amount: -3_000}),
  );
  const sale = await queue.saveRecord(
    buildSaleOperation(buyer, {total: 20_000, truckloadId: truckload.id}),
  );
  await queue.saveOperation(buildPrintEventOperation(sale));
  await queue.saveRecord(buildRepaymentOperation(buyer, {received: 5_000}));
  await queue.saveRecord(buildDepositOperation(buyer, {amount: 700}));
  await reconnectDevice(device);

  const rows = owner.readRows();
  expect(rows.getRow('buyers', buyer.id)).toMatchObject({
    debtBalance: 15_000,
    depositBalance: 700,
  });
  expect(rows.getRow('truckloads', truckload.id).netAmount).toBe(17_000);
  expect(rows.listRows('auditEvents').map(({action}) => action)).toContain(
    'printed',
  );
});
