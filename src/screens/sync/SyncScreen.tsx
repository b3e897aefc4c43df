import type {JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {BusinessScreen} from '../common/BusinessScreen';
import {SyncPane} from './SyncPane';

export function SyncScreen(): JSX.Element {
  const {t} = useTranslation();
  return (
    <BusinessScreen title={t('sync.title')}>
      <SyncPane />
    </BusinessScreen>
  );
}
