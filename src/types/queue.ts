import type {
  BuyerCreate,
  DepositCreate,
  PrintEventCreate,
  RepaymentCreate,
  SaleCreate,
  SettlementLineCorrection,
  TruckloadCreate,
} from '../api/generated';
import type {LedgerRecord} from './ledger';

export type RecordOperation =
  | {type: 'sale'; request: SaleCreate}
  | {type: 'repayment'; request: RepaymentCreate}
  | {type: 'deposit'; request: DepositCreate};

/** A record as a form builds it. The queue adds the device id, time and provisional number. */
export type RecordInput =
  | {type: 'sale'; request: Omit<SaleCreate, 'deviceId'>}
  | {type: 'repayment'; request: Omit<RepaymentCreate, 'deviceId'>}
  | {type: 'deposit'; request: Omit<DepositCreate, 'deviceId'>};

export type OtherOperation =
  | {type: 'buyer'; request: BuyerCreate}
  | {type: 'truckload'; request: TruckloadCreate}
  | {type: 'settlement_line'; request: SettlementLineCorrection}
  | {type: 'print_event'; request: PrintEventCreate & {recordId: string}};

export type Operation = RecordOperation | OtherOperation;

export interface QueueMetadata {
  /** The request's `clientId`. */
  id: string;
  sequence: number;
  createdBy: string;
  createdAt: string;
  state: 'queued' | 'posted' | 'rejected';
  /** The business version that contains the posted row or the uploaded review item. */
  acknowledgedVersion?: number;
  postedRecord?: LedgerRecord;
  errorCode?: string;
  internalErrorCount?: number;
}

export type QueueEntry = Operation & QueueMetadata;

export type QueueEntryOf<Type extends QueueEntry['type']> = Extract<
  QueueEntry,
  {type: Type}
>;

/** Maps the id of a buyer created offline to the existing buyer of the same name. */
export type BuyerIdMappings = Readonly<Record<string, string>>;
