import type {JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../components/Notice';
import {formatYuan} from '../../ledger/money';

/** A positive `fen` goes to the buyer, a negative one comes back. */
export function CashReturnNotice({fen}: {fen: number}): JSX.Element | null {
  const {t} = useTranslation();
  if (fen === 0) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon="cash-refund"
      message={t(
        fen > 0 ? 'records.effect.handBack' : 'records.effect.takeBack',
        {amount: formatYuan(Math.abs(fen))},
      )}
    />
  );
}
