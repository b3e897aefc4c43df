import {openBuyer} from './support/buyers';
import {recordLumpSale, selectBuyer} from './support/checkout';
import {expect, test as base} from './support/fixtures';
import {getVisibleText} from './support/locators';
import {
  fillPayment,
  openDepositSheet,
  openRepaySheet,
} from './support/payments';
import {PrinterPage} from './support/PrinterPage';
import {openRecord, openReport} from './support/reports';

const test = base.extend({
  printer: ({app}, provide) => provide(new PrinterPage(app)),
  buyer: async ({owner}, provide) => provide(await owner.createBuyer()),
});

function readReceiptNo(printout) {
  return /No\.\d+|P-\w+-\d+/.exec(printout)[0];
}

async function recordPrintedSale(app, printer, buyer) {
  await selectBuyer(app, buyer.name);
  await printer.getToggle().click();
  await recordLumpSale(app, buyer.name, '256');
}

test(
  '10. Batch print',
  {tag: '@acceptance'},
  async ({app, owner, buyer, printer}) => {
    for (const total of [10_000, 20_000, 30_000]) {
      await owner.createSale(buyer, {total});
    }
    await app.open(owner);
    await openReport(app, 'unpaid');

    const dialog = await printer.printAllRows();

    await expect(dialog.getByRole('listitem')).toHaveText([
      /Done/,
      /Done/,
      /Done/,
    ]);
    await app.getButton('Done', dialog).click();
    const printouts = await printer.readPrintouts(3);
    expect(printouts.map(readReceiptNo)).toEqual(['No.1', 'No.2', 'No.3']);
  },
);

test(
  '11. Print failure keeps the record',
  {tag: '@acceptance'},
  async ({app, page, owner, buyer, printer}) => {
    await owner.createSale(buyer, {total: 25_600});
    await app.open(owner);
    await printer.setMode('Unreachable');
    await openBuyer(app, buyer.name);

    const sheet = await openRepaySheet(app);
    await fillPayment(app, sheet, {amount: '100'});
    await printer.getToggle(sheet).click();
    await sheet
      .getByRole('button', {name: app.t('payments.repayment.confirm')})
      .click();

    await expect(printer.getStatusPill('failed')).toBeVisible();
    await expect
      .poll(() => owner.listRecords('repayments'))
      .toMatchObject([{received: 10_000}]);
    const [repayment] = await owner.listRecords('repayments');
    await openRecord(app, repayment);
    await expect(page.getByRole('alert')).toContainText(
      "Can't reach the printer",
    );
    await printer.setMode('Ready');
    await app.getButton('Retry').click();
    expect(await printer.readPrintouts(1)).toEqual([
      expect.stringMatching(/Repaid \(Cash\) +￥100\.00/),
    ]);
  },
);

test('the print toggle remembers its state across forms and restarts', async ({
  app,
  page,
  owner,
  buyer,
  printer,
}) => {
  await app.open(owner);
  await recordPrintedSale(app, printer, buyer);

  await page.reload();
  await openBuyer(app, buyer.name);

  await expect(printer.getToggle(await openDepositSheet(app))).toBeChecked();
});

test('a provisional number printed offline reaches the audit trail', async ({
  app,
  owner,
  buyer,
  printer,
}) => {
  await app.open(owner);
  await app.setNetworkMode('Airplane');
  await recordPrintedSale(app, printer, buyer);
  const [printedNo] = (await printer.readPrintouts(1)).map(readReceiptNo);

  await app.setNetworkMode('Normal');

  await expect
    .poll(() => owner.listRecords())
    .toMatchObject([{provisionalNo: printedNo}]);
  const [sale] = await owner.listRecords();
  await expect
    .poll(
      async () =>
        (await owner.api.getRecord({path: {recordId: sale.id}})).data
          .auditTrail,
    )
    .toContainEqual(expect.objectContaining({action: 'printed'}));
  await openRecord(app, sale);
  await expect(
    getVisibleText(app, `Number on the receipt: ${printedNo}`),
  ).toBeVisible();
});

test('a receipt that had no printer prints once one is chosen', async ({
  app,
  page,
  owner,
  buyer,
  printer,
}) => {
  await app.open(owner);
  await printer.openSettings();
  await printer.removePrinter();
  await app.getButton('Back').click();
  await recordPrintedSale(app, printer, buyer);

  await printer.getStatusPill('failed').click();
  await app.getButton('Printer Settings').click();
  await app.getButton('Find a Bluetooth printer').click();
  await page.getByRole('button', {name: 'Dev panel printer'}).click();
  await app.getButton('Retry').click();

  expect(await printer.readPrintouts(1)).toEqual([
    expect.stringContaining('￥256.00'),
  ]);
});

test('the test print uses the saved header and the paper width', async ({
  app,
  page,
  owner,
  printer,
}) => {
  await app.open(owner);
  await printer.openSettings();
  await app.getButton('Edit').click();
  const sheet = await app.waitForDialog('Header and footer');
  await sheet.getByLabel('Header text').fill('Stall A18');
  await app.getButton('Save', sheet).click();
  await page.getByRole('radio', {name: '80 mm'}).click();

  await app.getButton('Test print').click();

  const [printout] = await printer.readPrintouts(1);
  expect(printout).toContain('Stall A18');
  expect(printout).toMatch(/^\d{48}$/m);
});
