import {randomUUID} from 'node:crypto';

export async function createSales(account, buyer, saleCount) {
  const sales = [];
  while (sales.length < saleCount) {
    sales.push(await account.createSale(buyer, {total: 1_000}));
  }
  return sales;
}

export async function createCreditNote(account, sale, fields) {
  const {data} = await account.api.createCreditNote({
    body: {
      clientId: randomUUID(),
      deviceId: sale.deviceId,
      saleId: sale.id,
      reason: 'Spoiled',
      ...fields,
    },
  });
  return data;
}

export function voidRecord(account, record, reason = 'Mistake') {
  return account.api.voidRecord({path: {recordId: record.id}, body: {reason}});
}
