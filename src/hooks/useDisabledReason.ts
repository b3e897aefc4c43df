import {useTranslation} from 'react-i18next';
import {useIsOwner} from './useLedger';
import {useIsOnline} from './useSyncStatus';

type Requirement = 'owner' | 'connection';

/** Returns why an action with these requirements is disabled, or undefined if it is available. */
export function useDisabledReason(
  ...requirements: Requirement[]
): string | undefined {
  const {t} = useTranslation();
  const isOwner = useIsOwner();
  const isOnline = useIsOnline();
  if (requirements.includes('owner') && !isOwner) {
    return t('common.ownerOnly');
  }
  return requirements.includes('connection') && !isOnline
    ? t('common.needsConnection')
    : undefined;
}
