import type {SaleDrafts} from '../types/saleDraft';
import type {JsonStorage, StorageWrites} from './JsonStorage';
import {storageKeys, type StorageScope} from './keys';

export function loadDrafts(
  storage: JsonStorage,
  scope: StorageScope,
): Promise<SaleDrafts | null> {
  return storage.read<SaleDrafts>(storageKeys.saleDrafts(scope));
}

/** All drafts share one key, so that a draft is never both current and suspended, or neither. */
export function buildDraftWrites(
  scope: StorageScope,
  {draft, suspendedDrafts}: SaleDrafts,
): StorageWrites {
  return {[storageKeys.saleDrafts(scope)]: {draft, suspendedDrafts}};
}
