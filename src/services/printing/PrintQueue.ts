import {MAX_BATCH_PRINT_COUNT} from '../../constants/limits';
import {getJobRecordId, isJobFailed} from '../../store/printStore';
import type {DisplayRecord} from '../../types/ledger';
import type {
  PrintContent,
  PrintErrorCode,
  PrintJob,
} from '../../types/printing';
import type {ReceiptDocument} from '../../types/receipt';
import {createMutex} from '../../utils/createMutex';
import {generateClientId} from '../../utils/ids';
import {formatReceiptNo} from '../../utils/recordText';
import {buildJobReceipt} from './buildJobReceipt';
import {encodeReceipt} from './escPos';
import type {PrintContext} from './PrintContext';
import {PrintJobRepository} from './PrintJobRepository';
import {resolveRecord} from './resolveRecord';

/** The history kept of done jobs, and separately of failed ones. */
export const MAX_HISTORY_JOB_COUNT = 2 * MAX_BATCH_PRINT_COUNT;

/** Prints stored jobs one at a time. No method throws: a failure is the state of its job. */
export class PrintQueue {
  private readonly repository: PrintJobRepository;
  private readonly runExclusive = createMutex();

  constructor(private readonly context: PrintContext) {
    this.repository = new PrintJobRepository(context);
  }

  /** Fails the job that a restart interrupted, which may be partly on paper, and prints the others. */
  resumeJobs(): void {
    const interruptedJobs = this.repository
      .listJobs()
      .filter(job => job.state === 'printing');
    interruptedJobs.forEach(job => this.failBatch(job, 'interrupted'));
    this.enqueueJobs(
      this.repository
        .listJobs()
        .filter(job => job.state === 'queued')
        .map(job => ({...job, isStale: true})),
    );
  }

  /** Returns the id of the batch. */
  printRecords(
    records: readonly DisplayRecord[],
    {isReprint}: {isReprint: boolean},
  ): string {
    const recordIds = new Set<string | null>(records.map(({id}) => id));
    // The new job replaces a failed one, whose Retry would print the record a second time.
    this.repository.removeJobs(
      this.repository
        .listJobs()
        .filter(job => isJobFailed(job) && recordIds.has(getJobRecordId(job))),
    );
    return this.addBatch(
      records.map(record => ({type: 'record', record, isReprint})),
      this.context.store.getState().settings.copies,
    );
  }

  /** Prints one copy, and returns the id of the batch. */
  printDocument(title: string, receipt: ReceiptDocument): string {
    return this.addBatch([{type: 'document', title, document: receipt}], 1);
  }

  retryJobs(jobs: readonly PrintJob[]): void {
    this.enqueueJobs(
      this.filterStillFailed(jobs).map(job => ({
        ...job,
        state: 'queued',
        error: null,
        isStale: true,
      })),
    );
  }

  dismissJobs(jobs: readonly PrintJob[]): void {
    this.repository.removeJobs(this.filterStillFailed(jobs));
  }

  /** Removes the jobs that have not started. */
  cancelBatch(batchId: string): void {
    this.repository.removeJobs(this.listQueuedJobs(batchId));
  }

  private addBatch(contents: PrintContent[], copies: number): string {
    const batchId = generateClientId();
    this.enqueueJobs(
      contents.map(content => ({
        id: generateClientId(),
        batchId,
        createdAt: this.context.sync.getTime(),
        content,
        copies,
        state: 'queued',
        error: null,
        isStale: false,
      })),
    );
    return batchId;
  }

  private enqueueJobs(jobs: PrintJob[]): void {
    if (jobs.length > 0) {
      // A storage failure is reported by `printJob`, which stores each job again.
      this.repository.saveJobs(jobs);
      this.runExclusive(() => this.printQueuedJobs());
    }
  }

  private async printQueuedJobs(): Promise<void> {
    while (!this.context.signal.aborted) {
      const job = this.repository
        .listJobs()
        .find(({state}) => state === 'queued');
      if (!job) {
        return;
      }
      await this.printJob(job).catch(() => this.failBatch(job, 'interrupted'));
      this.trimHistory();
    }
  }

  private async printJob(queuedJob: PrintJob): Promise<void> {
    const {store, client, sync, i18n} = this.context;
    const {target, columnCount} = store.getState().settings;
    if (!target) {
      return this.failBatch(queuedJob, 'no_printer');
    }
    if (
      !(await this.repository.saveJobs([{...queuedJob, state: 'printing'}]))
    ) {
      return this.failBatch(queuedJob, 'job_not_stored');
    }
    const job = await this.refreshContent(queuedJob);
    const bytes = encodeReceipt(
      buildJobReceipt(job.content, sync.ledgerStore.getState(), i18n.t),
      columnCount,
    );
    const error = await client.printReceipt(target, bytes, job.copies);
    return error ? this.failBatch(job, error) : this.completeJob(job);
  }

  private async refreshContent(job: PrintJob): Promise<PrintJob> {
    const {content} = job;
    if (content.type === 'document') {
      return job;
    }
    const record = await resolveRecord(this.context.sync, content.record, job);
    return {...job, content: {...content, record}};
  }

  /** Stores a record's done job and its audit event atomically. */
  private async completeJob(job: PrintJob): Promise<void> {
    const {sync, deviceId} = this.context;
    const doneJob: PrintJob = {...job, state: 'done'};
    if (job.content.type === 'document') {
      await this.repository.saveJobs([doneJob]);
      return;
    }
    const {record} = job.content;
    const request = {
      clientId: job.id,
      recordId: record.id,
      printedNo: formatReceiptNo(record),
      printedAt: new Date(sync.getTime()).toISOString(),
      deviceId,
    };
    const isStored = await this.repository.saveJobs([doneJob], extraWrites =>
      sync.queue.saveOperation({type: 'print_event', request}, {extraWrites}),
    );
    if (!isStored) {
      await this.repository.saveJobs([{...doneJob, error: 'event_not_stored'}]);
    }
  }

  /** Also fails the rest of the job's batch, so that Retry keeps the receipts in order. */
  private failBatch(job: PrintJob, error: PrintErrorCode): void {
    this.repository.saveJobs(
      [job, ...this.listQueuedJobs(job.batchId)].map(batchJob => ({
        ...batchJob,
        state: 'failed',
        error,
      })),
    );
  }

  private trimHistory(): void {
    for (const state of ['done', 'failed']) {
      const jobs = this.repository
        .listJobs()
        .filter(job => job.state === state);
      this.repository.removeJobs(jobs.slice(0, -MAX_HISTORY_JOB_COUNT));
    }
  }

  private listQueuedJobs(batchId: string): PrintJob[] {
    return this.repository
      .listJobs()
      .filter(job => job.batchId === batchId && job.state === 'queued');
  }

  /** Reads the current state, so that a double tap on Retry prints once. */
  private filterStillFailed(jobs: readonly PrintJob[]): PrintJob[] {
    const jobIds = new Set(jobs.map(job => job.id));
    return this.repository
      .listJobs()
      .filter(job => jobIds.has(job.id) && isJobFailed(job));
  }
}
