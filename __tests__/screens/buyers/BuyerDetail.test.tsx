import {fireEvent, screen} from '@testing-library/react-native';
import {renderApp} from '../../../test/renderApp';
import {Account} from '../../../test/server/Account';

async function openBuyerWithOnlyDeposit() {
  const account = await Account.createOwner();
  await account.createDeposit(await account.createBuyer());
  await renderApp({account});
  fireEvent.press(screen.getByRole('tab', {name: 'Buyers'}));
}

test('Repay is disabled without debt', async () => {
  await openBuyerWithOnlyDeposit();

  expect(await screen.findByRole('button', {name: 'Repay'})).toBeDisabled();
});

test('Delete is disabled while a balance remains', async () => {
  await openBuyerWithOnlyDeposit();

  fireEvent.press(await screen.findByRole('button', {name: 'More actions'}));

  expect(
    await screen.findByRole('button', {name: /must both be zero/}),
  ).toBeDisabled();
});
