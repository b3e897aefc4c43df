import {randomInt} from 'node:crypto';
import {fetchLatestCode, generateContact} from './support/Account';
import {expect, test} from './support/fixtures';
import {refuseRequests} from './support/network';
import {exhaustCodeAttempts, requestCode, submitCode} from './support/signIn';

test.beforeEach(({page}) => page.goto('/'));

test('a user signs in with a phone number', async ({app, page}) => {
  const contact = `139 ${randomInt(1000, 10_000)} ${randomInt(1000, 10_000)}`;

  await app.signIn({contact});

  await expect(page.getByText('Set up your stall')).toBeVisible();
  await expect(page.getByText(contact)).toBeVisible();
});

test('a code still works after a restart inside the resend limit', async ({
  app,
  page,
}) => {
  const contact = generateContact();
  await requestCode(app, contact);
  await page.getByLabel('Six-digit code').waitFor();
  await page.reload();
  // The dev server has no resend limit.
  await refuseRequests(page, '**/auth/request-code', 429, 'rate_limited', {
    retryAfterSeconds: 55,
  });

  await requestCode(app, contact);
  await app.getButton('I already have a code').click();
  await submitCode(app, await fetchLatestCode(contact));

  await expect(page.getByText('Set up your stall')).toBeVisible();
});

test('an unanswered request times out and can be retried', async ({
  app,
  page,
}) => {
  let requestCount = 0;
  await page.route('**/auth/request-code', async route => {
    requestCount += 1;
    if (requestCount > 1) {
      await route.continue();
    }
  });

  await requestCode(app, generateContact());
  await expect(app.getButton('Send code')).toHaveAttribute('aria-busy', 'true');
  await expect(page.getByRole('alert')).toHaveText("Can't reach server");
  await app.getButton('Retry').click();

  await expect(page.getByLabel('Six-digit code')).toBeVisible();
});

test('five wrong codes start a cooldown', async ({app, page}) => {
  const contact = generateContact();
  await requestCode(app, contact);
  await exhaustCodeAttempts(app, contact);

  await submitCode(app, await fetchLatestCode(contact));

  await expect(page.getByText('Too many tries. Try again in')).toBeVisible();
  await expect(app.getButton('Sign in')).toBeDisabled();
});
