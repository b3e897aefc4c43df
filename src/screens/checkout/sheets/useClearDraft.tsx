import {useState, type JSX} from 'react';
import {hasContent} from '../../../ledger/saleDraft';
import {clearDraft} from '../../../store/draftActions';
import type {SaleDraft} from '../../../types/saleDraft';
import {useFormStore} from '../useSaleForm';
import {DiscardDraftDialog} from './DiscardDraftDialog';

interface ClearDraft {
  /** Clears the current draft, after a confirmation if it has content. */
  requestClear(): void;
  confirmationDialog: JSX.Element | null;
}

export function useClearDraft(): ClearDraft {
  const store = useFormStore();
  const [draftToClear, setDraftToClear] = useState<SaleDraft | null>(null);
  return {
    requestClear() {
      const {draft} = store.getState();
      if (hasContent(draft)) {
        setDraftToClear(draft);
      } else {
        clearDraft(store);
      }
    },
    confirmationDialog: draftToClear && (
      <DiscardDraftDialog
        draft={draftToClear}
        onConfirm={() => clearDraft(store)}
        onClose={() => setDraftToClear(null)}
      />
    ),
  };
}
