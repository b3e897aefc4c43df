import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import type {Role} from '../../src/api/generated';
import {LARGE_TRANSFER_TIMEOUT_MS} from '../../src/constants/limits';
import {buildConfirmedRows} from '../../src/ledger/changeSets';
import {
  assertBusinessesIsolated,
  assertEntriesDeliveredOnce,
  assertReplaysChangeNothing,
} from './deliveryInvariants';
import {assertRowsEqual} from './deviceInvariants';
import {createUser} from './devServer';
import {assertLedgerInvariants} from './ledgerInvariants';
import {Observations} from './Observations';
import {CLERK_OPERATIONS, OWNER_OPERATIONS} from './operationMix';
import type {OperationContext} from './queuedOperations';
import {Random} from './Random';
import {ServerRows} from './ServerRows';
import {SimulatedDevice} from './SimulatedDevice';

const OPERATIONS_PER_LEDGER_CHECK = 50;
const OPERATIONS_PER_FULL_CHECK = 1_000;
/** The simulation outpaces any user, so an online device with more entries gets time to sync. */
const MAX_ONLINE_ENTRY_COUNT = 8;
const MAX_SYNC_ATTEMPT_COUNT = 5;

export interface SimulationOptions {
  seed: string;
  operationCount: number;
  isIdempotencyDisabled: boolean;
  onFullCheck(completedCount: number): void;
}

type Simulation = Awaited<ReturnType<typeof setUpSimulation>>;

/** Rejects at the first violated invariant. Resolves with how often each event occurred. */
export async function runSimulation(
  options: SimulationOptions,
): Promise<Map<string, number>> {
  const simulation = await setUpSimulation(options);
  const {devices, serverRows, observations} = simulation;
  const {operationCount} = options;
  let completedCount = 0;
  while (completedCount < operationCount) {
    const endIndex = Math.min(
      completedCount + OPERATIONS_PER_LEDGER_CHECK,
      operationCount,
    );
    await runOperations(simulation, completedCount, endIndex);
    completedCount = endIndex;
    if (
      completedCount % OPERATIONS_PER_FULL_CHECK === 0 ||
      completedCount === operationCount
    ) {
      await assertAllInvariants(simulation);
      options.onFullCheck(completedCount);
    } else {
      await serverRows.pullChanges();
      assertLedgerInvariants(serverRows);
    }
  }
  devices.forEach(device => device.killApp());
  serverRows.records.forEach(({type, voided}) =>
    observations.countEvent(`record ${voided ? 'void' : type}`),
  );
  serverRows.reviewItems.forEach(({status}) =>
    observations.countEvent(`review ${status}`),
  );
  return observations.eventCounts;
}

async function createBusiness() {
  const business = {id: randomUUID(), name: 'Green Valley Produce'};
  const {contact, api} = await createUser(business.id);
  await api.createBusiness({
    body: {clientId: business.id, name: business.name},
  });
  const serverRows = new ServerRows(api);
  await serverRows.pullChanges();
  return {business, ownerContact: contact, serverRows};
}

async function setUpSimulation({
  seed,
  isIdempotencyDisabled,
}: SimulationOptions) {
  const observations = new Observations();
  const {business, ownerContact, serverRows} = await createBusiness();
  const {serverRows: otherBusinessRows} = await createBusiness();

  async function addMember(role: Role): Promise<string> {
    const {contact, api} = await createUser(business.id);
    const {data} = await serverRows.api.createInvite({
      path: {businessId: business.id},
      body: {contact, role},
    });
    await api.acceptInvite({path: {memberId: data.id}});
    return contact;
  }

  const devices = [
    {isOwner: true, contacts: [ownerContact]},
    {isOwner: true, contacts: [await addMember('owner')]},
    {
      isOwner: false,
      contacts: [await addMember('clerk'), await addMember('clerk')],
    },
  ].map(
    (users, index) =>
      new SimulatedDevice(
        {
          ...users,
          business,
          isIdempotencyDisabled,
          deviceId: `seed-${seed}-dev${index}`,
        },
        observations,
      ),
  );
  for (const device of devices) {
    await device.switchUser();
    device.faults.isEnabled = true;
  }
  return {
    seed,
    devices,
    serverRows,
    otherBusinessRows,
    observations,
  };
}

/** The devices work concurrently, each on the operations that the seed assigns to it. */
async function runOperations(
  {seed, devices, serverRows, observations}: Simulation,
  startIndex: number,
  endIndex: number,
): Promise<void> {
  await Promise.all(
    devices.map(async device => {
      for (
        let operationIndex = startIndex;
        operationIndex < endIndex;
        operationIndex += 1
      ) {
        const random = new Random(`${seed}:${operationIndex}`);
        if (random.pickItem(devices) === device) {
          const view = await waitForView(device);
          await runOperation({
            operationIndex,
            random,
            device,
            view,
            serverRows,
            observations,
          });
        }
      }
    }),
  );
}

async function runOperation(context: OperationContext): Promise<void> {
  const {random, device, observations} = context;
  const operation = random.pickItem(
    device.options.isOwner ? OWNER_OPERATIONS : CLERK_OPERATIONS,
  );
  assert(operation);
  observations.countEvent(`operation ${operation.name}`);
  await operation(context);
  await device.runAction(async ({ledgerStore, requestSync}) => {
    if (
      !device.network.isOffline &&
      ledgerStore.getState().entries.length > MAX_ONLINE_ENTRY_COUNT
    ) {
      await requestSync();
    }
  });
  observations.throwFirstViolation();
}

/** After a sign-in, the app shows nothing until it has a snapshot. */
async function waitForView(device: SimulatedDevice) {
  while (true) {
    const {view} = (await device.openApp()).ledgerStore.getState();
    if (view) {
      return view;
    }
    await device.runAction(app => app.requestSync());
  }
}

async function drainQueue(device: SimulatedDevice): Promise<void> {
  const {requestSync, ledgerStore, statusStore} = await device.openApp();
  for (
    let attemptCount = 0;
    attemptCount < MAX_SYNC_ATTEMPT_COUNT;
    attemptCount += 1
  ) {
    await requestSync();
    if (!statusStore.getState().error) {
      assert.deepEqual(ledgerStore.getState().entries, []);
      return;
    }
  }
  throw statusStore.getState().error;
}

/** Stops the faults, lets every device sync, checks everything, and starts the faults again. */
async function assertAllInvariants({
  devices,
  serverRows,
  otherBusinessRows,
  observations,
}: Simulation): Promise<void> {
  for (const device of devices) {
    device.faults.isEnabled = false;
    device.network.isOffline = false;
  }
  await Promise.all(devices.map(drainQueue));
  await Promise.all(devices.map(({network}) => network.waitForDeliveries()));

  await serverRows.pullChanges();
  assertLedgerInvariants(serverRows);
  assertEntriesDeliveredOnce(serverRows, observations);
  await assertReplaysChangeNothing(serverRows, observations);
  await assertBusinessesIsolated(serverRows, otherBusinessRows);

  const {data: snapshot} = await serverRows.api.getSnapshot({
    timeout: LARGE_TRANSFER_TIMEOUT_MS,
  });
  const snapshotRows = buildConfirmedRows(snapshot);
  for (const device of devices) {
    await drainQueue(device);
    assertRowsEqual(
      (await device.openApp()).ledgerStore.getState().view,
      snapshotRows,
    );
    assertRowsEqual(await device.loadStoredRows(), snapshotRows);
    device.faults.isEnabled = true;
  }
  observations.throwFirstViolation();
}
