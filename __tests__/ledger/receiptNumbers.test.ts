import {filterByReceiptNo} from '../../src/ledger/receiptNumbers';

const RECORD = {receiptNo: 2231, provisionalNo: 'P-7F3A-12'};

test.each(['2231', 'No.2231', 'no 2231', '#2231', '２２３１', 'p-7f3a-12'])(
  '%s finds the record',
  text => {
    expect(filterByReceiptNo([RECORD], text)).toEqual([RECORD]);
  },
);

test.each(['223', '12', 'P-7F3A-1', 'No.'])('%s finds nothing', text => {
  expect(filterByReceiptNo([RECORD], text)).toEqual([]);
});
