import {randomUUID} from 'node:crypto';
import path from 'node:path';
import {ROOT_DIRECTORY} from '../../scripts/serverEnvironment';
import {MAX_AMOUNT} from '../../src/constants/limits';
import {
  getProductTile,
  recordLumpSale,
  saveSale,
  selectBuyer,
  typeOnSaleKeypad,
} from '../support/checkout';
import {PrinterPage} from '../support/PrinterPage';
import {createCreditNote, createSales, voidRecord} from '../support/records';
import {openRecord, openReport} from '../support/reports';
import {expect, test} from './fixtures';

const PAPERS = {
  '58mm': {width: 58},
  '80mm': {width: 80},
  '42-column': {width: 80, hasReducedColumns: true},
};

const TEXTS = {
  zh: {
    buyer: '王姐水果店',
    product: '西红柿',
    unit: '斤',
    reason: '压坏了一筐',
  },
  en: {
    buyer: 'Corner Shop',
    product: 'Tomatoes',
    unit: 'jin',
    reason: 'One crate was crushed',
  },
};

function buildLongName(language) {
  return ''.padEnd(40, TEXTS[language].buyer);
}

/** Returns one record of each type, and a void sale with the longest name and largest amount. */
async function createRecords(owner, language) {
  const {product, unit, reason, buyer: buyerName} = TEXTS[language];
  const buyer = await owner.createBuyer(buyerName);
  const weighing = {
    grossWeights: ['52.5', '51', '53.5'],
    packageCount: 3,
    tarePerPackage: '3',
  };
  const sale = await owner.createSale(buyer, {
    lines: [{product, unit, qty: '148', unitPrice: 280, weighing}],
    total: 41_400,
    paidNow: 10_000,
  });
  const repayment = await owner.createRepayment(buyer, {
    received: 31_000,
    maxWriteOff: 400,
  });
  const deposit = await owner.createDeposit(buyer, {amount: 50_000});
  const creditNote = await createCreditNote(owner, sale, {
    amount: 5_040,
    method: 'deposit',
    reason,
  });
  const {data: refund} = await owner.api.createDepositRefund({
    body: {
      clientId: randomUUID(),
      deviceId: sale.deviceId,
      buyerId: buyer.id,
      amount: 20_000,
      method: 'transfer',
    },
  });
  const voidSale = await owner.createSale(
    await owner.createBuyer(buildLongName(language)),
    {total: MAX_AMOUNT},
  );
  await voidRecord(owner, voidSale, reason);
  return {
    sale,
    repayment,
    deposit,
    'credit-note': creditNote,
    'deposit-refund': refund,
    'void-sale': voidSale,
  };
}

/** Starts from Printer Settings. */
async function selectPaper(app, {width, hasReducedColumns}) {
  await app.page.getByRole('radio', {name: `${width} mm`}).click();
  if (hasReducedColumns) {
    await app.page
      .getByRole('switch', {name: app.t('printing.paper.reducedColumns')})
      .click();
  }
}

for (const [paperName, paper] of Object.entries(PAPERS)) {
  test(`receipts on ${paperName} paper`, async ({
    app,
    owner,
    language,
    viewport,
  }, {project}) => {
    test.skip(
      viewport.width !== 1280,
      'Paper is the same at every screen size',
    );
    const {buyer, product} = TEXTS[language];
    const printer = new PrinterPage(app);
    let printoutCount = 0;

    async function capturePrintout(name) {
      printoutCount += 1;
      await app.getButton('Open dev panel').click();
      const papers = printer.panel.getByRole('img');
      await expect(papers).toHaveCount(printoutCount);
      await papers.first().screenshot({
        path: path.join(
          ROOT_DIRECTORY,
          `screenshots/receipt-${paperName}-${name}/${project.name}.png`,
        ),
      });
      await app.getButton('Close dev panel').click();
    }

    const records = await createRecords(owner, language);
    await app.open(owner);
    await printer.openSettings();
    await selectPaper(app, paper);
    await app.getButton(app.t('printing.testPrint')).click();
    await capturePrintout('test-page');
    await app.getButton(app.t('common.back')).click();
    for (const [name, record] of Object.entries(records)) {
      await openRecord(app, record);
      await app.getButton(app.t('printing.reprint')).click();
      await capturePrintout(name);
      await app.getButton(app.t('common.back')).click();
    }

    await app.openSection('checkout');
    await selectBuyer(app, app.t('terms.walkInBuyer'));
    await printer.getToggle().click();
    await getProductTile(app, product).click();
    await typeOnSaleKeypad(app, '12.5');
    await saveSale(app);
    await capturePrintout('walk-in');

    await app.setNetworkMode('Airplane');
    await recordLumpSale(app, buyer, '1256');
    await capturePrintout('provisional');
  });
}

test('batch print', async ({app, page, owner, language, capture}) => {
  const {t} = app;
  const printer = new PrinterPage(app);
  const longNameBuyer = await owner.createBuyer(buildLongName(language));
  const sale = await owner.createSale(longNameBuyer, {total: MAX_AMOUNT});
  await createSales(owner, await owner.createBuyer(TEXTS[language].buyer), 11);
  await app.open(owner);
  await printer.setMode('Unreachable');
  await openReport(app, 'unpaid');
  const dialog = await printer.printAllRows();
  await app.getButton(t('common.retry'), dialog).waitFor();
  await capture('batch-print-failed');

  await app.getButton(t('common.close'), dialog).click();
  await printer.getStatusPill('failed').click();
  await capture('print-failure-dialog-many');
  await app.getButton(t('printing.later')).click();

  await printer.setMode('Ready');
  await app.getButton(t('reports.selection.print')).click();
  await dialog.getByText(t('printing.jobState.done')).first().waitFor();
  await capture('batch-print-progress');
  await app.getButton(t('common.done'), dialog).waitFor({timeout: 60_000});
  await capture('batch-print-done');
  await app.getButton(t('common.done'), dialog).click();

  await openRecord(app, sale);
  await capture('record-print-done');
  await printer.setMode('Unreachable');
  await app.getButton(t('printing.reprint')).click();
  await page.getByRole('alert').waitFor();
  await capture('record-print-failed');
});
