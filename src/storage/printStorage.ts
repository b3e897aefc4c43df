import type {PrintJob, PrintSettings} from '../types/printing';
import type {JsonStorage} from './JsonStorage';
import {storageKeys, type StorageScope} from './keys';

export const DEFAULT_PRINT_SETTINGS: PrintSettings = {
  target: null,
  columnCount: 32,
  copies: 1,
  isPrintEnabled: false,
};

export async function loadPrintSettings(
  storage: JsonStorage,
): Promise<PrintSettings> {
  const settings = await storage.read<PrintSettings>(storageKeys.printSettings);
  return settings ?? DEFAULT_PRINT_SETTINGS;
}

export function getPrintJobKey(scope: StorageScope, job: PrintJob): string {
  return storageKeys.printJobsPrefix(scope) + job.id;
}

export async function loadPrintJobs(
  storage: JsonStorage,
  scope: StorageScope,
): Promise<PrintJob[]> {
  const jobs = await storage.readByPrefix<PrintJob>(
    storageKeys.printJobsPrefix(scope),
  );
  return [...jobs.values()].sort((left, right) =>
    left.id < right.id ? -1 : 1,
  );
}
