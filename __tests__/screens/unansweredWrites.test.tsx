import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {pressButton, renderApp} from '../../test/renderApp';
import {
  dropRequest,
  dropResponse,
  respondWithError,
} from '../../test/server/interceptors';

async function openOpeningBalances() {
  fireEvent.press(screen.getByRole('tab', {name: 'Buyers'}));
  await pressButton('Add buyer');
  fireEvent.press(
    await screen.findByRole('switch', {name: 'Opening balances'}),
  );
}

async function saveBuyerWithoutAnswer(interceptor) {
  const app = await renderApp();
  await openOpeningBalances();
  fireEvent.changeText(screen.getByLabelText('Name'), 'Canteen');
  fireEvent.changeText(await screen.findByLabelText('Opening debt'), '100');
  app.device.network.interceptNextRequest('POST /buyers', interceptor);
  await pressButton('Save');
  await screen.findByText(/may already be saved/);
  return app;
}

async function retryWithError({network}, code) {
  network.interceptNextRequest('POST /buyers', respondWithError(code));
  await pressButton('Retry');
  await waitFor(() => expect(network.countRequests('POST /buyers')).toBe(2));
  await waitFor(() =>
    expect(screen.getByRole('button', {name: 'Close'})).toBeEnabled(),
  );
}

test('a rate-limited Retry leaves the form locked', async () => {
  const {device} = await saveBuyerWithoutAnswer(dropRequest);

  await retryWithError(device, 'rate_limited');

  expect(await screen.findByText(/may already be saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toBeDisabled();
});

test('a refused Retry unlocks the form', async () => {
  const {device} = await saveBuyerWithoutAnswer(dropRequest);

  await retryWithError(device, 'duplicate_buyer_name');

  await waitFor(() => expect(screen.getByLabelText('Name')).toBeEnabled());
});

test.each([
  ['Your last attempt was saved', dropResponse],
  ['Your last attempt was not saved', dropRequest],
])('after a restart, the form first says "%s"', async (title, interceptor) => {
  const app = await saveBuyerWithoutAnswer(interceptor);
  screen.unmount();
  await renderApp(app);

  await openOpeningBalances();

  expect(await screen.findByText(title)).toBeOnTheScreen();
});
