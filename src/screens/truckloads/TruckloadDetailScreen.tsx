import type {JSX} from 'react';
import {useTranslation} from 'react-i18next';
import type {SectionScreenProps} from '../../navigation/types';
import {BusinessScreen} from '../common/BusinessScreen';
import {TruckloadDetail} from './TruckloadDetail';

export function TruckloadDetailScreen({
  navigation,
  route,
}: SectionScreenProps<'TruckloadDetail'>): JSX.Element {
  const {t} = useTranslation();
  const {truckloadId} = route.params;
  return (
    <BusinessScreen title={t('terms.truckload')}>
      <TruckloadDetail
        key={truckloadId}
        truckloadId={truckloadId}
        onDeleted={() => navigation.goBack()}
      />
    </BusinessScreen>
  );
}
