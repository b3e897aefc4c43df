import {createI18n} from '../../src/services/createI18n';
import {ORPHANED_ENTRY_CODE} from '../../src/services/sync/uploadOrphanedEntries';
import {
  describeReviewCause,
  listReviewFields,
} from '../../src/utils/reviewText';
import {buildSaleOperation} from '../../test/factories';

const {t} = createI18n('en');

test.each([
  [ORPHANED_ENTRY_CODE, 'Its author signed out'],
  ['payload_too_large', 'too large to send'],
  ['code_of_a_newer_server', 'The server refused this'],
  ['constructor', 'The server refused this'],
])('errorCode=%s is described in plain words', (errorCode, expected) => {
  expect(describeReviewCause(errorCode, t)).toContain(expected);
});

test('the lines after the fifth are summed in one field', () => {
  const lines = Array(7).fill({
    product: 'Pears',
    qty: '2',
    unit: 'kg',
    unitPrice: 500,
  });

  const fields = listReviewFields(buildSaleOperation(null, {lines}), t);

  expect(fields.slice(5)).toEqual([{label: '2 more lines', value: '¥20.00'}]);
});
