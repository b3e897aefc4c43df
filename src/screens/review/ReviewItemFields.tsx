import {useNavigation} from '@react-navigation/native';
import type {JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {DetailRow} from '../../components/DetailRow';
import {useLedger, useMember} from '../../hooks/useLedger';
import {getTruckloadId} from '../../ledger/operations';
import {
  findTruckloadPlate,
  type ReviewOperation,
} from '../../ledger/reviewItems';
import type {SectionNavigation} from '../../navigation/types';
import {listReviewFields} from '../../utils/reviewText';

interface ReviewItemFieldsProps {
  operation: ReviewOperation | null;
  createdBy: string;
}

export function ReviewItemFields({
  operation,
  createdBy,
}: ReviewItemFieldsProps): JSX.Element {
  const {t} = useTranslation();
  const navigation = useNavigation<SectionNavigation>();
  const author = useMember(createdBy);
  const truckloadId = getTruckloadId(operation);
  const plate = useLedger(view =>
    truckloadId ? findTruckloadPlate(truckloadId, view) : null,
  );
  const fields = operation ? listReviewFields(operation, t) : [];
  return (
    <>
      <DetailRow label={t('review.fields.enteredBy')}>
        {author?.displayName}
      </DetailRow>
      {fields.map(({label, value}, index) => (
        <DetailRow key={index} label={label}>
          {value}
        </DetailRow>
      ))}
      {truckloadId !== null && (
        <DetailRow label={t('terms.truckload')}>
          {plate ?? (
            <Button
              label={t('review.openTruckload')}
              icon="truck-outline"
              onPress={() => navigation.push('TruckloadDetail', {truckloadId})}
            />
          )}
        </DetailRow>
      )}
    </>
  );
}
