import {fireEvent, screen} from '@testing-library/react-native';
import {getEntryKey} from '../../src/storage/queueStorage';
import {
  buildBuyerOperation,
  buildDepositOperation,
  buildEntry,
  buildPrintEventOperation,
  buildRepaymentOperation,
  buildSaleOperation,
  buildSettlementLineOperation,
  buildTruckloadOperation,
} from '../../test/factories';
import {renderApp} from '../../test/renderApp';

const row = {id: 'row-1'};

/** Restarts the app offline with `operations` queued, and opens the Sync screen. */
async function openQueue(operations) {
  const {account, device} = await renderApp();
  screen.unmount();
  device.network.setMode('airplane');
  operations.forEach((operation, index) => {
    const entry = buildEntry(operation, {
      sequence: index + 1,
      createdBy: account.user.id,
    });
    device.storage.values.set(
      getEntryKey(account.business.id, entry),
      JSON.stringify(entry),
    );
  });
  await renderApp({account, device});
  fireEvent.press(await screen.findByLabelText(/not synced|Offline/));
}

test.each([
  ['Sale', buildSaleOperation(row)],
  ['Repayment', buildRepaymentOperation(row)],
  ['Deposit', buildDepositOperation(row)],
  ['New buyer', buildBuyerOperation()],
  ['New truckload', buildTruckloadOperation()],
  ['Settlement line', buildSettlementLineOperation(row)],
  ['Receipt printed', buildPrintEventOperation(row)],
])('the queue describes an entry as "%s"', async (label, operation) => {
  await openQueue([operation]);

  expect(
    await screen.findByText(`${label} · 2027-01-08 10:00`),
  ).toBeOnTheScreen();
});

test('a queue of 2,000 entries renders only its first rows', async () => {
  await openQueue(Array.from({length: 2_000}, () => buildSaleOperation(row)));

  const badges = await screen.findAllByText('Not synced');

  expect(badges.length).toBeLessThan(50);
});
