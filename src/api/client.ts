import axios, {
  isAxiosError,
  type AxiosAdapter,
  type AxiosInstance,
  type AxiosResponse,
} from 'axios';
import axiosRetry, {isRetryableError} from 'axios-retry';
import {Buffer} from 'buffer';
import {REQUEST_TIMEOUT_MS} from '../constants/limits';
import {ApiError, ConnectionError} from './errors';
import {StallbookApi, type ErrorResponse} from './generated';
import {createClient} from './generated/client';

const GET_RETRY_COUNT = 2;
const GET_RETRY_DELAY_MS = 150;

export interface TokenSource {
  getAccessToken(): string;
  /** Resolves once `getAccessToken` returns a newer token than `refusedToken`. */
  refreshAccessToken(refusedToken: string): Promise<void>;
}

interface ApiOptions {
  baseUrl: string;
  httpAdapter: AxiosAdapter;
  tokens?: TokenSource;
  businessId?: string;
}

/** Every method of the returned client rejects with `ApiError` or `ConnectionError`. */
export function createApi({
  baseUrl,
  httpAdapter,
  tokens,
  businessId,
}: ApiOptions): StallbookApi {
  const http = axios.create({
    baseURL: baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    adapter: tokens
      ? createAuthorizingAdapter(httpAdapter, tokens)
      : httpAdapter,
    headers: businessId ? {'X-Business-Id': businessId} : {},
  });
  addGetRetries(http);
  http.interceptors.response.use(rejectForeignResponse, throwTypedError);
  return new StallbookApi({
    client: createClient({axios: http, throwOnError: true}),
  });
}

function createAuthorizingAdapter(
  send: AxiosAdapter,
  tokens: TokenSource,
): AxiosAdapter {
  return async config => {
    const sendWithToken = (token: string): Promise<AxiosResponse> => {
      config.headers.set('Authorization', `Bearer ${token}`);
      return send(config);
    };
    const token = tokens.getAccessToken();
    try {
      return await sendWithToken(token);
    } catch (error) {
      if (!isAxiosError(error) || error.response?.status !== 401) {
        throw error;
      }
      await tokens.refreshAccessToken(token);
      return sendWithToken(tokens.getAccessToken());
    }
  };
}

/** Writes are not retried here, because the sync loop owns their order. */
function addGetRetries(http: AxiosInstance): void {
  axiosRetry(http, {
    retries: GET_RETRY_COUNT,
    retryDelay: retryCount => retryCount * GET_RETRY_DELAY_MS,
    retryCondition: error =>
      error.config?.method === 'get' && isRetryableError(error),
  });
}

/** A captive portal answers any request with its own page and status 200. */
function rejectForeignResponse(response: AxiosResponse): AxiosResponse {
  const isEmptyOrParsed = !response.data || typeof response.data === 'object';
  if (!response.headers['x-request-id'] || !isEmptyOrParsed) {
    throw new ConnectionError(
      `Response with status=${response.status} is not from the API`,
    );
  }
  return response;
}

function throwTypedError(error: unknown): never {
  if (!isAxiosError(error)) {
    throw error;
  }
  const body = parseErrorBody(error.response?.data);
  throw error.response && body
    ? new ApiError(error.response.status, body)
    : new ConnectionError(error.message);
}

function parseErrorBody(data: unknown): ErrorResponse | null {
  const body = data instanceof ArrayBuffer ? parseJsonBytes(data) : data;
  const isErrorResponse =
    typeof body === 'object' &&
    body !== null &&
    'code' in body &&
    'message' in body &&
    'details' in body;
  return isErrorResponse ? (body as ErrorResponse) : null;
}

/** A refused download has its JSON error in the requested binary response type. */
function parseJsonBytes(bytes: ArrayBuffer): unknown {
  try {
    return JSON.parse(Buffer.from(bytes).toString());
  } catch {
    return null;
  }
}
