import {useState, type JSX} from 'react';
import {useTranslation} from 'react-i18next';
import type {PaymentMethod} from '../../api/generated';
import {Dialog} from '../../components/Dialog';
import {formatYuan} from '../../ledger/money';
import {
  getRepaymentLimit,
  previewRepayment,
  type RepaymentPreview,
} from '../../ledger/repaymentPreview';
import {CorrectionDialog} from '../records/CorrectionDialog';
import {AllocationPreview} from './AllocationPreview';
import {MethodControl} from './MethodControl';
import {PaymentSheet} from './PaymentSheet';
import {RoundOffRow} from './RoundOffRow';
import {useAmountField} from './useAmountField';
import {usePaymentForm, type PaymentFormProps} from './usePaymentForm';

const METHODS: PaymentMethod[] = ['cash', 'transfer', 'deposit'];

export function RepaySheet(props: PaymentFormProps<'repayment'>): JSX.Element {
  const {t} = useTranslation();
  const form = usePaymentForm('repayment', props);
  const {balances} = form;
  const request = props.correction?.request;
  const [method, setMethod] = useState(request?.method ?? 'cash');
  const [roundOffChoice, setRoundOffChoice] = useState<boolean>();
  const [isConfirmingExcess, setIsConfirmingExcess] = useState(false);
  const limit = getRepaymentLimit(balances, method);
  const isOriginalBuyer = form.requestFields.buyerId === request?.buyerId;

  function previewAmount(received: number): RepaymentPreview {
    const isOriginalPayment = isOriginalBuyer && received === request.received;
    const approvedWriteOff = isOriginalPayment ? request.maxWriteOff : 0;
    return previewRepayment(balances, {
      received,
      method,
      // A correction of the amount or the buyer forgives nothing until the user turns round-off on.
      isRoundOffOn: roundOffChoice ?? Boolean(approvedWriteOff),
      approvedWriteOff,
    });
  }

  function getAmountError(received: number): string | undefined {
    if (received > limit) {
      return t('payments.repayment.overDeposit', {limit: formatYuan(limit)});
    }
    return previewAmount(received).depositAfter < 0
      ? t('errors.api.negative_deposit_balance')
      : undefined;
  }

  const amount = useAmountField(
    Math.min(request?.received ?? 0, limit),
    getAmountError,
  );
  const preview = previewAmount(amount.value);
  const excessMessage =
    preview.excessAmount > 0
      ? t('payments.excess.message', {
          received: formatYuan(amount.value),
          debt: formatYuan(balances.debtBalance),
          excess: formatYuan(preview.excessAmount),
        })
      : undefined;

  function changeMethod(nextMethod: PaymentMethod): void {
    const nextLimit = getRepaymentLimit(balances, nextMethod);
    setMethod(nextMethod);
    // With no deposit to use, the typed amount stays and its error says why.
    if (nextLimit > 0 && amount.value > nextLimit) {
      amount.setValue(nextLimit);
    }
  }

  function submitRepayment(): void {
    setIsConfirmingExcess(false);
    form.submit({
      type: 'repayment',
      request: {
        ...form.requestFields,
        received: amount.value,
        method,
        maxWriteOff: preview.writeOff,
      },
    });
  }

  function handleConfirm(): void {
    // A correction has its own confirmation, which states the excess.
    if (preview.excessAmount > 0 && !props.correction) {
      setIsConfirmingExcess(true);
    } else {
      submitRepayment();
    }
  }

  return (
    <>
      <PaymentSheet
        {...form.sheetProps}
        title={t('payments.repayment.title')}
        balanceBefore={{
          label: t('payments.repayment.debtBefore'),
          fen: balances.debtBalance,
          color: 'danger',
        }}
        balanceAfter={{
          label: t('payments.repayment.debtAfter'),
          fen: preview.debtAfter,
        }}
        amountLabel={
          method === 'deposit'
            ? t('payments.repayment.fromDeposit', {
                balance: formatYuan(balances.depositBalance),
              })
            : t('payments.repayment.received')
        }
        amount={amount}
        onAllPress={() =>
          amount.setValue(Math.min(balances.debtBalance, limit))
        }
        methodControl={
          <MethodControl
            methods={METHODS}
            value={method}
            onChange={changeMethod}
          />
        }
        confirmButton={{label: t('payments.repayment.confirm')}}
        onConfirm={handleConfirm}>
        <AllocationPreview
          openSales={balances.openSales}
          allocations={preview.allocations}
        />
        <RoundOffRow preview={preview} onChange={setRoundOffChoice} />
      </PaymentSheet>
      {isConfirmingExcess && (
        <Dialog
          title={t('payments.excess.title')}
          message={excessMessage}
          actions={[
            {
              label: t('payments.excess.confirm'),
              variant: 'commit',
              onPress: submitRepayment,
            },
          ]}
          onClose={() => setIsConfirmingExcess(false)}
        />
      )}
      {form.correctionDialogProps && (
        <CorrectionDialog
          {...form.correctionDialogProps}
          notice={excessMessage}
        />
      )}
    </>
  );
}
