import {
  getSaveButton,
  recordLumpSale,
  typeOnSaleKeypad,
} from './support/checkout';
import {expect, test} from './support/fixtures';
import {
  createCreditNote,
  expectRecordDetail,
  fetchTruckload,
  getField,
  getRecordRow,
  getRecordRows,
  getVisibleText,
  openRecord,
  openReport,
  settleTruckload,
  voidRecord,
} from './support/reports';

async function confirmEdit(app, original) {
  const dialog = await app.waitForDialog(`Replace No.${original.receiptNo}?`);
  await dialog.getByRole('radio', {name: 'Wrong amount'}).click();
  await app.getButton('Replace').click();
}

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
  await expect(getField(app, 'Adjustment')).toContainText('−0.40');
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

test('a void states its effect, then reverses the sale', async ({
  app,
  owner,
}) => {
  const buyer = await owner.createBuyer();
  await owner.createDeposit(buyer, {amount: 10_000});
  const sale = await owner.createSale(buyer, {
    total: 15_000,
    paidNow: 2_000,
    depositUsed: 10_000,
  });
  await app.open(owner);
  await openRecord(app, sale);

  await app.getButton('Void').click();
  const dialog = await app.waitForDialog('Void No.2?');
  await expect(getField(app, 'Debt', dialog)).toContainText('−¥30.00');
  await expect(getField(app, 'Deposit', dialog)).toContainText('+¥100.00');
  await expect(dialog).toContainText('Hand ¥20.00 back to the buyer');
  await dialog.getByRole('radio', {name: 'Duplicate'}).click();
  await app.getButton('Void record').click();

  await expect(getField(app, 'Status')).toHaveText('Void');
  await expect(getField(app, 'Audit trail')).toContainText('Reason: Duplicate');
  expect(await owner.getBuyer(buyer)).toMatchObject({
    debtBalance: 0,
    depositBalance: 10_000,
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

test('a settled truckload blocks an edit before the form opens', async ({
  app,
  owner,
}) => {
  const truckload = await owner.createTruckload();
  const sale = await owner.createSale(await owner.createBuyer(), {
    total: 10_000,
    truckloadId: truckload.id,
  });
  await settleTruckload(owner, truckload);
  await app.open(owner);
  await openRecord(app, sale);

  await app.getButton('Edit').click();

  const dialog = await app.waitForDialog("Can't edit No.1 yet");
  await expect(dialog).toContainText('The truckload is settled');
  await expect(app.getButton('View truckload', dialog)).toBeVisible();
});

test('editing a sale replaces it', async ({app, owner}) => {
  const buyer = await owner.createBuyer();
  const sale = await owner.createSale(buyer, {total: 10_000});
  await app.open(owner);
  await openRecord(app, sale);

  await app.getButton('Edit').click();
  await typeOnSaleKeypad(app, '80');
  await getSaveButton(app).click();
  await expect(
    getField(app, 'Debt', app.page.getByRole('dialog')),
  ).toContainText('−¥20.00');
  await confirmEdit(app, sale);

  await expect(getField(app, 'Audit trail')).toContainText('Replaces No.1');
  expect(await owner.getBuyer(buyer)).toMatchObject({debtBalance: 8_000});
});

test('editing a repayment replaces it', async ({app, owner}) => {
  const buyer = await owner.createBuyer();
  await owner.createSale(buyer, {total: 10_000});
  const repayment = await owner.createRepayment(buyer, {received: 4_000});
  await app.open(owner);
  await openRecord(app, repayment);

  await app.getButton('Edit').click();
  await app.typeOnKeypad('70', await app.waitForDialog('Repay'));
  await app.getButton('Confirm repayment').click();
  await confirmEdit(app, repayment);

  await expect(getField(app, 'Audit trail')).toContainText('Replaces No.2');
  expect(await owner.getBuyer(buyer)).toMatchObject({debtBalance: 3_000});
});

test("editing a repayment's method keeps its write-off after a later sale", async ({
  app,
  owner,
}) => {
  const buyer = await owner.createBuyer();
  await owner.createSale(buyer, {total: 30_560});
  const repayment = await owner.createRepayment(buyer, {
    received: 30_000,
    maxWriteOff: 560,
  });
  await owner.createSale(buyer, {total: 20_000});
  await app.open(owner);
  await openRecord(app, repayment);

  await app.getButton('Edit').click();
  const sheet = await app.waitForDialog('Repay');
  await sheet.getByRole('radio', {name: 'Transfer'}).click();
  await app.getButton('Confirm repayment').click();
  await confirmEdit(app, repayment);

  await expect(getField(app, 'Audit trail')).toContainText('Replaces No.2');
  expect(await owner.getBuyer(buyer)).toMatchObject({debtBalance: 20_000});
});

test('editing a deposit replaces it', async ({app, page, owner}) => {
  const buyer = await owner.createBuyer();
  const deposit = await owner.createDeposit(buyer, {amount: 10_000});
  await app.open(owner);
  await openRecord(app, deposit);

  await app.getButton('Edit').click();
  await app.typeOnKeypad('70', await app.waitForDialog('Deposit'));
  await app.getButton('Confirm deposit').click();
  await expect(page.getByText('Hand ¥30.00 back')).toBeVisible();
  await confirmEdit(app, deposit);

  await expect(getField(app, 'Audit trail')).toContainText('Replaces No.1');
  expect(await owner.getBuyer(buyer)).toMatchObject({depositBalance: 7_000});
});

test('a typed note survives Cancel and Keep editing', async ({app, owner}) => {
  const sale = await owner.createSale(await owner.createBuyer(), {
    total: 10_000,
  });
  await app.open(owner);
  await openRecord(app, sale);
  await app.getButton('Change note').click();
  const dialog = await app.waitForDialog('Change note');
  await dialog.getByRole('textbox').fill('Gate 3');

  await app.getButton('Cancel').click();
  await app.getButton('Keep editing').click();

  await expect(dialog.getByRole('textbox')).toHaveValue('Gate 3');
});

test('the note changes in place', async ({app, owner}) => {
  const sale = await owner.createSale(await owner.createBuyer(), {
    total: 5_000,
    note: 'East gate',
  });
  await app.open(owner);
  await openRecord(app, sale);

  await app.getButton('Change note').click();
  const dialog = await app.waitForDialog('Change note');
  await dialog.getByRole('textbox').fill('West gate');
  await app.getButton('Save', dialog).click();

  await expect(getField(app, 'Note')).toContainText('West gate');
  await expect(getField(app, 'Audit trail')).toContainText(
    'East gate → West gate',
  );
});

test('a clerk links a sale to a truckload in place', async ({app, owner}) => {
  const truckload = await owner.createTruckload({plate: 'TRUCK-1'});
  const sale = await owner.createSale(await owner.createBuyer(), {
    total: 5_000,
  });
  await app.open(await owner.addMember());
  await openRecord(app, sale);

  await app.getButton('Change truckload').click();
  const dialog = await app.waitForDialog('Change truckload');
  await dialog.getByRole('radio', {name: 'TRUCK-1'}).click();
  await app.getButton('Save', dialog).click();

  await expect(getField(app, 'Truckload')).toContainText('TRUCK-1');
  expect(await fetchTruckload(owner, truckload)).toMatchObject({
    salesTotal: 5_000,
  });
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
    await expect(getField(app, 'Status')).toHaveText('Not synced');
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

    await expect(getField(app, 'Outstanding')).toContainText('¥30.00');
  });
});
