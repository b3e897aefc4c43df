import type {JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {Dialog} from '../../components/Dialog';
import {colors} from '../../constants/colors';
import {useErrorMessage} from '../../hooks/useErrorMessage';
import type {SpreadsheetExport} from '../../hooks/useSpreadsheetExport';

/** Shows the progress or the failure of an export, and nothing while it is idle. */
export function ExportDialog({
  start,
  cancel,
  isDownloading,
  progress,
  error,
}: SpreadsheetExport): JSX.Element | null {
  const {t} = useTranslation();
  const errorMessage = useErrorMessage(error);
  if (errorMessage) {
    return (
      <Dialog
        title={t('common.exportStatus.failed')}
        error={errorMessage}
        actions={[{label: t('common.retry'), onPress: start}]}
        onClose={cancel}
      />
    );
  }
  if (!isDownloading) {
    return null;
  }
  const message =
    progress === null
      ? t('common.exportStatus.preparing')
      : t('common.exportStatus.downloading', {
          percent: Math.round(progress * 100),
        });
  return (
    <Dialog
      title={t('common.export')}
      message={message}
      closeLabel={t('common.cancel')}
      onClose={cancel}>
      <ActivityIndicator
        aria-label={message}
        size="large"
        color={colors.brand}
      />
    </Dialog>
  );
}
