import {
  addSaleLine,
  focusPaidNow,
  getBuyerPane,
  getBuyerTile,
  getProductTile,
  getSaleForm,
  getSaveButton,
  getTotalField,
  openProductSheet,
  saveSale,
  selectBuyer,
  typeOnSaleKeypad,
} from '../support/checkout';
import {settleTruckload} from '../support/truckloads';
import {expect, test} from './fixtures';
import {BUYER_NAMES, PRODUCTS} from './saleNames';

const LONG_NAMES = {
  en: 'Northern Riverside Wholesale Cooperative',
  zh: '城北滨江农副产品批发配送有限公司第二分公司'.repeat(2).slice(0, 40),
};

/** The preview's AsyncStorage writes to IndexedDB. */
async function failStorageWrites(page) {
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('Storage quota exceeded', 'QuotaExceededError');
    };
  });
}

async function addTileLine(app, tileIndex, quantity) {
  await getProductTile(app, '.+').nth(tileIndex).click();
  await typeOnSaleKeypad(app, quantity);
}

async function closeSheet(app) {
  await app.getButton(app.t('common.close')).click();
}

async function returnToBuyers(app, isPhone) {
  if (isPhone) {
    await app.getButton(app.t('common.back')).click();
  }
}

test('checkout', async ({app, page, openDemo, capture, isPhone}) => {
  const {t} = app;
  const account = await openDemo();
  const {data: buyers} = await account.api.listBuyers();
  const [buyer, otherBuyer] = buyers
    .filter(({debtBalance}) => debtBalance > 0)
    .sort(
      (left, right) =>
        Date.parse(right.lastSaleAt) - Date.parse(left.lastSaleAt),
    );
  await capture('checkout-start');

  await selectBuyer(app, buyer.name);
  await capture('checkout-buyer');
  await page
    .getByRole('button', {name: t('checkout.truckloads.choose')})
    .click();
  const picker = await app.waitForDialog(t('checkout.truckloads.choose'));
  await capture('checkout-truckloads');
  await picker.getByRole('button').last().click();

  await addTileLine(app, 0, '52.5');
  await app.getButton(t('checkout.weighing.open')).click();
  const sheet = await app.waitForDialog(
    t('checkout.weighing.title', {product: ''}),
  );
  for (const grossWeight of ['51', '53.5']) {
    await app.getButton(t('checkout.weighing.add')).click();
    await app.typeOnKeypad(grossWeight, sheet);
  }
  await sheet.getByRole('button', {name: t('checkout.weighing.tare')}).click();
  await app.typeOnKeypad('3', sheet);
  await capture('checkout-weighing');
  await app.getButton(t('common.done')).click();
  await addTileLine(app, 1, '8');
  await addTileLine(app, 2, '25');
  await capture('checkout-filled');

  await openProductSheet(app);
  await capture('checkout-product');
  await closeSheet(app);

  await getTotalField(app).click();
  await typeOnSaleKeypad(app, '900');
  await focusPaidNow(app);
  await typeOnSaleKeypad(app, '300');
  await capture('checkout-payment');
  await app.getButton(t('terms.note')).click();
  await capture('checkout-note');
  await closeSheet(app);

  await returnToBuyers(app, isPhone);
  await getBuyerTile(app, otherBuyer.name).click();
  await capture('checkout-hold-or-move');
  await app.getButton(t('checkout.drafts.confirmSuspend')).click();
  await addTileLine(app, 0, '');
  await getSaveButton(app).click();
  await capture('checkout-error');

  await returnToBuyers(app, isPhone);
  await capture('checkout-held');
  await page.getByRole('button', {name: t('checkout.drafts.title')}).click();
  await capture('checkout-held-list');
  await app
    .getButton(t('checkout.drafts.discardNamed', {name: buyer.name}))
    .click();
  await capture('checkout-discard');
  await app.getButton(t('checkout.drafts.discard')).click();

  await getBuyerPane(app).getByRole('searchbox').fill('Zhu 99');
  await capture('checkout-no-match');
});

test('checkout of a new business', async ({app, owner, capture}) => {
  await app.open(owner);
  await capture('checkout-empty');

  await app.setNetworkMode('Airplane');
  await app.getButton(app.t('checkout.buyers.walkInSale')).click();
  await typeOnSaleKeypad(app, '95');
  await focusPaidNow(app);
  await typeOnSaleKeypad(app, '100');
  await capture('checkout-walk-in');
  await saveSale(app);
  await capture('checkout-saved-offline');
});

test('checkout that cannot be saved', async ({
  app,
  page,
  owner,
  capture,
  language,
}) => {
  const {t} = app;
  const buyer = await owner.createBuyer(BUYER_NAMES[language]);
  const truckload = await owner.createTruckload();
  await app.open(owner);
  await selectBuyer(app, buyer.name);
  await addSaleLine(app, {
    product: PRODUCTS[language],
    quantity: '25',
    price: '4.2',
  });
  await page
    .getByRole('button', {name: t('checkout.truckloads.choose')})
    .click();
  const picker = await app.waitForDialog(t('checkout.truckloads.choose'));
  await picker.getByText(truckload.plate).click();

  await settleTruckload(owner, truckload);
  await page.getByText(t('checkout.errors.truckload_closed')).waitFor();
  await capture('checkout-truckload-closed');
  await app.getButton(t('checkout.truckloads.unlink')).click();

  await failStorageWrites(page);
  await getSaveButton(app).click();
  await page.getByText(t('checkout.failedWrite.sale')).waitFor();
  await capture('checkout-storage-failure');
});

test('checkout with extreme data', async ({
  app,
  page,
  owner,
  capture,
  language,
  isPhone,
}) => {
  const longName = LONG_NAMES[language];
  const buyer = await owner.createBuyer(longName);
  const line = {
    product: longName,
    qty: '1',
    unit: longName.slice(0, 10),
    unitPrice: 999,
  };
  await owner.createSale(buyer, {lines: [line], total: 999_999_999});
  await owner.createSale(null, {
    lines: [{...line, unitPrice: 950}],
    total: 950,
    paidNow: 950,
  });
  await owner.createDeposit(buyer, {amount: 111_111_111});
  for (const plate of ['鲁V·3K582', '桂C·88D16', '云G·52A07', longName]) {
    await owner.createTruckload({plate, supplier: longName});
  }
  await app.open(owner);
  await selectBuyer(app, longName);
  for (let lineCount = 1; lineCount < 30; lineCount += 1) {
    await addTileLine(app, 0, '1');
  }
  await addTileLine(app, 0, '999999.999');
  await capture('checkout-extreme');
  const quantityFields = getSaleForm(app).getByRole('button', {
    name: app.t('terms.quantity'),
  });
  for (const control of [
    quantityFields.nth(28),
    quantityFields.nth(29),
    getSaveButton(app),
  ]) {
    await expect.soft(control).toBeInViewport({ratio: 0.99});
  }

  await getTotalField(app).click();
  await typeOnSaleKeypad(app, '9999999.99');
  await focusPaidNow(app);
  await typeOnSaleKeypad(app, '1234567.89');
  await capture('checkout-extreme-payment');

  if (isPhone) {
    await app.getButton(app.t('checkout.payment.details')).click();
    await app.getButton(app.t('common.more')).click();
    await capture('checkout-menu');
    await closeSheet(app);
  }
  await app.getButton(app.t('checkout.drafts.suspend')).click();
  await page
    .getByRole('button', {name: app.t('checkout.drafts.title')})
    .click();
  await capture('checkout-extreme-held');
});
