import {ConnectionError} from '../../src/api/errors';
import {UnansweredWrites} from '../../src/services/UnansweredWrites';
import {JsonStorage} from '../../src/storage/JsonStorage';
import {MemoryStorage} from '../../test/MemoryStorage';
import {Account} from '../../test/server/Account';

const SUBJECT = 'buyer-1';

async function sendWithoutAnswer() {
  const {api} = await Account.createOwner();
  const storage = await JsonStorage.open(new MemoryStorage());
  const writes = new UnansweredWrites(api, storage, {
    userId: 'user-1',
    businessId: 'business-1',
  });
  const write = {
    subject: SUBJECT,
    rowType: 'buyer',
    rowId: writes.getClientId(SUBJECT),
  };
  await writes
    .trackWrite(write, () => Promise.reject(new ConnectionError('timeout')))
    .catch(() => undefined);
  const createRow = () =>
    api.createBuyer({body: {clientId: write.rowId, name: 'Canteen'}});
  return {writes, write, createRow};
}

test('an attempt that the server does not have keeps its clientId', async () => {
  const {writes, write} = await sendWithoutAnswer();

  await writes.fetchCreatedRow(write);

  expect(writes.getClientId(SUBJECT)).toBe(write.rowId);
});

test('a removed attempt is followed by a new clientId', async () => {
  const {writes, write} = await sendWithoutAnswer();

  await writes.removeWrite(write);

  expect(writes.getClientId(SUBJECT)).not.toBe(write.rowId);
});

test('a successful retry is followed by a new clientId', async () => {
  const {writes, write, createRow} = await sendWithoutAnswer();

  await writes.trackWrite(write, createRow);

  expect(writes.getClientId(SUBJECT)).not.toBe(write.rowId);
});
