import {readFile} from 'node:fs/promises';
import {expect, test} from './support/fixtures';
import {getGroup, getVisibleText} from './support/locators';
import {createSales, voidRecord} from './support/records';
import {
  expectRecordDetail,
  getRecordRow,
  getRecordRows,
  lookUpReceipt,
  openFilter,
  openReport,
  selectFilter,
} from './support/reports';
import {settleTruckload} from './support/truckloads';

const LAST_YEAR = new Date(Date.now() - 400 * 86_400_000).toISOString();

test('an empty report says so', async ({app, owner}) => {
  await app.open(owner);

  await openReport(app);

  await expect(getVisibleText(app, 'No records in this range')).toBeVisible();
});

test('totals keep each method apart', async ({app, owner}) => {
  const buyer = await owner.createBuyer();
  await owner.createDeposit(buyer, {amount: 3_000});
  await owner.createSale(buyer, {
    total: 10_560,
    paidNow: 2_000,
    depositUsed: 3_000,
  });
  await owner.createRepayment(buyer, {received: 5_000, maxWriteOff: 560});
  await owner.createSale(buyer, {
    total: 8_000,
    paidNow: 1_000,
    paymentMethod: 'transfer',
  });
  await app.open(owner);

  await openReport(app);

  await expect(getGroup(app, 'Total · 2 sales')).toContainText('¥185.60');
  await expect(getGroup(app, 'Cash')).toContainText('20.00');
  await expect(getGroup(app, 'Transfer')).toContainText('10.00');
  await expect(getGroup(app, 'From deposit')).toContainText('30.00');
  await expect(getGroup(app, 'Repaid later')).toContainText('50.00');
  await expect(getGroup(app, 'Write-off')).toContainText('5.60');
  await expect(getGroup(app, 'Outstanding')).toContainText('¥70.00');
});

test('a void sale is listed but counts in no total', async ({app, owner}) => {
  const buyer = await owner.createBuyer();
  await createSales(owner, buyer, 2);
  await voidRecord(owner, await owner.createSale(buyer, {total: 99_900}));
  await app.open(owner);

  await openReport(app);

  await expect(getRecordRows(app)).toHaveCount(3);
  await expect(getGroup(app, 'Total · 2 sales')).toContainText('¥20.00');
});

test('Unpaid Sales opens on all dates', async ({app, owner}) => {
  const oldSale = await owner.createSale(await owner.createBuyer(), {
    total: 5_000,
    createdAt: LAST_YEAR,
  });
  await app.open(owner);

  await openReport(app, 'unpaid');

  await expect(getRecordRow(app, oldSale)).toBeVisible();
});

test.describe('filters', () => {
  test.beforeEach(async ({app, owner}) => {
    const clerk = await owner.addMember();
    const shop = await owner.createBuyer('Corner Shop');
    const truckload = await owner.createTruckload({plate: 'TRUCK-1'});
    await owner.createSale(shop, {total: 80_000, createdAt: LAST_YEAR});
    await owner.createSale(shop, {total: 1_000, truckloadId: truckload.id});
    await clerk.createSale(shop, {total: 2_000});
    await owner.createSale(await owner.createBuyer('Canteen'), {total: 4_000});
    await settleTruckload(owner, truckload);
    await app.open(owner);
    await openReport(app);
  });

  test('by date range', async ({app}) => {
    await selectFilter(app, 'Date range', 'All dates');

    await expect(getGroup(app, 'Total · 4 sales')).toContainText('¥870.00');
  });

  test('by buyer', async ({app}) => {
    await selectFilter(app, 'Buyer', 'Canteen');

    await expect(getGroup(app, 'Total · 1 sale')).toContainText('¥40.00');
    await expect(getRecordRows(app)).toHaveText([/Canteen/]);
  });

  test('by clerk', async ({app}) => {
    await selectFilter(app, 'Clerk', 'Morning clerk');

    await expect(getGroup(app, 'Total · 1 sale')).toContainText('¥20.00');
  });

  test('by a settled truckload found by its supplier', async ({app}) => {
    const sheet = await openFilter(app, 'Truckload');
    await sheet.getByRole('searchbox').fill('shouguang');
    await sheet.getByRole('button', {name: 'TRUCK-1'}).click();

    await expect(getGroup(app, 'Total · 1 sale')).toContainText('¥10.00');
  });

  test('are cleared in one tap', async ({app}) => {
    await selectFilter(app, 'Buyer', 'Canteen');
    await selectFilter(app, 'Clerk', 'Morning clerk');

    await app.getButton('Clear filters').click();

    await expect(getGroup(app, 'Total · 3 sales')).toContainText('¥70.00');
  });
});

test('look-up finds an old deposit by its provisional number', async ({
  app,
  owner,
}) => {
  const deposit = await owner.createDeposit(await owner.createBuyer(), {
    amount: 5_000,
    createdAt: LAST_YEAR,
    provisionalNo: 'P-7F3A-12',
  });
  await app.open(owner);
  await openReport(app);

  await lookUpReceipt(app, 'p-7f3a-12');

  await expectRecordDetail(app, deposit);
});

test('look-up says when no record has the number', async ({app, owner}) => {
  await app.open(owner);
  await openReport(app);

  const sheet = await lookUpReceipt(app, 999);

  await expect(sheet).toContainText('No record has this number');
});

test("Export shares the filtered report in the app's language", async ({
  app,
  page,
  owner,
}) => {
  const buyer = await owner.createBuyer('Canteen');
  await owner.createSale(buyer, {total: 5_000});
  await app.open(owner);
  await openReport(app, 'unpaid');
  await selectFilter(app, 'Buyer', 'Canteen');

  const [request, download] = await Promise.all([
    page.waitForRequest(/reports\/unpaid\/export/),
    page.waitForEvent('download'),
    app.getButton('Export').click(),
  ]);

  expect(Object.fromEntries(new URL(request.url()).searchParams)).toEqual({
    buyer: buyer.id,
    language: 'en',
  });
  expect(download.suggestedFilename()).toMatch(/^Unpaid Sales [\d-]+\.xlsx$/);
  expect(await readFile(await download.path(), 'latin1')).toContain(
    'xl/workbook.xml',
  );
});

test('a sale from another device appears and keeps the selection', async ({
  app,
  page,
  owner,
}) => {
  const buyer = await owner.createBuyer();
  await createSales(owner, buyer, 2);
  await app.open(owner);
  await openReport(app);
  await page.getByRole('checkbox', {name: 'No.2'}).click();

  const newSale = await owner.createSale(buyer, {total: 7_000});

  await expect(getRecordRow(app, newSale)).toBeInViewport();
  await expect(
    page.getByRole('checkbox', {checked: true}),
  ).toHaveAccessibleName('No.2');
});

test('a sale from another device keeps the scroll position', async ({
  app,
  page,
  owner,
}) => {
  const buyer = await owner.createBuyer();
  const sales = await createSales(owner, buyer, 40);
  await app.open(owner);
  await openReport(app);
  await getRecordRow(app, sales[39]).hover();
  await page.mouse.wheel(0, 1_200);
  await page.getByRole('checkbox', {name: 'No.19'}).click();
  const row = getRecordRow(app, sales[18]);
  const expectedBounds = await row.boundingBox();

  await owner.createSale(buyer, {total: 7_000});

  await expect(getGroup(app, 'Total · 41 sales')).toBeVisible();
  await expect.poll(() => row.boundingBox()).toEqual(expectedBounds);
});

test('scrolling loads the next page', async ({app, page, owner}) => {
  const [oldestSale] = await createSales(owner, await owner.createBuyer(), 105);
  await app.open(owner);
  await openReport(app);
  await getRecordRows(app).first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 8_000);
    await expect(getRecordRow(app, oldestSale)).toBeVisible({timeout: 1_000});
  }).toPass();
});

test('Select all explains the limit of 50', async ({app, owner}) => {
  await createSales(owner, await owner.createBuyer(), 51);
  await app.open(owner);
  await openReport(app, 'unpaid');

  await app.getButton('Select all').click();
  const dialog = await app.waitForDialog('Print up to 50 at a time');
  await expect(dialog).toContainText('This report has 51 sales');
  await app.getButton('Select newest 50').click();

  await expect(getVisibleText(app, '50 selected')).toBeVisible();
});
