import {Platform} from 'react-native';
import TcpSocket from 'react-native-tcp-socket';
import {PrinterConnectionError} from '../../services/printing/PrinterConnectionError';
import type {
  PrinterConnection,
  PrinterDataListener,
} from '../../types/printing';
import {parseNetworkAddress} from '../../utils/networkAddress';
import {withTimeout} from '../../utils/timers';
import {TCP_CONNECT_TIMEOUT_MS, WRITE_TIMEOUT_MS} from './timeouts';

/** iOS prompts on the first connection and has no API for the answer; a denial is EHOSTUNREACH. */
function isLocalNetworkDenial(error: unknown): boolean {
  return Platform.OS === 'ios' && /no route to host/i.test(String(error));
}

export async function connectTcp(
  address: string,
  onData: PrinterDataListener,
): Promise<PrinterConnection> {
  const endpoint = parseNetworkAddress(address);
  if (!endpoint) {
    throw new Error(`address=${address} is not an IPv4 address`);
  }
  const socket = new TcpSocket.Socket();
  socket.on('data', data => typeof data !== 'string' && onData(data));
  // The library does not call back a pending connect or write when the socket closes.
  const disconnection = new Promise<never>((_resolve, reject) => {
    function handleDisconnect(cause: unknown): void {
      // On Android, a write to a closed socket throws a native exception unless it is destroyed.
      socket.destroy();
      reject(
        new Error(`Socket to address=${address} closed: ${String(cause)}`),
      );
    }
    socket.on('error', handleDisconnect);
    socket.on('end', () => handleDisconnect('end of stream'));
    socket.on('close', () => handleDisconnect('no error'));
  });

  function waitForSocket(
    operation: Promise<void>,
    timeoutMs: number,
  ): Promise<void> {
    return withTimeout(Promise.race([operation, disconnection]), timeoutMs);
  }

  function writeBytes(bytes: Uint8Array): Promise<void> {
    return new Promise((resolve, reject) => {
      socket.write(bytes, undefined, error =>
        error ? reject(error) : resolve(),
      );
    });
  }

  try {
    const options = {...endpoint, connectTimeout: TCP_CONNECT_TIMEOUT_MS};
    await waitForSocket(
      new Promise(resolve => socket.connect(options, resolve)),
      TCP_CONNECT_TIMEOUT_MS,
    );
  } catch (error) {
    socket.destroy();
    throw isLocalNetworkDenial(error)
      ? new PrinterConnectionError('local_network_denied')
      : error;
  }
  return {
    write: bytes => waitForSocket(writeBytes(bytes), WRITE_TIMEOUT_MS),
    async close() {
      socket.destroy();
    },
  };
}
