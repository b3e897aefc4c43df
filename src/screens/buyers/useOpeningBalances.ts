import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {BuyerCreate} from '../../api/generated';
import {MAX_AMOUNT} from '../../constants/limits';
import {
  useTextField,
  validateFields,
  type TextFieldState,
} from '../../hooks/useTextField';
import {useToday} from '../../hooks/useToday';
import {parseMoney} from '../../ledger/money';

export interface OpeningBalances {
  isOn: boolean;
  setIsOn(isOn: boolean): void;
  debt: TextFieldState;
  deposit: TextFieldState;
  debtDate: string;
  setDebtDate(date: string): void;
  /** Undefined if there is no balance to record. */
  requestFields:
    | Pick<BuyerCreate, 'openingDebt' | 'openingDebtOn' | 'openingDeposit'>
    | undefined;
  validate(): boolean;
}

/** Empty text is 0. NFKC converts the full-width digits of a Chinese keyboard. */
function parseOptionalAmount(text: string): number | null {
  return text === '' ? 0 : parseMoney(text.normalize('NFKC'));
}

export function useOpeningBalances(): OpeningBalances {
  const {t} = useTranslation();
  const [isOn, setIsOn] = useState(false);
  const [debtDate, setDebtDate] = useState(useToday());
  const amountRules = {
    maxLength: Infinity,
    getError(text: string): string | undefined {
      const fen = parseOptionalAmount(text);
      if (fen === null) {
        return t('buyers.form.invalidAmount');
      }
      return fen > MAX_AMOUNT ? t('errors.amountTooLarge') : undefined;
    },
  };
  const debt = useTextField('', amountRules);
  const deposit = useTextField('', amountRules);
  const openingDebt = parseOptionalAmount(debt.value) ?? 0;
  const openingDeposit = parseOptionalAmount(deposit.value) ?? 0;
  return {
    isOn,
    setIsOn,
    debt,
    deposit,
    debtDate,
    setDebtDate,
    requestFields:
      isOn && openingDebt + openingDeposit > 0
        ? {openingDebt, openingDebtOn: debtDate, openingDeposit}
        : undefined,
    validate: () => !isOn || validateFields(debt, deposit),
  };
}
