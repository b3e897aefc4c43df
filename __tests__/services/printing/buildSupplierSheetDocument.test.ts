import {buildSupplierSheetDocument} from '../../../src/services/printing/buildSupplierSheetDocument';
import {layOutReceipt} from '../../../src/services/printing/layOutReceipt';
import {
  buildDocumentContext,
  buildSettlementLine,
  buildTruckload,
} from '../../../test/documentFactories';

const EMPTY_SHEET = {
  products: [],
  lumpSalesTotal: 0,
  lumpSaleCount: 0,
  adjustmentTotal: 0,
};

function layOutSheet(fields, language) {
  const receipt = buildSupplierSheetDocument(
    {...EMPTY_SHEET, ...fields},
    buildDocumentContext(language),
  );
  return layOutReceipt(receipt, 32).map(line => line.text);
}

test('prints in full on 58 mm paper in Chinese', () => {
  const sheet = {
    truckload: buildTruckload({
      salesTotal: 3_690_000,
      saleCount: 38,
      commissionBasisPoints: 600,
      lines: [
        buildSettlementLine('freight', -280_000),
        buildSettlementLine('退筐', 5_000),
      ],
    }),
    products: [
      {
        product: '西红柿',
        unit: '斤',
        qty: '12000.000',
        averagePrice: 300,
        amount: 3_600_000,
      },
    ],
    lumpSalesTotal: 100_000,
    lumpSaleCount: 2,
    adjustmentTotal: -10_000,
  };

  expect(layOutSheet(sheet, 'zh')).toEqual([
    '陈记果蔬批发',
    '货主结算单',
    '出单日期 2027-01-08',
    '货主                      孙国强',
    '车牌                  鲁V·3K582',
    '到货日期              2027-01-07',
    '状态              在售，还没结算',
    '--------------------------------',
    '西红柿',
    '  12000斤 均价3.00     36,000.00',
    '整单销售(2笔)           1,000.00',
    '开单改价                 -100.00',
    '--------------------------------',
    '销售合计(38笔)         36,900.00',
    '代卖费(6%)             -2,214.00',
    '运费                   -2,800.00',
    '退筐                       50.00',
    '--------------------------------',
    '结算净额             ￥31,936.00',
    '',
    '货主签字:',
  ]);
});

test('prints a negative net amount', () => {
  const truckload = buildTruckload({
    lines: [buildSettlementLine('freight', -264_000)],
  });

  expect(layOutSheet({truckload}, 'en')).toContain(
    'Net amount           -￥2,640.00',
  );
});

test('prints the time of settlement in the business time zone', () => {
  const truckload = buildTruckload({
    status: 'settled',
    settledAt: '2027-01-07T21:42:00Z',
  });

  expect(layOutSheet({truckload}, 'en')).toContain(
    'Status  Settled 2027-01-08 05:42',
  );
});
