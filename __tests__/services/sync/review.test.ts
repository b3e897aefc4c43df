import {
  buildPrintEventOperation,
  buildSaleOperation,
} from '../../../test/factories';
import {
  dropRequest,
  dropResponse,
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

/** The deposit is 10000. While the clerk is offline, the Owner spends 8000 of it. */
async function setUpSpentDeposit() {
  const context = await setUpSync();
  const {owner, buyer, network} = context;
  await owner.createDeposit(buyer, {amount: 10_000});
  await flushPromises();
  network.setMode('airplane');
  await owner.createSale(buyer, {total: 8_000, depositUsed: 8_000});
  const staleSale = buildSaleOperation(buyer, {
    total: 15_000,
    paidNow: 2_000,
    paymentMethod: 'cash',
    depositUsed: 10_000,
  });
  return {...context, staleSale, reviewItemId: staleSale.request.clientId};
}

test('a sale with an insufficient deposit waits for review and changes no balance', async () => {
  const {buyer, device, sync, staleSale, reviewItemId} =
    await setUpSpentDeposit();

  await sync.queue.saveRecord(staleSale);
  await reconnectDevice(device);

  expect(sync.getView().pendingReviewItems.get(reviewItemId).errorCode).toBe(
    'insufficient_deposit',
  );
  expect(sync.getBuyer(buyer.id)).toMatchObject({
    depositBalance: 2_000,
    debtBalance: 0,
  });
  expect(sync.getEntries()).toEqual([]);
});

test('an accepted item is posted under its original id, author and time', async () => {
  const {owner, clerk, buyer, device, sync, staleSale, reviewItemId} =
    await setUpSpentDeposit();
  const {createdAt} = await sync.queue.saveRecord(staleSale);
  await reconnectDevice(device);

  await owner.api.acceptReviewItem({
    path: {reviewItemId},
    body: {...staleSale.request, depositUsed: 2_000},
  });
  await flushPromises();

  expect(owner.readRows().getRow('records', reviewItemId)).toMatchObject({
    createdBy: clerk.user.id,
    createdAt,
  });
  expect(sync.getBuyer(buyer.id)).toMatchObject({
    depositBalance: 0,
    debtBalance: 11_000,
  });
  expect(sync.getView().pendingReviewItems.size).toBe(0);
});

test('a rejected entry does not hold back the valid entries around it', async () => {
  const {buyer, device, sync, staleSale} = await setUpSpentDeposit();

  await sync.queue.saveRecord(buildSaleOperation(buyer, {total: 100}));
  await sync.queue.saveRecord(staleSale);
  await sync.queue.saveRecord(buildSaleOperation(buyer, {total: 200}));
  await reconnectDevice(device);

  expect(sync.getEntries()).toEqual([]);
  expect(sync.getBuyer(buyer.id).debtBalance).toBe(300);
});

test('a rejected entry is uploaded after a restart, and not posted again', async () => {
  const {owner, device, network, sync, staleSale} = await setUpSpentDeposit();
  const stopIntercepting = network.interceptRequests(
    'POST /review-items',
    dropRequest,
  );
  await sync.queue.saveRecord(staleSale);
  await reconnectDevice(device);
  sync.stop();

  stopIntercepting();
  await startSync(device);

  expect(network.countRequests('POST /sales')).toBe(1);
  expect(owner.readRows().listRows('reviewItems')).toHaveLength(1);
});

test('a lost upload response creates one review item', async () => {
  const {device, network, sync, staleSale} = await setUpSpentDeposit();
  network.interceptNextRequest('POST /review-items', dropResponse);

  await sync.queue.saveRecord(staleSale);
  await reconnectDevice(device);

  expect(sync.getView().pendingReviewItems.size).toBe(1);
  expect(sync.getEntries()).toEqual([]);
});

test('a refused upload keeps its entry and does not block later ones', async () => {
  const {owner, buyer, device, network, sync, staleSale} =
    await setUpSpentDeposit();
  network.interceptRequests(
    'POST /review-items',
    respondWithError('payload_too_large'),
  );

  await sync.queue.saveRecord(staleSale);
  await sync.queue.saveRecord(buildSaleOperation(buyer, {total: 200}));
  await reconnectDevice(device);

  expect(owner.readRows().getRow('buyers', buyer.id).debtBalance).toBe(200);
  expect(sync.getEntries()).toMatchObject([{state: 'rejected'}]);
});

test('an entry that is sent again after its item was discarded is deleted, not posted', async () => {
  const {owner, buyer, device, network, sync} = await setUpSync();
  const sale = buildSaleOperation(buyer);
  const {clientId} = sale.request;
  network.setMode('airplane');
  await sync.queue.saveRecord(sale);
  await owner.api.createReviewItem({
    body: {
      clientId,
      entryType: 'sale',
      request: sale.request,
      errorCode: 'author_signed_out',
    },
  });
  await owner.api.discardReviewItem({
    path: {reviewItemId: clientId},
    body: {reason: 'Entered twice'},
  });

  await reconnectDevice(device);

  expect(owner.readRows().listRows('records')).toEqual([]);
  expect(device.storage.listKeys('queue:')).toEqual([]);
  expect(sync.getBuyer(buyer.id).debtBalance).toBe(0);
});

test('a refused print event does not become a review item', async () => {
  const {owner, sync} = await setUpSync();

  await sync.queue.saveOperation(buildPrintEventOperation({id: 'unknown'}));
  await flushPromises();

  expect(owner.readRows().listRows('reviewItems')).toEqual([]);
  expect(sync.getEntries()).toEqual([]);
});
