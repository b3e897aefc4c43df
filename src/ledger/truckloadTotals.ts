import type {Truckload} from '../api/generated';
import {sumBy} from '../utils/sumBy';

/** Returns the commission on `baseAmount` as a settlement amount (at most 0), rounded half-up. */
export function calculateCommission(
  baseAmount: number,
  basisPoints: number,
): number {
  // Subtracting from 0 avoids the value -0.
  return 0 - Math.floor((baseAmount * basisPoints + 5_000) / 10_000);
}

export function recalculateTruckload(
  truckload: Omit<Truckload, 'commissionAmount' | 'netAmount'>,
): Truckload {
  const {lines, salesTotal} = truckload;
  const creditNoteLines = lines.filter(line => line.creditNoteId !== null);
  const commissionAmount = calculateCommission(
    salesTotal + sumBy(creditNoteLines, line => line.amount),
    truckload.commissionBasisPoints ?? 0,
  );
  const netAmount =
    salesTotal + sumBy(lines, line => line.amount) + commissionAmount;
  return {...truckload, commissionAmount, netAmount};
}
