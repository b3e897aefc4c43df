import {buildStatementDocument} from '../../../src/services/printing/buildStatementDocument';
import {layOutReceipt} from '../../../src/services/printing/layOutReceipt';
import {buildDocumentContext} from '../../../test/documentFactories';
import {buildRepayment, buildSale} from '../../../test/receiptFactories';

const STATEMENT = {
  buyer: {name: '王姐水果店'},
  fromDate: '2027-01-01',
  toDate: '2027-01-08',
  openingDebt: 30_560,
  openingDeposit: 20_000,
  movements: [
    {
      record: buildRepayment({receiptNo: 2231}),
      debtChange: -30_560,
      depositChange: 0,
      runningDebt: 0,
    },
    {
      record: buildSale(),
      debtChange: 55_000,
      depositChange: -20_000,
      runningDebt: 55_000,
    },
  ],
  closingDebt: 55_000,
  closingDeposit: 0,
};

function layOutStatement(language) {
  const receipt = buildStatementDocument(
    STATEMENT,
    buildDocumentContext(language),
  );
  return layOutReceipt(receipt, 32).map(line => line.text);
}

test('prints in full on 58 mm paper in Chinese', () => {
  expect(layOutStatement('zh')).toEqual([
    '陈记果蔬批发',
    '对账单',
    '出单日期 2027-01-08',
    '客户                  王姐水果店',
    '日期    2027-01-01 – 2027-01-08',
    '--------------------------------',
    '期初欠款                  305.60',
    '期初预存                  200.00',
    '2027-01-08 No.2231       -305.60',
    '  还款 · 现金',
    '  金额 300.00',
    '  抹零 5.60',
    '  结欠                      0.00',
    '2027-01-08 No.2232       +550.00',
    '  红富士、砂糖橘',
    '  金额 1,050.00',
    '  实收 300.00',
    '  预存款 -200.00',
    '  结欠                    550.00',
    '--------------------------------',
    '本期新欠                  550.00',
    '本期已还/减免            -305.60',
    '期末欠款                ￥550.00',
    '期末预存款                  0.00',
    '',
    '客户签字:',
  ]);
});

test('uses no character that the printer lacks in English', () => {
  expect(layOutStatement('en').join('\n')).not.toContain('?');
});
