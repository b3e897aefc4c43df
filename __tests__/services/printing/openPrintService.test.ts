import {MAX_HISTORY_JOB_COUNT} from '../../../src/services/printing/PrintQueue';
import {SERVER_WAIT_MS} from '../../../src/services/printing/resolveRecord';
import {buildSaleOperation} from '../../../test/factories';
import {advanceTime, PrintFixture} from '../../../test/PrintFixture';
import {delayResponse} from '../../../test/server/interceptors';

let fixture;

beforeEach(async () => {
  jest.useFakeTimers();
  fixture = await PrintFixture.create();
});

afterEach(() => fixture.stopApp());

describe('printing', () => {
  test('prints a batch in order and marks each job done', async () => {
    await fixture.printRecords(fixture.sales);

    expect(fixture.listPrintedNos()).toEqual(['No.1', 'No.2', 'No.3']);
    expect(fixture.listJobStates()).toEqual(['done', 'done', 'done']);
  });

  test('runs one job at a time', async () => {
    fixture.pausePrinter();

    await fixture.printRecords([fixture.sales[0]]);
    await fixture.printRecords([fixture.sales[1]]);

    expect(fixture.listJobStates()).toEqual(['printing', 'queued']);
  });

  test('closes the connection after each job', async () => {
    await fixture.printRecords(fixture.sales);

    expect(fixture.printer).toMatchObject({
      connectCount: 3,
      openConnectionCount: 0,
    });
  });

  test('prints each copy and audits the job once', async () => {
    await fixture.printing.updateSettings({copies: 3});

    await fixture.printRecords([fixture.sales[0]]);

    expect(fixture.listPrintedNos()).toEqual(['No.1', 'No.1', 'No.1']);
    expect(fixture.listAuditedNos()).toEqual(['No.1']);
  });

  test('prints one copy of a document', async () => {
    await fixture.printing.updateSettings({copies: 3});

    fixture.printing.queue.printDocument('Statement', [
      {type: 'text', text: '对账单'},
    ]);
    await advanceTime();

    expect(fixture.printer.getReceiptTexts()).toEqual(['对账单']);
  });

  test.each(['paper_low', 'unknown'])('prints with status %s', async status => {
    fixture.printer.status = status;

    await fixture.printRecords([fixture.sales[0]], 5_000);

    expect(fixture.printing.store.getState()).toMatchObject({
      status,
      jobs: [{state: 'done'}],
    });
  });

  test('Cancel finishes the current job and drops the rest', async () => {
    const resumePrinter = fixture.pausePrinter();
    const batchId = await fixture.printRecords(fixture.sales);

    fixture.printing.queue.cancelBatch(batchId);
    resumePrinter();
    await advanceTime();

    expect(fixture.listPrintedNos()).toEqual(['No.1']);
  });

  test('keeps a bounded history', async () => {
    await fixture.printRecords(
      Array(MAX_HISTORY_JOB_COUNT + 1).fill(fixture.sales[0]),
    );

    await fixture.restartApp();

    expect(fixture.listJobs()).toHaveLength(MAX_HISTORY_JOB_COUNT);
  });
});

describe('the number of a new record', () => {
  test('is final if the server answers in time', async () => {
    fixture.device.network.interceptNextRequest(
      'POST /sales',
      delayResponse(SERVER_WAIT_MS / 2),
    );

    await fixture.printRecords([await fixture.saveSale()], SERVER_WAIT_MS / 2);

    expect(fixture.listPrintedNos()).toEqual(['No.4']);
  });

  test('is provisional if the server is too slow', async () => {
    fixture.device.network.interceptNextRequest(
      'POST /sales',
      delayResponse(2 * SERVER_WAIT_MS),
    );

    await fixture.printRecords([await fixture.saveSale()], SERVER_WAIT_MS);

    expect(fixture.listPrintedNos()).toEqual(['P-7F3A-1']);
  });

  test('is provisional at once when offline', async () => {
    fixture.device.network.setMode('airplane');

    await fixture.printRecords([await fixture.saveSale()], 0);

    expect(fixture.listPrintedNos()).toEqual(['P-7F3A-1']);
  });

  test('is audited as printed after the record has synced', async () => {
    fixture.device.network.setMode('airplane');
    await fixture.printRecords([await fixture.saveSale()]);

    fixture.device.network.setMode('normal');
    await advanceTime();

    expect(fixture.listAuditedNos()).toEqual(['P-7F3A-1']);
  });

  test('is final on a retry after a sync and a restart', async () => {
    fixture.device.network.setMode('airplane');
    fixture.printer.status = 'paper_out';
    await fixture.printRecords([await fixture.saveSale()]);
    fixture.device.network.setMode('normal');
    fixture.printer.status = 'connected';
    await advanceTime();
    await fixture.restartApp();

    await fixture.retryJobs();

    expect(fixture.listPrintedNos()).toEqual(['No.4']);
  });
});

test('a rejected sale prints as needing review, without balances', async () => {
  const sale = await fixture.services.queue.saveRecord(
    buildSaleOperation(fixture.buyer, {depositUsed: 100}),
  );

  await fixture.printRecords([sale], SERVER_WAIT_MS);

  const [text] = fixture.printer.getReceiptTexts();
  expect(text).toContain('Needs Owner review');
  expect(text).not.toMatch(/debt|deposit/i);
});
