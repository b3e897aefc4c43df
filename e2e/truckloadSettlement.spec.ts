import {expect} from './support/fixtures';
import {getRow} from './support/locators';
import {refuseRequests} from './support/network';
import {createCreditNote} from './support/records';
import {test} from './support/truckloadFixtures';
import {
  addLine,
  createLine,
  filterByStatus,
  getNetAmount,
  listTruckloads,
  openAddLineSheet,
  openSettleDialog,
  openTruckload,
  openTruckloadMenu,
  settleTruckload,
} from './support/truckloads';

test.describe('a truckload with ¥2,000 in sales', () => {
  test.beforeEach(async ({app, owner, truckload, sale}) => {
    await app.open(owner);
    await openTruckload(app, truckload);
    await app.page.getByText(`No.${sale.receiptNo}`).waitFor();
  });

  test(
    '9. Negative truckload line',
    {tag: '@acceptance'},
    async ({app, owner}) => {
      await addLine(app, 'loss', '150');
      await expect(getRow(app, 'Loss')).toContainText('−150.00');
      await expect(getNetAmount(app)).toContainText('¥1,850.00');

      const sheet = await addLine(app, 'loss', '0');

      await expect(sheet.getByRole('alert')).toHaveText(
        'Enter an amount other than 0',
      );
      await expect
        .poll(() => listTruckloads(owner))
        .toMatchObject([
          {netAmount: 185_000, lines: [{label: 'loss', amount: -15_000}]},
        ]);
    },
  );

  test('takes a positive line with a typed label', async ({app}) => {
    const sheet = await openAddLineSheet(app);
    await sheet.getByRole('textbox').fill('Crate refund');
    await sheet.getByRole('radio', {name: '+ Add'}).click();
    await app.typeOnKeypad('50', sheet);
    await app.getButton('Save', sheet).click();

    await expect(getRow(app, 'Crate refund')).toContainText('+50.00');
    await expect(getNetAmount(app)).toContainText('¥2,050.00');
  });

  test('counts a line added offline, and syncs it once', async ({
    app,
    owner,
  }) => {
    await app.setNetworkMode('Airplane');

    await addLine(app, 'freight', '2800');
    await expect(getRow(app, 'Freight')).toContainText('Not synced');
    await expect(getNetAmount(app)).toContainText('−¥800.00');
    await app.setNetworkMode('Normal');

    await expect(getRow(app, 'Freight')).not.toContainText('Not synced');
    expect(await listTruckloads(owner)).toMatchObject([{netAmount: -80_000}]);
  });

  test('edits a line', async ({app, owner, truckload}) => {
    await createLine(owner, truckload, 'freight', -30_000);

    await getRow(app, 'Freight').click();
    const sheet = await app.waitForDialog('Edit line');
    await app.typeOnKeypad('250', sheet);
    await app.getButton('Save', sheet).click();

    await expect(getNetAmount(app)).toContainText('¥1,750.00');
  });

  test('deletes a line after stating the new net amount', async ({
    app,
    owner,
    truckload,
  }) => {
    await createLine(owner, truckload, 'freight', -30_000);

    await getRow(app, 'Freight').click();
    await app.getButton('Delete', await app.waitForDialog('Edit line')).click();
    const dialog = await app.waitForDialog('Delete Freight?');
    await expect(dialog).toContainText('from ¥1,700.00 to ¥2,000.00');
    await app.getButton('Delete', dialog).click();

    await expect(app.page.getByRole('dialog')).toHaveCount(0);
    await expect(getNetAmount(app)).toContainText('¥2,000.00');
  });

  test('opens the credit note behind a line', async ({app, owner, sale}) => {
    await createCreditNote(owner, sale, {
      amount: 5_040,
      reason: 'Bruised fruit',
      deductFromTruckload: true,
    });

    await getRow(app, 'Credit note').click();

    await expect(app.page.getByText('Bruised fruit').first()).toBeVisible();
  });

  test('cannot be deleted', async ({app, truckload}) => {
    const menu = await openTruckloadMenu(app, truckload);

    await expect(
      menu.getByRole('button', {
        name: 'A truckload with sales cannot be deleted',
      }),
    ).toBeDisabled();
  });

  test('stays selected and becomes read-only when settled', async ({
    app,
    owner,
    truckload,
  }) => {
    await filterByStatus(app, 'open');

    await app
      .getButton('Settle ¥2,000.00', await openSettleDialog(app, truckload))
      .click();

    await expect(app.getButton('Reopen')).toBeVisible();
    await expect(app.page.getByText('No open truckloads')).toBeVisible();
    await expect(app.getButton('Add line')).toBeHidden();
    expect(await listTruckloads(owner)).toMatchObject([{status: 'settled'}]);
  });

  test('stays on screen while its settled version loads', async ({
    app,
    owner,
    truckload,
  }) => {
    await app.page.route(`**/truckloads/${truckload.id}`, () => {});

    await settleTruckload(owner, truckload);

    await expect(getRow(app, truckload.plate)).toContainText('Settled');
    await expect(getNetAmount(app)).toContainText('¥2,000.00');
  });

  test('takes lines again when reopened', async ({app, owner, truckload}) => {
    await settleTruckload(owner, truckload);

    await app.getButton('Reopen').click();
    await app.getButton('Reopen', await app.waitForDialog('Reopen')).click();

    await expect(app.getButton('Add line')).toBeEnabled();
    await expect(getRow(app, truckload.plate)).toContainText('Open');
  });

  test('asks again if a sale arrives during the confirmation', async ({
    app,
    owner,
    truckload,
  }) => {
    const dialog = await openSettleDialog(app, truckload);

    await owner.createSale(null, {
      total: 5_000,
      paidNow: 5_000,
      truckloadId: truckload.id,
    });
    await expect(dialog).toContainText('has just changed to ¥2,050.00');
    await app.getButton('Show new figures').click();
    await app.getButton('Settle ¥2,050.00').click();

    await expect
      .poll(() => listTruckloads(owner))
      .toMatchObject([{status: 'settled', netAmount: 205_000}]);
  });

  test('stays open if a line overtakes the settle request', async ({
    app,
    owner,
    truckload,
  }) => {
    await app.page.route('**/settle', async route => {
      await createLine(owner, truckload, 'loss', -15_000);
      await route.continue();
    });
    const dialog = await openSettleDialog(app, truckload);

    await app.getButton('Settle ¥2,000.00').click();

    await expect(dialog.getByRole('alert')).toContainText(
      'The net amount has changed',
    );
    await expect(dialog).toContainText('¥1,850.00');
    expect(await listTruckloads(owner)).toMatchObject([{status: 'open'}]);
  });

  test('cannot be settled while one of its lines is unsynced', async ({
    app,
    truckload,
  }) => {
    await refuseRequests(app.page, '**/settlement-lines', 429, 'rate_limited');
    await addLine(app, 'loss', '150');

    const dialog = await openSettleDialog(app, truckload);

    await expect(dialog).toContainText(
      '1 entry for this truckload has not synced',
    );
    await expect(app.getButton('Settle ¥1,850.00')).toBeDisabled();
  });
});
