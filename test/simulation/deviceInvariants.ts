import assert from 'node:assert/strict';
import type {LedgerState} from '../../src/store/ledgerStore';
import type {LedgerRows} from '../../src/types/ledger';
import {sumBy} from '../../src/utils/sumBy';
import type {Observations} from './Observations';

/** Asserts that a posted entry counts exactly once: in the confirmed rows or in the queue. */
export function assertStateUpdate(
  state: LedgerState,
  previousState: LedgerState,
  {creationVersions}: Observations,
): void {
  const cursor = state.confirmed?.cursor ?? 0;
  const countedEntries = state.entries.filter(
    entry => entry.state !== 'rejected',
  );
  for (const {id} of [
    ...countedEntries,
    ...(state.view?.pendingRecords ?? []),
  ]) {
    assert(
      (creationVersions.get(id) ?? Infinity) > cursor,
      `clientId=${id} counts twice at cursor=${cursor}`,
    );
  }

  const pendingIds = new Set(state.view?.pendingRecords.map(({id}) => id));
  for (const {id, postedRecord} of previousState.entries) {
    if (postedRecord && !pendingIds.has(id) && state.view) {
      assert(
        (creationVersions.get(id) ?? 0) <= cursor,
        `clientId=${id} is missing at cursor=${cursor}`,
      );
    }
  }

  for (const {buyerId} of state.view?.pendingRecords ?? []) {
    const buyer = state.view?.buyers.get(buyerId ?? '');
    if (buyer) {
      assert.equal(
        buyer.debtBalance,
        sumBy(buyer.openSales, sale => sale.outstanding),
      );
      assert(
        buyer.depositBalance >= 0,
        `buyerId=${buyerId} shows a negative deposit`,
      );
    }
  }
}

export function assertRowsEqual(
  deviceRows: LedgerRows | null,
  snapshotRows: LedgerRows,
): void {
  assert(deviceRows, 'The device has no ledger');
  assert.deepEqual(deviceRows.business, snapshotRows.business);
  for (const name of [
    'members',
    'buyers',
    'openTruckloads',
    'pendingReviewItems',
  ] as const) {
    for (const id of new Set([
      ...deviceRows[name].keys(),
      ...snapshotRows[name].keys(),
    ])) {
      assert.deepEqual(deviceRows[name].get(id), snapshotRows[name].get(id));
    }
  }
  assert.deepEqual(getPriceTimes(deviceRows), getPriceTimes(snapshotRows));
}

/** Of two sales made at the same instant, either may supply a product's last price. */
function getPriceTimes({productPrices}: LedgerRows): Record<string, string> {
  return Object.fromEntries(
    productPrices.map(price => [price.product, price.soldAt]),
  );
}
