import type {JSX} from 'react';
import {useTranslation} from 'react-i18next';
import type {SectionScreenProps} from '../../navigation/types';
import {BusinessScreen} from '../common/BusinessScreen';
import {BusinessSwitchPane} from './BusinessSwitchPane';

export function BusinessSwitchScreen({
  navigation,
}: SectionScreenProps<'BusinessSwitch'>): JSX.Element {
  const {t} = useTranslation();
  return (
    <BusinessScreen title={t('common.switchBusiness')}>
      <BusinessSwitchPane onCurrentPress={() => navigation.goBack()} />
    </BusinessScreen>
  );
}
