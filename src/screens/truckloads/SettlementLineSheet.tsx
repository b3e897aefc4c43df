import {useState, type JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {SettlementLine, Truckload} from '../../api/generated';
import {Amount} from '../../components/Amount';
import {AmountKeypad} from '../../components/AmountKeypad';
import {Button} from '../../components/Button';
import {Notice} from '../../components/Notice';
import {SegmentedControl} from '../../components/SegmentedControl';
import {Sheet} from '../../components/Sheet';
import {Text} from '../../components/Text';
import {showToast} from '../../components/Toast';
import {spacing} from '../../constants/spacing';
import {useLayout} from '../../hooks/useLayout';
import {useOnlineWrite} from '../../hooks/useOnlineWrite';
import {useSaveOnce} from '../../hooks/useSaveOnce';
import {useBusinessServices} from '../../hooks/useServices';
import {formatYuan} from '../../ledger/money';
import {generateClientId} from '../../utils/ids';
import {describeLineLabel} from '../../utils/truckloadText';
import {ConfirmWriteDialog} from '../common/ConfirmWriteDialog';
import {PaymentColumns} from '../payments/PaymentColumns';
import {LineLabelField} from './LineLabelField';
import {useEditDisabledReason} from './useEditDisabledReason';
import {useSettlementLineForm, type Sign} from './useSettlementLineForm';

interface SettlementLineSheetProps {
  truckload: Truckload;
  /** The line to edit. Without one, the sheet adds a line. */
  line?: SettlementLine;
  onClose(): void;
}

/** A new line is queued; editing and deleting need a connection. */
export function SettlementLineSheet({
  truckload,
  line,
  onClose,
}: SettlementLineSheetProps): JSX.Element {
  const {t} = useTranslation();
  const {isPhone, isLandscape, isShort} = useLayout();
  const {queue} = useBusinessServices();
  const [lineId] = useState(() => line?.id ?? generateClientId());
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const form = useSettlementLineForm(line);
  const path = {truckloadId: truckload.id, lineId};
  const queuedSave = useSaveOnce();
  const write = useOnlineWrite({
    send: api => api.updateSettlementLine({path, body: form.values}),
    onSuccess: handleSaved,
  });
  // `line` is as it was when the sheet opened; it may have synced or changed since.
  const currentLine = truckload.lines.find(({id}) => id === lineId);
  const netWithoutLine = truckload.netAmount - (currentLine?.amount ?? 0);
  const editDisabledReason = useEditDisabledReason(truckload, currentLine);
  const canQueue = !line && truckload.status === 'open';
  const disabledReason = canQueue ? undefined : editDisabledReason;
  const errorMessage = queuedSave.errorMessage ?? write.errorMessage;
  const noticeMessage = errorMessage ?? disabledReason;
  const isSideBySide = isLandscape && isShort;

  function handleSaved(): void {
    showToast(
      t('truckloads.line.saved', {
        label: describeLineLabel(form.values.label, t),
        amount: formatYuan(form.values.amount),
      }),
    );
    onClose();
  }

  function saveLine(): void {
    if (!form.validate()) {
      return;
    }
    if (line) {
      write.submit();
      return;
    }
    queuedSave.run(async () => {
      await queue.saveOperation({
        type: 'settlement_line',
        request: {clientId: lineId, truckloadId: truckload.id, ...form.values},
      });
      handleSaved();
    });
  }

  const signControl = (
    <SegmentedControl<Sign>
      label={t('truckloads.line.sign')}
      segments={[
        {
          value: -1,
          label: t('truckloads.line.negative'),
          disabled: write.isPending,
        },
        {
          value: 1,
          label: t('truckloads.line.positive'),
          disabled: write.isPending,
        },
      ]}
      value={form.sign}
      onChange={form.setSign}
    />
  );
  const summary = (
    <>
      <LineLabelField form={form} isLocked={write.isPending} />
      {isSideBySide && signControl}
    </>
  );
  const entry = (
    <>
      <AmountKeypad
        {...form.keypadProps}
        label={t('terms.amount')}
        sign={form.sign < 0 ? '−' : '+'}
        isLocked={write.isPending}>
        {!isSideBySide && signControl}
      </AmountKeypad>
      {noticeMessage !== undefined && (
        <Notice
          tone={errorMessage ? 'danger' : 'warning'}
          message={noticeMessage}
        />
      )}
      <View style={styles.buttons}>
        {line && (
          <Button
            label={t('common.delete')}
            icon="trash-can-outline"
            variant="dangerOutline"
            disabled={disabledReason !== undefined || write.isPending}
            onPress={() => setIsConfirmingDelete(true)}
          />
        )}
        <Button
          label={t('common.save')}
          variant="commit"
          isLarge={!isPhone}
          isLoading={write.isPending}
          disabled={disabledReason !== undefined}
          onPress={saveLine}
          style={styles.saveButton}
        />
      </View>
    </>
  );

  return (
    <>
      <Sheet
        title={t(line ? 'truckloads.line.editTitle' : 'truckloads.line.add')}
        maxWidth={isSideBySide ? 860 : 480}
        headerAccessory={
          <NetPreview fen={netWithoutLine + form.values.amount} />
        }
        isLocked={write.isPending}
        hasUnsavedChanges={form.isDirty}
        onClose={onClose}>
        <PaymentColumns
          isSideBySide={isSideBySide}
          summary={summary}
          entry={entry}
        />
      </Sheet>
      {line && isConfirmingDelete && (
        <ConfirmWriteDialog
          title={t('truckloads.line.deleteTitle', {
            label: describeLineLabel(line.label, t),
          })}
          message={t('truckloads.line.deleteMessage', {
            before: formatYuan(truckload.netAmount),
            after: formatYuan(netWithoutLine),
          })}
          confirmButton={{label: t('common.delete'), variant: 'danger'}}
          successMessage={t('truckloads.line.deleted', {
            label: describeLineLabel(line.label, t),
          })}
          send={api => api.deleteSettlementLine({path})}
          onSuccess={onClose}
          onClose={() => setIsConfirmingDelete(false)}
        />
      )}
    </>
  );
}

function NetPreview({fen}: {fen: number}): JSX.Element {
  const {t} = useTranslation();
  return (
    <View style={styles.netPreview}>
      <Text variant="caption" color="textMuted">
        {t('truckloads.line.netAfter')}
      </Text>
      <Amount fen={fen} color={fen < 0 ? 'danger' : 'brand'} />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: {flexDirection: 'row', gap: spacing.sm},
  saveButton: {flex: 1},
  netPreview: {alignItems: 'flex-end'},
});
