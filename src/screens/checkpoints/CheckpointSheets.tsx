import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useToast } from '../../components/Toast';
import { useWriteApproval } from '../../hooks/useAppLock';
import { useCreateCheckpoint, useDeleteCheckpoint } from '../../hooks/useCheckpoints';
import { MAX_LABEL_LENGTH } from '../../lib/changes/checkpoints/CheckpointLabel';
import type { CheckpointEntry } from '../../lib/changes/checkpoints/listCheckpointEntries';
import { ChangeErrorCallout } from '../changes/ChangeErrorCallout';
import { SheetTextField } from '../changes/SheetTextField';

/** The sheet stays open while its write runs, so that a failure is seen. */
function getMutationSheetProps(
  { isPending, reset }: { isPending: boolean; reset: () => void },
  onClose: () => void,
) {
  function closeWhenIdle(): void {
    if (isPending) return;
    reset();
    onClose();
  }
  return { isLoading: isPending, onClose: closeWhenIdle };
}

export function CreateCheckpointSheet({ isOpen, onClose }: { isOpen: boolean; onClose: () => void }) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const mutation = useCreateCheckpoint();
  const [labelText, setLabelText] = useState('');

  function handleSuccess(): void {
    showToast(t('checkpoints.created'));
    setLabelText('');
    onClose();
  }

  return (
    <ConfirmSheet
      {...getMutationSheetProps(mutation, onClose)}
      isOpen={isOpen}
      title={t('checkpoints.newTitle')}
      confirmLabel={t('common.create')}
      onConfirm={() => mutation.mutate(labelText, { onSuccess: handleSuccess })}
    >
      <SheetTextField
        label={t('checkpoints.label')}
        hint={t('checkpoints.labelHint')}
        initialText={labelText}
        maxLength={MAX_LABEL_LENGTH}
        onChangeText={setLabelText}
      />
      <ChangeErrorCallout error={mutation.error} />
    </ConfirmSheet>
  );
}

export function DeleteCheckpointSheet({
  checkpoint,
  isOpen,
  onClose,
}: {
  checkpoint: CheckpointEntry;
  isOpen: boolean;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const mutation = useDeleteCheckpoint();
  const approveWrite = useWriteApproval();
  const isForeign = checkpoint.origin === 'foreign';

  function handleSuccess(): void {
    showToast(t('checkpoints.deleted'));
    onClose();
  }

  async function deleteWhenApproved(): Promise<void> {
    if (await approveWrite()) mutation.mutate(checkpoint.name, { onSuccess: handleSuccess });
  }

  return (
    <ConfirmSheet
      {...getMutationSheetProps(mutation, onClose)}
      isOpen={isOpen}
      isDestructive
      title={t('checkpoints.deleteTitle')}
      subtitle={checkpoint.name}
      message={t(isForeign ? 'checkpoints.deleteForeignMessage' : 'checkpoints.deleteMessage')}
      confirmationText={isForeign ? checkpoint.name : undefined}
      confirmLabel={t('common.delete')}
      onConfirm={() => void deleteWhenApproved()}
    >
      <ChangeErrorCallout error={mutation.error} />
    </ConfirmSheet>
  );
}
