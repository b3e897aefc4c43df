import {readFile} from 'node:fs/promises';
import {openBuyer} from './buyers';

/** Presses `button` and returns the file that the preview downloads instead of sharing. */
export async function readSharedFile(button) {
  const downloadEvent = button.page().waitForEvent('download');
  await button.click();
  const download = await downloadEvent;
  return {
    name: download.suggestedFilename(),
    bytes: await readFile(await download.path()),
  };
}

export function getPngSize(bytes) {
  return {width: bytes.readUInt32BE(16), height: bytes.readUInt32BE(20)};
}

export async function openStatement(app, buyer) {
  await openBuyer(app, buyer.name);
  await app.getButton(app.t('statement.title')).click();
}

export async function chooseDatePreset(app, preset) {
  const title = app.t('common.dates.range');
  await app.page.getByRole('button', {name: title}).click();
  const sheet = await app.waitForDialog(title);
  await sheet
    .getByRole('radio', {name: app.t(`common.dates.${preset}`)})
    .click();
}
