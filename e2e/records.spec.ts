import {recordLumpSale} from './support/checkout';
import {expect, test} from './support/fixtures';
import {getGroup, getVisibleText} from './support/locators';
import {createCreditNote, voidRecord} from './support/records';
import {
  expectRecordDetail,
  getRecordRow,
  getRecordRows,
  openRecord,
  openReport,
} from './support/reports';

test('12. Clerk cannot void', {tag: '@acceptance'}, async ({app, owner}) => {
  const clerk = await owner.addMember();
  const buyer = await owner.createBuyer();
  const sale = await clerk.createSale(buyer, {total: 25_600});
  await app.open(clerk);
  await openReport(app);

  await getRecordRow(app, sale).click();

  await expect(app.getButton('Void')).toBeDisabled();
  await expect(getVisibleText(app, 'Only the Owner can do this')).toBeVisible();
  await expect(voidRecord(clerk, sale)).rejects.toMatchObject({
    status: 403,
    code: 'owner_required',
  });
  expect(await owner.listRecords()).toMatchObject([{status: 'unpaid'}]);
  expect(await owner.getBuyer(buyer)).toMatchObject({debtBalance: 25_600});
});

test('a sale shows its weights and its adjustment', async ({app, owner}) => {
  const weighing = {
    grossWeights: ['52.5', '51', '53.5'],
    packageCount: 3,
    tarePerPackage: '3',
  };
  const sale = await owner.createSale(await owner.createBuyer(), {
    lines: [
      {product: 'Tomato', qty: '148', unit: 'jin', unitPrice: 280, weighing},
    ],
    total: 41_400,
  });
  await app.open(owner);

  await openRecord(app, sale);

  await expect(
    getVisibleText(app, 'Gross 52.5 + 51 + 53.5 = 157 Tare 3 × 3 = 9'),
  ).toBeVisible();
  await expect(getGroup(app, 'Adjustment')).toContainText('−0.40');
});

test('a sale and its repayment link to each other', async ({app, owner}) => {
  const buyer = await owner.createBuyer();
  const sale = await owner.createSale(buyer, {total: 10_000});
  const repayment = await owner.createRepayment(buyer, {received: 4_000});
  await app.open(owner);
  await openRecord(app, sale);

  await getRecordRow(app, repayment).click();
  await expectRecordDetail(app, repayment);
  await getRecordRow(app, sale).click();

  await expectRecordDetail(app, sale);
});

test.describe('the void of a partly paid sale', () => {
  let buyer, dialog;

  test.beforeEach(async ({app, owner}) => {
    buyer = await owner.createBuyer();
    await owner.createDeposit(buyer, {amount: 10_000});
    const sale = await owner.createSale(buyer, {
      total: 15_000,
      paidNow: 2_000,
      depositUsed: 10_000,
    });
    await app.open(owner);
    await openRecord(app, sale);
    await app.getButton('Void').click();
    dialog = await app.waitForDialog('Void No.2?');
  });

  test('states its effect first', async ({app}) => {
    await expect(getGroup(app, 'Debt', dialog)).toContainText('−¥30.00');
    await expect(getGroup(app, 'Deposit', dialog)).toContainText('+¥100.00');
    await expect(dialog).toContainText('Hand ¥20.00 back to the buyer');
  });

  test('reverses the sale', async ({app, owner}) => {
    await dialog.getByRole('radio', {name: 'Duplicate'}).click();
    await app.getButton('Void record').click();

    await expect(getGroup(app, 'Status')).toHaveText('Void');
    await expect(getGroup(app, 'Audit trail')).toContainText(
      'Reason: Duplicate',
    );
    expect(await owner.getBuyer(buyer)).toMatchObject({
      debtBalance: 0,
      depositBalance: 10_000,
    });
  });
});

test('a void needs a reason', async ({app, page, owner}) => {
  const sale = await owner.createSale(await owner.createBuyer(), {
    total: 5_000,
  });
  await app.open(owner);
  await openRecord(app, sale);

  await app.getButton('Void').click();
  await app.getButton('Void record').click();

  await expect(page.getByRole('alert')).toHaveText('Fill this in');
});

test('a void blocked by a repayment links to it', async ({app, owner}) => {
  const buyer = await owner.createBuyer();
  const sale = await owner.createSale(buyer, {total: 10_000});
  const repayment = await owner.createRepayment(buyer, {received: 4_000});
  await app.open(owner);
  await openRecord(app, sale);

  await app.getButton('Void').click();
  const dialog = await app.waitForDialog("Can't void No.1 yet");
  await expect(dialog).toContainText('A repayment covers this sale');
  await getRecordRow(app, repayment, dialog).click();

  await expectRecordDetail(app, repayment);
});

test('a void that the server refuses links to the credit note', async ({
  app,
  owner,
}) => {
  const buyer = await owner.createBuyer();
  const sale = await owner.createSale(buyer, {total: 10_000});
  const repayment = await owner.createRepayment(buyer, {received: 10_000});
  const creditNote = await createCreditNote(owner, sale, {amount: 1_000});
  await app.open(owner);
  await openRecord(app, repayment);

  await app.getButton('Void').click();
  await app.page.getByRole('radio', {name: 'Mistake'}).click();
  await app.getButton('Void record').click();

  const dialog = await app.waitForDialog("Can't void No.2 yet");
  await expect(getRecordRow(app, creditNote, dialog)).toBeVisible();
});

test.describe('offline', () => {
  test('an unsynced sale opens and gets its final number', async ({
    app,
    page,
    owner,
  }) => {
    const buyer = await owner.createBuyer();
    await app.open(owner);
    await app.setNetworkMode('Airplane');
    await recordLumpSale(app, buyer.name, '50');
    await openReport(app);

    await getRecordRows(app).click();
    await expect(page.getByRole('heading', {name: /^P-\w+-1$/})).toBeVisible();
    await expect(getGroup(app, 'Status')).toHaveText('Not synced');
    await app.setNetworkMode('Normal');

    await expectRecordDetail(app, {receiptNo: 1});
    await expect(app.getButton('Void')).toBeEnabled();
  });

  test('an unsynced sale is followed to Owner review', async ({app, owner}) => {
    const buyer = await owner.createBuyer();
    await owner.createDeposit(buyer, {amount: 5_000});
    await app.open(owner);
    await app.setNetworkMode('Airplane');
    await recordLumpSale(app, buyer.name, '50');
    await openReport(app);
    await getRecordRows(app).click();

    await owner.createSale(buyer, {total: 5_000, depositUsed: 5_000});
    await app.setNetworkMode('Normal');

    await expect(app.getButton('Open Owner review')).toBeVisible();
  });

  test('an open sale shows its cached summary', async ({app, owner}) => {
    const sale = await owner.createSale(await owner.createBuyer(), {
      total: 5_000,
      paidNow: 2_000,
    });
    await app.open(owner);
    await app.setNetworkMode('Airplane');

    await openRecord(app, sale);

    await expect(getGroup(app, 'Outstanding')).toContainText('¥30.00');
  });
});
