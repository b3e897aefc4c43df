import {
  expectLatestSale,
  getSaveButton,
  recordLumpSale,
  typeOnSaleKeypad,
} from './support/checkout';
import {expect, test} from './support/fixtures';
import {getGroup} from './support/locators';
import {expectRecordDetail, openRecord} from './support/reports';
import {fetchTruckload, settleTruckload} from './support/truckloads';

async function confirmEdit(app, original) {
  const dialog = await app.waitForDialog(`Replace No.${original.receiptNo}?`);
  await dialog.getByRole('radio', {name: 'Wrong amount'}).click();
  await app.getButton('Replace').click();
}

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
    getGroup(app, 'Debt', app.page.getByRole('dialog')),
  ).toContainText('−¥20.00');
  await confirmEdit(app, sale);

  await expect(getGroup(app, 'Audit trail')).toContainText('Replaces No.1');
  expect(await owner.getBuyer(buyer)).toMatchObject({debtBalance: 8_000});
});

test('Last saved opens the replacement of an edited sale', async ({
  app,
  page,
  owner,
}) => {
  const buyer = await owner.createBuyer();
  const sale = {receiptNo: 1};
  await app.open(owner);
  await recordLumpSale(app, buyer.name, '50');
  await expectLatestSale(owner, sale);
  await openRecord(app, sale);
  await app.getButton('Edit').click();
  await typeOnSaleKeypad(app, '45');
  await getSaveButton(app).click();
  await confirmEdit(app, sale);
  await getGroup(app, 'Audit trail').getByText('Replaces No.1').waitFor();

  await app.openSection('checkout');
  await page.getByRole('button', {name: 'Last saved'}).click();

  await expectRecordDetail(app, {receiptNo: 2});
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

  await expect(getGroup(app, 'Audit trail')).toContainText('Replaces No.2');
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

  await expect(getGroup(app, 'Audit trail')).toContainText('Replaces No.2');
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

  await expect(getGroup(app, 'Audit trail')).toContainText('Replaces No.1');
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

  await expect(getGroup(app, 'Note')).toContainText('West gate');
  await expect(getGroup(app, 'Audit trail')).toContainText(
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

  await expect(getGroup(app, 'Truckload')).toContainText('TRUCK-1');
  expect(await fetchTruckload(owner, truckload)).toMatchObject({
    salesTotal: 5_000,
  });
});
