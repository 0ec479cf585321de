import { t } from '../../i18n/i18n';
import type { SwitchCheckpoint } from '../../model/system';
import type { ChangeContext } from '../ChangeDefinition';
import { ChangeRefusedError } from '../ChangeRefusedError';
import type { CheckpointLabel } from './CheckpointLabel';

export const MAX_AUTO_CHECKPOINT_COUNT = 5;

/**
 * Chooses the checkpoints to delete before one is created. Only this install's automatic ones qualify, and not
 * while their change is unresolved. Throws when the others fill the table.
 */
export function selectObsoleteCheckpoints(
  { runtime: { changeStore }, connection: { profileId, driver } }: ChangeContext,
  checkpoints: SwitchCheckpoint[],
  newOrigin: CheckpointLabel['origin'],
): CheckpointLabel[] {
  const listedNames = checkpoints.filter(({ isSystem }) => !isSystem).map(({ name }) => name);
  const unresolvedNames = changeStore.records
    .listDocuments(profileId)
    .filter(({ state }) => state === 'outcomeUnknown')
    .map(({ request, checkpointName }) =>
      request.type === 'rollback' ? request.checkpointName : checkpointName,
    );
  const deletableLabels = changeStore.labels
    .listDocuments(profileId)
    .filter(
      ({ id, origin }) => origin === 'auto' && listedNames.includes(id) && !unresolvedNames.includes(id),
    );

  const maxCount = driver.capabilities.maxCheckpointCount ?? Infinity;
  const protectedCount = listedNames.length - deletableLabels.length;
  const spareSlotCount = maxCount - protectedCount - 1;
  if (spareSlotCount < 0)
    throw new ChangeRefusedError(t('checkpoints.tableFull', { maxCount }), 'checkpointTableFull');
  const retainedCount = MAX_AUTO_CHECKPOINT_COUNT - (newOrigin === 'auto' ? 1 : 0);
  return deletableLabels.slice(Math.min(retainedCount, spareSlotCount));
}
