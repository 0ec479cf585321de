import { addSimulatedProfile } from '../../dev/addSimulatedProfile';
import { adminCredential } from '../../dev/testCredentials';
import { createAppRuntime } from '../../src/lib/createAppRuntime';
import { createProfile } from '../../src/lib/profiles/profileEdits';
import type { ProfileFields, SwitchProfile } from '../../src/lib/profiles/SwitchProfile';
import { deleteProfile, saveProfile } from '../../src/lib/store/profileCommands';
import { selectProfiles, storeProfiles } from '../../src/lib/store/profilesSlice';
import { selectSyncStatus } from '../../src/lib/sync/selectSyncStatus';
import type { SyncApi, SyncedProfile } from '../../src/lib/sync/SyncApi';
import { createTestEnvironment, type TestEnvironmentOptions } from '../createTestEnvironment';
import { FakeSyncApi } from '../fakes/FakeSyncApi';

const DEFAULT_FIELDS: ProfileFields = {
  name: 'core-01',
  host: '192.0.2.1',
  port: 443,
  apiType: 'auto',
  trustMode: 'tofu',
  site: '',
  vrfNote: '',
  syncEnabled: true,
};

export type SyncDevice = ReturnType<typeof createSyncDevice>;

/** A fresh install. It syncs only when a test asks it to. */
export function createSyncDevice(syncApi: SyncApi, options: TestEnvironmentOptions = { definitions: [] }) {
  const { network, services, runtime } = createTestEnvironment(options);
  runtime.services.syncApi = syncApi;

  return {
    network,
    services,
    runtime,
    getState() {
      return this.runtime.store.getState();
    },
    getStatus() {
      return selectSyncStatus(this.getState());
    },
    getProfile(profileId: string): SwitchProfile {
      const profile = this.getState().profiles[profileId];
      if (!profile) throw new Error(`profile ${profileId} is not stored on this device`);
      return profile;
    },
    listNames(): string[] {
      return selectProfiles(this.getState()).map(({ name }) => name);
    },
    addProfiles(overridesList: Partial<ProfileFields>[]): string[] {
      const profiles = overridesList.map((overrides) =>
        createProfile(
          services.createUuid(),
          { ...DEFAULT_FIELDS, ...overrides },
          services.clock.getCurrentTime(),
        ),
      );
      this.runtime.store.dispatch(storeProfiles(profiles));
      return profiles.map(({ id }) => id);
    },
    editProfile(profileId: string, overrides: Partial<ProfileFields>): Promise<SwitchProfile> {
      const savedProfile = this.getProfile(profileId);
      return saveProfile(this.runtime, {
        savedProfile,
        fields: { ...savedProfile, ...overrides },
        credential: adminCredential,
      });
    },
    deleteProfile(profileId: string): Promise<void> {
      return deleteProfile(this.runtime, this.getProfile(profileId));
    },
    syncProfiles(): Promise<void> {
      return this.runtime.syncEngine.syncProfiles();
    },
    async restartApp(): Promise<void> {
      await this.runtime.persistor.flush();
      this.runtime = createAppRuntime(services);
    },
    async listServerRecords(since: string | null = null): Promise<SyncedProfile[]> {
      const page = await syncApi.listProfiles(services.secureStore.items.get('installId') ?? '', since);
      return page.hasMore
        ? [...page.profiles, ...(await this.listServerRecords(page.nextSince))]
        : page.profiles;
    },
  };
}

export async function syncInOrder(...devices: SyncDevice[]): Promise<void> {
  for (const device of devices) await device.syncProfiles();
}

export async function linkDevices(issuingDevice: SyncDevice, joiningDevice: SyncDevice): Promise<void> {
  issuingDevice.runtime.syncEngine.setSyncEnabled(true);
  const code = await issuingDevice.runtime.syncEngine.createLinkCode();
  await joiningDevice.runtime.syncEngine.joinGroup(code ?? '');
  await syncInOrder(joiningDevice, issuingDevice, joiningDevice);
}

/** Two linked devices that share dc1-leaf-01. Only `local` has its login and pin. */
export async function createLinkedDevices(syncApi = new FakeSyncApi()) {
  const local = createSyncDevice(syncApi, {});
  const remote = createSyncDevice(syncApi);
  remote.services.deviceName = 'Tablet';
  const simulatedSwitch = local.network.getSwitch('dc1-leaf-01');
  const profile = await addSimulatedProfile(local.runtime, simulatedSwitch);
  await linkDevices(local, remote);
  return { syncApi, local, remote, simulatedSwitch, profile };
}
