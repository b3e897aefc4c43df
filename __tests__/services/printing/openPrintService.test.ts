import {createI18n} from '../../../src/services/createI18n';
import {openAppServices} from '../../../src/services/openAppServices';
import {openBusinessServices} from '../../../src/services/openBusinessServices';
import {MAX_HISTORY_JOB_COUNT} from '../../../src/services/printing/PrintQueue';
import {SERVER_WAIT_MS} from '../../../src/services/printing/resolveRecord';
import {buildSaleOperation} from '../../../test/factories';
import {FAKE_PRINTER_TARGET} from '../../../test/FakePrinter';
import {Account} from '../../../test/server/Account';
import {delayResponse} from '../../../test/server/interceptors';
import {TestDevice} from '../../../test/TestDevice';

let owner, buyer, sales, device, printer, app, services, printing, controller;

function advanceTime(durationMs = 1_000) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

async function restartApp() {
  controller?.abort();
  controller = new AbortController();
  app = await openAppServices(device.dependencies, createI18n('en'));
  const scope = {userId: owner.user.id, businessId: owner.business.id};
  services = await openBusinessServices(app, scope, controller.signal);
  printing = services.printing;
  await advanceTime();
}

async function printRecords(records, durationMs) {
  const batchId = printing.queue.printRecords(records, {isReprint: false});
  await advanceTime(durationMs);
  return batchId;
}

function saveSale() {
  return services.queue.saveRecord(buildSaleOperation(buyer));
}

function listJobs() {
  return printing.store.getState().jobs;
}

function listJobStates() {
  return listJobs().map(job => job.state);
}

async function retryJobs() {
  printing.queue.retryJobs(listJobs());
  await advanceTime();
}

function listPrintedNos() {
  return printer
    .getReceiptTexts()
    .map(text => /No\.\d+|P-\w+-\d+/.exec(text)[0]);
}

function listAuditedNos() {
  return owner
    .readRows()
    .listRows('auditEvents')
    .flatMap(event => event.details.printedNo ?? []);
}

/** The next receipt stays in the printer until the returned function is called. */
function pausePrinter() {
  let resumePrinter;
  const resumption = new Promise(resolve => (resumePrinter = resolve));
  printer.onReceipt = jest.fn().mockReturnValueOnce(resumption);
  return resumePrinter;
}

function runOutOfPaperAt(lastReceiptIndex) {
  printer.onReceipt = receiptIndex => {
    if (receiptIndex === lastReceiptIndex) {
      printer.status = 'paper_out';
    }
  };
}

beforeEach(async () => {
  jest.useFakeTimers();
  owner = await Account.createOwner();
  buyer = await owner.createBuyer();
  sales = [
    await owner.createSale(buyer),
    await owner.createSale(buyer),
    await owner.createSale(buyer),
  ];
  device = TestDevice.createSignedIn(owner);
  printer = device.printer;
  await restartApp();
  await printing.updateSettings({target: FAKE_PRINTER_TARGET});
  await advanceTime();
  printer.connectCount = 0;
});

afterEach(() => controller.abort());

describe('printing', () => {
  test('prints a batch in order and marks each job done', async () => {
    await printRecords(sales);

    expect(listPrintedNos()).toEqual(['No.1', 'No.2', 'No.3']);
    expect(listJobStates()).toEqual(['done', 'done', 'done']);
  });

  test('runs one job at a time', async () => {
    pausePrinter();

    await printRecords([sales[0]]);
    await printRecords([sales[1]]);

    expect(listJobStates()).toEqual(['printing', 'queued']);
  });

  test('closes the connection after each job', async () => {
    await printRecords(sales);

    expect(printer).toMatchObject({connectCount: 3, openConnectionCount: 0});
  });

  test('prints each copy and audits the job once', async () => {
    await printing.updateSettings({copies: 3});

    await printRecords([sales[0]]);

    expect(listPrintedNos()).toEqual(['No.1', 'No.1', 'No.1']);
    expect(listAuditedNos()).toEqual(['No.1']);
  });

  test('prints one copy of a document', async () => {
    await printing.updateSettings({copies: 3});

    printing.queue.printDocument('Statement', [{type: 'text', text: '对账单'}]);
    await advanceTime();

    expect(printer.getReceiptTexts()).toEqual(['对账单']);
  });

  test.each(['paper_low', 'unknown'])('prints with status %s', async status => {
    printer.status = status;

    await printRecords([sales[0]], 5_000);

    expect(printing.store.getState()).toMatchObject({
      status,
      jobs: [{state: 'done'}],
    });
  });

  test('Cancel finishes the current job and drops the rest', async () => {
    const resumePrinter = pausePrinter();
    const batchId = await printRecords(sales);

    printing.queue.cancelBatch(batchId);
    resumePrinter();
    await advanceTime();

    expect(listPrintedNos()).toEqual(['No.1']);
  });

  test('keeps a bounded history', async () => {
    await printRecords(Array(MAX_HISTORY_JOB_COUNT + 1).fill(sales[0]));

    await restartApp();

    expect(listJobs()).toHaveLength(MAX_HISTORY_JOB_COUNT);
  });
});

describe('the number of a new record', () => {
  test('is final if the server answers in time', async () => {
    device.network.interceptNextRequest(
      'POST /sales',
      delayResponse(SERVER_WAIT_MS / 2),
    );

    await printRecords([await saveSale()], SERVER_WAIT_MS / 2);

    expect(listPrintedNos()).toEqual(['No.4']);
  });

  test('is provisional if the server is too slow', async () => {
    device.network.interceptNextRequest(
      'POST /sales',
      delayResponse(2 * SERVER_WAIT_MS),
    );

    await printRecords([await saveSale()], SERVER_WAIT_MS);

    expect(listPrintedNos()).toEqual(['P-7F3A-1']);
  });

  test('is provisional at once when offline', async () => {
    device.network.setMode('airplane');

    await printRecords([await saveSale()], 0);

    expect(listPrintedNos()).toEqual(['P-7F3A-1']);
  });

  test('is audited as printed after the record has synced', async () => {
    device.network.setMode('airplane');
    await printRecords([await saveSale()]);

    device.network.setMode('normal');
    await advanceTime();

    expect(listAuditedNos()).toEqual(['P-7F3A-1']);
  });

  test('is final on a retry after a sync and a restart', async () => {
    device.network.setMode('airplane');
    printer.status = 'paper_out';
    await printRecords([await saveSale()]);
    device.network.setMode('normal');
    printer.status = 'connected';
    await advanceTime();
    await restartApp();

    await retryJobs();

    expect(listPrintedNos()).toEqual(['No.4']);
  });
});

describe('failures', () => {
  test.each(['paper_out', 'cover_open'])(
    '%s fails the job before any receipt is sent',
    async status => {
      printer.status = status;

      await printRecords([sales[0]]);

      expect(listJobs()).toMatchObject([{state: 'failed', error: status}]);
      expect(printer.receipts).toEqual([]);
    },
  );

  test('a denied permission fails the job and keeps the record', async () => {
    printer.connectionError = 'bluetooth_denied';
    const sale = await saveSale();

    await printRecords([sale]);

    expect(listJobs()).toMatchObject([
      {state: 'failed', error: 'bluetooth_denied'},
    ]);
    expect(owner.readRows().getRow('records', sale.id).receiptNo).toBe(4);
  });

  test.each([
    ['unreachable', 2],
    ['bluetooth_denied', 1],
  ])('%s fails after %i connection attempts', async (code, expected) => {
    printer.connectionError = code;

    await printRecords(sales);

    expect(printer.connectCount).toBe(expected);
  });

  test('a failed write is not retried automatically', async () => {
    printer.onReceipt = jest.fn().mockRejectedValue(new Error('Broken pipe'));

    await printRecords([sales[0]]);

    expect(listJobs()).toMatchObject([{state: 'failed', error: 'interrupted'}]);
    expect(printer.onReceipt).toHaveBeenCalledTimes(1);
  });

  test('paper out on the second of three receipts fails the last two', async () => {
    runOutOfPaperAt(1);

    await printRecords(sales);

    expect(listJobStates()).toEqual(['done', 'failed', 'failed']);
    expect(listAuditedNos()).toEqual(['No.1']);
  });

  test('Retry continues from the first failed job', async () => {
    runOutOfPaperAt(1);
    await printRecords(sales);
    printer.status = 'connected';

    await retryJobs();

    expect(listPrintedNos()).toEqual(['No.1', 'No.2', 'No.2', 'No.3']);
  });

  test('a job that cannot be stored is reported', async () => {
    device.storage.failingWritePrefix = 'printJob:';

    await printRecords([sales[0]]);

    expect(listJobs()).toMatchObject([
      {state: 'failed', error: 'job_not_stored'},
    ]);
  });

  test('an audit event that cannot be stored is reported on the done job', async () => {
    device.storage.failingWritePrefix = 'queue:';

    await printRecords([sales[0]]);

    expect(listJobs()).toMatchObject([
      {state: 'done', error: 'event_not_stored'},
    ]);
  });

  test('without a chosen printer, a job fails and nothing connects', async () => {
    await printing.updateSettings({target: null});
    await restartApp();

    await printRecords([sales[0]]);

    expect(listJobs()).toMatchObject([{state: 'failed', error: 'no_printer'}]);
    expect(printer.connectCount).toBe(0);
  });
});

describe('a failed job', () => {
  beforeEach(async () => {
    printer.status = 'paper_out';
    await printRecords([sales[0]]);
    printer.status = 'connected';
  });

  test('prints once after a double tap on Retry', async () => {
    const failedJobs = listJobs();

    await retryJobs();
    printing.queue.retryJobs(failedJobs);
    await advanceTime();

    expect(listPrintedNos()).toEqual(['No.1']);
  });

  test('is marked void on Retry if its record was voided meanwhile', async () => {
    await owner.api.voidRecord({
      path: {recordId: sales[0].id},
      body: {reason: 'Wrong buyer'},
    });

    await retryJobs();

    expect(printer.getReceiptTexts()[0]).toContain('** VOID **');
  });

  test('is replaced by a new job for the same record', async () => {
    await printRecords([sales[0]]);

    expect(listJobStates()).toEqual(['done']);
  });

  test('stays dismissed after a restart', async () => {
    printing.queue.dismissJobs(listJobs());

    await restartApp();

    expect(listJobs()).toEqual([]);
  });

  test('is removed from the device at sign-out', async () => {
    await app.auth.signOut();

    expect(await app.storage.readByPrefix('printJob:')).toEqual(new Map());
  });
});

describe('a restart during a job', () => {
  test('fails the job and the rest of its batch', async () => {
    pausePrinter();
    await printRecords(sales);

    await restartApp();

    expect(listJobStates()).toEqual(['failed', 'failed', 'failed']);
    expect(printer.receipts).toEqual([]);
  });

  test('prints the jobs that were queued separately', async () => {
    pausePrinter();
    await printRecords([sales[0]]);
    await printRecords([sales[1]]);

    await restartApp();

    expect(listPrintedNos()).toEqual(['No.2']);
  });
});

test('a rejected sale prints as needing review, without balances', async () => {
  const sale = await services.queue.saveRecord(
    buildSaleOperation(buyer, {depositUsed: 100}),
  );

  await printRecords([sale], SERVER_WAIT_MS);

  const [text] = printer.getReceiptTexts();
  expect(text).toContain('Needs Owner review');
  expect(text).not.toMatch(/debt|deposit/i);
});
