import {
  chooseBuyerAction,
  openAddBuyerSheet,
  openBuyer,
  openBuyerMenu,
  openBuyerTab,
} from '../support/buyers';
import {test} from './fixtures';

const DEMO_BUYER_NAMES = {zh: '王姐水果店', en: "Wang's Fruit Shop"};

test('buyer list and detail', async ({
  app,
  page,
  language,
  openDemo,
  capture,
}) => {
  const {t} = app;
  const name = DEMO_BUYER_NAMES[language];
  await openDemo();
  await app.openSection('buyers');
  await capture('buyers');
  await page.getByRole('radio', {name: t('buyers.list.recent')}).click();
  await capture('buyers-recent');
  await page.getByRole('searchbox').fill('Zhao 99');
  await capture('buyers-no-match');

  await openBuyer(app, name);
  await capture('buyer-detail');
  await openBuyerTab(app, 'repayments');
  await page
    .getByRole('button', {name: `${t('terms.recordType.repayment')} ·`})
    .first()
    .waitFor();
  await capture('buyer-detail-repayments');

  await page.route('**/reports/paid*', () => {});
  await openBuyerTab(app, 'paid');
  await capture('buyer-detail-loading');
  await page.route('**/reports/corrections*', route => route.abort());
  await openBuyerTab(app, 'corrections');
  await app.getButton(t('common.retry')).waitFor();
  await capture('buyer-detail-error');

  await app.setNetworkMode('Airplane');
  await page.getByText(t('common.loadsWhenOnline')).last().waitFor();
  await capture('buyer-detail-offline');
  await openBuyerMenu(app, name);
  await capture('buyer-menu-offline');
});

test('buyers as a clerk', async ({app, language, openDemo, capture}) => {
  await openDemo('clerk');
  await openBuyer(app, DEMO_BUYER_NAMES[language]);
  await openBuyerMenu(app, DEMO_BUYER_NAMES[language]);
  await capture('buyer-menu-clerk');
});

test('buyer form', async ({app, page, language, owner, capture}) => {
  const {t} = app;
  const name = DEMO_BUYER_NAMES[language];
  await app.open(owner);
  await app.openSection('buyers');
  await capture('buyers-empty');

  const sheet = await openAddBuyerSheet(app);
  await capture('buyer-form');
  await sheet.getByRole('switch').click();
  await sheet.getByLabel(t('terms.openingDebt')).fill('1200.50');
  await sheet.getByLabel(t('terms.openingDeposit')).fill('1.234');
  await app.getButton(t('common.save'), sheet).click();
  await capture('buyer-form-errors');
  await app.getButton(t('common.close'), sheet).click();
  await capture('buyer-form-discard');
  await app.getButton(t('common.unsavedChanges.discard')).click();

  await app.setNetworkMode('Airplane');
  await openAddBuyerSheet(app);
  await sheet.getByLabel(t('buyers.form.name')).fill(name);
  await capture('buyer-form-offline');
  await app.getButton(t('common.save'), sheet).click();
  await page.getByRole('heading', {name}).waitFor();
  await capture('buyer-detail-unsynced');
});

test('deleted buyer', async ({app, page, language, owner, capture}) => {
  const {t} = app;
  const buyer = await owner.createBuyer(DEMO_BUYER_NAMES[language]);
  await owner.createBuyer();
  await app.open(owner);
  await openBuyer(app, buyer.name);
  await chooseBuyerAction(app, buyer.name, t('common.delete'));
  await capture('buyer-delete');

  await app.getButton(t('common.cancel')).click();
  await owner.api.deleteBuyer({path: {buyerId: buyer.id}});
  await page.getByText(t('buyers.detail.deletedNotice')).waitFor();
  await capture('buyer-detail-deleted');
});
