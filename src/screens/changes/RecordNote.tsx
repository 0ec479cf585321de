import { useRuntime } from '../../hooks/useRuntime';
import type { ChangeRecord } from '../../lib/changes/history/ChangeRecord';
import { normalizeNote } from '../../lib/changes/history/createChangeRecord';
import { requireStored } from '../../lib/changes/history/createChangeStore';
import { NoteRow } from './NoteRow';

export function RecordNote({ record }: { record: ChangeRecord }) {
  const { records } = useRuntime().changeStore;
  const saveNote = (note: string) =>
    requireStored(() => records.saveDocument({ ...record, note: normalizeNote(note) }));
  return <NoteRow note={record.note} onSave={saveNote} />;
}
