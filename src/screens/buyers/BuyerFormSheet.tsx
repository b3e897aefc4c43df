import {useState, type JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Buyer} from '../../api/generated';
import {Button} from '../../components/Button';
import {DateSheet} from '../../components/DateSheet';
import {Notice} from '../../components/Notice';
import {Sheet} from '../../components/Sheet';
import {TextField} from '../../components/TextField';
import {showToast} from '../../components/Toast';
import {MAX_NAME_LENGTH, MAX_NOTE_LENGTH} from '../../constants/limits';
import {spacing} from '../../constants/spacing';
import {useLedger, useIsOwner} from '../../hooks/useLedger';
import {useOnlineWrite} from '../../hooks/useOnlineWrite';
import {useSaveOnce} from '../../hooks/useSaveOnce';
import {useBusinessServices} from '../../hooks/useServices';
import {useIsOnline} from '../../hooks/useSyncStatus';
import {useTextField, validateFields} from '../../hooks/useTextField';
import {useToday} from '../../hooks/useToday';
import {isDuplicateBuyerName} from '../../ledger/names';
import {generateClientId} from '../../utils/ids';
import {UnansweredWriteGate} from '../common/UnansweredWriteGate';
import {OpeningBalanceFields} from './OpeningBalanceFields';
import {useOpeningBalances} from './useOpeningBalances';

const WRITE_SUBJECT = 'openingBalances';

interface BuyerFormSheetProps {
  /** The buyer to edit. Without one, the sheet adds a buyer. */
  buyer?: Buyer;
  initialName?: string;
  /** Called after `onClose`. */
  onSaved?(buyerId: string): void;
  onClose(): void;
}

/** A new buyer is queued, unless it has opening balances; those and edits need a connection. */
export function BuyerFormSheet({
  buyer,
  initialName = '',
  onSaved,
  onClose,
}: BuyerFormSheetProps): JSX.Element {
  const {t} = useTranslation();
  const {queue} = useBusinessServices();
  const buyers = useLedger(view => view.buyers);
  const isOwner = useIsOwner();
  const isOnline = useIsOnline();
  const today = useToday();
  const [buyerId] = useState(() => buyer?.id ?? generateClientId());
  const [isDateSheetOpen, setIsDateSheetOpen] = useState(false);
  const name = useTextField(buyer?.name ?? initialName, {
    maxLength: MAX_NAME_LENGTH,
    isRequired: true,
    getError: value =>
      isDuplicateBuyerName(buyers, value, buyerId)
        ? t('errors.api.duplicate_buyer_name')
        : undefined,
  });
  const phone = useTextField(buyer?.phone ?? '', {maxLength: MAX_NAME_LENGTH});
  const note = useTextField(buyer?.note ?? '', {maxLength: MAX_NOTE_LENGTH});
  const openingBalances = useOpeningBalances();
  const fields = {
    name: name.value,
    phone: phone.value || null,
    note: note.value || null,
  };
  const createRequest = {
    clientId: buyerId,
    ...fields,
    ...openingBalances.requestFields,
  };
  const needsConnection = Boolean(buyer ?? openingBalances.requestFields);
  const queuedSave = useSaveOnce();
  const write = useOnlineWrite({
    movesMoney: !buyer,
    trackedWrite: buyer
      ? undefined
      : {subject: WRITE_SUBJECT, rowType: 'buyer', rowId: buyerId},
    send: api =>
      buyer
        ? api.updateBuyer({path: {buyerId}, body: fields})
        : api.createBuyer({body: createRequest}),
    onSuccess: handleSaved,
  });
  const isBlocked = needsConnection && !isOnline && !write.isLocked;
  const errorMessage = queuedSave.errorMessage ?? write.errorMessage;

  function handleSaved(): void {
    showToast(t(buyer ? 'buyers.form.edited' : 'buyers.form.added', fields));
    onClose();
    onSaved?.(buyerId);
  }

  function saveBuyer(): void {
    const areFieldsValid = validateFields(name, phone, note);
    if (!openingBalances.validate() || !areFieldsValid) {
      return;
    }
    if (needsConnection) {
      write.submit();
      return;
    }
    queuedSave.run(async () => {
      await queue.saveOperation({type: 'buyer', request: createRequest});
      handleSaved();
    });
  }

  return (
    <>
      <Sheet
        title={t(buyer ? 'buyers.form.editTitle' : 'buyers.add')}
        maxWidth={620}
        isLocked={write.isPending}
        hasUnsavedChanges={
          !write.isLocked &&
          ([name, phone, note].some(field => field.isDirty) ||
            openingBalances.requestFields !== undefined)
        }
        onClose={onClose}>
        <View style={styles.fields}>
          <View style={styles.field}>
            <TextField
              label={t('buyers.form.name')}
              autoCapitalize="words"
              autoFocus={!buyer && initialName === ''}
              editable={!write.isLocked}
              {...name.inputProps}
            />
          </View>
          <View style={styles.field}>
            <TextField
              label={t('buyers.form.phone')}
              placeholder={t('common.optional')}
              inputMode="tel"
              editable={!write.isLocked}
              {...phone.inputProps}
            />
          </View>
        </View>
        <TextField
          label={t('terms.note')}
          placeholder={t('common.optional')}
          editable={!write.isLocked}
          {...note.inputProps}
        />
        {isOwner && !buyer && (
          <OpeningBalanceFields
            balances={openingBalances}
            isLocked={write.isLocked}
            onDatePress={() => setIsDateSheetOpen(true)}
          />
        )}
        {errorMessage !== undefined && (
          <Notice tone="danger" message={errorMessage} />
        )}
        {isBlocked && buyer && (
          <Notice tone="warning" message={t('common.needsConnection')} />
        )}
        <Button
          label={t(write.isOutcomeUnknown ? 'common.retry' : 'common.save')}
          variant="primary"
          isLarge
          isLoading={write.isPending}
          disabled={isBlocked}
          onPress={saveBuyer}
        />
      </Sheet>
      {openingBalances.isOn && (
        <UnansweredWriteGate
          subject={WRITE_SUBJECT}
          onClose={() => openingBalances.setIsOn(false)}
        />
      )}
      {isDateSheetOpen && (
        <DateSheet
          title={t('buyers.form.debtDate')}
          date={openingBalances.debtDate}
          maxDate={today}
          onSelect={openingBalances.setDebtDate}
          onClose={() => setIsDateSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fields: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md},
  field: {flexGrow: 1, flexBasis: 240},
});
