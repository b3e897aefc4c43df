import {createContext, useContext} from 'react';
import {useStore} from 'zustand';
import {useShallow} from 'zustand/react/shallow';
import {useLayout} from '../../hooks/useLayout';
import {useBuyer, useLedgerState} from '../../hooks/useLedger';
import {useBusinessServices} from '../../hooks/useServices';
import {getBuyerBeforeCorrection} from '../../ledger/corrections';
import {
  buildSaleRequest,
  calculateDraftAmounts,
  type DraftAmounts,
  type SaleRequest,
} from '../../ledger/draftAmounts';
import {findDraftError} from '../../ledger/draftValidation';
import {isOpeningDebtEdit} from '../../ledger/saleCorrection';
import type {CheckoutState, CheckoutStore} from '../../store/checkoutStore';
import {findBuyer} from '../../store/ledgerStore';
import {showDraftError} from '../../store/saleFormActions';
import type {Correction} from '../../types/corrections';
import type {BuyerAccount} from '../../types/ledger';

export interface CorrectionForm {
  store: CheckoutStore;
  correction: Correction<'sale'>;
}

/** Points the form at a correction's own store instead of the checkout's. */
export const CorrectionFormContext = createContext<CorrectionForm | null>(null);

export function useCorrection(): Correction<'sale'> | undefined {
  return useContext(CorrectionFormContext)?.correction;
}

export function useFormStore(): CheckoutStore {
  const {checkout} = useBusinessServices();
  return useContext(CorrectionFormContext)?.store ?? checkout.store;
}

/** `select` must return a primitive or an existing object, or be wrapped in `useShallow`. */
export function useSaleForm<Selected>(
  select: (state: CheckoutState) => Selected,
): Selected {
  return useStore(useFormStore(), select);
}

export function useDraftBuyer(): BuyerAccount | undefined {
  const correction = useCorrection();
  const buyer = useBuyer(useSaleForm(({draft}) => draft.buyerId));
  return buyer && getBuyerBeforeCorrection(buyer, correction);
}

export function useAvailableDeposit(): number {
  const correction = useCorrection();
  const buyerId = useSaleForm(({draft}) => draft.buyerId);
  return useLedgerState(state => {
    const buyer = findBuyer(state, buyerId);
    return buyer && !isOpeningDebtEdit(correction)
      ? getBuyerBeforeCorrection(buyer, correction).depositBalance
      : 0;
  });
}

/** A phone shows paid now, deposit and note while paid now has the keypad's focus. */
export function useIsPaymentExpanded(): boolean {
  const {isPhone} = useLayout();
  return useSaleForm(({focus}) => isPhone && focus.field === 'tendered');
}

export function useDraftAmounts(): DraftAmounts {
  const availableDeposit = useAvailableDeposit();
  return useSaleForm(
    useShallow(({draft}) => calculateDraftAmounts(draft, availableDeposit)),
  );
}

interface ValidSale {
  request: SaleRequest;
  change: number;
}

/** Returns a function that reads the draft as a sale, or shows its error and returns undefined. */
export function useDraftValidation(): () => ValidSale | undefined {
  const {ledgerStore} = useBusinessServices();
  const store = useFormStore();
  const availableDeposit = useAvailableDeposit();
  return () => {
    const {draft} = store.getState();
    const {view} = ledgerStore.getState();
    const amounts = calculateDraftAmounts(draft, availableDeposit);
    const error = view && findDraftError(draft, amounts, view);
    if (error) {
      showDraftError(store, error);
      return undefined;
    }
    return {request: buildSaleRequest(draft, amounts), change: amounts.change};
  };
}
