import {
  useMutation,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import type {ReportTab, StallbookApi} from '../api/generated';
import {filterByReceiptNo} from '../ledger/receiptNumbers';
import type {LedgerState} from '../store/ledgerStore';
import type {DisplayRecord, OpenSale} from '../types/ledger';
import {listLoadedRecords} from './useReport';
import {useBusinessServices} from './useServices';

export type ReceiptMatch = DisplayRecord | OpenSale;

// An opening debt is listed only as an unpaid or a paid sale.
const SEARCHED_TABS: ReportTab[] = [
  'sales',
  'unpaid',
  'paid',
  'repayments',
  'deposits',
  'corrections',
];

/** Finds records of any type by receipt number. Offline, it searches what the device holds. */
export function useReceiptLookup(): UseMutationResult<
  ReceiptMatch[],
  Error,
  string
> {
  const {api, ledgerStore, statusStore} = useBusinessServices();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn(receiptNo: string) {
      const localMatches = filterByReceiptNo(
        [
          ...listCachedRecords(ledgerStore.getState()),
          ...listLoadedRecords(queryClient),
        ],
        receiptNo,
      );
      const serverMatches = statusStore.getState().isOnline
        ? await fetchMatches(api, receiptNo)
        : [];
      const matchesById = new Map(
        [...localMatches, ...serverMatches].map(match => [match.id, match]),
      );
      return [...matchesById.values()];
    },
  });
}

function listCachedRecords({view, recentRecords}: LedgerState): ReceiptMatch[] {
  if (!view) {
    return [];
  }
  const openSales = [...view.buyers.values()].flatMap(buyer => buyer.openSales);
  return [...openSales, ...recentRecords, ...view.pendingRecords];
}

async function fetchMatches(
  api: StallbookApi,
  receiptNo: string,
): Promise<ReceiptMatch[]> {
  const responses = await Promise.all(
    SEARCHED_TABS.map(tab => api.getReport({path: {tab}, query: {receiptNo}})),
  );
  return responses.flatMap(({data}) => data.rows);
}
