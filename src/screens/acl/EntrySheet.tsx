import { zodResolver } from '@hookform/resolvers/zod';
import { useLayoutEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Sheet } from '../../components/Sheet';
import { type AclDraft, type DraftEntry, saveEntry } from '../../lib/config/acl/draft';
import { createEntryFormSchema, createEntryFormValues } from '../../lib/config/acl/entryFormSchema';
import { type AclKind, SEQUENCE_STEP } from '../../lib/config/acl/schema';
import { EntryFields } from './EntryFields';

export interface EntryTarget {
  sequence: number;
  /** Absent for a new entry. */
  entry?: DraftEntry;
}

interface EntrySheetProps {
  target: EntryTarget | null;
  draft: AclDraft;
  kind: AclKind;
  maxSequence: number;
  onChange: (draft: AclDraft) => void;
  onClose: () => void;
}

export function EntrySheet({ target, draft, kind, maxSequence, onChange, onClose }: EntrySheetProps) {
  const { t } = useTranslation();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const editedEntry = target?.entry;
  // The suggested number of an insertion without a gap is in use, and saving it shifts the following entries.
  const isSequenceFree = (sequence: number) =>
    sequence === target?.sequence || !draft.entries.some((entry) => entry.sequence === sequence);
  const {
    control,
    handleSubmit,
    reset,
    formState: { isDirty },
  } = useForm({
    resolver: zodResolver(createEntryFormSchema(kind, maxSequence, isSequenceFree)),
    defaultValues: createEntryFormValues({ sequence: SEQUENCE_STEP, text: '' }, kind),
  });

  useLayoutEffect(() => {
    if (target)
      reset(createEntryFormValues({ sequence: target.sequence, text: target.entry?.text ?? '' }, kind));
  }, [target, kind, reset]);

  const submitEntry = handleSubmit((entry) => {
    onClose();
    if (isDirty || !editedEntry) onChange(saveEntry(draft, entry, editedEntry));
  });

  return (
    <>
      <Sheet
        isOpen={target !== null}
        onClose={() => (isDirty ? setIsConfirmingDiscard(true) : onClose())}
        title={
          editedEntry
            ? t('policyAreas.acl.entry.title', { sequence: editedEntry.sequence })
            : t('policyAreas.acl.entry.newTitle')
        }
        footer={
          <ButtonRow>
            <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />
            <Button
              label={t(editedEntry ? 'common.done' : 'common.add')}
              onPress={() => void submitEntry()}
            />
          </ButtonRow>
        }
      >
        <EntryFields
          control={control}
          kind={kind}
          isReplacingActiveEntry={draft.isInUse && editedEntry?.original !== undefined}
        />
      </Sheet>
      <ConfirmSheet
        isOpen={isConfirmingDiscard}
        isDestructive
        title={t('session.discard.title')}
        message={t('policyAreas.acl.entry.discardMessage')}
        confirmLabel={t('common.discard')}
        cancelLabel={t('session.discard.keepEditing')}
        onConfirm={() => {
          setIsConfirmingDiscard(false);
          onClose();
        }}
        onClose={() => setIsConfirmingDiscard(false)}
      />
    </>
  );
}
