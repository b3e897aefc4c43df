import {
  buildSaleRequest,
  calculateDraftAmounts,
} from '../../src/ledger/draftAmounts';
import {createI18n} from '../../src/services/createI18n';
import {openAppServices} from '../../src/services/openAppServices';
import {openBusinessServices} from '../../src/services/openBusinessServices';
import {selectBuyer, suspendDraft} from '../../src/store/draftActions';
import {pressKey} from '../../src/store/saleFormActions';
import {Account} from '../../test/server/Account';
import {TestDevice} from '../../test/TestDevice';

let owner;
let device;
let controller;
let checkout;

/** Stops the running app, if there is one, and starts it again on the same device. */
async function startApp() {
  controller?.abort();
  controller = new AbortController();
  const app = await openAppServices(device.dependencies, createI18n('en'));
  const scope = {userId: owner.user.id, businessId: owner.business.id};
  const services = await openBusinessServices(app, scope, controller.signal);
  await services.requestSync();
  checkout = services.checkout;
}

function enterWalkInSale(digit) {
  selectBuyer(checkout.store, null);
  pressKey(checkout.store, digit);
}

function buildDraftRequest() {
  const {draft} = checkout.store.getState();
  return buildSaleRequest(draft, calculateDraftAmounts(draft, 0));
}

/** Resolves with the saved record, or with null if the save failed. */
async function saveDraft() {
  let savedRecord = null;
  await checkout.saveSale(
    buildDraftRequest(),
    record => (savedRecord = record),
  );
  return savedRecord;
}

function flushPromises() {
  return new Promise(resolve => setImmediate(resolve));
}

/** Blocks the next storage write, and returns the function that lets it through. */
function blockNextWrite() {
  const {storage} = device;
  const setMany = storage.setMany.bind(storage);
  let releaseWrite;
  const release = new Promise(resolve => (releaseWrite = resolve));
  jest
    .spyOn(storage, 'setMany')
    .mockImplementationOnce(entries => release.then(() => setMany(entries)));
  return releaseWrite;
}

beforeEach(async () => {
  owner = await Account.createOwner();
  device = TestDevice.createSignedIn(owner);
  await startApp();
  device.network.setMode('airplane');
  await flushPromises();
});

afterEach(() => controller.abort());

test('the current and the suspended drafts survive a restart', async () => {
  enterWalkInSale('5');
  suspendDraft(checkout.store);
  enterWalkInSale('7');
  const {draft, suspendedDrafts} = checkout.store.getState();
  await flushPromises();

  await startApp();

  expect(checkout.store.getState()).toMatchObject({draft, suspendedDrafts});
});

test('a slow draft write does not bring a saved draft back', async () => {
  const releaseWrite = blockNextWrite();
  enterWalkInSale('5');
  await flushPromises();

  const saving = saveDraft();
  await flushPromises();
  releaseWrite();
  const record = await saving;
  await flushPromises();
  await startApp();

  expect(checkout.store.getState().draft.clientId).not.toBe(record.id);
});

test('the write that queues a sale also clears its draft', async () => {
  enterWalkInSale('5');
  await flushPromises();
  const setMany = jest.spyOn(device.storage, 'setMany');

  await saveDraft();

  expect(
    Object.values(setMany.mock.calls[0][0]).map(text => JSON.parse(text)),
  ).toEqual(
    expect.arrayContaining([
      expect.objectContaining({type: 'sale'}),
      {draft: expect.objectContaining({totalText: ''}), suspendedDrafts: []},
    ]),
  );
});

test('input during a save goes to the next sale', async () => {
  enterWalkInSale('5');

  const saving = saveDraft();
  enterWalkInSale('7');

  expect(await saving).toMatchObject({total: 500});
  expect(checkout.store.getState().draft).toMatchObject({
    buyerId: null,
    totalText: '7',
  });
});

test('input during a save that fails does not change that sale', async () => {
  enterWalkInSale('5');
  const {draft} = checkout.store.getState();
  device.storage.failingWritePrefix = 'queue:';

  const saving = saveDraft();
  enterWalkInSale('7');

  expect(await saving).toBeNull();
  expect(checkout.store.getState().draft).toBe(draft);
});

test('an error in onSaved does not report the sale as unsaved', async () => {
  enterWalkInSale('5');

  const saving = checkout.saveSale(buildDraftRequest(), () => {
    throw new Error('Injected failure');
  });

  await expect(saving).rejects.toThrow('Injected failure');
  expect(checkout.store.getState().failedWrite).toBeNull();
});

test('a failed draft write is reported until one succeeds', async () => {
  device.storage.failingWritePrefix = 'saleDrafts:';
  enterWalkInSale('5');
  await flushPromises();
  expect(checkout.store.getState().failedWrite).toBe('drafts');

  device.storage.failingWritePrefix = null;
  pressKey(checkout.store, '0');
  await flushPromises();

  expect(checkout.store.getState().failedWrite).toBeNull();
});
