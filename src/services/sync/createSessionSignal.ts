import type {StorageScope} from '../../storage/keys';
import type {SessionStore} from '../../store/sessionStore';

/**
 * Returns a signal that aborts with `parentSignal`, or as soon as the session leaves `scope`.
 * React aborts only on unmount, by which time a pull could have written to a cleared cache.
 */
export function createSessionSignal(
  sessionStore: SessionStore,
  scope: StorageScope,
  parentSignal: AbortSignal,
): AbortSignal {
  if (parentSignal.aborted) {
    return parentSignal;
  }
  const controller = new AbortController();
  const unsubscribe = sessionStore.subscribe(({session}) => {
    if (
      session?.user.id !== scope.userId ||
      session.business?.id !== scope.businessId
    ) {
      controller.abort();
    }
  });
  parentSignal.addEventListener('abort', () => controller.abort());
  controller.signal.addEventListener('abort', unsubscribe);
  return controller.signal;
}
