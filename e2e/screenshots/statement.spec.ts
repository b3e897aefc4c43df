import {chooseDatePreset, openStatement} from '../support/documents';
import {refuseRequests} from '../support/network';
import {recordDeposit} from '../support/payments';
import {createSales} from '../support/records';
import {test} from './documents';

test('statement', async ({app, page, capture, captureDocument, openDemo}) => {
  const {t} = app;
  const account = await openDemo();
  const corrections = await account.listRecords('corrections');
  const {buyerId} = corrections.find(({type}) => type === 'credit_note');
  const buyer = await account.getBuyer({id: buyerId});
  await openStatement(app, buyer);
  await captureDocument('statement');

  await app.getButton(t('statement.reminder.action')).click();
  await capture('statement-reminder');
  await app.getButton(t('common.cancel')).click();

  await app.setNetworkMode('Airplane');
  await app.getButton(t('common.back')).click();
  await recordDeposit(app, {amount: '20'});
  await app.getButton(t('statement.title')).click();
  await capture('statement-unsynced');

  await chooseDatePreset(app, 'lastMonth');
  await page.getByText(t('common.loadsWhenOnline')).waitFor();
  await capture('statement-offline');
});

test('statement of a new buyer, then with extreme data', async ({
  app,
  page,
  owner,
  language,
  capture,
  captureDocument,
  captureFailedLoad,
}) => {
  const {t} = app;
  const name = ''.padEnd(
    40,
    language === 'zh' ? '城东惠民生鲜超市' : 'Riverside Grocers ',
  );
  const buyer = await owner.createBuyer(name);
  await app.open(owner);
  await captureFailedLoad('statement', '**/statement?*', () =>
    openStatement(app, buyer),
  );
  await page.getByText(t('statement.noMovements')).waitFor();
  await capture('statement-empty');

  await owner.createDeposit(buyer, {amount: 50_000});
  await owner.createSale(buyer, {
    total: 999_999_999,
    paidNow: 30_000,
    depositUsed: 20_000,
    lines: [{product: name, qty: '1', unit: 'kg', unitPrice: 999_999_999}],
  });
  await owner.createRepayment(buyer, {received: 499_949_999});
  await page.getByText('¥5,000,000.00').last().waitFor();
  await captureDocument('statement-extreme');

  await createSales(owner, buyer, 58);
  await page.getByText('¥5,000,580.00').last().waitFor();
  await app.getButton(t('documents.shareImage')).click();
  await capture('statement-image-limit');
  await app.getButton(t('common.cancel')).click();

  await refuseRequests(page, '**/statement', 422, 'export_too_large');
  await chooseDatePreset(app, 'all');
  await page.getByText(t('statement.tooLong')).waitFor();
  await capture('statement-too-long');
});
