import {useNavigation} from '@react-navigation/native';
import type {JSX} from 'react';
import type {Deposit, Repayment} from '../../api/generated';
import type {SectionNavigation} from '../../navigation/types';
import {DepositSheet} from '../payments/DepositSheet';
import {RepaySheet} from '../payments/RepaySheet';

interface PaymentEditSheetProps {
  record: Repayment | Deposit;
  onClose(): void;
}

/** The normal form of `record`, prefilled. Saving shows the replacement. */
export function PaymentEditSheet({
  record,
  onClose,
}: PaymentEditSheetProps): JSX.Element {
  const navigation = useNavigation<SectionNavigation>();
  const {clientId, buyerId, note} = record;
  const sheetProps = {
    buyerId,
    onSaved: (recordId: string) => navigation.setParams({recordId}),
    onClose,
  };
  if (record.type === 'repayment') {
    const {received, method, writeOff} = record;
    const request = {
      clientId,
      buyerId,
      note,
      received,
      method,
      maxWriteOff: writeOff,
    };
    return (
      <RepaySheet
        {...sheetProps}
        correction={{kind: 'edit', record, request}}
      />
    );
  }
  // An opening deposit has no method, and the server ignores that of its replacement.
  const request = {
    clientId,
    buyerId,
    note,
    amount: record.amount,
    method: record.method ?? 'cash',
  };
  return (
    <DepositSheet
      {...sheetProps}
      correction={{kind: 'edit', record, request}}
    />
  );
}
