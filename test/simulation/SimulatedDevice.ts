import assert from 'node:assert/strict';
import {ApiError, ConnectionError} from '../../src/api/errors';
import {createI18n} from '../../src/services/createI18n';
import {
  openAppServices,
  type AppServices,
} from '../../src/services/openAppServices';
import {
  openSyncService,
  type SyncService,
} from '../../src/services/sync/openSyncService';
import {JsonStorage, StorageError} from '../../src/storage/JsonStorage';
import {storageKeys, type StorageScope} from '../../src/storage/keys';
import {loadLedger} from '../../src/storage/ledgerStorage';
import type {SelectedBusiness} from '../../src/store/sessionStore';
import type {AppDependencies} from '../../src/types/dependencies';
import type {OtherOperation, RecordOperation} from '../../src/types/queue';
import {MemoryStorage} from '../MemoryStorage';
import {AppProcess} from './AppProcess';
import {assertStateUpdate} from './deviceInvariants';
import {API_URL, fetchLatestCode} from './devServer';
import {Faults} from './Faults';
import type {Observations} from './Observations';
import {Random} from './Random';
import {UnreliableNetwork} from './UnreliableNetwork';

const i18n = createI18n('en');

interface DeviceOptions {
  deviceId: string;
  business: SelectedBusiness;
  /** The users who take turns on the device. */
  contacts: string[];
  isOwner: boolean;
  isIdempotencyDisabled: boolean;
}

interface RunningApp extends SyncService {
  appProcess: AppProcess;
  services: AppServices;
  scope: StorageScope;
}

function throwIfUnexpected(error: unknown): void {
  const isExpected = [ApiError, ConnectionError, StorageError].some(
    errorClass => error instanceof errorClass,
  );
  if (error && !isExpected) {
    throw error;
  }
}

/** A device that runs the app's real services. Its storage and network outlive an app kill. */
export class SimulatedDevice {
  readonly storage = new MemoryStorage();
  readonly faults: Faults;
  readonly network: UnreliableNetwork;
  clockErrorMs = 0;
  private app: RunningApp | undefined;
  private signInCount = 0;

  constructor(
    readonly options: DeviceOptions,
    private readonly observations: Observations,
  ) {
    this.faults = new Faults(new Random(options.deviceId), observations);
    this.network = new UnreliableNetwork(
      this.faults,
      observations,
      options.isIdempotencyDisabled,
    );
  }

  /** Launches the app unless it is running. */
  async openApp(): Promise<RunningApp> {
    while (!this.app || this.app.appProcess.signal.aborted) {
      const appProcess = new AppProcess(this.faults);
      await Promise.race([this.launchApp(appProcess), appProcess.exit]);
    }
    return this.app;
  }

  killApp(): void {
    this.app?.appProcess.kill();
  }

  /** Runs a user's action until it ends, fails with one of the app's errors, or the app is killed. */
  async runAction(
    action: (app: RunningApp) => Promise<unknown>,
  ): Promise<void> {
    const app = await this.openApp();
    await Promise.race([action(app), app.appProcess.exit]).catch(
      throwIfUnexpected,
    );
  }

  async saveOperation(
    operation: RecordOperation | OtherOperation,
  ): Promise<void> {
    const {clientId} = operation.request;
    let isConfirmed = false;
    let entryKey = '';
    await this.runAction(async ({queue, scope}) => {
      entryKey = storageKeys.queuePrefix(scope) + clientId;
      if (
        operation.type === 'sale' ||
        operation.type === 'repayment' ||
        operation.type === 'deposit'
      ) {
        await queue.saveRecord(operation);
      } else {
        await queue.saveOperation(operation);
      }
      isConfirmed = true;
    });
    // A kill between the write and the confirmation also leaves the entry saved.
    if (isConfirmed || this.storage.values.has(entryKey)) {
      this.observations.savedOperations.set(clientId, operation);
    }
  }

  /** Signs the current user out, whatever is queued, and the next user in. */
  async switchUser(): Promise<void> {
    const {contacts, business} = this.options;
    const contact = contacts[this.signInCount % contacts.length];
    assert(contact);
    this.signInCount += 1;
    const hadFaults = this.faults.isEnabled;
    this.faults.isEnabled = false;

    const {auth} = this.app
      ? (await this.openApp()).services
      : await this.openServices(new AppProcess(this.faults));
    await auth.signOut();
    this.network.isOffline = false;
    await auth.requestCode(contact);
    await auth.signIn(contact, await fetchLatestCode(contact));
    await auth.selectBusiness(
      auth.store.getState().session?.user.id ?? '',
      business,
    );
    this.killApp();
    this.faults.isEnabled = hadFaults;
  }

  async loadStoredRows() {
    const {scope} = await this.openApp();
    const ledger = await loadLedger(
      await JsonStorage.open(this.storage),
      scope,
    );
    return ledger?.confirmed ?? null;
  }

  private async launchApp(appProcess: AppProcess): Promise<void> {
    const {observations} = this;
    const services = await this.openServices(appProcess);
    const {session} = services.auth.store.getState();
    assert(session?.business, 'A fault signed the user out');
    const scope = {userId: session.user.id, businessId: session.business.id};
    const sync = await openSyncService(services, scope, appProcess.signal);

    const initialState = sync.ledgerStore.getState();
    assertStateUpdate(initialState, initialState, observations);
    sync.ledgerStore.subscribe((state, previousState) =>
      observations.collectViolation(() =>
        assertStateUpdate(state, previousState, observations),
      ),
    );
    sync.statusStore.subscribe(({error}) =>
      observations.collectViolation(() => throwIfUnexpected(error)),
    );
    this.app = {...sync, appProcess, services, scope};
  }

  private openServices(appProcess: AppProcess): Promise<AppServices> {
    // The services under test use no printer, file or screen.
    const dependencies = {
      apiBaseUrl: API_URL,
      storage: appProcess.wrapStorage(this.storage),
      network: appProcess.wrapNetwork(this.network),
      device: {
        getDeviceId: async () => this.options.deviceId,
        getTime: () => Date.now() + this.clockErrorMs,
      },
    } as AppDependencies;
    return openAppServices(dependencies, i18n);
  }
}
