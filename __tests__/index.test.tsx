import {nativeModules, setDeviceLanguages} from '../test/nativeModules';
import {render, screen} from '@testing-library/react-native';
import {AppRegistry} from 'react-native';

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
require('../index');
const [appName, getRootComponent] = registerComponent.mock.lastCall;

async function launchApp() {
  const Root = getRootComponent();
  render(<Root />);
  await screen.findByRole('button', {name: 'Send code'});
}

beforeEach(() => {
  jest.clearAllMocks();
  setDeviceLanguages(['en']);
});

test('registers the component that the native projects start', () => {
  expect(appName).toBe('Stallbook');
});

test('a first launch reaches Sign-in', async () => {
  await launchApp();

  expect(screen.getByRole('heading', {name: 'Sign in'})).toBeOnTheScreen();
});

test('the first screen hides the splash screen', async () => {
  await launchApp();

  expect(nativeModules.RNBootSplash.hide).toHaveBeenCalled();
});

test('a launch shows no permission prompt', async () => {
  await launchApp();

  expect(nativeModules.RNPermissions.request).not.toHaveBeenCalled();
  expect(nativeModules.BleManager.start).not.toHaveBeenCalled();
});
