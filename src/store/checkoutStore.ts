import {createStore, type StoreApi} from 'zustand/vanilla';
import {getDefaultFocus} from '../ledger/draftInput';
import type {
  DraftError,
  DraftFocus,
  SaleDraft,
  SaleDrafts,
} from '../types/saleDraft';

/** The state that starts afresh whenever another draft is opened. */
interface FormState {
  draft: SaleDraft;
  focus: DraftFocus;
  /** True until the first key after focus, so that a digit replaces the field's text. */
  isSelected: boolean;
  /** True after a line change has reset a typed total. */
  isTotalReset: boolean;
  error: DraftError | null;
  /** A buyer who was tapped while the draft had content, until the user holds or moves it. */
  buyerChange: {buyerId: string | null} | null;
}

type CheckoutUpdate = (state: CheckoutState) => Partial<CheckoutState>;

export interface CheckoutState extends SaleDrafts, FormState {
  isSaving: boolean;
  /** Input that arrived during the save. */
  deferredUpdates: readonly CheckoutUpdate[];
  /** What the last write to storage was for, if it failed. */
  failedWrite: 'sale' | 'drafts' | null;
  lastSavedDraft: SaleDraft | null;
}

export type CheckoutStore = StoreApi<CheckoutState>;

export function buildFormState(draft: SaleDraft): FormState {
  return {
    draft,
    focus: getDefaultFocus(draft),
    isSelected: true,
    isTotalReset: false,
    error: null,
    buyerChange: null,
  };
}

export function createCheckoutStore({
  draft,
  suspendedDrafts,
}: SaleDrafts): CheckoutStore {
  return createStore<CheckoutState>(() => ({
    ...buildFormState(draft),
    suspendedDrafts,
    isSaving: false,
    deferredUpdates: [],
    failedWrite: null,
    lastSavedDraft: null,
  }));
}

/** Applies user input. Input during a save is meant for the next sale, so it waits for that draft. */
export function applyInput(store: CheckoutStore, update: CheckoutUpdate): void {
  store.setState(state =>
    state.isSaving
      ? {deferredUpdates: [...state.deferredUpdates, update]}
      : update(state),
  );
}

export function beginSave(store: CheckoutStore): void {
  store.setState({isSaving: true, error: null});
}

export function completeSave(store: CheckoutStore, nextDraft: SaleDraft): void {
  const {draft, deferredUpdates} = store.getState();
  store.setState({
    ...buildFormState(nextDraft),
    isSaving: false,
    deferredUpdates: [],
    failedWrite: null,
    lastSavedDraft: draft,
  });
  deferredUpdates.forEach(update => applyInput(store, update));
}

/** Drops the deferred input, which would otherwise change the sale that failed to save. */
export function failSave(store: CheckoutStore): void {
  store.setState({isSaving: false, deferredUpdates: [], failedWrite: 'sale'});
}
