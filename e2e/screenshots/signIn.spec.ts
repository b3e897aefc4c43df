import {generateContact} from '../support/Account';
import {test} from './fixtures';

test('sign-in', async ({app, page, capture}) => {
  const {t} = app;
  await page.goto('/');
  await page.getByLabel(t('signIn.contact')).waitFor();
  await capture('sign-in');

  await page.getByLabel(t('signIn.contact')).fill(generateContact());
  await app.getButton(t('signIn.sendCode')).click();
  await page.getByLabel(t('signIn.code')).fill('000000');
  await app.getButton(t('signIn.title')).click();
  await page.getByText(t('errors.api.invalid_code')).waitFor();
  await capture('sign-in-wrong-code');
});
