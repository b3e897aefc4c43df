import {useState, type JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ActionMenu} from '../../components/ActionMenu';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {Icon} from '../../components/Icon';
import {Notice} from '../../components/Notice';
import {Text} from '../../components/Text';
import {colors, tones} from '../../constants/colors';
import {radii, sizes, spacing} from '../../constants/spacing';
import {useLedger} from '../../hooks/useLedger';
import {usePrintService, usePrintState} from '../../hooks/usePrinting';
import {buildTestReceipt} from '../../services/printing/sampleReceipts';
import type {PrinterTarget} from '../../types/printing';
import {BluetoothPrinterSheet} from './BluetoothPrinterSheet';
import {DocumentPrintButton} from './DocumentPrintButton';
import {NetworkPrinterSheet} from './NetworkPrinterSheet';
import {STATUS_APPEARANCES} from './statusAppearances';
import {useSystemSettingsAction} from './useSettingsLinkAction';
import {useUpdatePrintSettings} from './useUpdatePrintSettings';

export function PrinterCard(): JSX.Element {
  const {t} = useTranslation();
  const target = usePrintState(({settings}) => settings.target);
  const updateSettings = useUpdatePrintSettings();
  const [openSheet, setOpenSheet] = useState<'bluetooth' | 'network' | null>(
    null,
  );
  const chooseActions = [
    {
      label: t('printing.bluetooth.title'),
      icon: 'bluetooth' as const,
      onPress: () => setOpenSheet('bluetooth'),
    },
    {
      label: t('printing.network.title'),
      icon: 'wifi' as const,
      onPress: () => setOpenSheet('network'),
    },
  ];
  const removeAction = {
    label: t('printing.removePrinter'),
    icon: 'printer-off-outline' as const,
    isDestructive: true,
    onPress: () => updateSettings({target: null}),
  };
  const sheetProps = {
    onClose: () => setOpenSheet(null),
    onChoose(chosenTarget: PrinterTarget): void {
      setOpenSheet(null);
      updateSettings({target: chosenTarget});
    },
  };
  return (
    <>
      {target ? (
        <ChosenPrinterCard
          target={target}
          menu={
            <ActionMenu
              title={t('printing.changePrinter')}
              actions={[...chooseActions, removeAction]}
            />
          }
        />
      ) : (
        <Card>
          <EmptyState
            icon="printer-outline"
            title={t('printing.empty.title')}
            message={t('printing.empty.message')}
            actions={chooseActions}
          />
        </Card>
      )}
      {openSheet === 'bluetooth' && <BluetoothPrinterSheet {...sheetProps} />}
      {openSheet === 'network' && <NetworkPrinterSheet {...sheetProps} />}
    </>
  );
}

interface ChosenPrinterCardProps {
  target: PrinterTarget;
  menu: JSX.Element;
}

function ChosenPrinterCard({
  target,
  menu,
}: ChosenPrinterCardProps): JSX.Element {
  const {t} = useTranslation();
  const {checkStatus} = usePrintService();
  const business = useLedger(view => view.business);
  const columnCount = usePrintState(({settings}) => settings.columnCount);
  const status = usePrintState(state => state.status) ?? 'checking';
  const isCheckingStatus = usePrintState(state => state.isCheckingStatus);
  const systemSettingsAction = useSystemSettingsAction(status);
  const {icon, tone} = STATUS_APPEARANCES[status];
  return (
    <Card isPadded>
      <View style={styles.summary}>
        <View
          style={[
            styles.iconCircle,
            {backgroundColor: colors[tones[tone].fill]},
          ]}>
          <Icon name={icon} size={26} color={tones[tone].text} />
        </View>
        <View style={styles.lines}>
          <Text variant="rowTitle" numberOfLines={2}>
            {target.name}
          </Text>
          <Text variant="caption" color="textMuted">
            {t(`printing.transport.${target.transport}`)}
          </Text>
          <Text variant="captionBold" color={tones[tone].text}>
            {t(`printing.status.${status}`)}
          </Text>
        </View>
        {menu}
      </View>
      {status !== 'checking' && status !== 'connected' && (
        <Notice tone={tone} message={t(`printing.causes.${status}`)} />
      )}
      {systemSettingsAction && (
        <Button icon="cog-outline" {...systemSettingsAction} />
      )}
      <View style={styles.actions}>
        <Button
          label={t('printing.checkStatus')}
          icon="refresh"
          isLoading={isCheckingStatus}
          onPress={checkStatus}
          style={styles.action}
        />
        <DocumentPrintButton
          label={t('printing.testPrint')}
          title={t('receipts.test.title')}
          buildDocument={() => buildTestReceipt(business, columnCount, t)}
          hasFailureDialog={false}
          variant="primary"
          style={styles.action}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  iconCircle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  lines: {flex: 1},
  actions: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  action: {flexGrow: 1},
});
