import type {JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {ImportColumn} from '../../api/generated';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Notice} from '../../components/Notice';
import {ScrollColumn} from '../../components/ScrollColumn';
import {Text} from '../../components/Text';
import {colors} from '../../constants/colors';
import {spacing} from '../../constants/spacing';
import {useDisabledReason} from '../../hooks/useDisabledReason';
import {useLanguage} from '../../hooks/useLanguage';
import {useSpreadsheetExport} from '../../hooks/useSpreadsheetExport';
import {ExportDialog} from '../common/ExportDialog';

const COLUMNS: ImportColumn[] = [
  'name',
  'phone',
  'debt',
  'deposit',
  'date',
  'note',
];

interface ImportInstructionsProps {
  /** Why the last file could not be read. */
  error: string | undefined;
  onPickPress(): void;
}

export function ImportInstructions({
  error,
  onPickPress,
}: ImportInstructionsProps): JSX.Element {
  const {t} = useTranslation();
  const language = useLanguage();
  const disabledReason = useDisabledReason('owner', 'connection');
  const isDisabled = disabledReason !== undefined;
  const templateExport = useSpreadsheetExport({
    fileName: t('buyerImport.templateName'),
    download: (api, options) =>
      api.getImportTemplate({query: {language}, ...options}),
  });
  return (
    <ScrollColumn>
      <Card title={t('buyerImport.introTitle')} isPadded>
        <Text color="textMuted">{t('buyerImport.intro')}</Text>
        {isDisabled && <Notice tone="warning" message={disabledReason} />}
        {error !== undefined && <Notice tone="danger" message={error} />}
        <View style={styles.buttons}>
          <Button
            label={t('buyerImport.getTemplate')}
            icon="tray-arrow-down"
            disabled={isDisabled}
            onPress={templateExport.start}
            style={styles.button}
          />
          <Button
            label={t('buyerImport.chooseFile')}
            icon="file-table-outline"
            variant="primary"
            disabled={isDisabled}
            onPress={onPickPress}
            style={styles.button}
          />
        </View>
        <Text variant="caption" color="textMuted" align="center">
          {t('buyerImport.fileLimits')}
        </Text>
      </Card>
      <Card title={t('buyerImport.columnsTitle')}>
        {COLUMNS.map(column => (
          <View key={column} style={styles.columnRow}>
            <Text variant="bodyBold" style={styles.columnName}>
              {t(`buyerImport.columns.${column}`)}
            </Text>
            <Text color="textMuted" style={styles.columnHint}>
              {t(`buyerImport.columnHints.${column}`)}
            </Text>
          </View>
        ))}
      </Card>
      <ExportDialog {...templateExport} />
    </ScrollColumn>
  );
}

const styles = StyleSheet.create({
  buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  button: {flexGrow: 1, flexBasis: 200},
  columnRow: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  columnName: {width: 88},
  columnHint: {flex: 1},
});
