import type {JSX} from 'react';
import {useTranslation} from 'react-i18next';
import type {SectionScreenProps} from '../../navigation/types';
import {BusinessScreen} from '../common/BusinessScreen';
import {BuyerDetail} from './BuyerDetail';

export function BuyerDetailScreen({
  navigation,
  route,
}: SectionScreenProps<'BuyerDetail'>): JSX.Element {
  const {t} = useTranslation();
  return (
    <BusinessScreen title={t('buyers.detail.title')}>
      <BuyerDetail
        buyerId={route.params.buyerId}
        onDeleted={() => navigation.goBack()}
      />
    </BusinessScreen>
  );
}
