import {recordLumpSale} from '../support/checkout';
import {getVisibleText} from '../support/locators';
import {
  getRecordRows,
  lookUpReceipt,
  openFilter,
  openReport,
} from '../support/reports';
import {test} from './fixtures';

const SERVER_ERROR = {
  status: 500,
  json: {code: 'internal_error', message: '', details: {}},
};

async function closeSheet(app, sheet) {
  await app.getButton(app.t('common.close'), sheet).click();
  await sheet.waitFor({state: 'hidden'});
}

function scrollToHeading(app, name) {
  return app.page
    .getByRole('heading', {name})
    .evaluate(heading => heading.parentElement.scrollIntoView());
}

test('reports', async ({app, page, openDemo, capture, isPhone}) => {
  const {t} = app;
  await openDemo();
  await openReport(app);
  await getRecordRows(app).first().waitFor();
  await capture('reports-sales');
  await page.getByRole('checkbox').nth(0).click();
  await page.getByRole('checkbox').nth(2).click();
  await capture('reports-selection');

  await openReport(app, 'unpaid');
  await page.getByRole('checkbox').first().click();
  await capture('reports-unpaid');
  await openReport(app, 'repayments');
  const dateSheet = await openFilter(app, t('common.dates.range'));
  await capture('reports-dates');
  await dateSheet.getByRole('radio', {name: t('common.dates.all')}).click();
  await getRecordRows(app).first().waitFor();
  await capture('reports-repayments');
  await openReport(app, 'paid');
  await getRecordRows(app).first().waitFor();
  if (isPhone) {
    await app.getButton(t('reports.totals.breakdown')).click();
  }
  await capture('reports-paid');

  await openReport(app);
  await page.getByRole('checkbox').first().click();
  await app.getButton(t('reports.selection.selectAll')).click();
  await capture('reports-print-limit');
  await app.getButton(t('common.cancel')).click();

  const lookupSheet = await lookUpReceipt(app, 999_999);
  await lookupSheet.getByText(t('reports.lookup.notFound')).waitFor();
  await capture('reports-lookup');
  await closeSheet(app, lookupSheet);

  if (isPhone) {
    await app.getButton(t('reports.filters.title')).click();
    await capture('reports-filters');
  }
  const truckloadSheet = await openFilter(app, t('terms.truckload'));
  const settledTruckload = truckloadSheet
    .getByText(`· ${t('truckloads.status.settled')}`)
    .first();
  await settledTruckload.waitFor();
  await capture('reports-truckloads');
  await settledTruckload.click();
  await getRecordRows(app).first().waitFor();
  await capture('reports-filtered');
});

test('daily summary', async ({app, openDemo, capture}) => {
  const {t} = app;
  await openDemo();
  await openReport(app, 'dailySummary');
  await app.getButton(t('dailySummary.cash.count')).waitFor();
  await capture('daily-summary');
  await app.getButton(t('dailySummary.cash.count')).click();
  const sheet = await app.waitForDialog(t('dailySummary.cash.count'));
  await app.typeOnKeypad('1250', sheet);
  await capture('daily-summary-count');
  await app.getButton(t('common.save'), sheet).click();
  await sheet.waitFor({state: 'hidden'});
  await scrollToHeading(app, t('dailySummary.chart.title'));
  await capture('daily-summary-chart');
  await scrollToHeading(app, t('dailySummary.debt.title'));
  await capture('daily-summary-debt');
});

for (const [tab, name] of [
  ['sales', 'reports'],
  ['dailySummary', 'daily-summary'],
]) {
  test(`${name} without data`, async ({app, page, owner, capture}) => {
    const {t} = app;
    await app.open(owner);
    let releaseRequests;
    const requestsReleased = new Promise(
      resolve => (releaseRequests = resolve),
    );
    await page.route('**/api/reports/**', async route => {
      await requestsReleased;
      await route.fulfill(SERVER_ERROR);
    });
    await openReport(app, tab);
    await capture(`${name}-loading`);
    releaseRequests();
    await app.getButton(t('common.retry')).waitFor();
    await capture(`${name}-error`);
    await page.unrouteAll({behavior: 'wait'});
    await app.getButton(t('common.retry')).click();
    await page
      .getByRole('group', {name: t('reports.totals.sales', {count: 0})})
      .waitFor();
    await capture(`${name}-empty`);
  });
}

test('reports with extreme data, then offline', async ({
  app,
  page,
  owner,
  capture,
  language,
}) => {
  const {t} = app;
  const longName = (
    language === 'zh' ? '城东农贸市场精品果蔬' : 'Wholesaler'
  ).repeat(4);
  const buyer = await owner.createBuyer(longName);
  const clerk = await owner.addMember('clerk', longName);
  const lines = [
    {product: longName, qty: '1', unit: 'kg', unitPrice: 999_999_999},
  ];
  await clerk.createSale(buyer, {lines, total: 999_999_999});
  await clerk.createSale(buyer, {
    lines,
    total: 999_999_999,
    paidNow: 111_111_111,
  });
  await app.open(owner);
  await openReport(app, 'dailySummary');
  await app.getButton(t('dailySummary.cash.count')).waitFor();
  await capture('daily-summary-extreme');
  await openReport(app);
  await page.getByRole('checkbox').first().click();
  await app.getButton(t('reports.selection.selectAll')).click();
  await capture('reports-extreme');

  await app.setNetworkMode('Airplane');
  await app.openSection('checkout');
  await recordLumpSale(app, longName, '256');
  await openReport(app);
  await getVisibleText(app, t('reports.offlineNotice')).waitFor();
  await capture('reports-offline');
  await openReport(app, 'dailySummary');
  await capture('daily-summary-offline');
});
