import {getRow} from '../support/locators';
import {createCreditNote} from '../support/records';
import {
  addLine,
  createLine,
  filterByStatus,
  listTruckloads,
  openAddLineSheet,
  openAddTruckloadSheet,
  openSettleDialog,
  openTruckload,
  openTruckloadMenu,
  saveTruckloadForm,
} from '../support/truckloads';
import {test} from './documents';

const MAX_AMOUNT = 999_999_999;

async function findDemoTruckload(account, status) {
  const truckloads = await listTruckloads(account);
  return truckloads.find(
    truckload => truckload.status === status && truckload.commissionAmount < 0,
  );
}

async function closeDialog(app, dialog) {
  await app
    .getButton(app.t('common.close'), dialog)
    .or(app.getButton(app.t('common.cancel'), dialog))
    .click();
  await dialog.waitFor({state: 'detached'});
}

test('truckloads', async ({
  app,
  page,
  capture,
  captureDocument,
  openDemo,
  isLandscape,
}) => {
  const {t} = app;
  const account = await openDemo();
  const truckload = await findDemoTruckload(account, 'open');
  await app.openSection('truckloads');
  await getRow(app, t('truckloads.status.settled')).first().waitFor();
  await capture('truckloads');

  await openTruckload(app, truckload);
  await page.getByRole('progressbar').waitFor({state: 'hidden'});
  await capture('truckload-detail');
  const salesTab = page.getByRole('tab', {name: t('truckloads.sales')});
  if (await salesTab.isVisible()) {
    await salesTab.click();
    await capture('truckload-sales');
    await page.getByRole('tab', {name: t('truckloads.lines')}).click();
  }

  await getRow(app, t('truckloads.labels.freight')).click();
  const lineSheet = await app.waitForDialog(t('truckloads.line.editTitle'));
  await capture('truckload-line-edit');
  await app.getButton(t('common.delete'), lineSheet).click();
  await capture('truckload-line-delete');
  await app.getButton(t('common.cancel')).click();
  await closeDialog(app, lineSheet);

  const settleDialog = await openSettleDialog(app, truckload);
  await capture('truckload-settle');
  await closeDialog(app, settleDialog);

  const menu = await openTruckloadMenu(app, truckload);
  await capture('truckload-menu');
  await app.getButton(t('truckloads.form.editTitle'), menu).click();
  const form = await app.waitForDialog(t('truckloads.form.editTitle'));
  await capture('truckload-edit');
  await closeDialog(app, form);

  await app.getButton(t('truckloads.sheet.title')).click();
  await captureDocument('supplier-sheet');
  await app.getButton(t('common.back')).click();

  if (!isLandscape) {
    await app.getButton(t('common.back')).click();
  }
  await filterByStatus(app, 'settled');
  await openTruckload(app, await findDemoTruckload(account, 'settled'));
  await capture('truckload-settled');
  await app.getButton(t('truckloads.reopening.action')).click();
  await capture('truckload-reopen');
});

test('truckloads of a new business', async ({
  app,
  page,
  owner,
  capture,
  captureFailedLoad,
  isLandscape,
}) => {
  const {t} = app;
  const truckload = {plate: '桂C·88D16', supplier: '韦建华', commission: '6'};
  await app.open(owner);
  await captureFailedLoad('truckloads', '**/truckloads?*', () =>
    app.openSection('truckloads'),
  );
  await page.getByText(t('truckloads.list.empty.all')).waitFor();
  await capture('truckloads-empty');

  await app.setNetworkMode('Airplane');
  const form = await openAddTruckloadSheet(app);
  await saveTruckloadForm(app, form, {commission: '101'});
  await capture('truckload-add-invalid');
  await saveTruckloadForm(app, form, truckload);
  await form.waitFor({state: 'detached'});
  await capture('truckload-detail-empty');

  const lineSheet = await openAddLineSheet(app);
  await app.getButton(t('common.save'), lineSheet).click();
  await capture('truckload-line-invalid');
  await closeDialog(app, lineSheet);
  await addLine(app, 'freight', '2640');
  await capture('truckload-detail-offline');
  if (!isLandscape) {
    await app.getButton(t('common.back')).click();
    await capture('truckloads-offline');
  }

  await app.setNetworkMode('Normal');
  await getRow(app, t('truckloads.status.open')).click();
  const menu = await openTruckloadMenu(app, truckload);
  await app.getButton(t('truckloads.deletion.action'), menu).click();
  await capture('truckload-delete');
});

test('truckloads for a clerk', async ({app, capture, openDemo}) => {
  const account = await openDemo('clerk');
  await app.openSection('truckloads');
  await capture('truckloads-clerk');
  await openTruckload(app, await findDemoTruckload(account, 'open'));
  await capture('truckload-detail-clerk');
});

test('a truckload with extreme data', async ({
  app,
  page,
  owner,
  language,
  capture,
  captureDocument,
  captureFailedLoad,
}) => {
  const name = ''.padEnd(
    40,
    language === 'zh' ? '山东寿光蔬菜合作社' : 'Shouguang Growers ',
  );
  const truckload = await owner.createTruckload({
    plate: name,
    supplier: name,
    commissionBasisPoints: 1_225,
  });
  const sale = await owner.createSale(await owner.createBuyer(name), {
    truckloadId: truckload.id,
    total: MAX_AMOUNT,
    lines: [{product: name, qty: '999999.999', unit: 'kg', unitPrice: 1_000}],
  });
  await createCreditNote(owner, sale, {
    amount: 5_040,
    reason: 'Bruised',
    deductFromTruckload: true,
  });
  await createLine(owner, truckload, name, -MAX_AMOUNT);
  for (let index = 0; index < 8; index += 1) {
    await createLine(owner, truckload, 'adjustment', 5_000);
  }
  await app.open(owner);
  await app.openSection('truckloads');
  await capture('truckloads-extreme');
  await openTruckload(app, truckload);
  await capture('truckload-detail-extreme');

  const dialog = await openSettleDialog(app, truckload);
  await createLine(owner, truckload, 'loss', -15_000);
  await app.getButton(app.t('truckloads.settlement.showChanges')).waitFor();
  await capture('truckload-settle-changed');
  await closeDialog(app, dialog);

  await captureFailedLoad('supplier-sheet', '**/supplier-sheet', () =>
    app.getButton(app.t('truckloads.sheet.title')).click(),
  );
  await captureDocument('supplier-sheet-extreme');
  await app.setNetworkMode('Airplane');
  await page.getByText(app.t('documents.offline')).waitFor();
  await capture('supplier-sheet-offline');
});
