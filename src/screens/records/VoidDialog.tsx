import {useState, type JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {Dialog} from '../../components/Dialog';
import {showToast} from '../../components/Toast';
import {MAX_NOTE_LENGTH} from '../../constants/limits';
import {useBuyer, useLedger} from '../../hooks/useLedger';
import {useOnlineWrite} from '../../hooks/useOnlineWrite';
import {useAppServices} from '../../hooks/useServices';
import {useTextField} from '../../hooks/useTextField';
import {findVoidBlocker} from '../../ledger/blockers';
import type {RecordLink} from '../../ledger/recordLinks';
import {calculateVoidEffect} from '../../ledger/voidEffects';
import type {LedgerRecord} from '../../types/ledger';
import {formatReceiptNo} from '../../utils/recordText';
import {BalanceEffectCard} from './BalanceEffectCard';
import {BlockerNotice, getErrorBlocker} from './BlockerNotice';
import {CashReturnNotice} from './CashReturnNotice';
import {ReasonField} from './ReasonField';

const REASON_KEYS = ['mistake', 'duplicate', 'cancelled'] as const;

interface VoidDialogProps {
  record: LedgerRecord;
  links: RecordLink[];
  onClose(): void;
}

export function VoidDialog({
  record,
  links,
  onClose,
}: VoidDialogProps): JSX.Element {
  const {t} = useTranslation();
  const {deviceId} = useAppServices();
  const currentBuyer = useBuyer(record.buyerId);
  const ledger = useLedger(view => view);
  // Calculated once, because the void itself changes the ledger before the dialog closes.
  const [{buyer, effect, knownBlocker}] = useState(() => ({
    buyer: currentBuyer,
    effect: calculateVoidEffect(record),
    knownBlocker: findVoidBlocker(record, links, ledger),
  }));
  const receiptNo = formatReceiptNo(record);
  const reason = useTextField('', {
    maxLength: MAX_NOTE_LENGTH,
    isRequired: true,
  });
  const write = useOnlineWrite({
    movesMoney: true,
    send: api =>
      api.voidRecord({
        path: {recordId: record.id},
        body: {reason: reason.value, deviceId},
      }),
    onSuccess() {
      showToast(t('records.void.done', {receiptNo}));
      onClose();
    },
  });

  const blocker = knownBlocker ?? getErrorBlocker(write.error, record.buyerId);
  if (blocker) {
    return (
      <Dialog title={t('records.blocked.void', {receiptNo})} onClose={onClose}>
        <BlockerNotice blocker={blocker} onNavigate={onClose} />
      </Dialog>
    );
  }
  return (
    <Dialog
      title={t('records.void.title', {receiptNo})}
      message={t('records.void.message')}
      error={write.errorMessage}
      isLocked={write.isPending}
      onClose={onClose}
      actions={[
        {
          label: t(
            write.isOutcomeUnknown ? 'common.retry' : 'records.void.confirm',
          ),
          variant: 'danger',
          isLoading: write.isPending,
          onPress: () => reason.validate() && write.submit(),
        },
      ]}>
      {buyer && <BalanceEffectCard buyer={buyer} {...effect} />}
      <CashReturnNotice fen={effect.cashToReturn} />
      <ReasonField
        field={reason}
        suggestions={REASON_KEYS.map(key => t(`records.void.reasons.${key}`))}
        isLocked={write.isLocked}
      />
    </Dialog>
  );
}
