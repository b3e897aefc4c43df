import {expect} from '@playwright/test';

/** `tab` is sales, unpaid, paid, repayments or dailySummary. */
export async function openReport(app, tab = 'sales') {
  const name = app.t(
    tab === 'dailySummary' ? 'dailySummary.title' : `reports.tabs.${tab}`,
  );
  await app.openSection('reports');
  await app.page.getByRole('tab', {name, exact: true}).click();
}

export function getRecordRows(app) {
  return app.page.getByRole('button', {name: /(No\.|P-\w+-)\d+/});
}

export function getRecordRow(app, record, container = app.page) {
  return container.getByRole('button', {
    name: new RegExp(`No\\.${record.receiptNo}\\b`),
  });
}

/** On a phone, the buyer, clerk and truckload filters need the Filters sheet to be open. */
export async function openFilter(app, label) {
  await app.page
    .getByRole('button', {name: new RegExp(`^${label} (?!.*No\\.)`)})
    .click();
  return app.waitForDialog(label);
}

export async function selectFilter(app, label, option) {
  const sheet = await openFilter(app, label);
  await sheet.getByText(option, {exact: true}).first().click();
  await expect(sheet).toBeHidden();
}

export async function lookUpReceipt(app, receiptNo) {
  const {t} = app;
  await app.getButton(t('reports.lookup.title')).click();
  const sheet = await app.waitForDialog(t('reports.lookup.title'));
  await sheet.getByRole('textbox').fill(String(receiptNo));
  await app.getButton(t('reports.lookup.find'), sheet).click();
  return sheet;
}

export async function expectRecordDetail(app, record) {
  await expect(
    app.page.getByRole('heading', {
      name: `No.${record.receiptNo}`,
      exact: true,
    }),
  ).toBeVisible();
}

export async function openRecord(app, record) {
  await openReport(app);
  const sheet = await lookUpReceipt(app, record.receiptNo);
  await expect(sheet).toBeHidden();
  await expectRecordDetail(app, record);
}

/** Starts from the daily summary. */
export async function countCash(app, amount) {
  const title = app.t('dailySummary.cash.count');
  await app.getButton(title).click();
  const sheet = await app.waitForDialog(title);
  await app.typeOnKeypad(amount, sheet);
  await app.getButton(app.t('common.save'), sheet).click();
  await expect(sheet).toBeHidden();
}
