import type {Truckload} from '../api/generated';

/** These labels are stored as keys, so that each device shows them in its own language. */
export const STANDARD_LABELS = [
  'freight',
  'unloading',
  'commission',
  'loss',
  'adjustment',
  'advance',
] as const;

export type StandardLabel = (typeof STANDARD_LABELS)[number];

export function isStandardLabel(label: string): label is StandardLabel {
  return STANDARD_LABELS.some(standardLabel => standardLabel === label);
}

/** The amount of a cost defaults to negative. */
export function isCostLabel(label: StandardLabel): boolean {
  return label !== 'adjustment';
}

/** Returns the sum of the settlement lines and the calculated commission. */
export function calculateLinesTotal(truckload: Truckload): number {
  return truckload.netAmount - truckload.salesTotal;
}
