// Fakes of the native side of each library. A test imports this file before any of src/platform,
// and then runs the libraries' real JavaScript.
import {NativeModules} from 'react-native';

const storedValues = new Map<string, string>();
const eventEmitterMethods = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};

export const nativeModules = {
  BleManager: {start: jest.fn()},
  RNAsyncStorage: {
    getKeys: async () => [...storedValues.keys()],
    getValues: async (_databaseName: string, keys: string[]) =>
      keys.map(key => ({key, value: storedValues.get(key) ?? null})),
    async setValues(
      _databaseName: string,
      entries: {key: string; value: string}[],
    ) {
      entries.forEach(({key, value}) => storedValues.set(key, value));
    },
  },
  RNBootSplash: {hide: jest.fn().mockResolvedValue(true)},
  RNCNetInfo: {
    ...eventEmitterMethods,
    configure: jest.fn(),
    getCurrentState: async () => ({type: 'wifi', isConnected: true}),
  },
  RNDeviceInfo: {
    ...eventEmitterMethods,
    getUniqueId: async () => 'dd96dec43fb81c97',
  },
  RNDocumentPicker: {pick: jest.fn(), keepLocalCopy: jest.fn()},
  RNLocalize: {getLocales: jest.fn()},
  RNPermissions: {request: jest.fn()},
  RNShare: {getConstants: () => ({}), open: jest.fn()},
  RNViewShot: {captureRef: jest.fn()},
  TcpSockets: eventEmitterMethods,
};

export function setDeviceLanguages(languageCodes: string[]): void {
  nativeModules.RNLocalize.getLocales.mockReturnValue(
    languageCodes.map(languageCode => ({
      languageCode,
      countryCode: 'CN',
      languageTag: `${languageCode}-CN`,
      isRTL: false,
    })),
  );
}

Object.assign(NativeModules, nativeModules);
Object.assign(globalThis, {fetch: jest.fn(), XMLHttpRequest: jest.fn()});

// Jest does not transform these two packages, which only forward each call.
jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  mkdir: jest.fn(),
  writeFile: jest.fn(),
}));
jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
