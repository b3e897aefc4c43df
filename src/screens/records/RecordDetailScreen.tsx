import type {JSX} from 'react';
import {BusinessScreen} from '../common/BusinessScreen';

export function RecordDetailScreen(): JSX.Element {
  return <BusinessScreen title="RecordDetail">{null}</BusinessScreen>;
}
