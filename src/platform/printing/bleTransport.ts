import {Platform} from 'react-native';
import BleManager, {
  BleScanMode,
  type Characteristic,
} from 'react-native-ble-manager';
import {PrinterConnectionError} from '../../services/printing/PrinterConnectionError';
import type {
  PrinterConnection,
  PrinterDataListener,
  PrinterTarget,
} from '../../types/printing';
import {sleep, withTimeout} from '../../utils/timers';
import {BLUETOOTH_TIMEOUT_MS} from './timeouts';

/** The write characteristic of each known printer service. The library reports UUIDs in this form. */
const WRITE_CHARACTERISTICS: Record<string, string> = {
  '18f0': '2af1',
  '49535343-fe7d-4ae5-8fa9-9fafd205e455':
    '49535343-8841-43f4-a8d4-ecbe34729bb3',
  'e7810a71-73ae-499d-8c15-faa9aef0c3f2':
    'bef8d6c9-9c21-4c9e-b632-bd58c1009f9f',
};

const SCAN_DURATION_MS = 8_000;
const ATT_HEADER_BYTE_COUNT = 3;
const DEFAULT_CHUNK_BYTE_COUNT = 20;
/** Some printers drop larger chunks, whatever MTU they agree to. */
const MAX_CHUNK_BYTE_COUNT = 100;
/** Paces writes that the printer does not acknowledge. */
const CHUNK_INTERVAL_MS = 20;

export async function discoverBlePrinters(
  onFound: (target: PrinterTarget) => void,
  signal: AbortSignal,
): Promise<void> {
  if (signal.aborted) {
    return;
  }
  // Many printers do not advertise their service, so every named device is listed.
  const subscription = BleManager.onDiscoverPeripheral(peripheral => {
    const name = peripheral.name || peripheral.advertising.localName;
    if (name) {
      onFound({transport: 'ble', address: peripheral.id, name});
    }
  });
  try {
    await withTimeout(
      BleManager.scan({scanMode: BleScanMode.LowLatency}),
      BLUETOOTH_TIMEOUT_MS,
    );
    await sleep(SCAN_DURATION_MS, signal);
  } finally {
    subscription.remove();
    await BleManager.stopScan();
  }
}

export async function connectBle(
  peripheralId: string,
  onData: PrinterDataListener,
): Promise<PrinterConnection> {
  const subscription = BleManager.onDidUpdateValueForCharacteristic(event => {
    if (event.peripheral.toLowerCase() === peripheralId.toLowerCase()) {
      onData(Uint8Array.from(event.value));
    }
  });

  /** Also cancels a pending connection, which iOS never times out. */
  async function close(): Promise<void> {
    subscription.remove();
    await withTimeout(
      BleManager.disconnect(peripheralId),
      BLUETOOTH_TIMEOUT_MS,
    ).catch(() => undefined);
  }

  try {
    await withTimeout(BleManager.connect(peripheralId), BLUETOOTH_TIMEOUT_MS);
    const write = await withTimeout(
      openWriter(peripheralId),
      BLUETOOTH_TIMEOUT_MS,
    );
    return {write, close};
  } catch (error) {
    await close();
    throw error;
  }
}

async function openWriter(
  peripheralId: string,
): Promise<PrinterConnection['write']> {
  const {characteristics = []} =
    await BleManager.retrieveServices(peripheralId);
  const writable = characteristics.find(
    ({service, characteristic}) =>
      WRITE_CHARACTERISTICS[service] === characteristic,
  );
  if (!writable) {
    throw new PrinterConnectionError('unsupported');
  }
  const notifying = characteristics.find(
    ({service, properties}) =>
      service === writable.service &&
      (properties.Notify || properties.Indicate),
  );
  if (notifying) {
    // Without notifications the printer still prints, and its status is unknown.
    await BleManager.startNotification(
      peripheralId,
      notifying.service,
      notifying.characteristic,
    ).catch(() => undefined);
  }
  const chunkByteCount = Math.min(
    await readMaxWriteByteCount(peripheralId).catch(
      () => DEFAULT_CHUNK_BYTE_COUNT,
    ),
    MAX_CHUNK_BYTE_COUNT,
  );
  return async bytes => {
    for (let offset = 0; offset < bytes.length; offset += chunkByteCount) {
      const chunk = Array.from(bytes.subarray(offset, offset + chunkByteCount));
      await withTimeout(
        writeChunk(peripheralId, writable, chunk),
        BLUETOOTH_TIMEOUT_MS,
      );
    }
  };
}

async function readMaxWriteByteCount(peripheralId: string): Promise<number> {
  if (Platform.OS === 'ios') {
    return BleManager.getMaximumWriteValueLengthForWithoutResponse(
      peripheralId,
    );
  }
  const mtu = await BleManager.requestMTU(
    peripheralId,
    MAX_CHUNK_BYTE_COUNT + ATT_HEADER_BYTE_COUNT,
  );
  return mtu - ATT_HEADER_BYTE_COUNT;
}

/** Passes the chunk's length, or the library would split it again at 20 bytes. */
async function writeChunk(
  peripheralId: string,
  {service, characteristic, properties}: Characteristic,
  chunk: number[],
): Promise<void> {
  if (properties.Write) {
    await BleManager.write(
      peripheralId,
      service,
      characteristic,
      chunk,
      chunk.length,
    );
  } else {
    await BleManager.writeWithoutResponse(
      peripheralId,
      service,
      characteristic,
      chunk,
      chunk.length,
    );
    await sleep(CHUNK_INTERVAL_MS);
  }
}
