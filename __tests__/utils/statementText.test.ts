import {createI18n} from '../../src/services/createI18n';
import {
  explainMovement,
  listDebtChanges,
  listStatementFields,
} from '../../src/utils/statementText';

const {t} = createI18n('en');

describe('explainMovement', () => {
  test.each([
    {
      name: 'a sale on credit',
      record: {type: 'sale', total: 25_600, paidNow: 0},
      depositChange: 0,
      expectedFigures: [],
    },
    {
      name: 'a sale paid partly in cash and from the deposit',
      record: {type: 'sale', total: 15_000, paidNow: 2_000},
      depositChange: -10_000,
      expectedFigures: ['Amount 150.00', 'Paid now 20.00', 'Deposit −100.00'],
    },
    {
      name: 'a repayment with round-off',
      record: {type: 'repayment', received: 30_000, writeOff: 560},
      depositChange: 0,
      expectedFigures: ['Amount 300.00', 'Write-off 5.60'],
    },
    {
      name: 'a credit note whose excess is paid out',
      record: {
        type: 'credit_note',
        amount: 5_040,
        excessAmount: 2_040,
        method: 'cash',
      },
      depositChange: 0,
      expectedFigures: ['Amount 50.40', 'Paid back 20.40'],
    },
    {
      name: 'a credit note whose excess becomes deposit',
      record: {
        type: 'credit_note',
        amount: 5_040,
        excessAmount: 2_040,
        method: 'deposit',
      },
      depositChange: 2_040,
      expectedFigures: ['Amount 50.40', 'Deposit +20.40'],
    },
    {
      name: 'a deposit refund',
      record: {type: 'deposit_refund', amount: 12_000},
      depositChange: -12_000,
      expectedFigures: ['Deposit −120.00'],
    },
  ])('$name', ({record, depositChange, expectedFigures}) => {
    expect(explainMovement({record, depositChange}, t)).toEqual(
      expectedFigures,
    );
  });
});

test('increases and decreases of the debt are summed separately', () => {
  const movements = [25_600, -12_000, 0, 400].map(debtChange => ({debtChange}));

  expect(listDebtChanges({movements}, t)).toEqual([
    {label: 'New debt', fen: 26_000},
    {label: 'Repaid or credited', fen: -12_000},
  ]);
});

test('a statement without bounds covers all dates', () => {
  const statement = {buyer: {name: 'Buyer A'}, fromDate: null, toDate: null};

  expect(listStatementFields(statement, t)).toContainEqual({
    label: 'Period',
    value: 'All dates',
  });
});
