import type {ReceiptPrinter} from '../../types/printing';
import {connectBle, discoverBlePrinters} from './bleTransport';
import {connectClassic, listPairedPrinters} from './classicTransport';
import {prepareBluetooth} from './prepareBluetooth';
import {connectTcp} from './tcpTransport';

/** Calls no native module, and so shows no permission prompt, until a method is called. */
export function createDevicePrinter(): ReceiptPrinter {
  return {
    async discover(onFound, signal) {
      await prepareBluetooth('scan');
      for (const target of await listPairedPrinters()) {
        onFound(target);
      }
      await discoverBlePrinters(onFound, signal);
    },
    async connect({transport, address}, onData) {
      if (transport === 'tcp') {
        return connectTcp(address, onData);
      }
      await prepareBluetooth('connect');
      return transport === 'ble'
        ? connectBle(address, onData)
        : connectClassic(address, onData);
    },
  };
}
