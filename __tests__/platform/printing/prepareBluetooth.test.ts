import {Platform} from 'react-native';
import BleManager from 'react-native-ble-manager';
import {requestMultiple} from 'react-native-permissions';
import {prepareBluetooth} from '../../../src/platform/printing/prepareBluetooth';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('react-native-ble-manager', () => ({
  __esModule: true,
  default: {isStarted: jest.fn(), start: jest.fn(), checkState: jest.fn()},
  BleState: {
    On: 'on',
    Unknown: 'unknown',
    Resetting: 'resetting',
    TurningOn: 'turning_on',
  },
}));

beforeEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
  requestMultiple.mockResolvedValue({permission: 'granted'});
  BleManager.isStarted.mockResolvedValue(false);
  BleManager.checkState.mockResolvedValue('on');
});

test.each([
  ['ios', '18.0', 'connect', ['ios.permission.BLUETOOTH']],
  [
    'android',
    31,
    'connect',
    [
      'android.permission.BLUETOOTH_SCAN',
      'android.permission.BLUETOOTH_CONNECT',
    ],
  ],
  ['android', 30, 'scan', ['android.permission.ACCESS_FINE_LOCATION']],
  ['android', 30, 'connect', []],
])('on %s %s, %s requests %j', async (system, version, purpose, expected) => {
  jest.replaceProperty(Platform, 'OS', system);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);

  await prepareBluetooth(purpose);

  expect(requestMultiple.mock.calls.flat(2)).toEqual(expected);
});

test.each(['denied', 'blocked'])(
  'a %s permission fails before the BLE module starts',
  async result => {
    requestMultiple.mockResolvedValue({permission: result});

    await expect(prepareBluetooth('connect')).rejects.toMatchObject({
      code: 'bluetooth_denied',
    });
    expect(BleManager.start).not.toHaveBeenCalled();
  },
);

test('Bluetooth that is off is not reported as a denial', async () => {
  requestMultiple.mockResolvedValue({permission: 'unavailable'});
  BleManager.checkState.mockResolvedValue('off');

  await expect(prepareBluetooth('connect')).rejects.toMatchObject({
    code: 'bluetooth_off',
  });
});

test('waits for the unknown state that follows start on iOS', async () => {
  BleManager.checkState.mockResolvedValueOnce('unknown');

  await expect(prepareBluetooth('connect')).resolves.toBeUndefined();
});

test('does not start the BLE module twice', async () => {
  BleManager.isStarted.mockResolvedValue(true);

  await prepareBluetooth('connect');

  expect(BleManager.start).not.toHaveBeenCalled();
});
