import {useMemo, useState, type ComponentProps} from 'react';
import {useTranslation} from 'react-i18next';
import {showToast} from '../../components/Toast';
import {MAX_NOTE_LENGTH} from '../../constants/limits';
import {useBuyer} from '../../hooks/useLedger';
import {usePrintAfterSave} from '../../hooks/usePrinting';
import {useSaveOnce} from '../../hooks/useSaveOnce';
import {useBusinessServices} from '../../hooks/useServices';
import {useTextField} from '../../hooks/useTextField';
import {getBuyerBeforeCorrection} from '../../ledger/corrections';
import {formatYuan} from '../../ledger/money';
import {ZERO_BALANCES, type BuyerBalances} from '../../ledger/repaymentPreview';
import type {Correction} from '../../types/corrections';
import type {RecordInput} from '../../types/queue';
import {generateClientId} from '../../utils/ids';
import {getRecordAmount} from '../../utils/recordText';
import type {CorrectionDialog} from '../records/CorrectionDialog';
import type {PaymentSheetProps} from './PaymentSheet';

type PaymentType = 'repayment' | 'deposit';

export interface PaymentFormProps<Type extends PaymentType> {
  /** With `correction`, this device may not know the buyer. */
  buyerId: string;
  correction?: Correction<Type>;
  /** Called after `onClose`. */
  onSaved?(recordId: string): void;
  onClose(): void;
}

interface PaymentForm {
  balances: BuyerBalances;
  requestFields: {clientId: string; buyerId: string; note: string | null};
  /** Queues `input`, or asks to confirm it if it is a correction. */
  submit(input: RecordInput): void;
  sheetProps: Pick<
    PaymentSheetProps,
    'buyer' | 'note' | 'hasPrintToggle' | 'error' | 'onBuyerChange' | 'onClose'
  >;
  /** Set while a correction waits for its confirmation. */
  correctionDialogProps: ComponentProps<typeof CorrectionDialog> | undefined;
}

/** The buyer, note and saving of the Repay and Deposit sheets. */
export function usePaymentForm(
  type: PaymentType,
  {
    buyerId,
    correction,
    onSaved,
    onClose,
  }: PaymentFormProps<'repayment'> | PaymentFormProps<'deposit'>,
): PaymentForm {
  const {t} = useTranslation();
  const {queue} = useBusinessServices();
  const printAfterSave = usePrintAfterSave();
  const queuedSave = useSaveOnce();
  const [clientId] = useState(generateClientId);
  const [selectedBuyerId, setSelectedBuyerId] = useState(buyerId);
  const [correctedInput, setCorrectedInput] = useState<RecordInput>();
  const note = useTextField(correction?.request.note ?? '', {
    maxLength: MAX_NOTE_LENGTH,
  });
  const buyer = useBuyer(selectedBuyerId);
  const balances = useMemo(
    () => (buyer ? getBuyerBeforeCorrection(buyer, correction) : ZERO_BALANCES),
    [buyer, correction],
  );

  function handleSaved(recordId: string): void {
    onClose();
    onSaved?.(recordId);
  }

  function queueRecord(input: RecordInput): void {
    queuedSave.run(async () => {
      const record = await queue.saveRecord(input);
      showToast(
        t(`payments.${type}.saved`, {
          amount: formatYuan(getRecordAmount(record)),
        }),
      );
      printAfterSave(record);
      handleSaved(record.id);
    });
  }

  return {
    balances,
    requestFields: {
      clientId,
      buyerId: buyer?.id ?? selectedBuyerId,
      note: note.value || null,
    },
    submit: correction ? setCorrectedInput : queueRecord,
    sheetProps: {
      buyer,
      note,
      hasPrintToggle: !correction,
      error: queuedSave.errorMessage,
      onBuyerChange: correction && setSelectedBuyerId,
      onClose,
    },
    correctionDialogProps: correction &&
      correctedInput && {
        correction,
        input: correctedInput,
        onSaved: handleSaved,
        onClose: () => setCorrectedInput(undefined),
      },
  };
}
