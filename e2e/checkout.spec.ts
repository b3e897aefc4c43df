import {Account} from './support/Account';
import {
  addSaleLine,
  expectLatestSale,
  focusPaidNow,
  getBuyerPane,
  getBuyerTile,
  getProductTile,
  getSaleForm,
  getSaleLine,
  getSaveButton,
  getTotalField,
  recordLumpSale,
  saveSale,
  selectBuyer,
  typeOnSaleKeypad,
} from './support/checkout';
import {expect, test} from './support/fixtures';

function createBananaSale(owner, buyer, unitPrice = 5200) {
  return owner.createSale(buyer, {
    lines: [{product: 'Bananas', qty: '1', unit: 'box', unitPrice}],
    total: unitPrice,
    paidNow: unitPrice,
  });
}

test('1. Empty start', {tag: '@acceptance'}, async ({app, page}) => {
  await page.goto('/');
  await app.signIn(await Account.signIn());

  await app.getButton(app.t('businesses.create')).click();
  const sheet = await app.waitForDialog(app.t('businesses.create'));
  await sheet.getByLabel(app.t('businesses.name')).fill('East Gate Produce');
  await app.getButton(app.t('businesses.confirmCreate'), sheet).click();

  await expect(page.getByText('Add your first buyer')).toBeVisible();
  await expect(getBuyerPane(app).getByRole('button')).toHaveText([
    /Add buyer/,
    /Walk-in sale/,
  ]);
});

test('2. Debt from a sale', {tag: '@acceptance'}, async ({app, owner}) => {
  const buyer = await owner.createBuyer();
  await app.open(owner);

  await recordLumpSale(app, buyer.name, '256');

  await expect(getBuyerTile(app, buyer.name)).toContainText('Owes ¥256.00');
  await expectLatestSale(owner, {total: 25_600, paidNow: 0, status: 'unpaid'});
  expect((await owner.getBuyer(buyer)).debtBalance).toBe(25_600);
});

test(
  '3. Deposit applied to a sale',
  {tag: '@acceptance'},
  async ({app, page, owner}) => {
    const buyer = await owner.createBuyer();
    await owner.createDeposit(buyer, {amount: 10_000});
    await app.open(owner);

    await selectBuyer(app, buyer.name);
    await expect(page.getByRole('switch', {name: 'Use deposit'})).toBeChecked();
    await typeOnSaleKeypad(app, '150');
    await saveSale(app);

    await expect(getBuyerTile(app, buyer.name)).toContainText('Owes ¥50.00');
    await expectLatestSale(owner, {
      depositUsed: 10_000,
      outstanding: 5_000,
      status: 'partial',
    });
    expect((await owner.getBuyer(buyer)).depositBalance).toBe(0);
  },
);

for (const [deviceName, viewport] of Object.entries({
  tablet: {width: 1280, height: 800},
  phone: {width: 360, height: 720},
})) {
  test(`a credit sale of 25 at the usual price takes five taps on a ${deviceName}`, async ({
    app,
    page,
    owner,
  }) => {
    const buyer = await owner.createBuyer();
    await createBananaSale(owner, buyer);
    await page.setViewportSize(viewport);
    await app.open(owner);
    await page.evaluate(() => {
      globalThis.tapCount = 0;
      globalThis.addEventListener(
        'pointerdown',
        () => (globalThis.tapCount += 1),
        true,
      );
    });

    await getBuyerTile(app, buyer.name).click();
    await getProductTile(app, 'Bananas').click();
    await typeOnSaleKeypad(app, '25');
    await getSaveButton(app).click();

    await expectLatestSale(owner, {
      lines: [{product: 'Bananas', qty: '25', unit: 'box', unitPrice: 5200}],
      outstanding: 130_000,
    });
    expect(await page.evaluate(() => globalThis.tapCount)).toBe(5);
    await expect(getBuyerTile(app, buyer.name)).toBeVisible();
  });
}

test('the last saved sale opens from Checkout', async ({app, page, owner}) => {
  await owner.createBuyer('Buyer A');
  await app.open(owner);
  await recordLumpSale(app, 'Buyer A', '8');

  await app.getButton('Last saved · Buyer A').click();

  await expect(page.getByRole('heading', {name: 'No.1'})).toBeVisible();
});

test('a search without a match adds that buyer to the sale', async ({
  app,
  page,
  owner,
}) => {
  await owner.createBuyer();
  await app.open(owner);

  await page.getByRole('searchbox').fill('Corner Cafe');
  await app.getButton('Add “Corner Cafe”').click();
  await app.getButton('Save', await app.waitForDialog('Add buyer')).click();
  await expect(getSaleForm(app)).toContainText('Corner Cafe');
  await typeOnSaleKeypad(app, '8');
  await saveSale(app);

  await expect(getBuyerTile(app, 'Corner Cafe')).toContainText('Owes ¥8.00');
});

test('tiles keep their order when another device sells and adds a buyer', async ({
  app,
  owner,
}) => {
  const olderBuyer = await owner.createBuyer('Buyer A');
  await owner.createBuyer('Buyer B');
  await app.open(owner);

  await owner.createSale(olderBuyer, {total: 5_000});
  await owner.createBuyer('Buyer C');

  await expect(
    getBuyerPane(app).getByRole('button', {name: /^Buyer/}),
  ).toHaveText([/Buyer B/, /Buyer A.*¥50\.00/, /Buyer C/]);
});

test("one tap applies the stall's newer price", async ({app, owner}) => {
  const buyer = await owner.createBuyer();
  await createBananaSale(owner, buyer, 5200);
  await createBananaSale(owner, null, 5500);
  await app.open(owner);
  await selectBuyer(app, buyer.name);
  await getProductTile(app, 'Bananas').click();
  await typeOnSaleKeypad(app, '2');

  await app.getButton('Use the latest price, 55.00').click();

  await expect(getTotalField(app)).toHaveAccessibleName('Total ¥110.00');
});

test('a sale keeps its truckload, overridden total, part payment and note', async ({
  app,
  page,
  owner,
}) => {
  const buyer = await owner.createBuyer();
  const truckload = await owner.createTruckload();
  await app.open(owner);
  await selectBuyer(app, buyer.name);

  await page.getByRole('radio', {name: truckload.plate}).click();
  await addSaleLine(app, {product: 'Leeks', quantity: '2', price: '128.3'});
  await getTotalField(app).click();
  await typeOnSaleKeypad(app, '256');
  await focusPaidNow(app);
  await typeOnSaleKeypad(app, '56');
  await page.getByRole('radio', {name: 'Transfer'}).click();
  await app.getButton('Note').click();
  await (await app.waitForDialog('Note')).getByRole('textbox').fill('Gate 3');
  await app.getButton('Done').click();
  await saveSale(app);

  await expectLatestSale(owner, {
    truckloadId: truckload.id,
    lines: [{amount: 25_660}],
    total: 25_600,
    paidNow: 5_600,
    paymentMethod: 'transfer',
    note: 'Gate 3',
  });
});

test('a truckload that is settled meanwhile must be removed before saving', async ({
  app,
  page,
  owner,
}) => {
  const buyer = await owner.createBuyer();
  const truckload = await owner.createTruckload();
  await app.open(owner);
  await selectBuyer(app, buyer.name);
  await page.getByRole('radio', {name: truckload.plate}).click();
  await typeOnSaleKeypad(app, '9');

  await owner.api.settleTruckload({
    path: {truckloadId: truckload.id},
    body: {expectedNetAmount: 0},
  });
  await page.getByText('This truckload is no longer open').waitFor();
  await getSaveButton(app).click();

  await expect(page.getByRole('alert')).toContainText('no longer open');
  await app.getButton('Remove').click();
  await saveSale(app);
  await expectLatestSale(owner, {total: 900, truckloadId: null});
});

test('the draft survives rotation and a restart', async ({
  app,
  page,
  owner,
}) => {
  const buyer = await owner.createBuyer();
  await app.open(owner);
  await selectBuyer(app, buyer.name);
  await addSaleLine(app, {product: 'Leeks', quantity: '12', price: '2'});

  await page.setViewportSize({width: 800, height: 1280});
  await expect(getSaleLine(app, 'Leeks')).toContainText('24.00');
  await page.reload();

  await saveSale(app);
  await expectLatestSale(owner, {buyerId: buyer.id, total: 2_400});
});

test('scrolling the tiles reaches the least recent buyer', async ({
  app,
  page,
  owner,
}) => {
  for (let number = 1; number <= 120; number += 1) {
    await owner.createBuyer(`Shop ${number}`);
  }
  await app.open(owner);
  await getBuyerTile(app, 'Shop 120').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 5_000);
    expect(await getBuyerTile(app, 'Shop 1').isVisible()).toBe(true);
  }).toPass();
});
