import {useState, type JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Chip} from '../../components/Chip';
import {Dialog} from '../../components/Dialog';
import {showToast} from '../../components/Toast';
import {colors} from '../../constants/colors';
import {radii, spacing} from '../../constants/spacing';
import {useLedger} from '../../hooks/useLedger';
import {useOnlineWrite} from '../../hooks/useOnlineWrite';
import {useAppServices} from '../../hooks/useServices';
import {findTruckloadBlocker} from '../../ledger/blockers';
import type {LedgerRecord} from '../../types/ledger';
import {BlockerNotice, getErrorBlocker} from './BlockerNotice';

interface TruckloadDialogProps {
  sale: LedgerRecord;
  initialTruckloadId: string | null;
  onClose(): void;
}

/** Moves a sale between open truckloads. */
export function TruckloadDialog({
  sale,
  initialTruckloadId,
  onClose,
}: TruckloadDialogProps): JSX.Element {
  const {t} = useTranslation();
  const {deviceId} = useAppServices();
  const openTruckloads = useLedger(view => view.openTruckloads);
  const [truckloadId, setTruckloadId] = useState(initialTruckloadId);
  const write = useOnlineWrite({
    send: api =>
      api.updateRecord({
        path: {recordId: sale.id},
        body: {truckloadId, deviceId},
      }),
    onSuccess() {
      showToast(t('records.fields.truckloadChanged'));
      onClose();
    },
  });

  const blocker =
    getErrorBlocker(write.error, sale.buyerId) ??
    findTruckloadBlocker(sale, openTruckloads);
  if (blocker) {
    return (
      <Dialog title={t('records.blocked.truckload')} onClose={onClose}>
        <BlockerNotice blocker={blocker} onNavigate={onClose} />
      </Dialog>
    );
  }
  return (
    <Dialog
      title={t('records.fields.changeTruckload')}
      error={write.errorMessage}
      isLocked={write.isPending}
      onClose={onClose}
      actions={[
        {
          label: t('common.save'),
          isLoading: write.isPending,
          onPress:
            truckloadId === initialTruckloadId ? onClose : () => write.submit(),
        },
      ]}>
      <View
        role="radiogroup"
        aria-label={t('terms.truckload')}
        style={styles.options}>
        {[...openTruckloads.values()].map(({id, plate, supplier}) => (
          <Chip
            key={id}
            label={`${plate} · ${supplier}`}
            isSelected={truckloadId === id}
            onPress={() => setTruckloadId(id)}
          />
        ))}
        <Chip
          label={t('records.fields.noTruckload')}
          isSelected={truckloadId === null}
          onPress={() => setTruckloadId(null)}
        />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  options: {
    gap: spacing.xs,
    padding: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.brandTint,
  },
});
