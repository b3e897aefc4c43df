import {useState, type JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionMenu, type MenuAction} from '../../components/ActionMenu';
import {useDisabledReason} from '../../hooks/useDisabledReason';
import {isPendingRow} from '../../ledger/pendingEntries';
import type {BuyerAccount} from '../../types/ledger';
import {DepositRefundSheet} from '../payments/DepositRefundSheet';
import {BuyerFormSheet} from './BuyerFormSheet';
import {DeleteBuyerDialog} from './DeleteBuyerDialog';

interface BuyerMenuProps {
  buyer: BuyerAccount;
  onDeleted(): void;
}

/** The actions that need a connection, and the forms that they open. */
export function BuyerMenu({buyer, onDeleted}: BuyerMenuProps): JSX.Element {
  const {t} = useTranslation();
  const [openForm, setOpenForm] = useState<'edit' | 'refund' | 'delete' | null>(
    null,
  );
  const unsyncedReason = isPendingRow(buyer)
    ? t('buyers.menu.unsynced')
    : undefined;
  const memberReason = useDisabledReason('connection') ?? unsyncedReason;
  const ownerReason = useDisabledReason('owner') ?? memberReason;
  const hasDeposit = buyer.depositBalance > 0;
  const hasBalance = hasDeposit || buyer.debtBalance > 0;
  const actions: MenuAction[] = [
    {
      label: t('common.edit'),
      icon: 'pencil-outline',
      disabledReason: memberReason,
      onPress: () => setOpenForm('edit'),
    },
    {
      label: t('payments.refund.title'),
      icon: 'cash-refund',
      disabledReason:
        ownerReason ?? (hasDeposit ? undefined : t('buyers.stats.noDeposit')),
      onPress: () => setOpenForm('refund'),
    },
    {
      label: t('common.delete'),
      icon: 'trash-can-outline',
      isDestructive: true,
      disabledReason:
        ownerReason ??
        (hasBalance ? t('errors.api.buyer_has_balance') : undefined),
      onPress: () => setOpenForm('delete'),
    },
  ];
  const formProps = {buyer, onClose: () => setOpenForm(null)};
  return (
    <>
      {!buyer.deleted && <ActionMenu title={buyer.name} actions={actions} />}
      {openForm === 'edit' && <BuyerFormSheet {...formProps} />}
      {openForm === 'refund' && <DepositRefundSheet {...formProps} />}
      {openForm === 'delete' && (
        <DeleteBuyerDialog {...formProps} onDeleted={onDeleted} />
      )}
    </>
  );
}
