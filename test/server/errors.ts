import {ApiError} from '../../src/api/errors';
import type {ErrorCode, ErrorResponse} from '../../src/api/generated';

const CONFLICT_STATUS = 409;

const STATUS_BY_CODE: Partial<Record<ErrorCode, number>> = {
  invalid_code: 400,
  invalid_token: 401,
  not_a_member: 403,
  owner_required: 403,
  not_found: 404,
  method_not_allowed: 405,
  payload_too_large: 413,
  validation_failed: 422,
  rate_limited: 429,
  internal_error: 500,
  code_delivery_failed: 502,
  sms_not_configured: 503,
  database_unavailable: 503,
};

export function createApiError(
  code: ErrorCode,
  details: ErrorResponse['details'] = {},
): ApiError {
  const status = STATUS_BY_CODE[code] ?? CONFLICT_STATUS;
  return new ApiError(status, {code, message: `code=${code}`, details});
}
