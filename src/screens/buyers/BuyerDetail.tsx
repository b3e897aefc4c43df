import type {JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';
import {Notice} from '../../components/Notice';
import {useBuyer} from '../../hooks/useLedger';
import {BuyerReviewNotice} from '../review/BuyerReviewNotice';
import {BuyerHeader} from './BuyerHeader';
import {BuyerRecordTabs} from './BuyerRecordTabs';
import {BuyerStats} from './BuyerStats';

interface BuyerDetailProps {
  buyerId: string;
  onDeleted(): void;
}

/** The body of Buyer Detail, as a pane beside the list or as a screen of its own. */
export function BuyerDetail({
  buyerId,
  onDeleted,
}: BuyerDetailProps): JSX.Element {
  const {t} = useTranslation();
  const buyer = useBuyer(buyerId);
  if (!buyer) {
    return (
      <EmptyState
        icon="account-question-outline"
        title={t('buyers.detail.unknownTitle')}
        message={t('buyers.detail.unknownMessage')}
      />
    );
  }
  return (
    <>
      <BuyerHeader buyer={buyer} onDeleted={onDeleted} />
      <BuyerReviewNotice buyerId={buyer.id} />
      {buyer.deleted ? (
        <Notice
          isBanner
          tone="neutral"
          icon="account-off-outline"
          message={t('buyers.detail.deletedNotice')}
        />
      ) : (
        <BuyerStats buyer={buyer} />
      )}
      <BuyerRecordTabs buyer={buyer} />
    </>
  );
}
