import type {Sale} from '../api/generated';

export function getMaxCreditAmount(
  sale: Pick<Sale, 'total' | 'writeOff' | 'creditedAmount'>,
): number {
  return sale.total - sale.writeOff - sale.creditedAmount;
}

/** Returns the part of a credit note that goes to the deposit or is paid out. */
export function calculateCreditExcess(
  sale: Pick<Sale, 'outstanding'>,
  amount: number,
): number {
  return Math.max(0, amount - sale.outstanding);
}
