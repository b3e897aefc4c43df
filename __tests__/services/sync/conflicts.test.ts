import {
  buildBuyerOperation,
  buildRepaymentOperation,
  buildSaleOperation,
} from '../../../test/factories';
import {Account} from '../../../test/server/Account';
import {
  flushPromises,
  reconnectDevice,
  startSync,
} from '../../../test/startSync';
import {TestDevice} from '../../../test/TestDevice';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

async function startOfflineDevice(account) {
  const device = TestDevice.createSignedIn(account);
  const sync = await startSync(device);
  device.network.setMode('airplane');
  return {device, sync};
}

async function sellToNewBuyer(sync, name, total) {
  const operation = buildBuyerOperation({name});
  const buyer = {id: operation.request.clientId};
  await sync.queue.saveOperation(operation);
  await sync.queue.saveRecord(buildSaleOperation(buyer, {total}));
  return buyer;
}

describe('the same buyer created on two offline devices', () => {
  async function createBuyerTwice() {
    const owner = await Account.createOwner();
    const first = await startOfflineDevice(owner);
    const second = await startOfflineDevice(owner);
    const buyer = await sellToNewBuyer(first.sync, 'a1 老王', 5_000);
    const duplicate = await sellToNewBuyer(second.sync, 'Ａ１　老王', 7_000);
    await reconnectDevice(first.device);
    await reconnectDevice(second.device);
    return {owner, buyer, duplicate, ...second};
  }

  test('becomes one buyer with both sales', async () => {
    const {buyer, sync} = await createBuyerTwice();

    expect([...sync.getView().buyers.values()]).toMatchObject([
      {id: buyer.id, debtBalance: 12_000},
    ]);
  });

  test('is reported to the user of the second device', async () => {
    const {sync} = await createBuyerTwice();

    expect(sync.statusStore.getState().mergedBuyer).toEqual({
      name: 'Ａ１　老王',
    });
  });

  test('receives a sale that names the duplicate after a restart', async () => {
    const {owner, buyer, duplicate, device, sync} = await createBuyerTwice();
    sync.stop();
    const {queue} = await startSync(device);

    const sale = await queue.saveRecord(buildSaleOperation(duplicate));
    await flushPromises();

    expect(owner.readRows().getRow('records', sale.id).buyerId).toBe(buyer.id);
  });

  test('is two buyers if a delayed request creates the duplicate after a rename', async () => {
    const {owner, buyer, duplicate, sync} = await createBuyerTwice();
    await owner.api.updateBuyer({
      path: {buyerId: buyer.id},
      body: {name: 'b2 老王'},
    });
    await owner.api.createBuyer({
      body: {clientId: duplicate.id, name: 'a1 老王'},
    });
    await flushPromises();

    const sale = await sync.queue.saveRecord(buildSaleOperation(duplicate));
    await flushPromises();

    expect(owner.readRows().getRow('records', sale.id).buyerId).toBe(
      duplicate.id,
    );
  });
});

describe('a queued round-off of 560 on a debt of 30560', () => {
  async function queueRoundOff() {
    const owner = await Account.createOwner();
    const buyer = await owner.createBuyer();
    await owner.createSale(buyer, {total: 30_560});
    const {device, sync} = await startOfflineDevice(owner);
    const repayment = await sync.queue.saveRecord(
      buildRepaymentOperation(buyer, {received: 30_000, maxWriteOff: 560}),
    );
    return {owner, buyer, device, sync, repayment};
  }

  test('forgives no more after another device adds a sale', async () => {
    const {owner, buyer, device, sync, repayment} = await queueRoundOff();

    await owner.createSale(buyer, {total: 20_000});
    await reconnectDevice(device);

    expect(owner.readRows().getRow('records', repayment.id).writeOff).toBe(560);
    expect(sync.getBuyer(buyer.id).debtBalance).toBe(20_000);
  });

  test('shrinks after another device takes a repayment', async () => {
    const {owner, buyer, device, sync, repayment} = await queueRoundOff();

    await owner.createRepayment(buyer, {received: 300});
    await reconnectDevice(device);

    expect(owner.readRows().getRow('records', repayment.id).writeOff).toBe(260);
    expect(sync.getBuyer(buyer.id)).toMatchObject({
      debtBalance: 0,
      depositBalance: 0,
    });
  });
});

test('a debt repaid on two offline devices leaves a deposit', async () => {
  const owner = await Account.createOwner();
  const buyer = await owner.createBuyer();
  await owner.createSale(buyer, {total: 10_000});
  const first = await startOfflineDevice(owner);
  const second = await startOfflineDevice(owner);

  await first.sync.queue.saveRecord(
    buildRepaymentOperation(buyer, {received: 10_000}),
  );
  await second.sync.queue.saveRecord(
    buildRepaymentOperation(buyer, {received: 10_000}),
  );
  await reconnectDevice(first.device);
  await reconnectDevice(second.device);

  expect(first.sync.getBuyer(buyer.id)).toMatchObject({
    debtBalance: 0,
    depositBalance: 10_000,
  });
});
