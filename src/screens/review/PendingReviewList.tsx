import {useNavigation} from '@react-navigation/native';
import {useMemo, useState, type JSX} from 'react';
import {useTranslation} from 'react-i18next';
import type {ReviewItem} from '../../api/generated';
import {CardList} from '../../components/CardList';
import {EmptyState} from '../../components/EmptyState';
import {useLedger} from '../../hooks/useLedger';
import {parseReviewItem, sortByUploadOrder} from '../../ledger/reviewItems';
import type {SectionNavigation} from '../../navigation/types';
import {AcceptForm, type AcceptFormOperation} from './AcceptForm';
import {DiscardItemDialog} from './DiscardItemDialog';
import {ReviewBanners} from './ReviewBanners';
import {ReviewItemCard} from './ReviewItemCard';

/** The forms are rendered here, because the list recycles its cards. */
export function PendingReviewList(): JSX.Element {
  const {t} = useTranslation();
  const navigation = useNavigation<SectionNavigation>();
  const itemsById = useLedger(view => view.pendingReviewItems);
  const items = useMemo(
    () => sortByUploadOrder(itemsById.values()),
    [itemsById],
  );
  const [operationToAccept, setOperationToAccept] =
    useState<AcceptFormOperation | null>(null);
  const [itemToDiscard, setItemToDiscard] = useState<ReviewItem | null>(null);

  function openAcceptForm(item: ReviewItem): void {
    const operation = parseReviewItem(item);
    if (operation?.type === 'sale') {
      navigation.navigate('SaleCorrection', {reviewItemId: item.id});
    } else {
      setOperationToAccept(operation);
    }
  }

  return (
    <>
      <ReviewBanners items={items} />
      {items.length === 0 ? (
        <EmptyState
          icon="clipboard-check-outline"
          tone="success"
          title={t('review.emptyTitle')}
          message={t('review.emptyMessage')}
        />
      ) : (
        <CardList
          items={items}
          renderCard={item => (
            <ReviewItemCard
              item={item}
              onAccept={openAcceptForm}
              onDiscard={setItemToDiscard}
            />
          )}
        />
      )}
      {operationToAccept && (
        <AcceptForm
          operation={operationToAccept}
          onClose={() => setOperationToAccept(null)}
        />
      )}
      {itemToDiscard && (
        <DiscardItemDialog
          item={itemToDiscard}
          onClose={() => setItemToDiscard(null)}
        />
      )}
    </>
  );
}
