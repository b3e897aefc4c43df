import {getPngSize, readSharedFile} from './support/documents';
import {expect, test} from './support/fixtures';
import {getGroup} from './support/locators';
import {PrinterPage} from './support/PrinterPage';
import {createLine, openTruckload} from './support/truckloads';

test.describe('the supplier sheet', {tag: '@trading'}, () => {
  test.beforeEach(async ({app, owner}) => {
    const buyer = await owner.createBuyer();
    const truckload = await owner.createTruckload({
      plate: 'SD 3K582',
      commissionBasisPoints: 600,
    });
    const tomatoes = {product: 'Tomatoes', unit: 'jin', qty: '6000'};
    const sales = [
      {total: 1_680_000, lines: [{...tomatoes, unitPrice: 280}]},
      {total: 1_910_000, lines: [{...tomatoes, unitPrice: 320}]},
      {total: 100_000},
    ];
    for (const sale of sales) {
      await owner.createSale(buyer, {...sale, truckloadId: truckload.id});
    }
    await createLine(owner, truckload, 'advance', -500_000);
    await app.open(owner);
    await openTruckload(app, truckload);
    await app.getButton('Supplier sheet').click();
  });

  test('takes 6% of ¥36,900.00 as −¥2,214.00', async ({app}) => {
    await expect(getGroup(app, 'Total sales (3)')).toContainText('36,900.00');
    await expect(getGroup(app, 'Commission (6%)')).toContainText('−2,214.00');
    await expect(getGroup(app, 'Advance')).toContainText('−5,000.00');
    await expect(getGroup(app, 'Net amount')).toContainText('¥29,686.00');
  });

  test('breaks the sales down into products, lump sales and adjustments', async ({
    app,
  }) => {
    await expect(getGroup(app, 'Tomatoes')).toHaveText(
      /12000 jin.*3\.00.*36,000\.00/,
    );
    await expect(getGroup(app, 'Lump sales (1)')).toContainText('1,000.00');
    await expect(getGroup(app, 'Sale adjustments')).toContainText('−100.00');
  });

  test('prints', async ({app}) => {
    await app.getButton('Print').click();

    const [printout] = await new PrinterPage(app).readPrintouts(1);

    expect(printout).toMatch(/Commission \(6%\) +-2,214\.00/);
    expect(printout).toMatch(/Net amount +￥29,686\.00/);
  });

  test('is shared as an image', async ({app}) => {
    const image = await readSharedFile(app.getButton('Share as image'));

    expect(image.name).toBe('Supplier sheet SD 3K582.png');
    expect(getPngSize(image.bytes).height).toBeGreaterThan(600);
  });
});
