// iOS offers Bluetooth Classic only to certified accessories, so its library is not linked there.
// Android uses classicTransport.android.ts.
import {PrinterConnectionError} from '../../services/printing/PrinterConnectionError';
import type {
  PrinterConnection,
  PrinterDataListener,
  PrinterTarget,
} from '../../types/printing';

export async function listPairedPrinters(): Promise<PrinterTarget[]> {
  return [];
}

export async function connectClassic(
  _address: string,
  _onData: PrinterDataListener,
): Promise<PrinterConnection> {
  throw new PrinterConnectionError('unsupported');
}
