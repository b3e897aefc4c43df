import {randomInt} from 'node:crypto';
import {openBuyer} from './support/buyers';
import {
  addSaleLine,
  focusPaidNow,
  getBuyerTile,
  getProductTile,
  getSaleForm,
  getSaleLine,
  getSaveButton,
  saveSale,
  selectBuyer,
  typeOnSaleKeypad,
} from './support/checkout';
import {expect, test} from './support/fixtures';
import {getGroup} from './support/locators';
import {recordDeposit, recordRepayment} from './support/payments';
import {PrinterPage} from './support/PrinterPage';
import {countCash, getRecordRows, openReport} from './support/reports';
import {
  addLine,
  getNetAmount,
  openAddTruckloadSheet,
  openSettleDialog,
  openTruckload,
  saveTruckloadForm,
} from './support/truckloads';

const SHOP = '王姐水果店';
const CANTEEN = '二中食堂';
const VENDOR = '三轮阿强';
const TOMATOES = '西红柿';
const CUCUMBERS = '黄瓜';
const TRUCKLOAD = {plate: '鲁V·3K582', supplier: '寿光老张', commission: '5'};

test.use({locale: 'zh-CN'});

async function addBuyer(app, name) {
  await app.getButton('添加客户').click();
  const sheet = await app.waitForDialog('添加客户');
  await sheet.getByLabel('客户名称').fill(name);
  await app.getButton('保存', sheet).click();
  await expect(sheet).toBeHidden();
}

async function saveTruckloadSale(app) {
  await getSaleForm(app).getByRole('radio', {name: TRUCKLOAD.plate}).click();
  await saveSale(app);
}

test(
  'a new user works a whole trading day',
  {tag: '@trading'},
  async ({app, page, context}) => {
    test.slow();

    await test.step('sign in by phone and create the business', async () => {
      await page.goto('/');
      await app.signIn({contact: `139${randomInt(10_000_000, 100_000_000)}`});
      await app.getButton('新建档口').click();
      const sheet = await app.waitForDialog('新建档口');
      await sheet.getByLabel('档口名称').fill('陈记果蔬批发');
      await app.getButton('创建', sheet).click();
      await expect(page.getByText('添加第一位客户')).toBeVisible();
    });

    await test.step('add three buyers and a truckload', async () => {
      for (const name of [SHOP, CANTEEN, VENDOR]) {
        await addBuyer(app, name);
      }
      await app.openSection('truckloads');
      await saveTruckloadForm(app, await openAddTruckloadSheet(app), TRUCKLOAD);
      await expect(getNetAmount(app)).toContainText('¥0.00');
      await app.openSection('checkout');
    });

    await test.step('sell two new products on credit', async () => {
      await selectBuyer(app, SHOP);
      await addSaleLine(app, {product: TOMATOES, quantity: '52', price: '2.8'});
      await addSaleLine(app, {product: CUCUMBERS, quantity: '40', price: '3'});
      await saveTruckloadSale(app);
      // 52 × 2.80 + 40 × 3.00
      await expect(getBuyerTile(app, SHOP)).toContainText('¥265.60');
    });

    await test.step('sell three weighed crates on credit', async () => {
      await selectBuyer(app, CANTEEN);
      await getProductTile(app, TOMATOES).click();
      await app.getButton('毛重/皮重').click();
      const sheet = await app.waitForDialog(`${TOMATOES} 过磅`);
      for (const grossWeight of ['52.5', '51', '53.5']) {
        await app.typeOnKeypad(grossWeight, sheet);
        await app.getButton('下一磅', sheet).click();
      }
      await sheet.getByRole('button', {name: '每件皮重'}).click();
      await app.typeOnKeypad('3', sheet);
      await app.getButton('完成', sheet).click();
      await saveTruckloadSale(app);
      // (157 − 3 × 3) × 2.80
      await expect(getBuyerTile(app, CANTEEN)).toContainText('¥414.40');
    });

    await test.step('take cash from a walk-in buyer', async () => {
      await selectBuyer(app, '散客');
      await getProductTile(app, CUCUMBERS).click();
      await typeOnSaleKeypad(app, '15');
      await focusPaidNow(app);
      await typeOnSaleKeypad(app, '50');
      await expect(getGroup(app, '找零')).toContainText('¥5.00');
      await saveTruckloadSale(app);
    });

    await test.step('hold a sale while another buyer pays by transfer', async () => {
      await selectBuyer(app, VENDOR);
      await getProductTile(app, CUCUMBERS).click();
      await typeOnSaleKeypad(app, '80');
      await getBuyerTile(app, CANTEEN).click();
      await app.getButton('先挂单').click();
      await typeOnSaleKeypad(app, '90');
      await getSaleForm(app).getByRole('radio', {name: '转账'}).click();
      await saveSale(app);
      await selectBuyer(app, VENDOR);
      await saveTruckloadSale(app);
      await expect(getBuyerTile(app, VENDOR)).toContainText('¥240.00');
    });

    await test.step('take a cash deposit', async () => {
      await selectBuyer(app, VENDOR);
      await recordDeposit(app, {amount: '200'});
      await expect(getSaleForm(app)).toContainText('预存 ¥200.00');
      await expect(app.getButton('已同步')).toBeVisible();
    });

    await test.step('sell from the deposit while offline', async () => {
      await context.setOffline(true);
      await getProductTile(app, TOMATOES).click();
      await typeOnSaleKeypad(app, '50');
      await saveTruckloadSale(app);
      await expect(app.getButton('1 笔未同步')).toBeVisible();
      await context.setOffline(false);
      await expect(app.getButton('已同步')).toBeVisible();
    });

    await test.step('settle a debt with a round-off', async () => {
      await openBuyer(app, SHOP);
      await recordRepayment(app, {amount: '260', isRoundOffOn: true});
      await expect(getGroup(app, '欠款')).toContainText('¥0.00');
    });

    await test.step("print the repayment's receipt", async () => {
      await app.openSection('checkout');
      await app.getButton(`上一单 · ${SHOP}`).click();
      await app.getButton('补打').click();
      const [printout] = await new PrinterPage(app).readPrintouts(1);
      expect(printout).toMatch(/抹零.*5\.60/);
      await app.getButton('返回').click();
    });

    await test.step("correct the held sale's quantity from 80 to 60", async () => {
      await openBuyer(app, VENDOR);
      await getRecordRows(app).click();
      await app.getButton('改单').click();
      await getSaleLine(app, CUCUMBERS)
        .getByRole('button', {name: '数量'})
        .click();
      await typeOnSaleKeypad(app, '60');
      await getSaveButton(app).click();
      const dialog = await app.waitForDialog('确定改 No.5？');
      await dialog.getByText('内容写错了').click();
      await app.getButton('确认改单', dialog).click();
      await expect(page.getByRole('heading', {name: 'No.9'})).toBeVisible();
    });

    await test.step('settle the truckload', async () => {
      await openTruckload(app, TRUCKLOAD);
      await addLine(app, 'freight', '300');
      // Sales of 265.60 + 414.40 + 45 + 180 + 140 = 1,045, less 5% and the freight.
      await expect(getNetAmount(app)).toContainText('¥692.75');
      const dialog = await openSettleDialog(app, TRUCKLOAD);
      await app.getButton('按 ¥692.75 结算', dialog).click();
      await expect(app.getButton('撤销结算')).toBeVisible();
    });

    await test.step('count the cash against the daily summary', async () => {
      await openReport(app, 'dailySummary');
      await countCash(app, '500');
      const expectedFigures = [
        ['销售额 · 6 笔', '¥1,135.00'], // 1,045 + 90
        ['新增赊欠', '¥860.00'], // 265.60 + 414.40 + 180
        ['收回欠款', '¥260.00'],
        ['收预存款', '¥200.00'],
        ['预存抵扣', '¥140.00'],
        ['抹零', '¥5.60'],
        ['转账', '¥90.00'],
        ['应有现金', '¥505.00'], // 45 + 200 + 260
        ['少了', '¥5.00'],
        [TOMATOES, '700.00'], // (52 + 148 + 50) × 2.80
        [CUCUMBERS, '345.00'], // (40 + 15 + 60) × 3.00
      ];
      for (const [label, amount] of expectedFigures) {
        await expect(getGroup(app, label)).toContainText(amount);
      }
    });
  },
);
