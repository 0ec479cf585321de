import { t } from '../../i18n/i18n';
import type { KeyValueStorage } from '../../services/AppServices';
import type { AppStore } from '../../store/createAppStore';
import { ChangeRefusedError } from '../ChangeRefusedError';
import { checkpointLabelSchema } from '../checkpoints/CheckpointLabel';
import { type ChangeRecord, changeRecordSchema, isAwaitingReadBack } from './ChangeRecord';
import { createDocumentCollection } from './createDocumentCollection';

/** Both bounds are per switch. */
export const MAX_RECORD_COUNT = 200;
const MAX_HISTORY_CHARACTERS = 4_000_000;

/** Each record is loaded once per process, so one that is mid-step was interrupted by termination. */
function parseStoredRecord(data: unknown): ChangeRecord {
  const record = changeRecordSchema.parse(data);
  if (record.state === 'applying' || record.state === 'verifying')
    return { ...record, state: 'outcomeUnknown' };
  if (record.state !== 'checkpointing') return record;
  const error = {
    title: t('changes.interrupted'),
    detail: t('changes.interruptedDetail'),
    switchMessage: null,
  };
  return { ...record, state: 'failed', error };
}

/** A write that could not be recorded could not be recovered either, so it is refused. */
export function requireStored(writeToStorage: () => void): void {
  try {
    writeToStorage();
  } catch {
    throw new ChangeRefusedError(t('changes.refusal.storageFailed'), 'storageFailed');
  }
}

export function createChangeStore(storage: KeyValueStorage, appStore: AppStore) {
  const records = createDocumentCollection(storage, {
    keyPrefix: 'change',
    migrations: [],
    parseData: parseStoredRecord,
  });
  const labels = createDocumentCollection(storage, {
    keyPrefix: 'checkpoint',
    migrations: [],
    parseData: (data) => checkpointLabelSchema.parse(data),
  });

  // Observing the store also covers a deletion that arrives through sync.
  let previousProfiles = appStore.getState().profiles;
  appStore.subscribe(() => {
    const { profiles } = appStore.getState();
    if (profiles === previousProfiles) return;
    const deletedProfiles = Object.values(previousProfiles).filter(
      ({ id, deleted }) => !deleted && profiles[id]?.deleted !== false,
    );
    previousProfiles = profiles;
    for (const { id } of deletedProfiles) {
      records.removeProfileDocuments(id);
      labels.removeProfileDocuments(id);
    }
  });

  return {
    records,
    labels,
    getNextSequence: (profileId: string) => (records.listDocuments(profileId)[0]?.sequence ?? 0) + 1,

    /** Stores a new record and removes the oldest settled ones that exceed the bounds. */
    addRecord(newRecord: ChangeRecord): void {
      records.saveDocument(newRecord);
      let characterCount = 0;
      for (const [index, record] of records.listDocuments(newRecord.profileId).entries()) {
        characterCount += records.getTextLength(record);
        const isPastBound = index >= MAX_RECORD_COUNT || characterCount > MAX_HISTORY_CHARACTERS;
        if (isPastBound && record !== newRecord && !isAwaitingReadBack(record))
          records.removeDocument(record);
      }
    },

    /** If storage fails, the outcome is still shown, and the next launch resolves the stored step by reading back. */
    saveOutcome(record: ChangeRecord): void {
      const currentRecord = records.findDocument(record.profileId, record.id);
      // The profile may have been deleted, or the note edited, while the switch was being read.
      if (!currentRecord) return;
      const updatedRecord = { ...record, note: currentRecord.note };
      try {
        records.saveDocument(updatedRecord);
      } catch {
        records.cacheDocument(updatedRecord);
      }
    },
  };
}
