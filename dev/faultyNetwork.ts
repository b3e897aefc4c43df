import {AxiosError, type InternalAxiosRequestConfig} from 'axios';
import {createStore, type StoreApi} from 'zustand/vanilla';
import type {
  Network,
  SocketConnection,
  SocketHandlers,
} from '../src/types/dependencies';

const SLOW_LATENCY_MS = 3_000;
const FLAKY_LOSS_RATE = 0.3;

export type NetworkMode = 'normal' | 'slow' | 'flaky' | 'airplane';

export interface FaultyNetwork extends Network {
  modeStore: StoreApi<NetworkMode>;
}

/** Wraps `network` with a switch for latency, lost requests and responses, and airplane mode. */
export function createFaultyNetwork(network: Network): FaultyNetwork {
  const modeStore = createStore<NetworkMode>(() => 'normal');

  function throwIfLost(config: InternalAxiosRequestConfig): void {
    const mode = modeStore.getState();
    if (
      mode === 'airplane' ||
      (mode === 'flaky' && Math.random() < FLAKY_LOSS_RATE)
    ) {
      throw new AxiosError(
        `Dropped by network mode=${mode}`,
        AxiosError.ERR_NETWORK,
        config,
      );
    }
  }

  function openSocket(url: string, handlers: SocketHandlers): SocketConnection {
    if (modeStore.getState() === 'airplane') {
      const timer = setTimeout(handlers.onClose, 0);
      return {send: () => undefined, close: () => clearTimeout(timer)};
    }
    const connection = network.openSocket(url, handlers);
    const unsubscribe = modeStore.subscribe(
      mode => mode === 'airplane' && handlers.onClose(),
    );
    return {
      send: connection.send,
      close() {
        unsubscribe();
        connection.close();
      },
    };
  }

  return {
    modeStore,
    openSocket,
    async httpAdapter(config) {
      if (modeStore.getState() === 'slow') {
        await new Promise<void>(resolve =>
          setTimeout(resolve, SLOW_LATENCY_MS),
        );
      }
      throwIfLost(config);
      const response = await network.httpAdapter(config);
      throwIfLost(config);
      return response;
    },
    subscribe(listener) {
      const unsubscribeFromNetwork = network.subscribe(listener);
      const unsubscribeFromMode = modeStore.subscribe(mode =>
        listener(mode !== 'airplane'),
      );
      return () => {
        unsubscribeFromNetwork();
        unsubscribeFromMode();
      };
    },
  };
}
