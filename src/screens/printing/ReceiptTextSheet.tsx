import type {JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Notice} from '../../components/Notice';
import {Sheet} from '../../components/Sheet';
import {Text} from '../../components/Text';
import {TextField} from '../../components/TextField';
import {MAX_NOTE_LENGTH} from '../../constants/limits';
import {spacing} from '../../constants/spacing';
import {useDisabledReason} from '../../hooks/useDisabledReason';
import {useLayout} from '../../hooks/useLayout';
import {useLedger} from '../../hooks/useLedger';
import {useTextField, validateFields} from '../../hooks/useTextField';
import {useBusinessUpdate} from '../common/useBusinessUpdate';
import {ReceiptPreview} from './ReceiptPreview';

const TEXT_RULES = {maxLength: MAX_NOTE_LENGTH, isMultiline: true};

export function ReceiptTextSheet({onClose}: {onClose(): void}): JSX.Element {
  const {t} = useTranslation();
  const {isPhone} = useLayout();
  const business = useLedger(view => view.business);
  const disabledReason = useDisabledReason('owner', 'connection');
  const header = useTextField(business.receiptHeader, TEXT_RULES);
  const footer = useTextField(business.receiptFooter, TEXT_RULES);
  const draft = {receiptHeader: header.value, receiptFooter: footer.value};
  const update = useBusinessUpdate(t('printing.text.saved'), onClose);
  const noticeMessage = disabledReason ?? update.errorMessage;
  return (
    <Sheet
      title={t('printing.text.title')}
      maxWidth={800}
      isLocked={update.isPending}
      hasUnsavedChanges={
        header.value !== business.receiptHeader ||
        footer.value !== business.receiptFooter
      }
      onClose={onClose}>
      <View style={[styles.columns, !isPhone && styles.sideBySide]}>
        <View style={[styles.form, !isPhone && styles.column]}>
          <Text color="textMuted">{t('printing.text.scope')}</Text>
          <TextField
            label={t('printing.text.receiptHeader')}
            hint={t('printing.text.headerHint')}
            {...header.inputProps}
          />
          <TextField
            label={t('printing.text.receiptFooter')}
            hint={t('printing.text.footerHint')}
            {...footer.inputProps}
          />
          {noticeMessage !== undefined && (
            <Notice
              tone={disabledReason ? 'warning' : 'danger'}
              message={noticeMessage}
            />
          )}
          <Button
            label={t('common.save')}
            variant="primary"
            isLarge
            disabled={disabledReason !== undefined}
            isLoading={update.isPending}
            onPress={() =>
              validateFields(header, footer) && update.submit(draft)
            }
          />
        </View>
        <Card style={!isPhone && styles.column}>
          <ReceiptPreview draft={draft} />
        </Card>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  columns: {gap: spacing.xl},
  sideBySide: {flexDirection: 'row', alignItems: 'flex-start'},
  column: {flex: 1},
  form: {gap: spacing.md},
});
