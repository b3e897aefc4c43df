import {storageKeys, type StorageScope} from '../../storage/keys';
import {loadPrintJobs, loadPrintSettings} from '../../storage/printStorage';
import {createPrintStore, type PrintStore} from '../../store/printStore';
import type {PrintSettings} from '../../types/printing';
import {createMutex} from '../../utils/createMutex';
import type {AppServices} from '../openAppServices';
import type {SyncService} from '../sync/openSyncService';
import {PrinterClient} from './PrinterClient';
import {PrintQueue} from './PrintQueue';

export interface PrintService {
  store: PrintStore;
  queue: PrintQueue;
  /** Takes effect at once, and rejects with `StorageError` if it will not survive a restart. */
  updateSettings(changes: Partial<PrintSettings>): Promise<void>;
  /** Contacts the chosen printer, if there is one. Never rejects; the result is in `store`. */
  checkStatus(): Promise<void>;
}

/** Loads the print settings and jobs, and prints until `signal` aborts. */
export async function openPrintService(
  {storage, deviceId, i18n, dependencies}: AppServices,
  sync: SyncService,
  scope: StorageScope,
  signal: AbortSignal,
): Promise<PrintService> {
  const [savedSettings, savedJobs] = await Promise.all([
    loadPrintSettings(storage),
    loadPrintJobs(storage, scope),
  ]);
  const store = createPrintStore(savedSettings, savedJobs);
  const client = new PrinterClient(dependencies.printer, store);
  const context = {scope, deviceId, storage, i18n, sync, store, client, signal};
  const queue = new PrintQueue(context);
  const runExclusive = createMutex();
  let activeCheckCount = 0;

  async function checkStatus(): Promise<void> {
    const {target} = store.getState().settings;
    if (target) {
      activeCheckCount += 1;
      store.setState({isCheckingStatus: true});
      await client.checkStatus(target);
      activeCheckCount -= 1;
      store.setState({isCheckingStatus: activeCheckCount > 0});
    }
  }

  function updateSettings(changes: Partial<PrintSettings>): Promise<void> {
    const settings = {...store.getState().settings, ...changes};
    store.setState({settings});
    if (changes.target !== undefined) {
      store.setState({status: null});
      checkStatus();
    }
    return runExclusive(() =>
      storage.write({[storageKeys.printSettings]: settings}),
    );
  }

  if (!signal.aborted) {
    queue.resumeJobs();
    checkStatus();
  }
  return {store, queue, updateSettings, checkStatus};
}
