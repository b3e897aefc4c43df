import NetInfo from '@react-native-community/netinfo';
import {getAdapter} from 'axios';
import {openWebSocket} from '../api/openWebSocket';
import type {Network} from '../types/dependencies';

export function createDeviceNetwork(): Network {
  // By default NetInfo polls a Google host, which is blocked in China.
  NetInfo.configure({reachabilityShouldRun: () => false});
  return {
    httpAdapter: getAdapter('xhr'),
    openSocket: openWebSocket,
    // An unknown state counts as connected, so that the sync loop tries the server.
    subscribe: listener =>
      NetInfo.addEventListener(({isConnected}) =>
        listener(isConnected ?? true),
      ),
  };
}
