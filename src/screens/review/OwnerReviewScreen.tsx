import type {JSX} from 'react';
import {BusinessScreen} from '../common/BusinessScreen';

export function OwnerReviewScreen(): JSX.Element {
  return <BusinessScreen title="OwnerReview">{null}</BusinessScreen>;
}
