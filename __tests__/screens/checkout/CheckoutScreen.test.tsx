import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {renderApp, WINDOW_SIZES} from '../../../test/renderApp';
import {Account} from '../../../test/server/Account';

const SAVED_TOAST = 'Sale saved: Corner Shop ¥5.00';

afterEach(() => jest.restoreAllMocks());

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', {name}));
}

/** Opens a sale for a buyer who has bought leeks and onions, and owes nothing. */
async function openSale(windowSize) {
  const account = await Account.createOwner();
  await account.createSale(await account.createBuyer('Corner Shop'), {
    lines: ['Leeks', 'Onions'].map(product => ({
      product,
      qty: '1',
      unit: 'jin',
      unitPrice: 200,
    })),
    total: 400,
    paidNow: 400,
    paymentMethod: 'cash',
  });
  const {device} = await renderApp({account, windowSize});
  fireEvent.press(await screen.findByText('Corner Shop'));
  return {account, device};
}

function waitForServerDebt(account, debtBalance) {
  return waitFor(() =>
    expect(account.readRows().listRows('buyers')).toMatchObject([
      {debtBalance},
    ]),
  );
}

test('a double tap on Save records one sale', async () => {
  const {account, device} = await openSale();
  pressButton('5');
  const saveButton = screen.getByRole('button', {name: 'Save'});

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);

  await screen.findByText(SAVED_TOAST);
  await waitForServerDebt(account, 500);
  expect(device.network.countRequests('POST /sales')).toBe(1);
});

test('a second tap that lands after the save shows no error', async () => {
  await openSale();
  pressButton('5');
  const saveButton = screen.getByRole('button', {name: 'Save'});
  fireEvent.press(saveButton);
  await screen.findByText(SAVED_TOAST);

  fireEvent.press(saveButton);

  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

test('a failed storage write keeps the form, which can be saved again', async () => {
  const {account, device} = await openSale();
  pressButton('5');
  device.storage.failingWritePrefix = 'queue:';

  pressButton('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Not saved/);
  device.storage.failingWritePrefix = null;
  pressButton('Save');
  await waitForServerDebt(account, 500);
});

test('a key press renders no control but its field and the total', async () => {
  await openSale();
  pressButton(/^Leeks/);
  pressButton('3');
  pressButton(/^Onions/);
  // Every tile, key and field is a Touchable.
  const touchableSpy = jest.spyOn(
    jest.requireActual('../../../src/components/Touchable'),
    'Touchable',
  );

  pressButton('7');

  expect(touchableSpy.mock.calls.map(([props]) => props['aria-label'])).toEqual(
    ['Quantity 7', 'Total ¥20.00'],
  );
});

test('Repay is disabled for a buyer without debt', async () => {
  await openSale();

  expect(screen.getByRole('button', {name: 'Repay'})).toBeDisabled();
});

test("the display stays awake on the phone's form", async () => {
  const {device} = await openSale(WINDOW_SIZES.phone);
  await screen.findByRole('button', {name: 'Save'});

  expect(device.dependencies.device.setKeepAwake).toHaveBeenLastCalledWith(
    true,
  );
});

test('the display may sleep in another section', async () => {
  const {device} = await renderApp();

  fireEvent.press(screen.getByRole('tab', {name: 'Settings'}));

  await waitFor(() =>
    expect(device.dependencies.device.setKeepAwake).toHaveBeenLastCalledWith(
      false,
    ),
  );
});

test("the phone's payment control reads out its amounts", async () => {
  await openSale(WINDOW_SIZES.phone);
  const control = await screen.findByRole('button', {name: 'Payment and note'});

  pressButton('5');

  expect(control).toHaveAccessibilityValue({text: /¥5\.00/});
});
