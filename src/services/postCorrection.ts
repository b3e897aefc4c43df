import type {StallbookApi} from '../api/generated';
import type {Correction} from '../types/corrections';
import type {RecordInput} from '../types/queue';

/** Resolves with the id of the posted record. `reason` applies to an edit only. */
export function postCorrection(
  api: StallbookApi,
  correction: Correction,
  input: RecordInput,
  {deviceId, reason}: {deviceId: string; reason: string},
): Promise<{data: {id: string}}> {
  if (correction.kind === 'review') {
    const {reviewItemId} = correction;
    // The rejected request supplies the original device, time and provisional number.
    const body = {
      deviceId,
      ...correction.request,
      ...input.request,
      clientId: reviewItemId,
    };
    return api.acceptReviewItem({path: {reviewItemId}, body});
  }
  const fields = {deviceId, replacedRecord: {id: correction.record.id, reason}};
  switch (input.type) {
    case 'sale':
      return api.createSale({body: {...input.request, ...fields}});
    case 'repayment':
      return api.createRepayment({body: {...input.request, ...fields}});
    case 'deposit':
      return api.createDeposit({body: {...input.request, ...fields}});
  }
}
