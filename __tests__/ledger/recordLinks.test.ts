import {listRecordLinks} from '../../src/ledger/recordLinks';

const UNSYNCED_REPAYMENT = {
  id: 'repayment',
  type: 'repayment',
  receiptNo: null,
  provisionalNo: 'P-7F3A-2',
  allocations: [
    {saleId: 'older', saleReceiptNo: 7, amount: 9_000, writeOff: 0},
    {
      saleId: 'newer',
      saleReceiptNo: null,
      saleProvisionalNo: 'P-7F3A-1',
      amount: 1_000,
      writeOff: 60,
    },
  ],
};

test('a sale links to its share of an unsynced repayment', () => {
  const links = listRecordLinks(
    {id: 'newer', type: 'sale'},
    [],
    [UNSYNCED_REPAYMENT],
  );

  expect(links).toMatchObject([{id: 'repayment', amount: 1_000, writeOff: 60}]);
});

test('a repayment links to synced and unsynced sales by their numbers', () => {
  expect(listRecordLinks(UNSYNCED_REPAYMENT, [], [])).toMatchObject([
    {id: 'older', receiptNo: 7},
    {id: 'newer', provisionalNo: 'P-7F3A-1'},
  ]);
});

test('a credit note links to its sale', () => {
  const creditNote = {type: 'credit_note', saleId: 'older', saleReceiptNo: 7};

  expect(listRecordLinks(creditNote, [], [])).toMatchObject([
    {id: 'older', type: 'sale', receiptNo: 7},
  ]);
});
