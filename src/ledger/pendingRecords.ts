import type {
  DisplayDeposit,
  DisplayRecord,
  DisplayRepayment,
  DisplaySale,
} from '../types/ledger';
import type {QueueEntryOf, RecordOperation} from '../types/queue';
import {allocateRepayment, calculateRepaymentChanges} from './allocation';
import {ZERO_BALANCES, type BuyerBalances} from './repaymentPreview';
import {calculateLineAmount, getSaleStatus} from './saleTotals';

export type RecordEntry = QueueEntryOf<RecordOperation['type']>;

type CommonFields = Omit<DisplayRecord, 'type' | 'buyerId'>;

/** Returns the amount that the buyer's deposit must cover. */
export function getDepositWithdrawal({type, request}: RecordOperation): number {
  switch (type) {
    case 'sale':
      return request.depositUsed;
    case 'repayment':
      return request.method === 'deposit' ? request.received : 0;
    case 'deposit':
      return 0;
  }
}

/** Calculates the record that the server will store if `buyer` does not change first. */
export function buildPendingRecord(
  entry: RecordEntry,
  businessId: string,
  buyer: BuyerBalances = ZERO_BALANCES,
): DisplayRecord {
  const common: CommonFields = {
    id: entry.id,
    clientId: entry.id,
    businessId,
    receiptNo: entry.postedRecord?.receiptNo ?? null,
    provisionalNo: entry.request.provisionalNo ?? null,
    note: entry.request.note || null,
    debtBefore: buyer.debtBalance,
    debtAfter: buyer.debtBalance,
    depositAfter: buyer.depositBalance,
    createdBy: entry.createdBy,
    createdAt: entry.createdAt,
    deviceId: entry.request.deviceId,
    voided: false,
    voidReason: null,
    version: 0,
  };
  switch (entry.type) {
    case 'sale':
      return buildSale(entry, common);
    case 'repayment':
      return buildRepayment(entry, common, buyer);
    case 'deposit':
      return buildDeposit(entry, common);
  }
}

function buildSale(
  {request}: QueueEntryOf<'sale'>,
  common: CommonFields,
): DisplaySale {
  const {total, paidNow, depositUsed} = request;
  const outstanding = total - paidNow - depositUsed;
  return {
    ...common,
    type: 'sale',
    buyerId: request.buyerId ?? null,
    truckloadId: request.truckloadId ?? null,
    lines: request.lines.map(line => ({
      ...line,
      amount: calculateLineAmount(line),
    })),
    total,
    paidNow,
    paymentMethod: request.paymentMethod ?? null,
    depositUsed,
    outstanding,
    writeOff: 0,
    creditedAmount: 0,
    status: getSaleStatus({total, outstanding}),
    isOpening: false,
    debtAfter: common.debtAfter + outstanding,
    depositAfter: common.depositAfter - depositUsed,
  };
}

function buildRepayment(
  {request}: QueueEntryOf<'repayment'>,
  common: CommonFields,
  buyer: BuyerBalances,
): DisplayRepayment {
  const {buyerId, received, method} = request;
  const {allocations, writeOff, excessAmount} = allocateRepayment(
    buyer.openSales,
    received,
    request.maxWriteOff ?? 0,
  );
  const {debtChange, depositChange} = calculateRepaymentChanges(request, {
    writeOff,
    excessAmount,
  });
  return {
    ...common,
    type: 'repayment',
    buyerId,
    received,
    method,
    writeOff,
    excessAmount,
    allocations: allocations.map(({sale, ...amounts}) => ({
      saleId: sale.id,
      saleReceiptNo: sale.receiptNo,
      saleProvisionalNo: sale.provisionalNo,
      saleCreatedAt: sale.createdAt,
      ...amounts,
    })),
    debtAfter: common.debtAfter + debtChange,
    depositAfter: common.depositAfter + depositChange,
  };
}

function buildDeposit(
  {request}: QueueEntryOf<'deposit'>,
  common: CommonFields,
): DisplayDeposit {
  return {
    ...common,
    type: 'deposit',
    buyerId: request.buyerId,
    amount: request.amount,
    method: request.method,
    isOpening: false,
    depositAfter: common.depositAfter + request.amount,
  };
}
