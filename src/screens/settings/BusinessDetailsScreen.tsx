import type {JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {BusinessScreen} from '../common/BusinessScreen';
import {BusinessDetailsPane} from './BusinessDetailsPane';

export function BusinessDetailsScreen(): JSX.Element {
  const {t} = useTranslation();
  return (
    <BusinessScreen title={t('settings.business.title')}>
      <BusinessDetailsPane />
    </BusinessScreen>
  );
}
