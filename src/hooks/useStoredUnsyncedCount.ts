import {useCallback} from 'react';
import {countUnsyncedEntries} from '../storage/queueStorage';
import {useAsyncResource, type AsyncResource} from './useAsyncResource';
import {useAppServices} from './useServices';

/** Reads the count once from storage, so it also covers businesses that are not open. */
export function useStoredUnsyncedCount(
  userId: string,
  businessId?: string,
): AsyncResource<number> {
  const {storage} = useAppServices();
  return useAsyncResource(
    useCallback(
      () => countUnsyncedEntries(storage, userId, businessId),
      [storage, userId, businessId],
    ),
  );
}
