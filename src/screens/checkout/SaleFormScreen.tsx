import type {JSX} from 'react';
import {BusinessScreen} from '../common/BusinessScreen';

export function SaleFormScreen(): JSX.Element {
  return <BusinessScreen title="SaleForm">{null}</BusinessScreen>;
}
