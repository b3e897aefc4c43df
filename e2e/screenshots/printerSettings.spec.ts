import {PrinterPage} from '../support/PrinterPage';
import {test} from './fixtures';

const RECEIPT_TEXTS = {
  zh: {
    header: '城北批发市场 A区18号\n电话 139 0000 0012',
    footer: '货物当面点清，谢谢惠顾',
  },
  en: {
    header: 'North Market, stall A18\nTel. 139 0000 0012',
    footer: 'Please check your goods. Thank you!',
  },
};

test('printer settings', async ({app, page, owner, language, capture}) => {
  const {t} = app;
  const printer = new PrinterPage(app);
  await app.open(owner);
  await printer.openSettings();
  await capture('printer-settings');

  await app.getButton(t('common.edit')).click();
  const sheet = await app.waitForDialog(t('printing.text.title'));
  await sheet
    .getByLabel(t('printing.text.receiptHeader'))
    .fill(RECEIPT_TEXTS[language].header);
  await sheet
    .getByLabel(t('printing.text.receiptFooter'))
    .fill('谢'.repeat(201));
  await app.getButton(t('common.save'), sheet).click();
  await capture('printer-receipt-text-too-long');
  await sheet
    .getByLabel(t('printing.text.receiptFooter'))
    .fill(RECEIPT_TEXTS[language].footer);
  await capture('printer-receipt-text');
  await app.getButton(t('common.save'), sheet).click();
  await sheet.waitFor({state: 'hidden'});

  await page.getByRole('radio', {name: '80 mm'}).click();
  await app.getButton(t('printing.testPrint')).click();
  const doneJob = page
    .getByRole('listitem')
    .filter({hasText: t('printing.jobState.done')});
  await doneJob.scrollIntoViewIfNeeded();
  await capture('printer-settings-80mm');

  await app.setNetworkMode('Airplane');
  await page.getByText(t('common.needsConnection')).scrollIntoViewIfNeeded();
  await capture('printer-settings-offline');
});

test('printer faults', async ({app, page, openDemo, capture}) => {
  const {t} = app;
  const printer = new PrinterPage(app);
  await openDemo('clerk');
  await printer.openSettings();
  await page.getByText(t('common.ownerOnly')).scrollIntoViewIfNeeded();
  await capture('printer-settings-clerk');

  await printer.setMode('Paper out');
  await app.getButton(t('printing.testPrint')).click();
  await printer.getStatusPill('failed').waitFor();
  await app.getButton(t('common.more')).scrollIntoViewIfNeeded();
  await capture('printer-settings-paper-out');

  await printer.setMode('Denied');
  await app.getButton(t('common.retry')).click();
  await app.getButton(t('printing.openSystemSettings')).waitFor();
  await capture('printer-settings-denied');

  await printer.getStatusPill('failed').click();
  await capture('print-failure-dialog');
});

test('printer settings beside the settings list', async ({
  app,
  page,
  openDemo,
  isLandscape,
  capture,
}) => {
  test.skip(!isLandscape, 'Only a landscape tablet has the split view');
  await openDemo();
  await app.openSection('settings');
  await page.getByRole('button', {name: app.t('printing.title')}).click();
  await capture('printer-settings-split-view');
});

test('choosing a printer', async ({app, page, owner, capture}) => {
  const {t} = app;
  const printer = new PrinterPage(app);
  await app.open(owner);
  await printer.openSettings();
  await printer.removePrinter();
  await capture('printer-settings-empty');

  for (const mode of ['Ready', 'Unreachable', 'Denied']) {
    await printer.setMode(mode);
    await app.getButton(t('printing.bluetooth.title')).click();
    const sheet = await app.waitForDialog(t('printing.bluetooth.title'));
    await capture(`printer-search-${mode.toLowerCase()}`);
    await app.getButton(t('common.close'), sheet).click();
  }

  await app.getButton(t('printing.network.title')).click();
  await app.waitForDialog(t('printing.network.title'));
  await page.getByLabel(t('printing.network.address')).fill('192.168.1');
  await app.getButton(t('printing.network.confirm')).click();
  await capture('printer-network-invalid');
});
