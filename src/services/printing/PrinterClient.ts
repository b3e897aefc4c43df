import type {PrintStore} from '../../store/printStore';
import type {
  PrintErrorCode,
  PrinterStatus,
  PrinterTarget,
  ReceiptPrinter,
} from '../../types/printing';
import {createMutex} from '../../utils/createMutex';
import {sleep} from '../../utils/timers';
import {openPrinterSession, type PrinterSession} from './openPrinterSession';
import {getConnectionErrorCode} from './PrinterConnectionError';

const RECONNECT_DELAY_MS = 300;

/** Null on success. */
type Outcome = PrintErrorCode | null;

/**
 * Talks to the printer over one connection at a time, and keeps the store's status current. Each
 * connection is closed at once, because some printers accept only one and devices share them.
 */
export class PrinterClient {
  private readonly runExclusive = createMutex();

  constructor(
    private readonly printer: ReceiptPrinter,
    private readonly store: PrintStore,
  ) {}

  async checkStatus(target: PrinterTarget): Promise<void> {
    await this.runSession(target, session => this.findFault(target, session));
  }

  printReceipt(
    target: PrinterTarget,
    bytes: Uint8Array,
    copies: number,
  ): Promise<Outcome> {
    return this.runSession(target, async session => {
      let fault = await this.findFault(target, session);
      for (let copyIndex = 0; copyIndex < copies && !fault; copyIndex += 1) {
        await session.write(bytes);
        fault = await this.findFault(target, session);
      }
      return fault;
    });
  }

  private runSession(
    target: PrinterTarget,
    task: (session: PrinterSession) => Promise<Outcome>,
  ): Promise<Outcome> {
    return this.runExclusive(async () => {
      let session: PrinterSession | undefined;
      try {
        session = await this.connectWithRetry(target);
        return await task(session);
      } catch (error) {
        const code = getConnectionErrorCode(error);
        this.setStatus(target, code);
        return session ? 'interrupted' : code;
      } finally {
        await session?.close();
      }
    });
  }

  /** Only connecting is retried, because repeating a write could print a receipt twice. */
  private async connectWithRetry(
    target: PrinterTarget,
  ): Promise<PrinterSession> {
    try {
      return await openPrinterSession(this.printer, target);
    } catch (error) {
      if (getConnectionErrorCode(error) !== 'unreachable') {
        throw error;
      }
      await sleep(RECONNECT_DELAY_MS);
      return openPrinterSession(this.printer, target);
    }
  }

  private async findFault(
    target: PrinterTarget,
    session: PrinterSession,
  ): Promise<Outcome> {
    const status = await session.readStatus();
    this.setStatus(target, status);
    return status === 'paper_out' || status === 'cover_open' ? status : null;
  }

  private setStatus(target: PrinterTarget, status: PrinterStatus): void {
    // The user may have chosen another printer while this one was being contacted.
    if (this.store.getState().settings.target === target) {
      this.store.setState({status});
    }
  }
}
