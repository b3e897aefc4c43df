import {formatScaledDecimal, parseScaledDecimal} from './decimal';

const MAX_BASIS_POINTS = 10_000;

/** Parses a percentage such as "6.5" to basis points. Returns null unless it is 0 to 100. */
export function parsePercent(text: string): number | null {
  // NFKC converts the full-width characters of a Chinese keyboard.
  const digits = text.normalize('NFKC').replace(/%$/, '');
  const basisPoints = parseScaledDecimal(digits, 2);
  return basisPoints !== null && basisPoints <= MAX_BASIS_POINTS
    ? basisPoints
    : null;
}

/** Formats basis points without the percent sign: 650 is "6.5". Null is empty text. */
export function formatPercent(basisPoints: number | null): string {
  return basisPoints === null ? '' : formatScaledDecimal(basisPoints, 2);
}
