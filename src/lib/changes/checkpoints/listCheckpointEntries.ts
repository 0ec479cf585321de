import type { SwitchCheckpoint } from '../../model/system';
import type { CheckpointLabel } from './CheckpointLabel';

export interface CheckpointEntry extends SwitchCheckpoint {
  origin: CheckpointLabel['origin'] | 'foreign' | 'system';
  labelText: string;
}

/** Joins the switch's list with this install's labels: newest first, and system checkpoints last. */
export function listCheckpointEntries(
  checkpoints: SwitchCheckpoint[],
  labels: CheckpointLabel[],
): CheckpointEntry[] {
  return checkpoints
    .map((checkpoint): CheckpointEntry => {
      const label = labels.find(({ id }) => id === checkpoint.name);
      // The phone's time is preferred, because NX-OS prints its own without a zone.
      if (label)
        return { ...checkpoint, origin: label.origin, labelText: label.text, createdAt: label.createdAt };
      return { ...checkpoint, origin: checkpoint.isSystem ? 'system' : 'foreign', labelText: '' };
    })
    .sort(
      (left, right) =>
        Number(left.isSystem) - Number(right.isSystem) || (right.createdAt ?? 0) - (left.createdAt ?? 0),
    );
}
