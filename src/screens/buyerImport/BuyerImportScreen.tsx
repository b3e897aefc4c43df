import type {JSX} from 'react';
import {BusinessScreen} from '../common/BusinessScreen';

export function BuyerImportScreen(): JSX.Element {
  return <BusinessScreen title="BuyerImport">{null}</BusinessScreen>;
}
