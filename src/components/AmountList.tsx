import type {JSX} from 'react';
import type {ColorName} from '../constants/colors';
import {Amount} from './Amount';
import {DetailRow} from './DetailRow';

export interface AmountRow {
  label: string;
  fen: number;
  /** Applies unless `fen` is 0. */
  color?: ColorName;
}

/** Labelled amounts, spaced by their parent. */
export function AmountList({rows}: {rows: AmountRow[]}): JSX.Element {
  return (
    <>
      {rows.map(({label, fen, color}) => (
        <DetailRow key={label} label={label}>
          <Amount fen={fen} color={fen === 0 ? 'text' : color} />
        </DetailRow>
      ))}
    </>
  );
}
