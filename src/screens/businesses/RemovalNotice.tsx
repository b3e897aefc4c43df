import type {JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../components/Notice';
import {useStoredUnsyncedCount} from '../../hooks/useStoredUnsyncedCount';
import type {StorageScope} from '../../storage/keys';

interface RemovalNoticeProps extends StorageScope {
  businessName: string;
}

export function RemovalNotice({
  userId,
  businessId,
  businessName,
}: RemovalNoticeProps): JSX.Element {
  const {t} = useTranslation();
  const {value: count = 0} = useStoredUnsyncedCount(userId, businessId);
  const sentences = [t('businesses.removed', {businessName})];
  if (count > 0) {
    sentences.push(t('businesses.removedUnsynced', {count}));
  }
  return (
    <Notice
      tone="warning"
      icon="account-off-outline"
      message={sentences.join('\n')}
    />
  );
}
