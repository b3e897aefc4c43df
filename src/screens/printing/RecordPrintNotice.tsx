import type {JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {Icon} from '../../components/Icon';
import {Notice} from '../../components/Notice';
import {Text} from '../../components/Text';
import {colors} from '../../constants/colors';
import {radii, spacing} from '../../constants/spacing';
import {useLatestRecordJob, usePrintService} from '../../hooks/usePrinting';
import {useSettingsLinkAction} from './useSettingsLinkAction';

/** The state of the record's latest print job on this device; nothing if it has none. */
export function RecordPrintNotice({
  recordId,
}: {
  recordId: string;
}): JSX.Element | null {
  const {t} = useTranslation();
  const {queue} = usePrintService();
  const job = useLatestRecordJob(recordId);
  const settingsLinkAction = useSettingsLinkAction(job?.error);
  if (!job) {
    return null;
  }
  const cause = job.error && t(`printing.causes.${job.error}`);
  if (job.state !== 'failed') {
    const tone = job.state === 'done' ? 'success' : 'brand';
    return (
      <Notice
        tone={cause ? 'warning' : tone}
        icon="printer-outline"
        message={cause ?? t(`printing.recordNotice.${job.state}`)}
      />
    );
  }
  return (
    <View style={styles.failure}>
      <View style={styles.summary}>
        <Icon name="printer-alert" color="danger" />
        <View role="alert" style={styles.lines}>
          <Text variant="bodyBold" color="danger">
            {t('printing.status.failed')}
          </Text>
          <Text variant="caption" color="danger">
            {cause}
          </Text>
        </View>
      </View>
      <View style={styles.actions}>
        {settingsLinkAction && (
          <Button {...settingsLinkAction} style={styles.remedy} />
        )}
        <Button
          label={t('common.retry')}
          variant="primary"
          onPress={() => queue.retryJobs([job])}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  failure: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.dangerBorder,
    borderRadius: radii.control,
    backgroundColor: colors.dangerTint,
  },
  summary: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 240,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  lines: {flex: 1},
  actions: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  remedy: {flexShrink: 1},
});
