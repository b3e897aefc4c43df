import type {JSX} from 'react';
import {BusinessScreen} from '../common/BusinessScreen';

export function BuyersScreen(): JSX.Element {
  return <BusinessScreen title="Buyers">{null}</BusinessScreen>;
}
