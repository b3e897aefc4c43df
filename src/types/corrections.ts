import type {LedgerRecord} from './ledger';
import type {RecordInput} from './queue';

type RecordType = RecordInput['type'];

/** Makes a record form replace a record or accept a review item. `request` prefills the form. */
export type Correction<Type extends RecordType = RecordType> = {
  request: Extract<RecordInput, {type: Type}>['request'];
} & (
  | {kind: 'edit'; record: Extract<LedgerRecord, {type: Type}>}
  | {kind: 'review'; reviewItemId: string}
);
