import {chooseBuyerAction, openBuyer} from '../support/buyers';
import {
  fillPayment,
  getRoundOffToggle,
  openDepositSheet,
  openRepaymentEdit,
  openRepaySheet,
} from '../support/payments';
import {expect, test} from './fixtures';

const ROUND_OFF_BUYER_NAMES = {zh: '城东老王', en: 'Eastside Wang'};
const LONG_NAMES = {
  zh: '城南农产品批发市场东区'.repeat(4).slice(0, 40),
  en: 'Southern Riverside Wholesale Market West',
};
const MAX_AMOUNT = 999_999_999;

async function expectButtonInView(app, labelKey) {
  await expect(app.getButton(app.t(labelKey))).toBeInViewport({ratio: 1});
}

test('repay and deposit sheets', async ({app, language, openDemo, capture}) => {
  const {t} = app;
  await openDemo();
  await openBuyer(app, ROUND_OFF_BUYER_NAMES[language]);
  const sheet = await openRepaySheet(app);
  await app.getButton(t('payments.repayment.confirm')).click();
  await capture('repay-amount-required');
  await expectButtonInView(app, 'payments.repayment.confirm');

  await fillPayment(app, sheet, {amount: '30', method: 'transfer'});
  await capture('repay-round-off-blocked');
  await app.typeOnKeypad('0', sheet);
  await getRoundOffToggle(app, sheet).click();
  await capture('repay-round-off');
  await app.typeOnKeypad('0', sheet);
  await app.getButton(t('payments.repayment.confirm')).click();
  await capture('repay-excess');
  await app.getButton(t('common.cancel')).click();
  await app.discardSheet(sheet);

  await fillPayment(app, await openDepositSheet(app), {amount: '2000'});
  await capture('deposit');
  await expectButtonInView(app, 'payments.deposit.confirm');
});

test('payments with extreme data', async ({
  app,
  page,
  language,
  owner,
  capture,
}) => {
  const {t} = app;
  const name = LONG_NAMES[language];
  const buyer = await owner.createBuyer(name, {
    phone: '13900000012',
    note: name.repeat(5),
    openingDeposit: MAX_AMOUNT,
  });
  for (const total of [MAX_AMOUNT, MAX_AMOUNT, ...Array(20).fill(25_600)]) {
    await owner.createSale(buyer, {total});
  }
  await app.open(owner);
  await app.openSection('buyers');
  await capture('buyers-extreme');
  await openBuyer(app, name);
  await capture('buyer-detail-extreme');

  const repaySheet = await openRepaySheet(app);
  await repaySheet
    .getByRole('radio', {name: t('terms.method.deposit')})
    .click();
  await app.getButton(t('payments.all')).click();
  await capture('repay-extreme');
  await expectButtonInView(app, 'payments.repayment.confirm');
  await app.discardSheet(repaySheet);
  await expect(repaySheet).toBeHidden();

  await chooseBuyerAction(app, name, t('payments.refund.title'));
  await app.waitForDialog(t('payments.refund.title'));
  await app.getButton(t('payments.all')).click();
  await capture('deposit-refund');
  await page.route('**/deposit-refunds', route => route.abort());
  await app.getButton(t('payments.refund.confirm')).click();
  await expectButtonInView(app, 'common.retry');
  await capture('deposit-refund-unanswered');
  await app.getButton(t('common.close')).click();
  await chooseBuyerAction(app, name, t('payments.refund.title'));
  await app.waitForDialog(t('common.unansweredWrite.notSavedTitle'));
  await capture('deposit-refund-not-saved');
  await app.getButton(t('common.unansweredWrite.acknowledge')).click();
  await app
    .getButton(
      t('common.close'),
      await app.waitForDialog(t('payments.refund.title')),
    )
    .click();

  await owner.createRepayment(buyer, {received: 100_000});
  await openRepaymentEdit(app);
  await capture('repay-edit');
  await expectButtonInView(app, 'payments.repayment.confirm');
});
