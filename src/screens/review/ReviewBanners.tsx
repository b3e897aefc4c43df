import {useMemo, useState, type JSX} from 'react';
import {useTranslation} from 'react-i18next';
import type {ReviewItem} from '../../api/generated';
import {Notice} from '../../components/Notice';
import {useDisabledReason} from '../../hooks/useDisabledReason';
import {useLedgerState} from '../../hooks/useLedger';
import {
  selectOrphanedItems,
  type OrphanedItem,
} from '../../services/acceptOrphanedItems';
import {RestrictionNotice} from '../common/RestrictionNotice';
import {AcceptAllDialog} from './AcceptAllDialog';

/** What concerns the whole list: why it cannot be decided, what is missing, and Accept all. */
export function ReviewBanners({
  items,
}: {
  items: readonly ReviewItem[];
}): JSX.Element {
  const {t} = useTranslation();
  const canDecide = useDisabledReason('owner', 'connection') === undefined;
  const rejectedCount = useLedgerState(
    ({entries}) => entries.filter(entry => entry.state === 'rejected').length,
  );
  const orphanedItems = useMemo(() => selectOrphanedItems(items), [items]);
  const [batch, setBatch] = useState<OrphanedItem[] | null>(null);
  return (
    <>
      {items.length > 0 && (
        <RestrictionNotice
          clerkMessage={t('review.clerkNotice')}
          offlineMessage={t('review.offlineNotice')}
        />
      )}
      {rejectedCount > 0 && (
        <Notice
          isBanner
          tone="warning"
          message={t('review.notUploaded', {count: rejectedCount})}
        />
      )}
      {orphanedItems.length > 1 && canDecide && (
        <Notice
          isBanner
          tone="brand"
          message={t('review.acceptAll.notice', {
            itemCount: orphanedItems.length,
          })}
          action={{
            label: t('review.acceptAll.action'),
            onPress: () => setBatch(orphanedItems),
          }}
        />
      )}
      {batch && (
        <AcceptAllDialog items={batch} onClose={() => setBatch(null)} />
      )}
    </>
  );
}
