import {createI18n} from '../../../src/services/createI18n';
import {buildRecordReceipt} from '../../../src/services/printing/buildRecordReceipt';
import {layOutReceipt} from '../../../src/services/printing/layOutReceipt';
import {
  buildCreditNote,
  buildDeposit,
  buildDepositRefund,
  buildRepayment,
  buildSale,
  RECEIPT_DETAILS,
} from '../../../test/receiptFactories';

function layOutRecord(record, language, columnCount, details = {}) {
  const receipt = buildRecordReceipt(
    record,
    {...RECEIPT_DETAILS, ...details},
    createI18n(language).t,
  );
  return layOutReceipt(receipt, columnCount).map(line => line.text);
}

/** Returns the English lines without their padding. */
function readLines(record, details = {}) {
  return layOutRecord(record, 'en', 48, details).map(text =>
    text.trim().replace(/ +/g, ' '),
  );
}

function expectLines(record, expectedLines) {
  expect(readLines(record)).toEqual(expect.arrayContaining(expectedLines));
}

describe('a sale', () => {
  test('prints in full on 58 mm paper in Chinese', () => {
    expect(layOutRecord(buildSale(), 'zh', 32)).toEqual([
      '陈记果蔬批发',
      '销售单',
      '',
      '客户:王姐水果店          No.2232',
      '2027-01-08 05:42       开单:小陈',
      '--------------------------------',
      '红富士',
      '  120.5斤 x 4.20          506.10',
      '砂糖橘',
      '  8筐 x 68.00             544.00',
      '调整                       -0.10',
      '--------------------------------',
      '合计                  ￥1,050.00',
      '实收(现金)                300.00',
      '预存抵扣                  200.00',
      '本单欠款                  550.00',
      '前欠                    3,205.60',
      '总欠                  ￥3,755.60',
      '预存余额                    0.00',
      '',
      '客户签字:',
      '',
    ]);
  });

  test('shows the gross weights, package count and tare of a weighed line', () => {
    const weighing = {
      grossWeights: ['52.5', '51', '53.5'],
      packageCount: 3,
      tarePerPackage: '3',
    };
    const line = {
      product: 'Tomatoes',
      qty: '148',
      unit: 'jin',
      unitPrice: 280,
      amount: 41_440,
      weighing,
    };

    expectLines(buildSale({lines: [line]}), [
      'Gross 52.5 + 51 + 53.5 = 157',
      'Tare 3 pkg x 3 = 9',
      '148 jin x 2.80 414.40',
    ]);
  });

  test('without lines shows a lump total', () => {
    expectLines(buildSale({lines: []}), ['Lump total 1,050.00']);
  });

  test('to a walk-in buyer shows no debt and asks for no signature', () => {
    const sale = buildSale({buyerId: null, paidNow: 105_000, depositUsed: 0});

    expect(readLines(sale).join('\n')).not.toMatch(/debt|signature/);
  });

  test('that is an opening debt shows only that amount', () => {
    const lines = readLines(buildSale({isOpening: true, lines: []}));

    expect(lines.filter(line => /\.\d\d$/.test(line))).toEqual([
      'Opening debt ￥1,050.00',
    ]);
  });

  test('that was partly repaid since repeats its figures and adds what is owed now', () => {
    expectLines(buildSale({outstanding: 5_000}), [
      'On credit 550.00',
      'Total debt ￥3,755.60',
      'Owed on this sale now 50.00',
    ]);
  });
});

describe('a repayment', () => {
  test('with round-off shows the write-off and the debt as settled', () => {
    expectLines(buildRepayment(), [
      'Previous debt 305.60',
      'Repaid (Cash) ￥300.00',
      'Write-off 5.60',
      'Remaining debt Settled',
    ]);
  });

  test('lists the sales that it covers', () => {
    expectLines(buildRepayment(), [
      '2027-01-05 No.2101 200.00',
      '2027-01-05 No.2140 100.00',
    ]);
  });

  test('above the debt shows the excess and the deposit balance', () => {
    const repayment = buildRepayment({
      received: 31_000,
      writeOff: 0,
      excessAmount: 440,
      depositAfter: 1_440,
    });

    expectLines(repayment, ['Excess to deposit 4.40', 'Deposit balance 14.40']);
  });
});

test('a deposit shows its amount, method and the balance before and after', () => {
  expectLines(buildDeposit(), [
    'Previous deposit 120.00',
    'Paid in (Transfer) ￥500.00',
    'Deposit balance ￥620.00',
  ]);
});

test('an opening deposit shows no method', () => {
  expectLines(buildDeposit({isOpening: true, method: null}), [
    'Opening deposit ￥500.00',
  ]);
});

test('a deposit refund shows its amount, method and the balance before and after', () => {
  expectLines(buildDepositRefund(), [
    'Previous deposit 120.00',
    'Refunded (Cash) ￥120.00',
    'Deposit balance ￥0.00',
  ]);
});

describe('a credit note', () => {
  test('names its sale and reason', () => {
    expectLines(buildCreditNote(), [
      'Original sale No.2101',
      'Reason: Bruised',
    ]);
  });

  test('splits its amount between the debt and the deposit', () => {
    expectLines(buildCreditNote(), [
      'Credited ￥50.40',
      'Taken off debt 30.00',
      'Added to deposit 20.40',
    ]);
  });

  test('for a buyer who owed nothing shows no debt', () => {
    const creditNote = buildCreditNote({debtBefore: 0, excessAmount: 5_040});

    expect(readLines(creditNote).join('\n')).not.toContain('debt');
  });

  test('shows a remainder that was paid out', () => {
    expectLines(buildCreditNote({method: 'cash'}), ['Refunded (Cash) 20.40']);
  });
});

describe('marks', () => {
  test('a first print of a synced record has none', () => {
    expect(readLines(buildSale()).join('\n')).not.toContain('**');
  });

  test('a reprint is marked', () => {
    expect(readLines(buildSale(), {isReprint: true})).toContain(
      '** REPRINT **',
    );
  });

  test('a void record is marked with its reason', () => {
    expectLines(buildSale({voided: true, voidReason: 'Wrong buyer'}), [
      '** VOID **',
      'Void reason: Wrong buyer',
    ]);
  });

  test('an unsynced record is marked and shows its provisional number', () => {
    expectLines(buildSale({receiptNo: null}), [
      '** PROVISIONAL **',
      'Buyer: 王姐水果店 P-7F3A-12',
    ]);
  });
});

test("the business's header follows its name and its footer ends the receipt", () => {
  const business = {
    name: 'Green Valley',
    receiptHeader: 'Stall 18',
    receiptFooter: 'Thank you',
  };

  const lines = readLines(buildSale(), {business});

  expect([lines[1], lines.at(-1)]).toEqual(['Stall 18', 'Thank you']);
});
