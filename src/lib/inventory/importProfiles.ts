import type { ImportedFields } from '../profiles/parseProfileCsvRow';
import { createProfile } from '../profiles/profileEdits';
import type { StoreContext } from '../store/profileCommands';
import { selectProfiles, storeProfiles } from '../store/profilesSlice';
import type { Credential } from '../transport/credential';
import { type BulkWriteOptions, type BulkWriteState, writeCredentials } from './bulkWrite';

/** Saves every profile or none: they are stored in one dispatch, after the last credential has been written. */
export async function importProfiles(
  { services, store, credentialStore }: StoreContext,
  importedFields: readonly ImportedFields[],
  credential: Credential,
  options: BulkWriteOptions = {},
): Promise<BulkWriteState> {
  const { defaultTrustMode } = store.getState().settings;
  const currentTime = services.clock.getCurrentTime();
  const profiles = importedFields.map(({ platform, ...fields }) => {
    const trustMode = fields.trustMode === 'default' ? defaultTrustMode : fields.trustMode;
    const profile = createProfile(services.createUuid(), { ...fields, trustMode }, currentTime);
    return fields.apiType === 'auto' ? { ...profile, platform } : profile;
  });
  const switchCount = profiles.length;

  const { status, writtenProfiles } = await writeCredentials(
    credentialStore,
    profiles,
    () => credential,
    options,
  );
  if (status === 'done') {
    store.dispatch(storeProfiles(writtenProfiles));
    return { status, finishedCount: switchCount, switchCount };
  }
  // If the secure store refuses the deletions too, the next launch repeats them.
  await credentialStore.releaseReservedRefs(selectProfiles(store.getState())).catch(() => undefined);
  return { status, finishedCount: 0, switchCount };
}
