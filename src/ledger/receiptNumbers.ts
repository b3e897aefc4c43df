import type {ReceiptNumbers} from '../types/ledger';

/** Compares as the server does: any case or width, with an optional "No." or "#" prefix. */
export function filterByReceiptNo<Item extends ReceiptNumbers>(
  items: readonly Item[],
  text: string,
): Item[] {
  const number = text
    .normalize('NFKC')
    .trim()
    .toUpperCase()
    .replace(/^(NO[.:]?|#)\s*/, '');
  return /^\d+$/.test(number)
    ? items.filter(item => item.receiptNo === Number(number))
    : items.filter(item => item.provisionalNo?.toUpperCase() === number);
}
