import type {JSX} from 'react';
import type {ReviewOperation} from '../../ledger/reviewItems';
import {DepositSheet} from '../payments/DepositSheet';
import {RepaySheet} from '../payments/RepaySheet';
import {AcceptNameDialog} from './AcceptNameDialog';

/** A sale is accepted on its own screen. */
export type AcceptFormOperation = Exclude<ReviewOperation, {type: 'sale'}>;

interface AcceptFormProps {
  operation: AcceptFormOperation;
  onClose(): void;
}

export function AcceptForm({operation, onClose}: AcceptFormProps): JSX.Element {
  const {type, request} = operation;
  const review = {kind: 'review', reviewItemId: request.clientId} as const;
  switch (type) {
    case 'repayment':
      return (
        <RepaySheet
          buyerId={request.buyerId}
          correction={{...review, request}}
          onClose={onClose}
        />
      );
    case 'deposit':
      return (
        <DepositSheet
          buyerId={request.buyerId}
          correction={{...review, request}}
          onClose={onClose}
        />
      );
    default:
      return <AcceptNameDialog operation={operation} onClose={onClose} />;
  }
}
