import {useState, type JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Amount} from '../../../components/Amount';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {ListRow} from '../../../components/ListRow';
import {Sheet} from '../../../components/Sheet';
import {colors} from '../../../constants/colors';
import {useBuyerName} from '../../../hooks/useBuyerName';
import {calculateDraftTotal} from '../../../ledger/draftAmounts';
import {discardSuspendedDraft, resumeDraft} from '../../../store/draftActions';
import type {SaleDraft} from '../../../types/saleDraft';
import {useFormStore, useSaleForm} from '../useSaleForm';
import {DiscardDraftDialog} from './DiscardDraftDialog';

interface SuspendedDraftsSheetProps {
  onResumed?(): void;
  onClose(): void;
}

/** Lists the held sales. Resuming one holds the sale that is under way. */
export function SuspendedDraftsSheet({
  onResumed,
  onClose,
}: SuspendedDraftsSheetProps): JSX.Element {
  const {t} = useTranslation();
  const store = useFormStore();
  const drafts = useSaleForm(state => state.suspendedDrafts);
  const [draftToDiscard, setDraftToDiscard] = useState<SaleDraft | null>(null);

  function handleResume(draft: SaleDraft): void {
    resumeDraft(store, draft.clientId);
    onClose();
    onResumed?.();
  }

  function handleDiscard(draft: SaleDraft): void {
    discardSuspendedDraft(store, draft.clientId);
    if (drafts.length === 1) {
      onClose();
    }
  }

  return (
    <>
      <Sheet title={t('checkout.drafts.title')} onClose={onClose}>
        <Card>
          {drafts.map(draft => (
            <DraftRow
              key={draft.clientId}
              draft={draft}
              onResume={() => handleResume(draft)}
              onDiscard={() => setDraftToDiscard(draft)}
            />
          ))}
        </Card>
      </Sheet>
      {draftToDiscard && (
        <DiscardDraftDialog
          draft={draftToDiscard}
          onConfirm={() => handleDiscard(draftToDiscard)}
          onClose={() => setDraftToDiscard(null)}
        />
      )}
    </>
  );
}

interface DraftRowProps {
  draft: SaleDraft;
  onResume(): void;
  onDiscard(): void;
}

function DraftRow({draft, onResume, onDiscard}: DraftRowProps): JSX.Element {
  const {t} = useTranslation();
  const name = useBuyerName(draft.buyerId);
  const products = draft.lines
    .map(line => line.product)
    .join(t('common.listSeparator'));
  return (
    <View style={styles.row}>
      <View style={styles.fill}>
        <ListRow
          title={name}
          subtitle={products || t('terms.lumpTotal')}
          trailing={<Amount fen={calculateDraftTotal(draft)} />}
          onPress={onResume}
        />
      </View>
      <View style={styles.discardCell}>
        <Button
          label={t('checkout.drafts.discardNamed', {name})}
          icon="trash-can-outline"
          isIconOnly
          variant="muted"
          onPress={onDiscard}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  fill: {flex: 1},
  discardCell: {
    justifyContent: 'center',
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
});
