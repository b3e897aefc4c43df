import {
  allocateRepayment,
  getRoundOffAvailability,
} from '../../src/ledger/allocation';
import {applyPendingEntries} from '../../src/ledger/pendingEntries';
import {buildEntry, buildRepaymentOperation} from '../../test/factories';
import {buildRowsWithBuyer, BUYER} from '../../test/rowFactories';
import cases from '../../test/fixtures/repayments.json';

test.each(cases.allocations)(
  'a repayment $name',
  ({outstandingAmounts, received, maxWriteOff, expected}) => {
    const openSales = outstandingAmounts.map(outstanding => ({outstanding}));

    expect(allocateRepayment(openSales, received, maxWriteOff)).toMatchObject(
      expected,
    );
  },
);

test.each(cases.balances)(
  '$name',
  ({outstandingAmounts, depositBalance, repayments, expected}) => {
    const rows = buildRowsWithBuyer({outstandingAmounts, depositBalance});
    const entries = repayments.map(fields =>
      buildEntry(buildRepaymentOperation(BUYER, fields)),
    );

    const view = applyPendingEntries(rows, entries);

    expect({
      ...view.pendingRecords.at(-1),
      ...view.buyers.get(BUYER.id),
    }).toMatchObject(expected);
  },
);

test.each([
  [29_560, 'allowed'],
  [29_559, 'over_limit'],
  [30_560, 'not_needed'],
  [31_000, 'not_needed'],
])(
  'round-off of a debt of 30560 with %i received is %s',
  (received, expected) => {
    expect(getRoundOffAvailability(30_560, received)).toBe(expected);
  },
);
