import {expect, test} from './support/fixtures';
import {getGroup} from './support/locators';
import {openRecord} from './support/reports';
import {fetchTruckload} from './support/truckloads';

async function fillCreditNote(app, sale, amount) {
  await openRecord(app, sale);
  await app.getButton('Credit note').click();
  const sheet = await app.waitForDialog('Credit note');
  await app.typeOnKeypad(amount, sheet);
  await sheet.getByRole('radio', {name: 'Spoiled'}).click();
  return sheet;
}

async function saveCreditNote(app, sheet) {
  await app.getButton('Save credit note').click();
  await expect(sheet).toBeHidden();
}

test.describe('a credit note', {tag: '@trading'}, () => {
  test('clears the outstanding amount and deposits the remainder', async ({
    app,
    owner,
  }) => {
    const buyer = await owner.createBuyer();
    const sale = await owner.createSale(buyer, {total: 10_000, paidNow: 7_000});
    await app.open(owner);

    const sheet = await fillCreditNote(app, sale, '50.4');
    await expect(getGroup(app, 'To debt', sheet)).toContainText('¥30.00');
    await expect(getGroup(app, 'To deposit', sheet)).toContainText('¥20.40');
    await saveCreditNote(app, sheet);

    await expect(getGroup(app, 'Outstanding')).toContainText('¥0.00');
    expect(await owner.getBuyer(buyer)).toMatchObject({
      debtBalance: 0,
      depositBalance: 2_040,
    });
  });

  test('is paid out on a walk-in sale', async ({app, owner}) => {
    const sale = await owner.createSale(null, {total: 10_000, paidNow: 10_000});
    await app.open(owner);

    await saveCreditNote(app, await fillCreditNote(app, sale, '20'));

    expect(await owner.listRecords('corrections')).toMatchObject([
      {method: 'cash', excessAmount: 2_000},
    ]);
  });

  test('can be deducted from the truckload', async ({app, owner}) => {
    const truckload = await owner.createTruckload();
    const sale = await owner.createSale(await owner.createBuyer(), {
      total: 10_000,
      truckloadId: truckload.id,
    });
    await app.open(owner);

    const sheet = await fillCreditNote(app, sale, '20');
    await sheet
      .getByRole('switch', {name: 'Deduct from the truckload'})
      .click();
    await saveCreditNote(app, sheet);

    expect(await fetchTruckload(owner, truckload)).toMatchObject({
      netAmount: 8_000,
    });
  });

  test('cannot exceed the sale', async ({app, owner}) => {
    const sale = await owner.createSale(await owner.createBuyer(), {
      total: 10_000,
    });
    await app.open(owner);

    const sheet = await fillCreditNote(app, sale, '101');

    await expect(sheet.getByRole('alert')).toHaveText(
      'You can credit at most ¥100.00',
    );
  });
});
