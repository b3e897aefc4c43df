import type {Weighing} from '../api/generated';
import {sumBy} from '../utils/sumBy';
import {formatScaledDecimal, parseScaledDecimal} from './decimal';

/** Parses quantity text to thousandths. Empty or invalid text is 0. */
export function parseQuantity(text: string): number {
  return parseScaledDecimal(text, 3) ?? 0;
}

export function formatQuantity(thousandths: number): string {
  return formatScaledDecimal(thousandths, 3);
}

/** Drops redundant zeros and points: "02.50" is "2.5". */
export function normalizeQuantity(text: string): string {
  return formatQuantity(parseQuantity(text));
}

/** Weights in thousandths. `net` is negative if the tare exceeds the gross weight. */
interface Weights {
  gross: number;
  tare: number;
  net: number;
}

export function calculateWeights(weighing: Weighing): Weights {
  const gross = sumBy(weighing.grossWeights, parseQuantity);
  const tare = weighing.packageCount * parseQuantity(weighing.tarePerPackage);
  return {gross, tare, net: gross - tare};
}
