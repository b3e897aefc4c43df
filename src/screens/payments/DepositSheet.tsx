import {useState, type JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {formatYuan} from '../../ledger/money';
import {CorrectionDialog} from '../records/CorrectionDialog';
import {CASH_OR_TRANSFER, MethodControl} from './MethodControl';
import {PaymentSheet} from './PaymentSheet';
import {useAmountField} from './useAmountField';
import {usePaymentForm, type PaymentFormProps} from './usePaymentForm';

export function DepositSheet(props: PaymentFormProps<'deposit'>): JSX.Element {
  const {t} = useTranslation();
  const form = usePaymentForm('deposit', props);
  const {depositBalance} = form.balances;
  const {correction} = props;
  const isOpening = correction?.kind === 'edit' && correction.record.isOpening;
  const [method, setMethod] = useState(correction?.request.method ?? 'cash');
  // depositBalance is negative while a deposit that has been spent is being edited.
  const amount = useAmountField(correction?.request.amount ?? 0, fen =>
    depositBalance + fen < 0
      ? t('payments.deposit.belowSpent', {spent: formatYuan(-depositBalance)})
      : undefined,
  );
  return (
    <>
      <PaymentSheet
        {...form.sheetProps}
        title={t(isOpening ? 'terms.openingDeposit' : 'payments.deposit.title')}
        balanceBefore={{
          label: t('payments.deposit.balanceBefore'),
          fen: depositBalance,
          color: 'success',
        }}
        balanceAfter={{
          label: t('payments.deposit.balanceAfter'),
          fen: depositBalance + amount.value,
        }}
        amountLabel={t('terms.amount')}
        amount={amount}
        methodControl={
          !isOpening && (
            <MethodControl
              methods={CASH_OR_TRANSFER}
              value={method}
              onChange={setMethod}
            />
          )
        }
        confirmButton={{label: t('payments.deposit.confirm')}}
        onConfirm={() =>
          form.submit({
            type: 'deposit',
            request: {...form.requestFields, amount: amount.value, method},
          })
        }
      />
      {form.correctionDialogProps && (
        <CorrectionDialog {...form.correctionDialogProps} />
      )}
    </>
  );
}
