import {expect} from '@playwright/test';

export function getBuyerPane(app) {
  return app.page.getByRole('region', {name: app.t('checkout.buyers.recent')});
}

/** A tile's text is the buyer's name, then their debt or deposit. */
export function getBuyerTile(app, buyerName) {
  return getBuyerPane(app)
    .getByRole('button')
    .filter({has: app.page.getByText(buyerName, {exact: true})});
}

export function getSaleForm(app) {
  return app.page.getByRole('form', {name: app.t('terms.recordType.sale')});
}

export function getTotalField(app) {
  return getSaleForm(app).getByRole('button', {
    name: `${app.t('terms.total')} ¥`,
  });
}

export function getSaleLine(app, product) {
  return getSaleForm(app).getByRole('group', {name: product, exact: true});
}

export function getProductTile(app, product) {
  return getSaleForm(app).getByRole('button', {
    name: new RegExp(`^${product} [\\d,.]+/`),
  });
}

/** Matches Save with the print toggle on or off. */
export function getSaveButton(app) {
  return getSaleForm(app).getByRole('button', {
    name: new RegExp(`^${app.t('common.save')}`),
  });
}

export async function selectBuyer(app, buyerName) {
  await getBuyerTile(app, buyerName).click();
  await expect(getSaveButton(app)).toBeVisible();
}

export async function typeOnSaleKeypad(app, digits) {
  await app.typeOnKeypad(digits, getSaleForm(app));
}

export async function openProductSheet(app) {
  const {t} = app;
  const form = getSaleForm(app);
  await app
    .getButton(t('checkout.products.other'), form)
    .or(app.getButton(t('checkout.products.add'), form))
    .click();
  return app.waitForDialog(t('checkout.products.add'));
}

/** Adds a line through the product sheet, so the product needs no tile. */
export async function addSaleLine(app, {product, quantity, price}) {
  const {t} = app;
  const sheet = await openProductSheet(app);
  await sheet.getByLabel(t('checkout.products.name')).fill(product);
  await app.getButton(t('checkout.products.confirm'), sheet).click();
  await typeOnSaleKeypad(app, quantity);
  await app.getButton(t('checkout.next'), getSaleForm(app)).click();
  await typeOnSaleKeypad(app, price);
}

/** Gives paid now the keypad's focus, which on a phone expands the total bar. */
export async function focusPaidNow(app) {
  const form = getSaleForm(app);
  await form
    .getByRole('button', {name: app.t('checkout.payment.paidNow')})
    .or(
      form.getByRole('button', {
        name: app.t('checkout.payment.details'),
        expanded: false,
      }),
    )
    .click();
}

/** Taps Save and waits until the form is ready for the next sale. */
export async function saveSale(app) {
  await getSaveButton(app).click();
  await expect(getSaveButton(app)).toBeHidden();
}

/** Records a credit sale of `total` yuan, given as keypad text, from Checkout. */
export async function recordLumpSale(app, buyerName, total) {
  await selectBuyer(app, buyerName);
  await typeOnSaleKeypad(app, total);
  await saveSale(app);
}

/** Waits until the newest sale on the server matches `expected`. */
export async function expectLatestSale(owner, expected) {
  await expect
    .poll(async () => (await owner.listRecords())[0] ?? {})
    .toMatchObject(expected);
}
