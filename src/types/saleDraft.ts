import type {Weighing} from '../api/generated';

/** Numbers stay as typed, so that "4." survives until its next digit. */
export interface DraftLine {
  id: string;
  product: string;
  unit: string;
  quantityText: string;
  priceText: string;
  weighing: Weighing | null;
}

export type DraftMethod = 'credit' | 'cash' | 'transfer';

/** A sale that is being entered. */
export interface SaleDraft {
  clientId: string;
  /** Null is a walk-in buyer; undefined until a buyer is chosen. */
  buyerId?: string | null;
  truckloadId: string | null;
  lines: DraftLine[];
  /** The lump total or the override. If empty, the total is the sum of the lines. */
  totalText: string;
  method: DraftMethod;
  /** What the buyer hands over. If null, it follows the amount due. */
  tenderedText: string | null;
  usesDeposit: boolean;
  /** Keeps a correction from using more deposit than its original did. */
  maxDepositUsed: number | null;
  note: string;
}

export interface SaleDrafts {
  draft: SaleDraft;
  /** Held sales, oldest first. */
  suspendedDrafts: readonly SaleDraft[];
}

export type LineField = 'quantity' | 'price';

/** The field that the keypad types into. */
export type DraftFocus =
  | {field: LineField; lineId: string}
  | {field: 'total' | 'tendered'; lineId?: undefined};

export type DraftErrorCode =
  | 'buyer_required'
  | 'line_required'
  | 'too_many_lines'
  | 'quantity_required'
  | 'price_required'
  | 'line_too_large'
  | 'total_required'
  | 'total_too_large'
  | 'walk_in_unpaid'
  | 'truckload_closed';

export interface DraftError {
  code: DraftErrorCode;
  /** The field that must change, if there is one. */
  focus?: DraftFocus;
}
