import type {ErrorCode, ErrorResponse} from './generated';

/** The API answered with one of its typed errors. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: ErrorCode;
  readonly details: ErrorResponse['details'];

  constructor(status: number, body: ErrorResponse) {
    super(body.message);
    this.name = 'ApiError';
    this.status = status;
    this.code = body.code;
    this.details = body.details;
  }
}

/** No answer came from the API, so a write may or may not have been committed. */
export class ConnectionError extends Error {
  name = 'ConnectionError';
}

export function hasErrorCode(
  error: unknown,
  code: ErrorCode,
): error is ApiError {
  return error instanceof ApiError && error.code === code;
}

/** True if the server certainly changed nothing, and the same request would be refused again. */
export function isRefusal(error: unknown): error is ApiError {
  return (
    error instanceof ApiError &&
    error.status < 500 &&
    ![401, 429].includes(error.status)
  );
}

/** True if the request that failed with `error` may have been committed. */
export function mayHaveCommitted(error: unknown): boolean {
  return (
    error instanceof ConnectionError ||
    (error instanceof ApiError && error.status >= 500)
  );
}

export function getRetryAfterSeconds(error: unknown): number {
  return hasErrorCode(error, 'rate_limited')
    ? Number(error.details.retryAfterSeconds ?? 0)
    : 0;
}
