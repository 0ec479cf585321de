import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { MAX_NOTE_LENGTH } from '../../lib/changes/history/ChangeRecord';
import { ChangeErrorCallout } from './ChangeErrorCallout';
import { SheetTextField } from './SheetTextField';

/** If `onSave` throws, the sheet stays open with the typed text. */
export function NoteRow({ note, onSave }: { note: string; onSave: (note: string) => void }) {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const [typedNote, setTypedNote] = useState(note);
  const [saveError, setSaveError] = useState<unknown>(null);
  const openSheet = () => setIsEditing(true);

  function saveNote(): void {
    try {
      onSave(typedNote.trim());
      setSaveError(null);
      setIsEditing(false);
    } catch (error) {
      setSaveError(error);
    }
  }

  return (
    <>
      <RowGroup>
        {note ? (
          <ListRow
            icon={NotebookPen}
            title={note}
            subtitle={t('changes.note.label')}
            hasChevron
            onPress={openSheet}
          />
        ) : (
          <ListRow icon={NotebookPen} title={t('changes.note.add')} titleTone="accent" onPress={openSheet} />
        )}
      </RowGroup>
      <ConfirmSheet
        isOpen={isEditing}
        title={t('changes.note.title')}
        confirmLabel={t('common.save')}
        onConfirm={saveNote}
        onClose={() => setIsEditing(false)}
      >
        <SheetTextField
          label={t('changes.note.label')}
          hint={t('changes.note.hint')}
          initialText={typedNote}
          maxLength={MAX_NOTE_LENGTH}
          onChangeText={setTypedNote}
        />
        <ChangeErrorCallout error={saveError} />
      </ConfirmSheet>
    </>
  );
}
