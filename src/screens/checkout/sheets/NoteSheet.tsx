import type {JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {Sheet} from '../../../components/Sheet';
import {TextField} from '../../../components/TextField';
import {MAX_NOTE_LENGTH} from '../../../constants/limits';
import {useTextField} from '../../../hooks/useTextField';
import {setNote} from '../../../store/saleFormActions';
import {useFormStore, useSaleForm} from '../useSaleForm';

export function NoteSheet({onClose}: {onClose(): void}): JSX.Element {
  const {t} = useTranslation();
  const store = useFormStore();
  const draftNote = useSaleForm(({draft}) => draft.note);
  const note = useTextField(draftNote, {
    maxLength: MAX_NOTE_LENGTH,
    isMultiline: true,
  });

  function applyNote(): void {
    if (note.validate()) {
      setNote(store, note.value);
      onClose();
    }
  }

  return (
    <Sheet
      title={t('terms.note')}
      hasUnsavedChanges={note.isDirty}
      onClose={onClose}>
      <TextField
        label={t('checkout.noteLabel')}
        autoFocus
        {...note.inputProps}
      />
      <Button
        label={t('common.done')}
        variant="primary"
        isLarge
        onPress={applyNote}
      />
    </Sheet>
  );
}
