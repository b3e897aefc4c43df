import {useNavigation} from '@react-navigation/native';
import {useMemo, type JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../components/Notice';
import {useLedger, useLedgerState} from '../../hooks/useLedger';
import {countRecordsInReview} from '../../ledger/reviewItems';
import type {SectionNavigation} from '../../navigation/types';

/** A banner for a buyer whose balances leave out records that are in review. */
export function BuyerReviewNotice({
  buyerId,
}: {
  buyerId: string;
}): JSX.Element | null {
  const {t} = useTranslation();
  const navigation = useNavigation<SectionNavigation>();
  const items = useLedger(view => view.pendingReviewItems);
  const entries = useLedgerState(state => state.entries);
  const count = useMemo(
    () => countRecordsInReview(buyerId, items.values(), entries),
    [buyerId, items, entries],
  );
  if (count === 0) {
    return null;
  }
  return (
    <Notice
      isBanner
      tone="warning"
      icon="clipboard-alert-outline"
      message={t('review.buyerNotice', {count})}
      action={{
        label: t('review.view'),
        onPress: () => navigation.navigate('OwnerReview'),
      }}
    />
  );
}
