import { readAreaConfig } from '../../config/areaAccess';
import type { ConfigAreaId } from '../../config/ConfigArea';
import { getConfigArea } from '../../config/configAreas';
import type { ConfigEdit } from '../../config/configEdits';
import type { ChangeContext } from '../ChangeDefinition';
import type { CheckpointLabel } from '../checkpoints/CheckpointLabel';
import { getConfigObject, isEqualIgnoringSecrets } from '../config/rebaseEdits';
import { type ChangeRecord, mayHaveChangedSwitch } from '../history/ChangeRecord';

/** Both lists are newest first. */
export interface RollbackEffect {
  revertedRecords: ChangeRecord[];
  /** Changes that an earlier rollback reverted and that this checkpoint contains. */
  restoredRecords: ChangeRecord[];
}

export function getObjectPath({ section, key }: ConfigEdit): string {
  return `${section}/${key}`;
}

export function listAreaIds(records: ChangeRecord[]): ConfigAreaId[] {
  return [...new Set(records.flatMap(({ expectedEdits }) => expectedEdits.map(({ areaId }) => areaId)))];
}

export function listAreaEdits(records: ChangeRecord[], areaId: ConfigAreaId): ConfigEdit[] {
  return records
    .filter(({ area }) => area === areaId)
    .flatMap(({ expectedEdits }) => expectedEdits.flatMap(({ edits }) => edits));
}

function listConfigRecords({ runtime, connection }: ChangeContext): ChangeRecord[] {
  return runtime.changeStore.records
    .listDocuments(connection.profileId)
    .filter((record) => record.request.type === 'config' && mayHaveChangedSwitch(record));
}

export function findRollbackEffect(context: ChangeContext, label: CheckpointLabel): RollbackEffect {
  const records = listConfigRecords(context);
  const isInCheckpoint = ({ sequence }: ChangeRecord) =>
    sequence < label.sequence && !label.rolledBackSequences.includes(sequence);
  return {
    revertedRecords: records.filter((record) => record.state !== 'rolledBack' && !isInCheckpoint(record)),
    restoredRecords: records.filter((record) => record.state === 'rolledBack' && isInCheckpoint(record)),
  };
}

function markRecord({ runtime }: ChangeContext, record: ChangeRecord, isRolledBack: boolean): void {
  if (isRolledBack === (record.state === 'rolledBack')) return;
  runtime.changeStore.saveOutcome(
    isRolledBack
      ? { ...record, state: 'rolledBack', stateBeforeRollback: record.state }
      : { ...record, state: record.stateBeforeRollback ?? 'applied', stateBeforeRollback: null },
  );
}

/** For a completed rollback to a checkpoint of this install, whose position in the history is known. */
export function markRecordsByLabel(
  context: ChangeContext,
  label: CheckpointLabel,
  rollback: ChangeRecord,
): void {
  const { revertedRecords, restoredRecords } = findRollbackEffect(context, label);
  for (const record of revertedRecords) markRecord(context, record, record.sequence < rollback.sequence);
  for (const record of restoredRecords) markRecord(context, record, false);
}

/** For any other rollback: a change counts as rolled back when neither it nor a later change to its objects is on the switch. */
export async function markRecordsByReading(context: ChangeContext): Promise<void> {
  const records = listConfigRecords(context);
  for (const areaId of listAreaIds(records)) {
    const config = await readAreaConfig(getConfigArea(areaId), context.connection.driver);
    const explainedPaths = new Set<string>();
    for (const record of records.filter(({ area }) => area === areaId)) {
      const edits = listAreaEdits([record], areaId).filter(
        (edit) => !explainedPaths.has(getObjectPath(edit)),
      );
      // An edit of a secret alone cannot be seen, so its record is left as it is.
      if (edits.every(({ before, after }) => isEqualIgnoringSecrets(before, after))) continue;
      const isSwitchAt = (side: 'before' | 'after') =>
        edits.every((edit) => isEqualIgnoringSecrets(getConfigObject(config, edit), edit[side]));
      const isCompleteChange = (record.stateBeforeRollback ?? record.state) === 'applied';
      const isOnSwitch = isCompleteChange ? isSwitchAt('after') : !isSwitchAt('before');
      markRecord(context, record, !isOnSwitch);
      if (isOnSwitch && isCompleteChange) for (const edit of edits) explainedPaths.add(getObjectPath(edit));
    }
  }
}
