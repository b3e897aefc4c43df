import {
  getSaveButton,
  recordLumpSale,
  saveSale,
  selectBuyer,
  typeOnSaleKeypad,
} from './support/checkout';
import {expect, test} from './support/fixtures';
import {getGroup, getVisibleText} from './support/locators';
import {
  confirmAcceptance,
  openAcceptAllDialog,
  uploadReviewItem,
} from './support/review';
import {openSettingsPane, signOut} from './support/settings';

test('the Owner accepts a sale with the deposit that is left', async ({
  app,
  secondApp: clerkApp,
  owner,
}) => {
  const buyer = await owner.createBuyer('Buyer A');
  await owner.createDeposit(buyer, {amount: 10_000});
  const clerk = await owner.addMember();
  await app.open(owner);
  await clerkApp.open(clerk);
  await clerkApp.setNetworkMode('Airplane');
  await recordLumpSale(clerkApp, 'Buyer A', '150');
  await owner.createSale(buyer, {total: 8_000, depositUsed: 8_000});
  await clerkApp.setNetworkMode('Normal');

  await openSettingsPane(app, 'review.title');
  await expect(getGroup(app, 'Buyer A')).toContainText(
    'deposit was no longer enough',
  );
  await app.getButton('Check and accept').click();
  await getSaveButton(app).click();
  await confirmAcceptance(app);

  await expect(getVisibleText(app, 'Nothing needs review')).toBeVisible();
  expect(await owner.listRecords('unpaid')).toMatchObject([
    {
      total: 15_000,
      depositUsed: 2_000,
      outstanding: 13_000,
      createdBy: clerk.session.user.id,
    },
  ]);
});

test("accepting a repayment does not forgive its deposit's shortfall", async ({
  app,
  owner,
}) => {
  const buyer = await owner.createBuyer();
  await owner.createSale(buyer, {total: 30_060});
  await owner.createDeposit(buyer, {amount: 29_100});
  const request = {
    buyerId: buyer.id,
    received: 30_000,
    method: 'deposit',
    maxWriteOff: 60,
  };
  await uploadReviewItem(owner, 'repayment', request, 'insufficient_deposit');
  await app.open(owner);
  await openSettingsPane(app, 'review.title');

  await app.getButton('Check and accept').click();
  await app
    .getButton('Confirm repayment', await app.waitForDialog('Repay'))
    .click();
  await confirmAcceptance(app);

  await expect(getVisibleText(app, 'Nothing needs review')).toBeVisible();
  expect(await owner.listRecords('repayments')).toMatchObject([
    {received: 29_100, writeOff: 0},
  ]);
});

test('a late offline sale for a settled truckload goes to review', async ({
  app,
  page,
  context,
  owner,
}) => {
  await owner.createBuyer('Buyer A');
  const truckload = await owner.createTruckload();
  await app.open(await owner.addMember());
  await context.setOffline(true);
  await selectBuyer(app, 'Buyer A');
  await page.getByRole('radio', {name: truckload.plate}).click();
  await typeOnSaleKeypad(app, '50');
  await saveSale(app);
  await owner.api.settleTruckload({
    path: {truckloadId: truckload.id},
    body: {expectedNetAmount: 0},
  });

  await context.setOffline(false);

  await expect(page.getByText(/Sale P-\w{4}-1 was not posted/)).toBeVisible();
  await openSettingsPane(app, 'review.title');
  await expect(getGroup(app, 'Buyer A')).toContainText('truckload was settled');
  expect(await owner.listRecords()).toEqual([]);
});

test('a clerk sees why the Owner discarded a record', async ({
  app,
  secondApp: clerkApp,
  owner,
}) => {
  const buyer = await owner.createBuyer('Buyer A');
  const clerk = await owner.addMember();
  await uploadReviewItem(clerk, 'sale', {buyerId: buyer.id, total: 5_000});
  await app.open(owner);
  await openSettingsPane(app, 'review.title');

  await app.getButton('Discard').click();
  const dialog = await app.waitForDialog('Discard this record?');
  await dialog.getByLabel('Reason').fill('Entered twice');
  await app.getButton('Discard', dialog).click();

  await clerkApp.open(clerk);
  await openSettingsPane(clerkApp, 'review.title');
  await clerkApp.page.getByRole('radio', {name: 'Decided'}).click();
  await expect(clerkApp.page.getByText('Entered twice')).toBeVisible();
  expect(await owner.listRecords()).toEqual([]);
});

test('the Owner accepts a repayment with a corrected amount', async ({
  app,
  page,
  owner,
}) => {
  const buyer = await owner.createBuyer('Buyer A');
  await owner.createSale(buyer, {total: 10_000});
  const id = await uploadReviewItem(owner, 'repayment', {
    buyerId: buyer.id,
    received: 5_000,
  });
  await app.open(owner);
  await openSettingsPane(app, 'review.title');

  await app.getButton('Check and accept').click();
  const sheet = await app.waitForDialog('Repay');
  await app.typeOnKeypad('40', sheet);
  await app.getButton('Confirm repayment', sheet).click();
  await confirmAcceptance(app);

  await expect(page.getByText('Nothing needs review')).toBeVisible();
  expect(await owner.listRecords('repayments')).toMatchObject([
    {id, received: 4_000},
  ]);
});

test('the Owner accepts all the records that a signed-out clerk left', async ({
  app,
  page,
  owner,
}) => {
  await owner.createBuyer('Buyer A');
  const clerk = await owner.addMember();
  await app.open(clerk);
  await app.setNetworkMode('Airplane');
  await recordLumpSale(app, 'Buyer A', '10');
  await recordLumpSale(app, 'Buyer A', '20');
  await signOut(app);
  await app.setNetworkMode('Normal');
  await app.signIn(owner);
  await app.selectBusiness(owner.business);
  await openSettingsPane(app, 'review.title');

  const dialog = await openAcceptAllDialog(app, 2);
  await app.getButton('Accept all', dialog).click();

  await expect(page.getByText('Nothing needs review')).toBeVisible();
  const createdBy = clerk.session.user.id;
  expect(await owner.listRecords()).toMatchObject([
    {receiptNo: 2, total: 2_000, createdBy},
    {receiptNo: 1, total: 1_000, createdBy},
  ]);
});

test('a settlement line is accepted once its truckload is reopened', async ({
  app,
  page,
  owner,
}) => {
  const path = {truckloadId: (await owner.createTruckload()).id};
  await owner.api.settleTruckload({path, body: {expectedNetAmount: 0}});
  await uploadReviewItem(
    owner,
    'settlement_line',
    {...path, label: 'Freight', amount: -3_000},
    'truckload_settled',
  );
  await app.open(owner);
  await openSettingsPane(app, 'review.title');
  await app.getButton('Check and accept').click();
  await app.waitForDialog('Reopen the truckload first');

  await owner.api.reopenTruckload({path});
  await app.getButton('Accept').click();

  await expect(page.getByText('Nothing needs review')).toBeVisible();
  expect((await owner.api.getTruckload({path})).data.netAmount).toBe(-3_000);
});
