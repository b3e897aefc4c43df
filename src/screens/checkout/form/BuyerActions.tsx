import {useNavigation} from '@react-navigation/native';
import {useState, type JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionMenu, type MenuAction} from '../../../components/ActionMenu';
import {Button} from '../../../components/Button';
import {useLayout} from '../../../hooks/useLayout';
import type {SectionNavigation} from '../../../navigation/types';
import type {BuyerAccount} from '../../../types/ledger';
import {DepositSheet} from '../../payments/DepositSheet';
import {RepaySheet} from '../../payments/RepaySheet';
import {useClearDraft} from '../sheets/useClearDraft';

/** Repay and Deposit. A phone has them in a menu, with the other actions that it has no room for. */
export function BuyerActions({
  buyer,
}: {
  buyer: BuyerAccount | undefined;
}): JSX.Element {
  const {t} = useTranslation();
  const navigation = useNavigation<SectionNavigation>();
  const {isPhone} = useLayout();
  const {requestClear, confirmationDialog} = useClearDraft();
  const [openSheet, setOpenSheet] = useState<'repay' | 'deposit' | null>(null);

  const paymentActions: MenuAction[] = [
    {
      label: t('checkout.buyers.repay'),
      icon: 'cash-check',
      disabledReason: buyer?.debtBalance
        ? undefined
        : t('checkout.buyers.noDebt'),
      onPress: () => setOpenSheet('repay'),
    },
    {
      label: t('checkout.buyers.addDeposit'),
      icon: 'wallet-plus-outline',
      onPress: () => setOpenSheet('deposit'),
    },
  ];
  const clearAction: MenuAction = {
    label: t('checkout.drafts.clear'),
    icon: 'trash-can-outline',
    isDestructive: true,
    onPress: requestClear,
  };
  const menuActions: MenuAction[] = buyer
    ? [
        ...paymentActions,
        {
          label: t('checkout.buyers.openDetail'),
          icon: 'account-outline',
          onPress: () => navigation.push('BuyerDetail', {buyerId: buyer.id}),
        },
        clearAction,
      ]
    : [clearAction];

  return (
    <>
      {isPhone ? (
        <ActionMenu
          title={buyer?.name ?? t('terms.walkInBuyer')}
          actions={menuActions}
        />
      ) : (
        buyer &&
        paymentActions.map(({label, icon, disabledReason, onPress}) => (
          <Button
            key={label}
            label={label}
            icon={icon}
            disabled={disabledReason !== undefined}
            accessibilityHint={disabledReason}
            onPress={onPress}
          />
        ))
      )}
      {buyer && openSheet === 'repay' && (
        <RepaySheet buyerId={buyer.id} onClose={() => setOpenSheet(null)} />
      )}
      {buyer && openSheet === 'deposit' && (
        <DepositSheet buyerId={buyer.id} onClose={() => setOpenSheet(null)} />
      )}
      {confirmationDialog}
    </>
  );
}
