import {useMutation} from '@tanstack/react-query';
import {useState, type JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {Buyer} from '../../api/generated';
import {Button} from '../../components/Button';
import {Dialog} from '../../components/Dialog';
import {Text} from '../../components/Text';
import {colors} from '../../constants/colors';
import {radii, spacing} from '../../constants/spacing';
import {useLanguage} from '../../hooks/useLanguage';
import {useLedger} from '../../hooks/useLedger';
import {useAppServices} from '../../hooks/useServices';
import {useToday} from '../../hooks/useToday';
import {formatYuan} from '../../ledger/money';
import {formatMonthDay} from '../../utils/dates';

/** Shares a reminder of the current debt, which the device knows offline and for any date range. */
export function ReminderButton({buyer}: {buyer: Buyer}): JSX.Element {
  const {t} = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        label={t('statement.reminder.action')}
        icon="message-text-outline"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ReminderDialog buyer={buyer} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}

interface ReminderDialogProps {
  buyer: Buyer;
  onClose(): void;
}

function ReminderDialog({buyer, onClose}: ReminderDialogProps): JSX.Element {
  const {t} = useTranslation();
  const {files} = useAppServices().dependencies;
  const businessName = useLedger(({business}) => business.name);
  const date = formatMonthDay(useToday(), useLanguage());
  const title = t('statement.reminder.title');
  const text = t('statement.reminder.text', {
    buyerName: buyer.name,
    businessName,
    date,
    debt: formatYuan(buyer.debtBalance),
  });
  const share = useMutation({
    mutationFn: () => files.shareText(text),
    onSuccess: onClose,
  });

  if (buyer.debtBalance === 0) {
    return (
      <Dialog
        title={title}
        message={t('statement.reminder.noDebt', {buyerName: buyer.name})}
        onClose={onClose}
      />
    );
  }
  return (
    <Dialog
      title={title}
      error={share.isError ? t('documents.shareFailed') : undefined}
      actions={[
        {
          label: t('statement.reminder.share'),
          icon: 'share-variant-outline',
          isLoading: share.isPending,
          onPress: () => share.mutate(),
        },
      ]}
      onClose={onClose}>
      <Text style={styles.preview}>{text}</Text>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  preview: {
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.brandTint,
  },
});
