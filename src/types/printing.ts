import type {DisplayRecord} from './ledger';
import type {ReceiptDocument} from './receipt';

export interface PrinterTarget {
  transport: 'tcp' | 'ble' | 'classic';
  /** `host:port` for TCP; the system's device id for Bluetooth. */
  address: string;
  name: string;
}

export interface PrinterConnection {
  write(bytes: Uint8Array): Promise<void>;
  /** Never rejects. */
  close(): Promise<void>;
}

export type PrinterDataListener = (bytes: Uint8Array) => void;

/** Each method requests the permission that it needs, and rejects with `PrinterConnectionError` for a known cause. */
export interface ReceiptPrinter {
  /** Reports nearby printers, possibly more than once, until the scan ends or `signal` aborts. */
  discover(
    onFound: (target: PrinterTarget) => void,
    signal: AbortSignal,
  ): Promise<void>;
  connect(
    target: PrinterTarget,
    onData: PrinterDataListener,
  ): Promise<PrinterConnection>;
}

/** What a printer says about itself. Many never answer, which is `unknown`. */
export type ReportedStatus =
  'connected' | 'paper_low' | 'paper_out' | 'cover_open' | 'unknown';

export type ConnectionErrorCode =
  | 'unreachable'
  | 'bluetooth_off'
  | 'bluetooth_denied'
  | 'local_network_denied'
  | 'unsupported';

export type PrinterStatus = ReportedStatus | ConnectionErrorCode;

export type PrintErrorCode =
  | ConnectionErrorCode
  | 'paper_out'
  | 'cover_open'
  | 'no_printer'
  | 'interrupted'
  | 'job_not_stored'
  | 'event_not_stored';

/** Characters per line: 32 on 58 mm paper, and 48 or 42 on 80 mm. */
type ColumnCount = 32 | 42 | 48;

/** Belongs to the device, whichever user and business is open. */
export interface PrintSettings {
  target: PrinterTarget | null;
  columnCount: ColumnCount;
  copies: number;
  /** The print toggle of the record forms. */
  isPrintEnabled: boolean;
}

export type PrintContent =
  | {type: 'record'; record: DisplayRecord; isReprint: boolean}
  | {type: 'document'; title: string; document: ReceiptDocument};

export interface PrintJob {
  /** Time-ordered, so sorting by id gives the print order. */
  id: string;
  /** Shared by the jobs that were queued together. */
  batchId: string;
  /** Milliseconds since the Unix epoch. */
  createdAt: number;
  content: PrintContent;
  copies: number;
  state: 'queued' | 'printing' | 'done' | 'failed';
  /** Why the job failed. A done job can have `event_not_stored`. */
  error: PrintErrorCode | null;
  /** True after a retry or a restart, when the record may have changed since it was queued. */
  isStale: boolean;
}
