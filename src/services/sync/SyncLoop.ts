import {ConnectionError, getRetryAfterSeconds} from '../../api/errors';
import {calculateBackoffMs} from '../../utils/backoff';
import type {SyncContext} from './SyncContext';

const POLL_INTERVAL_MS = 5_000;

interface SyncLoopOptions extends Pick<SyncContext, 'statusStore' | 'signal'> {
  runCycle(): Promise<void>;
  isSocketLive(): boolean;
}

/** Runs sync cycles one at a time: on request, after a failure, and while the socket is down. */
export class SyncLoop {
  private currentCycle: Promise<void> = Promise.resolve();
  private nextCycle: Promise<void> | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;

  constructor(private readonly options: SyncLoopOptions) {
    options.signal.addEventListener('abort', () => clearTimeout(this.timer));
  }

  /** Resolves after a cycle that started after this call. Failures go to the status store. */
  requestSync(): Promise<void> {
    this.nextCycle ??= this.currentCycle.then(() => {
      this.nextCycle = null;
      this.currentCycle = this.runCycle();
      return this.currentCycle;
    });
    return this.nextCycle;
  }

  /** Resolves at once if no cycle is running. */
  waitForCurrentCycle(): Promise<void> {
    return this.currentCycle;
  }

  private async runCycle(): Promise<void> {
    const {statusStore, signal, runCycle, isSocketLive} = this.options;
    if (signal.aborted) {
      return;
    }
    clearTimeout(this.timer);
    try {
      await runCycle();
      this.failureCount = 0;
      statusStore.setState({isOnline: true, error: null});
      if (!isSocketLive()) {
        this.scheduleCycle(POLL_INTERVAL_MS);
      }
    } catch (error) {
      this.failureCount += 1;
      statusStore.setState({
        isOnline: !(error instanceof ConnectionError),
        error,
      });
      const backoffMs = calculateBackoffMs(this.failureCount, POLL_INTERVAL_MS);
      this.scheduleCycle(
        Math.max(backoffMs, getRetryAfterSeconds(error) * 1000),
      );
    }
  }

  private scheduleCycle(delayMs: number): void {
    if (!this.options.signal.aborted) {
      this.timer = setTimeout(() => this.requestSync(), delayMs);
    }
  }
}
