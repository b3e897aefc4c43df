import {MAX_WRITE_OFF} from '../../src/constants/limits';
import {sumLineAmounts} from '../../src/ledger/saleTotals';
import type {BuyerAccount, LedgerView} from '../../src/types/ledger';
import {
  buildBuyerOperation,
  buildDepositOperation,
  buildPrintEventOperation,
  buildRepaymentOperation,
  buildSaleOperation,
  buildSettlementLineOperation,
  buildTruckloadOperation,
} from '../factories';
import type {Observations} from './Observations';
import type {Random} from './Random';
import type {ServerRows} from './ServerRows';
import type {SimulatedDevice} from './SimulatedDevice';

// Few buyers and truckloads are in use at a time, so that the devices' writes conflict.
const ACTIVE_BUYER_COUNT = 4;
const OPERATIONS_PER_NEW_BUYER = 50;
const MAX_OPEN_TRUCKLOAD_COUNT = 3;

export interface OperationContext {
  operationIndex: number;
  random: Random;
  device: SimulatedDevice;
  /** What the user of `device` sees. */
  view: LedgerView;
  serverRows: ServerRows;
  observations: Observations;
}

/** If the device does not know the picked buyer, adds them and resolves with undefined. */
export async function pickBuyer({
  operationIndex,
  random,
  device,
  view,
}: OperationContext): Promise<BuyerAccount | undefined> {
  const buyerNumber =
    Math.floor(operationIndex / OPERATIONS_PER_NEW_BUYER) +
    random.nextInteger(1, ACTIVE_BUYER_COUNT);
  const name = `Buyer ${buyerNumber}`;
  const buyer = [...view.buyers.values()].find(
    row => row.name === name && !row.deleted,
  );
  if (!buyer) {
    await device.saveOperation(buildBuyerOperation({name}));
  }
  return buyer;
}

export async function saveSale(context: OperationContext): Promise<void> {
  const {random, device, view, observations} = context;
  const buyer = await pickBuyer(context);
  const lines = Array.from({length: random.nextInteger(1, 3)}, () => ({
    product: `Product ${random.nextInteger(1, 5)}`,
    qty: String(random.nextInteger(10, 400) / 10),
    unit: 'kg',
    unitPrice: random.nextInteger(50, 300),
  }));
  const total = sumLineAmounts(lines);
  const partialPayment = random.nextBoolean(0.3)
    ? random.nextInteger(0, total)
    : 0;
  const paidNow = buyer ? partialPayment : total;
  const sale = buildSaleOperation(buyer ?? null, {
    lines,
    total,
    paidNow,
    paymentMethod: paidNow > 0 ? 'cash' : null,
    depositUsed:
      buyer && random.nextBoolean(0.6)
        ? Math.min(buyer.depositBalance, total - paidNow)
        : 0,
    truckloadId: random.nextBoolean(0.4)
      ? random.pickItem([...view.openTruckloads.keys()])
      : null,
  });
  const {clientId} = sale.request;

  await device.saveOperation(sale);
  if (observations.savedOperations.has(clientId) && random.nextBoolean(0.1)) {
    await device.saveOperation(buildPrintEventOperation({id: clientId}));
  }
}

export async function saveRepayment(context: OperationContext): Promise<void> {
  const {random, device} = context;
  const buyer = await pickBuyer(context);
  if (!buyer?.debtBalance) {
    return;
  }
  const {debtBalance, depositBalance} = buyer;
  const maxWriteOff = random.nextBoolean(0.4)
    ? random.nextInteger(0, Math.min(MAX_WRITE_OFF, debtBalance - 1))
    : 0;
  const received =
    maxWriteOff > 0
      ? debtBalance - maxWriteOff
      : random.nextInteger(1, debtBalance + 2_000);
  const method =
    received <= Math.min(depositBalance, debtBalance) ? 'deposit' : 'cash';
  await device.saveOperation(
    buildRepaymentOperation(buyer, {received, method, maxWriteOff}),
  );
}

export async function saveDeposit(context: OperationContext): Promise<void> {
  const buyer = await pickBuyer(context);
  if (buyer) {
    const amount = context.random.nextInteger(1, 20_000);
    await context.device.saveOperation(buildDepositOperation(buyer, {amount}));
  }
}

export async function saveTruckload({
  random,
  device,
  view,
}: OperationContext): Promise<void> {
  if (view.openTruckloads.size < MAX_OPEN_TRUCKLOAD_COUNT) {
    const commissionBasisPoints = random.pickItem([null, 600]);
    await device.saveOperation(
      buildTruckloadOperation({commissionBasisPoints}),
    );
  }
}

export async function saveSettlementLine({
  random,
  device,
  view,
}: OperationContext): Promise<void> {
  const truckload = random.pickItem([...view.openTruckloads.values()]);
  if (truckload) {
    const amount = -random.nextInteger(1, 5_000);
    await device.saveOperation(
      buildSettlementLineOperation(truckload, {amount}),
    );
  }
}
