import type * as Api from '../../src/api/generated';
import {normalizeName} from '../../src/ledger/names';
import {createApiError} from './errors';
import {defineRoute} from './routing';
import type {Transaction} from './Transaction';

function saveBuyer(transaction: Transaction, buyer: Api.Buyer): Api.Buyer {
  const duplicate = transaction
    .listRows('buyers')
    .find(
      ({id, name, deleted}) =>
        id !== buyer.id &&
        !deleted &&
        normalizeName(name) === normalizeName(buyer.name),
    );
  if (duplicate) {
    throw createApiError('duplicate_buyer_name', {
      existingBuyerId: duplicate.id,
    });
  }
  return transaction.saveRow('buyers', buyer);
}

/** Ignores opening balances. */
export function insertBuyer(
  transaction: Transaction,
  request: Api.BuyerCreate,
): Api.Buyer {
  return saveBuyer(transaction, {
    id: request.clientId,
    businessId: transaction.business.id,
    name: request.name,
    phone: request.phone || null,
    note: request.note || null,
    debtBalance: 0,
    depositBalance: 0,
    lastSaleAt: null,
    lastPrices: [],
    createdAt: transaction.startedAt,
    deleted: false,
    version: transaction.version,
  });
}

function deleteBuyer(transaction: Transaction, buyerId: string): void {
  transaction.requireOwner();
  const buyer = transaction.getRow('buyers', buyerId);
  if (buyer.debtBalance > 0 || buyer.depositBalance > 0) {
    throw createApiError('buyer_has_balance');
  }
  transaction.saveRow('buyers', {...buyer, deleted: true});
}

export const buyerRoutes = [
  defineRoute<Api.CreateBuyerData>('POST', '/buyers', (transaction, {body}) =>
    transaction.insertOnce(
      body.clientId,
      transaction.findRow('buyers', body.clientId),
      () => insertBuyer(transaction, body),
    ),
  ),
  defineRoute<Api.GetBuyerData>(
    'GET',
    '/buyers/{buyerId}',
    (transaction, {path}) => transaction.getRow('buyers', path.buyerId),
  ),
  defineRoute<Api.UpdateBuyerData>(
    'PATCH',
    '/buyers/{buyerId}',
    (transaction, {path, body}) => {
      const buyer = transaction.getRow('buyers', path.buyerId);
      return saveBuyer(transaction, {
        ...buyer,
        ...body,
        name: body.name ?? buyer.name,
      });
    },
  ),
  defineRoute<Api.DeleteBuyerData>(
    'DELETE',
    '/buyers/{buyerId}',
    (transaction, {path}) => deleteBuyer(transaction, path.buyerId),
  ),
];
