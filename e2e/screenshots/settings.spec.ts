import {recordLumpSale} from '../support/checkout';
import {getRow} from '../support/locators';
import {refuseRequests} from '../support/network';
import {
  createInvite,
  openMemberSheet,
  openSettingsPane,
  openSignOutDialog,
  submitInvite,
} from '../support/settings';
import {test} from './fixtures';

const NAMES = {
  zh: {
    clerk: '小陈',
    invitee: '阿芳',
    buyer: '王姐水果店',
    long: '城东农贸市场第三排王记蔬菜水果批发配送部'.repeat(2),
  },
  en: {
    clerk: 'Morning clerk',
    invitee: 'Night clerk',
    buyer: 'Corner Shop',
    long: 'Riverside Secondary School Staff Canteen',
  },
};

test('settings, team and business details', async ({
  app,
  page,
  owner,
  language,
  capture,
}) => {
  const {t} = app;
  const names = NAMES[language];
  await owner.addMember('clerk', names.clerk);
  await owner.addMember('clerk', names.long);
  await createInvite(owner, '13900000012', names.invitee);
  await app.open(owner);
  await app.openSection('settings');
  await capture('settings');
  await openSignOutDialog(app);
  await capture('sign-out');
  await app.getButton(t('common.cancel')).click();

  await openSettingsPane(app, 'settings.business.title');
  await capture('business-details');
  await app.getButton(t('settings.business.rename')).click();
  await app.waitForDialog(t('settings.business.renameTitle'));
  await capture('business-rename');
  await app.getButton(t('common.cancel')).click();
  await app.getButton(t('settings.tradingDay.change')).click();
  await app.waitForDialog(t('settings.tradingDay.sheetTitle'));
  await page.getByRole('radio', {name: '18:00'}).click();
  await capture('business-day-start');
  await app.getButton(t('common.close')).click();

  await openSettingsPane(app, 'team.title');
  await capture('team');
  await openMemberSheet(app, names.clerk);
  await capture('team-member');
  await app.getButton(t('team.remove')).click();
  const dialog = await app.waitForDialog(
    t('team.removal.active.title', {name: names.clerk}),
  );
  await capture('team-remove');
  await app.getButton(t('common.back'), dialog).click();
  await app.getButton(t('common.close')).click();
  await getRow(
    app,
    t('team.currentUser', {name: t('terms.role.owner')}),
  ).click();
  await app.waitForDialog(t('terms.role.owner'));
  await capture('team-last-owner');
  await app.getButton(t('common.close')).click();
  await submitInvite(app, '12345');
  await page.getByText(t('signIn.invalidContact')).waitFor();
  await capture('team-invite-error');
  await page.getByLabel(t('signIn.contact')).clear();
  await capture('team-invite');
  await app.getButton(t('common.close')).click();

  await app.setNetworkMode('Airplane');
  await capture('team-offline');
  await openSettingsPane(app, 'settings.business.title');
  await capture('business-details-offline');
});

test('settings as a clerk', async ({app, owner, language, capture}) => {
  await app.open(await owner.addMember('clerk', NAMES[language].clerk));
  await openSettingsPane(app, 'settings.business.title');
  await capture('business-details-clerk');
  await openSettingsPane(app, 'team.title');
  await capture('team-clerk');
  await openMemberSheet(app, app.t('terms.role.owner'));
  await capture('team-member-clerk');
});

test('sync', async ({app, page, owner, language, capture}) => {
  const {t} = app;
  const names = NAMES[language];
  const buyer = await owner.createBuyer(names.buyer);
  await owner.createDeposit(buyer, {amount: 10_000});
  await owner.createBuyer(names.long);
  await app.open(owner);
  await openSettingsPane(app, 'sync.title');
  await capture('sync');

  await app.setNetworkMode('Airplane');
  await app.openSection('checkout');
  await recordLumpSale(app, names.buyer, '256');
  await recordLumpSale(app, names.long, '9999999.99');
  await recordLumpSale(app, names.buyer, '98');
  await app.openSection('settings');
  await capture('sync-offline');

  await owner.createSale(buyer, {total: 8_000, depositUsed: 8_000});
  await refuseRequests(page, '**/review-items', 503, 'database_unavailable');
  await app.setNetworkMode('Normal');
  await page.getByText(t('sync.stateTitle.failed')).waitFor();
  await capture('sync-paused');
  await openSignOutDialog(app);
  await capture('sign-out-unsynced');
});
