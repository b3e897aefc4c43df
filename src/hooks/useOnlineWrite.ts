import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {ConnectionError, hasErrorCode} from '../api/errors';
import type {StallbookApi} from '../api/generated';
import {useErrorMessage} from './useErrorMessage';
import {useBusinessServices} from './useServices';

interface OnlineWriteOptions<Input, Result> {
  /** Must be idempotent, because Retry calls it again: keep a create's `clientId` in state. */
  send(api: StallbookApi, input: Input): Promise<{data: Result}>;
  onSuccess?(result: Result): void;
  movesMoney?: boolean;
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

/** A write that needs a connection. It settles after the next pull, so screens are current. */
export function useOnlineWrite<Input = void, Result = unknown>({
  send,
  onSuccess,
  movesMoney = false,
}: OnlineWriteOptions<Input, Result>): OnlineWrite<Input> {
  const {t} = useTranslation();
  const {api, requestSync} = useBusinessServices();
  const {mutate, isPending, error} = useMutation({
    async mutationFn(input: Input) {
      const {data} = await send(api, input);
      await requestSync();
      return data;
    },
    onSuccess: result => onSuccess?.(result),
    onError() {
      requestSync();
    },
  });
  const errorMessage = useErrorMessage(error);
  const isOutcomeUnknown =
    movesMoney &&
    (error instanceof ConnectionError ||
      hasErrorCode(error, 'database_unavailable'));
  return {
    submit: input => mutate(input),
    isPending,
    isOutcomeUnknown,
    isLocked: isPending || isOutcomeUnknown,
    error,
    errorMessage: isOutcomeUnknown ? t('errors.outcomeUnknown') : errorMessage,
  };
}
