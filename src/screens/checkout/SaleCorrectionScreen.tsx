import type {JSX} from 'react';
import {BusinessScreen} from '../common/BusinessScreen';

export function SaleCorrectionScreen(): JSX.Element {
  return <BusinessScreen title="SaleCorrection">{null}</BusinessScreen>;
}
