import type {CreditNote, DepositRefund} from '../src/api/generated';
import type {ReceiptDetails} from '../src/services/printing/buildRecordReceipt';
import type {
  DisplayDeposit,
  DisplayRepayment,
  DisplaySale,
} from '../src/types/ledger';

export const RECEIPT_DETAILS: ReceiptDetails = {
  business: {name: '陈记果蔬批发', receiptHeader: '', receiptFooter: ''},
  buyerName: '王姐水果店',
  clerkName: '小陈',
  isReprint: false,
};

const COMMON_FIELDS = {
  id: 'record-1',
  clientId: 'record-1',
  businessId: 'business-1',
  buyerId: 'buyer-1',
  receiptNo: 2232,
  provisionalNo: 'P-7F3A-12',
  note: null,
  debtBefore: 0,
  debtAfter: 0,
  depositAfter: 0,
  createdBy: 'user-1',
  createdAt: '2027-01-07T21:42:00Z',
  deviceId: 'test-7f3a',
  voided: false,
  voidReason: null,
  version: 1,
};

/** Two lines with an adjustment, paid partly in cash and partly from the deposit. */
export function buildSale(fields?: Partial<DisplaySale>): DisplaySale {
  return {
    ...COMMON_FIELDS,
    type: 'sale',
    truckloadId: null,
    lines: [
      {
        product: '红富士',
        qty: '120.500',
        unit: '斤',
        unitPrice: 420,
        amount: 50_610,
      },
      {
        product: '砂糖橘',
        qty: '8',
        unit: '筐',
        unitPrice: 6_800,
        amount: 54_400,
      },
    ],
    total: 105_000,
    paidNow: 30_000,
    paymentMethod: 'cash',
    depositUsed: 20_000,
    outstanding: 55_000,
    writeOff: 0,
    creditedAmount: 0,
    status: 'partial',
    isOpening: false,
    debtBefore: 320_560,
    debtAfter: 375_560,
    ...fields,
  };
}

/** ¥300 on a debt of ¥305.60, with round-off. */
export function buildRepayment(
  fields?: Partial<DisplayRepayment>,
): DisplayRepayment {
  const saleCreatedAt = '2027-01-04T22:00:00Z';
  return {
    ...COMMON_FIELDS,
    type: 'repayment',
    received: 30_000,
    method: 'cash',
    writeOff: 560,
    excessAmount: 0,
    allocations: [
      {
        saleId: 'sale-1',
        saleReceiptNo: 2101,
        saleCreatedAt,
        amount: 20_000,
        writeOff: 0,
      },
      {
        saleId: 'sale-2',
        saleReceiptNo: 2140,
        saleCreatedAt,
        amount: 10_000,
        writeOff: 560,
      },
    ],
    debtBefore: 30_560,
    ...fields,
  };
}

export function buildDeposit(fields?: Partial<DisplayDeposit>): DisplayDeposit {
  return {
    ...COMMON_FIELDS,
    type: 'deposit',
    amount: 50_000,
    method: 'transfer',
    isOpening: false,
    depositAfter: 62_000,
    ...fields,
  };
}

/** ¥50.40 on a sale with ¥30 outstanding. */
export function buildCreditNote(fields?: Partial<CreditNote>): CreditNote {
  return {
    ...COMMON_FIELDS,
    type: 'credit_note',
    saleId: 'sale-1',
    saleReceiptNo: 2101,
    truckloadId: null,
    amount: 5_040,
    excessAmount: 2_040,
    method: 'deposit',
    reason: 'Bruised',
    debtBefore: 3_000,
    depositAfter: 2_040,
    ...fields,
  };
}

export function buildDepositRefund(): DepositRefund {
  return {
    ...COMMON_FIELDS,
    type: 'deposit_refund',
    amount: 12_000,
    method: 'cash',
  };
}
