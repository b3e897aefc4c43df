import type {JSX} from 'react';
import {BusinessScreen} from '../common/BusinessScreen';

export function BuyerDetailScreen(): JSX.Element {
  return <BusinessScreen title="BuyerDetail">{null}</BusinessScreen>;
}
