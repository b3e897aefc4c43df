import {mkdir, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {ROOT_DIRECTORY} from '../../scripts/serverEnvironment';
import {readSharedFile} from '../support/documents';
import {refuseRequests} from '../support/network';
import {test as base} from './fixtures';

export const test = base.extend({
  /** Captures the document on screen, the image that it shares and its printout. */
  captureDocument: ({app, page, capture}, provide, {project}) =>
    provide(async name => {
      const imageButton = app.getButton(app.t('documents.shareImage'));
      await imageButton.waitFor();
      await capture(name);

      const directory = path.join(
        ROOT_DIRECTORY,
        'screenshots',
        `${name}-image`,
      );
      const {bytes} = await readSharedFile(imageButton);
      await mkdir(directory, {recursive: true});
      await writeFile(path.join(directory, `${project.name}.png`), bytes);

      await app.getButton(app.t('printing.print')).click();
      await app.getButton('Open dev panel').click();
      await page
        .getByRole('img', {name: '-----'})
        .first()
        .scrollIntoViewIfNeeded();
      await capture(`${name}-printout`);
      await app.getButton('Close dev panel').click();
    }),

  /** Captures the screen that `openScreen` shows while requests to `url` wait, and after they fail. */
  captureFailedLoad: ({app, page, capture}, provide) =>
    provide(async (name, url, openScreen) => {
      let failRequests;
      const failure = new Promise(resolve => (failRequests = resolve));
      await refuseRequests(page, url, 500, 'internal_error');
      await page.route(url, route => failure.then(() => route.fallback()));
      await openScreen();
      await capture(`${name}-loading`);

      failRequests();
      await page.getByText(app.t('errors.api.internal_error')).waitFor();
      await capture(`${name}-error`);
      await page.unroute(url);
      await app.getButton(app.t('common.retry')).click();
    }),
});
