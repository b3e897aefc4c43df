import {chooseImportFile, openBuyerImport} from './support/buyers';
import {expect, test} from './support/fixtures';
import {getGroup, getRow} from './support/locators';

const LEDGER_LINES = [
  '客户名称,电话,欠款,预存款',
  'Corner Shop,13900000012,"¥1,200.50",',
  'School Canteen,,,300元',
  '合计,,1200.50,300',
];

test.beforeEach(async ({app, owner}) => {
  await app.open(owner);
  await openBuyerImport(app);
});

test(
  'an import adds buyers with their opening balances',
  {tag: '@trading'},
  async ({app, page}) => {
    await chooseImportFile(app, LEDGER_LINES);
    await expect(getGroup(app, 'Opening debt')).toContainText('¥1,200.50');

    await app.getButton('Import').click();

    await expect(page.getByText('2 buyers imported')).toBeVisible();
    await app.getButton('Done').click();
    await expect(getRow(app, 'Corner Shop')).toContainText('¥1,200.50');
    await expect(getRow(app, 'School Canteen')).toContainText(
      'Deposit ¥300.00',
    );
  },
);

test(
  'importing the same file again adds nothing',
  {tag: '@trading'},
  async ({app, page}) => {
    await chooseImportFile(app, LEDGER_LINES);
    await app.getButton('Import').click();
    await app.getButton('Done').click();

    await openBuyerImport(app);
    await chooseImportFile(app, LEDGER_LINES);

    await expect(page.getByRole('radio', {name: 'Skipped 2'})).toBeChecked();
    await expect(page.getByText('No new buyers in this file')).toBeVisible();
    await expect(app.getButton('Import')).toBeDisabled();
  },
);

test('an error names its row and column and blocks the import', async ({
  app,
  page,
}) => {
  await chooseImportFile(app, [
    'Name,Debt',
    'Corner Shop,100',
    'Canteen,1.200',
  ]);

  await expect(page.getByRole('alert')).toHaveText(
    'Row 3, Debt: “1.200” is unclear. Write it like 1200.50.',
  );
  await expect(app.getButton('Import')).toBeDisabled();
});

test('a file with two debt columns is refused with the cause', async ({
  app,
  page,
}) => {
  await chooseImportFile(app, ['Name,Debt,Owed', 'Corner Shop,100,200']);

  await expect(page.getByRole('alert')).toHaveText(
    'Two columns are headed Debt. Keep only one.',
  );
});

test('the template is shared as a workbook', async ({app, page}) => {
  const downloadEvent = page.waitForEvent('download');

  await app.getButton('Get the template').click();

  expect((await downloadEvent).suggestedFilename()).toBe(
    'Buyer import template.xlsx',
  );
});
