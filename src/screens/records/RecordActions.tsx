import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {useCallback, useState, type JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {Dialog} from '../../components/Dialog';
import {Text} from '../../components/Text';
import {spacing} from '../../constants/spacing';
import {useDisabledReason} from '../../hooks/useDisabledReason';
import {useLayout} from '../../hooks/useLayout';
import {useLedger} from '../../hooks/useLedger';
import {findEditBlocker} from '../../ledger/blockers';
import {getMaxCreditAmount} from '../../ledger/creditNotes';
import type {RecordLink} from '../../ledger/recordLinks';
import type {SectionNavigation} from '../../navigation/types';
import type {DisplayRecord, LedgerRecord} from '../../types/ledger';
import {formatReceiptNo} from '../../utils/recordText';
import {ReprintButton} from '../printing/ReprintButton';
import {BlockerNotice} from './BlockerNotice';
import {CreditNoteSheet} from './CreditNoteSheet';
import {PaymentEditSheet} from './PaymentEditSheet';
import {VoidDialog} from './VoidDialog';

type ActionName = 'creditNote' | 'edit' | 'void';

interface RecordActionsProps {
  record: DisplayRecord;
  /** The server's copy, without which nothing can be changed. */
  postedRecord: LedgerRecord | undefined;
  links: RecordLink[];
}

export function RecordActions({
  record,
  postedRecord,
  links,
}: RecordActionsProps): JSX.Element {
  const {t} = useTranslation();
  const navigation = useNavigation<SectionNavigation>();
  const {isPhone, isLandscape} = useLayout();
  const ledger = useLedger(view => view);
  const accessReason = useDisabledReason('owner', 'connection');
  const [openAction, setOpenAction] = useState<ActionName | null>(null);
  const closeAction = useCallback(() => setOpenAction(null), []);
  // A sheet would otherwise stay on top of the screen that a blocker's link opens.
  useFocusEffect(useCallback(() => closeAction, [closeAction]));

  const editBlocker =
    postedRecord && findEditBlocker(postedRecord, links, ledger);
  const isEditable =
    record.type !== 'credit_note' && record.type !== 'deposit_refund';
  const isFullyCredited =
    record.type === 'sale' && getMaxCreditAmount(record) === 0;
  const isDisabled = accessReason !== undefined || !postedRecord;
  const buttonStyle = [
    !isLandscape && styles.wideButton,
    isPhone && styles.phoneButton,
    isPhone && record.type === 'sale' && styles.halfWidthButton,
  ];

  function getDisabledReason(): string | undefined {
    if (record.receiptNo === null) {
      return t('records.actions.needsSync');
    }
    return (
      accessReason ??
      (isFullyCredited ? t('records.actions.fullyCredited') : undefined)
    );
  }

  function handleEdit(): void {
    if (record.type === 'sale' && !editBlocker) {
      navigation.push('SaleCorrection', {recordId: record.id});
    } else {
      setOpenAction('edit');
    }
  }

  function renderOpenAction(posted: LedgerRecord): JSX.Element | null {
    if (openAction === 'void') {
      return <VoidDialog record={posted} links={links} onClose={closeAction} />;
    }
    if (openAction === 'creditNote' && posted.type === 'sale') {
      return <CreditNoteSheet sale={posted} onClose={closeAction} />;
    }
    if (editBlocker) {
      return (
        <Dialog
          title={t('records.blocked.edit', {
            receiptNo: formatReceiptNo(posted),
          })}
          onClose={closeAction}>
          <BlockerNotice blocker={editBlocker} onNavigate={closeAction} />
        </Dialog>
      );
    }
    return posted.type === 'repayment' || posted.type === 'deposit' ? (
      <PaymentEditSheet record={posted} onClose={closeAction} />
    ) : null;
  }

  const disabledReason = record.voided ? undefined : getDisabledReason();
  return (
    <View>
      <View style={styles.buttons}>
        <ReprintButton record={record} style={buttonStyle} />
        {!record.voided && record.type === 'sale' && (
          <Button
            label={t('terms.recordType.credit_note')}
            icon="cash-refund"
            disabled={isDisabled || isFullyCredited}
            onPress={() => setOpenAction('creditNote')}
            style={buttonStyle}
          />
        )}
        {!record.voided && isEditable && (
          <Button
            label={t('records.actions.edit')}
            icon="pencil-outline"
            disabled={isDisabled}
            onPress={handleEdit}
            style={buttonStyle}
          />
        )}
        {!record.voided && (
          <Button
            label={t('records.actions.void')}
            icon="cancel"
            variant="dangerOutline"
            disabled={isDisabled}
            onPress={() => setOpenAction('void')}
            style={buttonStyle}
          />
        )}
      </View>
      {disabledReason !== undefined && (
        <Text
          variant="caption"
          color="textMuted"
          align="right"
          style={styles.reason}>
          {disabledReason}
        </Text>
      )}
      {openAction && postedRecord && renderOpenAction(postedRecord)}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
  wideButton: {flexGrow: 1},
  phoneButton: {paddingHorizontal: spacing.sm},
  halfWidthButton: {flexBasis: '40%'},
  reason: {marginTop: spacing.xs},
});
