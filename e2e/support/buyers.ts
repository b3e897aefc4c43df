import {getRow} from './locators';

/** Opens Buyer Detail through the Buyers section, on any layout. */
export async function openBuyer(app, name) {
  await app.openSection('buyers');
  await app.page.getByRole('searchbox').fill(name);
  await getRow(app, name).click();
  await app.page.getByRole('heading', {name, exact: true}).waitFor();
}

/** `tab` is paid, repayments, deposits or corrections. */
export async function openBuyerTab(app, tab) {
  await app.page
    .getByRole('tab', {name: app.t(`buyers.tabs.${tab}`), exact: true})
    .click();
}

export async function openBuyerMenu(app, buyerName) {
  await app.getButton(app.t('common.more')).click();
  return app.waitForDialog(buyerName);
}

export async function chooseBuyerAction(app, buyerName, action) {
  await app.getButton(action, await openBuyerMenu(app, buyerName)).click();
}

export async function openAddBuyerSheet(app) {
  await app.openSection('buyers');
  await app.getButton(app.t('buyers.add')).click();
  return app.waitForDialog(app.t('buyers.add'));
}

export async function openBuyerImport(app) {
  await app.openSection('buyers');
  await app.getButton(app.t('buyerImport.title')).click();
}

export async function chooseImportFile(app, lines, name = 'buyers.csv') {
  const chooserEvent = app.page.waitForEvent('filechooser');
  await app
    .getButton(app.t('buyerImport.chooseFile'))
    .or(app.getButton(app.t('buyerImport.changeFile')))
    .click();
  const chooser = await chooserEvent;
  await chooser.setFiles({
    name,
    mimeType: 'text/csv',
    buffer: Buffer.from(lines.join('\n')),
  });
}
