import type {JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {BusinessScreen} from '../common/BusinessScreen';
import {TeamPane} from './TeamPane';

export function TeamScreen(): JSX.Element {
  const {t} = useTranslation();
  return (
    <BusinessScreen title={t('team.title')}>
      <TeamPane />
    </BusinessScreen>
  );
}
