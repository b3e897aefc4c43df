import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {isRefusal, mayHaveCommitted} from '../api/errors';
import type {StallbookApi} from '../api/generated';
import type {TrackedWrite} from '../services/UnansweredWrites';
import {useErrorMessage} from './useErrorMessage';
import {useBusinessServices} from './useServices';

interface OnlineWriteOptions<Input, Result> {
  /** Must be idempotent, because Retry calls it again: keep a create's `clientId` in state. */
  send(api: StallbookApi, input: Input): Promise<{data: Result}>;
  onSuccess?(result: Result): void;
  movesMoney?: boolean;
  /** Lets `UnansweredWriteGate` look up this write's outcome if its form closes without an answer. */
  trackedWrite?: TrackedWrite;
}

export interface OnlineWrite<Input> {
  submit(input: Input): void;
  isPending: boolean;
  /** True after a write that moves money got no answer. Only Retry can tell what happened. */
  isOutcomeUnknown: boolean;
  /** While true, the form's values must not change. It may close, so an outage never blocks sales. */
  isLocked: boolean;
  error: unknown;
  errorMessage: string | undefined;
}

/** A write that needs a connection. It completes after the next pull, so screens are current. */
export function useOnlineWrite<Input = void, Result = unknown>({
  send,
  onSuccess,
  movesMoney = false,
  trackedWrite,
}: OnlineWriteOptions<Input, Result>): OnlineWrite<Input> {
  const {t} = useTranslation();
  const {api, requestSync, unansweredWrites} = useBusinessServices();
  const [isOutcomeUnknown, setIsOutcomeUnknown] = useState(false);
  const {mutate, isPending, error} = useMutation({
    async mutationFn(input: Input) {
      const {data} = await (trackedWrite
        ? unansweredWrites.trackWrite(trackedWrite, () => send(api, input))
        : send(api, input));
      await requestSync();
      return data;
    },
    onSuccess(result) {
      setIsOutcomeUnknown(false);
      onSuccess?.(result);
    },
    onError(failure) {
      // Any other failure, such as a rate limit, says nothing about an earlier attempt.
      if (isRefusal(failure)) {
        setIsOutcomeUnknown(false);
      } else if (movesMoney && mayHaveCommitted(failure)) {
        setIsOutcomeUnknown(true);
      }
      requestSync();
    },
  });
  const errorMessage = useErrorMessage(error);
  return {
    submit: input => mutate(input),
    isPending,
    isOutcomeUnknown,
    isLocked: isPending || isOutcomeUnknown,
    error,
    errorMessage:
      error && isOutcomeUnknown ? t('errors.outcomeUnknown') : errorMessage,
  };
}
