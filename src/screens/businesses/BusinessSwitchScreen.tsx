import type {JSX} from 'react';
import {BusinessScreen} from '../common/BusinessScreen';

export function BusinessSwitchScreen(): JSX.Element {
  return <BusinessScreen title="BusinessSwitch">{null}</BusinessScreen>;
}
