import type {JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {BusinessScreen} from '../common/BusinessScreen';
import {PrinterSettingsPane} from './PrinterSettingsPane';

export function PrinterSettingsScreen(): JSX.Element {
  const {t} = useTranslation();
  return (
    <BusinessScreen title={t('printing.title')}>
      <PrinterSettingsPane />
    </BusinessScreen>
  );
}
