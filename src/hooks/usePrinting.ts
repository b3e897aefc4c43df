import {useCallback} from 'react';
import {useStore} from 'zustand';
import {useShallow} from 'zustand/react/shallow';
import type {PrintService} from '../services/printing/openPrintService';
import {getJobRecordId, type PrintState} from '../store/printStore';
import type {DisplayRecord} from '../types/ledger';
import type {PrintJob} from '../types/printing';
import {useBusinessServices} from './useServices';

export function usePrintService(): PrintService {
  return useBusinessServices().printing;
}

export function usePrintState<Selected>(
  select: (state: PrintState) => Selected,
): Selected {
  return useStore(usePrintService().store, select);
}

/** Returns the matching jobs in print order. */
export function usePrintJobs(isMatch: (job: PrintJob) => boolean): PrintJob[] {
  return usePrintState(useShallow(({jobs}) => jobs.filter(isMatch)));
}

export function useLatestRecordJob(recordId: string): PrintJob | undefined {
  return usePrintJobs(job => getJobRecordId(job) === recordId).at(-1);
}

export function useIsPrintEnabled(): boolean {
  return usePrintState(({settings}) => settings.isPrintEnabled);
}

/** Returns a stable function that queues a saved record's receipt if the print toggle is on. */
export function usePrintAfterSave(): (record: DisplayRecord) => void {
  const {store, queue} = usePrintService();
  return useCallback(
    record => {
      if (store.getState().settings.isPrintEnabled) {
        queue.printRecords([record], {isReprint: false});
      }
    },
    [store, queue],
  );
}
