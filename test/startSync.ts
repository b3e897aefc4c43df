import assert from 'node:assert';
import {createI18n} from '../src/services/createI18n';
import {openAppServices} from '../src/services/openAppServices';
import {openSyncService} from '../src/services/sync/openSyncService';
import {Account} from './server/Account';
import {SIGN_IN_CODE} from './server/Sessions';
import {TestDevice} from './TestDevice';

const MAX_RETRY_DELAY_MS = 5_000;

/** Lets the services finish all work that does not wait for a timer. */
export function flushPromises(): Promise<void> {
  return jest.advanceTimersByTimeAsync(0);
}

export function waitForRetry(): Promise<void> {
  return jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);
}

/** Starts the app's services without React, as a launch on `device` does. Needs fake timers. */
export async function startSync(device: TestDevice) {
  const app = await openAppServices(device.dependencies, createI18n('en'));
  const {session} = app.auth.store.getState();
  assert(session?.business, 'The device has no session with a business');
  const controller = new AbortController();
  const scope = {userId: session.user.id, businessId: session.business.id};
  const service = await openSyncService(app, scope, controller.signal);
  await flushPromises();
  return {
    ...service,
    auth: app.auth,
    stop: () => controller.abort(),
    getEntries: () => service.ledgerStore.getState().entries,
    getView: () => service.ledgerStore.getState().view,
    getBuyer: (id: string) =>
      service.ledgerStore.getState().view?.buyers.get(id),
  };
}

/** A business with one buyer, and a clerk's device that is in sync with it. */
export async function setUpSync() {
  const owner = await Account.createOwner();
  const clerk = await owner.addMember();
  const buyer = await owner.createBuyer();
  const device = TestDevice.createSignedIn(clerk);
  const sync = await startSync(device);
  return {owner, clerk, buyer, device, network: device.network, sync};
}

export async function signIn(
  device: TestDevice,
  {user, business}: Account,
): Promise<void> {
  const {auth} = await openAppServices(device.dependencies, createI18n('en'));
  await auth.signIn(user.contact, SIGN_IN_CODE);
  await auth.selectBusiness(user.id, business);
}

export async function reconnectDevice({network}: TestDevice): Promise<void> {
  network.setMode('normal');
  await waitForRetry();
}
