import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {getAdapter} from 'axios';
import {AppRegistry, TextInput} from 'react-native';
import {name as appName} from '../../app.json';
import {openWebSocket} from '../../src/api/openWebSocket';
import type {Device, Network} from '../../src/types/dependencies';
import {createDevApp} from '../createDevApp';
import {browserFiles} from './browserFiles';

// The sheet library calls this method, which react-native-web lacks.
Object.assign(TextInput.State, {
  currentlyFocusedInput: () => document.activeElement,
});

// A browser scrolls a clipped view to reach the focused input of a rising sheet. A device does not.
document.addEventListener(
  'scroll',
  ({target}) => {
    if (
      target instanceof HTMLDivElement &&
      getComputedStyle(target).overflowY === 'hidden'
    ) {
      target.scrollTop = 0;
    }
  },
  {capture: true},
);

const browserNetwork: Network = {
  httpAdapter: getAdapter('xhr'),
  openSocket: openWebSocket,
  subscribe(listener) {
    const controller = new AbortController();
    const {signal} = controller;
    window.addEventListener('online', () => listener(true), {signal});
    window.addEventListener('offline', () => listener(false), {signal});
    return () => controller.abort();
  },
};

const browserDevice: Device = {
  async getDeviceId() {
    const deviceId = localStorage.getItem('deviceId') ?? crypto.randomUUID();
    localStorage.setItem('deviceId', deviceId);
    return deviceId;
  },
  getLanguage: () => (navigator.language.startsWith('zh') ? 'zh' : 'en'),
  getTime: Date.now,
  // A browser tab has no splash screen, sleep timer or app settings.
  setKeepAwake() {},
  hideSplashScreen() {},
  openSystemSettings() {},
};

const DevApp = createDevApp({
  apiBaseUrl: `${window.location.origin}/api`,
  storage: createAsyncStorage('stallbook'),
  network: browserNetwork,
  device: browserDevice,
  files: browserFiles,
});

AppRegistry.registerComponent(appName, () => DevApp);
AppRegistry.runApplication(appName, {rootTag: document.getElementById('root')});
