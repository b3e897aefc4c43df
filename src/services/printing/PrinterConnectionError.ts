import type {ConnectionErrorCode} from '../../types/printing';

/** A scan or a connection failed before any byte was sent. */
export class PrinterConnectionError extends Error {
  readonly code: ConnectionErrorCode;

  constructor(code: ConnectionErrorCode) {
    super(`Printer connection failed with code=${code}`);
    this.name = 'PrinterConnectionError';
    this.code = code;
  }
}

/** Any error of a native library that a transport could not classify is `unreachable`. */
export function getConnectionErrorCode(error: unknown): ConnectionErrorCode {
  return error instanceof PrinterConnectionError ? error.code : 'unreachable';
}
