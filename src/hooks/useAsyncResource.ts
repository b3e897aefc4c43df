import {useEffect, useState} from 'react';

export interface AsyncResource<Value> {
  value?: Value;
  error?: unknown;
  retry(): void;
}

/** Calls `open`, which must be memoized, on mount, and aborts its signal on unmount. */
export function useAsyncResource<Value>(
  open: (signal: AbortSignal) => Promise<Value>,
): AsyncResource<Value> {
  const [attemptCount, setAttemptCount] = useState(0);
  const [result, setResult] = useState<Omit<AsyncResource<Value>, 'retry'>>({});

  useEffect(() => {
    const controller = new AbortController();
    const {signal} = controller;
    open(signal).then(
      value => !signal.aborted && setResult({value}),
      error => !signal.aborted && setResult({error}),
    );
    return () => controller.abort();
  }, [open, attemptCount]);

  return {...result, retry: () => setAttemptCount(count => count + 1)};
}
