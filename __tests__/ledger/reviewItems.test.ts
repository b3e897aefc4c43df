import {
  countRecordsInReview,
  findPrerequisiteItem,
  parseReviewItem,
  sortByUploadOrder,
} from '../../src/ledger/reviewItems';
import {
  buildBuyerOperation,
  buildDepositOperation,
  buildEntry,
  buildRepaymentOperation,
  buildSaleOperation,
  buildSettlementLineOperation,
  buildTruckloadOperation,
} from '../../test/factories';

const buyer = {id: 'buyer-1'};

function buildItem({type, request}, fields = {}) {
  return {
    id: request.clientId,
    entryType: type,
    request: JSON.stringify(request),
    ...fields,
  };
}

describe('parseReviewItem', () => {
  test.each([
    buildSaleOperation(buyer),
    buildRepaymentOperation(buyer),
    buildDepositOperation(buyer),
    buildBuyerOperation(),
    buildTruckloadOperation(),
    buildSettlementLineOperation({id: 'truckload-1'}),
  ])('returns the request of a $type', operation => {
    expect(parseReviewItem(buildItem(operation))).toEqual(operation);
  });

  test.each(['', '{', 'null', '7', '"text"', '[]', '{}'])(
    'returns null for request=%j',
    request => {
      expect(
        parseReviewItem(buildItem(buildSaleOperation(buyer), {request})),
      ).toBeNull();
    },
  );

  test.each([
    {total: '1e999'},
    {total: 1.5},
    {paidNow: -1},
    {note: {}},
    {paymentMethod: 'cheque'},
    {lines: [null]},
    {
      lines: [
        {product: 'Pears', qty: '1', unit: 'kg', unitPrice: 1, weighing: {}},
      ],
    },
  ])('returns null for a sale with %j', fields => {
    expect(
      parseReviewItem(buildItem(buildSaleOperation(buyer, fields))),
    ).toBeNull();
  });

  test('returns null for an unknown entry type', () => {
    expect(
      parseReviewItem(buildItem(buildBuyerOperation(), {entryType: 'invoice'})),
    ).toBeNull();
  });

  test('keeps a name that is too long, so that a form can correct it', () => {
    const operation = buildBuyerOperation({name: 'a'.repeat(41)});

    expect(parseReviewItem(buildItem(operation))).toEqual(operation);
  });
});

test('items are sorted by version', () => {
  expect(sortByUploadOrder([{version: 10}, {version: 9}])).toEqual([
    {version: 9},
    {version: 10},
  ]);
});

test('a pending truckload is the prerequisite of its settlement line', () => {
  const item = buildItem(buildTruckloadOperation());

  expect(
    findPrerequisiteItem(
      buildSettlementLineOperation(item),
      new Map([[item.id, item]]),
    ),
  ).toBe(item);
});

describe('countRecordsInReview', () => {
  test('counts an uploaded rejected entry once', () => {
    const sale = buildSaleOperation(buyer);

    expect(
      countRecordsInReview(
        buyer.id,
        [buildItem(sale)],
        [buildEntry(sale, {state: 'rejected'})],
      ),
    ).toBe(1);
  });

  test('ignores queued entries', () => {
    expect(
      countRecordsInReview(
        buyer.id,
        [],
        [buildEntry(buildSaleOperation(buyer))],
      ),
    ).toBe(0);
  });

  test('ignores the items of other buyers', () => {
    expect(
      countRecordsInReview(
        'buyer-2',
        [buildItem(buildSaleOperation(buyer))],
        [],
      ),
    ).toBe(0);
  });
});
