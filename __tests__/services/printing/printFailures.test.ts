import {advanceTime, PrintFixture} from '../../../test/PrintFixture';

let fixture;

beforeEach(async () => {
  jest.useFakeTimers();
  fixture = await PrintFixture.create();
});

afterEach(() => fixture.stopApp());

describe('failures', () => {
  test.each(['paper_out', 'cover_open'])(
    '%s fails the job before any receipt is sent',
    async status => {
      fixture.printer.status = status;

      await fixture.printRecords([fixture.sales[0]]);

      expect(fixture.listJobs()).toMatchObject([
        {state: 'failed', error: status},
      ]);
      expect(fixture.printer.receipts).toEqual([]);
    },
  );

  test('a denied permission fails the job and keeps the record', async () => {
    fixture.printer.connectionError = 'bluetooth_denied';
    const sale = await fixture.saveSale();

    await fixture.printRecords([sale]);

    expect(fixture.listJobs()).toMatchObject([
      {state: 'failed', error: 'bluetooth_denied'},
    ]);
    expect(fixture.owner.readRows().getRow('records', sale.id).receiptNo).toBe(
      4,
    );
  });

  test.each([
    ['unreachable', 2],
    ['bluetooth_denied', 1],
  ])('%s fails after %i connection attempts', async (code, expected) => {
    fixture.printer.connectionError = code;

    await fixture.printRecords(fixture.sales);

    expect(fixture.printer.connectCount).toBe(expected);
  });

  test('a failed write is not retried automatically', async () => {
    fixture.printer.onReceipt = jest
      .fn()
      .mockRejectedValue(new Error('Broken pipe'));

    await fixture.printRecords([fixture.sales[0]]);

    expect(fixture.listJobs()).toMatchObject([
      {state: 'failed', error: 'interrupted'},
    ]);
    expect(fixture.printer.onReceipt).toHaveBeenCalledTimes(1);
  });

  test('paper out on the second of three receipts fails the last two', async () => {
    fixture.runOutOfPaperAt(1);

    await fixture.printRecords(fixture.sales);

    expect(fixture.listJobStates()).toEqual(['done', 'failed', 'failed']);
    expect(fixture.listAuditedNos()).toEqual(['No.1']);
  });

  test('Retry continues from the first failed job', async () => {
    fixture.runOutOfPaperAt(1);
    await fixture.printRecords(fixture.sales);
    fixture.printer.status = 'connected';

    await fixture.retryJobs();

    expect(fixture.listPrintedNos()).toEqual(['No.1', 'No.2', 'No.2', 'No.3']);
  });

  test('a job that cannot be stored is reported', async () => {
    fixture.device.storage.failingWritePrefix = 'printJob:';

    await fixture.printRecords([fixture.sales[0]]);

    expect(fixture.listJobs()).toMatchObject([
      {state: 'failed', error: 'job_not_stored'},
    ]);
  });

  test('an audit event that cannot be stored is reported on the done job', async () => {
    fixture.device.storage.failingWritePrefix = 'queue:';

    await fixture.printRecords([fixture.sales[0]]);

    expect(fixture.listJobs()).toMatchObject([
      {state: 'done', error: 'event_not_stored'},
    ]);
  });

  test('without a chosen printer, a job fails and nothing connects', async () => {
    await fixture.printing.updateSettings({target: null});
    await fixture.restartApp();

    await fixture.printRecords([fixture.sales[0]]);

    expect(fixture.listJobs()).toMatchObject([
      {state: 'failed', error: 'no_printer'},
    ]);
    expect(fixture.printer.connectCount).toBe(0);
  });
});

describe('a failed job', () => {
  beforeEach(async () => {
    fixture.printer.status = 'paper_out';
    await fixture.printRecords([fixture.sales[0]]);
    fixture.printer.status = 'connected';
  });

  test('prints once after a double tap on Retry', async () => {
    const failedJobs = fixture.listJobs();

    await fixture.retryJobs();
    fixture.printing.queue.retryJobs(failedJobs);
    await advanceTime();

    expect(fixture.listPrintedNos()).toEqual(['No.1']);
  });

  test('is marked void on Retry if its record was voided meanwhile', async () => {
    await fixture.owner.api.voidRecord({
      path: {recordId: fixture.sales[0].id},
      body: {reason: 'Wrong buyer'},
    });

    await fixture.retryJobs();

    expect(fixture.printer.getReceiptTexts()[0]).toContain('** VOID **');
  });

  test('is replaced by a new job for the same record', async () => {
    await fixture.printRecords([fixture.sales[0]]);

    expect(fixture.listJobStates()).toEqual(['done']);
  });

  test('stays dismissed after a restart', async () => {
    fixture.printing.queue.dismissJobs(fixture.listJobs());

    await fixture.restartApp();

    expect(fixture.listJobs()).toEqual([]);
  });

  test('is removed from the device at sign-out', async () => {
    await fixture.app.auth.signOut();

    expect(await fixture.app.storage.readByPrefix('printJob:')).toEqual(
      new Map(),
    );
  });
});

describe('a restart during a job', () => {
  test('fails the job and the rest of its batch', async () => {
    fixture.pausePrinter();
    await fixture.printRecords(fixture.sales);

    await fixture.restartApp();

    expect(fixture.listJobStates()).toEqual(['failed', 'failed', 'failed']);
    expect(fixture.printer.receipts).toEqual([]);
  });

  test('prints the jobs that were queued separately', async () => {
    fixture.pausePrinter();
    await fixture.printRecords([fixture.sales[0]]);
    await fixture.printRecords([fixture.sales[1]]);

    await fixture.restartApp();

    expect(fixture.listPrintedNos()).toEqual(['No.2']);
  });
});
