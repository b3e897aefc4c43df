import type {SettlementLine, Truckload} from '../src/api/generated';
import {recalculateTruckload} from '../src/ledger/truckloadTotals';
import {createI18n} from '../src/services/createI18n';
import type {DocumentContext} from '../src/services/printing/documentBlocks';
import type {Language} from '../src/types/dependencies';

/** An open truckload whose commission and net amount follow from `fields`. */
export function buildTruckload(fields?: Partial<Truckload>): Truckload {
  return recalculateTruckload({
    id: 'truckload-1',
    businessId: 'business-1',
    plate: '鲁V·3K582',
    supplier: '孙国强',
    arrivedOn: '2027-01-07',
    status: 'open',
    commissionBasisPoints: null,
    salesTotal: 0,
    saleCount: 0,
    lines: [],
    settledAt: null,
    createdAt: '2027-01-06T19:00:00Z',
    deleted: false,
    version: 1,
    ...fields,
  });
}

export function buildSettlementLine(
  label: string,
  amount: number,
): SettlementLine {
  return {
    id: `line-${label}`,
    truckloadId: 'truckload-1',
    label,
    amount,
    creditNoteId: null,
    createdBy: 'user-1',
    createdAt: '2027-01-06T19:00:00Z',
    version: 1,
  };
}

export function buildDocumentContext(language: Language): DocumentContext {
  return {
    business: {name: '陈记果蔬批发', receiptHeader: '', receiptFooter: ''},
    today: '2027-01-08',
    t: createI18n(language).t,
  };
}
