import type {JSX} from 'react';
import {BusinessScreen} from '../common/BusinessScreen';

export function SupplierSheetScreen(): JSX.Element {
  return <BusinessScreen title="SupplierSheet">{null}</BusinessScreen>;
}
