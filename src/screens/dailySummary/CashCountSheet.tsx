import {useMutation} from '@tanstack/react-query';
import {useState, type JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {AmountKeypad} from '../../components/AmountKeypad';
import {Button} from '../../components/Button';
import {Sheet} from '../../components/Sheet';
import {Text} from '../../components/Text';
import type {CountedCash} from '../../hooks/useCountedCash';
import {useErrorMessage} from '../../hooks/useErrorMessage';
import {useKeypadField} from '../../hooks/useKeypadField';
import {formatMoneyInput, parseMoney} from '../../ledger/money';
import {NUMBER_PATTERNS} from '../../utils/keypadInput';
import {BalanceBefore} from '../payments/PaymentBalances';

interface CashCountSheetProps {
  expectedCash: number;
  countedCash: CountedCash;
  onClose(): void;
}

/** Unlike a payment, a count can be zero. */
export function CashCountSheet({
  expectedCash,
  countedCash,
  onClose,
}: CashCountSheetProps): JSX.Element {
  const {t} = useTranslation();
  const field = useKeypadField(
    countedCash.amount === null ? '' : formatMoneyInput(countedCash.amount),
    NUMBER_PATTERNS.money,
  );
  const [isSubmitted, setIsSubmitted] = useState(false);
  const save = useMutation({
    mutationFn: countedCash.saveAmount,
    onSuccess: onClose,
  });
  const saveError = useErrorMessage(save.error);
  const amount = parseMoney(field.text);

  function handleSave(): void {
    setIsSubmitted(true);
    if (amount !== null) {
      save.mutate(amount);
    }
  }

  return (
    <Sheet
      title={t('dailySummary.cash.count')}
      maxWidth={440}
      headerAccessory={
        <BalanceBefore
          label={t('dailySummary.cash.expected')}
          fen={expectedCash}
          color="text"
          isStacked
        />
      }
      hasUnsavedChanges={field.isDirty}
      onClose={onClose}>
      <Text variant="caption" color="textMuted">
        {t('dailySummary.cash.hint')}
      </Text>
      <AmountKeypad
        label={t('dailySummary.cash.counted')}
        text={field.text}
        error={
          isSubmitted && amount === null
            ? t('errors.amountRequired')
            : saveError
        }
        onKeyPress={field.pressKey}
      />
      <Button
        label={t('common.save')}
        variant="primary"
        isLarge
        onPress={handleSave}
      />
    </Sheet>
  );
}
