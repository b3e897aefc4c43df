import {
  findEditBlocker,
  findVoidBlocker,
  parseBlocker,
} from '../../src/ledger/blockers';

const ROWS = {
  buyers: new Map([['buyer', {id: 'buyer', depositBalance: 2_000}]]),
  openTruckloads: new Map([['open', {id: 'open'}]]),
};
const SALE = {
  type: 'sale',
  buyerId: 'buyer',
  truckloadId: 'open',
  outstanding: 5_000,
  paidNow: 0,
  depositUsed: 0,
};
const SPENT_DEPOSIT = {type: 'deposit', buyerId: 'buyer', amount: 2_001};
const REPAYMENT_LINK = {id: 'repayment', type: 'repayment', voided: false};
const CREDIT_NOTE_LINK = {id: 'credit', type: 'credit_note', voided: false};

test('a repayment blocks the void of its sale', () => {
  expect(findVoidBlocker(SALE, [REPAYMENT_LINK], ROWS)).toEqual({
    code: 'sale_has_allocations',
    records: [REPAYMENT_LINK],
  });
});

test('a void repayment blocks nothing', () => {
  expect(
    findVoidBlocker(SALE, [{...REPAYMENT_LINK, voided: true}], ROWS),
  ).toBeUndefined();
});

test('a credit note is named before a repayment', () => {
  expect(
    findVoidBlocker(SALE, [REPAYMENT_LINK, CREDIT_NOTE_LINK], ROWS),
  ).toEqual({code: 'record_has_credit_notes', records: [CREDIT_NOTE_LINK]});
});

test('a truckload that is not open blocks an edit', () => {
  expect(findEditBlocker({...SALE, truckloadId: 'settled'}, [], ROWS)).toEqual({
    code: 'truckload_settled',
    truckloadId: 'settled',
  });
});

test('a spent deposit cannot be voided', () => {
  expect(findVoidBlocker(SPENT_DEPOSIT, [], ROWS)).toEqual({
    code: 'negative_deposit_balance',
    buyerId: 'buyer',
  });
});

test('a deposit equal to the balance can be voided', () => {
  expect(
    findVoidBlocker({...SPENT_DEPOSIT, amount: 2_000}, [], ROWS),
  ).toBeUndefined();
});

test('a spent deposit can be opened for editing', () => {
  expect(findEditBlocker(SPENT_DEPOSIT, [], ROWS)).toBeUndefined();
});

test("a refusal's details name the settled truckload", () => {
  const error = {code: 'truckload_settled', details: {truckloadId: 'settled'}};

  expect(parseBlocker(error, null)).toEqual({
    code: 'truckload_settled',
    truckloadId: 'settled',
  });
});

test('any other refusal is not a blocker', () => {
  expect(
    parseBlocker({code: 'owner_required', details: {}}, 'buyer'),
  ).toBeUndefined();
});
