import type {i18n as I18n} from 'i18next';
import type {JsonStorage} from '../../storage/JsonStorage';
import type {StorageScope} from '../../storage/keys';
import type {PrintStore} from '../../store/printStore';
import type {SyncService} from '../sync/openSyncService';
import type {PrinterClient} from './PrinterClient';

/** What the print modules of one user and one business share. */
export interface PrintContext {
  scope: StorageScope;
  deviceId: string;
  storage: JsonStorage;
  i18n: I18n;
  sync: SyncService;
  store: PrintStore;
  client: PrinterClient;
  /** Aborts when the business is closed. The current job finishes and the rest stay queued. */
  signal: AbortSignal;
}
