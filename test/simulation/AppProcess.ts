import {once} from 'node:events';
import {setImmediate as yieldToEventLoop} from 'node:timers/promises';
import type {KeyValueStorage, Network} from '../../src/types/dependencies';
import type {Faults} from './Faults';
import type {UnreliableNetwork} from './UnreliableNetwork';

/** The I/O of one launch of the app. After a kill, no I/O starts and no pending I/O returns. */
export class AppProcess {
  private readonly controller = new AbortController();
  readonly signal = this.controller.signal;
  /** Resolves when the process is killed. */
  readonly exit = once(this.signal, 'abort');

  constructor(private readonly faults: Faults) {}

  kill(): void {
    this.controller.abort();
  }

  wrapStorage(storage: KeyValueStorage): KeyValueStorage {
    return {
      getAllKeys: () => this.runIo(() => storage.getAllKeys()),
      getMany: keys => this.runIo(() => storage.getMany(keys)),
      setMany: entries => this.runWrite(() => storage.setMany(entries)),
      removeMany: keys => this.runWrite(() => storage.removeMany(keys)),
    };
  }

  wrapNetwork(network: UnreliableNetwork): Network {
    return {
      httpAdapter: config => this.runIo(() => network.sendRequest(config)),
      openSocket: (url, handlers) => network.openSocket(url, handlers),
      subscribe: () => () => undefined,
    };
  }

  private runWrite(write: () => Promise<void>): Promise<void> {
    return this.runIo(() =>
      this.faults.shouldInject('failed_storage_write')
        ? Promise.reject(new Error('Injected storage failure'))
        : write(),
    );
  }

  private async runIo<Result>(
    operation: () => Promise<Result>,
  ): Promise<Result> {
    await this.passKillPoint();
    try {
      return await operation();
    } finally {
      await this.passKillPoint();
    }
  }

  private async passKillPoint(): Promise<void> {
    await yieldToEventLoop();
    if (!this.signal.aborted && this.faults.shouldInject('app_kill')) {
      this.kill();
    }
    if (this.signal.aborted) {
      await new Promise(() => undefined);
    }
  }
}
