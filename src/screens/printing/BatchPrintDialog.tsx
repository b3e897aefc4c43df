import {useEffectEvent, useLayoutEffect, useState, type JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {Dialog} from '../../components/Dialog';
import {Notice} from '../../components/Notice';
import {colors} from '../../constants/colors';
import {radii, spacing} from '../../constants/spacing';
import {usePrintJobs, usePrintService} from '../../hooks/usePrinting';
import {isJobActive, isJobFailed} from '../../store/printStore';
import type {DisplayRecord} from '../../types/ledger';
import {PrintJobList} from './PrintJobList';
import {useSettingsLinkAction} from './useSettingsLinkAction';

interface BatchPrintDialogProps {
  /** At most `MAX_BATCH_PRINT_COUNT`, in print order. Read once, when the dialog opens. */
  records: readonly DisplayRecord[];
  onClose(): void;
}

/** Starts printing when it is mounted. Closing it cancels the jobs that have not started. */
export function BatchPrintDialog({
  records,
  onClose,
}: BatchPrintDialogProps): JSX.Element | null {
  const {queue} = usePrintService();
  const [batchId, setBatchId] = useState<string | null>(null);
  const startBatch = useEffectEvent(() =>
    setBatchId(queue.printRecords(records, {isReprint: true})),
  );
  useLayoutEffect(() => startBatch(), []);
  return batchId ? (
    <BatchProgressDialog batchId={batchId} onClose={onClose} />
  ) : null;
}

interface BatchProgressDialogProps {
  batchId: string;
  onClose(): void;
}

function BatchProgressDialog({
  batchId,
  onClose,
}: BatchProgressDialogProps): JSX.Element {
  const {t} = useTranslation();
  const {queue} = usePrintService();
  const jobs = usePrintJobs(job => job.batchId === batchId);
  const error = jobs.find(isJobFailed)?.error;
  const settingsLinkAction = useSettingsLinkAction(error, onClose);
  const jobCount = jobs.length;
  const doneCount = jobs.filter(job => job.state === 'done').length;
  const progress = t('printing.batch.progress', {doneCount, jobCount});
  const finishedLabel = t(error ? 'common.close' : 'common.done');
  const retryAction = {
    label: t('common.retry'),
    onPress: () => queue.retryJobs(jobs),
  };
  return (
    <Dialog
      title={t('printing.batch.title')}
      message={progress}
      actions={error ? [retryAction] : []}
      closeLabel={jobs.some(isJobActive) ? t('common.cancel') : finishedLabel}
      onClose={() => {
        queue.cancelBatch(batchId);
        onClose();
      }}>
      <View
        role="progressbar"
        aria-label={progress}
        aria-valuemin={0}
        aria-valuemax={jobCount}
        aria-valuenow={doneCount}
        style={styles.track}>
        <View style={[styles.fill, {flex: doneCount}]} />
        <View style={{flex: jobCount - doneCount}} />
      </View>
      <PrintJobList jobs={jobs} />
      {error && (
        <Notice tone="danger" message={t(`printing.causes.${error}`)} />
      )}
      {settingsLinkAction && (
        <Button icon="cog-outline" {...settingsLinkAction} />
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  track: {
    height: spacing.sm,
    flexDirection: 'row',
    borderRadius: radii.full,
    backgroundColor: colors.brandTint,
  },
  fill: {borderRadius: radii.full, backgroundColor: colors.success},
});
