import type {JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Dialog} from '../../components/Dialog';
import {Notice} from '../../components/Notice';
import {usePrintService} from '../../hooks/usePrinting';
import type {PrintJob} from '../../types/printing';
import {PrintJobList} from './PrintJobList';
import {useSettingsLinkAction} from './useSettingsLinkAction';

interface PrintFailureDialogProps {
  failedJobs: readonly PrintJob[];
  onClose(): void;
}

export function PrintFailureDialog({
  failedJobs,
  onClose,
}: PrintFailureDialogProps): JSX.Element {
  const {t} = useTranslation();
  const {queue} = usePrintService();
  const error = failedJobs.at(-1)?.error;
  const settingsLinkAction = useSettingsLinkAction(error, onClose);
  const hasRecord = failedJobs.some(job => job.content.type === 'record');
  return (
    <Dialog
      title={t('printing.status.failed')}
      message={hasRecord ? t('printing.recordsAreSaved') : undefined}
      closeLabel={t('printing.later')}
      onClose={onClose}
      actions={[
        {
          label: t('printing.dismiss'),
          variant: 'secondary',
          onPress: () => queue.dismissJobs(failedJobs),
        },
        {label: t('common.retry'), onPress: () => queue.retryJobs(failedJobs)},
      ]}>
      <PrintJobList jobs={failedJobs} />
      {error && (
        <Notice tone="danger" message={t(`printing.causes.${error}`)} />
      )}
      {settingsLinkAction && (
        <Button icon="cog-outline" {...settingsLinkAction} />
      )}
    </Dialog>
  );
}
