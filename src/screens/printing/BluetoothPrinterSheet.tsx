import type {JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, Platform, StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {Icon} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {ScrollColumn} from '../../components/ScrollColumn';
import {Sheet} from '../../components/Sheet';
import {Text} from '../../components/Text';
import {colors} from '../../constants/colors';
import {sizes, spacing} from '../../constants/spacing';
import type {PrinterTarget} from '../../types/printing';
import {getTargetKey, usePrinterScan} from './usePrinterScan';
import {useSystemSettingsAction} from './useSettingsLinkAction';

interface BluetoothPrinterSheetProps {
  onChoose(target: PrinterTarget): void;
  onClose(): void;
}

export function BluetoothPrinterSheet({
  onChoose,
  onClose,
}: BluetoothPrinterSheetProps): JSX.Element {
  const {t} = useTranslation();
  const hintName = Platform.OS === 'ios' ? 'iosHint' : 'androidHint';
  return (
    <Sheet title={t('printing.bluetooth.title')} isFullHeight onClose={onClose}>
      <ScrollColumn>
        <Notice tone="brand" message={t(`printing.bluetooth.${hintName}`)} />
        <ScanResults onChoose={onChoose} />
      </ScrollColumn>
    </Sheet>
  );
}

function ScanResults({
  onChoose,
}: Pick<BluetoothPrinterSheetProps, 'onChoose'>): JSX.Element {
  const {t} = useTranslation();
  const {targets, isScanning, error, restartScan} = usePrinterScan();
  const systemSettingsAction = useSystemSettingsAction(error);
  const restartAction = {
    label: t('printing.bluetooth.searchAgain'),
    onPress: restartScan,
  };
  const cause = error && t(`printing.causes.${error}`);
  if (!isScanning && targets.length === 0) {
    return (
      <EmptyState
        icon={cause ? 'bluetooth-off' : 'printer-search'}
        tone={cause ? 'danger' : 'brand'}
        title={t(
          cause
            ? 'printing.bluetooth.searchFailed'
            : 'printing.bluetooth.noneFound',
        )}
        message={cause ?? t('printing.bluetooth.noneFoundHint')}
        actions={
          systemSettingsAction
            ? [systemSettingsAction, restartAction]
            : [restartAction]
        }
      />
    );
  }
  return (
    <>
      {targets.length > 0 && (
        <Card>
          {targets.map(target => (
            <ListRow
              key={getTargetKey(target)}
              title={target.name}
              subtitle={t(`printing.transport.${target.transport}`)}
              leading={<Icon name="bluetooth" color="brand" />}
              trailing={<Icon name="chevron-right" color="textMuted" />}
              onPress={() => onChoose(target)}
            />
          ))}
        </Card>
      )}
      {cause && (
        <Notice tone="danger" message={cause} action={systemSettingsAction} />
      )}
      {isScanning ? (
        <View style={styles.progress}>
          <ActivityIndicator aria-hidden color={colors.brand} />
          <Text color="textMuted">{t('printing.bluetooth.searching')}</Text>
        </View>
      ) : (
        <Button icon="refresh" {...restartAction} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  progress: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
});
