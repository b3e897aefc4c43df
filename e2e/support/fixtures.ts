import {test as base, expect} from '@playwright/test';
import {Account} from './Account';
import {AppPage} from './AppPage';

export const test = base.extend({
  language: ({locale}, provide) => provide(locale.slice(0, 2)),

  /** The Owner of a new, empty business. */
  async owner({language}, provide) {
    const user = await Account.signIn();
    await provide(
      await (language === 'zh'
        ? user.createBusiness('陈记果蔬批发', '老板')
        : user.createBusiness()),
    );
  },

  /** Fails the test if the app throws an uncaught error. */
  async app({page, language}, provide) {
    const errors = [];
    page.on('pageerror', error => errors.push(error));
    await provide(new AppPage(page, language));
    expect(errors).toEqual([]);
  },

  /** The app on a second device, with its own storage. */
  async secondApp({browser, language}, provide) {
    const context = await browser.newContext();
    await provide(new AppPage(await context.newPage(), language));
    await context.close();
  },
});

export {expect};
