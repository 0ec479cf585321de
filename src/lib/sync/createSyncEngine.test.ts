import { addSimulatedProfile } from '../../../dev/addSimulatedProfile';
import { FakeSyncApi } from '../../../test/fakes/FakeSyncApi';
import {
  createLinkedDevices,
  createSyncDevice,
  linkDevices,
  syncInOrder,
} from '../../../test/sync/syncDevices';
import { connectToSwitch } from '../connection/connectToSwitch';
import { createAppRuntime } from '../createAppRuntime';
import { setConnectionError, setLinkState } from '../store/connectionSlice';
import { STATE_KEY } from '../store/persistedState';
import { SyncError } from './SyncApi';

const HOUR_MS = 3_600_000;

let syncApi, local, remote, profile;
beforeEach(async () => {
  ({ syncApi, local, remote, profile } = await createLinkedDevices(new FakeSyncApi({ pageSize: 100 })));
});

const flushPromises = () => new Promise(setImmediate);
const createNames = (count) => Array.from({ length: count }, (_, index) => ({ name: `access-${index}` }));

/** Runs `runAction` while the next upload is on its way to the server. */
function interceptNextUpload(runAction) {
  const putProfile = syncApi.putProfile.bind(syncApi);
  jest.spyOn(syncApi, 'putProfile').mockImplementationOnce(async (...parameters) => {
    await runAction();
    return putProfile(...parameters);
  });
}

describe('automatic sync', () => {
  beforeEach(async () => {
    local.runtime.syncEngine.startAutomaticSync();
    await flushPromises();
  });

  it('uploads an edit', async () => {
    await local.editProfile(profile.id, { name: 'renamed' });
    await flushPromises();
    expect(await local.listServerRecords()).toMatchObject([{ name: 'renamed' }]);
  });

  it('runs when the network link returns', async () => {
    local.runtime.store.dispatch(setLinkState(false));
    await remote.editProfile(profile.id, { name: 'renamed' });
    await remote.syncProfiles();
    local.runtime.store.dispatch(setLinkState(true));
    await flushPromises();
    expect(local.listNames()).toEqual(['renamed']);
  });

  it('does not run for a connection', async () => {
    syncApi.requestCount = 0;
    await connectToSwitch(local.runtime, profile);
    await flushPromises();
    expect(syncApi.requestCount).toBe(0);
  });

  it('uploads an edit that is made during an upload', async () => {
    interceptNextUpload(() => local.editProfile(profile.id, { name: 'second' }));
    await local.editProfile(profile.id, { name: 'first' });
    await flushPromises();
    expect(await local.listServerRecords()).toMatchObject([{ name: 'second' }]);
  });

  it('uploads a refused edit once the clock is corrected', async () => {
    local.services.clock.advanceTime(HOUR_MS);
    await local.editProfile(profile.id, { name: 'renamed' });
    await flushPromises();
    expect(local.getState().syncRun.refusals).toEqual({ [profile.id]: 'clockAhead' });

    local.services.clock.advanceTime(-HOUR_MS);
    await local.syncProfiles();
    expect(await local.listServerRecords()).toMatchObject([{ name: 'renamed' }]);
  });
});

describe('exchanging profiles', () => {
  it('delivers more profiles than one batch or page holds', async () => {
    local.addProfiles(createNames(450));
    await syncInOrder(local, remote);
    expect(remote.listNames()).toHaveLength(451);
  });

  it('delivers a profile without its login or pin', () => {
    expect(remote.getProfile(profile.id)).toMatchObject({
      host: profile.host,
      credentialRef: null,
      pinnedFingerprint: null,
    });
  });

  it('keeps a login refusal when a rename arrives', async () => {
    local.runtime.store.dispatch(setConnectionError({ profileId: profile.id, kind: 'unauthorized' }));
    await remote.editProfile(profile.id, { name: 'renamed' });
    await syncInOrder(remote, local);
    expect(local.getState().loginRefusals).toHaveProperty(profile.id);
  });

  it('keeps a detected platform when a record without one arrives', async () => {
    const [profileId] = remote.addProfiles([{ host: '192.0.2.12', trustMode: 'lab' }]);
    await syncInOrder(remote, local);
    await connectToSwitch(local.runtime, await local.editProfile(profileId, {}));
    await remote.editProfile(profileId, { name: 'renamed' });
    await syncInOrder(remote, local);
    expect(local.getProfile(profileId)).toMatchObject({ name: 'renamed', platform: 'nxos' });
  });

  it('does not let a new password outrank an earlier rename', async () => {
    await remote.editProfile(profile.id, { name: 'renamed' });
    local.services.clock.advanceTime(1000);
    await local.editProfile(profile.id, {});
    await syncInOrder(remote, local);
    expect(local.listNames()).toEqual(['renamed']);
  });
});

describe('failures', () => {
  it.each(['unreachable', 'timeout', 'unavailable', 'unexpectedReply', 'rateLimited'])(
    'reports unavailable when every request fails with %s',
    async (kind) => {
      syncApi.outage = kind;
      await local.syncProfiles();
      expect(local.getStatus()).toBe('unavailable');
    },
  );

  it('uploads a pending edit after a restart', async () => {
    syncApi.outage = 'unreachable';
    await local.editProfile(profile.id, { name: 'renamed' });
    await local.syncProfiles();
    await local.restartApp();
    syncApi.outage = null;
    local.runtime.syncEngine.startAutomaticSync();
    await flushPromises();
    expect(await local.listServerRecords()).toMatchObject([{ name: 'renamed' }]);
  });

  it('uploads the records that follow a refused one', async () => {
    const [refusedId] = local.addProfiles([{ name: 'x'.repeat(65) }, ...createNames(10)]);
    await syncInOrder(local, remote);
    expect(remote.listNames()).toHaveLength(11);
    expect(local.getState().syncRun.refusals).toEqual({ [refusedId]: 'invalidProfile' });
  });

  it('resumes after the Retry-After delay of a rate limit', async () => {
    const waitForDelay = jest.spyOn(local.services.clock, 'waitForDelay');
    jest.spyOn(syncApi, 'putProfile').mockRejectedValueOnce(new SyncError('rateLimited', 'Injected', 42));
    await local.editProfile(profile.id, { name: 'renamed' });
    await syncInOrder(local, remote);
    expect(waitForDelay.mock.calls).toEqual([[42_000]]);
    expect(remote.listNames()).toEqual(['renamed']);
  });

  it('stops uploading when sync is turned off', async () => {
    local.addProfiles(createNames(50));
    interceptNextUpload(() => local.runtime.syncEngine.setSyncEnabled(false));
    await local.syncProfiles();
    expect(syncApi.putProfile).toHaveBeenCalledTimes(1);
  });
});

describe('deletions', () => {
  async function receiveDeletion() {
    await remote.deleteProfile(profile.id);
    await syncInOrder(remote, local);
  }

  it('removes the login of a profile that another device deleted', async () => {
    await receiveDeletion();
    expect(local.services.secureStore.items.has(profile.credentialRef)).toBe(false);
  });

  it.each(['name', 'host', 'site', 'pinnedFingerprint'])(
    'leaves the %s on no device or server',
    async (field) => {
      await receiveDeletion();
      const storedText = JSON.stringify([
        local.getState(),
        remote.getState(),
        await local.listServerRecords(),
      ]);
      expect(storedText).not.toContain(profile[field]);
    },
  );

  it('removes the change history of a profile that another device deleted', async () => {
    const removeRecords = jest.spyOn(local.runtime.changeStore.records, 'removeProfileDocuments');
    await receiveDeletion();
    expect(removeRecords).toHaveBeenCalledWith(profile.id);
  });

  it('repeats a deletion that the secure store refused', async () => {
    jest.spyOn(local.services.secureStore, 'deleteItem').mockRejectedValueOnce(new Error('Injected'));
    await receiveDeletion();
    await local.syncProfiles();
    expect(local.services.secureStore.items.has(profile.credentialRef)).toBe(false);
  });

  it('uploads no tombstone for a profile that never synced', async () => {
    await local.deleteProfile(local.addProfiles([{}])[0]);
    await local.syncProfiles();
    expect(await local.listServerRecords()).toMatchObject([{ id: profile.id }]);
  });

  it('uploads the tombstone of a profile whose upload reply was lost', async () => {
    const [profileId] = local.addProfiles([{}]);
    interceptNextUpload(() => (syncApi.isDroppingReplies = true));
    await local.syncProfiles();
    syncApi.isDroppingReplies = false;
    await local.deleteProfile(profileId);
    await local.syncProfiles();
    expect(await local.listServerRecords()).toContainEqual(
      expect.objectContaining({ id: profileId, deleted: true }),
    );
  });
});

describe('a profile with syncEnabled false', () => {
  it('is not uploaded when it is added', async () => {
    await addSimulatedProfile(local.runtime, local.network.getSwitch('hq-floor2'), { syncEnabled: false });
    await local.syncProfiles();
    expect(await local.listServerRecords()).toMatchObject([{ id: profile.id }]);
  });

  it('keeps its edits and its deletion on the device', async () => {
    await local.editProfile(profile.id, { syncEnabled: false, name: 'private' });
    await local.syncProfiles();
    await local.deleteProfile(profile.id);
    await syncInOrder(local, remote);
    expect(remote.listNames()).toEqual([profile.name]);
  });

  it('ignores a later deletion from another device', async () => {
    await local.editProfile(profile.id, { syncEnabled: false });
    remote.services.clock.advanceTime(1000);
    await remote.deleteProfile(profile.id);
    await syncInOrder(remote, local);
    expect(local.listNames()).toEqual([profile.name]);
  });

  it('is uploaded once syncEnabled is true again', async () => {
    await local.editProfile(profile.id, { syncEnabled: false, name: 'renamed' });
    await local.syncProfiles();
    await local.editProfile(profile.id, { syncEnabled: true });
    await syncInOrder(local, remote);
    expect(remote.listNames()).toEqual(['renamed']);
  });
});

describe('membership', () => {
  it("merges both devices' profiles on linking", async () => {
    const joiningDevice = createSyncDevice(syncApi);
    joiningDevice.addProfiles([{ name: 'core-01' }]);
    await linkDevices(local, joiningDevice);
    expect(local.listNames()).toEqual(['core-01', 'dc1-leaf-01']);
    expect(joiningDevice.listNames()).toEqual(local.listNames());
  });

  it('leaves sync off after an invalid code', async () => {
    const joiningDevice = createSyncDevice(syncApi);
    await expect(joiningDevice.runtime.syncEngine.joinGroup('0000-0000-0000')).rejects.toMatchObject({
      kind: 'linkCodeInvalid',
    });
    expect(joiningDevice.getStatus()).toBe('off');
  });

  it('turns sync off and keeps the profiles on a device that was unlinked', async () => {
    await remote.runtime.syncEngine.unlinkDevice(
      remote.getState().sync.devices.find(({ isCurrent }) => !isCurrent),
    );
    await local.syncProfiles();
    expect(local.getState().sync).toMatchObject({ isEnabled: false, wasRemoved: true });
    expect(local.listNames()).toEqual([profile.name]);
  });

  it('uploads nothing after another device erased the group', async () => {
    await remote.runtime.syncEngine.eraseGroup();
    const putProfile = jest.spyOn(syncApi, 'putProfile');
    await local.editProfile(profile.id, { name: 'renamed' });
    await local.syncProfiles();
    expect(putProfile).not.toHaveBeenCalled();
  });

  it('removes an upload that arrived just after an erase', async () => {
    interceptNextUpload(() => remote.runtime.syncEngine.eraseGroup());
    await local.editProfile(profile.id, { name: 'renamed' });
    await local.syncProfiles();
    expect(await local.listServerRecords()).toEqual([]);
  });

  it('uploads every profile when sync is turned on after an erase', async () => {
    await local.runtime.syncEngine.eraseGroup();
    local.runtime.syncEngine.setSyncEnabled(true);
    await local.syncProfiles();
    expect(await local.listServerRecords()).toMatchObject([{ id: profile.id }]);
  });
});

it('downloads a profile again when its stored copy is unreadable', async () => {
  await local.syncProfiles();
  await local.runtime.persistor.flush();
  const { keyValueStorage } = local.services;
  keyValueStorage.set(STATE_KEY, keyValueStorage.getString(STATE_KEY).replace('"port":443', '"port":0'));
  local.runtime = createAppRuntime(local.services);
  expect(local.listNames()).toEqual([]);

  await local.syncProfiles();
  expect(local.listNames()).toEqual([profile.name]);
});
