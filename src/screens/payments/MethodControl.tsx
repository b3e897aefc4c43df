import type {JSX} from 'react';
import {useTranslation} from 'react-i18next';
import type {PaymentMethod} from '../../api/generated';
import {SegmentedControl} from '../../components/SegmentedControl';

export const CASH_OR_TRANSFER = ['cash', 'transfer'] as const;

export type CashOrTransfer = (typeof CASH_OR_TRANSFER)[number];

interface MethodControlProps<Method> {
  methods: readonly Method[];
  value: Method;
  onChange(method: NoInfer<Method>): void;
}

export function MethodControl<Method extends PaymentMethod>({
  methods,
  value,
  onChange,
}: MethodControlProps<Method>): JSX.Element {
  const {t} = useTranslation();

  function getLabel(method: PaymentMethod): string {
    return t(`terms.method.${method}`);
  }

  return (
    <SegmentedControl
      label={t('payments.method')}
      segments={methods.map(method => ({
        value: method,
        label: getLabel(method),
      }))}
      value={value}
      onChange={onChange}
    />
  );
}
