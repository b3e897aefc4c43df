import {Platform} from 'react-native';
import BleManager, {BleState} from 'react-native-ble-manager';
import {
  PERMISSIONS,
  requestMultiple,
  RESULTS,
  type Permission,
} from 'react-native-permissions';
import {PrinterConnectionError} from '../../services/printing/PrinterConnectionError';
import {sleep} from '../../utils/timers';

const ANDROID_12_API_LEVEL = 31;
const STATE_POLL_INTERVAL_MS = 100;
const MAX_STATE_POLL_COUNT = 30;

/** iOS reports `Unknown` for a moment after `start`. */
const TRANSIENT_STATES = [
  BleState.Unknown,
  BleState.Resetting,
  BleState.TurningOn,
];

type Purpose = 'scan' | 'connect';

/** Also starts the BLE module, which at app start would show the iOS prompt before first use. */
export async function prepareBluetooth(purpose: Purpose): Promise<void> {
  await requestPermissions(listPermissions(purpose));
  if (!(await BleManager.isStarted())) {
    await BleManager.start({showAlert: false});
  }
  if ((await waitForStableState()) !== BleState.On) {
    throw new PrinterConnectionError('bluetooth_off');
  }
}

function listPermissions(purpose: Purpose): Permission[] {
  if (Platform.OS !== 'android') {
    return [PERMISSIONS.IOS.BLUETOOTH];
  }
  if (Platform.Version >= ANDROID_12_API_LEVEL) {
    return [
      PERMISSIONS.ANDROID.BLUETOOTH_SCAN,
      PERMISSIONS.ANDROID.BLUETOOTH_CONNECT,
    ];
  }
  return purpose === 'scan' ? [PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION] : [];
}

/** `unavailable` is not a denial: iOS answers with it while Bluetooth is off. */
async function requestPermissions(permissions: Permission[]): Promise<void> {
  if (permissions.length === 0) {
    return;
  }
  const results = Object.values(await requestMultiple(permissions));
  if (results.includes(RESULTS.DENIED) || results.includes(RESULTS.BLOCKED)) {
    throw new PrinterConnectionError('bluetooth_denied');
  }
}

async function waitForStableState(): Promise<BleState> {
  for (let pollCount = 0; pollCount < MAX_STATE_POLL_COUNT; pollCount += 1) {
    const state = await BleManager.checkState();
    if (!TRANSIENT_STATES.includes(state)) {
      return state;
    }
    await sleep(STATE_POLL_INTERVAL_MS);
  }
  return BleState.Unknown;
}
