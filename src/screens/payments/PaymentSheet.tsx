import {useState, type JSX, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AmountKeypad} from '../../components/AmountKeypad';
import {Button, type ButtonProps} from '../../components/Button';
import {Notice} from '../../components/Notice';
import {Sheet} from '../../components/Sheet';
import {Text} from '../../components/Text';
import {TextInput} from '../../components/TextInput';
import type {ColorName} from '../../constants/colors';
import {spacing} from '../../constants/spacing';
import {useLayout} from '../../hooks/useLayout';
import type {TextFieldState} from '../../hooks/useTextField';
import type {LabeledAmount} from '../../types/documents';
import type {BuyerAccount} from '../../types/ledger';
import {BuyerPickerSheet} from '../common/BuyerPickerSheet';
import {PrintToggle} from '../printing/PrintToggle';
import {BalanceAfter, BalanceBefore} from './PaymentBalances';
import {PaymentColumns} from './PaymentColumns';
import type {AmountField} from './useAmountField';

export interface PaymentSheetProps {
  title: string;
  /** Undefined if a correction names a buyer that this device does not know. */
  buyer: BuyerAccount | undefined;
  /** Adds a button that chooses another buyer. */
  onBuyerChange?(buyerId: string): void;
  balanceBefore: LabeledAmount & {color: ColorName};
  balanceAfter: LabeledAmount;
  amountLabel: string;
  amount: AmountField;
  /** Adds the All key. */
  onAllPress?(): void;
  methodControl: ReactNode;
  note: TextFieldState;
  hasPrintToggle: boolean;
  error: string | undefined;
  /** Keeps the values from changing. */
  isLocked?: boolean;
  confirmButton: Pick<ButtonProps, 'label' | 'isLoading' | 'disabled'>;
  /** Called only if `amount` and `note` are valid. */
  onConfirm(): void;
  onClose(): void;
  /** What the payment covers, which gets its own column on a tablet. */
  children?: ReactNode;
}

/** The layout of the Repay, Deposit and Refund deposit sheets. */
export function PaymentSheet({
  title,
  buyer,
  onBuyerChange,
  balanceBefore,
  balanceAfter,
  amountLabel,
  amount,
  onAllPress,
  methodControl,
  note,
  hasPrintToggle,
  error,
  isLocked = false,
  confirmButton,
  onConfirm,
  onClose,
  children,
}: PaymentSheetProps): JSX.Element {
  const {t} = useTranslation();
  const {isPhone, isShort} = useLayout();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isSideBySide = !isPhone && children !== undefined;
  const isCompact = !isSideBySide && (isPhone || isShort);
  // A short tablet has room for an error only if it fits on one line.
  const columnWidth = isShort ? 600 : 480;

  function handleConfirm(): void {
    if ([amount.validate(), note.validate()].every(Boolean)) {
      onConfirm();
    }
  }

  const noteAndBalance = (
    <View style={isSideBySide ? styles.column : styles.row}>
      <View style={!isSideBySide && styles.fill}>
        <NoteInput {...note.inputProps} editable={!isLocked} />
      </View>
      <BalanceAfter {...balanceAfter} isStacked={!isSideBySide} />
    </View>
  );
  const summary = (
    <>
      {!buyer && <Notice tone="warning" message={t('payments.unknownBuyer')} />}
      {children}
      {isSideBySide && noteAndBalance}
    </>
  );
  const entry = (
    <>
      <AmountKeypad
        {...amount.keypadProps}
        label={amountLabel}
        isLocked={isLocked}
        actionLabel={onAllPress && t('payments.all')}
        onActionPress={onAllPress}>
        {methodControl}
        {!isSideBySide && noteAndBalance}
      </AmountKeypad>
      {error !== undefined && <Notice tone="danger" message={error} />}
      <View style={isCompact ? styles.row : styles.column}>
        {onBuyerChange && (
          <Button
            label={t(buyer ? 'payments.changeBuyer' : 'payments.chooseBuyer')}
            icon={isPhone ? undefined : 'account-switch-outline'}
            style={styles.buyerButton}
            onPress={() => setIsPickerOpen(true)}
          />
        )}
        {hasPrintToggle && <PrintToggle isIconOnly={isCompact} />}
        <Button
          variant="commit"
          isLarge={!isCompact}
          disabled={!buyer}
          onPress={handleConfirm}
          style={isCompact && styles.fill}
          {...confirmButton}
        />
      </View>
    </>
  );

  return (
    <>
      <Sheet
        title={buyer ? `${title} · ${buyer.name}` : title}
        maxWidth={isSideBySide ? 880 : columnWidth}
        headerAccessory={
          <BalanceBefore {...balanceBefore} isStacked={!isSideBySide} />
        }
        isLocked={confirmButton.isLoading}
        hasUnsavedChanges={!isLocked && (amount.isDirty || note.isDirty)}
        onClose={onClose}>
        <PaymentColumns
          isSideBySide={isSideBySide}
          summary={summary}
          entry={entry}
        />
      </Sheet>
      {isPickerOpen && (
        <BuyerPickerSheet
          buyerId={buyer?.id ?? null}
          onSelect={buyerId => buyerId && onBuyerChange?.(buyerId)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

function NoteInput({
  error,
  ...props
}: TextFieldState['inputProps'] & {editable: boolean}): JSX.Element {
  const {t} = useTranslation();
  return (
    <>
      <TextInput
        aria-label={t('terms.note')}
        placeholder={t('terms.note')}
        icon="note-edit-outline"
        returnKeyType="done"
        isInvalid={error !== undefined}
        frameStyle={styles.noteFrame}
        {...props}
      />
      {error !== undefined && (
        <Text role="alert" variant="caption" color="danger">
          {error}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.sm},
  column: {gap: spacing.sm},
  buyerButton: {paddingHorizontal: spacing.sm},
  noteFrame: {flexGrow: 1},
  fill: {flex: 1},
});
