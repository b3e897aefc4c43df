/**
 * Parses unsigned decimal text to an integer scaled by 10^`scale`, without floating point.
 * Returns null for any other text, or for more than `scale` decimals.
 */
export function parseScaledDecimal(text: string, scale: number): number | null {
  const [, whole = '', fraction = ''] = /^(\d*)(?:\.(\d*))?$/.exec(text) ?? [];
  if (whole + fraction === '' || fraction.length > scale) {
    return null;
  }
  return Number(whole + fraction.padEnd(scale, '0'));
}

/** Formats a non-negative scaled integer without trailing zeros: (1250, 3) is "1.25". */
export function formatScaledDecimal(value: number, scale: number): string {
  const digits = String(value).padStart(scale + 1, '0');
  const whole = digits.slice(0, -scale);
  const fraction = digits.slice(-scale).replace(/0+$/, '');
  return fraction ? `${whole}.${fraction}` : whole;
}
