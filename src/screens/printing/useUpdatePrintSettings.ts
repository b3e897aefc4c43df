import {useTranslation} from 'react-i18next';
import {showToast} from '../../components/Toast';
import {describeError} from '../../hooks/useErrorMessage';
import {usePrintService} from '../../hooks/usePrinting';
import type {PrintSettings} from '../../types/printing';

export function useUpdatePrintSettings(): (
  changes: Partial<PrintSettings>,
) => void {
  const {t} = useTranslation();
  const {updateSettings} = usePrintService();
  return changes => {
    updateSettings(changes).catch(error =>
      showToast(describeError(error, t), 'error'),
    );
  };
}
