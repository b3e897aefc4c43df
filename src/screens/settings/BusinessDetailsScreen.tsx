import type {JSX} from 'react';
import {BusinessScreen} from '../common/BusinessScreen';

export function BusinessDetailsScreen(): JSX.Element {
  return <BusinessScreen title="BusinessDetails">{null}</BusinessScreen>;
}
