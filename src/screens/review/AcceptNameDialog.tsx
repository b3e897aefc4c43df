import {useNavigation} from '@react-navigation/native';
import type {JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {hasErrorCode} from '../../api/errors';
import {Amount} from '../../components/Amount';
import {DetailRow} from '../../components/DetailRow';
import {Dialog} from '../../components/Dialog';
import {TextField} from '../../components/TextField';
import {showToast} from '../../components/Toast';
import {MAX_NAME_LENGTH} from '../../constants/limits';
import {useLedger} from '../../hooks/useLedger';
import {useOnlineWrite} from '../../hooks/useOnlineWrite';
import {useTextField} from '../../hooks/useTextField';
import {getOperationAmount, getTruckloadId} from '../../ledger/operations';
import {
  buildRenamedRequest,
  type NamedOperation,
} from '../../ledger/reviewItems';
import {isStandardLabel} from '../../ledger/settlementLines';
import type {SectionNavigation} from '../../navigation/types';
import {describeOperationName} from '../../utils/operationText';

interface AcceptNameDialogProps {
  operation: NamedOperation;
  onClose(): void;
}

/** Accepts a buyer, truckload or settlement line under a name that the Owner can correct. */
export function AcceptNameDialog({
  operation,
  onClose,
}: AcceptNameDialogProps): JSX.Element {
  const {t} = useTranslation();
  const navigation = useNavigation<SectionNavigation>();
  const amount = getOperationAmount(operation);
  const truckloadId = getTruckloadId(operation);
  const isTruckloadOpen = useLedger(view =>
    view.openTruckloads.has(truckloadId ?? ''),
  );
  const name = useTextField(describeOperationName(operation, t) ?? '', {
    maxLength: MAX_NAME_LENGTH,
    isRequired: true,
  });
  // An unchanged standard label keeps its key, so that it is still translated.
  const acceptedName =
    operation.type === 'settlement_line' &&
    isStandardLabel(operation.request.label) &&
    !name.isDirty
      ? operation.request.label
      : name.value;
  const write = useOnlineWrite({
    send: api =>
      api.acceptReviewItem({
        path: {reviewItemId: operation.request.clientId},
        body: buildRenamedRequest(operation, acceptedName),
      }),
    onSuccess() {
      showToast(t('review.accepted'));
      onClose();
    },
  });
  const isDuplicate = hasErrorCode(write.error, 'duplicate_buyer_name');

  if (truckloadId && !isTruckloadOpen) {
    return (
      <Dialog
        title={t('review.closedTruckload.title')}
        message={t('review.closedTruckload.message')}
        onClose={onClose}
        actions={[
          {
            label: t('review.openTruckload'),
            onPress() {
              onClose();
              navigation.push('TruckloadDetail', {truckloadId});
            },
          },
        ]}
      />
    );
  }
  return (
    <Dialog
      title={t(`review.acceptTitle.${operation.type}`)}
      error={isDuplicate ? t('review.duplicateBuyer') : write.errorMessage}
      isLocked={write.isPending}
      onClose={onClose}
      actions={[
        {
          label: t('review.accept'),
          isLoading: write.isPending,
          onPress: () => name.validate() && write.submit(),
        },
      ]}>
      <TextField
        label={t(`review.nameField.${operation.type}`)}
        {...name.inputProps}
      />
      {amount !== null && (
        <DetailRow label={t('terms.amount')}>
          <Amount fen={amount} />
        </DetailRow>
      )}
    </Dialog>
  );
}
