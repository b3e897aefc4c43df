import {openBuyer} from '../support/buyers';
import {
  getSaleForm,
  getSaveButton,
  typeOnSaleKeypad,
} from '../support/checkout';
import {uploadReviewItem} from '../support/review';
import {openSettingsPane} from '../support/settings';
import {expect, test} from './fixtures';
import {BUYER_NAMES, PRODUCTS, UNITS} from './saleNames';

test('sale correction', async ({app, page, owner, capture, language}) => {
  const {t} = app;
  const name = BUYER_NAMES[language];
  const product = PRODUCTS[language];
  const unit = UNITS[language];
  const buyer = await owner.createBuyer(name);
  const truckload = await owner.createTruckload();
  const fields = {
    truckloadId: truckload.id,
    lines: [{product, qty: '120.5', unit, unitPrice: 420}],
    total: 50_000,
    paidNow: 10_000,
    paymentMethod: 'cash',
    depositUsed: 20_000,
  };
  await owner.createDeposit(buyer, {amount: 25_000});
  const sale = await owner.createSale(buyer, fields);
  await uploadReviewItem(
    owner,
    'sale',
    {...fields, buyerId: buyer.id},
    'insufficient_deposit',
  );
  await app.open(owner);

  await openSettingsPane(app, 'review.title');
  await app.getButton(t('review.checkAndAccept')).click();
  await capture('checkout-review');
  await app.getButton(t('common.back')).last().click();

  await openBuyer(app, name);
  await page.getByRole('button', {name: `No.${sale.receiptNo}`}).click();
  const editButton = app.getButton(t('records.actions.edit'));
  await editButton.click({trial: true});
  let sendResponse;
  const response = new Promise(resolve => (sendResponse = resolve));
  await page.route(`**/records/${sale.id}`, async route =>
    route.fulfill(await response),
  );
  await editButton.click();
  await capture('checkout-edit-loading');
  sendResponse({
    status: 500,
    json: {code: 'internal_error', message: '', details: {}},
  });
  await page.getByText(t('common.loadFailed')).waitFor();
  await capture('checkout-edit-error');
  await page.unrouteAll();
  await app.getButton(t('common.retry')).click();
  await getSaveButton(app).waitFor();
  await capture('checkout-edit');

  await typeOnSaleKeypad(app, '9');
  await app.setNetworkMode('Airplane');
  await capture('checkout-edit-offline');
  await app.getButton(t('common.back')).click();
  await capture('checkout-edit-leave');
  await app.getButton(t('common.unsavedChanges.discard')).click();
  await expect(getSaleForm(app)).toBeHidden();
});

test('opening debt correction', async ({
  app,
  page,
  owner,
  capture,
  language,
}) => {
  const buyer = await owner.createBuyer(BUYER_NAMES[language], {
    openingDebt: 128_050,
  });
  await app.open(owner);
  await openBuyer(app, buyer.name);
  await page.getByRole('button', {name: 'No.1'}).click();
  await app.getButton(app.t('records.actions.edit')).click();
  await getSaveButton(app).waitFor();
  await capture('checkout-opening-debt');
});
