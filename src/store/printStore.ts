import {createStore, type StoreApi} from 'zustand/vanilla';
import type {PrinterStatus, PrintJob, PrintSettings} from '../types/printing';

export interface PrintState {
  settings: PrintSettings;
  /** In print order, oldest first. */
  jobs: readonly PrintJob[];
  /** The result of the last contact with the chosen printer; null before the first. */
  status: PrinterStatus | null;
  isCheckingStatus: boolean;
}

export type PrintStore = StoreApi<PrintState>;

export function createPrintStore(
  settings: PrintSettings,
  jobs: readonly PrintJob[],
): PrintStore {
  return createStore<PrintState>(() => ({
    settings,
    jobs,
    status: null,
    isCheckingStatus: false,
  }));
}

export function isJobActive(job: PrintJob): boolean {
  return job.state === 'queued' || job.state === 'printing';
}

export function isJobFailed(job: PrintJob): boolean {
  return job.state === 'failed';
}

export function getJobRecordId({content}: PrintJob): string | null {
  return content.type === 'record' ? content.record.id : null;
}
