import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {storageKeys} from '../../../src/storage/keys';
import {DEFAULT_PRINT_SETTINGS} from '../../../src/storage/printStorage';
import {FAKE_PRINTER_TARGET} from '../../../test/FakePrinter';
import {
  pressButton,
  renderApp,
  setWindowSize,
  WINDOW_SIZES,
} from '../../../test/renderApp';
import {Account} from '../../../test/server/Account';
import {TestDevice} from '../../../test/TestDevice';

/** Opens Repay, with printing on, for a buyer who owes ¥100 and has a deposit of ¥30. */
async function openRepaySheet() {
  const account = await Account.createOwner();
  const buyer = await account.createBuyer();
  await account.createSale(buyer, {total: 10_000});
  await account.createDeposit(buyer, {amount: 3_000});
  const device = TestDevice.createSignedIn(account);
  device.storage.values.set(
    storageKeys.printSettings,
    JSON.stringify({
      ...DEFAULT_PRINT_SETTINGS,
      target: FAKE_PRINTER_TARGET,
      isPrintEnabled: true,
    }),
  );
  await renderApp({account, device});
  fireEvent.press(screen.getByRole('tab', {name: 'Buyers'}));
  await pressButton('Repay');
  const confirmButton = await screen.findByRole('button', {
    name: 'Confirm repayment',
  });
  return {account, buyer, device, confirmButton};
}

test('a double tap saves and prints once', async () => {
  const {account, buyer, device, confirmButton} = await openRepaySheet();
  await pressButton('5');

  fireEvent.press(confirmButton);
  fireEvent.press(confirmButton);

  await waitFor(() =>
    expect(account.readRows().getRow('buyers', buyer.id).debtBalance).toBe(
      9_500,
    ),
  );
  await waitFor(() => expect(device.printer.receipts).toHaveLength(1));
});

test('a storage failure keeps the sheet and says so', async () => {
  const {device, confirmButton} = await openRepaySheet();
  await pressButton('5');
  device.storage.failingWritePrefix = '';

  fireEvent.press(confirmButton);

  expect(await screen.findByText(/this device's storage/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Received ¥5')).toBeOnTheScreen();
});

test('choosing the deposit caps the amount at its balance', async () => {
  await openRepaySheet();
  await pressButton('All');

  fireEvent.press(screen.getByRole('radio', {name: 'Deposit'}));

  expect(
    await screen.findByLabelText('From deposit of ¥30.00 ¥30.00'),
  ).toBeOnTheScreen();
});

test('closing asks before it discards a typed amount', async () => {
  await openRepaySheet();
  await pressButton('5');

  await pressButton('Close');

  expect(await screen.findByText('Discard what you typed?')).toBeOnTheScreen();
});

// Jest sends no layout events, so a sheet never starts its opening animation.
test('a sheet that has not started to open can be closed', async () => {
  await openRepaySheet();

  await pressButton('Close');

  expect(screen.queryByText('Confirm repayment')).not.toBeOnTheScreen();
});

test('rotating the tablet keeps the typed amount', async () => {
  await openRepaySheet();
  await pressButton('5');

  act(() => setWindowSize(WINDOW_SIZES.portraitTablet));

  await pressButton('6');
  expect(screen.getByLabelText('Received ¥56')).toBeOnTheScreen();
});

test('the round-off switch reads out its write-off', async () => {
  await openRepaySheet();
  await pressButton('9');
  await pressButton('9');

  fireEvent.press(screen.getByRole('switch', {name: /Round off/}));

  expect(
    screen.getByRole('switch', {name: /Round off/}),
  ).toHaveAccessibilityValue({text: '¥1.00 off'});
});
