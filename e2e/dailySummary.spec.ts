import {recordLumpSale} from './support/checkout';
import {expect, test} from './support/fixtures';
import {getGroup, getVisibleText} from './support/locators';
import {PrinterPage} from './support/PrinterPage';
import {createCreditNote} from './support/records';
import {countCash, openReport} from './support/reports';

test.describe('the daily summary', {tag: '@trading'}, () => {
  test.beforeEach(async ({app, owner}) => {
    const clerk = await owner.addMember();
    const buyer = await owner.createBuyer('Canteen');
    const lines = [
      {product: 'Tomato', qty: '100', unit: 'jin', unitPrice: 305},
    ];
    await owner.createSale(buyer, {lines, total: 30_500, paidNow: 10_000});
    await clerk.createRepayment(buyer, {
      received: 20_000,
      maxWriteOff: 500,
      method: 'transfer',
    });
    await clerk.createDeposit(buyer, {amount: 5_000});
    const walkInSale = await owner.createSale(null, {
      total: 4_000,
      paidNow: 4_000,
    });
    await createCreditNote(owner, walkInSale, {amount: 1_000, method: 'cash'});
    await app.open(owner);
    await openReport(app, 'dailySummary');
  });

  test("adds up the day's trade", async ({app}) => {
    const expectedFigures = {
      'Total · 2 sales': '¥345.00',
      'New credit': '¥205.00',
      Repayments: '¥200.00',
      Deposits: '¥50.00',
      'Write-offs': '¥5.00',
      'Credit notes': '¥10.00',
      Cash: '¥190.00',
      Transfer: '¥200.00',
      'Morning clerk': '¥250.00',
      'Expected cash': '¥180.00',
      Tomato: '305.00',
    };
    for (const [label, amount] of Object.entries(expectedFigures)) {
      await expect(getGroup(app, label)).toContainText(amount);
    }
  });

  test('shows how much the counted cash is short', async ({app}) => {
    await countCash(app, '175');

    await expect(getGroup(app, 'Short')).toContainText('¥5.00');
  });

  test('keeps the counted cash after a restart', async ({app, page}) => {
    await countCash(app, '175');

    await page.reload();
    await openReport(app, 'dailySummary');

    await expect(getGroup(app, 'Counted cash')).toContainText('¥175.00');
  });

  test('gives the previous day its own figures and count', async ({app}) => {
    await countCash(app, '175');

    await app.getButton('Previous day').click();

    await expect(getGroup(app, 'Total · 0 sales')).toContainText('¥0.00');
    await expect(getGroup(app, 'Counted cash')).toContainText(
      'Not counted yet',
    );
  });

  test('prints with the counted cash', async ({app}) => {
    await countCash(app, '175');

    await app.getButton('Print').click();

    const [printout] = await new PrinterPage(app).readPrintouts(1);
    expect(printout).toMatch(/2 sales +345\.00/);
    expect(printout).toMatch(/Short +5\.00/);
  });

  test('warns about unsynced records', async ({app}) => {
    await app.setNetworkMode('Airplane');
    await app.openSection('checkout');
    await recordLumpSale(app, 'Canteen', '10');

    await openReport(app, 'dailySummary');

    await expect(
      getVisibleText(app, '1 record on this device is not synced'),
    ).toBeVisible();
  });
});
