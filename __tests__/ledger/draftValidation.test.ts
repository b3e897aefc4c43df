import {calculateDraftAmounts} from '../../src/ledger/draftAmounts';
import {findDraftError} from '../../src/ledger/draftValidation';
import {buildDraft, buildDraftLine} from '../../test/draftFactories';

const ROWS = {
  buyers: new Map([['buyer-a', {}]]),
  openTruckloads: new Map([['truckload-open', {}]]),
};
const LARGEST_LINE = buildDraftLine({
  quantityText: '1',
  priceText: '9999999.99',
});

function findError(fields) {
  const draft = buildDraft({lines: [buildDraftLine()], ...fields});
  return findDraftError(draft, calculateDraftAmounts(draft, 0), ROWS);
}

test.each([
  ['the largest line', {lines: [LARGEST_LINE]}],
  ['200 lines', {lines: Array(200).fill(buildDraftLine())}],
  [
    'a free line beside a priced one',
    {lines: [buildDraftLine(), buildDraftLine({priceText: '0'})]},
  ],
  ['an open truckload', {truckloadId: 'truckload-open'}],
  ['a walk-in buyer who pays in full', {buyerId: null, method: 'cash'}],
])('a draft with %s is valid', (_title, fields) => {
  expect(findError(fields)).toBeUndefined();
});

test.each([
  ['no buyer', 'buyer_required', {buyerId: undefined}],
  ['an unknown buyer', 'buyer_required', {buyerId: 'buyer-unknown'}],
  [
    'a settled truckload',
    'truckload_closed',
    {truckloadId: 'truckload-settled'},
  ],
  ['201 lines', 'too_many_lines', {lines: Array(201).fill(buildDraftLine())}],
  [
    'a zero quantity',
    'quantity_required',
    {lines: [buildDraftLine({quantityText: '0.0'})]},
  ],
  [
    'an empty price',
    'price_required',
    {lines: [buildDraftLine({priceText: ''})]},
  ],
  [
    'a line over the cap',
    'line_too_large',
    {lines: [{...LARGEST_LINE, quantityText: '2'}], totalText: '1'},
  ],
  ['no total', 'total_required', {lines: []}],
  [
    'a total over the cap',
    'total_too_large',
    {lines: [LARGEST_LINE, buildDraftLine()]},
  ],
  [
    'a walk-in buyer who pays a part',
    'walk_in_unpaid',
    {buyerId: null, method: 'cash', tenderedText: '27.99'},
  ],
])('a draft with %s has the error %s', (_title, expectedCode, fields) => {
  expect(findError(fields)?.code).toBe(expectedCode);
});

test('the error points at the first invalid line', () => {
  const lines = [
    buildDraftLine(),
    buildDraftLine({priceText: ''}),
    buildDraftLine({quantityText: ''}),
  ];

  expect(findError({lines}).focus).toEqual({
    field: 'price',
    lineId: lines[1].id,
  });
});
