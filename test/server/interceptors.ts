import {
  AxiosError,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';
import type {ApiError} from '../../src/api/errors';
import {createApiError} from './errors';

/** Handles a request in place of the network. `forwardRequest` delivers it to the server. */
export type Interceptor = (
  config: InternalAxiosRequestConfig,
  forwardRequest: () => Promise<AxiosResponse>,
) => Promise<AxiosResponse>;

export function buildResponse(
  config: InternalAxiosRequestConfig,
  body: unknown,
): AxiosResponse {
  return {
    config,
    status: body === undefined ? 204 : 200,
    statusText: '',
    headers: {'x-request-id': 'in-memory'},
    data: JSON.stringify(body) ?? '',
  };
}

export function buildHttpError(
  config: InternalAxiosRequestConfig,
  {status, code, message, details}: ApiError,
): AxiosError {
  const response = {...buildResponse(config, {code, message, details}), status};
  return new AxiosError(
    message,
    AxiosError.ERR_BAD_RESPONSE,
    config,
    null,
    response,
  );
}

export function respondWith(body: unknown): Interceptor {
  return async config => buildResponse(config, body);
}

export function respondWithError(
  ...parameters: Parameters<typeof createApiError>
): Interceptor {
  return config =>
    Promise.reject(buildHttpError(config, createApiError(...parameters)));
}

export const respondWithPortalPage: Interceptor = async config => ({
  config,
  status: 200,
  statusText: 'OK',
  headers: {'content-type': 'text/html'},
  data: '<html><body>Sign in to the market Wi-Fi</body></html>',
});

export const dropRequest: Interceptor = config =>
  Promise.reject(
    new AxiosError('Network Error', AxiosError.ERR_NETWORK, config),
  );

export const dropResponse: Interceptor = async (config, forwardRequest) => {
  await forwardRequest().catch(() => undefined);
  return dropRequest(config, forwardRequest);
};

/** Fails when the request's own timeout has passed. */
export const exceedTimeout: Interceptor = async config => {
  await new Promise<void>(resolve => setTimeout(resolve, config.timeout));
  throw new AxiosError(
    `timeout=${config.timeout} exceeded`,
    AxiosError.ECONNABORTED,
    config,
  );
};

export function delayResponse(delayMs: number): Interceptor {
  return (_config, forwardRequest) =>
    forwardRequest().finally(
      () => new Promise<void>(resolve => setTimeout(resolve, delayMs)),
    );
}
