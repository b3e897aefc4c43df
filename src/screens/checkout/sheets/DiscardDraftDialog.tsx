import type {JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {Dialog} from '../../../components/Dialog';
import {useBuyerName} from '../../../hooks/useBuyerName';
import {calculateDraftTotal} from '../../../ledger/draftAmounts';
import {formatYuan} from '../../../ledger/money';
import type {SaleDraft} from '../../../types/saleDraft';

interface DiscardDraftDialogProps {
  draft: SaleDraft;
  onConfirm(): void;
  onClose(): void;
}

export function DiscardDraftDialog({
  draft,
  onConfirm,
  onClose,
}: DiscardDraftDialogProps): JSX.Element {
  const {t} = useTranslation();
  const name = useBuyerName(draft.buyerId);
  const amount = formatYuan(calculateDraftTotal(draft));
  return (
    <Dialog
      title={t('checkout.drafts.discardTitle')}
      message={t('checkout.drafts.discardMessage', {name, amount})}
      onClose={onClose}
      actions={[
        {
          label: t('checkout.drafts.discard'),
          variant: 'danger',
          onPress() {
            onClose();
            onConfirm();
          },
        },
      ]}
    />
  );
}
