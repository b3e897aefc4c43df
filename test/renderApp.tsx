import {
  configure,
  fireEvent,
  render,
  screen,
} from '@testing-library/react-native';
import {Dimensions} from 'react-native';
import {
  configureReanimatedLogger,
  ReanimatedLogLevel,
} from 'react-native-reanimated';
import {App} from '../App';
import {Account} from './server/Account';
import {TestDevice} from './TestDevice';

configureReanimatedLogger({level: ReanimatedLogLevel.error});

// The first render of a test file also loads React Native's lazy modules.
configure({asyncUtilTimeout: 20_000});

export const WINDOW_SIZES = {
  landscapeTablet: {width: 1280, height: 800},
  portraitTablet: {width: 800, height: 1280},
  phone: {width: 390, height: 844},
};

interface RenderOptions {
  /** Defaults to the Owner of a new, empty business. */
  account?: Account;
  /** Defaults to a new device on which `account` is signed in. */
  device?: TestDevice;
  windowSize?: {width: number; height: number};
}

export function setWindowSize(size: {width: number; height: number}): void {
  const metrics = {...size, scale: 1, fontScale: 1};
  Dimensions.set({window: metrics, screen: metrics});
}

export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('button', {name}));
}

/**
 * Mounts the real app on `device`, without waiting for its first screen. Use fake timers for a whole
 * file or not at all: `StatusBar` would pass a fake handle to `clearImmediate`, which hangs Node.
 */
export function mountApp(
  device: TestDevice,
  windowSize = WINDOW_SIZES.landscapeTablet,
): void {
  setWindowSize(windowSize);
  render(<App dependencies={device.dependencies} />);
}

/** Mounts the real app in English, signed in to a business, and waits for its sections. */
export async function renderApp(options: RenderOptions = {}) {
  const account = options.account ?? (await Account.createOwner());
  const device = options.device ?? TestDevice.createSignedIn(account);
  mountApp(device, options.windowSize);
  await screen.findByRole('tab', {name: 'Checkout'});
  return {account, device};
}
