import type {Weighing} from '../api/generated';
import {MAX_SALE_LINE_COUNT} from '../constants/limits';
import {
  applyKeyToDraft,
  getDefaultFocus,
  getNextFocus,
} from '../ledger/draftInput';
import {formatMoneyInput} from '../ledger/money';
import {calculateWeights, formatQuantity} from '../ledger/quantity';
import {
  assignMethod,
  createLine,
  findLine,
  replaceLines,
  updateLine,
  type ProductChoice,
} from '../ledger/saleDraft';
import type {
  DraftError,
  DraftFocus,
  DraftMethod,
  SaleDraft,
} from '../types/saleDraft';
import type {KeypadKey} from '../utils/keypadInput';
import {
  applyInput,
  type CheckoutState,
  type CheckoutStore,
} from './checkoutStore';

type Changes = Partial<CheckoutState>;

function buildDraftChanges(state: CheckoutState, draft: SaleDraft): Changes {
  const hasLostTotal =
    draft.lines !== state.draft.lines && state.draft.totalText !== '';
  const isTotalSummed = draft.totalText === '' && draft.lines.length > 0;
  return {
    draft,
    error: null,
    isTotalReset: isTotalSummed && (hasLostTotal || state.isTotalReset),
  };
}

/** Falls back to the default field if `focus` names a line that `draft` does not have. */
function buildFocusChanges(draft: SaleDraft, focus: DraftFocus): Changes {
  const isLineMissing =
    focus.lineId !== undefined && !findLine(draft, focus.lineId);
  return {
    focus: isLineMissing ? getDefaultFocus(draft) : focus,
    isSelected: true,
  };
}

function editDraft(
  store: CheckoutStore,
  edit: (draft: SaleDraft) => SaleDraft,
): void {
  applyInput(store, state => {
    const draft = edit(state.draft);
    return {
      ...buildDraftChanges(state, draft),
      ...buildFocusChanges(draft, state.focus),
    };
  });
}

/** `availableDeposit` determines the auto-filled paid now, from which Backspace starts. */
export function pressKey(
  store: CheckoutStore,
  key: KeypadKey,
  availableDeposit = 0,
): void {
  applyInput(store, state => {
    const {draft, focus, isSelected} = state;
    return {
      ...buildDraftChanges(
        state,
        applyKeyToDraft(draft, focus, {key, isSelected}, availableDeposit),
      ),
      isSelected: false,
    };
  });
}

export function focusField(store: CheckoutStore, focus: DraftFocus): void {
  applyInput(store, ({draft}) => buildFocusChanges(draft, focus));
}

export function focusNextField(store: CheckoutStore): void {
  applyInput(store, ({draft, focus}) =>
    buildFocusChanges(draft, getNextFocus(draft, focus)),
  );
}

export function showDraftError(store: CheckoutStore, error: DraftError): void {
  applyInput(store, ({draft, focus}) => ({
    ...buildFocusChanges(draft, error.focus ?? focus),
    error,
  }));
}

/** A line of the same product that still has no quantity is reused, so a double tap adds one line. */
export function addLine(store: CheckoutStore, choice: ProductChoice): void {
  applyInput(store, state => {
    const {lines} = state.draft;
    const emptyLine = lines.find(
      ({product, unit, quantityText}) =>
        product === choice.product &&
        unit === choice.unit &&
        quantityText === '',
    );
    if (emptyLine) {
      return buildFocusChanges(state.draft, {
        field: 'quantity',
        lineId: emptyLine.id,
      });
    }
    if (lines.length >= MAX_SALE_LINE_COUNT) {
      return {error: {code: 'too_many_lines'}};
    }
    const draft = replaceLines(state.draft, [...lines, createLine(choice)]);
    return {
      ...buildDraftChanges(state, draft),
      ...buildFocusChanges(draft, getDefaultFocus(draft)),
    };
  });
}

export function removeLine(store: CheckoutStore, lineId: string): void {
  editDraft(store, draft =>
    replaceLines(
      draft,
      draft.lines.filter(line => line.id !== lineId),
    ),
  );
}

export function setLinePrice(
  store: CheckoutStore,
  lineId: string,
  unitPrice: number,
): void {
  editDraft(store, draft =>
    updateLine(draft, lineId, {priceText: formatMoneyInput(unitPrice)}),
  );
}

export function setLineWeighing(
  store: CheckoutStore,
  lineId: string,
  weighing: Weighing,
): void {
  const quantityText = formatQuantity(calculateWeights(weighing).net);
  editDraft(store, draft =>
    updateLine(draft, lineId, {weighing, quantityText}),
  );
}

export function resetTotal(store: CheckoutStore): void {
  editDraft(store, draft => ({...draft, totalText: ''}));
}

export function setMethod(store: CheckoutStore, method: DraftMethod): void {
  editDraft(store, draft => assignMethod(draft, method));
}

export function setUsesDeposit(
  store: CheckoutStore,
  usesDeposit: boolean,
): void {
  editDraft(store, draft => ({...draft, usesDeposit, maxDepositUsed: null}));
}

/** Leaves the payment as it is, because the money of a corrected sale has already been received. */
export function correctBuyer(
  store: CheckoutStore,
  buyerId: string | null,
): void {
  editDraft(store, draft =>
    buyerId === draft.buyerId ? draft : {...draft, buyerId},
  );
}

export function setTruckload(
  store: CheckoutStore,
  truckloadId: string | null,
): void {
  editDraft(store, draft => ({...draft, truckloadId}));
}

export function setNote(store: CheckoutStore, note: string): void {
  editDraft(store, draft => ({...draft, note}));
}
