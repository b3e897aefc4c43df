import {useState, type JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Truckload} from '../../api/generated';
import {Button} from '../../components/Button';
import {DateSheet} from '../../components/DateSheet';
import {Notice} from '../../components/Notice';
import {SelectField} from '../../components/SelectField';
import {Sheet} from '../../components/Sheet';
import {TextField} from '../../components/TextField';
import {showToast} from '../../components/Toast';
import {MAX_NAME_LENGTH} from '../../constants/limits';
import {spacing} from '../../constants/spacing';
import {useOnlineWrite} from '../../hooks/useOnlineWrite';
import {useSaveOnce} from '../../hooks/useSaveOnce';
import {useBusinessServices} from '../../hooks/useServices';
import {useIsOnline} from '../../hooks/useSyncStatus';
import {useTextField, validateFields} from '../../hooks/useTextField';
import {useToday} from '../../hooks/useToday';
import {formatPercent, parsePercent} from '../../ledger/commissionRates';
import {generateClientId} from '../../utils/ids';

const NAME_RULES = {maxLength: MAX_NAME_LENGTH, isRequired: true};

interface TruckloadFormSheetProps {
  /** The truckload to edit. Without one, the sheet adds a truckload. */
  truckload?: Truckload;
  /** Called after `onClose`. */
  onSaved?(truckloadId: string): void;
  onClose(): void;
}

/** A new truckload is queued; an edit needs a connection. */
export function TruckloadFormSheet({
  truckload,
  onSaved,
  onClose,
}: TruckloadFormSheetProps): JSX.Element {
  const {t} = useTranslation();
  const {queue} = useBusinessServices();
  const isOnline = useIsOnline();
  const today = useToday();
  const [truckloadId] = useState(() => truckload?.id ?? generateClientId());
  const [initialArrivedOn] = useState(truckload?.arrivedOn ?? today);
  const [arrivedOn, setArrivedOn] = useState(initialArrivedOn);
  const [isDateSheetOpen, setIsDateSheetOpen] = useState(false);
  const plate = useTextField(truckload?.plate ?? '', NAME_RULES);
  const supplier = useTextField(truckload?.supplier ?? '', NAME_RULES);
  const commission = useTextField(
    formatPercent(truckload?.commissionBasisPoints ?? null),
    {
      maxLength: Infinity,
      getError: text =>
        text !== '' && parsePercent(text) === null
          ? t('truckloads.form.invalidCommission')
          : undefined,
    },
  );
  const fields = {
    plate: plate.value,
    supplier: supplier.value,
    arrivedOn,
    commissionBasisPoints: parsePercent(commission.value),
  };
  const queuedSave = useSaveOnce();
  const write = useOnlineWrite({
    send: api => api.updateTruckload({path: {truckloadId}, body: fields}),
    onSuccess: handleSaved,
  });
  const isBlocked = truckload !== undefined && !isOnline;
  const errorMessage = queuedSave.errorMessage ?? write.errorMessage;

  function handleSaved(): void {
    showToast(
      t(truckload ? 'truckloads.form.edited' : 'truckloads.form.added', fields),
    );
    onClose();
    onSaved?.(truckloadId);
  }

  function saveTruckload(): void {
    if (!validateFields(plate, supplier, commission)) {
      return;
    }
    if (truckload) {
      write.submit();
      return;
    }
    queuedSave.run(async () => {
      await queue.saveOperation({
        type: 'truckload',
        request: {clientId: truckloadId, ...fields},
      });
      handleSaved();
    });
  }

  return (
    <>
      <Sheet
        title={t(truckload ? 'truckloads.form.editTitle' : 'truckloads.add')}
        maxWidth={620}
        isLocked={write.isPending}
        hasUnsavedChanges={
          arrivedOn !== initialArrivedOn ||
          [plate, supplier, commission].some(field => field.isDirty)
        }
        onClose={onClose}>
        <View style={styles.fields}>
          <View style={styles.field}>
            <TextField
              label={t('truckloads.form.plate')}
              icon="truck-outline"
              autoCapitalize="characters"
              autoFocus={!truckload}
              editable={!write.isPending}
              {...plate.inputProps}
            />
          </View>
          <View style={styles.field}>
            <TextField
              label={t('truckloads.form.supplier')}
              icon="account-outline"
              autoCapitalize="words"
              editable={!write.isPending}
              {...supplier.inputProps}
            />
          </View>
          <View style={styles.field}>
            <SelectField
              label={t('truckloads.form.arrivedOn')}
              value={arrivedOn}
              icon="calendar-outline"
              disabled={write.isPending}
              onPress={() => setIsDateSheetOpen(true)}
            />
          </View>
          <View style={styles.field}>
            <TextField
              label={t('truckloads.form.commission')}
              hint={t('truckloads.form.commissionHint')}
              placeholder={t('common.optional')}
              icon="percent-outline"
              inputMode="decimal"
              editable={!write.isPending}
              {...commission.inputProps}
            />
          </View>
        </View>
        {errorMessage !== undefined && (
          <Notice tone="danger" message={errorMessage} />
        )}
        {isBlocked && (
          <Notice tone="warning" message={t('common.needsConnection')} />
        )}
        <Button
          label={t('common.save')}
          variant="primary"
          isLarge
          isLoading={write.isPending}
          disabled={isBlocked}
          onPress={saveTruckload}
        />
      </Sheet>
      {isDateSheetOpen && (
        <DateSheet
          title={t('truckloads.form.arrivedOn')}
          date={arrivedOn}
          onSelect={setArrivedOn}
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
