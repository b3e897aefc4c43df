import type {StorageScope} from '../storage/keys';
import {CheckoutService} from './CheckoutService';
import type {AppServices} from './openAppServices';
import {openPrintService, type PrintService} from './printing/openPrintService';
import {openSyncService, type SyncService} from './sync/openSyncService';
import {UnansweredWrites} from './UnansweredWrites';

/** Services that live while one user has one business open. */
export interface BusinessServices extends SyncService {
  scope: StorageScope;
  printing: PrintService;
  checkout: CheckoutService;
  unansweredWrites: UnansweredWrites;
}

/** The services stop when `signal` aborts. */
export async function openBusinessServices(
  app: AppServices,
  scope: StorageScope,
  signal: AbortSignal,
): Promise<BusinessServices> {
  const sync = await openSyncService(app, scope, signal);
  const printing = await openPrintService(app, sync, scope, signal);
  const checkout = await CheckoutService.open({
    ...sync,
    storage: app.storage,
    scope,
    signal,
  });
  const unansweredWrites = new UnansweredWrites(sync.api, app.storage, scope);
  return {...sync, scope, printing, checkout, unansweredWrites};
}
