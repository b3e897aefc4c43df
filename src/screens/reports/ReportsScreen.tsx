import type {JSX} from 'react';
import {BusinessScreen} from '../common/BusinessScreen';

export function ReportsScreen(): JSX.Element {
  return <BusinessScreen title="Reports">{null}</BusinessScreen>;
}
