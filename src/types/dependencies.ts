import type {AxiosAdapter} from 'axios';
import type {RefObject} from 'react';
import type {View} from 'react-native';
import type {ReceiptPrinter} from './printing';

export type Language = 'zh' | 'en';

export type Unsubscribe = () => void;

export interface KeyValueStorage {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Writes every entry or none. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

export interface SocketHandlers {
  onOpen(): void;
  onMessage(data: string): void;
  onClose(): void;
}

export interface SocketConnection {
  send(data: string): void;
  /** Closes the socket without calling `onClose`. */
  close(): void;
}

export interface Network {
  httpAdapter: AxiosAdapter;
  /** Calls `handlers` asynchronously, never before it returns. */
  openSocket(url: string, handlers: SocketHandlers): SocketConnection;
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface Device {
  getDeviceId(): Promise<string>;
  getLanguage(): Language;
  /** Milliseconds since the Unix epoch by the device clock, which may be wrong. */
  getTime(): number;
  setKeepAwake(isEnabled: boolean): void;
  hideSplashScreen(): void;
  openSystemSettings(): void;
}

export interface PickedFile {
  name: string;
  byteCount: number | null;
  appendTo(form: FormData, fieldName: string): void;
}

interface SharedFile {
  name: string;
  mimeType: string;
  bytes: ArrayBuffer;
}

/** Each method also resolves when the user cancels the system dialog. */
export interface FileExchange {
  pickSpreadsheet(): Promise<PickedFile | null>;
  shareFile(file: SharedFile): Promise<void>;
  shareText(text: string): Promise<void>;
  /** Shares the view as `<name>.png`. */
  shareViewImage(view: RefObject<View | null>, name: string): Promise<void>;
}

/** Everything that an entry point hands to `App`. */
export interface AppDependencies {
  apiBaseUrl: string;
  storage: KeyValueStorage;
  network: Network;
  device: Device;
  files: FileExchange;
  printer: ReceiptPrinter;
}
