import {useState, type JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../../components/Button';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {showToast} from '../../../components/Toast';
import {Touchable} from '../../../components/Touchable';
import {colors} from '../../../constants/colors';
import {sizes, spacing} from '../../../constants/spacing';
import {findLine, hasContent} from '../../../ledger/saleDraft';
import {suspendDraft} from '../../../store/draftActions';
import {showDraftError} from '../../../store/saleFormActions';
import type {DraftLine} from '../../../types/saleDraft';
import {NoteSheet} from '../sheets/NoteSheet';
import {SuspendedDraftsSheet} from '../sheets/SuspendedDraftsSheet';
import {useClearDraft} from '../sheets/useClearDraft';
import {WeighingSheet} from '../sheets/WeighingSheet';
import {useCheckoutLayout} from '../useCheckoutLayout';
import {useCorrection, useFormStore, useSaleForm} from '../useSaleForm';
import {ToolButton} from './ToolButton';

/** The tablet's row of actions below the lines. A phone places its buttons one by one. */
export function FormToolbar(): JSX.Element {
  const {t} = useTranslation();
  const {hasTableLayout} = useCheckoutLayout();
  const isCheckout = useCorrection() === undefined;
  const {requestClear, confirmationDialog} = useClearDraft();
  return (
    <View style={[styles.toolbar, hasTableLayout && styles.tableToolbar]}>
      <NoteButton />
      {isCheckout && (
        <Button
          label={t('checkout.drafts.clear')}
          icon="trash-can-outline"
          isIconOnly
          variant="muted"
          onPress={requestClear}
        />
      )}
      <WeighButton />
      {isCheckout && <SuspendButton />}
      {confirmationDialog}
    </View>
  );
}

export function NoteButton(): JSX.Element {
  const {t} = useTranslation();
  const note = useSaleForm(({draft}) => draft.note);
  const [isOpen, setIsOpen] = useState(false);
  const color = note ? 'text' : 'textMuted';
  return (
    <>
      <Touchable
        aria-label={`${t('terms.note')} ${note}`}
        onPress={() => setIsOpen(true)}
        style={styles.noteButton}>
        <Icon name="note-edit-outline" color={color} />
        <Text color={color} numberOfLines={1} style={styles.noteText}>
          {note || t('terms.note')}
        </Text>
      </Touchable>
      {isOpen && <NoteSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}

/** Opens gross and tare for the focused line, or else for the last one. */
export function WeighButton(): JSX.Element {
  const {t} = useTranslation();
  const store = useFormStore();
  const [weighedLine, setWeighedLine] = useState<DraftLine | null>(null);

  function openSheet(): void {
    const {draft, focus} = store.getState();
    const line = findLine(draft, focus.lineId) ?? draft.lines.at(-1);
    if (line) {
      setWeighedLine(line);
    } else {
      showDraftError(store, {code: 'line_required'});
    }
  }

  return (
    <>
      <ToolButton
        label={t('checkout.weighing.open')}
        shortLabel={t('checkout.weighing.openShort')}
        icon="scale-balance"
        onPress={openSheet}
      />
      {weighedLine && (
        <WeighingSheet
          line={weighedLine}
          onClose={() => setWeighedLine(null)}
        />
      )}
    </>
  );
}

/** Holds the draft. While the draft is empty, it opens the held sales instead. */
export function SuspendButton(): JSX.Element {
  const {t} = useTranslation();
  const store = useFormStore();
  const suspendedCount = useSaleForm(state => state.suspendedDrafts.length);
  const isEmpty = useSaleForm(({draft}) => !hasContent(draft));
  const [isListOpen, setIsListOpen] = useState(false);
  const opensList = isEmpty && suspendedCount > 0;

  function handlePress(): void {
    if (opensList) {
      setIsListOpen(true);
    } else if (isEmpty) {
      showDraftError(store, {code: 'line_required'});
    } else {
      suspendDraft(store);
      showToast(t('checkout.drafts.suspendedToast'));
    }
  }

  return (
    <>
      <ToolButton
        label={t(
          opensList ? 'checkout.drafts.resume' : 'checkout.drafts.suspend',
        )}
        icon={opensList ? 'tray-arrow-up' : 'tray-arrow-down'}
        count={suspendedCount}
        onPress={handlePress}
      />
      {isListOpen && (
        <SuspendedDraftsSheet onClose={() => setIsListOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
  tableToolbar: {paddingHorizontal: spacing.lg, paddingVertical: spacing.sm},
  noteButton: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  noteText: {flex: 1},
});
