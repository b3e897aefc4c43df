import {calculateDraftAmounts} from '../../src/ledger/draftAmounts';
import {createCheckoutStore} from '../../src/store/checkoutStore';
import {
  addLine,
  correctBuyer,
  focusField,
  focusNextField,
  pressKey,
  removeLine,
  setLineWeighing,
  setMethod,
} from '../../src/store/saleFormActions';
import {
  buildDraft,
  buildDraftLine,
  buildProductPrice,
} from '../../test/draftFactories';

function createStore(fields) {
  return createCheckoutStore({draft: buildDraft(fields), suspendedDrafts: []});
}

function typeKeys(store, keys) {
  [...keys].forEach(key => pressKey(store, key));
}

test('without lines, the keypad types the total', () => {
  const store = createStore();

  typeKeys(store, '25.6');

  expect(store.getState().draft.totalText).toBe('25.6');
});

test('Next moves from quantity to price, where the first digit replaces the last price', () => {
  const store = createStore();
  addLine(store, buildProductPrice());

  typeKeys(store, '25');
  focusNextField(store);
  typeKeys(store, '3.1');

  expect(store.getState().draft.lines).toMatchObject([
    {quantityText: '25', priceText: '3.1'},
  ]);
});

test('a double tap on a product adds one line', () => {
  const store = createStore();

  addLine(store, buildProductPrice());
  addLine(store, buildProductPrice());

  expect(store.getState().draft.lines).toHaveLength(1);
});

test('a 201st line is refused with an error', () => {
  const store = createStore({
    lines: Array.from({length: 200}, () => buildDraftLine()),
  });

  addLine(store, buildProductPrice());

  expect(store.getState().draft.lines).toHaveLength(200);
  expect(store.getState().error).toEqual({code: 'too_many_lines'});
});

test('removing the focused line moves the focus to the last line', () => {
  const lines = [buildDraftLine(), buildDraftLine()];
  const store = createStore({lines});

  removeLine(store, lines[1].id);

  expect(store.getState().focus).toEqual({
    field: 'quantity',
    lineId: lines[0].id,
  });
});

test('Backspace on the total starts from the sum of the lines', () => {
  const store = createStore({lines: [buildDraftLine({priceText: '25.66'})]});
  focusField(store, {field: 'total'});

  typeKeys(store, ['backspace', 'backspace']);

  expect(store.getState().draft.totalText).toBe('256.');
});

test('a line change resets an overridden total and says so', () => {
  const store = createStore({lines: [buildDraftLine()], totalText: '25'});

  typeKeys(store, '12');

  expect(store.getState()).toMatchObject({
    draft: {totalText: ''},
    isTotalReset: true,
  });
});

test('typing a quantity drops the weighing', () => {
  const line = buildDraftLine();
  const store = createStore({lines: [line]});
  setLineWeighing(store, line.id, {
    grossWeights: ['52.5'],
    packageCount: 1,
    tarePerPackage: '3',
  });

  typeKeys(store, '50');

  expect(store.getState().draft.lines).toMatchObject([
    {quantityText: '50', weighing: null},
  ]);
});

test('typing paid now on a credit sale selects cash', () => {
  const store = createStore({totalText: '95'});
  focusField(store, {field: 'tendered'});

  typeKeys(store, '30');

  expect(store.getState().draft).toMatchObject({
    method: 'cash',
    tenderedText: '30',
  });
});

test.each([
  ['transfer', '30'],
  ['cash', null],
  ['credit', null],
])(
  'after a part payment in cash, choosing %s leaves tenderedText=%s',
  (method, expectedText) => {
    const store = createStore({method: 'cash', tenderedText: '30'});

    setMethod(store, method);

    expect(store.getState().draft.tenderedText).toBe(expectedText);
  },
);

test('Backspace on paid now starts from the auto-filled amount', () => {
  const store = createStore({totalText: '125.68', method: 'cash'});
  focusField(store, {field: 'tendered'});

  pressKey(store, 'backspace', 2_000);

  expect(store.getState().draft.tenderedText).toBe('105.6');
});

test('a corrected cash sale stays paid in cash for a buyer with a deposit', () => {
  const store = createStore({
    totalText: '100',
    method: 'cash',
    tenderedText: '100',
    usesDeposit: false,
  });

  correctBuyer(store, 'buyer-b');

  expect(calculateDraftAmounts(store.getState().draft, 50_000)).toMatchObject({
    paidNow: 10_000,
    depositUsed: 0,
  });
});
