import {
  chooseBuyerAction,
  openAddBuyerSheet,
  openBuyer,
  openBuyerMenu,
} from './support/buyers';
import {expect, test} from './support/fixtures';
import {getGroup, getRow} from './support/locators';

async function listBuyers(account) {
  return (await account.api.listBuyers()).data;
}

/** Compares positions, because a recycling list moves its rows without reordering their elements. */
async function expectRowOrder(app, names) {
  await expect(async () => {
    const boxes = await Promise.all(
      names.map(name => getRow(app, name).boundingBox()),
    );
    const offsets = boxes.map(box => box.y);
    expect(offsets).toEqual([...offsets].sort((left, right) => left - right));
  }).toPass();
}

test('a buyer added offline is marked until it syncs', async ({app, owner}) => {
  await app.open(owner);
  await app.setNetworkMode('Airplane');
  const sheet = await openAddBuyerSheet(app);
  await sheet.getByLabel('Name').fill('Corner Shop');
  await sheet.getByLabel('Phone').fill('13900000012');
  await app.getButton('Save', sheet).click();
  await expect(getRow(app, 'Corner Shop')).toContainText('Not synced');

  await app.setNetworkMode('Normal');

  await expect(getRow(app, 'Corner Shop')).not.toContainText('Not synced');
  expect(await listBuyers(owner)).toMatchObject([
    {name: 'Corner Shop', phone: '13900000012'},
  ]);
});

test('a clerk edits a buyer', async ({app, page, owner}) => {
  const buyer = await owner.createBuyer('Buyer A', {note: 'North gate'});
  await app.open(await owner.addMember());
  await openBuyer(app, 'Buyer A');

  await chooseBuyerAction(app, 'Buyer A', 'Edit');
  const sheet = await app.waitForDialog('Edit buyer');
  await sheet.getByLabel('Name').fill('Corner Shop');
  await sheet.getByLabel('Note').clear();
  await app.getButton('Save', sheet).click();

  await expect(page.getByRole('heading', {name: 'Corner Shop'})).toBeVisible();
  expect(await owner.getBuyer(buyer)).toMatchObject({
    name: 'Corner Shop',
    note: null,
  });
});

test('the Owner deletes a buyer with zero balances', async ({
  app,
  page,
  owner,
}) => {
  await owner.createBuyer('Buyer A');
  await owner.createBuyer('Buyer B');
  await app.open(owner);
  await openBuyer(app, 'Buyer B');

  await chooseBuyerAction(app, 'Buyer B', 'Delete');
  await app
    .getButton('Delete', await app.waitForDialog('Delete Buyer B?'))
    .click();

  await expect(page.getByRole('heading', {name: 'Buyer A'})).toBeVisible();
  expect(await listBuyers(owner)).toMatchObject([{name: 'Buyer A'}]);
});

test('a clerk sees Delete disabled with the reason', async ({app, owner}) => {
  await owner.createBuyer('Buyer A');
  await app.open(await owner.addMember());
  await openBuyer(app, 'Buyer A');

  const menu = await openBuyerMenu(app, 'Buyer A');

  await expect(
    app.getButton('Delete Only the Owner can do this', menu),
  ).toBeDisabled();
});

test(
  'the Owner adds a buyer with opening balances',
  {tag: '@trading'},
  async ({app, page, owner}) => {
    await app.open(owner);
    const sheet = await openAddBuyerSheet(app);
    await sheet.getByLabel('Name').fill('Corner Shop');
    await sheet.getByRole('switch', {name: 'Opening balances'}).click();
    await sheet.getByLabel('Opening debt').fill('1200.50');
    await sheet.getByLabel('Opening deposit').fill('300');
    await sheet.getByRole('button', {name: 'Debt date'}).click();
    const calendar = await app.waitForDialog('Debt date');
    await app.getButton('Previous month', calendar).click();
    const day = calendar.getByRole('button', {name: /-15$/});
    const debtDate = await day.getAttribute('aria-label');
    await day.click();

    await app.getButton('Save', sheet).click();

    await expect(getGroup(app, 'Debt')).toContainText('¥1,200.50');
    await expect(getGroup(app, 'Deposit')).toContainText('¥300.00');
    await expect(
      page.getByRole('button', {name: 'Opening debt'}),
    ).toContainText(debtDate);
  },
);

test(
  'the debtor list sorts three ways',
  {tag: '@trading'},
  async ({app, page, owner}) => {
    await owner.createBuyer('Oldest', {
      openingDebt: 20_000,
      openingDebtOn: '2025-01-01',
    });
    await owner.createSale(await owner.createBuyer('Largest'), {
      total: 90_000,
    });
    await owner.createSale(await owner.createBuyer('Newest'), {
      total: 5_000,
    });
    await app.open(owner);
    await app.openSection('buyers');

    await expectRowOrder(app, ['Largest', 'Oldest', 'Newest']);
    await page.getByRole('radio', {name: 'Oldest debt'}).click();
    await expectRowOrder(app, ['Oldest', 'Largest', 'Newest']);
    await page.getByRole('radio', {name: 'Recent'}).click();
    await expectRowOrder(app, ['Newest', 'Largest', 'Oldest']);
  },
);

test('the debtor list totals the debt', async ({app, page, owner}) => {
  await owner.createBuyer('Shop A', {openingDebt: 20_000});
  await owner.createBuyer('Shop B', {openingDebt: 95_000});
  await owner.createBuyer('Shop C');
  await app.open(owner);

  await app.openSection('buyers');

  await expect(page.getByText('2 buyers owe¥1,150.00')).toBeVisible();
});

test('the detail pane keeps its buyer when a sale reorders the list', async ({
  app,
  page,
  owner,
}) => {
  await owner.createBuyer('Shop A', {openingDebt: 10_000});
  const otherBuyer = await owner.createBuyer('Shop B');
  await app.open(owner);
  await app.openSection('buyers');
  await page.getByRole('heading', {name: 'Shop A'}).waitFor();

  await owner.createSale(otherBuyer, {total: 50_000});

  await expectRowOrder(app, ['Shop B', 'Shop A']);
  await expect(page.getByRole('heading', {name: 'Shop A'})).toBeVisible();
});

test('a list keeps its scroll position behind another screen', async ({
  app,
  page,
  owner,
}) => {
  for (let rank = 1; rank <= 60; rank += 1) {
    await owner.createBuyer(`Shop ${rank}`, {openingDebt: 10_000 - rank});
  }
  await app.open(owner);
  await app.openSection('buyers');
  await getRow(app, 'Shop 1').hover();
  await page.mouse.wheel(0, 10_000);
  await getRow(app, 'Shop 60').click();
  await app.getButton('Statement').click();

  await app.getButton('Back').click();

  await expect(getRow(app, 'Shop 60')).toBeInViewport();
  await expect(getRow(app, 'Shop 30')).toBeHidden();
});
