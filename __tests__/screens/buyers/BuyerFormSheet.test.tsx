import {fireEvent, screen} from '@testing-library/react-native';
import {renderApp} from '../../../test/renderApp';
import {Account} from '../../../test/server/Account';

async function typeNewBuyerName(name) {
  const account = await Account.createOwner();
  await account.createBuyer('Corner Shop');
  await renderApp({account});
  fireEvent.press(screen.getByRole('tab', {name: 'Buyers'}));
  fireEvent.press(await screen.findByRole('button', {name: 'Add buyer'}));
  fireEvent.changeText(await screen.findByLabelText('Name'), name);
}

test('a duplicate name is refused beside the field', async () => {
  await typeNewBuyerName(' corner  SHOP');

  fireEvent.press(screen.getByRole('button', {name: 'Save'}));

  expect(
    await screen.findByText('A buyer with this name already exists'),
  ).toBeOnTheScreen();
});

test('closing asks before it discards a typed name', async () => {
  await typeNewBuyerName('Canteen');

  fireEvent.press(screen.getByRole('button', {name: 'Close'}));

  expect(await screen.findByText('Discard what you typed?')).toBeOnTheScreen();
});
