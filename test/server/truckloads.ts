import type * as Api from '../../src/api/generated';
import {
  addSettlementLine,
  buildPendingTruckload,
} from '../../src/ledger/pendingTruckloads';
import {recalculateTruckload} from '../../src/ledger/truckloadTotals';
import {buildEntry} from '../factories';
import {createApiError} from './errors';
import {defineRoute} from './routing';
import type {Transaction} from './Transaction';

export function updateOpenTruckload(
  transaction: Transaction,
  truckloadId: string,
  getChanges: (truckload: Api.Truckload) => object,
): Api.Truckload {
  const truckload = transaction.getRow('truckloads', truckloadId);
  if (truckload.status === 'settled') {
    throw createApiError('truckload_settled');
  }
  return transaction.saveRow(
    'truckloads',
    recalculateTruckload({...truckload, ...getChanges(truckload)}),
  );
}

const updateAsOwner: typeof updateOpenTruckload = (
  transaction,
  ...parameters
) => {
  transaction.requireOwner();
  return updateOpenTruckload(transaction, ...parameters);
};

export function insertTruckload(
  transaction: Transaction,
  request: Api.TruckloadCreate,
): Api.Truckload {
  transaction.requireOwner();
  const entry = buildEntry(
    {type: 'truckload', request},
    {createdAt: transaction.startedAt},
  );
  return transaction.saveRow(
    'truckloads',
    buildPendingTruckload(entry, transaction.business.id),
  );
}

export function findLine(
  transaction: Transaction,
  lineId: string,
): Api.SettlementLine | undefined {
  return transaction
    .listRows('truckloads')
    .flatMap(({lines, version}) => lines.map(line => ({...line, version})))
    .find(({id}) => id === lineId);
}

export function insertLine(
  transaction: Transaction,
  request: Api.SettlementLineCorrection,
) {
  const entry = buildEntry(
    {type: 'settlement_line', request},
    {createdBy: transaction.userId, createdAt: transaction.startedAt},
  );
  updateAsOwner(transaction, request.truckloadId, truckload =>
    addSettlementLine(truckload, entry),
  );
  return findLine(transaction, request.clientId);
}

function settleTruckload(
  transaction: Transaction,
  {path, body}: Api.SettleTruckloadData,
): Api.Truckload {
  transaction.requireOwner();
  const truckload = transaction.getRow('truckloads', path.truckloadId);
  if (truckload.netAmount !== body.expectedNetAmount) {
    throw createApiError('net_amount_changed');
  }
  return transaction.saveRow('truckloads', {
    ...truckload,
    status: 'settled',
    settledAt: transaction.startedAt,
  });
}

function reopenTruckload(
  transaction: Transaction,
  {path}: Api.ReopenTruckloadData,
): Api.Truckload {
  transaction.requireOwner();
  const truckload = transaction.getRow('truckloads', path.truckloadId);
  return transaction.saveRow('truckloads', {
    ...truckload,
    status: 'open',
    settledAt: null,
  });
}

export const truckloadRoutes = [
  defineRoute<Api.ListTruckloadsData>(
    'GET',
    '/truckloads',
    (transaction, {query}) =>
      transaction
        .listRows('truckloads')
        .filter(
          ({deleted, status}) =>
            !deleted && status === (query?.status ?? status),
        )
        .reverse(),
  ),
  defineRoute<Api.CreateTruckloadData>(
    'POST',
    '/truckloads',
    (transaction, {body}) =>
      transaction.insertOnce(
        body.clientId,
        transaction.findRow('truckloads', body.clientId),
        () => insertTruckload(transaction, body),
      ),
  ),
  defineRoute<Api.GetTruckloadData>(
    'GET',
    '/truckloads/{truckloadId}',
    (transaction, {path}) => transaction.getRow('truckloads', path.truckloadId),
  ),
  defineRoute<Api.UpdateTruckloadData>(
    'PATCH',
    '/truckloads/{truckloadId}',
    (transaction, {path, body}) =>
      updateAsOwner(transaction, path.truckloadId, () => body),
  ),
  defineRoute('POST', '/truckloads/{truckloadId}/settle', settleTruckload),
  defineRoute('POST', '/truckloads/{truckloadId}/reopen', reopenTruckload),
  defineRoute<Api.CreateSettlementLineData>(
    'POST',
    '/truckloads/{truckloadId}/settlement-lines',
    (transaction, {path, body}) =>
      transaction.insertOnce(
        body.clientId,
        findLine(transaction, body.clientId),
        () => insertLine(transaction, {...body, ...path}),
      ),
  ),
  defineRoute<Api.DeleteSettlementLineData>(
    'DELETE',
    '/truckloads/{truckloadId}/settlement-lines/{lineId}',
    (transaction, {path}) => {
      updateAsOwner(transaction, path.truckloadId, ({lines}) => ({
        lines: lines.filter(({id}) => id !== path.lineId),
      }));
    },
  ),
];
