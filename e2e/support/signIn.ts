import {fetchLatestCode} from './Account';

const MAX_FAILURE_COUNT = 5;

export async function requestCode(app, contact) {
  await app.page.getByLabel(app.t('signIn.contact')).fill(contact);
  await app.getButton(app.t('signIn.sendCode')).click();
}

export async function submitCode(app, code) {
  await app.page.getByLabel(app.t('signIn.code')).fill(code);
  await app.getButton(app.t('signIn.title')).click();
}

export async function submitWrongCode(app, contact) {
  await app.page.getByLabel(app.t('signIn.code')).clear();
  const code = await fetchLatestCode(contact);
  await submitCode(app, code === '000000' ? '111111' : '000000');
  await app.page.getByText(app.t('errors.api.invalid_code')).waitFor();
}

export async function exhaustCodeAttempts(app, contact) {
  for (let count = 0; count < MAX_FAILURE_COUNT; count += 1) {
    await submitWrongCode(app, contact);
  }
}
