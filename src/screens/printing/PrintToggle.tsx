import type {JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {ToggleRow} from '../../components/ToggleRow';
import {useIsPrintEnabled} from '../../hooks/usePrinting';
import {useUpdatePrintSettings} from './useUpdatePrintSettings';

interface PrintToggleProps {
  isIconOnly?: boolean;
}

/** One remembered switch, shared by every record form. */
export function PrintToggle(props: PrintToggleProps): JSX.Element {
  const {t} = useTranslation();
  const updateSettings = useUpdatePrintSettings();
  return (
    <ToggleRow
      label={t('printing.toggle')}
      icon="printer-outline"
      isOn={useIsPrintEnabled()}
      onChange={isPrintEnabled => updateSettings({isPrintEnabled})}
      {...props}
    />
  );
}
