import * as online from './onlineOperations';
import * as queued from './queuedOperations';
import type {OperationContext} from './queuedOperations';

const DAY_MS = 86_400_000;
const CLOCK_ERRORS_MS = [
  0,
  90_000,
  -90_000,
  DAY_MS,
  -DAY_MS,
  3_650 * DAY_MS,
  -3_650 * DAY_MS,
];

type Operation = (context: OperationContext) => void | Promise<void>;

function changeConnectivity({random, device}: OperationContext): void {
  device.network.isOffline = random.nextBoolean(0.3);
}

function changeClock({random, device}: OperationContext): void {
  device.clockErrorMs = random.pickItem(CLOCK_ERRORS_MS) ?? 0;
}

function switchUser({device}: OperationContext): Promise<void> {
  return device.switchUser();
}

function repeatByWeight(weights: [Operation, number][]): Operation[] {
  return weights.flatMap(([operation, weight]) =>
    Array(weight).fill(operation),
  );
}

const COMMON_OPERATIONS = repeatByWeight([
  [queued.saveSale, 40],
  [queued.saveRepayment, 16],
  [queued.saveDeposit, 10],
  [changeConnectivity, 6],
  [changeClock, 2],
]);

export const CLERK_OPERATIONS = [...COMMON_OPERATIONS, switchUser];

export const OWNER_OPERATIONS = [
  ...COMMON_OPERATIONS,
  ...repeatByWeight([
    [queued.saveTruckload, 3],
    [queued.saveSettlementLine, 3],
    [online.voidRecord, 4],
    [online.editRecord, 4],
    [online.createCreditNote, 2],
    [online.refundDeposit, 1],
    [online.deleteBuyer, 2],
    [online.settleTruckload, 3],
    [online.reopenTruckload, 1],
    [online.decideReviewItem, 20],
  ]),
];
