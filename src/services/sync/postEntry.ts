import {ConnectionError, isRefusal, type ApiError} from '../../api/errors';
import type {LedgerRecord} from '../../types/ledger';
import type {QueueEntry, QueueEntryOf} from '../../types/queue';
import type {SyncContext} from './SyncContext';

type StoredRow = {id: string; version: number} | LedgerRecord;

export type ReviewableEntry = Exclude<QueueEntry, QueueEntryOf<'print_event'>>;

/** True if the server refused one entry, and would not refuse the next for the same cause. */
export function isEntryRefusal(error: unknown): error is ApiError {
  return isRefusal(error) && error.code !== 'not_a_member';
}

export async function postEntry(
  context: SyncContext,
  entry: QueueEntry,
): Promise<StoredRow> {
  const {data} = await sendCreateRequest(context, entry);
  return verifyId(entry, data);
}

/** Resolves with null if the upload is refused, so that one entry cannot block the sync loop. */
export async function postReviewItem(
  {api, signal}: SyncContext,
  entry: ReviewableEntry,
  errorCode: string,
): Promise<StoredRow | null> {
  const {id, type, request, createdBy, createdAt} = entry;
  const body = {
    clientId: id,
    entryType: type,
    request,
    errorCode,
    createdBy,
    createdAt,
  };
  try {
    const {data} = await api.createReviewItem({body, signal});
    return verifyId(entry, data);
  } catch (error) {
    if (isEntryRefusal(error)) {
      return null;
    }
    throw error;
  }
}

function sendCreateRequest(
  {api, signal}: SyncContext,
  entry: QueueEntry,
): Promise<{data: StoredRow}> {
  switch (entry.type) {
    case 'sale':
      return api.createSale({body: entry.request, signal});
    case 'repayment':
      return api.createRepayment({body: entry.request, signal});
    case 'deposit':
      return api.createDeposit({body: entry.request, signal});
    case 'buyer':
      return api.createBuyer({body: entry.request, signal});
    case 'truckload':
      return api.createTruckload({body: entry.request, signal});
    case 'settlement_line': {
      const {truckloadId, ...body} = entry.request;
      return api.createSettlementLine({path: {truckloadId}, body, signal});
    }
    case 'print_event': {
      const {recordId, ...body} = entry.request;
      return api.createPrintEvent({path: {recordId}, body, signal});
    }
  }
}

/** Only a response that names the entry proves that the server has it. */
function verifyId(entry: QueueEntry, row: StoredRow): StoredRow {
  if (row.id !== entry.id) {
    throw new ConnectionError(
      `Response id=${row.id} does not match clientId=${entry.id}`,
    );
  }
  return row;
}
