import {randomUUID} from 'node:crypto';
import {ORPHANED_ENTRY_CODE} from '../../src/services/sync/uploadOrphanedEntries';

const RECORD_FIELDS = {deviceId: 'test-7f3a', provisionalNo: 'P-7F3A-12'};

const DEFAULT_FIELDS = {
  sale: {...RECORD_FIELDS, lines: [], paidNow: 0, depositUsed: 0},
  repayment: {...RECORD_FIELDS, method: 'cash'},
  deposit: {...RECORD_FIELDS, method: 'cash'},
};

/** Uploads an entry as a device does, and returns the new review item's id. */
export async function uploadReviewItem(
  account,
  entryType,
  fields,
  errorCode = ORPHANED_ENTRY_CODE,
) {
  const clientId = randomUUID();
  const request = {clientId, ...DEFAULT_FIELDS[entryType], ...fields};
  await account.api.createReviewItem({
    body: {clientId, entryType, request, errorCode},
  });
  return clientId;
}

export async function confirmAcceptance(app) {
  const dialog = await app.waitForDialog(
    app.t('records.correction.reviewTitle'),
  );
  await app
    .getButton(app.t('records.correction.confirmReview'), dialog)
    .click();
}

export async function openAcceptAllDialog(app, itemCount) {
  await app.getButton(app.t('review.acceptAll.action')).click();
  return app.waitForDialog(app.t('review.acceptAll.title', {itemCount}));
}
