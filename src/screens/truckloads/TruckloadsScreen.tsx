import type {JSX} from 'react';
import {BusinessScreen} from '../common/BusinessScreen';

export function TruckloadsScreen(): JSX.Element {
  return <BusinessScreen title="Truckloads">{null}</BusinessScreen>;
}
