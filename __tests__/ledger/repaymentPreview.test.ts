import {MAX_AMOUNT} from '../../src/constants/limits';
import {
  getRepaymentLimit,
  getStatusAfterAllocation,
  previewRepayment,
} from '../../src/ledger/repaymentPreview';

const BALANCES = {
  debtBalance: 30_560,
  depositBalance: 10_000,
  openSales: [20_000, 10_560].map(total => ({total, outstanding: total})),
};

function previewDraft(fields, balances = BALANCES) {
  return previewRepayment(balances, {
    method: 'cash',
    isRoundOffOn: false,
    ...fields,
  });
}

describe('previewRepayment', () => {
  test('writes off a remainder of exactly the limit', () => {
    expect(previewDraft({received: 29_560, isRoundOffOn: true})).toMatchObject({
      writeOff: 1_000,
      debtAfter: 0,
    });
  });

  test('writes off nothing one fen over the limit', () => {
    expect(previewDraft({received: 29_559, isRoundOffOn: true})).toMatchObject({
      roundOff: 'over_limit',
      writeOff: 0,
      debtAfter: 1_001,
    });
  });

  test('writes off nothing while round-off is off', () => {
    expect(previewDraft({received: 30_000})).toMatchObject({
      roundOff: 'allowed',
      writeOff: 0,
      debtAfter: 560,
    });
  });

  test('writes off nothing before an amount is entered', () => {
    const balances = {
      debtBalance: 500,
      depositBalance: 0,
      openSales: [{total: 500, outstanding: 500}],
    };

    expect(
      previewDraft({received: 0, isRoundOffOn: true}, balances).writeOff,
    ).toBe(0);
  });

  test.each([
    ['is kept when the remainder is over the limit', 10_000, 560],
    ['is not raised to a larger remainder', 29_600, 560],
    ['is lowered to a smaller remainder', 30_300, 260],
  ])('an approved write-off %s', (_description, received, expected) => {
    const fields = {received, isRoundOffOn: true, approvedWriteOff: 560};

    expect(previewDraft(fields).writeOff).toBe(expected);
  });

  test('adds the excess to the deposit', () => {
    expect(previewDraft({received: 31_000})).toMatchObject({
      excessAmount: 440,
      debtAfter: 0,
      depositAfter: 10_440,
    });
  });

  test('subtracts a repayment by deposit from the deposit', () => {
    expect(
      previewDraft({received: 4_000, method: 'deposit'}).depositAfter,
    ).toBe(6_000);
  });
});

test('getStatusAfterAllocation tells a paid sale from a partial one', () => {
  const {allocations} = previewDraft({received: 25_000});

  expect(allocations.map(getStatusAfterAllocation)).toEqual([
    'paid',
    'partial',
  ]);
});

describe('getRepaymentLimit', () => {
  test('lets cash exceed the debt', () => {
    expect(getRepaymentLimit(BALANCES, 'cash')).toBe(MAX_AMOUNT);
  });

  test.each([
    {depositBalance: 10_000, expected: 10_000},
    {depositBalance: 50_000, expected: 30_560},
    {depositBalance: -500, expected: 0},
  ])(
    'is $expected for depositBalance=$depositBalance',
    ({depositBalance, expected}) => {
      expect(getRepaymentLimit({...BALANCES, depositBalance}, 'deposit')).toBe(
        expected,
      );
    },
  );
});
