import {useState, type JSX} from 'react';
import {useTranslation} from 'react-i18next';
import type {Truckload} from '../../api/generated';
import {Amount} from '../../components/Amount';
import type {ButtonProps} from '../../components/Button';
import {Card} from '../../components/Card';
import {DetailRow} from '../../components/DetailRow';
import {Notice} from '../../components/Notice';
import {formatYuan} from '../../ledger/money';
import {calculateLinesTotal} from '../../ledger/settlementLines';
import {ConfirmWriteDialog} from '../common/ConfirmWriteDialog';
import {getSignColor} from './getSignColor';
import {useTruckloadUnsyncedCount} from './useTruckload';

interface SettleDialogProps {
  truckload: Truckload;
  onClose(): void;
}

/** The figures change only on request, so the Owner never settles at an amount they did not see. */
export function SettleDialog({
  truckload,
  onClose,
}: SettleDialogProps): JSX.Element {
  const {t} = useTranslation();
  const {id: truckloadId, plate} = truckload;
  const unsyncedCount = useTruckloadUnsyncedCount(truckloadId);
  const [snapshot, setSnapshot] = useState(truckload);
  const expectedNetAmount = snapshot.netAmount;
  const linesTotal = calculateLinesTotal(snapshot);
  const isOutdated = truckload.netAmount !== expectedNetAmount;
  const confirmButton: ButtonProps = isOutdated
    ? {
        label: t('truckloads.settlement.showChanges'),
        onPress: () => setSnapshot(truckload),
      }
    : {
        label: t('truckloads.settlement.confirm', {
          amount: formatYuan(expectedNetAmount),
        }),
        variant: 'commit',
        disabled: unsyncedCount > 0,
      };

  return (
    <ConfirmWriteDialog
      title={t('truckloads.settlement.title', {plate})}
      message={t('truckloads.settlement.message')}
      confirmButton={confirmButton}
      successMessage={t('truckloads.settlement.done', {plate})}
      send={api =>
        api.settleTruckload({path: {truckloadId}, body: {expectedNetAmount}})
      }
      onClose={onClose}>
      <Card isPadded>
        <DetailRow label={t('truckloads.sales')}>
          <Amount fen={snapshot.salesTotal} fitLength={12} />
        </DetailRow>
        <DetailRow label={t('truckloads.lines')}>
          <Amount
            fen={linesTotal}
            color={getSignColor(linesTotal)}
            fitLength={12}
          />
        </DetailRow>
        <DetailRow label={t('truckloads.netAmount')}>
          <Amount
            fen={expectedNetAmount}
            variant="subtotal"
            color={expectedNetAmount < 0 ? 'danger' : 'brand'}
            fitLength={10}
          />
        </DetailRow>
      </Card>
      {isOutdated && (
        <Notice
          tone="warning"
          message={t('truckloads.settlement.netChanged', {
            amount: formatYuan(truckload.netAmount),
          })}
        />
      )}
      {unsyncedCount > 0 && (
        <Notice
          tone="warning"
          icon="cloud-upload-outline"
          message={t('truckloads.settlement.unsynced', {count: unsyncedCount})}
        />
      )}
    </ConfirmWriteDialog>
  );
}
