import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {SettlementLine} from '../../api/generated';
import {MAX_NAME_LENGTH} from '../../constants/limits';
import {useTextField, type TextFieldState} from '../../hooks/useTextField';
import {
  isCostLabel,
  isStandardLabel,
  type StandardLabel,
} from '../../ledger/settlementLines';
import {useAmountField, type AmountField} from '../payments/useAmountField';

export type Sign = -1 | 1;

export interface SettlementLineForm {
  values: Pick<SettlementLine, 'label' | 'amount'>;
  isDirty: boolean;
  selectLabel(label: StandardLabel): void;
  /** Takes precedence over the selected label, unless it is empty. */
  typedLabel: TextFieldState;
  sign: Sign;
  setSign(sign: Sign): void;
  keypadProps: AmountField['keypadProps'];
  validate(): boolean;
}

export function useSettlementLineForm(
  line?: SettlementLine,
): SettlementLineForm {
  const {t} = useTranslation();
  const initial = line ?? {label: '', amount: 0};
  const [selectedLabel, setSelectedLabel] = useState(
    isStandardLabel(initial.label) ? initial.label : '',
  );
  const typedLabel = useTextField(
    isStandardLabel(initial.label) ? '' : initial.label,
    {
      maxLength: MAX_NAME_LENGTH,
      getError: text =>
        text || selectedLabel ? undefined : t('truckloads.line.labelRequired'),
    },
  );
  const [sign, setSign] = useState<Sign>(initial.amount > 0 ? 1 : -1);
  const magnitude = useAmountField(Math.abs(initial.amount), () => undefined);
  const values = {
    label: typedLabel.value || selectedLabel,
    amount: sign * magnitude.value,
  };
  return {
    values,
    isDirty: values.label !== initial.label || values.amount !== initial.amount,
    selectLabel(label) {
      setSelectedLabel(label);
      typedLabel.inputProps.onChangeText('');
      if (isCostLabel(label)) {
        setSign(-1);
      }
    },
    typedLabel,
    sign,
    setSign,
    keypadProps: {
      ...magnitude.keypadProps,
      error: magnitude.keypadProps.error && t('truckloads.line.zeroAmount'),
    },
    validate: () =>
      [typedLabel.validate(), magnitude.validate()].every(Boolean),
  };
}
