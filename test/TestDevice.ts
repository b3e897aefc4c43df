import {storageKeys} from '../src/storage/keys';
import type {Session} from '../src/store/sessionStore';
import type {AppDependencies} from '../src/types/dependencies';
import {DEVICE_ID} from './factories';
import {FakePrinter} from './FakePrinter';
import {MemoryStorage} from './MemoryStorage';
import type {Account} from './server/Account';
import {API_BASE_URL, FakeNetwork} from './server/FakeNetwork';
import type {InMemoryServer} from './server/InMemoryServer';

/** The fakes of one device. They outlive the app, so a test can restart it. */
export class TestDevice {
  readonly storage = new MemoryStorage();
  readonly network: FakeNetwork;
  readonly printer = new FakePrinter();
  readonly files = {
    pickSpreadsheet: jest.fn().mockResolvedValue(null),
    shareFile: jest.fn().mockResolvedValue(undefined),
    shareText: jest.fn().mockResolvedValue(undefined),
    shareViewImage: jest.fn().mockResolvedValue(undefined),
  };
  readonly dependencies: AppDependencies;
  /** How far the device clock is ahead of the server's. */
  clockErrorMs = 0;

  constructor(server: InMemoryServer, deviceId = DEVICE_ID) {
    this.network = new FakeNetwork(server);
    this.dependencies = {
      apiBaseUrl: API_BASE_URL,
      storage: this.storage,
      network: this.network.adapter,
      files: this.files,
      printer: this.printer,
      device: {
        getDeviceId: async () => deviceId,
        getLanguage: () => 'en',
        getTime: () => Date.now() + this.clockErrorMs,
        setKeepAwake: jest.fn(),
        hideSplashScreen: jest.fn(),
        openSystemSettings: jest.fn(),
      },
    };
  }

  /** Returns a device on which `account` has signed in and selected its business. */
  static createSignedIn(
    {server, user, business}: Account,
    deviceId?: string,
  ): TestDevice {
    const device = new TestDevice(server, deviceId);
    const session: Session = {
      ...server.sessions.startSession(user.contact),
      business,
    };
    device.storage.values.set(storageKeys.session, JSON.stringify(session));
    return device;
  }
}
