import {chooseBuyerAction, openBuyer, openBuyerTab} from './support/buyers';
import {expect, test} from './support/fixtures';
import {getGroup} from './support/locators';
import {dropNextResponse} from './support/network';
import {
  fillPayment,
  getRoundOffToggle,
  openRepaymentEdit,
  openRepaySheet,
  recordDeposit,
  recordRepayment,
} from './support/payments';

/** Opens Buyer Detail for a new buyer with these sales, oldest first, and this deposit. */
async function openBuyerWithBalances(
  app,
  owner,
  {saleTotals = [], deposit = 0},
) {
  const buyer = await owner.createBuyer('Buyer A', {openingDeposit: deposit});
  for (const total of saleTotals) {
    await owner.createSale(buyer, {total});
  }
  await app.open(owner);
  await openBuyer(app, buyer.name);
  return buyer;
}

async function openRefundSheet(app) {
  await chooseBuyerAction(app, 'Buyer A', 'Refund deposit');
  return app.waitForDialog('Refund deposit');
}

test('4. Round off and settle', {tag: '@acceptance'}, async ({app, owner}) => {
  await openBuyerWithBalances(app, owner, {saleTotals: [20_000, 10_560]});

  await recordRepayment(app, {amount: '300', isRoundOffOn: true});

  await expect
    .poll(() => owner.listRecords('repayments'))
    .toMatchObject([{received: 30_000, writeOff: 560, debtAfter: 0}]);
  expect(await owner.listRecords()).toMatchObject([
    {status: 'paid'},
    {status: 'paid'},
  ]);
  await expect(getGroup(app, 'Debt')).toContainText('¥0.00');
});

test('5. Round-off limit', {tag: '@acceptance'}, async ({app, owner}) => {
  await openBuyerWithBalances(app, owner, {saleTotals: [40_000]});
  const sheet = await openRepaySheet(app);

  await fillPayment(app, sheet, {amount: '300'});

  const toggle = getRoundOffToggle(app, sheet);
  await expect(toggle).toContainText('The rest is over the ¥10.00 limit');
  await expect(toggle).toBeDisabled();
  await expect(toggle).not.toBeChecked();
});

test(
  '6. Oldest sales paid first',
  {tag: '@acceptance'},
  async ({app, page, owner}) => {
    await openBuyerWithBalances(app, owner, {saleTotals: [10_000, 8_000]});

    await recordRepayment(app, {amount: '120'});

    await expect
      .poll(() => owner.listRecords())
      .toMatchObject([
        {total: 8_000, status: 'partial', outstanding: 6_000},
        {total: 10_000, status: 'paid'},
      ]);
    await expect(page.getByRole('button', {name: 'No.2'})).toContainText(
      /60\.00.*Partial/,
    );
    await openBuyerTab(app, 'paid');
    await expect(page.getByRole('button', {name: 'No.1'})).toContainText(
      'Paid',
    );
  },
);

test('the excess of a repayment becomes deposit after a confirmation', async ({
  app,
  owner,
}) => {
  const buyer = await openBuyerWithBalances(app, owner, {saleTotals: [30_560]});
  const sheet = await openRepaySheet(app);
  await fillPayment(app, sheet, {amount: '310'});

  await app.getButton('Confirm repayment').click();
  const dialog = await app.waitForDialog('Excess becomes deposit');
  await expect(dialog).toContainText('The extra ¥4.40');
  await app.getButton('Keep as deposit').click();

  await expect
    .poll(() => owner.getBuyer(buyer))
    .toMatchObject({debtBalance: 0, depositBalance: 440});
});

test('All repays from the deposit no more than its balance', async ({
  app,
  owner,
}) => {
  const buyer = await openBuyerWithBalances(app, owner, {
    saleTotals: [30_000],
    deposit: 10_000,
  });
  const sheet = await openRepaySheet(app);

  await sheet.getByRole('radio', {name: 'Deposit'}).click();
  await app.getButton('All').click();
  await app.getButton('Confirm repayment').click();

  await expect
    .poll(() => owner.getBuyer(buyer))
    .toMatchObject({debtBalance: 20_000, depositBalance: 0});
});

test('a repayment made offline lowers the debt at once', async ({
  app,
  owner,
}) => {
  await openBuyerWithBalances(app, owner, {saleTotals: [30_000]});
  await app.setNetworkMode('Airplane');

  await recordRepayment(app, {amount: '120'});

  await expect(getGroup(app, 'Debt')).toContainText('¥180.00');
});

test('a deposit raises the deposit balance', async ({app, owner}) => {
  await openBuyerWithBalances(app, owner, {});

  await recordDeposit(app, {amount: '500', method: 'transfer'});

  await expect(getGroup(app, 'Deposit')).toContainText('¥500.00');
  await expect
    .poll(() => owner.listRecords('deposits'))
    .toMatchObject([{amount: 50_000, method: 'transfer'}]);
});

test(
  'a deposit refund brings the balance to zero',
  {tag: '@trading'},
  async ({app, page, owner}) => {
    const buyer = await openBuyerWithBalances(app, owner, {deposit: 20_000});
    const sheet = await openRefundSheet(app);

    await app.getButton('All', sheet).click();
    await app.getButton('Confirm refund').click();

    await expect(sheet).toBeHidden();
    expect(await owner.getBuyer(buyer)).toMatchObject({depositBalance: 0});
    await openBuyerTab(app, 'corrections');
    await expect(
      page.getByRole('button', {name: 'Deposit refund · Cash'}),
    ).toContainText('200.00');
  },
);

test('Retry after a lost response refunds once', async ({app, page, owner}) => {
  await openBuyerWithBalances(app, owner, {deposit: 20_000});
  const sheet = await openRefundSheet(app);
  await dropNextResponse(page, '**/deposit-refunds');
  await app.getButton('All', sheet).click();
  await app.getButton('Confirm refund').click();
  await expect(getGroup(app, 'Deposit')).toContainText('¥0.00');
  await app.waitForStablePosition(app.getButton('Retry', sheet));

  await app.getButton('Retry', sheet).click();

  await expect(sheet).toBeHidden();
  expect(await owner.listRecords('corrections')).toHaveLength(1);
});

test('reopening a refund whose response was lost says that it was saved', async ({
  app,
  page,
  owner,
}) => {
  await openBuyerWithBalances(app, owner, {deposit: 20_000});
  const sheet = await openRefundSheet(app);
  await dropNextResponse(page, '**/deposit-refunds');
  await app.typeOnKeypad('50', sheet);
  await app.getButton('Confirm refund').click();
  await app.waitForStablePosition(app.getButton('Retry', sheet));
  await app.getButton('Close', sheet).click();

  await chooseBuyerAction(app, 'Buyer A', 'Refund deposit');

  await expect(
    await app.waitForDialog('Your last attempt was saved'),
  ).toContainText('¥50.00');
});

test('editing a repayment moves it to another buyer', async ({
  app,
  page,
  owner,
}) => {
  const otherBuyer = await owner.createBuyer('Buyer B', {openingDebt: 50_000});
  const buyer = await openBuyerWithBalances(app, owner, {saleTotals: [30_000]});
  await owner.createRepayment(buyer, {received: 12_000});
  const sheet = await openRepaymentEdit(app);

  await app.getButton('Change buyer', sheet).click();
  await app.getButton('Buyer B').click();
  await expect(getGroup(app, 'Debt afterwards', sheet)).toContainText(
    '¥380.00',
  );
  await app.getButton('Confirm repayment').click();
  await page.getByLabel('Reason').fill('Wrong buyer');
  await app.getButton('Replace').click();

  await expect(sheet).toBeHidden();
  await expect
    .poll(() => owner.getBuyer(buyer))
    .toMatchObject({debtBalance: 30_000});
  expect(await owner.getBuyer(otherBuyer)).toMatchObject({debtBalance: 38_000});
});
