import {useLayoutEffect, useMemo, useState, type JSX} from 'react';
import {createStore, useStore, type StoreApi} from 'zustand';

type ElementStore = StoreApi<{element: JSX.Element}>;

/**
 * Returns an element that keeps its identity and shows the latest `element`, so that the
 * components around it do not render for a change of `element`.
 */
export function useStableElement(element: JSX.Element): JSX.Element {
  const [store] = useState<ElementStore>(() => createStore(() => ({element})));
  useLayoutEffect(() => store.setState({element}), [element, store]);
  return useMemo(() => <StoredElement store={store} />, [store]);
}

function StoredElement({store}: {store: ElementStore}): JSX.Element {
  return useStore(store, state => state.element);
}
