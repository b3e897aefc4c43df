import {AxeBuilder} from '@axe-core/playwright';
import path from 'node:path';
import {ROOT_DIRECTORY} from '../../scripts/serverEnvironment';
import {Account} from '../support/Account';
import {test as base, expect} from '../support/fixtures';

const ANIMATION_MS = 300;
const PHONE_INSETS = {top: 32, bottom: 20};
const TABLET_INSETS = {top: 24, bottom: 12};
const AXE_PROJECTS = ['1280x800-zh', '360x720-en'];

async function findAccessibilityFaults(page) {
  const {violations} = await new AxeBuilder({page})
    .withTags(['wcag2a', 'wcag2aa'])
    // This rule is about scrolling a web page with a hardware keyboard.
    .disableRules('scrollable-region-focusable')
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({id, nodes}) =>
    nodes.map(
      node => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`,
    ),
  );
}

/** react-native-web has no font scale. As on a device, icons and text with `allowFontScaling={false}` keep their size. */
async function emulateFontScale(page, fontScale) {
  await page.addInitScript(
    css => {
      const styleSheet = new CSSStyleSheet();
      styleSheet.replaceSync(css);
      document.adoptedStyleSheets.push(styleSheet);
    },
    `body {text-size-adjust: ${fontScale * 100}%}
    [style*="MaterialDesignIcons"], [data-testid="unscaled-text"] {text-size-adjust: 100%}`,
  );
}

async function signInToDemoBusiness(contact, language) {
  let user;
  // Parallel workers share the test logins, so one can invalidate another's code.
  await expect(async () => {
    user = await Account.signIn(contact);
  }).toPass();
  const {data} = await user.api.listBusinesses();
  const business = data.find(
    ({name}) => /^[a-z]/i.test(name) === (language === 'en'),
  );
  return new Account(user.session, business);
}

export const test = base.extend({
  fontScale: [1, {option: true}],

  async page({page, viewport, fontScale}, provide) {
    const session = await page.context().newCDPSession(page);
    const insets = viewport.width < 700 ? PHONE_INSETS : TABLET_INSETS;
    await session.send('Emulation.setSafeAreaInsetsOverride', {insets});
    await emulateFontScale(page, fontScale);
    await provide(page);
  },

  isPhone: ({viewport}, provide) => provide(viewport.width < 700),
  isLandscape: ({viewport}, provide) =>
    provide(viewport.width > viewport.height),

  /** Opens the demo business in the project's language. All tests share it, so none may write to it. */
  openDemo: ({app, page, language}, provide) =>
    provide(async (role = 'owner') => {
      const account = await signInToDemoBusiness(
        `${role}@example.com`,
        language,
      );
      await page.route(
        '**/auth/request-code',
        route => route.fulfill({status: 204, headers: {'x-request-id': '1'}}),
        {times: 1},
      );
      await page.route(
        '**/auth/verify',
        route =>
          route.fulfill({
            json: account.session,
            headers: {'x-request-id': '2'},
          }),
        {times: 1},
      );
      await app.open(account);
      return account;
    }),

  /** Saves `screenshots/<name>/<project>.png`, and scans one tablet and one phone project with axe. */
  capture: ({page}, provide, {project}) =>
    provide(async name => {
      await page.waitForTimeout(ANIMATION_MS);
      await page.screenshot({
        path: path.join(
          ROOT_DIRECTORY,
          'screenshots',
          name,
          `${project.name}.png`,
        ),
        style: '[aria-label="Open dev panel"] {visibility: hidden}',
      });
      if (AXE_PROJECTS.includes(project.name)) {
        expect.soft(await findAccessibilityFaults(page), name).toEqual([]);
      }
    }),
});

export {expect};
