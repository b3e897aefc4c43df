import {useEffect, useState, type JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, type ButtonProps} from '../../components/Button';
import {showToast} from '../../components/Toast';
import {usePrintJobs, usePrintService} from '../../hooks/usePrinting';
import {isJobActive, isJobFailed} from '../../store/printStore';
import type {ReceiptDocument} from '../../types/receipt';
import {PrintFailureDialog} from './PrintFailureDialog';

interface DocumentPrintButtonProps extends Partial<
  Omit<ButtonProps, 'onPress'>
> {
  /** Names the job in the print history. */
  title: string;
  buildDocument(): ReceiptDocument;
  /** False on a screen that lists failed jobs itself. */
  hasFailureDialog?: boolean;
}

/** Prints a document other than a record's receipt, and reports the outcome. */
export function DocumentPrintButton({
  title,
  buildDocument,
  hasFailureDialog = true,
  ...buttonProps
}: DocumentPrintButtonProps): JSX.Element {
  const {t} = useTranslation();
  const {queue} = usePrintService();
  const [batchId, setBatchId] = useState<string | null>(null);
  const jobs = usePrintJobs(job => job.batchId === batchId);
  const isDone = jobs[0]?.state === 'done';

  useEffect(() => {
    if (isDone) {
      showToast(t('printing.documentPrinted', {title}));
      setBatchId(null);
    }
  }, [isDone, title, t]);

  return (
    <>
      <Button
        label={t('printing.print')}
        icon="printer-outline"
        {...buttonProps}
        isLoading={buttonProps.isLoading || jobs.some(isJobActive)}
        onPress={() => setBatchId(queue.printDocument(title, buildDocument()))}
      />
      {hasFailureDialog && jobs.some(isJobFailed) && (
        <PrintFailureDialog
          failedJobs={jobs}
          onClose={() => setBatchId(null)}
        />
      )}
    </>
  );
}
