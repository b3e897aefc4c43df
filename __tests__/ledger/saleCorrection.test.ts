import {
  buildSaleRequest,
  calculateDraftAmounts,
} from '../../src/ledger/draftAmounts';
import {buildCorrectionDraft} from '../../src/ledger/saleCorrection';

const REQUEST = {
  buyerId: 'buyer-a',
  truckloadId: null,
  lines: [],
  total: 15_000,
  paidNow: 0,
  paymentMethod: null,
  depositUsed: 0,
  note: null,
};
const WEIGHED_LINE = {
  product: 'Tomatoes',
  qty: '49.5',
  unit: 'jin',
  unitPrice: 310,
  weighing: {grossWeights: ['52.5'], packageCount: 1, tarePerPackage: '3'},
};

function buildPrefill(kind, fields, depositBalance) {
  const rows = {
    buyers: new Map([['buyer-a', {depositBalance}]]),
    openTruckloads: new Map(),
  };
  const prefill = buildCorrectionDraft(
    {kind, request: {...REQUEST, ...fields}},
    rows,
  );
  const amounts = calculateDraftAmounts(prefill.draft, depositBalance);
  return {
    ...prefill,
    amounts,
    request: buildSaleRequest(prefill.draft, amounts),
  };
}

test.each([
  ['a credit sale that left the deposit unused', {}],
  ['a sale that used a part of the deposit', {depositUsed: 4_000}],
  ['a sale paid by deposit alone', {depositUsed: 15_000}],
  [
    'a sale paid by transfer and deposit',
    {paidNow: 10_000, paymentMethod: 'transfer', depositUsed: 5_000},
  ],
  ['a walk-in sale', {buyerId: null, paidNow: 15_000, paymentMethod: 'cash'}],
  [
    'a weighed line, an overridden total and a note',
    {lines: [WEIGHED_LINE], note: 'Gate 3'},
  ],
])('an unchanged edit reproduces %s', (_title, fields) => {
  expect(buildPrefill('edit', fields, 90_000).request).toEqual({
    ...REQUEST,
    ...fields,
    clientId: expect.any(String),
  });
});

test('a review item uses only the deposit that is left', () => {
  const prefill = buildPrefill(
    'review',
    {paidNow: 2_000, paymentMethod: 'cash', depositUsed: 10_000},
    2_000,
  );

  expect(prefill).toMatchObject({
    cappedDeposit: 2_000,
    amounts: {paidNow: 2_000, depositUsed: 2_000, outstanding: 11_000},
  });
});

test('a review item loses its settled truckload', () => {
  const prefill = buildPrefill('review', {truckloadId: 'truckload-settled'}, 0);

  expect(prefill).toMatchObject({
    isTruckloadDropped: true,
    request: {truckloadId: null},
  });
});
