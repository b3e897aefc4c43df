import {NavigationContext} from '@react-navigation/native';
import {useCallback, useContext, useSyncExternalStore} from 'react';
import type {StoreApi} from 'zustand/vanilla';

/**
 * Like zustand's `useStore`, except that a covered screen renders for a change only when it has
 * the focus again. A sale therefore costs the same however many screens are mounted.
 */
export function useStoreWhileFocused<State, Selected>(
  store: StoreApi<State>,
  select: (state: State) => Selected,
): Selected {
  // Undefined outside a screen, such as in a sheet or in the section bar.
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (onChange: () => void) => {
      const unsubscribeFromStore = store.subscribe(() => {
        if (!navigation || navigation.isFocused()) {
          onChange();
        }
      });
      const unsubscribeFromFocus = navigation?.addListener('focus', onChange);
      return () => {
        unsubscribeFromStore();
        unsubscribeFromFocus?.();
      };
    },
    [navigation, store],
  );
  return useSyncExternalStore(subscribe, () => select(store.getState()));
}
