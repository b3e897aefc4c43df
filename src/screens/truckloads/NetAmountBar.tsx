import {useState, type JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Truckload} from '../../api/generated';
import {Amount} from '../../components/Amount';
import {Button} from '../../components/Button';
import {Text} from '../../components/Text';
import {TotalBar} from '../../components/TotalBar';
import {spacing} from '../../constants/spacing';
import {useDisabledReason} from '../../hooks/useDisabledReason';
import {formatYuan} from '../../ledger/money';
import {ConfirmWriteDialog} from '../common/ConfirmWriteDialog';
import {SettleDialog} from './SettleDialog';
import {useIsDetailWide} from './useIsDetailWide';

/** The net figure, with Settle for an open truckload and Reopen for a settled one. */
export function NetAmountBar({truckload}: {truckload: Truckload}): JSX.Element {
  const {t} = useTranslation();
  const isWide = useIsDetailWide();
  const disabledReason = useDisabledReason('owner', 'connection');
  const [action, setAction] = useState<'settle' | 'reopen' | null>(null);
  const {id: truckloadId, plate, netAmount} = truckload;
  const isOpen = truckload.status === 'open';

  return (
    <>
      <TotalBar style={isWide && styles.wideBar}>
        <View
          role="group"
          aria-label={t('truckloads.netAmount')}
          style={isWide && styles.row}>
          <Text variant={isWide ? 'rowTitle' : 'caption'} color="onBrandMuted">
            {t('truckloads.netAmount')}
          </Text>
          <Amount
            fen={netAmount}
            variant={isWide ? 'total' : 'subtotal'}
            color="onBrand"
            fitLength={isWide ? 15 : 11}
          />
        </View>
        <View style={[styles.action, isWide && styles.row]}>
          {disabledReason !== undefined && (
            <Text
              variant="caption"
              color="onBrandMuted"
              align="right"
              style={styles.reason}>
              {disabledReason}
            </Text>
          )}
          <Button
            label={t(
              isOpen
                ? 'truckloads.settlement.action'
                : 'truckloads.reopening.action',
            )}
            icon={isOpen ? undefined : 'lock-open-variant-outline'}
            variant={isOpen ? 'accent' : 'inverse'}
            disabled={disabledReason !== undefined}
            onPress={() => setAction(isOpen ? 'settle' : 'reopen')}
            style={styles.button}
          />
        </View>
      </TotalBar>
      {action === 'settle' && (
        <SettleDialog truckload={truckload} onClose={() => setAction(null)} />
      )}
      {action === 'reopen' && (
        <ConfirmWriteDialog
          title={t('truckloads.reopening.title', {plate})}
          message={t('truckloads.reopening.message', {
            amount: formatYuan(netAmount),
          })}
          confirmButton={{label: t('truckloads.reopening.action')}}
          successMessage={t('truckloads.reopening.done', {plate})}
          send={api => api.reopenTruckload({path: {truckloadId}})}
          onClose={() => setAction(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  wideBar: {paddingVertical: spacing.md},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.lg},
  action: {flexShrink: 1, gap: 2},
  reason: {flexShrink: 1},
  button: {minWidth: 128, paddingHorizontal: spacing.md},
});
