import {
  answerStatusQuery,
  decodeReceipt,
  isStatusQuery,
} from '../dev/printer/emulateEscPos';
import {PrinterConnectionError} from '../src/services/printing/PrinterConnectionError';
import type {
  ConnectionErrorCode,
  PrinterConnection,
  PrinterDataListener,
  PrinterTarget,
  ReceiptPrinter,
  ReportedStatus,
} from '../src/types/printing';

export const FAKE_PRINTER_TARGET: PrinterTarget = {
  transport: 'ble',
  address: 'fake-printer',
  name: 'Fake printer',
};

/** Records the bytes of each receipt. A test scripts it by setting its fields. */
export class FakePrinter implements ReceiptPrinter {
  readonly receipts: Uint8Array[] = [];
  status: ReportedStatus = 'connected';
  /** Fails every scan and connection while it is set. */
  connectionError: ConnectionErrorCode | null = null;
  /** Runs before a receipt is recorded. It can change `status`, reject, or stay pending. */
  onReceipt: (receiptIndex: number) => void | Promise<void> = () => {};
  connectCount = 0;
  openConnectionCount = 0;

  async discover(onFound: (target: PrinterTarget) => void): Promise<void> {
    this.throwIfFailing();
    onFound(FAKE_PRINTER_TARGET);
  }

  async connect(
    _target: PrinterTarget,
    onData: PrinterDataListener,
  ): Promise<PrinterConnection> {
    this.connectCount += 1;
    this.throwIfFailing();
    this.openConnectionCount += 1;
    return {
      write: async bytes => {
        if (isStatusQuery(bytes)) {
          onData(answerStatusQuery(bytes, this.status));
        } else {
          await this.onReceipt(this.receipts.length);
          this.receipts.push(bytes);
        }
      },
      close: async () => {
        this.openConnectionCount -= 1;
      },
    };
  }

  getReceiptTexts(): string[] {
    return this.receipts.map(bytes =>
      decodeReceipt(bytes)
        .map(line => line.text)
        .join('\n'),
    );
  }

  private throwIfFailing(): void {
    if (this.connectionError) {
      throw new PrinterConnectionError(this.connectionError);
    }
  }
}
