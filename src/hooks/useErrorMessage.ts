import type {TFunction} from 'i18next';
import {useTranslation} from 'react-i18next';
import {ApiError, ConnectionError} from '../api/errors';
import {StorageError} from '../storage/JsonStorage';

export function describeError(error: unknown, t: TFunction): string {
  if (error instanceof ApiError) {
    // A newer server can send a code that this version has no string for.
    return t([`errors.api.${error.code}`, 'errors.unknown']);
  }
  if (error instanceof ConnectionError) {
    return t('errors.connection');
  }
  return t(error instanceof StorageError ? 'errors.storage' : 'errors.unknown');
}

/** Returns `error` in the user's words, or undefined if there is none. */
export function useErrorMessage(error: unknown): string | undefined {
  const {t} = useTranslation();
  return error ? describeError(error, t) : undefined;
}
