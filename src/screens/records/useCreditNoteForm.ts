import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {PaymentMethod, Sale, Truckload} from '../../api/generated';
import {showToast} from '../../components/Toast';
import {MAX_NOTE_LENGTH} from '../../constants/limits';
import {useLedger} from '../../hooks/useLedger';
import {useOnlineWrite, type OnlineWrite} from '../../hooks/useOnlineWrite';
import {usePrintAfterSave} from '../../hooks/usePrinting';
import {useAppServices, useBusinessServices} from '../../hooks/useServices';
import {useTextField, type TextFieldState} from '../../hooks/useTextField';
import {
  calculateCreditExcess,
  getMaxCreditAmount,
} from '../../ledger/creditNotes';
import {formatYuan} from '../../ledger/money';
import {useAmountField, type AmountField} from '../payments/useAmountField';

interface CreditNoteForm {
  amount: AmountField;
  maxAmount: number;
  excessAmount: number;
  outstandingAfter: number;
  /** False if even `maxAmount` leaves no excess, so that `method` has no effect. */
  hasMethod: boolean;
  method: PaymentMethod;
  setMethod(method: PaymentMethod): void;
  reason: TextFieldState;
  /** The sale's truckload while it is open. */
  truckload: Truckload | undefined;
  isDeducted: boolean;
  setIsDeducted(isDeducted: boolean): void;
  write: OnlineWrite<number>;
  submit(): void;
}

export function useCreditNoteForm(
  currentSale: Sale,
  onSaved: () => void,
): CreditNoteForm {
  const {t} = useTranslation();
  const {deviceId} = useAppServices();
  const printAfterSave = usePrintAfterSave();
  const {id: saleId, buyerId, truckloadId} = currentSale;
  const truckload = useLedger(view =>
    truckloadId ? view.openTruckloads.get(truckloadId) : undefined,
  );
  const {unansweredWrites} = useBusinessServices();
  const [clientId] = useState(() => unansweredWrites.getClientId(saleId));
  const [method, setMethod] = useState<PaymentMethod>(
    buyerId ? 'deposit' : 'cash',
  );
  const [isDeducted, setIsDeducted] = useState(false);
  const [submittedSale, setSubmittedSale] = useState(currentSale);
  const reason = useTextField('', {
    maxLength: MAX_NOTE_LENGTH,
    isRequired: true,
  });
  const write = useOnlineWrite({
    movesMoney: true,
    trackedWrite: {subject: saleId, rowType: 'record', rowId: clientId},
    send: (api, amount: number) =>
      api.createCreditNote({
        body: {
          clientId,
          deviceId,
          saleId,
          amount,
          method,
          reason: reason.value,
          deductFromTruckload: isDeducted && truckload !== undefined,
        },
      }),
    onSuccess(record) {
      showToast(
        t('records.creditNote.saved', {amount: formatYuan(record.amount)}),
      );
      printAfterSave(record);
      onSaved();
    },
  });

  // A pull can apply this credit note to the sale before its response, which must not block Retry.
  const sale = write.isLocked ? submittedSale : currentSale;
  const maxAmount = getMaxCreditAmount(sale);
  const amount = useAmountField(0, fen =>
    fen > maxAmount
      ? t('records.creditNote.overMax', {limit: formatYuan(maxAmount)})
      : undefined,
  );
  return {
    amount,
    maxAmount,
    excessAmount: calculateCreditExcess(sale, amount.value),
    outstandingAfter: Math.max(0, sale.outstanding - amount.value),
    hasMethod: calculateCreditExcess(sale, maxAmount) > 0,
    method,
    setMethod,
    reason,
    truckload,
    isDeducted,
    setIsDeducted,
    write,
    submit() {
      if ([amount.validate(), reason.validate()].every(Boolean)) {
        setSubmittedSale(sale);
        write.submit(amount.value);
      }
    },
  };
}
