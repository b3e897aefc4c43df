import {
  chooseDatePreset,
  getPngSize,
  openStatement,
  readSharedFile,
} from './support/documents';
import {expect, test as base} from './support/fixtures';
import {getGroup} from './support/locators';
import {recordDeposit} from './support/payments';
import {PrinterPage} from './support/PrinterPage';
import {createSales} from './support/records';

const DAY_MS = 86_400_000;

const test = base.extend({
  /** Owes ¥100 from before this month, and ¥236 now, with a deposit of ¥50. */
  async buyer({owner}, provide) {
    const buyer = await owner.createBuyer();
    const createdAt = new Date(Date.now() - 40 * DAY_MS).toISOString();
    await owner.createSale(buyer, {total: 10_000, createdAt});
    await owner.createSale(buyer, {total: 25_600});
    await owner.createRepayment(buyer, {received: 12_000});
    await owner.createDeposit(buyer, {amount: 5_000});
    await provide(buyer);
  },
});

test.beforeEach(async ({app, owner, buyer}) => {
  await app.open(owner);
  await openStatement(app, buyer);
  await getGroup(app, 'Closing debt').waitFor();
});

test.describe('the statement', {tag: '@trading'}, () => {
  test('runs from the opening debt of this month to the closing balances', async ({
    app,
    page,
  }) => {
    await expect(getGroup(app, 'Opening debt')).toContainText('100.00');
    await expect(page.getByRole('button', {name: 'No.'})).toHaveText([
      /No\.2.*\+256\.00.*356\.00/,
      /No\.3.*−120\.00.*236\.00/,
      /No\.4.*Deposit \+50\.00.*236\.00/,
    ]);
    await expect(getGroup(app, 'Closing debt')).toContainText('¥236.00');
    await expect(getGroup(app, 'Closing deposit')).toContainText('50.00');
  });

  test('includes older records in a longer range', async ({app, page}) => {
    await chooseDatePreset(app, 'all');

    await expect(page.getByRole('button', {name: 'No.1'})).toContainText(
      '+100.00',
    );
    await expect(getGroup(app, 'Opening debt')).toHaveText(/debt0\.00/);
  });

  test('prints', async ({app}) => {
    await app.getButton('Print').click();

    const [printout] = await new PrinterPage(app).readPrintouts(1);

    expect(printout).toMatch(/Balance +356\.00/);
    expect(printout).toMatch(/Closing debt +￥236\.00/);
  });

  test('is shared as an image that includes the rows off screen', async ({
    app,
    owner,
    buyer,
  }) => {
    await createSales(owner, buyer, 57);
    await app.page.getByText('¥826.00').waitFor();

    const image = await readSharedFile(app.getButton('Share as image'));

    expect(image.name).toBe('Statement Buyer A.png');
    expect(getPngSize(image.bytes).height).toBeGreaterThan(3_600);
  });

  test('offers .xlsx instead of an image beyond 60 rows', async ({
    app,
    owner,
    buyer,
  }) => {
    await createSales(owner, buyer, 58);
    await app.page.getByText('¥836.00').waitFor();

    await app.getButton('Share as image').click();

    const dialog = await app.waitForDialog('Too long for an image');
    await expect(dialog).toContainText(
      'The limit is 60 rows, and this has 61.',
    );
    await expect(app.getButton('Share as .xlsx', dialog)).toBeVisible();
  });

  test('is shared as .xlsx', async ({app}) => {
    const spreadsheet = await readSharedFile(app.getButton('Share as .xlsx'));

    expect(spreadsheet.name).toBe('Statement Buyer A.xlsx');
    expect(spreadsheet.bytes.includes('xl/worksheets/sheet1.xml')).toBe(true);
  });

  test('shares a reminder of the current debt, whatever the range', async ({
    app,
  }) => {
    await chooseDatePreset(app, 'lastMonth');
    await app.getButton('Remind').click();

    const reminder = await readSharedFile(app.getButton('Share text'));

    expect(reminder.bytes.toString()).toMatch(
      /^Hello Buyer A, this is Green Valley Produce\..*¥236\.00/,
    );
  });

  test("says that it lacks this device's unsynced records", async ({
    app,
    page,
  }) => {
    await app.setNetworkMode('Airplane');
    await app.getButton('Back').click();
    await recordDeposit(app, {amount: '20'});

    await app.getButton('Statement').click();

    await expect(
      page.getByText('1 entry on this device has not synced'),
    ).toBeVisible();
  });

  test('prints that it lacks an unsynced record', async ({app}) => {
    await app.setNetworkMode('Airplane');
    await app.getButton('Back').click();
    await recordDeposit(app, {amount: '20'});
    await app.getButton('Statement').click();

    await app.getButton('Print').click();

    const [printout] = await new PrinterPage(app).readPrintouts(1);
    expect(printout).toContain('Incomplete: 1 unsynced');
  });
});

test.describe('a statement of 5,000 movements', () => {
  test.beforeEach(async ({app, page}) => {
    await page.route('**/statement', async route => {
      const response = await route.fetch();
      const statement = await response.json();
      const [movement] = statement.movements;
      const movements = Array.from({length: 5_000}, (_, index) => ({
        ...movement,
        record: {
          ...movement.record,
          id: `record-${index}`,
          receiptNo: index + 1,
        },
      }));
      await route.fulfill({response, json: {...statement, movements}});
    });
    await chooseDatePreset(app, 'all');
    await page.getByRole('button', {name: 'No.1 ·'}).hover();
  });

  test('renders only the rows in view', async ({page}) => {
    await expect(async () => {
      await page.mouse.wheel(0, 1_000_000);
      expect(await page.getByText('No.5000').isVisible()).toBe(true);
    }).toPass();

    expect(await page.getByRole('button', {name: 'No.'}).count()).toBeLessThan(
      100,
    );
  });

  test('is too long to print', async ({app}) => {
    await app.getButton('Print').click();

    await expect(await app.waitForDialog('Too long to print')).toContainText(
      'The limit is 500 rows',
    );
  });
});
