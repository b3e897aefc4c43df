import {listAuditEvents} from '../../../src/screens/records/auditEvents';

const RECORD = {id: 'sale', provisionalNo: 'P-7F3A-1'};
const PRINT_ENTRY = {
  id: 'print',
  type: 'print_event',
  request: {recordId: 'sale', printedNo: 'P-7F3A-1'},
};

test('an unsynced record has its creation and its queued print', () => {
  expect(listAuditEvents(RECORD, undefined, [PRINT_ENTRY])).toMatchObject([
    {action: 'created', details: {provisionalNo: 'P-7F3A-1'}},
    {action: 'printed', details: {printedNo: 'P-7F3A-1'}},
  ]);
});

test('a queued print that the server already has is listed once', () => {
  const auditTrail = [{id: 'print', action: 'printed'}];

  expect(listAuditEvents(RECORD, auditTrail, [PRINT_ENTRY])).toEqual(
    auditTrail,
  );
});

test("another record's print is left out", () => {
  expect(listAuditEvents({id: 'other'}, [], [PRINT_ENTRY])).toEqual([]);
});
