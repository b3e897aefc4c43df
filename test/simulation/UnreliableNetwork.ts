import {
  isAxiosError,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';
import {randomUUID} from 'node:crypto';
import {setTimeout as sleep} from 'node:timers/promises';
import {openWebSocket} from '../../src/api/openWebSocket';
import type {
  SocketConnection,
  SocketHandlers,
} from '../../src/types/dependencies';
import {
  dropRequest,
  dropResponse,
  respondWithError,
  respondWithPortalPage,
} from '../server/interceptors';
import {sendHttpRequest} from './devServer';
import type {Faults} from './Faults';
import type {Observations} from './Observations';

const MAX_DELIVERY_DELAY_MS = 1_000;

/** One device's connection to the real server. */
export class UnreliableNetwork {
  isOffline = false;
  private readonly deliveries = new Set<Promise<unknown>>();
  private readonly deliveredClientIds = new Set<string>();

  constructor(
    private readonly faults: Faults,
    private readonly observations: Observations,
    private readonly isIdempotencyDisabled: boolean,
  ) {}

  sendRequest(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    const {faults} = this;
    const forwardRequest = () => this.startDelivery(config, 0);
    if (this.isOffline || faults.shouldInject('dropped_request')) {
      return dropRequest(config, forwardRequest);
    }
    if (faults.shouldInject('captive_portal')) {
      return respondWithPortalPage(config, forwardRequest);
    }
    if (config.headers.Authorization && faults.shouldInject('expired_token')) {
      return respondWithError('invalid_token')(config, forwardRequest);
    }
    if (faults.shouldInject('late_request')) {
      this.startDelivery(
        config,
        faults.random.nextInteger(1, MAX_DELIVERY_DELAY_MS),
      );
      return dropRequest(config, forwardRequest);
    }
    if (faults.shouldInject('duplicated_request')) {
      forwardRequest();
    }
    return faults.shouldInject('dropped_response')
      ? dropResponse(config, forwardRequest)
      : forwardRequest();
  }

  openSocket(url: string, handlers: SocketHandlers): SocketConnection {
    return openWebSocket(url, {
      ...handlers,
      onMessage: data => {
        if (this.isOffline || this.faults.shouldInject('dropped_socket')) {
          handlers.onClose();
        } else if (!this.faults.shouldInject('dropped_event')) {
          handlers.onMessage(data);
        }
      },
    });
  }

  async waitForDeliveries(): Promise<void> {
    await Promise.all(this.deliveries);
  }

  private startDelivery(
    config: InternalAxiosRequestConfig,
    delayMs: number,
  ): Promise<AxiosResponse> {
    // A request that has left the device cannot be cancelled.
    const sentConfig = {...config, signal: undefined};
    const response = Promise.resolve(delayMs > 0 && sleep(delayMs)).then(() =>
      this.isIdempotencyDisabled
        ? this.deliverWithoutIdempotency(sentConfig)
        : this.deliverRequest(sentConfig),
    );
    const delivery = Promise.allSettled([response]).then(() => {
      this.deliveries.delete(delivery);
    });
    this.deliveries.add(delivery);
    return response;
  }

  /** Gives a retried sale a new `clientId`, and hides that from the app. */
  private async deliverWithoutIdempotency(
    config: InternalAxiosRequestConfig,
  ): Promise<AxiosResponse> {
    if (!config.url?.endsWith('/sales')) {
      return this.deliverRequest(config);
    }
    const body = JSON.parse(config.data);
    const clientId = this.deliveredClientIds.has(body.clientId)
      ? randomUUID()
      : body.clientId;
    this.deliveredClientIds.add(body.clientId);
    const response = await this.deliverRequest({
      ...config,
      data: JSON.stringify({...body, clientId}),
    });
    return {
      ...response,
      data: response.data.replaceAll(clientId, body.clientId),
    };
  }

  private async deliverRequest(
    config: InternalAxiosRequestConfig,
  ): Promise<AxiosResponse> {
    const {observations} = this;
    try {
      const response = await sendHttpRequest(config);
      if (response.status === 201 && !config.url?.endsWith('/review-items')) {
        const {id, version} = JSON.parse(response.data);
        observations.creationVersions.set(id, version);
      }
      return response;
    } catch (error) {
      const response = isAxiosError(error) ? error.response : undefined;
      if (response) {
        observations.countEvent(`refusal ${JSON.parse(response.data).code}`);
        if (response.status === 422 || response.status >= 500) {
          observations.violations.push(
            new Error(
              `url=${config.url} body=${config.data} failed: ${response.data}`,
            ),
          );
        }
      }
      throw error;
    }
  }
}
