import {createStore, type StoreApi} from 'zustand/vanilla';
import {PrinterConnectionError} from '../../src/services/printing/PrinterConnectionError';
import {countColumns} from '../../src/services/printing/receiptText';
import {JsonStorage} from '../../src/storage/JsonStorage';
import {storageKeys} from '../../src/storage/keys';
import {DEFAULT_PRINT_SETTINGS} from '../../src/storage/printStorage';
import type {KeyValueStorage} from '../../src/types/dependencies';
import type {
  PrinterConnection,
  PrinterDataListener,
  PrinterTarget,
  ReceiptPrinter,
} from '../../src/types/printing';
import type {ReceiptLine} from '../../src/types/receipt';
import {sleep} from '../../src/utils/timers';
import {answerStatusQuery, decodeReceipt, isStatusQuery} from './emulateEscPos';

const PRINT_DURATION_MS = 400;
const MAX_PRINTOUT_COUNT = 12;

const DEV_TARGET: PrinterTarget = {
  transport: 'ble',
  address: 'dev-printer',
  name: 'Dev panel printer',
};

export type DevPrinterMode =
  'connected' | 'unreachable' | 'paper_out' | 'bluetooth_denied';

interface Printout {
  id: number;
  lines: ReceiptLine[];
  columnCount: number;
}

interface DevPrinterState {
  mode: DevPrinterMode;
  /** Newest first. */
  printouts: Printout[];
}

export interface DevPrinter extends ReceiptPrinter {
  store: StoreApi<DevPrinterState>;
}

/** Adds a printer that prints to the dev panel to those that `devicePrinter` can reach. */
export function createDevPrinter(devicePrinter?: ReceiptPrinter): DevPrinter {
  const store = createStore<DevPrinterState>(() => ({
    mode: 'connected',
    printouts: [],
  }));

  function addPrintout(lines: ReceiptLine[]): void {
    const {printouts} = store.getState();
    const printout = {
      id: (printouts[0]?.id ?? 0) + 1,
      lines,
      // The bytes do not state the paper width, but a divider spans it.
      columnCount: Math.max(...lines.map(line => countColumns(line.text))),
    };
    store.setState({
      printouts: [printout, ...printouts].slice(0, MAX_PRINTOUT_COUNT),
    });
  }

  function openConnection(onData: PrinterDataListener): PrinterConnection {
    const {mode} = store.getState();
    if (mode === 'unreachable' || mode === 'bluetooth_denied') {
      throw new PrinterConnectionError(mode);
    }
    return {
      async write(bytes) {
        if (isStatusQuery(bytes)) {
          onData(answerStatusQuery(bytes, mode));
        } else {
          await sleep(PRINT_DURATION_MS);
          addPrintout(decodeReceipt(bytes));
        }
      },
      async close() {},
    };
  }

  return {
    store,
    async discover(onFound, signal) {
      const {mode} = store.getState();
      if (mode === 'bluetooth_denied') {
        throw new PrinterConnectionError(mode);
      }
      if (mode !== 'unreachable') {
        onFound(DEV_TARGET);
      }
      await devicePrinter?.discover(onFound, signal);
    },
    async connect(target, onData) {
      if (target.address === DEV_TARGET.address) {
        return openConnection(onData);
      }
      if (!devicePrinter) {
        throw new PrinterConnectionError('unreachable');
      }
      return devicePrinter.connect(target, onData);
    },
  };
}

/** Chooses the dev printer on first start, so that the preview prints without any setup. */
export async function preselectDevPrinter(
  keyValueStorage: KeyValueStorage,
): Promise<void> {
  const storage = await JsonStorage.open(keyValueStorage);
  if ((await storage.read(storageKeys.printSettings)) === null) {
    await storage.write({
      [storageKeys.printSettings]: {
        ...DEFAULT_PRINT_SETTINGS,
        target: DEV_TARGET,
      },
    });
  }
}
