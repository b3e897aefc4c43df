import {
  expectLatestSale,
  getBuyerTile,
  recordLumpSale,
} from './support/checkout';
import {expect, test} from './support/fixtures';
import {getRow} from './support/locators';
import {restartOffline} from './support/network';
import {
  getBusinessSwitch,
  openSettingsPane,
  openSignOutDialog,
  removeMember,
  signOut,
} from './support/settings';

test('switching business shows only the buyers of the new one', async ({
  app,
  owner,
}) => {
  await owner.createBuyer('Buyer A');
  const otherOwner = await owner.createBusiness('East Gate Fruit');
  await otherOwner.createBuyer('Buyer B');
  await app.open(owner);

  await getBusinessSwitch(app, owner.business.name).click();
  await expect(getRow(app, owner.business.name)).toContainText('Current');
  await getRow(app, 'East Gate Fruit').click();

  await expect(getBuyerTile(app, 'Buyer B')).toBeVisible();
  await expect(getBuyerTile(app, 'Buyer A')).toBeHidden();
});

test('a stored business opens offline after a switch fails', async ({
  app,
  page,
  owner,
}) => {
  await owner.createBuyer('Buyer A');
  await owner.createBusiness('East Gate Fruit');
  await app.open(owner);
  await page.route('**/snapshot', route => route.abort());
  await getBusinessSwitch(app, owner.business.name).click();
  await getRow(app, 'East Gate Fruit').click();
  await expect(page.getByText("Can't reach server")).toBeVisible();
  await restartOffline(page);

  await app.getButton('Back').click();
  await app.selectBusiness(owner.business);

  await expect(getBuyerTile(app, 'Buyer A')).toBeVisible();
});

test('signing out warns about unsynced records in another business', async ({
  app,
  page,
  owner,
}) => {
  await owner.createBuyer('Buyer A');
  await owner.createBusiness('East Gate Fruit');
  await app.open(owner);
  await page.route('**/api/sales', route => route.abort());
  await recordLumpSale(app, 'Buyer A', '50');
  await getBusinessSwitch(app, owner.business.name).click();
  await getRow(app, 'East Gate Fruit').click();
  await getBusinessSwitch(app, 'East Gate Fruit').waitFor();

  const dialog = await openSignOutDialog(app);

  await expect(dialog).toContainText('1 record is not synced');
});

test('unsynced records are sent after signing out and in again', async ({
  app,
  owner,
}) => {
  await owner.createBuyer('Buyer A');
  await app.open(owner);
  await app.setNetworkMode('Airplane');
  await recordLumpSale(app, 'Buyer A', '50');

  await signOut(app);
  await app.setNetworkMode('Normal');
  await app.signIn(owner);
  await app.selectBusiness(owner.business);

  await expectLatestSale(owner, {total: 5_000});
});

test('the Owner renames the business', async ({app, owner}) => {
  await app.open(owner);
  await openSettingsPane(app, 'settings.business.title');

  await app.getButton('Rename').click();
  const dialog = await app.waitForDialog('Rename business');
  await dialog.getByLabel('Business name').fill('Valley Fruit');
  await app.getButton('Save', dialog).click();

  await expect(getBusinessSwitch(app, 'Valley Fruit')).toBeVisible();
});

test('the removal notice uses the current name of a renamed business', async ({
  app,
  page,
  owner,
}) => {
  const clerk = await owner.addMember();
  await app.open(clerk);
  await owner.api.updateBusiness({
    path: {businessId: owner.business.id},
    body: {name: 'Valley Fruit'},
  });
  await getBusinessSwitch(app, 'Valley Fruit').waitFor();

  await removeMember(owner, clerk);

  await expect(
    page.getByText('You were removed from Valley Fruit'),
  ).toBeVisible();
});

test(
  'the hour at which the trading day starts applies to reports',
  {tag: '@trading'},
  async ({app, owner}) => {
    const buyer = await owner.createBuyer();
    const sale = await owner.createSale(buyer, {
      total: 5_000,
      createdAt: '2026-03-10T02:00:00+08:00',
    });
    await app.open(owner);
    await openSettingsPane(app, 'settings.business.title');

    await app.getButton('Change').click();
    const sheet = await app.waitForDialog('Trading day starts at');
    await sheet.getByRole('radio', {name: '18:00'}).click();
    await app.getButton('Save', sheet).click();
    await expect(sheet).toBeHidden();

    const {data} = await owner.api.getReport({
      path: {tab: 'sales'},
      query: {from: '2026-03-09', to: '2026-03-09'},
    });
    expect(data.rows).toMatchObject([{id: sale.id}]);
  },
);
