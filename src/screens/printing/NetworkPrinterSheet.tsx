import type {JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Sheet} from '../../components/Sheet';
import {Text} from '../../components/Text';
import {TextField} from '../../components/TextField';
import {MAX_NAME_LENGTH} from '../../constants/limits';
import {usePrintState} from '../../hooks/usePrinting';
import {useTextField} from '../../hooks/useTextField';
import type {PrinterTarget} from '../../types/printing';
import {parseNetworkAddress} from '../../utils/networkAddress';

interface NetworkPrinterSheetProps {
  onChoose(target: PrinterTarget): void;
  onClose(): void;
}

export function NetworkPrinterSheet({
  onChoose,
  onClose,
}: NetworkPrinterSheetProps): JSX.Element {
  const {t} = useTranslation();
  const target = usePrintState(({settings}) => settings.target);
  const savedAddress = target?.transport === 'tcp' ? target.address : '';
  const address = useTextField(savedAddress, {
    maxLength: MAX_NAME_LENGTH,
    isRequired: true,
    getError: value =>
      parseNetworkAddress(value)
        ? undefined
        : t('printing.network.invalidAddress'),
  });

  function handleSubmit(): void {
    const endpoint = parseNetworkAddress(address.value);
    if (address.validate() && endpoint) {
      const {host, port} = endpoint;
      onChoose({transport: 'tcp', address: `${host}:${port}`, name: host});
    }
  }

  return (
    <Sheet
      title={t('printing.network.title')}
      hasUnsavedChanges={address.value !== savedAddress}
      onClose={onClose}>
      <Text color="textMuted">{t('printing.network.instructions')}</Text>
      <TextField
        label={t('printing.network.address')}
        hint={t('printing.network.portHint')}
        placeholder="192.168.1.100"
        keyboardType="numbers-and-punctuation"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={handleSubmit}
        {...address.inputProps}
      />
      <Button
        label={t('printing.network.confirm')}
        variant="primary"
        isLarge
        onPress={handleSubmit}
      />
    </Sheet>
  );
}
