import {createDraft} from '../../src/ledger/saleDraft';
import {createCheckoutStore} from '../../src/store/checkoutStore';
import {
  moveDraftToBuyer,
  remapDraftBuyers,
  resumeDraft,
  selectBuyer,
} from '../../src/store/draftActions';
import {buildDraft, buildDraftLine} from '../../test/draftFactories';

const DRAFT_A = buildDraft({buyerId: 'buyer-a', lines: [buildDraftLine()]});
const DRAFT_B = buildDraft({buyerId: 'buyer-b', totalText: '40'});
const WALK_IN_DRAFT = buildDraft({
  buyerId: null,
  method: 'cash',
  totalText: '9',
});

function createStore(draft, suspendedDrafts = []) {
  return createCheckoutStore({draft, suspendedDrafts});
}

test('lines entered before the buyer go to the buyer who is then chosen', () => {
  const store = createStore({...DRAFT_A, buyerId: undefined});

  selectBuyer(store, 'buyer-a');

  expect(store.getState()).toMatchObject({draft: DRAFT_A, buyerChange: null});
});

test("selecting another buyer leaves a draft with lines as it is, pending the user's answer", () => {
  const store = createStore(DRAFT_A);

  selectBuyer(store, 'buyer-b');

  expect(store.getState()).toMatchObject({
    draft: DRAFT_A,
    buyerChange: {buyerId: 'buyer-b'},
  });
});

test("one buyer's truckload and method do not carry over to the next", () => {
  const store = createStore(
    buildDraft({truckloadId: 'truckload-1', method: 'transfer'}),
  );

  selectBuyer(store, 'buyer-b');

  expect(store.getState().draft).toMatchObject({
    buyerId: 'buyer-b',
    truckloadId: null,
    method: 'credit',
  });
});

test("selecting a buyer resumes that buyer's suspended draft", () => {
  const store = createStore(createDraft(), [DRAFT_A, DRAFT_B]);

  selectBuyer(store, 'buyer-b');

  expect(store.getState()).toMatchObject({
    draft: DRAFT_B,
    suspendedDrafts: [DRAFT_A],
  });
});

test('a second walk-in buyer gets a new cash sale', () => {
  const store = createStore(createDraft(), [WALK_IN_DRAFT]);

  selectBuyer(store, null);

  expect(store.getState()).toMatchObject({
    draft: {buyerId: null, method: 'cash', totalText: ''},
    suspendedDrafts: [WALK_IN_DRAFT],
  });
});

test('a walk-in sale that moves to a buyer goes on credit', () => {
  const store = createStore(WALK_IN_DRAFT);

  moveDraftToBuyer(store, 'buyer-a');

  expect(store.getState().draft).toMatchObject({
    buyerId: 'buyer-a',
    method: 'credit',
  });
});

test('resuming a draft suspends the one that is under way', () => {
  const store = createStore(DRAFT_A, [DRAFT_B]);

  resumeDraft(store, DRAFT_B.clientId);

  expect(store.getState()).toMatchObject({
    draft: DRAFT_B,
    suspendedDrafts: [DRAFT_A],
  });
});

test('drafts follow a merged buyer to the existing one', () => {
  const store = createStore(DRAFT_A, [DRAFT_B]);

  remapDraftBuyers(store, {'buyer-a': 'buyer-c', 'buyer-b': 'buyer-d'});

  expect(store.getState()).toMatchObject({
    draft: {buyerId: 'buyer-c'},
    suspendedDrafts: [{buyerId: 'buyer-d'}],
  });
});
