import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {AmountKeypadProps} from '../../components/AmountKeypad';
import {MAX_AMOUNT} from '../../constants/limits';
import {useKeypadField} from '../../hooks/useKeypadField';
import {formatMoneyInput, parseMoney} from '../../ledger/money';
import {NUMBER_PATTERNS} from '../../utils/keypadInput';

export interface AmountField {
  /** In fen; 0 while the field is empty. */
  value: number;
  isDirty: boolean;
  setValue(fen: number): void;
  keypadProps: Pick<AmountKeypadProps, 'text' | 'error' | 'onKeyPress'>;
  validate(): boolean;
}

function formatFieldText(fen: number): string {
  return fen > 0 ? formatMoneyInput(Math.min(fen, MAX_AMOUNT)) : '';
}

/** A required amount. An empty field's error waits for `validate`; that of `getError` shows at once. */
export function useAmountField(
  initialValue: number,
  getError: (fen: number) => string | undefined,
): AmountField {
  const {t} = useTranslation();
  const {text, isDirty, pressKey, selectText} = useKeypadField(
    formatFieldText(initialValue),
    NUMBER_PATTERNS.money,
  );
  const [isValidated, setIsValidated] = useState(false);
  const value = parseMoney(text) ?? 0;
  const error = value > 0 ? getError(value) : t('errors.amountRequired');
  return {
    value,
    isDirty,
    setValue: fen => selectText(formatFieldText(fen)),
    keypadProps: {
      text,
      error: value > 0 || isValidated ? error : undefined,
      onKeyPress: pressKey,
    },
    validate() {
      setIsValidated(true);
      return error === undefined;
    },
  };
}
