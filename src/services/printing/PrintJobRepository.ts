import type {StorageWrites} from '../../storage/JsonStorage';
import {getPrintJobKey} from '../../storage/printStorage';
import type {PrintJob} from '../../types/printing';
import {createMutex} from '../../utils/createMutex';
import type {PrintContext} from './PrintContext';

/** Changes jobs in the store at once, and then in storage in the same order. */
export class PrintJobRepository {
  private readonly runExclusive = createMutex();

  constructor(private readonly context: PrintContext) {}

  listJobs(): readonly PrintJob[] {
    return this.context.store.getState().jobs;
  }

  /** Adds or replaces `jobs`, and resolves with whether `write` stored them. */
  saveJobs(
    jobs: readonly PrintJob[],
    write = (writes: StorageWrites) => this.context.storage.write(writes),
  ): Promise<boolean> {
    const {scope, store} = this.context;
    const jobsById = new Map(
      [...this.listJobs(), ...jobs].map(job => [job.id, job]),
    );
    store.setState({jobs: [...jobsById.values()]});
    const writes = Object.fromEntries(
      jobs.map(job => [getPrintJobKey(scope, job), job]),
    );
    return this.tryWrite(() => write(writes));
  }

  removeJobs(jobs: readonly PrintJob[]): void {
    if (jobs.length === 0) {
      return;
    }
    const {scope, store, storage} = this.context;
    const removedIds = new Set(jobs.map(job => job.id));
    store.setState({
      jobs: this.listJobs().filter(job => !removedIds.has(job.id)),
    });
    const writes = Object.fromEntries(
      jobs.map(job => [getPrintJobKey(scope, job), null]),
    );
    this.tryWrite(() => storage.writeAndCompact(writes));
  }

  private tryWrite(write: () => Promise<void>): Promise<boolean> {
    return this.runExclusive(write).then(
      () => true,
      () => false,
    );
  }
}
