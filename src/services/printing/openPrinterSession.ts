import type {
  PrinterConnection,
  PrinterTarget,
  ReceiptPrinter,
  ReportedStatus,
} from '../../types/printing';
import {withTimeout} from '../../utils/timers';
import {COMMANDS, STATUS_BITS, STATUS_QUERIES} from './escPos';

const STATUS_TIMEOUT_MS = 600;

export interface PrinterSession extends PrinterConnection {
  /** Never rejects: a printer that does not answer is `unknown`, not failed. */
  readStatus(): Promise<ReportedStatus>;
}

function isStatusByte(byte: number): boolean {
  return (byte & STATUS_BITS.fixedMask) === STATUS_BITS.fixedValue;
}

function decodeStatus(paperByte: number, coverByte: number): ReportedStatus {
  // An open cover lifts the paper off its sensor, so the cover is the more useful cause.
  if (coverByte & STATUS_BITS.coverOpen) {
    return 'cover_open';
  }
  if (paperByte & STATUS_BITS.paperOut) {
    return 'paper_out';
  }
  return paperByte & STATUS_BITS.paperLow ? 'paper_low' : 'connected';
}

/** Opens a connection that can also ask the printer for its status. */
export async function openPrinterSession(
  printer: ReceiptPrinter,
  target: PrinterTarget,
): Promise<PrinterSession> {
  let resolveQuery: ((byte: number) => void) | undefined;
  const connection = await printer.connect(target, bytes => {
    const statusByte = bytes.find(isStatusByte);
    if (statusByte !== undefined) {
      resolveQuery?.(statusByte);
    }
  });

  async function queryStatusByte(query: number): Promise<number | null> {
    const answer = new Promise<number>(resolve => {
      resolveQuery = resolve;
    });
    try {
      await connection.write(Uint8Array.of(...COMMANDS.queryStatus, query));
      return await withTimeout(answer, STATUS_TIMEOUT_MS);
    } catch {
      return null;
    }
  }

  return {
    write: bytes => connection.write(bytes),
    close: () => connection.close(),
    async readStatus() {
      const paperByte = await queryStatusByte(STATUS_QUERIES.paper);
      if (paperByte === null) {
        return 'unknown';
      }
      const coverByte = await queryStatusByte(STATUS_QUERIES.cover);
      return decodeStatus(paperByte, coverByte ?? 0);
    },
  };
}
