import { createLinkedDevices, syncInOrder } from '../../../test/sync/syncDevices';
import { connectToSwitch } from '../connection/connectToSwitch';
import { checkFleetHealth } from '../fleet/checkFleetHealth';
import { hasPendingChange } from '../profiles/pendingChange';
import { acceptPendingChange, rejectPendingChange } from '../store/profileCommands';
import { pinFingerprint } from '../store/profilesSlice';

let local, remote, profile;
beforeEach(async () => {
  ({ local, remote, profile } = await createLinkedDevices());
});

async function receiveEdit(fields) {
  await remote.editProfile(profile.id, fields);
  await syncInOrder(remote, local);
}

/** Opens the switch and checks its health. Returns every request, since any of them can carry a login. */
async function listSentRequests(profileId) {
  const sendRequest = jest.spyOn(local.services.switchTransport, 'sendRequest');
  await connectToSwitch(local.runtime, local.getProfile(profileId));
  await checkFleetHealth(local.runtime, [local.getProfile(profileId)]);
  return sendRequest.mock.calls.map(([request]) => request);
}

describe.each([
  { host: '192.0.2.12' },
  { port: 8443 },
  { trustMode: 'lab' },
  { host: '192.0.2.12', trustMode: 'lab' },
])('a synced change to %j', (fields) => {
  beforeEach(() => receiveEdit(fields));

  it('leaves requests on the confirmed address and pin, also after a restart', async () => {
    await local.restartApp();
    const requests = await listSentRequests(profile.id);
    expect(requests).not.toEqual([]);
    for (const request of requests) {
      expect(request).toMatchObject({
        endpoint: { host: profile.host, port: profile.port },
        trustPolicy: { mode: 'pinned', fingerprint: profile.pinnedFingerprint },
      });
    }
  });

  it('sends no saved password after it is accepted and the certificate is trusted', async () => {
    await acceptPendingChange(local.runtime, local.getProfile(profile.id));
    const acceptedProfile = local.getProfile(profile.id);
    const { fingerprint } = local.network.switches
      .find(({ definition }) => definition.host === acceptedProfile.host)
      .getCertificate();
    local.runtime.store.dispatch(pinFingerprint({ profile: acceptedProfile, fingerprint, time: 0 }));
    expect(acceptedProfile).toMatchObject(fields);
    expect(await listSentRequests(profile.id)).toEqual([]);
  });

  it('deletes the saved login when it is accepted', async () => {
    await acceptPendingChange(local.runtime, local.getProfile(profile.id));
    expect(local.services.secureStore.items.has(profile.credentialRef)).toBe(false);
  });

  it('is not undone by a local rename', async () => {
    await local.editProfile(profile.id, { name: 'renamed' });
    await local.syncProfiles();
    expect(await local.listServerRecords()).toMatchObject([{ name: 'renamed', ...fields }]);
    expect(hasPendingChange(local.getProfile(profile.id))).toBe(true);
  });

  it('is replaced on the server when it is rejected', async () => {
    rejectPendingChange(local.runtime, local.getProfile(profile.id));
    await local.syncProfiles();
    expect(await local.listServerRecords()).toMatchObject([
      { host: profile.host, port: 443, trustMode: 'tofu' },
    ]);
  });

  it('is withdrawn when the other device reverts it', async () => {
    await receiveEdit({ host: profile.host, port: 443, trustMode: 'tofu' });
    expect(hasPendingChange(local.getProfile(profile.id))).toBe(false);
  });
});

it('applies a stronger trust mode without confirmation', async () => {
  await receiveEdit({ trustMode: 'strict' });
  expect(local.getProfile(profile.id)).toMatchObject({ trustMode: 'strict', pendingTrustMode: null });
});

it('holds a change from strict to trust on first use', async () => {
  await receiveEdit({ trustMode: 'strict' });
  await receiveEdit({ trustMode: 'tofu' });
  expect(local.getProfile(profile.id)).toMatchObject({ trustMode: 'strict', pendingTrustMode: 'tofu' });
});

it('replaces a pending address with one that is entered locally', async () => {
  await receiveEdit({ host: '192.0.2.12' });
  await local.editProfile(profile.id, { host: '192.0.2.13' });
  await local.syncProfiles();
  expect(await local.listServerRecords()).toMatchObject([{ host: '192.0.2.13' }]);
});

it('accepts only the address that was reviewed', async () => {
  await receiveEdit({ host: '192.0.2.12' });
  const reviewedProfile = local.getProfile(profile.id);
  await receiveEdit({ host: '192.0.2.13' });
  await acceptPendingChange(local.runtime, reviewedProfile);
  await local.syncProfiles();
  expect(local.getProfile(profile.id)).toMatchObject({
    host: '192.0.2.12',
    pendingEndpoint: { host: '192.0.2.13' },
  });
});

it('sends no saved password for a received lab profile with the address of a saved one', async () => {
  const [profileId] = remote.addProfiles([{ host: profile.host, trustMode: 'lab' }]);
  await syncInOrder(remote, local);
  expect(await listSentRequests(profileId)).toEqual([]);
});
