import type {JSX} from 'react';
import {BusinessScreen} from '../common/BusinessScreen';

export function PrinterSettingsScreen(): JSX.Element {
  return <BusinessScreen title="PrinterSettings">{null}</BusinessScreen>;
}
