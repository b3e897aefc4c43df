import {expect} from '@playwright/test';
import {openBuyerTab} from './buyers';

// These helpers start from Buyer Detail. Amounts are yuan text, as typed on the keypad.

export async function openRepaySheet(app) {
  const title = app.t('payments.repayment.title');
  await app.getButton(title).click();
  return app.waitForDialog(`${title} ·`);
}

export async function openDepositSheet(app) {
  await app.getButton(app.t('buyers.detail.addDeposit')).click();
  return app.waitForDialog(`${app.t('payments.deposit.title')} ·`);
}

export function getRoundOffToggle(app, sheet) {
  return sheet.getByRole('switch', {name: app.t('payments.roundOff.label')});
}

export async function fillPayment(app, sheet, {amount, method = 'cash'}) {
  await sheet
    .getByRole('radio', {name: app.t(`terms.method.${method}`)})
    .click();
  await app.typeOnKeypad(amount, sheet);
}

export async function recordRepayment(app, {isRoundOffOn = false, ...payment}) {
  const sheet = await openRepaySheet(app);
  await fillPayment(app, sheet, payment);
  if (isRoundOffOn) {
    await getRoundOffToggle(app, sheet).click();
  }
  await app.getButton(app.t('payments.repayment.confirm'), sheet).click();
  await expect(sheet).toBeHidden();
}

export async function recordDeposit(app, payment) {
  const sheet = await openDepositSheet(app);
  await fillPayment(app, sheet, payment);
  await app.getButton(app.t('payments.deposit.confirm'), sheet).click();
  await expect(sheet).toBeHidden();
}

/** Opens the buyer's newest repayment in the Repay sheet, through Record Detail. */
export async function openRepaymentEdit(app) {
  await openBuyerTab(app, 'repayments');
  await app.page
    .getByRole('button', {name: `${app.t('terms.recordType.repayment')} ·`})
    .first()
    .click();
  await app.getButton(app.t('records.actions.edit')).click();
  return app.waitForDialog(`${app.t('payments.repayment.title')} ·`);
}
