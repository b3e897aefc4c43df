import {fireEvent, screen} from '@testing-library/react-native';
import {ORPHANED_ENTRY_CODE} from '../../src/services/sync/uploadOrphanedEntries';
import {
  buildBuyerOperation,
  buildDepositOperation,
  buildSaleOperation,
  buildSettlementLineOperation,
  buildTruckloadOperation,
} from '../../test/factories';
import {pressButton, renderApp} from '../../test/renderApp';
import {Account} from '../../test/server/Account';

async function uploadItem(account, {type, request}) {
  const {data} = await account.api.createReviewItem({
    body: {
      clientId: request.clientId,
      entryType: type,
      request,
      errorCode: ORPHANED_ENTRY_CODE,
    },
  });
  return data;
}

async function openOwnerReview(account) {
  await renderApp({account});
  fireEvent.press(screen.getByRole('tab', {name: /Settings/}));
  fireEvent.press(await screen.findByText('Owner review'));
}

test('a malformed item can be discarded but not accepted', async () => {
  const owner = await Account.createOwner();
  await uploadItem(owner, buildSaleOperation(null, {lines: 'none'}));

  await openOwnerReview(owner);

  expect(await screen.findByRole('button', {name: 'Discard'})).toBeEnabled();
  expect(screen.queryByText('Check and accept')).toBeNull();
});

test('a clerk sees that an item is waiting and cannot decide', async () => {
  const owner = await Account.createOwner();
  const clerk = await owner.addMember();
  await uploadItem(clerk, buildBuyerOperation());

  await openOwnerReview(clerk);

  expect(await screen.findByText(/Waiting for the Owner/)).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Check and accept'})).toBeDisabled();
  expect(screen.getByRole('button', {name: 'Discard'})).toBeDisabled();
});

test('a sale for a pending buyer leads to accepting that buyer', async () => {
  const owner = await Account.createOwner();
  const buyer = await uploadItem(
    owner,
    buildBuyerOperation({name: 'Corner Shop'}),
  );
  await uploadItem(owner, buildSaleOperation(buyer));
  await openOwnerReview(owner);

  fireEvent.press(await screen.findByText('Accept buyer first'));
  fireEvent.changeText(
    screen.getByDisplayValue('Corner Shop'),
    'Corner Shop 2',
  );
  fireEvent.press(screen.getByText('Accept'));

  await screen.findByText('Accepted');
  expect(owner.readRows().listRows('buyers')).toMatchObject([
    {id: buyer.id, name: 'Corner Shop 2'},
  ]);
});

test('Accept all stops at the first refusal', async () => {
  const owner = await Account.createOwner();
  const buyer = await owner.createBuyer();
  const firstItem = await uploadItem(owner, buildSaleOperation(buyer));
  await uploadItem(owner, buildSaleOperation(buyer, {depositUsed: 100}));
  await uploadItem(owner, buildSaleOperation(buyer));
  await openOwnerReview(owner);

  fireEvent.press(await screen.findByText('Accept all'));
  fireEvent.press(screen.getAllByText('Accept all').at(-1));

  await screen.findByText("The buyer's deposit is not enough");
  expect(screen.getByText('1 of 3 accepted')).toBeOnTheScreen();
  expect(owner.readRows().listRows('records')).toMatchObject([
    {id: firstItem.id},
  ]);
});

test('a deposit is accepted through its form', async () => {
  const owner = await Account.createOwner();
  const item = await uploadItem(
    owner,
    buildDepositOperation(await owner.createBuyer()),
  );
  await openOwnerReview(owner);

  await pressButton('Check and accept');
  await pressButton('7');
  await pressButton('Confirm deposit');
  await pressButton('Post');

  await screen.findByText('Nothing needs review');
  expect(owner.readRows().listRows('records')).toMatchObject([
    {id: item.id, amount: 700},
  ]);
});

test('a truckload is accepted under a corrected plate', async () => {
  const owner = await Account.createOwner();
  const item = await uploadItem(
    owner,
    buildTruckloadOperation({plate: '鲁V1'}),
  );
  await openOwnerReview(owner);

  await pressButton('Check and accept');
  fireEvent.changeText(await screen.findByDisplayValue('鲁V1'), '鲁V12345');
  await pressButton('Accept');

  await screen.findByText('Nothing needs review');
  expect(owner.readRows().listRows('truckloads')).toMatchObject([
    {id: item.id, plate: '鲁V12345'},
  ]);
});

test('a standard settlement label is translated', async () => {
  const owner = await Account.createOwner();
  await uploadItem(
    owner,
    buildSettlementLineOperation(await owner.createTruckload(), {
      label: 'freight',
    }),
  );

  await openOwnerReview(owner);

  expect(await screen.findByText('Freight')).toBeOnTheScreen();
  await pressButton('Check and accept');
  expect(await screen.findByDisplayValue('Freight')).toBeOnTheScreen();
});

test('Buyer Detail says that its balances lack a record in review', async () => {
  const owner = await Account.createOwner();
  await uploadItem(owner, buildSaleOperation(await owner.createBuyer()));
  await renderApp({account: owner});

  fireEvent.press(screen.getByRole('tab', {name: 'Buyers'}));

  expect(
    await screen.findByText(/1 record needs Owner review/),
  ).toBeOnTheScreen();
});
