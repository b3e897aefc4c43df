import {parseScaledDecimal} from './decimal';

const MINUS_SIGN = '−';

/** Parses yuan text such as "12.5" to fen. Returns null if `text` is not an amount. */
export function parseMoney(text: string): number | null {
  return parseScaledDecimal(text, 2);
}

/** Formats non-negative fen as text that `parseMoney` reads: 123450 is "1234.50". */
export function formatMoneyInput(fen: number): string {
  const digits = String(fen).padStart(3, '0');
  return `${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

function groupThousands(text: string): string {
  return text.replace(/\B(?=(\d{3})+(\.|$))/g, ',');
}

/** Formats yuan text that is still being typed: "3200." is "¥3,200.". */
export function formatTypedYuan(text: string): string {
  return `¥${groupThousands(text)}`;
}

function formatWithSymbol(fen: number, symbol: string): string {
  const grouped = groupThousands(formatMoneyInput(Math.abs(fen)));
  return `${fen < 0 ? MINUS_SIGN : ''}${symbol}${grouped}`;
}

/** Formats fen for a table column: -123450 is "−1,234.50". */
export function formatMoney(fen: number): string {
  return formatWithSymbol(fen, '');
}

/** Formats fen with the currency symbol: -123450 is "−¥1,234.50". */
export function formatYuan(fen: number): string {
  return formatWithSymbol(fen, '¥');
}

/** Formats a change of a balance: 5000 is "+50.00". */
export function formatSignedMoney(fen: number): string {
  return `${fen > 0 ? '+' : ''}${formatMoney(fen)}`;
}
