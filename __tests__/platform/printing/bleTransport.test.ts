import {Platform} from 'react-native';
import BleManager from 'react-native-ble-manager';
import {
  connectBle,
  discoverBlePrinters,
} from '../../../src/platform/printing/bleTransport';
import {BLUETOOTH_TIMEOUT_MS} from '../../../src/platform/printing/timeouts';

jest.mock('react-native-ble-manager', () => ({
  __esModule: true,
  default: {},
  BleScanMode: {LowLatency: 2},
}));

const PERIPHERAL_ID = 'DC:0D:30:00:00:01';
const WRITE_CHARACTERISTIC = {
  service: '18f0',
  characteristic: '2af1',
  properties: {Write: 'Write'},
};
const NOTIFY_CHARACTERISTIC = {
  service: '18f0',
  characteristic: '2af0',
  properties: {Notify: 'Notify'},
};

let subscription;

beforeEach(() => {
  jest.useFakeTimers();
  jest.replaceProperty(Platform, 'OS', 'android');
  subscription = {remove: jest.fn()};
  Object.assign(BleManager, {
    connect: jest.fn().mockResolvedValue(),
    disconnect: jest.fn().mockResolvedValue(),
    retrieveServices: jest.fn().mockResolvedValue({
      characteristics: [NOTIFY_CHARACTERISTIC, WRITE_CHARACTERISTIC],
    }),
    startNotification: jest.fn().mockResolvedValue(),
    requestMTU: jest.fn().mockResolvedValue(23),
    getMaximumWriteValueLengthForWithoutResponse: jest.fn(),
    write: jest.fn().mockResolvedValue(),
    writeWithoutResponse: jest.fn().mockResolvedValue(),
    scan: jest.fn().mockResolvedValue(),
    stopScan: jest.fn().mockResolvedValue(),
    onDidUpdateValueForCharacteristic: jest.fn(() => subscription),
    onDiscoverPeripheral: jest.fn(() => subscription),
  });
});

function buildBytes(byteCount) {
  return Uint8Array.from({length: byteCount}, (_value, index) => index);
}

/** Returns the chunks that have reached `write` after one second. */
async function writeBytes(byteCount, write = BleManager.write) {
  const connection = await connectBle(PERIPHERAL_ID, jest.fn());
  connection.write(buildBytes(byteCount));
  await jest.advanceTimersByTimeAsync(1_000);
  return write.mock.calls.map(([, , , chunk]) => chunk);
}

async function measureChunks(byteCount) {
  return (await writeBytes(byteCount)).map(chunk => chunk.length);
}

describe('chunking', () => {
  test('writes 20 bytes at a time at MTU 23', async () => {
    expect(await measureChunks(45)).toEqual([20, 20, 5]);
  });

  test('keeps every byte in order', async () => {
    expect((await writeBytes(45)).flat()).toEqual([...buildBytes(45)]);
  });

  test('writes at most 100 bytes at a large MTU', async () => {
    BleManager.requestMTU.mockResolvedValue(517);

    expect(await measureChunks(150)).toEqual([100, 50]);
  });

  test('writes 20 bytes at a time if the MTU is unknown', async () => {
    BleManager.requestMTU.mockRejectedValue('Request MTU failed');

    expect(await measureChunks(30)).toEqual([20, 10]);
  });

  test('uses the maximum write length on iOS', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    BleManager.getMaximumWriteValueLengthForWithoutResponse.mockResolvedValue(
      64,
    );

    expect(await measureChunks(70)).toEqual([64, 6]);
  });

  test('waits for each chunk before it writes the next', async () => {
    BleManager.write.mockReturnValue(new Promise(() => {}));

    expect(await measureChunks(45)).toEqual([20]);
  });
});

test('writes without response if the characteristic allows nothing else', async () => {
  const properties = {WriteWithoutResponse: 'WriteWithoutResponse'};
  BleManager.retrieveServices.mockResolvedValue({
    characteristics: [{...WRITE_CHARACTERISTIC, properties}],
  });

  expect(await writeBytes(45, BleManager.writeWithoutResponse)).toHaveLength(3);
});

test('passes on the notifications of its own printer only', async () => {
  const onData = jest.fn();
  await connectBle(PERIPHERAL_ID, onData);
  const [emitValue] =
    BleManager.onDidUpdateValueForCharacteristic.mock.lastCall;

  emitValue({peripheral: 'other', value: [0x72]});
  emitValue({peripheral: PERIPHERAL_ID, value: [0x12]});

  expect(onData.mock.calls).toEqual([[Uint8Array.of(0x12)]]);
});

test('a device without a printer service is unsupported', async () => {
  BleManager.retrieveServices.mockResolvedValue({characteristics: []});

  await expect(connectBle(PERIPHERAL_ID, jest.fn())).rejects.toMatchObject({
    code: 'unsupported',
  });
});

test('a connection that times out is cancelled and its listener removed', async () => {
  BleManager.connect.mockReturnValue(new Promise(() => {}));

  const result = connectBle(PERIPHERAL_ID, jest.fn()).catch(
    error => error.message,
  );
  await jest.advanceTimersByTimeAsync(BLUETOOTH_TIMEOUT_MS);

  expect(await result).toContain('timeoutMs');
  expect(BleManager.disconnect).toHaveBeenCalledWith(PERIPHERAL_ID);
  expect(subscription.remove).toHaveBeenCalled();
});

test('a scan reports only named devices', () => {
  const onFound = jest.fn();
  discoverBlePrinters(onFound, new AbortController().signal);
  const [emitPeripheral] = BleManager.onDiscoverPeripheral.mock.lastCall;

  emitPeripheral({id: 'unnamed', advertising: {}});
  emitPeripheral({id: PERIPHERAL_ID, advertising: {localName: 'MPT-II'}});

  expect(onFound.mock.calls).toEqual([
    [{transport: 'ble', address: PERIPHERAL_ID, name: 'MPT-II'}],
  ]);
});

test('aborting a scan stops it', async () => {
  const controller = new AbortController();
  const scan = discoverBlePrinters(jest.fn(), controller.signal);
  await jest.advanceTimersByTimeAsync(0);

  controller.abort();
  await scan;

  expect(BleManager.stopScan).toHaveBeenCalled();
  expect(subscription.remove).toHaveBeenCalled();
});
