import {useNavigation} from '@react-navigation/native';
import {useState, type JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusPill} from '../../components/StatusPill';
import {useLayout} from '../../hooks/useLayout';
import {usePrintJobs, usePrintState} from '../../hooks/usePrinting';
import type {SectionNavigation} from '../../navigation/types';
import {
  isJobActive,
  isJobFailed,
  type PrintState,
} from '../../store/printStore';
import {PrintFailureDialog} from './PrintFailureDialog';
import {STATUS_APPEARANCES, type DisplayStatus} from './statusAppearances';

function getDisplayStatus({jobs, settings, status}: PrintState): DisplayStatus {
  if (jobs.some(isJobFailed)) {
    return 'failed';
  }
  if (!settings.target) {
    return 'no_printer';
  }
  return jobs.some(isJobActive) ? 'printing' : (status ?? 'checking');
}

/** Opens the failed jobs if there are any, and otherwise Printer Settings. */
export function PrinterStatusPill(): JSX.Element {
  const {t} = useTranslation();
  const navigation = useNavigation<SectionNavigation>();
  const {isPhone} = useLayout();
  const status = usePrintState(getDisplayStatus);
  const failedJobs = usePrintJobs(isJobFailed);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  if (isDialogOpen && failedJobs.length === 0) {
    // Otherwise the next failure would open the dialog in the middle of a sale.
    setIsDialogOpen(false);
  }
  const {icon, tone} = STATUS_APPEARANCES[status];
  return (
    <>
      <StatusPill
        icon={icon}
        label={t(`printing.status.${status}`)}
        shortLabel={isPhone ? String(failedJobs.length || '') : undefined}
        needsAttention={tone === 'danger' || tone === 'warning'}
        onPress={() =>
          status === 'failed'
            ? setIsDialogOpen(true)
            : navigation.navigate('PrinterSettings')
        }
      />
      {isDialogOpen && (
        <PrintFailureDialog
          failedJobs={failedJobs}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
