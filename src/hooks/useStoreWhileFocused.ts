import {NavigationContext} from '@react-navigation/native';
import {useCallback, useContext, useSyncExternalStore} from 'react';
import type {StoreApi} from 'zustand/vanilla';
import type {SectionNavigation} from '../navigation/types';

/**
 * Like zustand's `useStore`, except that a covered screen renders for a change only when it
 * reappears. A sale therefore renders no more for the screens that are mounted behind Checkout.
 */
export function useStoreWhileFocused<State, Selected>(
  store: StoreApi<State>,
  select: (state: State) => Selected,
): Selected {
  // Undefined outside a screen, such as in the section bar or in the children of a Sheet.
  const navigation = useContext(NavigationContext) as
    SectionNavigation | undefined;
  const subscribe = useCallback(
    (onChange: () => void) => {
      // The screen of a top tab gets no transition event; the stack screen around it does.
      const parent = navigation?.getParent<SectionNavigation | undefined>();
      const subscriptions = [
        store.subscribe(() => {
          if (!navigation || navigation.isFocused()) {
            onChange();
          }
        }),
        navigation?.addListener('focus', onChange),
        // The iOS back gesture reveals a screen before it has the focus.
        navigation?.addListener('transitionStart', onChange),
        parent?.addListener('transitionStart', onChange),
      ];
      return () => subscriptions.forEach(unsubscribe => unsubscribe?.());
    },
    [navigation, store],
  );
  return useSyncExternalStore(subscribe, () => select(store.getState()));
}
