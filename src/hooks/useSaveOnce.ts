import {useRef, useState} from 'react';
import {useErrorMessage} from './useErrorMessage';

interface SaveOnce {
  /** Runs `save` unless an earlier call is under way or has succeeded. */
  run(save: () => Promise<void>): void;
  errorMessage: string | undefined;
}

/** Guards a form's queued save, so that a double tap shows one toast and prints one receipt. */
export function useSaveOnce(): SaveOnce {
  const hasStartedRef = useRef(false);
  const [error, setError] = useState<unknown>(null);
  return {
    run(save) {
      if (hasStartedRef.current) {
        return;
      }
      hasStartedRef.current = true;
      save().catch(saveError => {
        hasStartedRef.current = false;
        setError(saveError);
      });
    },
    errorMessage: useErrorMessage(error),
  };
}
