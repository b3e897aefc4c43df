import {useLayoutEffect, useState} from 'react';
import {MODAL_DISMISSAL_MS} from '../constants/limits';

let lastDismissalTime = -Infinity;

/** Returns false until the modal that the caller's own replaces has been dismissed. */
export function useCanPresentModal(): boolean {
  const [canPresent, setCanPresent] = useState(false);
  useLayoutEffect(() => {
    const isDismissing = Date.now() - lastDismissalTime < MODAL_DISMISSAL_MS;
    setCanPresent(!isDismissing);
    const timer = isDismissing
      ? setTimeout(() => setCanPresent(true), MODAL_DISMISSAL_MS)
      : undefined;
    return () => {
      clearTimeout(timer);
      lastDismissalTime = Date.now();
    };
  }, []);
  return canPresent;
}
