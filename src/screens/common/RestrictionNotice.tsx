import type {JSX} from 'react';
import {Notice} from '../../components/Notice';
import {useIsOwner} from '../../hooks/useLedger';
import {useIsOnline} from '../../hooks/useSyncStatus';

interface RestrictionNoticeProps {
  clerkMessage: string;
  offlineMessage: string;
}

/** A banner on why a pane that needs an Owner and a connection is read-only; otherwise nothing. */
export function RestrictionNotice({
  clerkMessage,
  offlineMessage,
}: RestrictionNoticeProps): JSX.Element | null {
  const isOwner = useIsOwner();
  const isOnline = useIsOnline();
  if (!isOwner) {
    return (
      <Notice
        isBanner
        tone="neutral"
        icon="lock-outline"
        message={clerkMessage}
      />
    );
  }
  return isOnline ? null : (
    <Notice
      isBanner
      tone="warning"
      icon="cloud-off-outline"
      message={offlineMessage}
    />
  );
}
