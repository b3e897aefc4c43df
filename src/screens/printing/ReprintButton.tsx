import type {JSX} from 'react';
import {useTranslation} from 'react-i18next';
import type {StyleProp, ViewStyle} from 'react-native';
import {Button} from '../../components/Button';
import {useLatestRecordJob, usePrintService} from '../../hooks/usePrinting';
import {isJobActive} from '../../store/printStore';
import type {DisplayRecord} from '../../types/ledger';

interface ReprintButtonProps {
  record: DisplayRecord;
  style?: StyleProp<ViewStyle>;
}

/** `RecordPrintNotice` shows the outcome. */
export function ReprintButton({
  record,
  style,
}: ReprintButtonProps): JSX.Element {
  const {t} = useTranslation();
  const {queue} = usePrintService();
  const job = useLatestRecordJob(record.id);
  return (
    <Button
      label={t('printing.reprint')}
      icon="printer-outline"
      isLoading={job !== undefined && isJobActive(job)}
      onPress={() => queue.printRecords([record], {isReprint: true})}
      style={style}
    />
  );
}
