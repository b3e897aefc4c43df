import type {JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {Dialog} from '../../../components/Dialog';
import {useBuyerName} from '../../../hooks/useBuyerName';
import {calculateDraftTotal} from '../../../ledger/draftAmounts';
import {formatYuan} from '../../../ledger/money';
import {
  cancelBuyerChange,
  moveDraftToBuyer,
  suspendDraftForBuyer,
} from '../../../store/draftActions';
import {useFormStore, useSaleForm} from '../useSaleForm';

interface BuyerChangeDialogProps {
  nextBuyerId: string | null;
  onChanged(): void;
}

/** Asks whether to hold the sale that is under way, or to move it to the buyer who was tapped. */
export function BuyerChangeDialog({
  nextBuyerId,
  onChanged,
}: BuyerChangeDialogProps): JSX.Element {
  const {t} = useTranslation();
  const store = useFormStore();
  const draft = useSaleForm(state => state.draft);
  const name = useBuyerName(draft.buyerId);
  const nextName = useBuyerName(nextBuyerId);
  const amount = formatYuan(calculateDraftTotal(draft));
  return (
    <Dialog
      title={t('checkout.drafts.changeTitle')}
      message={t('checkout.drafts.changeMessage', {name, nextName, amount})}
      onClose={() => cancelBuyerChange(store)}
      actions={[
        {
          label: t('checkout.drafts.confirmMove'),
          variant: 'secondary',
          onPress() {
            moveDraftToBuyer(store, nextBuyerId);
            onChanged();
          },
        },
        {
          label: t('checkout.drafts.confirmSuspend'),
          onPress() {
            suspendDraftForBuyer(store, nextBuyerId);
            onChanged();
          },
        },
      ]}
    />
  );
}
