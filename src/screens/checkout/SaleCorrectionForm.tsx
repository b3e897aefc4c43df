import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import type {TFunction} from 'i18next';
import {useEffect, useState, type JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {DiscardChangesDialog} from '../../components/DiscardChangesDialog';
import {useDisabledReason} from '../../hooks/useDisabledReason';
import {useLedger} from '../../hooks/useLedger';
import type {SaleRequest} from '../../ledger/draftAmounts';
import {formatYuan} from '../../ledger/money';
import {
  buildCorrectionDraft,
  type CorrectionDraft,
} from '../../ledger/saleCorrection';
import type {SectionNavigation} from '../../navigation/types';
import {createCheckoutStore} from '../../store/checkoutStore';
import type {Correction} from '../../types/corrections';
import {CorrectionDialog} from '../records/CorrectionDialog';
import {SaleForm} from './form/SaleForm';
import {SaveButton} from './form/SaveButton';
import {
  CorrectionFormContext,
  useDraftValidation,
  type CorrectionForm,
} from './useSaleForm';

/** The sale form on its own store, which leaves the checkout's drafts untouched. */
export function SaleCorrectionForm({
  initialCorrection,
}: {
  initialCorrection: Correction<'sale'>;
}): JSX.Element {
  const {t} = useTranslation();
  const navigation = useNavigation<SectionNavigation>();
  const rows = useLedger(view => view);
  const [prefill] = useState(() =>
    buildCorrectionDraft(initialCorrection, rows),
  );
  const [form] = useState<CorrectionForm>(() => ({
    correction: initialCorrection,
    store: createCheckoutStore({draft: prefill.draft, suspendedDrafts: []}),
  }));
  const {correction, store} = form;
  const isChanged = useStore(store, ({draft}) => draft !== prefill.draft);
  const [savedRecordId, setSavedRecordId] = useState<string | null>(null);
  const [leaveAction, setLeaveAction] = useState<NavigationAction | null>(null);
  const prefillNotice = describePrefillChanges(prefill, correction.request, t);

  usePreventRemove(isChanged && savedRecordId === null, ({data}) =>
    setLeaveAction(data.action),
  );

  // Navigating from an effect lets `usePreventRemove` switch off first.
  useEffect(() => {
    if (savedRecordId === null) {
      return;
    }
    if (correction.kind === 'edit') {
      navigation.replace('RecordDetail', {recordId: savedRecordId});
    } else {
      navigation.goBack();
    }
  }, [correction, navigation, savedRecordId]);

  return (
    <CorrectionFormContext value={form}>
      <SaleForm
        notice={isChanged ? undefined : prefillNotice}
        saveControls={
          <CorrectionSaveButton
            correction={correction}
            onSaved={setSavedRecordId}
          />
        }
      />
      {leaveAction && (
        <DiscardChangesDialog
          onDiscard={() => navigation.dispatch(leaveAction)}
          onKeepEditing={() => setLeaveAction(null)}
        />
      )}
    </CorrectionFormContext>
  );
}

function describePrefillChanges(
  {cappedDeposit, isTruckloadDropped}: CorrectionDraft,
  request: SaleRequest,
  t: TFunction,
): string {
  const sentences = [
    cappedDeposit !== null &&
      t('checkout.correction.depositCapped', {
        requested: formatYuan(request.depositUsed),
        available: formatYuan(cappedDeposit),
      }),
    isTruckloadDropped && t('checkout.correction.truckloadDropped'),
  ];
  return sentences.filter(Boolean).join(' ');
}

interface CorrectionSaveButtonProps {
  correction: Correction<'sale'>;
  onSaved(recordId: string): void;
}

function CorrectionSaveButton({
  correction,
  onSaved,
}: CorrectionSaveButtonProps): JSX.Element {
  const {t} = useTranslation();
  const disabledReason = useDisabledReason('owner', 'connection');
  const validateDraft = useDraftValidation();
  const [request, setRequest] = useState<SaleRequest>();
  return (
    <>
      <SaveButton
        label={t('common.save')}
        disabledReason={disabledReason}
        onPress={() => setRequest(validateDraft()?.request)}
      />
      {request && (
        <CorrectionDialog
          correction={correction}
          input={{type: 'sale', request}}
          onSaved={recordId => {
            setRequest(undefined);
            onSaved(recordId);
          }}
          onClose={() => setRequest(undefined)}
        />
      )}
    </>
  );
}
