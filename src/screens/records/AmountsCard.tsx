import type {JSX} from 'react';
import {Amount} from '../../components/Amount';
import {Card} from '../../components/Card';
import {DetailRow} from '../../components/DetailRow';
import type {AmountRow} from './amountRows';

interface AmountsCardProps {
  title?: string;
  rows: AmountRow[];
}

export function AmountsCard({title, rows}: AmountsCardProps): JSX.Element {
  return (
    <Card title={title} isPadded>
      {rows.map(({label, fen, color}) => (
        <DetailRow key={label} label={label}>
          <Amount fen={fen} color={fen === 0 ? 'text' : color} />
        </DetailRow>
      ))}
    </Card>
  );
}
