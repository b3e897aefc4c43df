import {Account, generateContact} from '../support/Account';
import {getRow} from '../support/locators';
import {refuseRequests} from '../support/network';
import {
  createInvite,
  getBusinessSwitch,
  removeMember,
} from '../support/settings';
import {exhaustCodeAttempts, requestCode, submitCode} from '../support/signIn';
import {test} from './fixtures';

const CODE_URL = '**/auth/request-code';

const BUSINESS_NAMES = {
  zh: {
    short: '东门水果批发',
    long: '新发地农产品批发市场精品水果区'.repeat(3).slice(0, 40),
  },
  en: {
    short: 'East Gate Fruit',
    long: 'Riverside Wholesale Fruit and Vegetables',
  },
};

test('sign-in', async ({app, page, capture}) => {
  const {t} = app;
  const contact = generateContact();
  await page.goto('/');
  await page.getByLabel(t('signIn.contact')).waitFor();
  await capture('sign-in');

  await app.getButton('Open dev panel').click();
  await page.getByText('owner@example.com', {exact: true}).waitFor();
  await capture('dev-panel');
  await app.getButton('Close dev panel').click();

  await requestCode(app, '12345');
  await page.getByText(t('signIn.invalidContact')).waitFor();
  await capture('sign-in-invalid-contact');

  const pendingRoutes = [];
  await page.route(CODE_URL, route => pendingRoutes.push(route));
  await requestCode(app, contact);
  await capture('sign-in-sending');
  await Promise.all(pendingRoutes.map(route => route.abort()));
  await page.getByText(t('errors.connection')).waitFor();
  await capture('sign-in-unreachable');

  await refuseRequests(page, CODE_URL, 429, 'rate_limited', {
    retryAfterSeconds: 42,
  });
  await app.getButton(t('common.retry')).click();
  await app.getButton(t('signIn.enterExistingCode')).waitFor();
  await capture('sign-in-resend-limit');

  await page.unroute(CODE_URL);
  await page.getByLabel(t('signIn.contact')).clear();
  await requestCode(app, contact);
  await page.getByLabel(t('signIn.code')).waitFor();
  await capture('sign-in-code');
  await exhaustCodeAttempts(app, contact);
  await capture('sign-in-wrong-code');
  await submitCode(app, '123456');
  await page
    .getByText(/1[45]:\d\d/)
    .first()
    .waitFor();
  await capture('sign-in-cooldown');
});

test('business picker', async ({app, page, owner, language, capture}) => {
  const {t} = app;
  const names = BUSINESS_NAMES[language];
  const user = await Account.signIn();
  await page.goto('/');
  await page.route('**/api/businesses', () => {});
  await app.signIn(user);
  await page.getByText(t('businesses.title')).waitFor();
  await capture('business-picker-loading');

  await page.route('**/api/businesses', route => route.abort());
  await page.reload();
  await page.getByText(t('errors.connection')).waitFor();
  await capture('business-picker-error');

  await page.unroute('**/api/businesses');
  await app.getButton(t('common.retry')).click();
  await page.getByText(t('businesses.emptyTitle')).waitFor();
  await capture('business-picker-empty');

  await app.getButton(t('businesses.create')).click();
  await app.waitForDialog(t('businesses.create'));
  await capture('business-create');
  await app.getButton(t('common.close')).click();

  await user.createBusiness(names.short);
  await user.createBusiness(names.long);
  await createInvite(owner, user.contact);
  await app.getButton(t('businesses.checkInvites')).click();
  await getRow(app, names.short).waitFor();
  await capture('business-picker');

  await page.route('**/snapshot', () => {});
  await app.getButton(t('businesses.accept')).click();
  await app.getButton(t('common.back')).waitFor();
  await capture('business-loading');
  await page.route('**/snapshot', route => route.abort());
  await page.reload();
  await page.getByText(t('errors.connection')).waitFor();
  await capture('business-loading-error');
  await page.unroute('**/snapshot');

  await getBusinessSwitch(app, owner.business.name).click();
  await getRow(app, names.short).waitFor();
  await capture('business-switch');
  await app.setNetworkMode('Airplane');
  await app.getButton(t('businesses.checkInvites')).click();
  await page.getByText(t('businesses.storedOnly')).waitFor();
  await capture('business-switch-offline');

  await removeMember(owner, user);
  await app.setNetworkMode('Normal');
  await page.getByText(t('businesses.title')).waitFor();
  await getRow(app, names.short).waitFor();
  await capture('business-picker-removed');

  await refuseRequests(page, '**/api/**', 401, 'invalid_token');
  await app.getButton(t('businesses.checkInvites')).click();
  await page.getByText(t('signIn.sessionExpired')).waitFor();
  await capture('sign-in-expired');
});
