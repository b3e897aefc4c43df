import {Buffer} from 'buffer';
import BluetoothClassic from 'react-native-bluetooth-classic';
import type {
  PrinterConnection,
  PrinterDataListener,
  PrinterTarget,
} from '../../types/printing';
import {sleep, withTimeout} from '../../utils/timers';
import {WRITE_TIMEOUT_MS} from './timeouts';

/** The library tries two kinds of socket, one after the other. */
const CONNECT_TIMEOUT_MS = 15_000;
/** A write resolves once it is buffered, and closing the socket discards the buffer. */
const DRAIN_DELAY_MS = 500;

/** A Classic printer needs its PIN, so the user pairs it in the system settings. */
export async function listPairedPrinters(): Promise<PrinterTarget[]> {
  const devices = await BluetoothClassic.getBondedDevices();
  return devices
    .filter(device => device.type !== 'LOW_ENERGY')
    .map(({address, name}) => ({transport: 'classic', address, name}));
}

export async function connectClassic(
  address: string,
  onData: PrinterDataListener,
): Promise<PrinterConnection> {
  await openSocket(address);
  const subscription = BluetoothClassic.onDeviceRead(address, ({data}) =>
    onData(Buffer.from(data, 'base64')),
  );
  return {
    async write(bytes) {
      const message = Buffer.from(bytes).toString('base64');
      await withTimeout(
        BluetoothClassic.writeToDevice(address, message, 'base64'),
        WRITE_TIMEOUT_MS,
      );
    },
    async close() {
      subscription.remove();
      await sleep(DRAIN_DELAY_MS);
      await closeSocket(address);
    },
  };
}

async function openSocket(address: string): Promise<void> {
  const attempt = BluetoothClassic.connectToDevice(address, {
    connectionType: 'binary',
  });
  try {
    await withTimeout(attempt, CONNECT_TIMEOUT_MS);
  } catch (error) {
    // An attempt cannot be cancelled, and a late success would lock other devices out.
    attempt.then(
      () => closeSocket(address),
      () => undefined,
    );
    throw error;
  }
  // `onDeviceRead` throws a native exception if the printer has already disconnected.
  if (!(await BluetoothClassic.isDeviceConnected(address))) {
    throw new Error(`Printer at address=${address} closed the connection`);
  }
}

async function closeSocket(address: string): Promise<void> {
  // The library rejects if the printer has already disconnected.
  await BluetoothClassic.disconnectFromDevice(address).catch(() => undefined);
}
