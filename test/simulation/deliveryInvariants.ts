import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import type {StallbookApi} from '../../src/api/generated';
import type {LedgerRecord} from '../../src/types/ledger';
import type {RecordOperation} from '../../src/types/queue';
import {buildDepositOperation} from '../factories';
import type {Observations} from './Observations';
import type {ServerRows} from './ServerRows';

const REPLAY_COUNT = 20;
const MONEY_FIELDS = ['total', 'paidNow', 'depositUsed', 'received', 'amount'];

/** Asserts, once every queue is empty, that each saved entry is posted once or was sent to review. */
export function assertEntriesDeliveredOnce(
  rows: ServerRows,
  observations: Observations,
): void {
  const {savedOperations, onlineClientIds, creationVersions} = observations;
  const lines = [...rows.truckloads.values()]
    .flatMap(truckload => truckload.lines)
    .filter(line => !line.creditNoteId);
  const postedIds = new Set([
    ...rows.records.keys(),
    ...rows.buyers.keys(),
    ...rows.truckloads.keys(),
    ...lines.map(({id}) => id),
  ]);
  for (const id of postedIds) {
    assert(
      savedOperations.has(id) || onlineClientIds.has(id),
      `The server has id=${id}, which no user saved`,
    );
  }

  const buyerNames = new Set(
    [...rows.buyers.keys()].map(id => getSavedName(id, observations)),
  );
  for (const [id, operation] of savedOperations) {
    const reviewItem = rows.reviewItems.get(id);
    const record = rows.records.get(id);
    if (reviewItem) {
      assert.equal(
        postedIds.has(id),
        reviewItem.status === 'accepted',
        `clientId=${id} contradicts status=${reviewItem.status}`,
      );
      assert(
        reviewItem.status !== 'discarded' || reviewItem.discardReason,
        `clientId=${id} has no discardReason`,
      );
    } else if (record) {
      assertRecordMatchesRequest(record, operation.request, observations);
    } else {
      const isDelivered =
        postedIds.has(id) ||
        (operation.type === 'print_event' && creationVersions.has(id)) ||
        (operation.type === 'buyer' && buyerNames.has(operation.request.name));
      assert(isDelivered, `clientId=${id} of type=${operation.type} is lost`);
    }
  }
}

function assertRecordMatchesRequest(
  record: LedgerRecord,
  request: object,
  observations: Observations,
): void {
  const selectFields = (row: object) => ({
    id: record.id,
    // A buyer who was created twice has two ids and one name.
    buyerName: getSavedName(Reflect.get(row, 'buyerId'), observations),
    amounts: MONEY_FIELDS.map(field => Reflect.get(row, field)),
  });
  assert.deepEqual(selectFields(record), selectFields(request));
}

function getSavedName(
  buyerId: string,
  {savedOperations}: Observations,
): string | undefined {
  const operation = savedOperations.get(buyerId);
  return operation?.type === 'buyer' ? operation.request.name : undefined;
}

export async function assertReplaysChangeNothing(
  rows: ServerRows,
  {savedOperations}: Observations,
): Promise<void> {
  const {api, version} = rows;
  const records = [...rows.records.values()];
  for (const {id} of records
    .filter(record => savedOperations.has(record.id))
    .slice(-REPLAY_COUNT)) {
    await postRecord(api, savedOperations.get(id) as RecordOperation);
  }
  for (const {id} of records
    .filter(({voided}) => voided)
    .slice(-REPLAY_COUNT)) {
    await api.voidRecord({path: {recordId: id}, body: {reason: 'Replay'}});
  }
  await rows.pullChanges();
  assert.equal(
    rows.version,
    version,
    'A replayed request changed the business',
  );
}

export function postRecord(
  api: StallbookApi,
  {type, request}: RecordOperation,
): Promise<unknown> {
  switch (type) {
    case 'sale':
      return api.createSale({body: request});
    case 'repayment':
      return api.createRepayment({body: request});
    case 'deposit':
      return api.createDeposit({body: request});
  }
}

/** `otherRows` belong to a business in which nobody works. */
export async function assertBusinessesIsolated(
  rows: ServerRows,
  otherRows: ServerRows,
): Promise<void> {
  const {api, version} = otherRows;
  const [recordId = randomUUID()] = rows.records.keys();
  const [buyerId = randomUUID()] = rows.buyers.keys();
  await assert.rejects(api.getRecord({path: {recordId}}), {code: 'not_found'});
  await assert.rejects(postRecord(api, buildDepositOperation({id: buyerId})), {
    code: 'not_found',
  });
  await otherRows.pullChanges();
  assert.equal(
    otherRows.version,
    version,
    'A request changed another business',
  );
}
