import fc from 'fast-check';
import { FakeSyncApi } from '../../../test/fakes/FakeSyncApi';
import { createSyncDevice, linkDevices, syncInOrder } from '../../../test/sync/syncDevices';
import { hasPendingChange } from '../profiles/pendingChange';
import { acceptPendingChange, rejectPendingChange } from '../store/profileCommands';
import { pickSyncedFields } from './pickSyncedFields';
import { SyncError } from './SyncApi';

const MINUTE_MS = 60_000;

const stepArbitrary = fc.record({
  action: fc.constantFrom(
    'edit',
    'edit',
    'delete',
    'sync',
    'sync',
    'sync',
    'editDuringSync',
    'accept',
    'reject',
    'restart',
  ),
  deviceIndex: fc.nat(2),
  profileIndex: fc.nat(2),
  fields: fc.record(
    {
      name: fc.constantFrom('a', 'b', 'c', 'd'),
      host: fc.constantFrom('192.0.2.1', '192.0.2.2'),
      trustMode: fc.constantFrom('strict', 'tofu', 'lab'),
    },
    { requiredKeys: [] },
  ),
  fault: fc.constantFrom(null, null, null, 'outage', 'lostReply'),
  // Repeated values make equal timestamps common. Ten minutes is past the server's limit.
  clockSkewMs: fc.constantFrom(0, 0, 0, -60 * MINUTE_MS, 4 * MINUTE_MS, 10 * MINUTE_MS),
  elapsedMs: fc.constantFrom(0, 0, 1, MINUTE_MS),
});

/** Records every upload that the server accepted, including those whose reply is lost. */
class RecordingSyncApi extends FakeSyncApi {
  acceptedRecords = [];
  isLosingUploadReplies = false;

  async putProfile(installId, record) {
    const winningRecord = await super.putProfile(installId, record);
    this.acceptedRecords.push(record);
    if (this.isLosingUploadReplies) throw new SyncError('timeout', 'Injected reply loss');
    return winningRecord;
  }
}

/** Runs `steps` on three linked devices, then lets them sync without faults. */
async function runSteps(steps) {
  let serverTime = Date.UTC(2027, 0, 1);
  let clockSkewMs = 0;
  const syncApi = new RecordingSyncApi({ getCurrentTimeMs: () => serverTime, pageSize: 2 });
  const devices = [0, 1, 2].map(() => createSyncDevice(syncApi));
  for (const { services } of devices) services.clock.getCurrentTime = () => serverTime + clockSkewMs;
  const profileIds = devices.flatMap((device) => device.addProfiles([{}]));
  await linkDevices(devices[0], devices[1]);
  await linkDevices(devices[1], devices[2]);
  await devices[0].syncProfiles();

  // An edit writes its base version into `site`, so that the server's records show what each was made from.
  function editProfile(device, profileId, fields) {
    const site = device.getState().sync.serverVersions[profileId].updatedAt;
    return device.editProfile(profileId, { ...fields, site });
  }

  for (const { action, deviceIndex, profileIndex, fields, fault, ...timing } of steps) {
    serverTime += timing.elapsedMs;
    clockSkewMs = timing.clockSkewMs;
    syncApi.outage = fault === 'outage' ? 'unreachable' : null;
    syncApi.isLosingUploadReplies = fault === 'lostReply';
    const device = devices[deviceIndex];
    const profile = device.getProfile(profileIds[profileIndex]);

    if (action === 'restart') await device.restartApp().then(() => new Promise(setImmediate));
    else if (action === 'sync' || profile.deleted) await device.syncProfiles();
    else if (action === 'edit') await editProfile(device, profile.id, fields);
    else if (action === 'editDuringSync')
      await Promise.all([device.syncProfiles(), editProfile(device, profile.id, fields)]);
    else if (action === 'delete') await device.deleteProfile(profile.id);
    else if (action === 'accept') await acceptPendingChange(device.runtime, profile);
    else if (hasPendingChange(profile)) rejectPendingChange(device.runtime, profile);
  }

  const unsyncedProfiles = devices.flatMap((device) => Object.values(device.getState().profiles));
  Object.assign(syncApi, { outage: null, isLosingUploadReplies: false });
  clockSkewMs = 0;
  serverTime += 10 * MINUTE_MS;
  await syncInOrder(...devices, ...devices);
  return {
    devices,
    unsyncedProfiles,
    acceptedRecords: syncApi.acceptedRecords,
    serverRecords: await devices[0].listServerRecords(),
  };
}

function assertProperty(checkOutcome) {
  const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 40, size: 'max' });
  return fc.assert(
    fc.asyncProperty(stepsArbitrary, async (steps) => checkOutcome(await runSteps(steps))),
    { seed: 20_270_101, numRuns: 100 },
  );
}

it("converges on the server's records on all three devices", () =>
  assertProperty(async ({ devices, serverRecords }) => {
    expect(serverRecords).toHaveLength(3);
    for (const device of devices) {
      for (const { id, ...expectedFields } of serverRecords) {
        await acceptPendingChange(device.runtime, device.getProfile(id));
        expect(pickSyncedFields(device.getProfile(id))).toEqual(expectedFields);
      }
    }
  }));

it('keeps the greatest updatedAt that was accepted or still pending', () =>
  assertProperty(({ serverRecords, acceptedRecords, unsyncedProfiles }) => {
    for (const { id, updatedAt } of serverRecords) {
      const versions = [...acceptedRecords, ...unsyncedProfiles].filter((record) => record.id === id);
      expect(updatedAt).toBe(
        versions
          .map((record) => record.updatedAt)
          .sort()
          .at(-1),
      );
    }
  }));

it('uploads every edit with an updatedAt after the version that it was made from', () =>
  assertProperty(({ acceptedRecords }) => {
    for (const { updatedAt, site: baseUpdatedAt } of acceptedRecords.filter(({ site }) => site !== '')) {
      expect(Date.parse(updatedAt)).toBeGreaterThan(Date.parse(baseUpdatedAt));
    }
  }));
