import {useState, type JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text} from '../../components/Text';
import {colors} from '../../constants/colors';
import {spacing} from '../../constants/spacing';
import {useCurrentMember, useLedger} from '../../hooks/useLedger';
import {usePrintState} from '../../hooks/usePrinting';
import {useBusinessServices} from '../../hooks/useServices';
import {layOutReceipt} from '../../services/printing/layOutReceipt';
import type {ReceiptBusiness} from '../../services/printing/receiptBlocks';
import {buildPreviewReceipt} from '../../services/printing/sampleReceipts';
import {ReceiptPaper} from './ReceiptPaper';

interface ReceiptPreviewProps {
  /** Text that is being edited, shown in place of the saved text. */
  draft?: Partial<ReceiptBusiness>;
}

export function ReceiptPreview({draft}: ReceiptPreviewProps): JSX.Element {
  const {t} = useTranslation();
  const {getTime} = useBusinessServices();
  const [time] = useState(getTime);
  const business = useLedger(view => view.business);
  const clerkName = useCurrentMember()?.displayName ?? '';
  const columnCount = usePrintState(({settings}) => settings.columnCount);
  const receipt = buildPreviewReceipt(
    {...business, ...draft},
    clerkName,
    time,
    t,
  );
  return (
    <View
      role="group"
      aria-label={t('printing.preview')}
      style={styles.backdrop}>
      <Text variant="captionBold" color="textMuted" align="center">
        {t('printing.preview')}
      </Text>
      <ReceiptPaper
        lines={layOutReceipt(receipt, columnCount)}
        columnCount={columnCount}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    gap: spacing.md,
    padding: spacing.lg,
    backgroundColor: colors.neutralTint,
  },
});
