import type {ErrorResponse} from '../api/generated';
import type {LedgerRecord, LedgerRows} from '../types/ledger';
import type {BalanceEffect} from './balanceEffects';
import type {RecordLink} from './recordLinks';
import {calculateVoidEffect} from './voidEffects';

type BlockingRecord = Pick<RecordLink, 'id' | 'type' | 'receiptNo'> & {
  provisionalNo?: string | null;
};

/** Why the server refuses to void or change a record. Each `code` is the server's error code. */
export type Blocker =
  | {
      code: 'sale_has_allocations' | 'record_has_credit_notes';
      records: BlockingRecord[];
    }
  | {code: 'truckload_settled'; truckloadId: string}
  | {code: 'negative_deposit_balance'; buyerId: string};

type BlockerRows = Pick<LedgerRows, 'buyers' | 'openTruckloads'>;

export function findTruckloadBlocker(
  record: LedgerRecord,
  openTruckloads: LedgerRows['openTruckloads'],
): Blocker | undefined {
  const truckloadId = 'truckloadId' in record ? record.truckloadId : null;
  return truckloadId && !openTruckloads.has(truckloadId)
    ? {code: 'truckload_settled', truckloadId}
    : undefined;
}

/** Leaves out the deposit, which the server checks only on an edit's final state. */
export function findEditBlocker(
  record: LedgerRecord,
  links: readonly RecordLink[],
  rows: BlockerRows,
): Blocker | undefined {
  return (
    findTruckloadBlocker(record, rows.openTruckloads) ?? findLinkBlocker(links)
  );
}

/** Only the server knows whether a later credit note blocks a repayment. */
export function findVoidBlocker(
  record: LedgerRecord,
  links: readonly RecordLink[],
  rows: BlockerRows,
): Blocker | undefined {
  const buyer = record.buyerId ? rows.buyers.get(record.buyerId) : undefined;
  const effects = buyer ? [{buyer, ...calculateVoidEffect(record)}] : [];
  return findEditBlocker(record, links, rows) ?? findEffectBlocker(effects);
}

function findLinkBlocker(links: readonly RecordLink[]): Blocker | undefined {
  const nonVoidLinks = links.filter(link => !link.voided);
  const creditNotes = nonVoidLinks.filter(link => link.type === 'credit_note');
  if (creditNotes.length > 0) {
    return {code: 'record_has_credit_notes', records: creditNotes};
  }
  const repayments = nonVoidLinks.filter(link => link.type === 'repayment');
  return repayments.length > 0
    ? {code: 'sale_has_allocations', records: repayments}
    : undefined;
}

export function findEffectBlocker(
  effects: readonly BalanceEffect[],
): Blocker | undefined {
  const effect = effects.find(
    ({buyer, depositChange}) => buyer.depositBalance + depositChange < 0,
  );
  return effect && {code: 'negative_deposit_balance', buyerId: effect.buyer.id};
}

/** Reads the refusal of a change to a record of `buyerId`. */
export function parseBlocker(
  {code, details}: Pick<ErrorResponse, 'code' | 'details'>,
  buyerId: string | null,
): Blocker | undefined {
  switch (code) {
    case 'sale_has_allocations':
    case 'record_has_credit_notes':
      return {code, records: details.blockingRecords as BlockingRecord[]};
    case 'truckload_settled':
      return {code, truckloadId: String(details.truckloadId)};
    case 'negative_deposit_balance':
      return buyerId ? {code, buyerId} : undefined;
    default:
      return undefined;
  }
}
