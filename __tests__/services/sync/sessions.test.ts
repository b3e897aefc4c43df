import {ConnectionError} from '../../../src/api/errors';
import {buildSaleOperation} from '../../../test/factories';
import {
  delayResponse,
  dropRequest,
  dropResponse,
  respondWithError,
  respondWithPortalPage,
} from '../../../test/server/interceptors';
import {SIGN_IN_CODE} from '../../../test/server/Sessions';
import {
  flushPromises,
  setUpSync,
  signIn,
  startSync,
} from '../../../test/startSync';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

describe('an expired access token', () => {
  async function setUpExpiredToken() {
    const context = await setUpSync();
    context.owner.server.sessions.usersByAccessToken.clear();
    return context;
  }

  test('is refreshed, and the entry is posted', async () => {
    const {owner, buyer, sync} = await setUpExpiredToken();

    await sync.queue.saveRecord(buildSaleOperation(buyer));
    await flushPromises();

    expect(owner.readRows().listRows('records')).toHaveLength(1);
  });

  test('is refreshed once for concurrent requests', async () => {
    const {network, sync} = await setUpExpiredToken();

    await Promise.all([sync.api.getSnapshot(), sync.api.listReviewItems()]);

    expect(network.countRequests('POST /auth/refresh')).toBe(1);
  });

  test.each([
    ['a lost response', dropResponse],
    ['a captive portal', respondWithPortalPage],
    ['status 500', respondWithError('internal_error')],
    ['status 404', respondWithError('not_found')],
  ])(
    'keeps the session and the entry if the refresh meets %s',
    async (_description, interceptor) => {
      const {buyer, network, sync} = await setUpExpiredToken();
      network.interceptRequests('POST /auth/refresh', interceptor);

      await sync.queue.saveRecord(buildSaleOperation(buyer));
      await jest.advanceTimersByTimeAsync(60_000);

      expect(sync.auth.store.getState().session).not.toBeNull();
      expect(sync.getEntries()).toMatchObject([{state: 'queued'}]);
    },
  );

  test('does not let a late refresh response overwrite a newer session', async () => {
    const {clerk, network, sync} = await setUpExpiredToken();
    network.interceptNextRequest('POST /auth/refresh', delayResponse(5_000));
    sync.requestSync();
    await flushPromises();
    await sync.auth.signOut();
    await sync.auth.signIn(clerk.user.contact, SIGN_IN_CODE);
    const newSession = sync.auth.store.getState().session;

    await jest.advanceTimersByTimeAsync(5_000);

    expect(sync.auth.store.getState().session).toEqual(newSession);
  });
});

describe('an expired refresh token with an entry queued', () => {
  async function expireSession() {
    const context = await setUpSync();
    const {sessions} = context.owner.server;
    sessions.usersByAccessToken.clear();
    sessions.usersByRefreshToken.clear();
    await context.sync.queue.saveRecord(buildSaleOperation(context.buyer));
    await flushPromises();
    context.sync.stop();
    return context;
  }

  test('signs the user out with an explanation', async () => {
    const {sync} = await expireSession();

    expect(sync.auth.store.getState()).toEqual({
      session: null,
      notice: {type: 'session_expired'},
    });
  });

  test('posts the entry once the same user has signed in again', async () => {
    const {owner, clerk, device} = await expireSession();

    await signIn(device, clerk);
    await startSync(device);

    expect(owner.readRows().listRows('records')).toMatchObject([
      {createdBy: clerk.user.id},
    ]);
  });
});

describe('a second user on the same device', () => {
  async function switchUserAfterSale(saleInterceptor) {
    const context = await setUpSync();
    const {owner, buyer, device, network, sync} = context;
    network.interceptNextRequest('POST /sales', saleInterceptor);
    await sync.queue.saveRecord(buildSaleOperation(buyer, {total: 500}));
    await flushPromises();
    await sync.auth.signOut();
    sync.stop();
    await signIn(device, await owner.addMember('clerk', 'Evening clerk'));
    return context;
  }

  test("hands the first user's unsent entry to review under its author", async () => {
    const {clerk, buyer, device} = await switchUserAfterSale(dropRequest);

    const sync = await startSync(device);

    expect([...sync.getView().pendingReviewItems.values()]).toMatchObject([
      {createdBy: clerk.user.id, errorCode: 'author_signed_out'},
    ]);
    expect(sync.getBuyer(buyer.id).debtBalance).toBe(0);
    expect(device.storage.listKeys('queue:')).toEqual([]);
  });

  test('creates no review item for an entry that the server has posted', async () => {
    const {buyer, device} = await switchUserAfterSale(dropResponse);

    const sync = await startSync(device);

    expect(sync.getView().pendingReviewItems.size).toBe(0);
    expect(sync.getBuyer(buyer.id).debtBalance).toBe(500);
  });

  test("can work while the upload of the first user's entry is refused", async () => {
    const {device, network} = await switchUserAfterSale(dropRequest);
    network.interceptRequests(
      'POST /review-items',
      respondWithError('payload_too_large'),
    );

    const sync = await startSync(device);

    expect(sync.getView()).not.toBeNull();
    expect(device.storage.listKeys('queue:')).toHaveLength(1);
  });
});

test('a pull that is answered after sign-out stores no partial cache', async () => {
  const {owner, buyer, device, network, sync} = await setUpSync();
  network.interceptNextRequest('GET /changes', delayResponse(100));
  await owner.createSale(buyer);
  await flushPromises();

  await sync.auth.signOut();
  await jest.advanceTimersByTimeAsync(100);

  expect(device.storage.listKeys('ledger:')).toEqual([]);
});

test("a signed-out user's API client does not use the next user's token", async () => {
  const {owner, sync} = await setUpSync();

  await sync.auth.signOut();
  await sync.auth.signIn(owner.user.contact, SIGN_IN_CODE);

  await expect(sync.api.getSnapshot()).rejects.toBeInstanceOf(ConnectionError);
});
