import {useEffect, type JSX} from 'react';
import {useBuyerName} from '../../hooks/useBuyerName';
import type {SectionScreenProps} from '../../navigation/types';
import {BusinessScreen} from '../common/BusinessScreen';
import {SaleForm} from './form/SaleForm';
import {SaveControls} from './form/SaveControls';
import {useKeepAwake} from './useKeepAwake';
import {useFormStore, useSaleForm} from './useSaleForm';

/** The phone's form, which returns to the buyers once its draft is saved, held or cleared. */
export function SaleFormScreen({
  navigation,
}: SectionScreenProps<'SaleForm'>): JSX.Element {
  const store = useFormStore();
  const buyerName = useBuyerName(useSaleForm(({draft}) => draft.buyerId));
  useKeepAwake();

  useEffect(
    () =>
      store.subscribe(({draft}, previous) => {
        if (
          draft.buyerId === undefined &&
          previous.draft.buyerId !== undefined
        ) {
          navigation.popTo('Checkout');
        }
      }),
    [navigation, store],
  );

  return (
    <BusinessScreen title={buyerName}>
      <SaleForm saveControls={<SaveControls />} />
    </BusinessScreen>
  );
}
