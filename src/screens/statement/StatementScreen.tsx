import type {JSX} from 'react';
import {BusinessScreen} from '../common/BusinessScreen';

export function StatementScreen(): JSX.Element {
  return <BusinessScreen title="Statement">{null}</BusinessScreen>;
}
