import {openBuyer} from './support/buyers';
import {
  expectLatestSale,
  getSaleForm,
  getSaveButton,
  typeOnSaleKeypad,
} from './support/checkout';
import {expect, test} from './support/fixtures';
import {confirmAcceptance, uploadReviewItem} from './support/review';
import {openSettingsPane} from './support/settings';

async function openFirstSaleForEdit(app, owner, buyer) {
  await app.open(owner);
  await openBuyer(app, buyer.name);
  await app.page.getByRole('button', {name: 'No.1'}).click();
  await app.getButton('Edit').click();
}

async function saveEdit(app) {
  await getSaveButton(app).click();
  const dialog = await app.waitForDialog('Replace No.1?');
  await dialog.getByLabel('Reason').fill('Entered wrongly');
  await app.getButton('Replace', dialog).click();
  await expect(getSaleForm(app)).toBeHidden();
}

test('an edit moves a sale to another buyer with its payment', async ({
  app,
  owner,
}) => {
  const buyer = await owner.createBuyer('Buyer A');
  const otherBuyer = await owner.createBuyer('Buyer B');
  await owner.createSale(buyer, {total: 15_000, paidNow: 2_000});
  await openFirstSaleForEdit(app, owner, buyer);

  await app.getButton('Change buyer').click();
  await app.getButton('Buyer B', await app.waitForDialog('Buyer')).click();
  await saveEdit(app);

  await expectLatestSale(owner, {
    buyerId: otherBuyer.id,
    paidNow: 2_000,
    outstanding: 13_000,
  });
});

test('an edit of an opening debt leaves the deposit alone', async ({
  app,
  owner,
}) => {
  const buyer = await owner.createBuyer('Buyer A', {
    openingDebt: 50_000,
    openingDeposit: 10_000,
  });
  await openFirstSaleForEdit(app, owner, buyer);

  await typeOnSaleKeypad(app, '450');
  await saveEdit(app);

  expect(await owner.getBuyer(buyer)).toMatchObject({
    debtBalance: 45_000,
    depositBalance: 10_000,
  });
});

test('a review item is posted with its corrected total', async ({
  app,
  page,
  owner,
}) => {
  const buyer = await owner.createBuyer();
  const itemId = await uploadReviewItem(owner, 'sale', {
    buyerId: buyer.id,
    total: 9_000,
  });
  await app.open(owner);
  await openSettingsPane(app, 'review.title');
  await app.getButton('Check and accept').click();

  await typeOnSaleKeypad(app, '80');
  await getSaveButton(app).click();
  await confirmAcceptance(app);

  await expect(page.getByText('Nothing needs review').last()).toBeVisible();
  await expectLatestSale(owner, {id: itemId, total: 8_000});
});
