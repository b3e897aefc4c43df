import type {JSX} from 'react';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {Card} from '../../src/components/Card';
import {Chip} from '../../src/components/Chip';
import {Text} from '../../src/components/Text';
import {spacing} from '../../src/constants/spacing';
import {ReceiptPaper} from '../../src/screens/printing/ReceiptPaper';
import type {DevPrinter, DevPrinterMode} from '../printer/devPrinter';

const MODES: {value: DevPrinterMode; label: string}[] = [
  {value: 'connected', label: 'Ready'},
  {value: 'unreachable', label: 'Unreachable'},
  {value: 'paper_out', label: 'Paper out'},
  {value: 'bluetooth_denied', label: 'Denied'},
];

export function PrinterSection({printer}: {printer: DevPrinter}): JSX.Element {
  const {mode, printouts} = useStore(printer.store);
  return (
    <Card title="Printer" isPadded>
      <View role="radiogroup" aria-label="Printer mode" style={styles.modes}>
        {MODES.map(({value, label}) => (
          <Chip
            key={value}
            label={label}
            isSelected={value === mode}
            onPress={() => printer.store.setState({mode: value})}
          />
        ))}
      </View>
      {printouts.length === 0 && (
        <Text color="textMuted">Printouts appear here, newest first.</Text>
      )}
      {printouts.map(({id, lines, columnCount}) => (
        <ReceiptPaper key={id} lines={lines} columnCount={columnCount} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  modes: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs},
});
