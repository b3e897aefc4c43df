import {createI18n} from '../../src/services/createI18n';
import {openAppServices} from '../../src/services/openAppServices';
import {openBusinessServices} from '../../src/services/openBusinessServices';
import {buildSaleOperation} from '../../test/factories';
import {TestDevice} from '../../test/TestDevice';
import storedValues from '../../test/fixtures/deviceStorageV1.json';
import {InMemoryServer} from '../../test/server/InMemoryServer';

// Installed apps hold the fixture's format. If a test here fails, migrate it; never edit the fixture.

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

async function openFixtureOffline() {
  const device = new TestDevice(new InMemoryServer());
  device.network.setMode('airplane');
  for (const [key, value] of Object.entries(storedValues)) {
    device.storage.values.set(key, JSON.stringify(value));
  }
  const app = await openAppServices(device.dependencies, createI18n('en'));
  const {user, business} = app.auth.store.getState().session;
  const scope = {userId: user.id, businessId: business.id};
  return {
    app,
    ...(await openBusinessServices(app, scope, new AbortController().signal)),
  };
}

test('every type and state of queue entry is loaded in order', async () => {
  const {ledgerStore} = await openFixtureOffline();

  expect(
    ledgerStore.getState().entries.map(({state, type}) => `${state} ${type}`),
  ).toEqual([
    'posted sale',
    'rejected sale',
    'queued sale',
    'queued repayment',
    'queued deposit',
    'queued buyer',
    'queued truckload',
    'queued settlement_line',
    'queued print_event',
  ]);
});

test('the view combines the cached rows, the queue and the buyer mappings', async () => {
  const {ledgerStore} = await openFixtureOffline();

  const {view} = ledgerStore.getState();
  expect([...view.buyers.values()]).toMatchObject([
    {
      name: 'Corner Shop',
      debtBalance: 8_500,
      depositBalance: 700,
      openSales: [
        {outstanding: 6_000},
        {outstanding: 2_000},
        {outstanding: 500},
      ],
    },
    {name: 'Canteen'},
  ]);
  expect([...view.openTruckloads.values()]).toMatchObject([
    {netAmount: 7_000},
    {netAmount: 0},
  ]);
  expect([...view.members.values()]).toMatchObject([{role: 'owner'}]);
  expect(view.pendingReviewItems.size).toBe(1);
  expect(view.productPrices).toMatchObject([
    {product: 'Cabbage', unitPrice: 400},
  ]);
});

test('provisional numbers continue', async () => {
  const {queue} = await openFixtureOffline();

  const sale = await queue.saveRecord(buildSaleOperation(null));

  expect(sale.provisionalNo).toBe('P-7F3A-7');
});

test('the current and held drafts are restored', async () => {
  const {checkout} = await openFixtureOffline();

  expect(checkout.store.getState()).toMatchObject({
    draft: {lines: [{product: 'Cabbage', quantityText: '4.'}]},
    suspendedDrafts: [{totalText: '36'}],
  });
});

test('the print settings and jobs are restored', async () => {
  const {printing} = await openFixtureOffline();

  expect(printing.store.getState()).toMatchObject({
    settings: {copies: 2},
    jobs: [{state: 'failed'}],
  });
});

test('the chosen language is restored', async () => {
  const {app} = await openFixtureOffline();

  expect(app.i18n.language).toBe('zh');
});
