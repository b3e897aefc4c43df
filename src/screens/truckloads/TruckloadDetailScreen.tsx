import type {JSX} from 'react';
import {BusinessScreen} from '../common/BusinessScreen';

export function TruckloadDetailScreen(): JSX.Element {
  return <BusinessScreen title="TruckloadDetail">{null}</BusinessScreen>;
}
