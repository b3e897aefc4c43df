import type {JSX} from 'react';
import {BusinessScreen} from '../common/BusinessScreen';

export function TeamScreen(): JSX.Element {
  return <BusinessScreen title="Team">{null}</BusinessScreen>;
}
