import type {
  Allocation,
  Business,
  Buyer,
  CreditNote,
  Deposit,
  DepositRefund,
  Member,
  ProductPrice,
  Repayment,
  ReviewItem,
  Sale,
  Truckload,
} from '../api/generated';

export type LedgerRecord =
  Sale | Repayment | Deposit | CreditNote | DepositRefund;

/** `receiptNo` is null until the server has the record. */
export interface ReceiptNumbers {
  receiptNo: number | null;
  provisionalNo: string | null;
}

export type DisplaySale = Omit<Sale, 'receiptNo'> & ReceiptNumbers;

export type DisplayDeposit = Omit<Deposit, 'receiptNo'> & ReceiptNumbers;

export interface DisplayAllocation extends Omit<Allocation, 'saleReceiptNo'> {
  saleReceiptNo: number | null;
  saleProvisionalNo?: string | null;
}

export type DisplayRepayment = Omit<Repayment, 'receiptNo' | 'allocations'> &
  ReceiptNumbers & {allocations: DisplayAllocation[]};

/** A record from the server, or one calculated from a queue entry. */
export type DisplayRecord =
  DisplaySale | DisplayRepayment | DisplayDeposit | CreditNote | DepositRefund;

/** The fields of an open sale that the device caches. */
export interface OpenSale extends ReceiptNumbers {
  id: string;
  createdAt: string;
  total: number;
  outstanding: number;
  isOpening: boolean;
  /** The products of the first lines; `lineCount` counts all lines. */
  productNames: string[];
  lineCount: number;
}

export interface BuyerAccount extends Buyer {
  /** In allocation order, oldest first. */
  openSales: OpenSale[];
}

/** The rows of one business that are usable offline. */
export interface LedgerRows {
  business: Business;
  /** Includes invited and removed members. */
  members: ReadonlyMap<string, Member>;
  /** Includes deleted buyers, whose records still need a name. */
  buyers: ReadonlyMap<string, BuyerAccount>;
  openTruckloads: ReadonlyMap<string, Truckload>;
  pendingReviewItems: ReadonlyMap<string, ReviewItem>;
  /** The last price of each product to any buyer, newest first. */
  productPrices: readonly ProductPrice[];
}

/** Rows exactly as the server had them at business version `cursor`. */
export interface ConfirmedRows extends LedgerRows {
  cursor: number;
}

/** Confirmed rows with this device's queue entries applied. */
export interface LedgerView extends LedgerRows {
  /** Oldest first. */
  pendingRecords: readonly DisplayRecord[];
}

/** The server's clock as observed by the last pull, in milliseconds. */
export interface ServerClock {
  serverTime: number;
  offsetMs: number;
}
