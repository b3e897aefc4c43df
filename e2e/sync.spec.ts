import {
  getBuyerTile,
  recordLumpSale,
  saveSale,
  selectBuyer,
  typeOnSaleKeypad,
} from './support/checkout';
import {expect, test} from './support/fixtures';
import {getRow, getVisibleText} from './support/locators';
import {refuseRequests, restartOffline} from './support/network';
import {openSettingsPane} from './support/settings';

const LIVE_UPDATE_TIMEOUT_MS = 2_000;

test(
  '7. Concurrent entries on two devices',
  {tag: '@acceptance'},
  async ({app, secondApp, owner}) => {
    await owner.createBuyer('Buyer A');
    await app.open(owner);
    await secondApp.open(await owner.addMember());
    const devices = [app, secondApp];
    for (const device of devices) {
      await selectBuyer(device, 'Buyer A');
      await typeOnSaleKeypad(device, '50');
    }

    await Promise.all(devices.map(saveSale));

    await Promise.all(
      devices.map(device =>
        expect(getBuyerTile(device, 'Buyer A')).toContainText('100.00', {
          timeout: LIVE_UPDATE_TIMEOUT_MS,
        }),
      ),
    );
    const sales = await owner.listRecords();
    expect(sales.map(sale => sale.receiptNo).sort()).toEqual([1, 2]);
  },
);

test(
  '8. Offline sale and sync',
  {tag: '@acceptance'},
  async ({app, context, owner}) => {
    await owner.createBuyer('Buyer A');
    await app.open(owner);
    await context.setOffline(true);

    await recordLumpSale(app, 'Buyer A', '50');
    await app.getButton('1 not synced').click();
    await getRow(app, 'Buyer A').click();
    await expect(getVisibleText(app, /^P-\w{4}-1$/).first()).toBeVisible();
    await context.setOffline(false);

    await expect(getVisibleText(app, 'No.1').first()).toBeVisible();
    await expect(app.getButton('Synced')).toBeVisible();
    expect(await owner.listRecords()).toMatchObject([
      {
        receiptNo: 1,
        total: 5_000,
        provisionalNo: expect.stringMatching(/^P-\w{4}-1$/),
      },
    ]);
  },
);

test('the app starts offline into a working Checkout', async ({
  app,
  page,
  owner,
}) => {
  const buyer = await owner.createBuyer('Buyer A');
  await owner.createSale(buyer, {total: 3_000});
  await app.open(owner);

  await restartOffline(page);
  await recordLumpSale(app, 'Buyer A', '50');

  await expect(getBuyerTile(app, 'Buyer A')).toContainText('80.00');
  await expect(app.getButton('1 not synced')).toBeVisible();
});

test('a paused sync names its cause', async ({app, page, owner}) => {
  await app.open(owner);
  await openSettingsPane(app, 'sync.title');
  await refuseRequests(page, '**/changes?*', 503, 'database_unavailable');

  await app.getButton('Sync now').click();

  await expect(page.getByText('Sync is paused')).toBeVisible();
  await expect(
    page.getByText('The server is unavailable for now'),
  ).toBeVisible();
});
