import type {LedgerRecord} from '../types/ledger';

/** Signed changes in fen. A positive `cashToReturn` goes to the buyer, a negative one comes back. */
interface VoidEffect {
  debtChange: number;
  depositChange: number;
  cashToReturn: number;
}

export function calculateVoidEffect(record: LedgerRecord): VoidEffect {
  switch (record.type) {
    case 'sale':
      return {
        debtChange: 0 - record.outstanding,
        depositChange: record.depositUsed,
        cashToReturn: record.paidNow,
      };
    case 'repayment': {
      const depositUsed = record.method === 'deposit' ? record.received : 0;
      return {
        debtChange: record.received - record.excessAmount + record.writeOff,
        depositChange: depositUsed - record.excessAmount,
        cashToReturn: record.received - depositUsed,
      };
    }
    case 'deposit':
      return {
        debtChange: 0,
        depositChange: -record.amount,
        cashToReturn: record.isOpening ? 0 : record.amount,
      };
    case 'credit_note': {
      const depositAdded =
        record.method === 'deposit' ? record.excessAmount : 0;
      return {
        debtChange: record.amount - record.excessAmount,
        depositChange: 0 - depositAdded,
        cashToReturn: depositAdded - record.excessAmount,
      };
    }
    case 'deposit_refund':
      return {
        debtChange: 0,
        depositChange: record.amount,
        cashToReturn: -record.amount,
      };
  }
}
