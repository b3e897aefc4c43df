import type {AxiosResponse, InternalAxiosRequestConfig} from 'axios';
import {createFaultyNetwork, type NetworkMode} from '../../dev/faultyNetwork';
import {ApiError} from '../../src/api/errors';
import type {
  SocketConnection,
  SocketHandlers,
} from '../../src/types/dependencies';
import type {InMemoryServer} from './InMemoryServer';
import {buildHttpError, buildResponse, type Interceptor} from './interceptors';

export const API_BASE_URL = 'http://stallbook.test';

const BUSINESS_ID_PATTERN = /\/businesses\/([^/]+)/;

interface Interception {
  requestLinePrefix: string;
  interceptor: Interceptor;
}

/** One device's connection to an `InMemoryServer`. */
export class FakeNetwork {
  /** Every request that left the device, such as "POST /sales". */
  readonly requestLines: string[] = [];
  /** A `refused` socket closes at its next event; a `half_open` one delivers nothing. */
  socketMode: 'normal' | 'refused' | 'half_open' = 'normal';
  /** The value for `AppDependencies.network`. */
  readonly adapter = createFaultyNetwork({
    httpAdapter: config => this.sendRequest(config),
    openSocket: (url, handlers) => this.openSocket(url, handlers),
    subscribe: () => () => undefined,
  });
  private readonly interceptions = new Set<Interception>();

  constructor(private readonly server: InMemoryServer) {}

  setMode(mode: NetworkMode): void {
    this.adapter.modeStore.setState(mode);
  }

  /** Intercepts matching requests until the returned function is called. '' matches all. */
  interceptRequests(
    requestLinePrefix: string,
    interceptor: Interceptor,
  ): () => void {
    const interception = {requestLinePrefix, interceptor};
    this.interceptions.add(interception);
    return () => this.interceptions.delete(interception);
  }

  interceptNextRequest(
    requestLinePrefix: string,
    interceptor: Interceptor,
  ): void {
    const stopIntercepting = this.interceptRequests(
      requestLinePrefix,
      (config, forwardRequest) => {
        stopIntercepting();
        return interceptor(config, forwardRequest);
      },
    );
  }

  countRequests(requestLinePrefix: string): number {
    return this.requestLines.filter(line => line.startsWith(requestLinePrefix))
      .length;
  }

  private sendRequest(
    config: InternalAxiosRequestConfig,
  ): Promise<AxiosResponse> {
    const url = new URL(config.url ?? '');
    const method = String(config.method).toUpperCase();
    const requestLine = `${method} ${url.pathname}`;
    this.requestLines.push(requestLine);

    const forwardRequest = async () => {
      try {
        const body = this.server.handleRequest({
          method,
          url,
          body: config.data && JSON.parse(config.data),
          accessToken: String(config.headers.Authorization).replace(
            'Bearer ',
            '',
          ),
          businessId:
            BUSINESS_ID_PATTERN.exec(url.pathname)?.[1] ??
            config.headers['X-Business-Id'],
        });
        return buildResponse(config, body);
      } catch (error) {
        throw error instanceof ApiError ? buildHttpError(config, error) : error;
      }
    };
    const interception = [...this.interceptions].find(({requestLinePrefix}) =>
      requestLine.startsWith(requestLinePrefix),
    );
    return (
      interception?.interceptor(config, forwardRequest) ?? forwardRequest()
    );
  }

  private openSocket(url: string, handlers: SocketHandlers): SocketConnection {
    const businessId = BUSINESS_ID_PATTERN.exec(url)?.[1] ?? '';
    let accessToken = '';
    let isOpen = true;

    const dispatchEvent = async (handleEvent: () => void) => {
      await Promise.resolve();
      if (isOpen && this.socketMode === 'refused') {
        handlers.onClose();
      } else if (isOpen && this.socketMode === 'normal') {
        handleEvent();
      }
    };
    const sendVersion = () => {
      try {
        const {version} = this.server.runAsMember(
          businessId,
          accessToken,
          ({business}) => business,
        );
        dispatchEvent(() => handlers.onMessage(JSON.stringify({version})));
      } catch {
        dispatchEvent(handlers.onClose);
      }
    };

    dispatchEvent(handlers.onOpen);
    return {
      send: data => {
        accessToken = JSON.parse(data).accessToken;
        this.server.commitListeners.add(sendVersion);
        sendVersion();
      },
      close: () => {
        isOpen = false;
        this.server.commitListeners.delete(sendVersion);
      },
    };
  }
}
