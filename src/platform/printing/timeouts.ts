export const TCP_CONNECT_TIMEOUT_MS = 3_000;
export const BLUETOOTH_TIMEOUT_MS = 8_000;
/** A printer accepts a long document only as fast as it prints. */
export const WRITE_TIMEOUT_MS = 60_000;
