import type {JSX} from 'react';
import {BusinessScreen} from '../common/BusinessScreen';

export function SyncScreen(): JSX.Element {
  return <BusinessScreen title="Sync">{null}</BusinessScreen>;
}
