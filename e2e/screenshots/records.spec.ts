import {randomUUID} from 'node:crypto';
import {recordLumpSale} from '../support/checkout';
import {getGroup} from '../support/locators';
import {createCreditNote} from '../support/records';
import {
  getRecordRow,
  getRecordRows,
  openRecord,
  openReport,
} from '../support/reports';
import {expect, test} from './fixtures';

const WORDS = {
  zh: {
    buyer: '王姐水果店',
    clerk: '小陈',
    products: ['西红柿', '砂糖橘'],
    units: ['斤', '筐'],
    note: '送到东门',
    reason: '烂了两筐',
    supplier: '寿光张老板',
  },
  en: {
    buyer: 'Corner Fruit Shop',
    clerk: 'Morning clerk',
    products: ['Tomato', 'Mandarin'],
    units: ['jin', 'crate'],
    note: 'East gate',
    reason: 'Two crates spoiled',
    supplier: 'Hillside Farm',
  },
};

async function createDetailedSale(owner, language) {
  const {products, units, ...words} = WORDS[language];
  const buyer = await owner.createBuyer(words.buyer);
  const clerk = await owner.addMember('clerk', words.clerk);
  const truckload = await owner.createTruckload({supplier: words.supplier});
  const deposit = await clerk.createDeposit(buyer, {amount: 20_000});
  const weighing = {
    grossWeights: ['52.5', '51', '53.5'],
    packageCount: 3,
    tarePerPackage: '3',
  };
  const sale = await clerk.createSale(buyer, {
    lines: [
      {
        product: products[0],
        qty: '148',
        unit: units[0],
        unitPrice: 280,
        weighing,
      },
      {product: products[1], qty: '8', unit: units[1], unitPrice: 6_800},
    ],
    total: 95_800,
    paidNow: 30_000,
    depositUsed: 20_000,
    truckloadId: truckload.id,
    provisionalNo: 'P-7F3A-12',
    note: words.note,
  });
  return {buyer, clerk, deposit, sale};
}

async function openDialog(app, buttonLabel) {
  await app.getButton(buttonLabel).click();
  return app.waitForDialog('');
}

test('sale detail and its actions', async ({
  app,
  page,
  owner,
  language,
  capture,
}) => {
  const {t} = app;
  const {sale} = await createDetailedSale(owner, language);
  await app.open(owner);
  await openRecord(app, sale);
  await expect(app.getButton(t('records.actions.void'))).toBeEnabled();
  await capture('record-sale');

  const sheet = await openDialog(app, t('terms.recordType.credit_note'));
  await app.typeOnKeypad('500', sheet);
  await capture('credit-note');
  await app.getButton(t('records.creditNote.confirm')).click();
  await app.typeOnKeypad('0', sheet);
  await capture('credit-note-invalid');
  await app.discardSheet(sheet);
  await sheet.first().waitFor({state: 'hidden'});

  await openDialog(app, t('records.fields.changeTruckload'));
  await capture('record-truckload');
  await app.getButton(t('common.cancel')).click();
  const noteDialog = await openDialog(app, t('records.fields.changeNote'));
  await capture('record-note');
  await noteDialog.getByRole('textbox').clear();
  await app.getButton(t('common.save'), noteDialog).click();

  await openDialog(app, t('records.actions.void'));
  await page
    .getByRole('radio', {name: t('records.void.reasons.duplicate')})
    .click();
  await capture('record-void');
  await app.getButton(t('records.void.confirm')).click();
  await expect(getGroup(app, t('terms.status'))).toHaveText(
    t('terms.saleStatus.void'),
  );
  await capture('record-voided');
  await getGroup(app, t('records.audit.title')).evaluate(trail =>
    trail.scrollIntoView(),
  );
  await capture('record-audit-trail');
});

test('other record types', async ({app, owner, language, capture}) => {
  const {t} = app;
  const {buyer, deposit, sale} = await createDetailedSale(owner, language);
  const repayment = await owner.createRepayment(buyer, {
    received: 45_000,
    maxWriteOff: 800,
  });
  const creditNote = await createCreditNote(owner, sale, {
    amount: 13_600,
    reason: WORDS[language].reason,
    deductFromTruckload: true,
  });
  const {data: refund} = await owner.api.createDepositRefund({
    body: {
      clientId: randomUUID(),
      deviceId: sale.deviceId,
      buyerId: buyer.id,
      amount: 5_000,
      method: 'cash',
    },
  });
  await app.open(owner);
  for (const [name, record] of Object.entries({
    deposit,
    refund,
    'credit-note': creditNote,
    'linked-sale': sale,
  })) {
    await openRecord(app, record);
    await expect(app.getButton(t('records.actions.void'))).toBeEnabled();
    await capture(`record-${name}`);
  }
  await openDialog(app, t('records.actions.void'));
  await capture('record-blocked');
  await app.getButton(t('common.close')).click();

  await getRecordRow(app, repayment).click();
  await app.page
    .getByRole('heading', {name: t('records.links.repayment')})
    .waitFor();
  await capture('record-repayment');
  await app.typeOnKeypad(
    '400',
    await openDialog(app, t('records.actions.edit')),
  );
  await app.getButton(t('payments.repayment.confirm')).click();
  await app.getButton(t('records.correction.confirmEdit')).waitFor();
  await capture('record-correction');
});

test('record detail for a clerk, failing and offline', async ({
  app,
  page,
  owner,
  language,
  capture,
}) => {
  const {t} = app;
  const {buyer, clerk, sale} = await createDetailedSale(owner, language);
  const repayment = await owner.createRepayment(buyer, {received: 10_000});
  const oldSale = await owner.createSale(buyer, {
    total: 25_600,
    createdAt: '2026-01-05T05:30:00+08:00',
  });
  await app.open(clerk);
  await openRecord(app, sale);
  await getRecordRow(app, repayment).waitFor();
  await capture('record-clerk');

  let releaseRequests;
  const requestsReleased = new Promise(resolve => (releaseRequests = resolve));
  await page.route('**/api/records/*', async route => {
    await requestsReleased;
    await route.abort();
  });
  await getRecordRow(app, repayment).click();
  await capture('record-loading');
  releaseRequests();
  await app.getButton(t('common.retry')).waitFor();
  await capture('record-error');

  await app.setNetworkMode('Airplane');
  await openRecord(app, oldSale);
  await capture('record-offline-summary');
  await app.openSection('checkout');
  await recordLumpSale(app, buyer.name, '256');
  await app.openSection('reports');
  await openReport(app);
  await getRecordRows(app)
    .filter({hasText: t('terms.notSynced')})
    .click();
  await capture('record-unsynced');
});

test('record detail with extreme data', async ({
  app,
  owner,
  language,
  capture,
}) => {
  const longName = (
    language === 'zh' ? '城东农贸市场精品果蔬' : 'Wholesaler'
  ).repeat(4);
  const truckload = await owner.createTruckload({
    plate: longName,
    supplier: longName,
  });
  const sale = await owner.createSale(await owner.createBuyer(longName), {
    lines: Array(30).fill({
      product: longName,
      qty: '999999.999',
      unit: 'kg',
      unitPrice: 33,
    }),
    total: 999_999_999,
    paidNow: 111_111_111,
    truckloadId: truckload.id,
    note: longName.repeat(5),
  });
  await app.open(owner);
  await openRecord(app, sale);
  await capture('record-extreme');
  await openDialog(app, app.t('records.actions.void'));
  await capture('record-void-extreme');
});
