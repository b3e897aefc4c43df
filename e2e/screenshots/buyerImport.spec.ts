import {chooseImportFile, openBuyerImport} from '../support/buyers';
import {test} from './fixtures';

const BUYER_COUNT = 5_000;
const NAME_PREFIXES = {zh: '惠民超市', en: 'Corner Market'};

function buildLedgerLines(prefix) {
  const rows = Array.from({length: BUYER_COUNT}, (_, index) =>
    [
      `${prefix} ${index + 1}`,
      13_900_000_000 + index,
      index % 3 ? index * 12.5 : '',
      index % 3 ? '' : 500,
      index % 3 ? '2025-12-28' : '',
    ].join(','),
  );
  return ['Name,Phone,Debt,Deposit,Date', ...rows];
}

test('buyer import', async ({app, page, language, owner, capture}) => {
  const {t} = app;
  const prefix = NAME_PREFIXES[language];
  await owner.createBuyer(prefix);
  await app.open(owner);
  await openBuyerImport(app);
  await capture('import');
  await app.setNetworkMode('Airplane');
  await capture('import-offline');
  await app.setNetworkMode('Normal');

  await chooseImportFile(app, ['1,2,3']);
  await page.getByRole('alert').waitFor();
  await capture('import-file-error');

  await page.route('**/buyer-imports/preview', () => {}, {times: 1});
  await chooseImportFile(app, ['Name', prefix]);
  await capture('import-loading');

  await chooseImportFile(app, [
    'Name,Phone,Debt,Date,Balance',
    `${prefix},,100,,`,
    `${prefix} 1,13900000012,1200.50,2025-12-28,80`,
    `${prefix} 2,1.39E+10,1.200,,`,
    ',,300,3/4,',
  ]);
  await page.getByRole('alert').first().waitFor();
  await capture('import-row-errors');
  await page
    .getByRole('radio', {
      name: t('buyerImport.filters.existing', {rowCount: 1}),
    })
    .click();
  await capture('import-skipped');

  await chooseImportFile(app, buildLedgerLines(prefix));
  await page.getByText(t('buyerImport.ready', {count: BUYER_COUNT})).waitFor();
  await capture('import-preview');
  await app.getButton(t('buyerImport.confirm')).click();
  await app.getButton(t('common.done')).waitFor({timeout: 120_000});
  await capture('import-done');
  await app.getButton(t('common.done')).click();
  await capture('buyers-thousands');
});
