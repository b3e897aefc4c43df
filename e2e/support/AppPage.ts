import {expect} from '@playwright/test';
import {createI18n} from '../../src/services/createI18n';
import {fetchLatestCode} from './Account';

/** Playwright waits for two, but a sheet's animation can start or pause for longer than that. */
const STABLE_FRAME_COUNT = 8;

/** The app on one device, operated by its accessible roles and names. */
export class AppPage {
  constructor(page, language) {
    this.page = page;
    this.language = language;
    this.t = createI18n(language).t;
  }

  getButton(name, container = this.page) {
    return container.getByRole('button', {name, exact: true});
  }

  async signIn(account) {
    const {page, t} = this;
    await page.getByLabel(t('signIn.contact')).fill(account.contact);
    await this.getButton(t('signIn.sendCode')).click();
    const codeField = page.getByLabel(t('signIn.code'));
    await codeField.waitFor();
    await codeField.fill(await fetchLatestCode(account.contact));
    await this.getButton(t('signIn.title')).click();
  }

  async selectBusiness(business) {
    await this.page.getByRole('button', {name: business.name}).click();
    await expect(this.getSectionTab('checkout')).toBeVisible();
  }

  /** Starts the app and goes through Sign-in and Business Picker to Checkout. */
  async open(account) {
    await this.page.goto('/');
    await this.signIn(account);
    await this.selectBusiness(account.business);
  }

  getSectionTab(section) {
    return this.page.getByRole('tab', {
      name: this.t(`common.sections.${section}`),
    });
  }

  async openSection(section) {
    await this.getSectionTab(section).click();
  }

  /** Returns the sheet or dialog with this title, once it has stopped moving. */
  async waitForDialog(title) {
    const dialog = this.page.getByRole('dialog', {name: title});
    const heading = dialog.getByRole('heading').first();
    await heading.click({trial: true});
    await this.waitForStablePosition(heading);
    return dialog;
  }

  /** A click misses if its target moves between the press and the release. */
  async waitForStablePosition(locator) {
    await locator.evaluate(async (element, requiredFrameCount) => {
      let previousTop;
      let frameCount = 0;
      while (frameCount < requiredFrameCount) {
        await new Promise(requestAnimationFrame);
        const {top} = element.getBoundingClientRect();
        frameCount = top === previousTop ? frameCount + 1 : 0;
        previousTop = top;
      }
    }, STABLE_FRAME_COUNT);
  }

  async discardSheet(sheet) {
    await this.getButton(this.t('common.close'), sheet).click();
    await this.getButton(this.t('common.unsavedChanges.discard')).click();
  }

  async typeOnKeypad(digits, container = this.page) {
    for (const key of digits) {
      await this.getButton(key, container).click();
    }
  }

  /** `mode` is Normal, Slow, Flaky or Airplane. */
  async setNetworkMode(mode) {
    await this.getButton('Open dev panel').click();
    await this.page.getByRole('radio', {name: mode}).click();
    await this.getButton('Close dev panel').click();
  }
}
