import {useMutation} from '@tanstack/react-query';
import type {AxiosProgressEvent} from 'axios';
import {useRef, useState} from 'react';
import type {StallbookApi} from '../api/generated';
import {
  LARGE_TRANSFER_TIMEOUT_MS,
  MODAL_DISMISSAL_MS,
} from '../constants/limits';
import {sleep} from '../utils/timers';
import {useAppServices, useBusinessServices} from './useServices';

const XLSX_MIME_TYPE =
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

interface DownloadOptions {
  responseType: 'arraybuffer';
  timeout: number;
  signal: AbortSignal;
  onDownloadProgress(event: AxiosProgressEvent): void;
}

interface ExportRequest {
  /** Without the extension. */
  fileName: string;
  download(
    api: StallbookApi,
    options: DownloadOptions,
  ): Promise<{data: unknown}>;
}

export interface SpreadsheetExport {
  start(): void;
  cancel(): void;
  isDownloading: boolean;
  /** From 0 to 1; null while the server is still building the file. */
  progress: number | null;
  error: unknown;
}

/** Downloads an .xlsx file and opens the share sheet. `ExportDialog` shows its state. */
export function useSpreadsheetExport({
  fileName,
  download,
}: ExportRequest): SpreadsheetExport {
  const {files} = useAppServices().dependencies;
  const {api} = useBusinessServices();
  const controllerRef = useRef<AbortController>(null);
  const [progress, setProgress] = useState<number | null>(null);
  const [isSharing, setIsSharing] = useState(false);
  const {mutate, reset, isPending, error} = useMutation({
    async mutationFn() {
      controllerRef.current = new AbortController();
      setProgress(null);
      setIsSharing(false);
      const {data} = await download(api, {
        responseType: 'arraybuffer',
        timeout: LARGE_TRANSFER_TIMEOUT_MS,
        signal: controllerRef.current.signal,
        onDownloadProgress: event => setProgress(event.progress ?? null),
      });
      // The share sheet opens only once `ExportDialog` has been dismissed.
      setIsSharing(true);
      await sleep(MODAL_DISMISSAL_MS);
      await files.shareFile({
        name: `${fileName}.xlsx`,
        mimeType: XLSX_MIME_TYPE,
        bytes: data as ArrayBuffer,
      });
    },
  });
  return {
    start: () => mutate(),
    cancel() {
      controllerRef.current?.abort();
      reset();
    },
    isDownloading: isPending && !isSharing,
    progress,
    error,
  };
}
