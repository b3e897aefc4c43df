import type {StorageScope} from '../storage/keys';
import type {AppServices} from './openAppServices';
import {openSyncService, type SyncService} from './sync/openSyncService';

/** Services that live while one user has one business open. */
export interface BusinessServices extends SyncService {
  scope: StorageScope;
}

/** The services stop when `signal` aborts. */
export async function openBusinessServices(
  app: AppServices,
  scope: StorageScope,
  signal: AbortSignal,
): Promise<BusinessServices> {
  const sync = await openSyncService(app, scope, signal);
  return {...sync, scope};
}
