import {buildSaleOperation} from '../../../test/factories';
import {setUpSync, startSync} from '../../../test/startSync';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const HOUR_MS = 3_600_000;

async function saveSaleTime(sync, buyer) {
  const {createdAt} = await sync.queue.saveRecord(buildSaleOperation(buyer));
  return Date.parse(createdAt);
}

test.each([
  ['ahead', 30 * HOUR_MS],
  ['behind', -30 * HOUR_MS],
])(
  "a device whose clock is %s dates an offline sale by the server's clock",
  async (_description, clockErrorMs) => {
    const {buyer, device, network, sync} = await setUpSync();
    device.clockErrorMs = clockErrorMs;
    await sync.requestSync();

    network.setMode('airplane');
    await jest.advanceTimersByTimeAsync(60_000);

    expect(await saveSaleTime(sync, buyer)).toBe(Date.now());
  },
);

test('a clock that is set back offline dates no sale before the last pull', async () => {
  const {buyer, device, network, sync} = await setUpSync();
  const lastPullTime = Date.now();
  network.setMode('airplane');

  device.clockErrorMs = -30 * HOUR_MS;

  expect(await saveSaleTime(sync, buyer)).toBe(lastPullTime);
});

test('an offset measured by a pull without changes survives a restart', async () => {
  const {buyer, device, network, sync} = await setUpSync();
  device.clockErrorMs = 30 * HOUR_MS;
  await sync.requestSync();
  sync.stop();

  network.setMode('airplane');
  const restartedSync = await startSync(device);

  expect(await saveSaleTime(restartedSync, buyer)).toBe(Date.now());
});
