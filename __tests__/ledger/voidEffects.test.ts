import {calculateVoidEffect} from '../../src/ledger/voidEffects';
import {
  buildDepositRow,
  buildRepaymentRow,
  buildSaleRow,
} from '../../test/rowFactories';

test.each([
  {
    name: 'a partly paid sale',
    record: buildSaleRow({
      total: 15_000,
      paidNow: 2_000,
      depositUsed: 10_000,
      outstanding: 3_000,
    }),
    expected: {debtChange: -3_000, depositChange: 10_000, cashToReturn: 2_000},
  },
  {
    name: 'a repayment with round-off',
    record: buildRepaymentRow({received: 30_000, writeOff: 560}),
    expected: {debtChange: 30_560, depositChange: 0, cashToReturn: 30_000},
  },
  {
    name: 'a repayment with an excess',
    record: buildRepaymentRow({received: 15_000, excessAmount: 5_000}),
    expected: {debtChange: 10_000, depositChange: -5_000, cashToReturn: 15_000},
  },
  {
    name: 'a repayment from the deposit',
    record: buildRepaymentRow({
      received: 5_000,
      method: 'deposit',
      excessAmount: 2_000,
    }),
    expected: {debtChange: 3_000, depositChange: 3_000, cashToReturn: 0},
  },
  {
    name: 'a deposit',
    record: buildDepositRow({amount: 10_000}),
    expected: {debtChange: 0, depositChange: -10_000, cashToReturn: 10_000},
  },
  {
    name: 'an opening deposit',
    record: buildDepositRow({amount: 10_000, isOpening: true, method: null}),
    expected: {debtChange: 0, depositChange: -10_000, cashToReturn: 0},
  },
  {
    name: 'a credit note that paid out cash',
    record: {
      type: 'credit_note',
      amount: 3_000,
      excessAmount: 1_000,
      method: 'cash',
    },
    expected: {debtChange: 2_000, depositChange: 0, cashToReturn: -1_000},
  },
  {
    name: 'a credit note that added to the deposit',
    record: {
      type: 'credit_note',
      amount: 3_000,
      excessAmount: 1_000,
      method: 'deposit',
    },
    expected: {debtChange: 2_000, depositChange: -1_000, cashToReturn: 0},
  },
  {
    name: 'a deposit refund',
    record: {type: 'deposit_refund', amount: 4_000, method: 'cash'},
    expected: {debtChange: 0, depositChange: 4_000, cashToReturn: -4_000},
  },
])('voiding $name reverses its effects', ({record, expected}) => {
  expect(calculateVoidEffect(record)).toEqual(expected);
});
