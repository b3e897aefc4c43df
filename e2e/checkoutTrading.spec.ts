import {
  addSaleLine,
  expectLatestSale,
  focusPaidNow,
  getBuyerTile,
  getProductTile,
  getSaleForm,
  getSaleLine,
  getSaveButton,
  saveSale,
  selectBuyer,
  typeOnSaleKeypad,
} from './support/checkout';
import {expect, test} from './support/fixtures';

const LEEKS = {product: 'Leeks', quantity: '12', price: '2'};

test.describe('walk-in sale', {tag: '@trading'}, () => {
  test.beforeEach(async ({app, owner}) => {
    await app.open(owner);
    await app.getButton('Walk-in sale').click();
    await typeOnSaleKeypad(app, '95');
    await focusPaidNow(app);
  });

  test('is saved without a buyer, and cash above the total is change', async ({
    app,
    page,
    owner,
  }) => {
    await typeOnSaleKeypad(app, '100');

    await expect(page.getByRole('group', {name: 'Change'})).toContainText(
      '¥5.00',
    );
    await saveSale(app);
    await expectLatestSale(owner, {
      buyerId: null,
      paidNow: 9_500,
      paymentMethod: 'cash',
      status: 'paid',
    });
  });

  test('must be paid in full', async ({app, page}) => {
    await typeOnSaleKeypad(app, '90');

    await getSaveButton(app).click();

    await expect(page.getByRole('alert')).toHaveText(
      'A walk-in sale must be paid in full',
    );
    await expect(page.getByRole('radio', {name: 'Credit'})).toBeHidden();
  });
});

test.describe('held sales', {tag: '@trading'}, () => {
  test.beforeEach(async ({app, owner}) => {
    await owner.createBuyer('Buyer A');
    await owner.createBuyer('Buyer B');
    await app.open(owner);
    await selectBuyer(app, 'Buyer A');
    await addSaleLine(app, LEEKS);
  });

  test('a held sale survives a restart and resumes in one tap', async ({
    app,
    page,
  }) => {
    await app.getButton('Hold').click();
    await expect(app.getButton('Held sales 1')).toBeVisible();
    await page.reload();
    await expect(getBuyerTile(app, 'Buyer A')).toContainText('Held');

    await getBuyerTile(app, 'Buyer A').click();
    await saveSale(app);

    await expect(getBuyerTile(app, 'Buyer A')).toHaveAccessibleName(
      'Buyer A Owes ¥24.00',
    );
  });

  test('tapping another buyer can hold the sale', async ({app}) => {
    await getBuyerTile(app, 'Buyer B').click();
    await app.getButton('Hold it').click();

    await expect(getBuyerTile(app, 'Buyer A')).toContainText('Held');
    await expect(getSaleForm(app)).toContainText('Buyer B');
    await expect(getSaleLine(app, 'Leeks')).toBeHidden();
  });

  test('tapping another buyer can move the sale', async ({app}) => {
    await getBuyerTile(app, 'Buyer B').click();
    await app.getButton('Move it').click();
    await saveSale(app);

    await expect(getBuyerTile(app, 'Buyer B')).toContainText('Owes ¥24.00');
  });

  test('a held sale is discarded after a confirmation', async ({app}) => {
    await app.getButton('Hold').click();
    await app.getButton('Resume').click();

    await app.getButton('Discard the sale for Buyer A').click();
    await app
      .getButton('Discard', await app.waitForDialog('Discard this sale?'))
      .click();

    await expect(getBuyerTile(app, 'Buyer A')).toHaveAccessibleName(
      'Buyer A No debt',
    );
  });
});

test.describe('gross and tare', {tag: '@trading'}, () => {
  const weighing = {
    grossWeights: ['52.5', '51', '53.5'],
    packageCount: 3,
    tarePerPackage: '3',
  };

  test('several weighings less the tare give the quantity', async ({
    app,
    owner,
  }) => {
    const buyer = await owner.createBuyer();
    await app.open(owner);
    await selectBuyer(app, buyer.name);
    await addSaleLine(app, {product: 'Tomatoes', quantity: '', price: '2.8'});

    await app.getButton('Gross / tare').click();
    const sheet = await app.waitForDialog('Weigh Tomatoes');
    for (const grossWeight of weighing.grossWeights) {
      await app.typeOnKeypad(grossWeight, sheet);
      await app.getButton('Add weight').click();
    }
    await sheet.getByRole('button', {name: 'Tare per package'}).click();
    await app.typeOnKeypad('3', sheet);
    await app.getButton('Done').click();
    await saveSale(app);

    await expectLatestSale(owner, {
      lines: [{qty: '148', weighing}],
      total: 41_440,
    });
  });

  test('the tare is remembered per product', async ({app, owner}) => {
    const buyer = await owner.createBuyer();
    await owner.createSale(null, {
      lines: [
        {
          product: 'Tomatoes',
          qty: '148',
          unit: 'jin',
          unitPrice: 280,
          weighing,
        },
      ],
      total: 41_440,
      paidNow: 41_440,
    });
    await app.open(owner);
    await selectBuyer(app, buyer.name);
    await getProductTile(app, 'Tomatoes').click();

    await app.getButton('Gross / tare').click();

    await expect(app.getButton('Tare per package 3')).toBeVisible();
  });
});
