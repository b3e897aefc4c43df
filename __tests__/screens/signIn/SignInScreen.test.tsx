import {act, fireEvent, screen} from '@testing-library/react-native';
import {mountApp, renderApp, WINDOW_SIZES} from '../../../test/renderApp';
import {InMemoryServer} from '../../../test/server/InMemoryServer';
import {exceedTimeout} from '../../../test/server/interceptors';
import {SIGN_IN_CODE} from '../../../test/server/Sessions';
import {TestDevice} from '../../../test/TestDevice';

const WRONG_CODE = '000000';

jest.useFakeTimers();

async function openSignIn() {
  const device = new TestDevice(new InMemoryServer());
  mountApp(device);
  fireEvent.changeText(
    await screen.findByLabelText('Phone number or e-mail'),
    'owner@example.com',
  );
  return device;
}

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', {name}));
}

async function submitCode(code) {
  fireEvent.changeText(await screen.findByLabelText('Six-digit code'), code);
  pressButton('Sign in');
}

test('the right code opens Business Picker', async () => {
  await openSignIn();
  pressButton('Send code');

  await submitCode(SIGN_IN_CODE);

  expect(await screen.findByRole('button', {name: /Create/})).toBeOnTheScreen();
});

test('a wrong code is refused beside the field', async () => {
  await openSignIn();
  pressButton('Send code');

  await submitCode(WRONG_CODE);

  expect(await screen.findByText('Wrong or expired code')).toBeOnTheScreen();
});

test('five wrong codes start a cooldown that also blocks the right code', async () => {
  await openSignIn();
  pressButton('Send code');
  for (let attemptCount = 0; attemptCount < 5; attemptCount += 1) {
    await submitCode(WRONG_CODE);
    await screen.findByText('Wrong or expired code');
  }

  await submitCode(SIGN_IN_CODE);

  expect(await screen.findByText(/Too many tries/)).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Sign in'})).toBeDisabled();
});

test('an unreachable server can be retried', async () => {
  const {network} = await openSignIn();
  network.setMode('airplane');
  pressButton('Send code');
  await screen.findByText("Can't reach server");

  network.setMode('normal');
  pressButton('Retry');

  expect(await screen.findByText('Enter your code')).toBeOnTheScreen();
});

test('an unanswered request times out after 10 seconds', async () => {
  const {network} = await openSignIn();
  network.interceptRequests('POST /auth/request-code', exceedTimeout);
  pressButton('Send code');

  await act(() => jest.advanceTimersByTimeAsync(9_900));
  expect(screen.getByRole('button', {name: 'Send code'})).toBeBusy();

  await act(() => jest.advanceTimersByTimeAsync(200));
  expect(screen.getByText("Can't reach server")).toBeOnTheScreen();
});

test('a signed-in user skips Sign-in', async () => {
  await renderApp({windowSize: WINDOW_SIZES.phone});

  expect(screen.queryByRole('button', {name: 'Send code'})).toBeNull();
});
