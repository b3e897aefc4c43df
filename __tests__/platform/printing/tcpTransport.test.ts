import {Buffer} from 'buffer';
import {once} from 'node:events';
import net from 'node:net';
import {connectTcp} from '../../../src/platform/printing/tcpTransport';
import {TCP_CONNECT_TIMEOUT_MS} from '../../../src/platform/printing/timeouts';
import {encodeReceipt} from '../../../src/services/printing/escPos';
import {PrinterClient} from '../../../src/services/printing/PrinterClient';
import {DEFAULT_PRINT_SETTINGS} from '../../../src/storage/printStorage';
import {createPrintStore} from '../../../src/store/printStore';

jest.mock('react-native-tcp-socket', () => require('node:net'));

const RECEIPT_BYTES = encodeReceipt([{type: 'text', text: '张三'}], 32);
const STATUS_QUERY_HEX = '100404100402';
const READY_BYTE = 0x12;
const PAPER_OUT_BYTE = 0x72;

let server;
let address;

beforeEach(async () => {
  server = net.createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  address = `127.0.0.1:${server.address().port}`;
});

afterEach(() => {
  server.close();
  jest.restoreAllMocks();
  jest.useRealTimers();
});

/** Answers status queries with `statusByte`, and resolves with the hex received once the client closes. */
async function acceptConnection(statusByte) {
  const [socket] = await once(server, 'connection');
  let receivedHex = '';
  socket.on('data', data => {
    receivedHex += data.toString('hex');
    if (statusByte && /1004..$/.test(receivedHex)) {
      socket.write(Uint8Array.of(statusByte));
    }
  });
  await once(socket, 'close');
  return receivedHex;
}

async function printReceipt() {
  const target = {transport: 'tcp', address, name: 'Loopback'};
  const store = createPrintStore({...DEFAULT_PRINT_SETTINGS, target}, []);
  const printer = {connect: (_target, onData) => connectTcp(address, onData)};
  const error = await new PrinterClient(printer, store).printReceipt(
    target,
    RECEIPT_BYTES,
    1,
  );
  return {error, status: store.getState().status};
}

test('sends the receipt between two status checks and closes the connection', async () => {
  const receivedHex = acceptConnection(READY_BYTE);

  expect(await printReceipt()).toEqual({error: null, status: 'connected'});
  expect(await receivedHex).toBe(
    STATUS_QUERY_HEX +
      Buffer.from(RECEIPT_BYTES).toString('hex') +
      STATUS_QUERY_HEX,
  );
});

test('sends no receipt to a printer that reports paper out', async () => {
  const receivedHex = acceptConnection(PAPER_OUT_BYTE);

  expect(await printReceipt()).toEqual({
    error: 'paper_out',
    status: 'paper_out',
  });
  expect(await receivedHex).toBe(STATUS_QUERY_HEX);
});

test.each([
  ['does not answer', null],
  ['answers with a byte that is not a status', 0x11],
])(
  'prints with unknown status on a printer that %s',
  async (_description, statusByte) => {
    const receivedHex = acceptConnection(statusByte);

    expect(await printReceipt()).toEqual({error: null, status: 'unknown'});
    expect(await receivedHex).toContain('d5c5c8fd');
  },
);

test('a refused connection is unreachable', async () => {
  await once(server.close(), 'close');

  expect(await printReceipt()).toEqual({
    error: 'unreachable',
    status: 'unreachable',
  });
});

test('a connection that the printer closes interrupts the job', async () => {
  server.on('connection', socket => socket.on('data', () => socket.destroy()));

  expect(await printReceipt()).toMatchObject({error: 'interrupted'});
});

test('a connection that gets no answer times out and releases its socket', async () => {
  jest.useFakeTimers();
  const connect = jest.spyOn(net.Socket.prototype, 'connect').mockReturnThis();

  const result = connectTcp(address, jest.fn()).catch(error => error.message);
  await jest.advanceTimersByTimeAsync(TCP_CONNECT_TIMEOUT_MS);

  expect(await result).toContain('timeoutMs');
  expect(connect.mock.contexts[0].destroyed).toBe(true);
});

test('"No route to host" on iOS is a local network denial', async () => {
  jest.spyOn(net.Socket.prototype, 'connect').mockImplementation(function () {
    return this.destroy(new Error('No route to host'));
  });

  expect(await printReceipt()).toMatchObject({error: 'local_network_denied'});
});
