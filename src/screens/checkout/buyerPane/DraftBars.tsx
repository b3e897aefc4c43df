import {useState, type JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Amount} from '../../../components/Amount';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {colors} from '../../../constants/colors';
import {spacing} from '../../../constants/spacing';
import {useBuyerName} from '../../../hooks/useBuyerName';
import {useLayout} from '../../../hooks/useLayout';
import {calculateDraftTotal} from '../../../ledger/draftAmounts';
import {hasContent} from '../../../ledger/saleDraft';
import {SuspendedDraftsSheet} from '../sheets/SuspendedDraftsSheet';
import {useSaleForm} from '../useSaleForm';

/** Leads to the unsaved sales. The bars sit below the tiles, so that no tile moves for them. */
export function DraftBars({
  onDraftOpened,
}: {
  onDraftOpened(): void;
}): JSX.Element {
  const {t} = useTranslation();
  const {isPhone} = useLayout();
  const suspendedCount = useSaleForm(state => state.suspendedDrafts.length);
  const hasHiddenDraft = useSaleForm(
    ({draft}) => isPhone && draft.buyerId !== undefined && hasContent(draft),
  );
  const [isListOpen, setIsListOpen] = useState(false);
  return (
    <>
      {suspendedCount > 0 && (
        <Touchable
          onPress={() => setIsListOpen(true)}
          style={[styles.bar, styles.suspendedBar]}>
          <Icon name="tray-full" color="warning" />
          <Text variant="bodyBold" color="warning" style={styles.label}>
            {t('checkout.drafts.title')}
          </Text>
          <Text variant="rowTitle" color="warning">
            {suspendedCount}
          </Text>
          <Icon name="chevron-right" color="warning" />
        </Touchable>
      )}
      {hasHiddenDraft && <CurrentDraftBar onPress={onDraftOpened} />}
      {isListOpen && (
        <SuspendedDraftsSheet
          onResumed={onDraftOpened}
          onClose={() => setIsListOpen(false)}
        />
      )}
    </>
  );
}

function CurrentDraftBar({onPress}: {onPress(): void}): JSX.Element {
  const {t} = useTranslation();
  const buyerName = useBuyerName(useSaleForm(({draft}) => draft.buyerId));
  const total = useSaleForm(({draft}) => calculateDraftTotal(draft));
  return (
    <Touchable onPress={onPress} style={[styles.bar, styles.currentBar]}>
      <Text
        variant="bodyBold"
        color="onBrand"
        numberOfLines={1}
        style={styles.label}>
        {t('checkout.drafts.continue')} · {buyerName}
      </Text>
      <Amount fen={total} color="accent" />
      <Icon name="chevron-right" color="onBrand" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
  },
  suspendedBar: {
    borderTopWidth: 1,
    borderColor: colors.accentBorder,
    backgroundColor: colors.accentTint,
  },
  currentBar: {backgroundColor: colors.brand},
  label: {flex: 1},
});
