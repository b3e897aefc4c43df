import {getGroup} from '../support/locators';
import {refuseRequests} from '../support/network';
import {openAcceptAllDialog, uploadReviewItem} from '../support/review';
import {openSettingsPane} from '../support/settings';
import {test} from './fixtures';

const TEXTS = {
  zh: {
    clerk: '小陈',
    buyer: '王姐水果店',
    newBuyer: '三轮阿强',
    product: '红富士',
    unit: '斤',
    label: '运费',
    reason: '重复开单',
    longBuyer: '城东农贸市场第三排王记蔬菜水果批发配送部'.repeat(2),
  },
  en: {
    clerk: 'Morning clerk',
    buyer: 'Corner Shop',
    newBuyer: 'Noodle House',
    product: 'Fuji apples',
    unit: 'jin',
    label: 'Freight',
    reason: 'Entered twice',
    longBuyer: 'Riverside Secondary School Staff Canteen',
  },
};

async function uploadRejectedSale(owner, clerk, texts) {
  const buyer = await owner.createBuyer(texts.buyer);
  const fields = {
    buyerId: buyer.id,
    lines: [
      {product: texts.product, qty: '120.5', unit: texts.unit, unitPrice: 420},
    ],
    total: 50_610,
    paidNow: 20_000,
    paymentMethod: 'cash',
    depositUsed: 10_000,
  };
  return uploadReviewItem(clerk, 'sale', fields, 'insufficient_deposit');
}

test('owner review', async ({app, owner, language, capture}) => {
  const {t} = app;
  const texts = TEXTS[language];
  const clerk = await owner.addMember('clerk', texts.clerk);
  await app.open(owner);
  await openSettingsPane(app, 'review.title');
  await capture('review-empty');

  await uploadRejectedSale(owner, clerk, texts);
  const path = {truckloadId: (await owner.createTruckload()).id};
  await owner.api.settleTruckload({path, body: {expectedNetAmount: 0}});
  await uploadReviewItem(
    owner,
    'settlement_line',
    {...path, label: texts.label, amount: -30_000},
    'truckload_settled',
  );
  await uploadReviewItem(clerk, 'sale', {lines: null}, 'validation_failed');
  await getGroup(app, texts.label).waitFor();
  await capture('review');

  await app
    .getButton(t('review.checkAndAccept'), getGroup(app, texts.label))
    .click();
  await app.waitForDialog(t('review.closedTruckload.title'));
  await capture('review-settled-truckload');
  await app.getButton(t('common.cancel')).click();
  await getGroup(app, t('review.unreadable')).scrollIntoViewIfNeeded();
  await capture('review-unreadable');

  await app.getButton(t('review.discard'), getGroup(app, texts.label)).click();
  const dialog = await app.waitForDialog(t('review.discardTitle'));
  await app.getButton(t('review.discard'), dialog).click();
  await capture('review-discard');
  await app.getButton(t('common.cancel')).click();
  await app.setNetworkMode('Airplane');
  await capture('review-offline');
});

test('records left by a colleague', async ({
  app,
  page,
  owner,
  language,
  capture,
}) => {
  const {t} = app;
  const texts = TEXTS[language];
  const clerk = await owner.addMember('clerk', texts.clerk);
  const buyer = await owner.createBuyer(texts.longBuyer);
  await owner.createBuyer(texts.newBuyer);
  await uploadReviewItem(clerk, 'deposit', {
    buyerId: buyer.id,
    amount: 999_999_999,
  });
  const buyerId = await uploadReviewItem(clerk, 'buyer', {
    name: texts.newBuyer,
    phone: '13900000012',
  });
  await uploadReviewItem(clerk, 'sale', {buyerId, total: 25_600});
  await app.open(owner);
  await openSettingsPane(app, 'review.title');
  await capture('review-orphaned');

  const dialog = await openAcceptAllDialog(app, 3);
  await capture('review-accept-all');
  await app.getButton(t('review.acceptAll.action'), dialog).click();
  await page.getByText(t('review.acceptAll.stopped')).waitFor();
  await capture('review-accept-all-stopped');
  await app.getButton(t('common.close')).click();

  await getGroup(app, texts.longBuyer).waitFor({state: 'hidden'});
  await app.getButton(t('review.acceptBuyerFirst')).scrollIntoViewIfNeeded();
  await capture('review-buyer-first');
  await app.getButton(t('review.acceptBuyerFirst')).click();
  await app.getButton(t('review.accept')).click();
  await page.getByText(t('review.duplicateBuyer')).waitFor();
  await capture('review-accept-buyer');
});

test('owner review as a clerk', async ({
  app,
  page,
  owner,
  language,
  capture,
}) => {
  const {t} = app;
  const texts = TEXTS[language];
  const clerk = await owner.addMember('clerk', texts.clerk);
  const saleId = await uploadRejectedSale(owner, clerk, texts);
  await app.open(clerk);
  await openSettingsPane(app, 'review.title');
  await capture('review-clerk');

  const pendingRoutes = [];
  await page.route('**/review-items', route => pendingRoutes.push(route));
  await page.getByRole('radio', {name: t('review.decidedTab')}).click();
  await capture('review-decisions-loading');
  await refuseRequests(page, '**/review-items', 500, 'internal_error');
  await Promise.all(pendingRoutes.map(route => route.abort()));
  await page.getByText(t('common.loadFailed')).waitFor();
  await capture('review-decisions-error');
  await app.setNetworkMode('Airplane');
  await capture('review-decisions-offline');
  await page.unroute('**/review-items');
  await app.setNetworkMode('Normal');
  await page.getByText(t('review.noDecisionsTitle')).waitFor();
  await capture('review-decisions-empty');

  const name = texts.newBuyer;
  const clientId = await uploadReviewItem(clerk, 'buyer', {name});
  await owner.api.acceptReviewItem({
    path: {reviewItemId: clientId},
    body: {clientId, name},
  });
  await owner.api.discardReviewItem({
    path: {reviewItemId: saleId},
    body: {reason: texts.reason},
  });
  await page.getByText(texts.reason).waitFor();
  await capture('review-decisions');
});
