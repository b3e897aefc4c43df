import {useState, type JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {Dialog} from '../../components/Dialog';
import {DiscardChangesDialog} from '../../components/DiscardChangesDialog';
import {TextField} from '../../components/TextField';
import {showToast} from '../../components/Toast';
import {MAX_NOTE_LENGTH} from '../../constants/limits';
import {useOnlineWrite} from '../../hooks/useOnlineWrite';
import {useAppServices} from '../../hooks/useServices';
import {useTextField} from '../../hooks/useTextField';
import type {DisplayRecord} from '../../types/ledger';

interface NoteDialogProps {
  record: DisplayRecord;
  onClose(): void;
}

export function NoteDialog({record, onClose}: NoteDialogProps): JSX.Element {
  const {t} = useTranslation();
  const {deviceId} = useAppServices();
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);
  const note = useTextField(record.note ?? '', {
    maxLength: MAX_NOTE_LENGTH,
    isMultiline: true,
  });
  const write = useOnlineWrite({
    send: api =>
      api.updateRecord({
        path: {recordId: record.id},
        body: {note: note.value || null, deviceId},
      }),
    onSuccess() {
      showToast(t('records.fields.noteChanged'));
      onClose();
    },
  });
  if (isConfirmingClose) {
    return (
      <DiscardChangesDialog
        onDiscard={onClose}
        onKeepEditing={() => setIsConfirmingClose(false)}
      />
    );
  }
  return (
    <Dialog
      title={t('records.fields.changeNote')}
      error={write.errorMessage}
      isLocked={write.isPending}
      onClose={note.isDirty ? () => setIsConfirmingClose(true) : onClose}
      actions={[
        {
          label: t('common.save'),
          isLoading: write.isPending,
          onPress: () => note.validate() && write.submit(),
        },
      ]}>
      <TextField
        label={t('terms.note')}
        autoFocus
        editable={!write.isLocked}
        {...note.inputProps}
      />
    </Dialog>
  );
}
