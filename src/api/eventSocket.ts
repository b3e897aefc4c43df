import type {Network, SocketConnection} from '../types/dependencies';
import {calculateBackoffMs} from '../utils/backoff';

/** Two missed 15-second heartbeats mean that the socket is half-open. */
const IDLE_TIMEOUT_MS = 35_000;
const MAX_RECONNECT_DELAY_MS = 15_000;

interface EventSocketOptions {
  baseUrl: string;
  businessId: string;
  network: Network;
  getAccessToken(): string;
  /** Receives the business version of every message, `ready` and `heartbeat` included. */
  onVersion(version: number): void;
  onDisconnect(): void;
}

/** The business's live event stream. It reconnects until `close` is called. */
export class EventSocket {
  /** True from the server's first message until the socket drops. */
  isLive = false;
  private connection: SocketConnection | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;

  constructor(private readonly options: EventSocketOptions) {}

  connect(): void {
    const {baseUrl, businessId, network, getAccessToken} = this.options;
    this.close();
    const url = `${baseUrl.replace(/^http/, 'ws')}/businesses/${businessId}/events`;
    this.connection = network.openSocket(url, {
      onOpen: () =>
        this.connection?.send(JSON.stringify({accessToken: getAccessToken()})),
      onMessage: data => this.handleMessage(data),
      onClose: () => this.handleDisconnect(),
    });
    this.restartIdleTimer();
  }

  close(): void {
    clearTimeout(this.timer);
    this.connection?.close();
    this.connection = null;
    this.isLive = false;
  }

  private handleMessage(data: string): void {
    const message: {version: number} = JSON.parse(data);
    this.isLive = true;
    this.failureCount = 0;
    this.restartIdleTimer();
    this.options.onVersion(message.version);
  }

  private handleDisconnect(): void {
    this.close();
    this.failureCount += 1;
    const delayMs = calculateBackoffMs(
      this.failureCount,
      MAX_RECONNECT_DELAY_MS,
    );
    this.timer = setTimeout(() => this.connect(), delayMs);
    this.options.onDisconnect();
  }

  private restartIdleTimer(): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.handleDisconnect(), IDLE_TIMEOUT_MS);
  }
}
