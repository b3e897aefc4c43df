import {useState, type JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {showToast} from '../../components/Toast';
import {MAX_NOTE_LENGTH} from '../../constants/limits';
import {useDisabledReason} from '../../hooks/useDisabledReason';
import {useOnlineWrite} from '../../hooks/useOnlineWrite';
import {usePrintAfterSave} from '../../hooks/usePrinting';
import {useAppServices, useBusinessServices} from '../../hooks/useServices';
import {useTextField} from '../../hooks/useTextField';
import {formatYuan} from '../../ledger/money';
import type {BuyerAccount} from '../../types/ledger';
import {UnansweredWriteGate} from '../common/UnansweredWriteGate';
import {
  CASH_OR_TRANSFER,
  MethodControl,
  type CashOrTransfer,
} from './MethodControl';
import {PaymentSheet} from './PaymentSheet';
import {useAmountField} from './useAmountField';

interface DepositRefundSheetProps {
  buyer: BuyerAccount;
  onClose(): void;
}

export function DepositRefundSheet({
  buyer,
  onClose,
}: DepositRefundSheetProps): JSX.Element {
  const {t} = useTranslation();
  const {deviceId} = useAppServices();
  const printAfterSave = usePrintAfterSave();
  const disabledReason = useDisabledReason('owner', 'connection');
  const {unansweredWrites} = useBusinessServices();
  const [clientId] = useState(() => unansweredWrites.getClientId(buyer.id));
  const [method, setMethod] = useState<CashOrTransfer>('cash');
  const [balanceAtSubmit, setBalanceAtSubmit] = useState(buyer.depositBalance);
  const note = useTextField('', {maxLength: MAX_NOTE_LENGTH});
  const write = useOnlineWrite({
    movesMoney: true,
    trackedWrite: {subject: buyer.id, rowType: 'record', rowId: clientId},
    send: (api, amount: number) =>
      api.createDepositRefund({
        body: {
          clientId,
          deviceId,
          buyerId: buyer.id,
          amount,
          method,
          note: note.value || null,
        },
      }),
    onSuccess(record) {
      showToast(
        t('payments.refund.saved', {amount: formatYuan(record.amount)}),
      );
      printAfterSave(record);
      onClose();
    },
  });
  // A pull can bring in this refund before its response, which must not block Retry.
  const balance = write.isLocked ? balanceAtSubmit : buyer.depositBalance;
  const amount = useAmountField(0, fen =>
    fen > balance
      ? t('payments.refund.overBalance', {limit: formatYuan(balance)})
      : undefined,
  );
  return (
    <UnansweredWriteGate subject={buyer.id} onClose={onClose}>
      <PaymentSheet
        title={t('payments.refund.title')}
        buyer={buyer}
        balanceBefore={{
          label: t('payments.deposit.balanceBefore'),
          fen: balance,
          color: 'success',
        }}
        balanceAfter={{
          label: t('payments.refund.balanceAfter'),
          fen: Math.max(0, balance - amount.value),
        }}
        amountLabel={t('terms.amount')}
        amount={amount}
        onAllPress={() => amount.setValue(balance)}
        methodControl={
          <MethodControl
            methods={CASH_OR_TRANSFER}
            value={method}
            onChange={setMethod}
          />
        }
        note={note}
        hasPrintToggle
        error={write.errorMessage ?? disabledReason}
        isLocked={write.isLocked}
        confirmButton={{
          label: t(
            write.isOutcomeUnknown ? 'common.retry' : 'payments.refund.confirm',
          ),
          isLoading: write.isPending,
          disabled: disabledReason !== undefined && !write.isLocked,
        }}
        onConfirm={() => {
          setBalanceAtSubmit(balance);
          write.submit(amount.value);
        }}
        onClose={onClose}
      />
    </UnansweredWriteGate>
  );
}
