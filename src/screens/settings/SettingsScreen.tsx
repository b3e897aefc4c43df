import type {JSX} from 'react';
import {BusinessScreen} from '../common/BusinessScreen';

export function SettingsScreen(): JSX.Element {
  return <BusinessScreen title="Settings">{null}</BusinessScreen>;
}
