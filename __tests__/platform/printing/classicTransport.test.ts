import BluetoothClassic from 'react-native-bluetooth-classic';
import {
  connectClassic,
  listPairedPrinters,
} from '../../../src/platform/printing/classicTransport.android';
import {sleep} from '../../../src/utils/timers';

jest.mock('react-native-bluetooth-classic', () => ({}));

const ADDRESS = 'DC:0D:30:00:00:01';

beforeEach(() => {
  jest.useFakeTimers();
  Object.assign(BluetoothClassic, {
    getBondedDevices: jest.fn(),
    connectToDevice: jest.fn().mockResolvedValue({}),
    isDeviceConnected: jest.fn().mockResolvedValue(true),
    writeToDevice: jest.fn().mockResolvedValue(true),
    disconnectFromDevice: jest.fn().mockResolvedValue(true),
    onDeviceRead: jest.fn(() => ({remove: jest.fn()})),
  });
});

test('lists the paired devices that support Bluetooth Classic', async () => {
  BluetoothClassic.getBondedDevices.mockResolvedValue([
    {address: ADDRESS, name: 'XP-58', type: 'DUAL'},
    {address: 'other', name: 'Watch', type: 'LOW_ENERGY'},
  ]);

  expect(await listPairedPrinters()).toEqual([
    {transport: 'classic', address: ADDRESS, name: 'XP-58'},
  ]);
});

test('writes GBK bytes unchanged', async () => {
  const connection = await connectClassic(ADDRESS, jest.fn());

  await connection.write(Uint8Array.of(0xd5, 0xc5, 0xc8, 0xfd));

  expect(BluetoothClassic.writeToDevice).toHaveBeenCalledWith(
    ADDRESS,
    '1cXI/Q==',
    'base64',
  );
});

test("decodes the library's base64 with its trailing line feed", async () => {
  const onData = jest.fn();
  await connectClassic(ADDRESS, onData);
  const [, emitData] = BluetoothClassic.onDeviceRead.mock.lastCall;

  emitData({data: 'Eg==\n'});

  expect([...onData.mock.lastCall[0]]).toEqual([0x12]);
});

test('closing succeeds when the printer has already disconnected', async () => {
  BluetoothClassic.disconnectFromDevice.mockRejectedValue(
    new Error('Not connected'),
  );
  const connection = await connectClassic(ADDRESS, jest.fn());

  const result = connection.close();
  await jest.runAllTimersAsync();

  await expect(result).resolves.toBeUndefined();
});

test('a connection that succeeds after its timeout is closed', async () => {
  BluetoothClassic.connectToDevice.mockReturnValue(sleep(60_000));

  const result = connectClassic(ADDRESS, jest.fn()).catch(
    error => error.message,
  );
  await jest.runAllTimersAsync();

  expect(await result).toContain('timeoutMs');
  expect(BluetoothClassic.disconnectFromDevice).toHaveBeenCalledWith(ADDRESS);
});
