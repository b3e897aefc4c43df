import {useMutation} from '@tanstack/react-query';
import type {TFunction} from 'i18next';
import {useTranslation} from 'react-i18next';
import {hasErrorCode} from '../../api/errors';
import type {ImportFileErrorDetails, ImportPreview} from '../../api/generated';
import {buildUploadOptions} from '../../api/spreadsheetUpload';
import {MAX_IMPORT_BYTE_COUNT} from '../../constants/limits';
import {describeError} from '../../hooks/useErrorMessage';
import {useAppServices, useBusinessServices} from '../../hooks/useServices';
import type {PickedFile} from '../../types/dependencies';

class FileTooLargeError extends Error {
  name = 'FileTooLargeError';
}

interface ImportPreviewState {
  /** Keeps the current file if the user cancels the system dialog. */
  pickFile(): void;
  file: PickedFile | undefined;
  preview: ImportPreview | undefined;
  isLoading: boolean;
  errorMessage: string | undefined;
}

function describeFileError(error: unknown, t: TFunction): string {
  if (
    error instanceof FileTooLargeError ||
    hasErrorCode(error, 'payload_too_large')
  ) {
    return t('buyerImport.fileTooLarge');
  }
  if (hasErrorCode(error, 'import_file_invalid')) {
    const {reason, column} = error.details as ImportFileErrorDetails;
    return t(`buyerImport.fileErrors.${reason}`, {
      column: column ? t(`buyerImport.columns.${column}`) : '',
    });
  }
  return describeError(error, t);
}

export function useImportPreview(): ImportPreviewState {
  const {t} = useTranslation();
  const {files} = useAppServices().dependencies;
  const {api} = useBusinessServices();
  const upload = useMutation({
    async mutationFn(file: PickedFile) {
      if ((file.byteCount ?? 0) > MAX_IMPORT_BYTE_COUNT) {
        throw new FileTooLargeError(
          `byteCount=${file.byteCount} exceeds ${MAX_IMPORT_BYTE_COUNT}`,
        );
      }
      return (await api.previewImport(buildUploadOptions(file))).data;
    },
  });
  const picker = useMutation({
    mutationFn: () => files.pickSpreadsheet(),
    onSuccess: file => file && upload.mutate(file),
    onError: () => upload.reset(),
  });
  const uploadErrorMessage = upload.error
    ? describeFileError(upload.error, t)
    : undefined;
  return {
    pickFile: () => !picker.isPending && picker.mutate(),
    file: upload.variables,
    preview: upload.data,
    isLoading: upload.isPending,
    errorMessage: picker.error
      ? t('buyerImport.fileErrors.unreadable')
      : uploadErrorMessage,
  };
}
