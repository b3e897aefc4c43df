import type {JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Sale} from '../../api/generated';
import {AmountKeypad} from '../../components/AmountKeypad';
import {AmountList} from '../../components/AmountList';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Notice} from '../../components/Notice';
import {Sheet} from '../../components/Sheet';
import {Text} from '../../components/Text';
import {ToggleRow} from '../../components/ToggleRow';
import {spacing} from '../../constants/spacing';
import {useDisabledReason} from '../../hooks/useDisabledReason';
import {useLayout} from '../../hooks/useLayout';
import {formatYuan} from '../../ledger/money';
import {formatReceiptNo} from '../../utils/recordText';
import {UnansweredWriteGate} from '../common/UnansweredWriteGate';
import {CASH_OR_TRANSFER, MethodControl} from '../payments/MethodControl';
import {BalanceAfter, BalanceBefore} from '../payments/PaymentBalances';
import {PaymentColumns} from '../payments/PaymentColumns';
import {PrintToggle} from '../printing/PrintToggle';
import {listCreditNoteRows} from './amountRows';
import {ReasonField} from './ReasonField';
import {useCreditNoteForm} from './useCreditNoteForm';

const REASON_KEYS = ['returned', 'spoiled', 'allowance'] as const;

interface CreditNoteSheetProps {
  sale: Sale;
  onClose(): void;
}

export function CreditNoteSheet({
  sale,
  onClose,
}: CreditNoteSheetProps): JSX.Element {
  const {t} = useTranslation();
  const {isPhone, isShort} = useLayout();
  const disabledReason = useDisabledReason('owner', 'connection');
  const form = useCreditNoteForm(sale, onClose);
  const {amount, excessAmount, method, truckload, write} = form;
  const splitRows = listCreditNoteRows(
    {amount: amount.value, excessAmount, method},
    t,
  );
  const errorMessage = write.errorMessage ?? disabledReason;
  const isCompact = isPhone || isShort;

  const summary = (
    <>
      <ReasonField
        field={form.reason}
        suggestions={REASON_KEYS.map(key =>
          t(`records.creditNote.reasons.${key}`),
        )}
        isLocked={write.isLocked}
      />
      {truckload && (
        <ToggleRow
          label={t('records.creditNote.deduct')}
          description={`${truckload.plate} · ${truckload.supplier}`}
          isOn={form.isDeducted}
          disabled={write.isLocked}
          onChange={form.setIsDeducted}
        />
      )}
      {!isPhone && (
        <>
          <Card title={t('records.creditNote.split')} isPadded>
            <AmountList rows={splitRows} />
          </Card>
          {!isShort && (
            <Notice tone="brand" message={t('records.creditNote.hint')} />
          )}
          <View style={styles.footer}>
            <BalanceAfter
              label={t('records.creditNote.outstandingAfter')}
              fen={form.outstandingAfter}
              isStacked={false}
            />
          </View>
        </>
      )}
    </>
  );
  const entry = (
    <>
      <AmountKeypad
        {...amount.keypadProps}
        label={t('terms.amount')}
        isLocked={write.isLocked}
        actionLabel={t('payments.all')}
        onActionPress={() => amount.setValue(form.maxAmount)}>
        {isPhone && (
          <Text variant="captionBold" color="brand">
            {splitRows
              .map(row => `${row.label} ${formatYuan(row.fen)}`)
              .join(' · ')}
          </Text>
        )}
        {form.hasMethod && (
          <MethodControl
            methods={
              sale.buyerId ? ['deposit', ...CASH_OR_TRANSFER] : CASH_OR_TRANSFER
            }
            value={method}
            onChange={form.setMethod}
          />
        )}
      </AmountKeypad>
      {errorMessage !== undefined && (
        <Notice tone="danger" message={errorMessage} />
      )}
      <View style={isCompact && styles.row}>
        <PrintToggle isIconOnly={isCompact} />
        <Button
          label={t(
            write.isOutcomeUnknown
              ? 'common.retry'
              : 'records.creditNote.confirm',
          )}
          variant="commit"
          isLarge={!isCompact}
          isLoading={write.isPending}
          disabled={disabledReason !== undefined && !write.isLocked}
          onPress={form.submit}
          style={isCompact && styles.fill}
        />
      </View>
    </>
  );

  return (
    <UnansweredWriteGate subject={sale.id} onClose={onClose}>
      <Sheet
        title={`${t('terms.recordType.credit_note')} · ${formatReceiptNo(sale)}`}
        maxWidth={820}
        headerAccessory={
          <BalanceBefore
            label={t('records.creditNote.max')}
            fen={form.maxAmount}
            color="text"
            isStacked={isPhone}
          />
        }
        isLocked={write.isPending}
        hasUnsavedChanges={
          !write.isLocked && (amount.isDirty || form.reason.isDirty)
        }
        onClose={onClose}>
        <PaymentColumns
          isSideBySide={!isPhone}
          summary={summary}
          entry={entry}
        />
      </Sheet>
    </UnansweredWriteGate>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.sm},
  footer: {marginTop: 'auto'},
  fill: {flex: 1},
});
