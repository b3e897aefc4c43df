import type {JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {BusinessScreen} from '../common/BusinessScreen';
import {OwnerReviewPane} from './OwnerReviewPane';

export function OwnerReviewScreen(): JSX.Element {
  const {t} = useTranslation();
  return (
    <BusinessScreen title={t('review.title')}>
      <OwnerReviewPane />
    </BusinessScreen>
  );
}
