import {randomUUID} from 'node:crypto';
import {getGroup, getRow} from './locators';

export async function createLine(owner, truckload, label, amount) {
  await owner.api.createSettlementLine({
    path: {truckloadId: truckload.id},
    body: {clientId: randomUUID(), label, amount},
  });
}

export async function listTruckloads(owner) {
  const {data} = await owner.api.listTruckloads();
  return data;
}

export function getNetAmount(app) {
  return getGroup(app, app.t('truckloads.netAmount')).first();
}

export async function filterByStatus(app, status) {
  await app.page
    .getByRole('radio', {name: app.t(`truckloads.status.${status}`)})
    .click();
}

/** Opens the newest truckload with this plate, on any layout. */
export async function openTruckload(app, {plate}) {
  await app.openSection('truckloads');
  await getRow(app, plate).first().click();
  await app.page.getByRole('heading', {name: plate}).waitFor();
}

export async function openTruckloadMenu(app, {plate}) {
  await app.getButton(app.t('common.more')).click();
  return app.waitForDialog(plate);
}

export async function openAddTruckloadSheet(app) {
  await app.getButton(app.t('truckloads.add')).first().click();
  return app.waitForDialog(app.t('truckloads.add'));
}

/** `fields` maps plate, supplier or commission to its text. */
export async function saveTruckloadForm(app, sheet, fields) {
  for (const [name, text] of Object.entries(fields)) {
    await sheet.getByLabel(app.t(`truckloads.form.${name}`)).fill(text);
  }
  await app.getButton(app.t('common.save'), sheet).click();
}

export async function openAddLineSheet(app) {
  await app.getButton(app.t('truckloads.line.add')).click();
  return app.waitForDialog(app.t('truckloads.line.add'));
}

/** `label` is a standard label's key. */
export async function addLine(app, label, digits) {
  const sheet = await openAddLineSheet(app);
  await sheet
    .getByRole('radio', {name: app.t(`truckloads.labels.${label}`)})
    .click();
  await app.typeOnKeypad(digits, sheet);
  await app.getButton(app.t('common.save'), sheet).click();
  return sheet;
}

export async function openSettleDialog(app, {plate}) {
  await app.getButton(app.t('truckloads.settlement.action')).click();
  return app.waitForDialog(app.t('truckloads.settlement.title', {plate}));
}

export async function fetchTruckload(account, truckload) {
  const {data} = await account.api.getTruckload({
    path: {truckloadId: truckload.id},
  });
  return data;
}

export async function settleTruckload(account, truckload) {
  const {netAmount} = await fetchTruckload(account, truckload);
  await account.api.settleTruckload({
    path: {truckloadId: truckload.id},
    body: {expectedNetAmount: netAmount},
  });
}
