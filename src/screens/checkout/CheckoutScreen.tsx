import type {JSX} from 'react';
import {BusinessScreen} from '../common/BusinessScreen';

export function CheckoutScreen(): JSX.Element {
  return <BusinessScreen title="Checkout">{null}</BusinessScreen>;
}
