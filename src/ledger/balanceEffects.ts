import type {Correction} from '../types/corrections';
import type {BuyerAccount, LedgerRows} from '../types/ledger';
import type {RecordInput} from '../types/queue';
import {
  allocateRepayment,
  calculateRepaymentChanges,
  type BalanceChanges,
} from './allocation';
import {getBuyerBeforeCorrection} from './corrections';

/** Signed changes in fen to the balances that `buyer` has now. */
export interface BalanceEffect extends BalanceChanges {
  buyer: BuyerAccount;
}

const NO_CHANGES: BalanceChanges = {debtChange: 0, depositChange: 0};

/** Returns one effect per buyer: two if an edit moves the record, none for a walk-in sale. */
export function calculateCorrectionEffects(
  correction: Correction,
  input: RecordInput,
  buyers: LedgerRows['buyers'],
): BalanceEffect[] {
  const originalBuyerId =
    correction.kind === 'edit' ? correction.record.buyerId : null;
  const buyerIds = new Set([originalBuyerId, input.request.buyerId]);
  return [...buyerIds].flatMap(buyerId => {
    const buyer = buyerId ? buyers.get(buyerId) : undefined;
    return buyer ? calculateBuyerEffect(buyer, correction, input) : [];
  });
}

function calculateBuyerEffect(
  buyer: BuyerAccount,
  correction: Correction,
  input: RecordInput,
): BalanceEffect {
  const afterVoid = getBuyerBeforeCorrection(buyer, correction);
  const changes =
    input.request.buyerId === buyer.id
      ? calculateInputChanges(input, afterVoid)
      : NO_CHANGES;
  return {
    buyer,
    debtChange: afterVoid.debtBalance - buyer.debtBalance + changes.debtChange,
    depositChange:
      afterVoid.depositBalance - buyer.depositBalance + changes.depositChange,
  };
}

function calculateInputChanges(
  input: RecordInput,
  buyer: BuyerAccount,
): BalanceChanges {
  switch (input.type) {
    case 'sale': {
      const {total, paidNow, depositUsed} = input.request;
      return {
        debtChange: total - paidNow - depositUsed,
        depositChange: -depositUsed,
      };
    }
    case 'repayment': {
      const {received, maxWriteOff = 0} = input.request;
      return calculateRepaymentChanges(
        input.request,
        allocateRepayment(buyer.openSales, received, maxWriteOff),
      );
    }
    case 'deposit':
      return {debtChange: 0, depositChange: input.request.amount};
  }
}
