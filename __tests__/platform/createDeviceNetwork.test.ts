import '../../test/nativeModules';
import {waitFor} from '@testing-library/react-native';
import {DeviceEventEmitter} from 'react-native';
import {createDeviceNetwork} from '../../src/platform/createDeviceNetwork';

async function subscribeToNetwork() {
  const listener = jest.fn();
  createDeviceNetwork().subscribe(listener);
  await waitFor(() => expect(listener).toHaveBeenCalled());
  return listener.mockClear();
}

test('sends no reachability probe', async () => {
  await subscribeToNetwork();

  expect(fetch).not.toHaveBeenCalled();
});

test.each([
  [true, true],
  [false, false],
  [null, true],
])('reports the native isConnected=%p as %p', async (isConnected, expected) => {
  const listener = await subscribeToNetwork();

  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', {isConnected});

  expect(listener).toHaveBeenLastCalledWith(expected);
});
