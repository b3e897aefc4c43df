import type {JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Badge} from '../../components/Badge';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Notice} from '../../components/Notice';
import {Text} from '../../components/Text';
import {spacing} from '../../constants/spacing';
import {
  usePrintJobs,
  usePrintService,
  usePrintState,
} from '../../hooks/usePrinting';
import {isJobFailed} from '../../store/printStore';
import {PrintJobList} from './PrintJobList';
import {PrintJobRow} from './PrintJobRow';

const RECENT_JOB_COUNT = 10;

export function FailedJobsCard(): JSX.Element | null {
  const {t} = useTranslation();
  const {queue} = usePrintService();
  const status = usePrintState(state => state.status);
  const jobs = usePrintJobs(isJobFailed);
  const error = jobs.at(-1)?.error;
  if (!error) {
    return null;
  }
  const isExplainedByStatus = error === status;
  return (
    <Card
      title={t('printing.jobs.failed')}
      headerAccessory={<Badge label={String(jobs.length)} tone="danger" />}
      isPadded>
      <PrintJobList jobs={jobs} />
      {!isExplainedByStatus && (
        <Notice tone="danger" message={t(`printing.causes.${error}`)} />
      )}
      <View style={styles.actions}>
        <Button
          label={t('printing.dismiss')}
          onPress={() => queue.dismissJobs(jobs)}
          style={styles.action}
        />
        <Button
          label={t('common.retry')}
          variant="primary"
          onPress={() => queue.retryJobs(jobs)}
          style={styles.action}
        />
      </View>
    </Card>
  );
}

export function RecentJobsCard(): JSX.Element {
  const {t} = useTranslation();
  const jobs = usePrintJobs(job => !isJobFailed(job))
    .slice(-RECENT_JOB_COUNT)
    .reverse();
  return (
    <Card title={t('printing.jobs.recent')} isPadded={jobs.length === 0}>
      {jobs.length === 0 ? (
        <Text color="textMuted">{t('printing.jobs.empty')}</Text>
      ) : (
        <View role="list">
          {jobs.map(job => (
            <PrintJobRow key={job.id} job={job} />
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: {flexDirection: 'row', gap: spacing.sm},
  action: {flex: 1},
});
