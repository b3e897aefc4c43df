import {useState, type JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {Dialog} from '../../components/Dialog';
import {Notice} from '../../components/Notice';
import {showToast} from '../../components/Toast';
import {MAX_NOTE_LENGTH} from '../../constants/limits';
import {useLedger} from '../../hooks/useLedger';
import {useOnlineWrite} from '../../hooks/useOnlineWrite';
import {useAppServices, useBusinessServices} from '../../hooks/useServices';
import {useTextField} from '../../hooks/useTextField';
import {calculateCorrectionEffects} from '../../ledger/balanceEffects';
import {findEffectBlocker} from '../../ledger/blockers';
import {calculateCashToReturn} from '../../ledger/corrections';
import {postCorrection} from '../../services/postCorrection';
import {replaceLastPostedRecord} from '../../store/ledgerStore';
import type {Correction} from '../../types/corrections';
import type {RecordInput} from '../../types/queue';
import {formatReceiptNo} from '../../utils/recordText';
import {UnansweredWriteGate} from '../common/UnansweredWriteGate';
import {BalanceEffectCard} from './BalanceEffectCard';
import {BlockerNotice, getErrorBlocker} from './BlockerNotice';
import {CashReturnNotice} from './CashReturnNotice';
import {ReasonField} from './ReasonField';

const REASON_KEYS = ['amount', 'details'] as const;

interface CorrectionDialogProps {
  correction: Correction;
  /** The form's result, with every optional field set, so that none of the original's survives. */
  input: RecordInput;
  /** A further effect that the Owner confirms, such as excess becoming deposit. */
  notice?: string;
  onSaved(recordId: string): void;
  onClose(): void;
}

/** The last step of an edit or of accepting a review item. */
export function CorrectionDialog(props: CorrectionDialogProps): JSX.Element {
  const {correction, input, onSaved, onClose} = props;
  const {ledgerStore} = useBusinessServices();

  function handleSaved(recordId: string): void {
    if (correction.kind === 'edit') {
      replaceLastPostedRecord(ledgerStore, correction.record.id, {
        id: recordId,
        buyerId: input.request.buyerId ?? null,
      });
    }
    onSaved(recordId);
  }

  return (
    <UnansweredWriteGate
      subject={getSubject(correction)}
      onSaved={handleSaved}
      onClose={onClose}>
      <ConfirmationDialog {...props} onSaved={handleSaved} />
    </UnansweredWriteGate>
  );
}

function getSubject(correction: Correction): string {
  return correction.kind === 'edit'
    ? `edit:${correction.record.id}`
    : `review:${correction.reviewItemId}`;
}

function ConfirmationDialog({
  correction,
  input,
  notice,
  onSaved,
  onClose,
}: CorrectionDialogProps): JSX.Element {
  const {t} = useTranslation();
  const {deviceId} = useAppServices();
  const isEdit = correction.kind === 'edit';
  const buyers = useLedger(view => view.buyers);
  // Calculated once, because the correction itself changes the ledger before the dialog closes.
  const [effects] = useState(() =>
    calculateCorrectionEffects(correction, input, buyers),
  );
  const reason = useTextField('', {
    maxLength: MAX_NOTE_LENGTH,
    isRequired: isEdit,
  });
  const write = useOnlineWrite({
    movesMoney: true,
    trackedWrite: {
      subject: getSubject(correction),
      rowType: 'record',
      rowId: isEdit ? input.request.clientId : correction.reviewItemId,
    },
    send: api =>
      postCorrection(api, correction, input, {deviceId, reason: reason.value}),
    onSuccess({id}) {
      showToast(
        t(isEdit ? 'records.correction.edited' : 'records.correction.accepted'),
      );
      onSaved(id);
    },
  });

  const blocker =
    findEffectBlocker(effects) ??
    getErrorBlocker(write.error, isEdit ? correction.record.buyerId : null);
  if (blocker) {
    const title = isEdit
      ? t('records.blocked.edit', {
          receiptNo: formatReceiptNo(correction.record),
        })
      : t('records.blocked.review');
    return (
      <Dialog title={title} onClose={onClose}>
        <BlockerNotice blocker={blocker} onNavigate={onClose} />
      </Dialog>
    );
  }
  const confirmLabel = t(
    isEdit
      ? 'records.correction.confirmEdit'
      : 'records.correction.confirmReview',
  );
  return (
    <Dialog
      title={
        isEdit
          ? t('records.correction.editTitle', {
              receiptNo: formatReceiptNo(correction.record),
            })
          : t('records.correction.reviewTitle')
      }
      message={t(
        isEdit
          ? 'records.correction.editMessage'
          : 'records.correction.reviewMessage',
      )}
      error={write.errorMessage}
      isLocked={write.isPending}
      onClose={onClose}
      actions={[
        {
          label: write.isOutcomeUnknown ? t('common.retry') : confirmLabel,
          variant: 'commit',
          isLoading: write.isPending,
          onPress: () => reason.validate() && write.submit(),
        },
      ]}>
      {notice !== undefined && <Notice tone="warning" message={notice} />}
      {effects.map(effect => (
        <BalanceEffectCard key={effect.buyer.id} {...effect} />
      ))}
      <CashReturnNotice fen={calculateCashToReturn(correction, input)} />
      {isEdit && (
        <ReasonField
          field={reason}
          suggestions={REASON_KEYS.map(key =>
            t(`records.correction.reasons.${key}`),
          )}
          isLocked={write.isLocked}
        />
      )}
    </Dialog>
  );
}
