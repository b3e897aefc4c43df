import type {ReviewItem} from '../../src/api/generated';
import type {LedgerView} from '../../src/types/ledger';
import {generateClientId} from '../../src/utils/ids';
import {
  buildDepositOperation,
  buildRepaymentOperation,
  buildSaleOperation,
} from '../factories';
import {postRecord} from './deliveryInvariants';
import {pickBuyer, type OperationContext} from './queuedOperations';

const REASON = 'Entered by mistake';

function buildCreateFields({device, observations}: OperationContext) {
  const clientId = generateClientId();
  observations.onlineClientIds.add(clientId);
  return {clientId, deviceId: device.options.deviceId};
}

export async function voidRecord({
  random,
  device,
  serverRows,
}: OperationContext): Promise<void> {
  const record = random.pickItem(serverRows.recentRecords);
  if (record) {
    await device.runAction(({api}) =>
      api.voidRecord({path: {recordId: record.id}, body: {reason: REASON}}),
    );
  }
}

export async function editRecord(context: OperationContext): Promise<void> {
  const {random, device, serverRows} = context;
  const record = random.pickItem(serverRows.recentRecords);
  const buyer = await pickBuyer(context);
  if (
    !buyer ||
    !record ||
    record.type === 'credit_note' ||
    record.type === 'deposit_refund'
  ) {
    return;
  }
  const amount = random.nextInteger(1, 20_000);
  const fields = {
    ...buildCreateFields(context),
    replacedRecord: {id: record.id, reason: REASON},
  };
  const replacement = {
    sale: buildSaleOperation(buyer, {...fields, total: amount}),
    repayment: buildRepaymentOperation(buyer, {...fields, received: amount}),
    deposit: buildDepositOperation(buyer, {...fields, amount}),
  }[record.type];
  await device.runAction(({api}) => postRecord(api, replacement));
}

export async function createCreditNote(
  context: OperationContext,
): Promise<void> {
  const {random, device, serverRows} = context;
  const sale = random.pickItem(
    serverRows.recentRecords.filter(record => record.type === 'sale'),
  );
  if (sale) {
    const body = {
      ...buildCreateFields(context),
      saleId: sale.id,
      amount: random.nextInteger(1, sale.total),
      reason: REASON,
      method: sale.buyerId && random.nextBoolean(0.5) ? 'deposit' : 'cash',
      deductFromTruckload: sale.truckloadId !== null,
    } as const;
    await device.runAction(({api}) => api.createCreditNote({body}));
  }
}

export async function refundDeposit(context: OperationContext): Promise<void> {
  const buyer = await pickBuyer(context);
  if (buyer?.depositBalance) {
    const body = {
      ...buildCreateFields(context),
      buyerId: buyer.id,
      amount: buyer.depositBalance,
      method: 'cash',
    } as const;
    await context.device.runAction(({api}) => api.createDepositRefund({body}));
  }
}

export async function deleteBuyer(context: OperationContext): Promise<void> {
  const buyer = await pickBuyer(context);
  if (buyer) {
    await context.device.runAction(({api}) =>
      api.deleteBuyer({path: {buyerId: buyer.id}}),
    );
  }
}

export async function settleTruckload({
  random,
  device,
  view,
  serverRows,
}: OperationContext): Promise<void> {
  const truckload = random.pickItem([...view.openTruckloads.values()]);
  if (truckload) {
    await device.runAction(async ({api}) => {
      const {data} = await api.settleTruckload({
        path: {truckloadId: truckload.id},
        body: {expectedNetAmount: truckload.netAmount},
      });
      serverRows.recordSettlement(data);
    });
  }
}

export async function reopenTruckload({
  device,
  serverRows,
}: OperationContext): Promise<void> {
  const truckload = [...serverRows.truckloads.values()]
    .filter(({status}) => status === 'settled')
    .at(-1);
  if (truckload) {
    await device.runAction(({api}) =>
      api.reopenTruckload({path: {truckloadId: truckload.id}}),
    );
  }
}

export async function decideReviewItem({
  random,
  device,
  view,
}: OperationContext): Promise<void> {
  const item = random.pickItem([...view.pendingReviewItems.values()]);
  if (item) {
    const path = {reviewItemId: item.id};
    const isAccepted = random.nextBoolean(0.7);
    await device.runAction(({api}) =>
      isAccepted
        ? api.acceptReviewItem({path, body: correctRequest(item, view)})
        : api.discardReviewItem({path, body: {reason: REASON}}),
    );
  }
}

function correctRequest(item: ReviewItem, view: LedgerView) {
  const request = JSON.parse(item.request);
  if (item.entryType === 'sale') {
    const depositBalance =
      view.buyers.get(request.buyerId)?.depositBalance ?? 0;
    return {
      ...request,
      truckloadId: null,
      depositUsed: Math.min(request.depositUsed, depositBalance),
    };
  }
  return item.entryType === 'repayment'
    ? {...request, method: 'cash'}
    : request;
}
