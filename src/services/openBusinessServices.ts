import type {StorageScope} from '../storage/keys';
import type {AppServices} from './openAppServices';
import {openPrintService, type PrintService} from './printing/openPrintService';
import {openSyncService, type SyncService} from './sync/openSyncService';

/** Services that live while one user has one business open. */
export interface BusinessServices extends SyncService {
  scope: StorageScope;
  printing: PrintService;
}

/** The services stop when `signal` aborts. */
export async function openBusinessServices(
  app: AppServices,
  scope: StorageScope,
  signal: AbortSignal,
): Promise<BusinessServices> {
  const sync = await openSyncService(app, scope, signal);
  const printing = await openPrintService(app, sync, scope, signal);
  return {...sync, scope, printing};
}
