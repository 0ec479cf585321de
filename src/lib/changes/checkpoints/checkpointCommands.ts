import moment from 'moment';
import type { SwitchCheckpoint } from '../../model/system';
import type { ChangeContext } from '../ChangeDefinition';
import { requireStored } from '../history/createChangeStore';
import { type CheckpointLabel, MAX_LABEL_LENGTH } from './CheckpointLabel';
import { selectObsoleteCheckpoints } from './retention';

const NAME_PREFIXES = { auto: 'app', manual: 'manual' };
/** Some are kept, because a checkpoint whose reply was lost can appear on the switch later. */
const MAX_UNLISTED_LABEL_COUNT = 20;

/** Advances by a second past any name in use. History counts, so that an old record never names a newer checkpoint. */
function createCheckpointName(
  { runtime: { changeStore, services }, connection: { profileId } }: ChangeContext,
  checkpoints: SwitchCheckpoint[],
  origin: CheckpointLabel['origin'],
): string {
  const usedNames = new Set([
    ...checkpoints.map(({ name }) => name),
    ...changeStore.labels.listDocuments(profileId).map(({ id }) => id),
    ...changeStore.records.listDocuments(profileId).map(({ checkpointName }) => checkpointName),
  ]);
  for (let time = services.clock.getCurrentTime(); ; time += 1000) {
    const name = `${NAME_PREFIXES[origin]}-${moment.utc(time).format('YYYYMMDD-HHmmss')}`;
    if (!usedNames.has(name)) return name;
  }
}

/** Returns the name once the switch lists it. The caller holds the write lock; `checkpoints` is a fresh listing. */
export async function createCheckpoint(
  context: ChangeContext,
  checkpoints: SwitchCheckpoint[],
  { origin, text, sequence }: Pick<CheckpointLabel, 'origin' | 'text' | 'sequence'>,
): Promise<string> {
  const { profileId, driver } = context.connection;
  const { labels, records } = context.runtime.changeStore;
  const obsoleteLabels = selectObsoleteCheckpoints(context, checkpoints, origin);
  const unlistedLabels = labels
    .listDocuments(profileId)
    .filter(({ id }) => !checkpoints.some(({ name }) => name === id));
  const name = createCheckpointName(context, checkpoints, origin);
  const createdAt = context.runtime.services.clock.getCurrentTime();
  const rolledBackSequences = records
    .listDocuments(profileId)
    .filter(({ state }) => state === 'rolledBack')
    .map((record) => record.sequence);

  // Stored first, so that the checkpoint is still recognised as this install's if the reply is lost.
  requireStored(() =>
    labels.saveDocument({ id: name, profileId, text, origin, createdAt, sequence, rolledBackSequences }),
  );
  await driver.createCheckpoint(
    name,
    obsoleteLabels.map(({ id }) => id),
  );
  for (const label of [...obsoleteLabels, ...unlistedLabels.slice(MAX_UNLISTED_LABEL_COUNT)])
    labels.removeDocument(label);
  return name;
}

export function createManualCheckpoint(context: ChangeContext, labelText: string): Promise<string> {
  const { runtime, connection } = context;
  return runtime.writeLock.runExclusively(connection, async () =>
    createCheckpoint(context, await connection.driver.getCheckpoints(), {
      origin: 'manual',
      text: labelText.trim().slice(0, MAX_LABEL_LENGTH),
      sequence: runtime.changeStore.getNextSequence(connection.profileId),
    }),
  );
}

export function deleteCheckpoint({ runtime, connection }: ChangeContext, name: string): Promise<void> {
  return runtime.writeLock.runExclusively(connection, async () => {
    await connection.driver.deleteCheckpoint(name);
    const label = runtime.changeStore.labels.findDocument(connection.profileId, name);
    if (label) runtime.changeStore.labels.removeDocument(label);
  });
}
