import {
  assignBuyer,
  createDraft,
  hasContent,
  remapBuyerId,
} from '../ledger/saleDraft';
import type {BuyerIdMappings} from '../types/queue';
import type {SaleDraft} from '../types/saleDraft';
import {
  applyInput,
  buildFormState,
  type CheckoutState,
  type CheckoutStore,
} from './checkoutStore';

/** Opens `nextDraft`, and suspends the current draft if it has content. */
function switchDraft(
  {draft, suspendedDrafts}: CheckoutState,
  nextDraft: SaleDraft,
): Partial<CheckoutState> {
  const otherDrafts = suspendedDrafts.filter(other => other !== nextDraft);
  return {
    ...buildFormState(nextDraft),
    suspendedDrafts: hasContent(draft) ? [...otherDrafts, draft] : otherDrafts,
  };
}

/** Returns the buyer's suspended draft or a new one. Each walk-in buyer is a different person. */
function getDraftForBuyer(
  {suspendedDrafts}: CheckoutState,
  buyerId: string | null,
): SaleDraft {
  const suspendedDraft =
    buyerId === null
      ? undefined
      : suspendedDrafts.find(draft => draft.buyerId === buyerId);
  return suspendedDraft ?? assignBuyer(createDraft(), buyerId);
}

/** Handles a tap on a buyer. It sets `buyerChange` if another buyer's sale is under way. */
export function selectBuyer(
  store: CheckoutStore,
  buyerId: string | null,
): void {
  applyInput(store, state => {
    const {draft} = state;
    const isAssignable =
      draft.buyerId === undefined || draft.buyerId === buyerId;
    if (hasContent(draft)) {
      return isAssignable
        ? buildFormState(assignBuyer(draft, buyerId))
        : {buyerChange: {buyerId}};
    }
    const buyerDraft = getDraftForBuyer(state, buyerId);
    // Assigning keeps a truckload or a method that was chosen before the buyer.
    return isAssignable && !hasContent(buyerDraft)
      ? buildFormState(assignBuyer(draft, buyerId))
      : switchDraft(state, buyerDraft);
  });
}

export function moveDraftToBuyer(
  store: CheckoutStore,
  buyerId: string | null,
): void {
  applyInput(store, ({draft}) => buildFormState(assignBuyer(draft, buyerId)));
}

export function suspendDraftForBuyer(
  store: CheckoutStore,
  buyerId: string | null,
): void {
  applyInput(store, state =>
    switchDraft(state, getDraftForBuyer(state, buyerId)),
  );
}

export function cancelBuyerChange(store: CheckoutStore): void {
  applyInput(store, () => ({buyerChange: null}));
}

export function suspendDraft(store: CheckoutStore): void {
  applyInput(store, state => switchDraft(state, createDraft()));
}

export function resumeDraft(store: CheckoutStore, clientId: string): void {
  applyInput(store, state => {
    const draft = state.suspendedDrafts.find(
      other => other.clientId === clientId,
    );
    return draft ? switchDraft(state, draft) : {};
  });
}

export function discardSuspendedDraft(
  store: CheckoutStore,
  clientId: string,
): void {
  applyInput(store, ({suspendedDrafts}) => ({
    suspendedDrafts: suspendedDrafts.filter(
      draft => draft.clientId !== clientId,
    ),
  }));
}

export function clearDraft(store: CheckoutStore): void {
  applyInput(store, () => buildFormState(createDraft()));
}

export function remapDraftBuyers(
  store: CheckoutStore,
  mappings: BuyerIdMappings,
): void {
  store.setState(({draft, suspendedDrafts, buyerChange}) => ({
    draft: remapBuyerId(draft, mappings),
    suspendedDrafts: suspendedDrafts.map(other =>
      remapBuyerId(other, mappings),
    ),
    buyerChange: buyerChange && remapBuyerId(buyerChange, mappings),
  }));
}
