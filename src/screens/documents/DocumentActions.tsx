import {useState, type JSX, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button, type ButtonProps} from '../../components/Button';
import {Notice} from '../../components/Notice';
import {Text} from '../../components/Text';
import {colors} from '../../constants/colors';
import {sizes, spacing} from '../../constants/spacing';
import {useLayout} from '../../hooks/useLayout';
import {useLedger} from '../../hooks/useLedger';
import {useToday} from '../../hooks/useToday';
import {
  buildUnsyncedWarning,
  type DocumentContext,
} from '../../services/printing/documentBlocks';
import type {ReceiptDocument} from '../../types/receipt';
import {DocumentPrintButton} from '../printing/DocumentPrintButton';
import {ImageShareButton} from './ImageShareButton';
import {
  MAX_ROW_COUNTS,
  RowLimitDialog,
  type OutputFormat,
} from './RowLimitDialog';

interface DocumentActionsProps {
  /** Names the print job and the image file. */
  name: string;
  rowCount: number;
  /** The number of this device's entries that the document lacks. */
  unsyncedCount: number;
  buildDocument(context: DocumentContext): ReceiptDocument;
  /** The whole document, laid out for a narrow paper. */
  imageContent: ReactNode;
  onShareSpreadsheet?(): void;
}

/** The bar that prints and shares a document. */
export function DocumentActions({
  name,
  rowCount,
  unsyncedCount,
  buildDocument,
  imageContent,
  onShareSpreadsheet,
}: DocumentActionsProps): JSX.Element {
  const {t} = useTranslation();
  const {isPhone} = useLayout();
  const business = useLedger(view => view.business);
  const today = useToday();
  const [refusedFormat, setRefusedFormat] = useState<OutputFormat | null>(null);
  const isIncomplete = unsyncedCount > 0;
  const isIconOnly = isPhone && onShareSpreadsheet !== undefined;
  const secondaryProps = {isIconOnly, style: !isIconOnly && styles.button};
  const printProps = {
    ...secondaryProps,
    label: t('printing.print'),
    icon: 'printer-outline',
  } satisfies ButtonProps;
  const imageProps = {
    label: t('documents.shareImage'),
    icon: 'image-outline',
    variant: 'primary',
    style: styles.button,
  } satisfies ButtonProps;

  return (
    <View style={styles.bar}>
      <View style={styles.buttons}>
        {rowCount > MAX_ROW_COUNTS.print ? (
          <Button {...printProps} onPress={() => setRefusedFormat('print')} />
        ) : (
          <DocumentPrintButton
            {...printProps}
            title={name}
            buildDocument={() => [
              ...buildUnsyncedWarning(unsyncedCount, t),
              ...buildDocument({business, today, t}),
            ]}
          />
        )}
        {onShareSpreadsheet && (
          <Button
            {...secondaryProps}
            label={t('documents.shareSpreadsheet')}
            icon="microsoft-excel"
            disabled={isIncomplete}
            onPress={onShareSpreadsheet}
          />
        )}
        {rowCount > MAX_ROW_COUNTS.image ? (
          <Button {...imageProps} onPress={() => setRefusedFormat('image')} />
        ) : (
          <ImageShareButton {...imageProps} fileName={name}>
            {isIncomplete && (
              <Notice
                tone="warning"
                message={t('documents.incomplete', {count: unsyncedCount})}
                style={styles.imageWarning}
              />
            )}
            {imageContent}
          </ImageShareButton>
        )}
      </View>
      {isIncomplete && onShareSpreadsheet && (
        <Text variant="caption" color="textMuted" align="center">
          {t('documents.spreadsheetNeedsSync')}
        </Text>
      )}
      {refusedFormat && (
        <RowLimitDialog
          format={refusedFormat}
          rowCount={rowCount}
          onShareSpreadsheet={isIncomplete ? undefined : onShareSpreadsheet}
          onClose={() => setRefusedFormat(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  buttons: {
    width: '100%',
    maxWidth: sizes.contentColumn,
    alignSelf: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
  },
  imageWarning: {marginBottom: spacing.md},
  button: {flexGrow: 1, flexShrink: 1},
});
